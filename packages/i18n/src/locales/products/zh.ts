import type { Catalogue } from "../../catalogue";

export const chinese = (): Catalogue<"zh">["products"] => ({});
