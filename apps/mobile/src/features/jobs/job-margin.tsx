import { calculateMargin } from "@panetally/contracts/jobs/margin";
import type { JobDetail } from "@panetally/persistence/queries/job-detail";
import type { ReactNode } from "react";

import { Card, Section } from "@/components/ui/card";
import { Divider } from "@/components/ui/layout";
import { SumLine } from "@/components/ui/sum-line";
import { useLocalizer } from "@/hooks/use-localizer";

export function JobMargin({ detail }: { readonly detail: JobDetail }): ReactNode {
  const { t, format } = useLocalizer();
  const { estimatedCost, actualCost } = detail.job;
  const { revenue, cost, expenses, margin, isFinal, quotedMargin } = calculateMargin(detail);
  const taxed = detail.invoices.some(
    ({ status, taxable, total }) => status === "paid" && total > taxable,
  );
  const finalTone = margin < 0 ? "danger" : "success";
  return (
    <Section title={t("jobs.margin.title")}>
      <Card>
        <SumLine
          label={t("jobs.margin.revenue")}
          note={taxed ? t("jobs.margin.withTax") : undefined}
          value={format.money(revenue)}
        />
        <SumLine
          label={t(actualCost === null ? "jobs.estimatedCost" : "jobs.actualCost")}
          name="cost"
          note={
            actualCost === null
              ? undefined
              : t("jobs.margin.estimate", { amount: format.money(estimatedCost) })
          }
          value={format.money(-cost)}
        />
        <SumLine label={t("jobs.margin.expenses")} value={format.money(-expenses)} />
        <Divider />
        <SumLine
          label={t("jobs.margin.margin")}
          name="margin"
          note={
            quotedMargin === null
              ? undefined
              : t("jobs.margin.quoted", { amount: format.money(quotedMargin) })
          }
          tone={isFinal ? finalTone : "neutral"}
          value={format.money(margin)}
          variant="result"
        />
      </Card>
    </Section>
  );
}
