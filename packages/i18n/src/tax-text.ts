import type { Tax, TaxPart } from "@panetally/contracts/tax/records";

import type { Localizer } from "./localizer";

type TaxLocalizer = Pick<Localizer, "t" | "format">;

/** "VAT (20%)". `fallbackName` is the business's name for a typed percent. */
export function describeTaxPart(
  part: TaxPart,
  fallbackName: string | null,
  { t, format }: TaxLocalizer,
): string {
  const taxName = part.name ?? fallbackName;
  const percent = format.percent(part.percent);
  return taxName === null
    ? t("document.tax", { percent })
    : t("document.namedTax", { taxName, percent });
}

/** "CGST (9%) + SGST (9%)" */
export const describeTax = (
  tax: Tax,
  fallbackName: string | null,
  localizer: TaxLocalizer,
): string => tax.map((part) => describeTaxPart(part, fallbackName, localizer)).join(" + ");
