import { expect, test } from "vitest";

import { adjustPrice } from "../../src/products/price-changes";
import { listChargingExamples } from "../../src/products/samples";
import { SIDE_SCALE } from "../../src/stock/records";

test.each([
  [100_00, "raise", 7500, 107_50],
  [10, "raise", 5000, 11],
  [10, "raise", 4999, 10],
  [10, "lower", 5000, 10],
  [10, "lower", 5001, 9],
  [45_00, "raise", 150_000, 112_50],
  [0, "raise", 10_000, 0],
] as const)(
  "a price of %d with %s by %d thousandths of a percent is %d",
  (price, direction, percent, expected) => {
    expect(adjustPrice(price, { direction, percent })).toBe(expected);
  },
);

const PRICING = { unit: "m2", unitPrice: 100_00, measure: "mm", step: null, minimum: 0 } as const;

test("the example of a step rounds both sides up", () => {
  expect(listChargingExamples({ ...PRICING, step: 100 * SIDE_SCALE })).toMatchObject([
    { chargedSize: { sides: [1200 * SIDE_SCALE, 1100 * SIDE_SCALE] }, price: 132_00 },
  ]);
});

test("the example of a minimum is a piece below it", () => {
  expect(listChargingExamples({ ...PRICING, minimum: 500 })).toMatchObject([
    { chargedSize: { kind: "minimum" }, price: 50_00 },
  ]);
});

test("the example for a length has one side", () => {
  expect(listChargingExamples({ ...PRICING, unit: "m", step: 100 * SIDE_SCALE })).toMatchObject([
    { sides: [1143 * SIDE_SCALE], quantity: 1200 },
  ]);
});
