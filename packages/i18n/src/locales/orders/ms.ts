import type { Catalogue } from "../../catalogue";

export const malay = (): Catalogue<"ms">["orders"] => ({});
