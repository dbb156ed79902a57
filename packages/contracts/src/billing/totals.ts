import { percentOf, priceOf, sumOf, type Money } from "../numbers";
import type { Line, PricedDocument } from "./records";

export type Priced = Pick<PricedDocument, "discountType" | "discountValue" | "taxPercent"> & {
  readonly lines: ReadonlyArray<Pick<Line, "quantity" | "unitPrice">>;
};

export type Totals = {
  readonly lineAmounts: ReadonlyArray<Money>;
  readonly subtotal: Money;
  readonly discount: Money;
  readonly taxable: Money;
  readonly tax: Money;
  readonly total: Money;
};

const discountOn = (subtotal: Money, { discountType, discountValue }: Priced): Money => {
  if (discountType === "percent") return percentOf(subtotal, discountValue);
  return discountType === "fixed" ? Math.min(discountValue, subtotal) : 0;
};

/** Each line is rounded before the sum, so the printed lines add up to the printed subtotal. */
export const calculateTotals = (priced: Priced): Totals => {
  const lineAmounts = priced.lines.map((line) => priceOf(line.quantity, line.unitPrice));
  const subtotal = sumOf(lineAmounts);
  const discount = discountOn(subtotal, priced);
  const taxable = subtotal - discount;
  const tax = percentOf(taxable, priced.taxPercent);
  return { lineAmounts, subtotal, discount, taxable, tax, total: taxable + tax };
};
