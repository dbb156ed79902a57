import { isPastDue } from "@panetally/contracts/billing/invoice-status";
import { daysBetween } from "@panetally/contracts/days";
import { sumOf } from "@panetally/contracts/numbers";
import type { ReportScope } from "@panetally/contracts/reports/periods";
import type { DebtReport } from "@panetally/persistence/queries/debts";
import type { ReactNode } from "react";

import { Rows, Section } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { AmountRow } from "@/features/reports/amount-row";
import { describeDebtAge } from "@/features/reports/debt-age-text";
import { openFigure } from "@/features/reports/open-figure";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";

type DebtSectionsProps = {
  readonly debts: DebtReport;
  readonly scope: ReportScope;
  readonly onShowMore: () => void;
};

export function DebtSections({
  debts: { total, ages, debtors },
  scope,
  onShowMore,
}: DebtSectionsProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = useToday();
  if (total === 0) return null;

  return (
    <>
      <Section title={t("reports.debts")}>
        <Rows>
          {ages.map(({ age, amount }) => (
            <AmountRow
              amount={amount}
              key={age}
              name={age}
              onPress={() => openFigure(scope, { figure: "owed", age })}
              title={describeDebtAge(age, localizer)}
            />
          ))}
          <AmountRow
            amount={total}
            isTotal
            name="owed"
            onPress={() => openFigure(scope, { figure: "owed" })}
            title={t("reports.figures.owed")}
          />
        </Rows>
      </Section>
      <Section title={t("reports.debtors")}>
        <Rows>
          {debtors.map(({ clientId, name, amount, earliestDueDate }) => (
            <AmountRow
              amount={amount}
              detail={
                isPastDue(earliestDueDate, today) &&
                t("billing.invoices.daysOverdue", { count: daysBetween(earliestDueDate, today) })
              }
              key={clientId}
              name="debtor"
              onPress={() => openFigure(scope, { figure: "owed", clientId })}
              title={name}
            />
          ))}
          {sumOf(debtors.map(({ amount }) => amount)) < total ? (
            <Row
              icon="down"
              onPress={onShowMore}
              testID="action-moreDebtors"
              title={t("common.showMore")}
              variant="action"
            />
          ) : null}
        </Rows>
      </Section>
    </>
  );
}
