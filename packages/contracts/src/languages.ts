import * as Schema from "effect/Schema";

export const LANGUAGES = ["en", "zh", "fr", "hi", "id", "ja", "ko", "ms", "es", "vi"] as const;
export const Language = Schema.Literals(LANGUAGES);
export type Language = typeof Language.Type;
