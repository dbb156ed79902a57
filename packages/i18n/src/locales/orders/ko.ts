import type { Catalogue } from "../../catalogue";

export const korean = (): Catalogue<"ko">["orders"] => ({});
