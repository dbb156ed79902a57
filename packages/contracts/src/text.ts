import * as Schema from "effect/Schema";
import * as SchemaGetter from "effect/SchemaGetter";

import { withKind } from "./field-kinds";
import { createSchemaGuard } from "./schema-guard";
import { rule } from "./validation";

const MAX_NOTE = 10_000;

export const Text: Schema.String = withKind(Schema.String, { kind: "text" });

// SQLite cuts text at a NUL, and half a surrogate pair cannot be stored as UTF-8.
const normalizeText = (text: string): string =>
  text
    .replaceAll("\0", "")
    .replace(/\p{Cs}/gu, "\uFFFD")
    .trim();

// NFC at most triples the length. It joins at most four code points, of two units each, into one.
const fits = (text: string, limit: number): boolean =>
  text.length * 3 <= limit ||
  (text.length <= limit * 8 && Array.from(text.normalize("NFC")).length <= limit);

/** Trimmed text, which may be empty. The limit counts code points after NFC. */
export const trimmedText = (limit: number): Schema.Codec<string> =>
  Schema.String.pipe(
    Schema.decodeTo(Text.check(rule("tooLong", (text) => fits(text, limit), { limit })), {
      decode: SchemaGetter.transform(normalizeText),
      encode: SchemaGetter.passthrough(),
    }),
  ).annotate({ isNormalized: (text: string) => normalizeText(text) === text });

export const requiredText = (limit: number): Schema.Codec<string> =>
  trimmedText(limit).check(rule("required", (text) => /[^\s\p{Cf}]/u.test(text)));

/** Blank text is stored as null. */
export function optionalText(limit: number): Schema.Codec<string | null> {
  const input = Schema.NullOr(trimmedText(limit));
  const isValidInput = createSchemaGuard(input.ast);
  return input
    .pipe(
      Schema.decodeTo(Schema.NullOr(Text), {
        decode: SchemaGetter.transform((text) => (text === "" ? null : text)),
        encode: SchemaGetter.passthrough(),
      }),
    )
    .annotate({ isNormalized: (text: string | null) => text !== "" && isValidInput(text) });
}

export const Note: Schema.Codec<string | null> = optionalText(MAX_NOTE);
export const Supplier: Schema.Codec<string | null> = optionalText(200);

export const Phone: Schema.Codec<string | null> = optionalText(100);
export const TaxNumber: Schema.Codec<string | null> = optionalText(100);

/** Any stored address opens. Only what a form takes is held to the shape in `TypedEmail`. */
export const Email: Schema.Codec<string | null> = optionalText(320);
export const TypedEmail: Schema.Codec<string | null> = Email.check(
  rule("notAnEmail", (text) => text === null || /^[^\s@]+@[^\s@]+$/.test(text.normalize("NFKC"))),
);
