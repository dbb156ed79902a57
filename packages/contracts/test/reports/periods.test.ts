import { expect, test } from "vitest";

import {
  getLastTwelveMonths,
  getQuarterPeriod,
  getTaxYearPeriod,
  shiftPeriod,
  splitByMonth,
} from "../../src/reports/periods";

const createPeriod = (range: string) => ({ from: range.slice(0, 10), to: range.slice(11) });

test("the last twelve months end with the whole current month", () => {
  expect(getLastTwelveMonths("2028-02-09")).toEqual(createPeriod("2027-03-01 2028-02-29"));
});

test.each([
  ["2026-03-31", "2026-01-01 2026-03-31"],
  ["2026-10-01", "2026-10-01 2026-12-31"],
])("the quarter of %s is %s", (day, expected) => {
  expect(getQuarterPeriod(day)).toEqual(createPeriod(expected));
});

test.each([
  ["2020-04-06", "2027-04-05", "2026-04-06 2027-04-05"],
  ["2020-04-06", "2027-04-06", "2027-04-06 2028-04-05"],
  ["2028-02-29", "2027-06-01", "2027-03-01 2028-02-29"],
])("with a tax year from %s, %s is in %s", (taxYearStart, day, expected) => {
  expect(getTaxYearPeriod(taxYearStart, day)).toEqual(createPeriod(expected));
});

test.each([
  ["2026-02-01 2026-02-28", "2026-03-01 2026-03-31"],
  ["2025-11-01 2026-01-31", "2026-02-01 2026-04-30"],
  ["2027-04-06 2028-04-05", "2028-04-06 2029-04-05"],
  ["2026-02-23 2026-03-04", "2026-03-05 2026-03-14"],
])("%s and %s are adjacent periods", (earlier, later) => {
  expect(shiftPeriod(createPeriod(later), -1)).toEqual(createPeriod(earlier));
  expect(shiftPeriod(createPeriod(earlier), 1)).toEqual(createPeriod(later));
});

test("a period's first and last month are cut to it", () => {
  expect(splitByMonth(createPeriod("2026-01-31 2026-03-05"))).toEqual(
    ["2026-01-31 2026-01-31", "2026-02-01 2026-02-28", "2026-03-01 2026-03-05"].map(createPeriod),
  );
});
