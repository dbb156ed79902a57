import { localNoon } from "@panetally/contracts/days";
import { yearReport, type YearReport } from "@panetally/persistence/queries/reports";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { Rows, Section } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { Inline } from "@/components/ui/layout";
import { Loaded } from "@/components/ui/loaded";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { FittedFigure } from "@/components/ui/text";
import { Tiles } from "@/components/ui/tile";
import { JobMix } from "@/features/reports/job-mix";
import { RevenueChart } from "@/features/reports/revenue-chart";
import { YearSheet } from "@/features/reports/year-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useToday } from "@/hooks/use-today";

type ReportProps = { readonly report: YearReport; readonly thisMonth: number | null };

function Report({ report, thisMonth }: ReportProps): ReactNode {
  const { t, format } = useLocalizer();
  const { revenue, monthlyRevenue, jobsByType, topClients } = report;
  const anyPaid = topClients.length > 0;
  return (
    <>
      {anyPaid ? (
        <Section title={t("reports.revenue")}>
          <Tiles
            tiles={[{ name: "total", label: t("reports.yearTotal"), value: format.money(revenue) }]}
          />
          <RevenueChart amounts={monthlyRevenue} thisMonth={thisMonth} />
        </Section>
      ) : (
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
      {jobsByType.length === 0 ? null : (
        <Section title={t("reports.jobsByType")}>
          <JobMix jobsByType={jobsByType} />
        </Section>
      )}
      {anyPaid ? (
        <Section title={t("reports.topClients")}>
          <Rows>
            {topClients.map((client) => (
              <Row
                end={<FittedFigure variant="strong">{format.money(client.revenue)}</FittedFigure>}
                key={client.clientId}
                mark={null}
                onPress={() => router.navigate(`/clients/${client.clientId}`)}
                testID="row"
                title={client.name}
                variant="record"
              />
            ))}
          </Rows>
        </Section>
      ) : null}
    </>
  );
}

export function ReportsScreen(): ReactNode {
  const { t, format } = useLocalizer();
  const today = localNoon(useToday());
  const thisYear = today.getFullYear();
  const [year, setYear] = useState(thisYear);
  const [choosing, setChoosing] = useState(false);
  const queryResult = useQuery(yearReport, { year });
  return (
    <Screen title={t("common.more.reports")}>
      <Inline>
        <Chip
          label={format.year(year)}
          onPress={() => setChoosing(true)}
          opens
          testID="field-year"
        />
      </Inline>
      <Loaded queryResult={queryResult}>
        {(report) => (
          <Report
            key={report.year}
            report={report}
            thisMonth={report.year === thisYear ? today.getMonth() + 1 : null}
          />
        )}
      </Loaded>
      {choosing ? (
        <YearSheet
          onClose={() => setChoosing(false)}
          onPick={setYear}
          thisYear={thisYear}
          value={year}
        />
      ) : null}
    </Screen>
  );
}
