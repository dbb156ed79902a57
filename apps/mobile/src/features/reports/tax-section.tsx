import { getTaxKey } from "@panetally/contracts/tax/rates";
import { describeTaxPart } from "@panetally/i18n/tax-text";
import type { PeriodReport } from "@panetally/persistence/queries/reports";
import type { ReactNode } from "react";

import { Rows, Section } from "@/components/ui/card";
import { AmountRow } from "@/features/reports/amount-row";
import { openFigure } from "@/features/reports/open-figure";
import { useLocalizer } from "@/hooks/use-localizer";

/** A business that neither collects nor reclaims tax never sees it. */
export function TaxSection({ report }: { readonly report: PeriodReport }): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { scope, taxRates, taxPaid, taxDue } = report;
  if (taxPaid === 0 && taxRates.every(({ tax }) => tax === 0)) return null;

  const renderTotal = (figure: "taxCollected" | "taxPaid" | "taxDue", detail?: string | false) => (
    <AmountRow
      amount={report[figure]}
      detail={detail}
      isTotal
      name={figure}
      onPress={() => openFigure(scope, { figure })}
      title={t(`reports.figures.${figure}`)}
    />
  );

  return (
    <Section title={t("reports.tax")}>
      <Rows>
        {renderTotal("taxCollected", t(`reports.bases.${scope.basis}`))}
        {taxRates.map(({ rate, base, tax }) => (
          <AmountRow
            amount={tax}
            detail={t("document.taxBase", { amount: format.money(base) })}
            key={getTaxKey([rate])}
            name="taxRate"
            onPress={() => openFigure(scope, { figure: "taxCollected", rate })}
            title={describeTaxPart(rate, null, localizer)}
          />
        ))}
        {renderTotal("taxPaid")}
        {renderTotal(
          "taxDue",
          taxDue !== 0 && t(taxDue > 0 ? "reports.taxToPay" : "reports.taxToReclaim"),
        )}
      </Rows>
    </Section>
  );
}
