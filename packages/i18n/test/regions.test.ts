import { expect, test } from "vitest";

import { regionCurrency, regionPaper } from "../src/regions";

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
  expect(regionCurrency(region)).toEqual({ symbol, decimals });
  expect(regionPaper(region)).toBe(paper);
});
