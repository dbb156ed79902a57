import * as Result from "effect/Result";
import * as Schema from "effect/Schema";
import * as SchemaIssue from "effect/SchemaIssue";

const ISSUE_CODES = [
  "required",
  "invalid",
  "tooLong",
  "tooMany",
  "tooLarge",
  "atMost",
  "atLeast",
  "amountAtMost",
  "partsOver100",
  "negative",
  "notPositive",
  "notADay",
  "notAnEmail",
  "beforeIssueDate",
  "inTheFuture",
  "taken",
  "numberGiven",
  "notMillimetres",
  "sideTooSmall",
  "sideTooLarge",
  "unitInUse",
  "overAmount",
  "beforeFirstDay",
  "distantYear",
  "jobCancelled",
  "jobCompleted",
  "notAColor",
  "notAnIban",
  "notInSepa",
  "notABic",
  "notAUpiId",
  "notAnAccount",
  "notACurrencyCode",
  "notSigned",
  "numberTooLong",
  "notWhole",
  "notCuttable",
  "overStockSize",
] as const;
export type IssueCode = (typeof ISSUE_CODES)[number];

/**
 * What is wrong with one field. `path` is dotted: `lines.2.quantity`.
 * `limit` is at face value, except that of `amountAtMost`, which is in minor units.
 */
export type ValidationIssue = {
  readonly path: string;
  readonly code: IssueCode;
  readonly limit?: number;
};

export type Checked<Value> =
  | { readonly ok: true; readonly value: Value }
  | { readonly ok: false; readonly validationIssues: ReadonlyArray<ValidationIssue> };

/** A schema check that fails with an issue code. `at` names the field when it checks a struct. */
export const rule = <Value>(
  code: IssueCode,
  holds: (value: Value) => boolean,
  { limit, at }: { readonly limit?: number; readonly at?: string } = {},
): ReturnType<typeof Schema.makeFilter<Value>> => {
  const issue = limit === undefined ? code : `${code}:${limit}`;
  const failure = { path: at === undefined ? [] : [at], issue };
  return Schema.makeFilter<Value>((value) => holds(value) || failure, { predicate: holds }, true);
};

export const withinCount = (limit: number): ReturnType<typeof rule<ReadonlyArray<unknown>>> =>
  rule("tooMany", (items) => items.length <= limit, { limit });

const flatten = SchemaIssue.makeFormatterStandardSchemaV1();

const listValidationIssues = (issue: SchemaIssue.Issue): ReadonlyArray<ValidationIssue> =>
  flatten(issue).issues.map(({ path = [], message }) => {
    const [name, limit] = message.split(":");
    const code = ISSUE_CODES.find((known) => known === name);
    const at = path.map(String).join(".");
    // Without a rule of ours, the value was absent or of another type.
    if (code === undefined) return { path: at, code: "required" };
    return limit === undefined ? { path: at, code } : { path: at, code, limit: Number(limit) };
  });

export function createValidator<Value>(
  schema: InputSchema<Value>,
): (input: unknown) => Checked<Value> {
  const decode = Schema.decodeUnknownResult(schema, { errors: "all" });
  return (input) => {
    const result = decode(input);
    return Result.isSuccess(result)
      ? { ok: true, value: result.success }
      : { ok: false, validationIssues: listValidationIssues(result.failure.issue) };
  };
}

/** Forms and services both call this, so that each input's rules are declared once. */
export const check = <Value>(schema: InputSchema<Value>, input: unknown): Checked<Value> =>
  createValidator(schema)(input);

/** A schema that yields `Value`, for code that passes one on without importing Effect. */
export type InputSchema<Value> = Schema.ConstraintDecoder<Value>;

/** `fallback` stands in for an input that is not valid. */
export function decodeOr<Value, Fallback>(
  schema: InputSchema<Value>,
  input: unknown,
  fallback: Fallback,
): Value | Fallback {
  const checked = check(schema, input);
  return checked.ok ? checked.value : fallback;
}
