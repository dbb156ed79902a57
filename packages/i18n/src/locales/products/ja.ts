import type { Catalogue } from "../../catalogue";

export const japanese = (): Catalogue<"ja">["products"] => ({});
