import fc from "fast-check";
import { expect, test } from "vitest";

import { allocateAmount, prorateAmount } from "../../src/allocation";
import { DISCOUNT_TYPES } from "../../src/billing/records";
import { calculateTotals } from "../../src/billing/totals";
import { calculatePortion, summarizeGroups } from "../../src/tax/groups";
import cases from "../cases/taxes.json";
import { formatCaseSummary, parseCasePricing } from "../lib/case-pricing";

test.each(cases)("$why", ({ expect: expected, ...document }) => {
  expect(formatCaseSummary(calculateTotals(parseCasePricing(document)))).toMatchObject(expected);
});

test.each([
  [100, [1, 1, 1], [34, 33, 33]],
  [10, [1, 2], [3, 7]],
  [5, [0, 3, 0], [0, 5, 0]],
  [100, [2200, -600], [138, -38]],
])("%i is allocated over %j as %j", (amount, weights, expected) => {
  expect(allocateAmount(amount, weights)).toEqual(expected);
});

test("a negative half is rounded away from zero", () => {
  expect(prorateAmount(-5, 1, 2)).toBe(-3);
});

test("two taxes with one percent and different names are separate groups", () => {
  const lines = ["GST", "PST"].map((name) => ({
    quantity: 1000,
    unitPrice: 100,
    option: null,
    taxParts: [{ name, percent: 5000 }],
  }));
  expect(calculateTotals({ ...parseCasePricing(cases[0]!), lines }).groups).toHaveLength(2);
});

const DOCUMENTS = fc.record({
  lines: fc.array(
    fc.record({
      quantity: fc.integer({ min: 1, max: 500 }),
      unitPrice: fc.nat(10 ** 9),
      taxPercents: fc.constantFrom([0], [5.5], [20], [9, 9], [5, 9.975]),
    }),
    { minLength: 1 },
  ),
  discountType: fc.constantFrom(...DISCOUNT_TYPES),
  discountValue: fc.nat(99),
  pricesIncludeTax: fc.boolean(),
});

test("with tax included, the total is the lines less the discount", () => {
  const property = fc.property(DOCUMENTS, (document) => {
    const { subtotal, discount, total } = calculateTotals(
      parseCasePricing({ ...document, pricesIncludeTax: true }),
    );
    expect(total).toBe(subtotal - discount);
  });
  fc.assert(property, { seed: 13, numRuns: 300 });
});

test("any portion of a document adds up to its amount", () => {
  const property = fc.property(DOCUMENTS, fc.nat(1000), (document, thousandths) => {
    const totals = calculateTotals(parseCasePricing(document));
    const amount = prorateAmount(totals.total, thousandths, 1000);
    expect(summarizeGroups(calculatePortion(totals, amount)).total).toBe(amount);
  });
  fc.assert(property, { seed: 13, numRuns: 300 });
});
