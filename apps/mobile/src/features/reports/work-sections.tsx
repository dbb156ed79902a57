import { sumOf } from "@panetally/contracts/numbers";
import type { ReportScope } from "@panetally/contracts/reports/periods";
import { workReport, type WorkReport } from "@panetally/persistence/queries/work-report";
import type { ReactNode } from "react";

import { Rows, Section } from "@/components/ui/card";
import { Loaded } from "@/components/ui/loaded";
import { Text } from "@/components/ui/text";
import { AmountRow } from "@/features/reports/amount-row";
import { JobMixSection } from "@/features/reports/job-mix";
import { openFigure } from "@/features/reports/open-figure";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

type ReportProps = { readonly report: WorkReport };

function QuotesSection({ report: { quotesByStatus, scope } }: ReportProps): ReactNode {
  const { t, format } = useLocalizer();
  if (quotesByStatus.length === 0) return null;
  const totalCount = format.count(sumOf(quotesByStatus.map(({ count }) => count)));
  return (
    <Section title={t("reports.figures.quotes")}>
      <Rows>
        {quotesByStatus.map(({ status, count, total }) => (
          <AmountRow
            amount={total}
            detail={t("reports.quoteCount", { part: format.count(count), total: totalCount })}
            key={status}
            name={status}
            onPress={() => openFigure(scope, { figure: "quotes", status })}
            title={t(`reports.quoteResults.${status}`)}
          />
        ))}
      </Rows>
    </Section>
  );
}

function JobProfitSection({ report: { profitByType, scope } }: ReportProps): ReactNode {
  const { t } = useLocalizer();
  if (profitByType.length === 0) return null;
  return (
    <Section title={t("reports.figures.jobProfit")}>
      <Rows>
        {profitByType.map(({ type, count, profit }) => (
          <AmountRow
            amount={profit}
            detail={t("reports.jobCount", { count })}
            key={type}
            name={`${type}Profit`}
            onPress={() => openFigure(scope, { figure: "jobProfit", type })}
            title={t(`jobs.types.${type}`)}
          />
        ))}
      </Rows>
      <Text tone="neutral" variant="caption">
        {t("reports.jobProfitHint")}
      </Text>
    </Section>
  );
}

export function WorkSections({ scope }: { readonly scope: ReportScope }): ReactNode {
  const queryResult = useQuery(workReport, scope);
  return (
    <Loaded queryResult={queryResult}>
      {(report) => (
        <>
          <QuotesSection report={report} />
          <JobMixSection report={report} />
          <JobProfitSection report={report} />
        </>
      )}
    </Loaded>
  );
}
