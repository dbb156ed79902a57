import { expect, test } from "vitest";

import { getRegionCurrency } from "../src/currencies";
import { getFirstWeekday, getRegionPaper } from "../src/regions";

test.each([
  ["JP", "¥", 0, "A4"],
  ["KR", "₩", 0, "A4"],
  ["VN", "₫", 0, "A4"],
  ["ID", "Rp", 0, "A4"],
  ["FR", "€", 2, "A4"],
  ["TN", "DT", 3, "A4"],
  ["US", "$", 2, "Letter"],
  ["CL", "$", 0, "Letter"],
  [null, "$", 2, "A4"],
])("%s uses %s with %d decimals and prints on %s", (region, symbol, decimals, paper) => {
  expect(getRegionCurrency(region)).toMatchObject({ symbol, decimals });
  expect(getRegionPaper(region)).toBe(paper);
});

test.each([
  ["GB", 1],
  ["FR", 1],
  ["CN", 1],
  ["US", 0],
  ["JP", 0],
  ["IN", 0],
  ["EG", 6],
  [null, 1],
])("the week in %s starts on weekday %i", (region, expected) => {
  expect(getFirstWeekday(region)).toBe(expected);
});
