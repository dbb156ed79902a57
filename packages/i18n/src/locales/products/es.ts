import type { Catalogue } from "../../catalogue";

export const spanish = (): Catalogue<"es">["products"] => ({});
