import type { Money } from "@panetally/contracts/numbers";
import type { ReportScope } from "@panetally/contracts/reports/periods";
import type { RateTotal } from "@panetally/contracts/reports/tax-rates";
import type { Localizer } from "@panetally/i18n/localizer";
import { describeTaxPart } from "@panetally/i18n/tax-text";
import type { ProfitReport } from "@panetally/persistence/queries/profit-report";

import type { ExportTable } from "./table";

export const createSummaryTable = (
  { t, currency }: Localizer,
  { from, to, basis }: ReportScope,
): ExportTable<ProfitReport> => ({
  fileName: "period",
  title: t("periods.title"),
  columns: [
    [t("periods.from"), "day", () => from],
    [t("periods.to"), "day", () => to],
    [t("reports.basis"), "text", () => t(`reports.bases.${basis}`)],
    [t("settings.currency.title"), "text", () => currency.symbol],
    [t("reports.figures.sales"), "money", ({ sales }) => sales.current],
    [t("reports.figures.expenses"), "money", ({ expenses }) => expenses.current],
    [t("reports.figures.profit"), "money", ({ profit }) => profit.current],
  ],
});

type TaxRow = Partial<RateTotal> & {
  readonly label: string;
  readonly paid?: Money;
  readonly difference?: Money;
};

/** No row repeats another's tax, so each of the three tax columns sums to its figure in the report. */
export function listTaxSummaryRows(
  { taxRates, taxPaid, taxDue }: ProfitReport,
  localizer: Localizer,
): ReadonlyArray<TaxRow> {
  const { t } = localizer;
  return [
    ...taxRates.map((total) => ({ ...total, label: describeTaxPart(total.rate, null, localizer) })),
    { label: t("reports.figures.taxPaid"), paid: taxPaid },
    { label: t("reports.figures.taxDue"), difference: taxDue },
  ];
}

export const createTaxTable = ({ t }: Localizer): ExportTable<TaxRow> => ({
  fileName: "tax-summary",
  title: t("export.taxSummary"),
  columns: [
    [t("document.description"), "text", ({ label }) => label],
    [t("export.taxPercent"), "decimal", ({ rate }) => rate?.percent ?? null],
    [t("export.taxBase"), "money", ({ base }) => base ?? null],
    [t("reports.figures.taxCollected"), "money", ({ tax }) => tax ?? null],
    [t("reports.figures.taxPaid"), "money", ({ paid }) => paid ?? null],
    [t("reports.figures.taxDue"), "money", ({ difference }) => difference ?? null],
  ],
});
