import { isObject, isObjectOrArray } from "effect/Predicate";

import type { RecordSchema } from "../entities";
import { getFieldTypes, type FieldTypes, type UnknownRecord } from "../field-types";
import { createRecordMapper, type RecordMapper } from "../record-mapper";
import { createSchemaGuard } from "../schema-guard";
import { createValidator, type ValidationIssue } from "../validation";
import type { Fault } from "./errors";
import { getValueCodec, TOO_PRECISE } from "./value-codecs";

/** `field` is a dotted path, or empty for the record as a whole. */
export type FieldFault = { readonly fault: Fault; readonly field: string };

type DecodeResult<Value> =
  | { readonly ok: true; readonly value: Value }
  | ({ readonly ok: false } & FieldFault);

export type RecordCodec<Value> = {
  /** Returns the record as `data.json` holds it. Does not validate. */
  readonly encode: RecordMapper;
  /** Validates with the same schema as any other write. */
  readonly decode: (json: unknown) => DecodeResult<Value>;
};

const getValueAtPath = (record: UnknownRecord, path: string): unknown =>
  path
    .split(".")
    .reduce<unknown>(
      (parent, key) => (isObjectOrArray(parent) ? Reflect.get(parent, key) : null),
      record,
    );

function classifyIssue(
  { code, path }: ValidationIssue,
  record: UnknownRecord,
  fields: FieldTypes,
): Fault {
  if (code === "notADay" || code === "beforeIssueDate") return code;
  if (code === "invalid") return fields[path]?.kind === "file" ? "notAFileName" : "invalid";
  if (code !== "required") return "outOfRange";
  const value = getValueAtPath(record, path) ?? "";
  if (value === TOO_PRECISE) return "tooPrecise";
  return typeof value === "string" && value.trim() === "" ? "missing" : "wrongType";
}

export function createRecordCodec<Value>(schema: RecordSchema<Value>): RecordCodec<Value> {
  const fields = getFieldTypes(schema.ast);
  const decodeFields = createRecordMapper(fields, (...args) => getValueCodec(...args).decode);
  const isValid = createSchemaGuard(schema.ast);
  const validate = createValidator(schema);
  return {
    encode: createRecordMapper(fields, (...args) => getValueCodec(...args).encode),
    decode: (json) => {
      if (!isObject(json)) {
        const fault = json === undefined || json === null ? "missing" : "wrongType";
        return { ok: false, fault, field: "" };
      }
      const record = decodeFields(json);
      if (isValid(record)) return { ok: true, value: record as Value };
      const result = validate(record);
      if (result.ok) return result;
      const [issue = { path: "", code: "invalid" }] = result.validationIssues;
      return { ok: false, fault: classifyIssue(issue, record, fields), field: issue.path };
    },
  };
}
