import type { Catalogue } from "../../catalogue";

export const indonesian = (): Catalogue<"id">["products"] => ({});
