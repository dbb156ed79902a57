import * as Schema from "effect/Schema";

import { withKind } from "./field-kinds";

export const LANGUAGES = ["en", "zh", "fr", "hi", "id", "ja", "ko", "ms", "es", "vi"] as const;
export const Language = withKind(Schema.Literals(LANGUAGES), { kind: "language" });
export type Language = typeof Language.Type;
