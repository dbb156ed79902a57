import { expect, test } from "vitest";

import { isMatch, negateBound } from "../src/match";

const BEFORE_MARCH_10 = { before: "2026-03-10" };

test.each([
  ["2026-03-09", true],
  ["2026-03-10", false],
  [null, false],
])("the day %s is before 10 March: %s", (day, expected) => {
  expect(isMatch({ day }, { day: BEFORE_MARCH_10 })).toBe(expected);
});

test.each([
  ["2026-03-09", false],
  ["2026-03-10", true],
  [null, false],
])("the day %s is within the negated bound: %s", (day, expected) => {
  expect(isMatch({ day }, { day: negateBound(BEFORE_MARCH_10) })).toBe(expected);
});

test("a record that differs in one field is no match", () => {
  const record = { status: "draft", day: "2026-03-09" };
  expect(isMatch(record, { status: "ordered", day: BEFORE_MARCH_10 })).toBe(false);
});
