import type { Percent } from "../numbers";
import type { Tax } from "./records";

export const MAX_TAX_PARTS = 3;
export const MAX_TAX_NAME_LENGTH = 40;
export const MAX_NAMED_TAXES = 50;

export const createUnnamedTax = (percent: Percent): Tax => [{ name: null, percent }];

export const sumTaxPercents = (parts: ReadonlyArray<{ readonly percent: Percent }>): Percent =>
  parts.reduce((sum, { percent }) => sum + percent, 0);

/** Equal for two taxes whose parts have the same names and percents. */
export const getTaxKey = (tax: Tax): string =>
  JSON.stringify(tax.map(({ name, percent }) => [name, percent]));

export const isSameTax = (left: Tax | null, right: Tax | null): boolean =>
  left !== null && right !== null && getTaxKey(left) === getTaxKey(right);

/** How a document stores its tax. `taxParts` is null for a typed percent. */
export type TaxFields = { readonly taxPercent: Percent; readonly taxParts: Tax | null };

export const getTax = ({ taxPercent, taxParts }: TaxFields): Tax =>
  taxParts ?? createUnnamedTax(taxPercent);

export const getTaxFields = (tax: Tax): TaxFields => ({
  taxPercent: sumTaxPercents(tax),
  taxParts: tax.length === 1 && tax[0]?.name === null ? null : tax,
});
