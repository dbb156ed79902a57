import { localDay, type Timestamp } from "@panetally/contracts/days";
import type { RecordSchema } from "@panetally/contracts/entities";
import {
  getFieldTypes,
  type FieldType,
  type FieldTypes,
  type UnknownRecord,
} from "@panetally/contracts/field-types";
import { createValidator } from "@panetally/contracts/validation";

export type RepairContext = {
  /** Replaces a required text, in the user's language. */
  readonly placeholderText: string;
  readonly currentTime: Timestamp;
  readonly createId: () => string;
};

/** Returns null if some field has no valid replacement. `fallback` supplies the first choices. */
type RecordRepairer<Value> = (
  row: UnknownRecord,
  fallback?: UnknownRecord,
) => { readonly record: Value; readonly isRepaired: boolean } | null;

function listReplacements(
  type: FieldType,
  fields: FieldTypes,
  row: UnknownRecord,
  context: RepairContext,
): ReadonlyArray<unknown> {
  const siblingValues = Object.keys(fields)
    .filter((name) => fields[name]?.kind === type.kind)
    .map((name) => row[name]);
  switch (type.kind) {
    case "day":
      return [...siblingValues, localDay(new Date(context.currentTime))];
    case "timestamp":
      return [...siblingValues, context.currentTime];
    case "text":
      // The suffix keeps a unique field, such as a document's number, unique.
      return [`${context.placeholderText} ${context.createId().slice(0, 6)}`];
    case "id":
    case "file":
      return [context.createId()];
    case "enum":
      return type.values;
    case "integer":
      return [0, 1];
    case "money":
    case "quantity":
    case "variant":
      return [0];
    case "list":
    case "dictionary":
      return [[]];
    case "language":
    case "struct":
      return [];
  }
}

/** The repairer replaces each invalid field with the first value that makes it valid, and keeps the rest. */
export function createRecordRepairer<Value>(
  schema: RecordSchema<Value>,
  context: RepairContext,
): RecordRepairer<Value> {
  const fields = getFieldTypes(schema.ast);
  const validate = createValidator(schema);

  function isFieldValid(row: UnknownRecord, name: string): boolean {
    const result = validate(row);
    return result.ok || result.validationIssues.every(({ path }) => path.split(".")[0] !== name);
  }

  function replaceInvalidFields(row: UnknownRecord, fallback: UnknownRecord): UnknownRecord {
    let repaired = row;
    for (const [name, type] of Object.entries(fields)) {
      if (isFieldValid(repaired, name)) continue;
      const candidates = [
        fallback[name],
        null,
        ...listReplacements(type, fields, repaired, context),
      ].map((value) => ({ ...repaired, [name]: value }));
      repaired =
        candidates.find((candidate) => validate(candidate).ok) ??
        candidates.find((candidate) => isFieldValid(candidate, name)) ??
        repaired;
    }
    return repaired;
  }

  return (row, fallback = {}) => {
    const original = validate(row);
    if (original.ok) return { record: original.value, isRepaired: false };
    // A rule between fields is checked only once each field is valid, so it takes a second pass.
    const result = validate(replaceInvalidFields(replaceInvalidFields(row, fallback), fallback));
    return result.ok ? { record: result.value, isRepaired: true } : null;
  };
}
