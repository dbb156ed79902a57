import { REPORT_BASES, shiftPeriod, type ReportBasis } from "@panetally/contracts/reports/periods";
import { isTaxCharged } from "@panetally/contracts/settings/tax-settings";
import { describePeriod } from "@panetally/i18n/period-text";
import type { ComparedAmount } from "@panetally/persistence/queries/profit-report";
import type { PeriodReport } from "@panetally/persistence/queries/reports";
import { formatCategoryName } from "@panetally/services/expenses/category-names";
import { useState, type ReactNode } from "react";

import { Rows, Section } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { ChoiceSheet } from "@/components/ui/choice-sheet";
import { Text } from "@/components/ui/text";
import { AmountRow } from "@/features/reports/amount-row";
import { openFigure } from "@/features/reports/open-figure";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

type BasisChipProps = {
  readonly basis: ReportBasis;
  readonly onChange: (basis: ReportBasis) => void;
};

function BasisChip({ basis, onChange }: BasisChipProps): ReactNode {
  const { t } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={t(`reports.bases.${basis}`)}
        onPress={() => setIsOpen(true)}
        opens
        testID="field-basis"
      />
      {isOpen ? (
        <ChoiceSheet
          choices={REPORT_BASES.map((value) => ({ value, label: t(`reports.bases.${value}`) }))}
          onClose={() => setIsOpen(false)}
          onPick={onChange}
          title={t("reports.basis")}
          value={basis}
        />
      ) : null}
    </>
  );
}

type ProfitSectionProps = {
  readonly report: PeriodReport;
  readonly onBasisChange: (basis: ReportBasis) => void;
};

export function ProfitSection({ report, onBasisChange }: ProfitSectionProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { scope, sales, categories } = report;
  const hasPrevious = [sales, ...categories].some(({ previous }) => previous !== 0);

  const hasTax = isTaxCharged(useSettings()) || report.taxCollected !== 0 || report.taxPaid !== 0;
  const untaxedTitles = {
    sales: t("reports.sales"),
    expenses: t("common.more.expenses"),
    profit: t("reports.figures.profit"),
  };

  const getAmountProps = ({ current, previous }: ComparedAmount) => ({
    amount: current,
    detail: hasPrevious && t("reports.before", { amount: format.money(previous) }),
  });
  const renderTotal = (figure: "sales" | "expenses" | "profit") => (
    <AmountRow
      isTotal
      name={figure}
      onPress={() => openFigure(scope, { figure })}
      title={hasTax ? t(`reports.figures.${figure}`) : untaxedTitles[figure]}
      tone={report[figure].current < 0 ? "danger" : undefined}
      {...getAmountProps(report[figure])}
    />
  );

  return (
    <Section
      end={<BasisChip basis={scope.basis} onChange={onBasisChange} />}
      title={t("reports.figures.profit")}
    >
      <Rows>
        {renderTotal("sales")}
        {renderTotal("expenses")}
        {categories.map((category) => (
          <AmountRow
            key={category.id}
            name="category"
            onPress={() => openFigure(scope, { figure: "expenses", categoryId: category.id })}
            title={formatCategoryName(category.name, t)}
            {...getAmountProps(category)}
          />
        ))}
        {renderTotal("profit")}
      </Rows>
      {hasPrevious ? (
        <Text tone="neutral" variant="caption">
          {t("common.labelled", {
            label: t("periods.previous"),
            value: describePeriod(shiftPeriod(scope, -1), localizer),
          })}
        </Text>
      ) : null}
    </Section>
  );
}
