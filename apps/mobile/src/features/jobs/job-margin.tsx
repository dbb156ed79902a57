import type { JobCosts } from "@panetally/contracts/jobs/costs";
import { calculateMargin } from "@panetally/contracts/jobs/margin";
import type { Localizer } from "@panetally/i18n/localizer";
import type { JobDetail } from "@panetally/persistence/queries/job-detail";
import { jobNeeds } from "@panetally/persistence/queries/needs";
import type { ReactNode } from "react";

import { Card, Section } from "@/components/ui/card";
import { Divider } from "@/components/ui/layout";
import { dotted } from "@/components/ui/row";
import { SumLine } from "@/components/ui/sum-line";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

function describeCost(
  { estimatedCost, actualCost, costSource }: JobCosts,
  { t, format }: Localizer,
): string {
  return dotted(
    costSource === "materials" && t("inventory.jobCost.follows"),
    actualCost !== null &&
      estimatedCost > 0 &&
      t("jobs.margin.estimate", { amount: format.money(estimatedCost) }),
  );
}

/** The headline is the last line: the expected profit, or else the profit, or else the margin that equals it. */
export function JobMargin({ detail }: { readonly detail: JobDetail }): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const needs = useQuery(jobNeeds, { jobId: detail.job.id });
  const openingsCost = needs.data?.cost ?? 0;
  const figures = calculateMargin(detail, openingsCost);
  const { revenue, cost, expenses, margin, taxReceived, taxPaid, profit, isFinal, expectedProfit } =
    figures;
  const finalTone = profit < 0 ? "danger" : "success";
  const headlineProps =
    expectedProfit === null
      ? ({ variant: "result", tone: isFinal ? finalTone : "neutral" } as const)
      : {};

  return (
    <Section title={t("jobs.margin.title")}>
      <Card>
        <SumLine
          label={t("jobs.margin.revenue")}
          note={taxReceived > 0 ? t("jobs.margin.withTax") : undefined}
          value={format.money(revenue)}
        />
        <SumLine
          label={t(detail.job.actualCost === null ? "jobs.estimatedCost" : "jobs.actualCost")}
          name="cost"
          note={describeCost(detail.job, localizer)}
          value={format.money(-cost)}
        />
        <SumLine label={t("jobs.margin.expenses")} value={format.money(-expenses)} />
        <Divider />
        <SumLine
          label={t("jobs.margin.margin")}
          name="margin"
          value={format.money(margin)}
          {...(profit === margin && headlineProps)}
        />
        {profit === margin ? null : (
          <>
            {taxReceived === 0 ? null : (
              <SumLine label={t("jobs.margin.taxReceived")} value={format.money(-taxReceived)} />
            )}
            {taxPaid === 0 ? null : (
              <SumLine label={t("jobs.margin.taxPaid")} value={format.money(taxPaid)} />
            )}
            <Divider />
            <SumLine
              label={t("reports.figures.profit")}
              name="profit"
              value={format.money(profit)}
              {...headlineProps}
            />
          </>
        )}
        {expectedProfit === null ? null : (
          <SumLine
            label={t("jobs.margin.expected")}
            name="expectedProfit"
            note={dotted(
              t("jobs.margin.expectedHint"),
              figures.isOpeningsCostUsed &&
                t("common.labelled", {
                  label: t("orders.expectedCost"),
                  value: format.money(openingsCost),
                }),
            )}
            tone={expectedProfit < 0 ? "warning" : "default"}
            value={needs.data === undefined && !needs.failed ? "" : format.money(expectedProfit)}
            variant="result"
          />
        )}
      </Card>
    </Section>
  );
}
