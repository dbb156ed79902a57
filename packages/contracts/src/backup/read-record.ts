import { isObject, isObjectOrArray } from "effect/Predicate";
import * as Result from "effect/Result";

import { check, type ValidationIssue, type InputSchema } from "../validation";
import { BackupFaulty, type Fault } from "./errors";
import { readFields, TOO_PRECISE, type Fields } from "./fields";

export type RecordRules<Value> = InputSchema<Value> & { readonly fields: Fields };

const valueAt = (record: Fields, path: string): unknown =>
  path
    .split(".")
    .reduce<unknown>(
      (held, key) => (isObjectOrArray(held) ? Reflect.get(held, key) : null),
      record,
    );

const faultOf = ({ code, path }: ValidationIssue, record: Fields): Fault => {
  if (code === "notADay" || code === "beforeIssueDate") return code;
  if (code === "invalid") return path === "fileName" ? "notAFileName" : "invalid";
  if (code !== "required") return "outOfRange";
  const value = valueAt(record, path) ?? "";
  if (value === TOO_PRECISE) return "tooPrecise";
  return typeof value === "string" && value.trim() === "" ? "missing" : "wrongType";
};

/** Holds one value from the file to the same rules as any write. `place` is where it stands. */
export const readRecord = <Value>(
  rules: RecordRules<Value>,
  written: unknown,
  place: string,
  defaults?: Fields,
): Result.Result<Value, BackupFaulty> => {
  if (!isObject(written)) {
    const fault = written === undefined || written === null ? "missing" : "wrongType";
    return Result.fail(new BackupFaulty({ fault, place }));
  }
  const record = readFields(Object.keys(rules.fields), written, defaults);
  const checked = check(rules, record);
  if (checked.ok) return Result.succeed(checked.value);
  const [problem = { path: "", code: "invalid" }] = checked.validationIssues;
  return Result.fail(
    new BackupFaulty({
      fault: faultOf(problem, record),
      place: [place, problem.path].filter(Boolean).join("."),
    }),
  );
};
