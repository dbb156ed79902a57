import { isIssued, isUnpaid } from "@panetally/contracts/billing/invoice-status";
import { calculateJobMoney } from "@panetally/contracts/jobs/money";
import { sumOf } from "@panetally/contracts/numbers";
import type { JobDetail } from "@panetally/persistence/queries/job-detail";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/layout";
import { SumLine } from "@/components/ui/sum-line";
import { useLocalizer } from "@/hooks/use-localizer";

/** Price, invoiced, received and still to come. It appears with the job's first issued invoice. */
export function JobMoneyCard({ detail }: { readonly detail: JobDetail }): ReactNode {
  const { t, format } = useLocalizer();
  if (!detail.invoices.some(isIssued)) return null;
  const { price, invoiced, received, toCome, toRefund, isRefundPending } =
    calculateJobMoney(detail);
  // `price`, `invoiced` and `received` would each repeat the total in the invoice's row.
  if (detail.quote === null && detail.invoices.length === 1 && received === price) return null;
  const owed = sumOf(detail.invoices.filter(isUnpaid).map(({ balance }) => balance));
  return (
    <Card>
      <SumLine label={t("jobs.money.price")} name="price" value={format.money(price)} />
      <SumLine label={t("jobs.money.invoiced")} name="invoiced" value={format.money(invoiced)} />
      <SumLine label={t("jobs.margin.revenue")} name="received" value={format.money(received)} />
      {owed > 0 ? (
        <SumLine label={t("dashboard.owed")} name="owed" value={format.money(owed)} />
      ) : null}
      <Divider />
      {toCome > 0 || toRefund === 0 ? (
        <SumLine
          label={t("jobs.money.toCome")}
          name="toCome"
          value={format.money(toCome)}
          variant="result"
        />
      ) : null}
      {toRefund > 0 ? (
        <SumLine
          label={t("payments.toRefund")}
          name="toRefund"
          note={isRefundPending ? t("jobs.money.refundPending") : undefined}
          tone="warning"
          value={format.money(toRefund)}
          variant="result"
        />
      ) : null}
    </Card>
  );
}
