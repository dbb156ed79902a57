import type { Money } from "@panetally/contracts/numbers";
import type { PartLength, Product } from "@panetally/contracts/products/records";
import type { SampleCharge } from "@panetally/contracts/products/samples";
import type { Measure } from "@panetally/contracts/stock/records";

import type { Localizer } from "./localizer";

/** "$45.00 / m²" */
export const describePrice = (
  { unitPrice, unit }: Pick<Product, "unitPrice" | "unit">,
  { t, format }: Localizer,
): string =>
  t("products.pricePerUnit", { price: format.money(unitPrice), unit: format.unit(unit) });

/** "$45.00 → $47.25", or only the second if there was no price before. */
export const describePriceChange = (
  before: Money | null,
  after: Money,
  { format }: Localizer,
): string =>
  before === null ? format.money(after) : `${format.money(before)} → ${format.money(after)}`;

/** "1200 × 1050 mm (1.26 m²)", or the quantity alone if no side was rounded. */
export function describeCharge(
  { chargedSize, quantity }: SampleCharge,
  unit: string,
  { format }: Localizer,
): string {
  const quantityText = format.quantityOf(quantity, unit);
  return chargedSize?.kind === "rounded"
    ? `${format.sides(chargedSize.sides, chargedSize.measure)} (${quantityText})`
    : quantityText;
}

/** "Width ÷ 2 − 60" */
export function describePartLength(
  { side, divisor, allowance }: PartLength,
  measure: Measure,
  { t, format }: Localizer,
): string {
  const terms: Array<string> = [t(`inventory.sizes.${side}`)];
  if (divisor > 1) terms.push("÷", format.count(divisor));
  if (allowance !== 0)
    terms.push(allowance < 0 ? "−" : "+", format.side(Math.abs(allowance), measure));
  return terms.join(" ");
}
