import { expect, test } from "vitest";

import { getWeekStart } from "../../src/days";
import { isClash, type VisitTiming } from "../../src/visits/schedule";

const createBooking = (jobId: string, fields: Partial<VisitTiming>) => ({
  jobId,
  firstDay: "2026-03-10",
  lastDay: "2026-03-10",
  startTime: null,
  durationMinutes: null,
  ...fields,
});

const MORNING = { startTime: "09:00", durationMinutes: 120 };

test.each([
  [MORNING, { startTime: "10:59" }, true],
  [MORNING, { startTime: "11:00" }, false],
  [MORNING, { startTime: "08:01" }, true],
  [MORNING, {}, false],
  [MORNING, { firstDay: "2026-03-09" }, true],
  [MORNING, { ...MORNING, firstDay: "2026-03-11", lastDay: "2026-03-11" }, false],
  [{ ...MORNING, firstDay: "2026-03-09" }, { startTime: "14:00" }, false],
  [{}, {}, false],
])("isClash of %j and %j is %s", (firstFields, secondFields, expected) => {
  const [first, second] = [createBooking("a", firstFields), createBooking("b", secondFields)];
  expect([isClash(first, second), isClash(second, first)]).toEqual([expected, expected]);
});

test("two visits to one job do not clash", () => {
  expect(isClash(createBooking("a", MORNING), createBooking("a", MORNING))).toBe(false);
});

test.each([
  [0, "2026-03-08"],
  [1, "2026-03-02"],
  [6, "2026-03-07"],
])("with firstWeekday %i, the week of Sunday 8 March starts on %s", (firstWeekday, expected) => {
  expect(getWeekStart("2026-03-08", firstWeekday)).toBe(expected);
});
