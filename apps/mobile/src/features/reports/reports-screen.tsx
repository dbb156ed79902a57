import { getLastTwelveMonths, type Period } from "@panetally/contracts/reports/periods";
import { debtReport } from "@panetally/persistence/queries/debts";
import { periodReport, type PeriodReport } from "@panetally/persistence/queries/reports";
import { updatePreferences } from "@panetally/services/settings/update-settings";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Column, Inline } from "@/components/ui/layout";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { Tiles, type Tile } from "@/components/ui/tile";
import { PeriodControl } from "@/features/periods/period-control";
import { CashFlowChart } from "@/features/reports/cash-flow-chart";
import { DebtSections } from "@/features/reports/debt-sections";
import { ExportButton } from "@/features/reports/export-button";
import { openFigure } from "@/features/reports/open-figure";
import { ProfitSection } from "@/features/reports/profit-section";
import { TaxSection } from "@/features/reports/tax-section";
import { TopClientsSection } from "@/features/reports/top-clients-section";
import { WorkSections } from "@/features/reports/work-sections";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useSettings } from "@/hooks/use-settings";
import { useToday } from "@/hooks/use-today";
import { useWrite } from "@/hooks/use-write";

const DEBTOR_PAGE_SIZE = 20;

function CashFlowSection({ report }: { readonly report: PeriodReport }): ReactNode {
  const { t, format } = useLocalizer();
  const { scope, months, spending, topClients } = report;
  const hasPayments = topClients.length > 0;
  const createTile = (figure: "revenue" | "spending", name: string): Tile => ({
    name,
    label: t(`reports.figures.${figure}`),
    value: format.money(report[figure]),
    onPress: () => openFigure(scope, { figure }),
  });

  return (
    <>
      {hasPayments ? null : (
        <EmptyState
          action={{
            label: t("reports.toInvoices"),
            onPress: () => router.navigate("/more/invoices"),
          }}
          icon="report"
          message={t("reports.emptyHint")}
          title={t("reports.empty")}
        />
      )}
      {hasPayments || spending > 0 ? (
        <Column>
          <Tiles tiles={[createTile("revenue", "total"), createTile("spending", "spending")]} />
          {months.length > 1 ? <CashFlowChart key={scope.from + scope.to} report={report} /> : null}
        </Column>
      ) : null}
    </>
  );
}

export function ReportsScreen(): ReactNode {
  const { t } = useLocalizer();
  const today = useToday();
  const [pickedPeriod, setPickedPeriod] = useState<Period | null>(null);
  const write = useWrite();
  const { reportBasis: basis } = useSettings();
  const [debtorLimit, setDebtorLimit] = useState<number>();
  const period = pickedPeriod ?? getLastTwelveMonths(today);
  const scope = { ...period, basis };
  const reportResult = useQuery(periodReport, scope);
  const debtsResult = useQuery(debtReport, { today, debtorLimit });

  return (
    <Screen title={t("common.more.reports")}>
      <Column>
        <Inline>
          <PeriodControl onChange={setPickedPeriod} period={period} testID="field-year" />
        </Inline>
        <ExportButton scope={scope} />
      </Column>
      <Loaded queryResult={reportResult}>
        {(report) => (
          <>
            <CashFlowSection report={report} />
            <ProfitSection
              onBasisChange={(reportBasis) => write.run(updatePreferences({ reportBasis }))}
              report={report}
            />
            <TaxSection report={report} />
            <Loaded queryResult={debtsResult}>
              {(debts) => (
                <DebtSections
                  debts={debts}
                  onShowMore={() => setDebtorLimit(debts.debtors.length + DEBTOR_PAGE_SIZE)}
                  scope={report.scope}
                />
              )}
            </Loaded>
            <WorkSections scope={report.scope} />
            <TopClientsSection report={report} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
