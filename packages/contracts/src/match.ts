import { isObject } from "effect/Predicate";

import type { Day } from "./days";

type Scalar = string | number | boolean | null;

export type DayBound = { readonly before: Day } | { readonly from: Day };

/**
 * Fields that must all be equal, or for a day, within a bound. An empty match is every record.
 * A rule in this form is written once, for `isMatch` and for SQL.
 */
export type FieldMatch<Fields> = {
  readonly [Field in keyof Fields]?: Extract<Fields[Field], Scalar> | DayBound;
};

const isDayBound = (value: unknown): value is DayBound => isObject(value);

export const negateBound = (bound: DayBound): DayBound =>
  "before" in bound ? { from: bound.before } : { before: bound.from };

/** As in SQL, null is within no bound. */
function isWithinBound(day: unknown, bound: DayBound): boolean {
  if (typeof day !== "string") return false;
  return "before" in bound ? day < bound.before : day >= bound.from;
}

export const isMatch = <Fields extends object>(
  record: Fields,
  match: FieldMatch<Fields>,
): boolean =>
  Object.entries(match).every(([field, expected]) => {
    const actual: unknown = Reflect.get(record, field);
    return isDayBound(expected) ? isWithinBound(actual, expected) : actual === expected;
  });
