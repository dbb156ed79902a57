import { getDeductedAmount } from "@panetally/contracts/billing/deductions";
import type { Deduction } from "@panetally/contracts/billing/records";
import type { Priced, Totals } from "@panetally/contracts/billing/totals";
import { sumOf, type Money } from "@panetally/contracts/numbers";
import { summarizeGroups, type TaxSummary } from "@panetally/contracts/tax/groups";
import { sumTaxPercents } from "@panetally/contracts/tax/rates";
import type { TaxGroup } from "@panetally/contracts/tax/records";
import type { Localizer } from "@panetally/i18n/localizer";
import { describeTaxPart } from "@panetally/i18n/tax-text";

import type { Labelled } from "./page-view";

type LabelContext = {
  readonly localizer: Localizer;
  /** The business's name for a typed percent. */
  readonly taxName: string | null;
  /** Prints the amount before tax, and each rate's base, even where another row has the same figure. */
  readonly isTaxBaseShown?: boolean;
};

export const hasTaxRate = (groups: ReadonlyArray<TaxGroup>): boolean =>
  groups.some(({ parts }) => sumTaxPercents(parts) > 0);

/** One row for each part of each tax. `keyPrefix` alone is the key of a single row. */
function listRateRows(
  groups: ReadonlyArray<TaxGroup>,
  keyPrefix: string,
  isBaseShown: boolean,
  { localizer, taxName }: LabelContext,
): ReadonlyArray<Labelled> {
  const { t, format } = localizer;
  const rows = groups.flatMap(({ parts, base, taxes }) =>
    parts.map((part, index) => ({
      label: describeTaxPart(part, taxName, localizer),
      value: format.money(taxes[index] ?? 0),
      ...(isBaseShown && { note: t("document.taxBase", { amount: format.money(base) }) }),
    })),
  );
  return rows.map((row, index) => ({
    key: rows.length === 1 ? keyPrefix : `${keyPrefix}${index + 1}`,
    ...row,
  }));
}

/** The summary by rate. Its last row has the key `tax`, and holds all the tax. */
export function listTaxRows(
  { groups, tax }: TaxSummary,
  context: LabelContext,
): ReadonlyArray<Labelled> {
  if (!hasTaxRate(groups)) return [];
  const { t, format } = context.localizer;
  const rows = listRateRows(
    groups,
    "tax",
    groups.length > 1 || context.isTaxBaseShown === true,
    context,
  );
  return rows.length === 1
    ? rows
    : [...rows, { key: "tax", label: t("document.totalTax"), value: format.money(tax) }];
}

/** Splits an amount that includes tax into its base and its summary by rate. */
export function listInclusiveRows(
  summary: TaxSummary,
  context: LabelContext,
): ReadonlyArray<Labelled> {
  if (!hasTaxRate(summary.groups)) return [];
  const { t, format } = context.localizer;
  return [
    { key: "taxable", label: t("document.beforeTax"), value: format.money(summary.taxable) },
    ...listTaxRows(summary, context),
  ];
}

/** The rows that follow a final invoice's total: the tax in it, by rate. */
export function listNetTaxRows(
  { groups }: TaxSummary,
  context: LabelContext,
): ReadonlyArray<Labelled> {
  const taxedGroups = groups.filter(({ taxes }) => taxes.some((tax) => tax !== 0));
  return listRateRows(taxedGroups, "netTax", true, context).map((row) => ({
    ...row,
    label: context.localizer.t("document.includedTax", { tax: row.label }),
  }));
}

/** The steps from the lines to the full price. Usually empty when there is no discount and no tax. */
export function listPriceRows(
  priced: Priced,
  totals: Totals,
  context: LabelContext,
): ReadonlyArray<Labelled> {
  const { t, format } = context.localizer;
  const isDiscounted = totals.discount > 0;
  const isTaxed = hasTaxRate(totals.groups);
  const rows: Array<Labelled> = [];
  if (isDiscounted || isTaxed)
    rows.push({
      key: "subtotal",
      label: t(
        isTaxed && priced.pricesIncludeTax ? "document.subtotalWithTax" : "document.subtotal",
      ),
      value: format.money(totals.subtotal),
    });
  if (isDiscounted) {
    const label =
      priced.discountType === "percent"
        ? t("document.percentDiscount", { percent: format.percent(priced.discountValue) })
        : t("document.discount");
    rows.push({ key: "discount", label, value: format.money(-totals.discount) });
  }
  if (priced.pricesIncludeTax && isTaxed) return [...rows, ...listInclusiveRows(totals, context)];
  if (context.isTaxBaseShown || (isDiscounted && isTaxed))
    rows.push({
      key: "taxable",
      label: t(context.isTaxBaseShown ? "document.beforeTax" : "document.taxable"),
      value: format.money(totals.taxable),
    });
  return [...rows, ...listTaxRows(totals, context)];
}

/** The steps from `fullPrice` to a final invoice's total. Empty when nothing is taken off. */
export function listDeductionRows(
  fullPrice: Money,
  deductions: ReadonlyArray<Deduction>,
  { t, format }: Localizer,
): ReadonlyArray<Labelled> {
  const rows = deductions
    .map((deduction) => ({ ...deduction, ...summarizeGroups(deduction.groups) }))
    .filter(({ total }) => total > 0)
    .map(({ number, issueDate, taxable, tax, total }, index) => ({
      key: `deduction${index + 1}`,
      label: t("document.deduction", { number, date: format.day(issueDate) }),
      value: format.money(-total),
      ...(tax !== 0 && {
        note: t("document.deductionParts", { base: format.money(taxable), tax: format.money(tax) }),
      }),
    }));
  if (rows.length === 0) return [];
  const excess = sumOf(deductions.map(getDeductedAmount)) - fullPrice;
  return [
    { key: "fullPrice", label: t("document.fullPrice"), value: format.money(fullPrice) },
    ...rows,
    ...(excess > 0
      ? [{ key: "excess", label: t("document.excessCredit"), value: format.money(excess) }]
      : []),
  ];
}
