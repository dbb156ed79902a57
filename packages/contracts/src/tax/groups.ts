import { allocateAmount, prorateAmount } from "../allocation";
import { HUNDRED_PERCENT, sumOf, type Money, type Percent } from "../numbers";
import { createUnnamedTax, getTaxKey, sumTaxPercents } from "./rates";
import type { Tax, TaxGroup } from "./records";

/** An amount with its summary by tax. */
export type TaxSummary = {
  readonly groups: ReadonlyArray<TaxGroup>;
  /** After discount and before tax. */
  readonly taxable: Money;
  readonly tax: Money;
  readonly total: Money;
};

export const getGrossAmount = ({ base, taxes }: TaxGroup): Money => base + sumOf(taxes);

export const sumTaxes = (groups: ReadonlyArray<TaxGroup>): Money =>
  sumOf(groups.flatMap(({ taxes }) => taxes));

export function summarizeGroups(groups: ReadonlyArray<TaxGroup>): TaxSummary {
  const taxable = sumOf(groups.map(({ base }) => base));
  const tax = sumTaxes(groups);
  return { groups, taxable, tax, total: taxable + tax };
}

/** Each part is rounded on its own. */
export function applyTax(parts: Tax, amount: Money, isTaxIncluded: boolean): TaxGroup {
  const divisor = HUNDRED_PERCENT + (isTaxIncluded ? sumTaxPercents(parts) : 0);
  const taxes = parts.map(({ percent }) => prorateAmount(amount, percent, divisor));
  return { parts, base: isTaxIncluded ? amount - sumOf(taxes) : amount, taxes };
}

/** One group for each tax, in order of first use. */
export function sumGroups(groups: ReadonlyArray<TaxGroup>): ReadonlyArray<TaxGroup> {
  const sums = new Map<string, TaxGroup>();
  for (const { parts, base, taxes } of groups) {
    const key = getTaxKey(parts);
    const sum = sums.get(key);
    sums.set(key, {
      parts,
      base: (sum?.base ?? 0) + base,
      taxes: taxes.map((tax, index) => (sum?.taxes[index] ?? 0) + tax),
    });
  }
  return [...sums.values()];
}

// Subtracting from 0 never gives -0.
export const negateGroup = ({ parts, base, taxes }: TaxGroup): TaxGroup => ({
  parts,
  base: 0 - base,
  taxes: taxes.map((tax) => 0 - tax),
});

/** A tax that only `subtrahends` has is appended with negative amounts. */
export const subtractGroups = (
  minuends: ReadonlyArray<TaxGroup>,
  subtrahends: ReadonlyArray<TaxGroup>,
): ReadonlyArray<TaxGroup> => sumGroups([...minuends, ...subtrahends.map(negateGroup)]);

/** The bases and taxes in `amount` of `whole`. `amount` is clamped to the range from 0 to its total. */
export function calculatePortion(
  { groups, total }: TaxSummary,
  amount: Money,
): ReadonlyArray<TaxGroup> {
  if (amount >= total) return groups;
  if (amount <= 0) return [];
  const grossAmounts = allocateAmount(amount, groups.map(getGrossAmount));
  return groups.map((group, index) => {
    const taxes = group.taxes.map((tax) => prorateAmount(tax, amount, total));
    return { parts: group.parts, base: (grossAmounts[index] ?? 0) - sumOf(taxes), taxes };
  });
}

/** Takes `tax` out of a price that includes it, or adds it to one that does not. */
export function convertPrice(price: Money, tax: Tax, isTaxIncluded: boolean): Money {
  const group = applyTax(tax, price, isTaxIncluded);
  return isTaxIncluded ? group.base : getGrossAmount(group);
}

export const calculateIncludedTax = (amount: Money, percent: Percent): Money =>
  sumOf(applyTax(createUnnamedTax(percent), amount, true).taxes);
