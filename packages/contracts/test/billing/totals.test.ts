import fc from "fast-check";
import { expect, test } from "vitest";

import { DISCOUNT_TYPES, type DiscountType } from "../../src/billing/records";
import { calculateTotals } from "../../src/billing/totals";
import { priceOf } from "../../src/numbers";
import cases from "../cases/totals.json";

const LINE_DEFAULTS = { taxParts: null, option: null };
const DOCUMENT_DEFAULTS = { taxParts: null, pricesIncludeTax: false };

const thousandths = (value: number) => Math.round(value * 1000);

test.each(cases)("$why", ({ lines, discountType, discountValue, taxPercent, expect: figures }) => {
  const totals = calculateTotals({
    ...DOCUMENT_DEFAULTS,
    lines: lines.map((line) => ({
      ...LINE_DEFAULTS,
      ...line,
      quantity: thousandths(line.quantity),
    })),
    discountType: discountType as DiscountType,
    discountValue: discountType === "percent" ? thousandths(discountValue) : discountValue,
    taxPercent: thousandths(taxPercent),
  });
  const lineAmounts = lines.map(({ quantity, unitPrice }) =>
    priceOf(thousandths(quantity), unitPrice),
  );
  expect({ ...totals, lineAmounts }).toMatchObject(figures);
});

/** Rounded half up, a result is less than a half below the exact value and at most a half above. */
const expectRounded = (result: number, factors: [number, number], divisor: bigint) => {
  const twiceTheError = 2n * (BigInt(result) * divisor - BigInt(factors[0]) * BigInt(factors[1]));
  expect(twiceTheError).toBeGreaterThan(-divisor);
  expect(twiceTheError).toBeLessThanOrEqual(divisor);
};

test("any document's printed figures follow from each other", () => {
  const documents = fc.record({
    lines: fc.array(fc.record({ quantity: fc.nat(5_000_000), unitPrice: fc.nat(2_000_000_000) })),
    discountType: fc.constantFrom(...DISCOUNT_TYPES),
    discountValue: fc.nat(100_000),
    taxPercent: fc.nat(100_000),
  });
  const holds = fc.property(documents, (document) => {
    const { lines, discountType, discountValue, taxPercent } = document;
    const lineAmounts = lines.map(({ quantity, unitPrice }) => priceOf(quantity, unitPrice));
    const { subtotal, discount, taxable, tax, total } = calculateTotals({
      ...DOCUMENT_DEFAULTS,
      ...document,
      lines: lines.map((line) => ({ ...LINE_DEFAULTS, ...line })),
    });
    lines.forEach((line, at) =>
      expectRounded(lineAmounts[at]!, [line.quantity, line.unitPrice], 1000n),
    );
    expect(subtotal).toBe(lineAmounts.reduce((sum, amount) => sum + amount, 0));
    if (discountType === "percent") expectRounded(discount, [subtotal, discountValue], 100_000n);
    else expect(discount).toBe(discountType === "none" ? 0 : Math.min(discountValue, subtotal));
    expect(taxable).toBe(subtotal - discount);
    expect(taxable).toBeGreaterThanOrEqual(0);
    expectRounded(tax, [taxable, taxPercent], 100_000n);
    expect(total).toBe(taxable + tax);
  });
  fc.assert(holds, { seed: 243, numRuns: 500 });
});
