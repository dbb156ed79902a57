import { isObject } from "effect/Predicate";

import type { FieldKind } from "../field-kinds";
import { LANGUAGES } from "../languages";
import type { ValueMapper } from "../record-mapper";
import { normalizeDay, normalizeTimestamp } from "./date-formats";

/** Replaces a number that storing would round. No schema accepts it. */
export const TOO_PRECISE: unique symbol = Symbol("too precise");

// Tolerates the error of a floating-point sum, as in 0.30000000000000004.
const ROUNDING_TOLERANCE = 1e-9;

/** Converts between a record's value and its JSON. Both leave an invalid value to the schema. */
type ValueCodec = { readonly encode?: ValueMapper; readonly decode?: ValueMapper };

const createQuantityCodec = (scale: number): ValueCodec => ({
  encode: (value) => (typeof value === "number" ? value / scale : value),
  decode: (value) => {
    if (typeof value !== "number") return value;
    // Adding zero turns -0 into 0.
    const scaled = Math.round(value * scale) + 0;
    return Math.abs(scaled / scale - value) > ROUNDING_TOLERANCE ? TOO_PRECISE : scaled;
  },
});

const createStringCodec = (normalize: (text: string) => string | null): ValueCodec => ({
  decode: (value) => (typeof value === "string" ? normalize(value) || null : value),
});

const createDictionaryCodec = (keyField: string, valueField: string): ValueCodec => ({
  encode: (value) =>
    Array.isArray(value) && value.every(isObject)
      ? Object.fromEntries(value.map((item) => [item[keyField], item[valueField]]))
      : value,
  decode: (value) =>
    isObject(value)
      ? Object.entries(value).map(([key, entry]) => ({ [keyField]: key, [valueField]: entry }))
      : value,
});

const findLanguage = (tag: string) =>
  LANGUAGES.find((language) => language === tag.toLowerCase().split(/[-_]/)[0]);

export function getValueCodec(fieldKind: FieldKind, isNullable: boolean): ValueCodec {
  switch (fieldKind.kind) {
    case "quantity":
      return createQuantityCodec(fieldKind.scale);
    case "day":
      return createStringCodec(normalizeDay);
    case "timestamp":
      return createStringCodec(normalizeTimestamp);
    case "language":
      return createStringCodec((tag) => findLanguage(tag) ?? (isNullable ? null : "en"));
    case "dictionary":
      return createDictionaryCodec(fieldKind.keyField, fieldKind.valueField);
    case "integer":
    case "money":
    case "variant":
    case "text":
    case "file":
    case "id":
      return {};
  }
}
