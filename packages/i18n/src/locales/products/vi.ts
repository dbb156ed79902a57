import type { Catalogue } from "../../catalogue";

export const vietnamese = (): Catalogue<"vi">["products"] => ({});
