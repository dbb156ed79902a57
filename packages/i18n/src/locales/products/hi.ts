import type { Catalogue } from "../../catalogue";

export const hindi = (): Catalogue<"hi">["products"] => ({});
