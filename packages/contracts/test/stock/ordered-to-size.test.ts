import { expect, test } from "vitest";

import { isOrderedToSize } from "../../src/stock/value";

const SHEET = { sides: [3210, 2250] };

test.each([
  { isBoughtToOrder: true, stockSize: null, sideCount: 2, expected: true },
  { isBoughtToOrder: true, stockSize: SHEET, sideCount: 2, expected: false },
  { isBoughtToOrder: true, stockSize: null, sideCount: 1, expected: false },
  { isBoughtToOrder: false, stockSize: null, sideCount: 2, expected: false },
])("isOrderedToSize for %j", ({ sideCount, expected, ...material }) => {
  expect(isOrderedToSize(material, sideCount)).toBe(expected);
});
