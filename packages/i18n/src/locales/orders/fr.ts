import type { Catalogue } from "../../catalogue";

export const french = (): Catalogue<"fr">["orders"] => ({});
