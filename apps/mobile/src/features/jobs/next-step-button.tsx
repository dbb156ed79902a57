import { getNextStep } from "@panetally/contracts/jobs/next-step";
import type { Job } from "@panetally/contracts/jobs/records";
import type { JobDetail } from "@panetally/persistence/queries/job-detail";
import { setJobNoCharge, setJobStatus } from "@panetally/services/jobs/set-job-status";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { MarkPaidButton } from "@/features/billing/payments/mark-paid-button";
import { RefundButton } from "@/features/billing/payments/refund-sheet";
import { RecordAnswerButton } from "@/features/billing/quotes/quote-answer";
import { SharePdfButton } from "@/features/billing/share-pdf-button";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";

const createInvoice = (jobId: string): void => router.navigate(`/more/invoices/new?jobId=${jobId}`);

function FinishedBanner({ job }: { readonly job: Job }): ReactNode {
  const { t } = useLocalizer();
  const write = useWrite();
  if (!job.isNoCharge) return <Banner message={t("jobs.finished")} tone="success" />;
  return (
    <Banner
      detail={t("jobs.closedHint")}
      message={t("jobs.closed")}
      onPress={() => write.run(setJobNoCharge({ id: job.id, isNoCharge: false }))}
      testID="uninvoiced"
      tone="info"
    />
  );
}

/** The job screen's one filled button. */
export function NextStepButton({ detail }: { readonly detail: JobDetail }): ReactNode {
  const { t } = useLocalizer();
  const write = useWrite();
  const { job, quote } = detail;
  const next = getNextStep(detail);
  if (next === null) return job.status === "completed" ? <FinishedBanner job={job} /> : null;

  const look = {
    label: t(`jobs.steps.${next.step}`),
    variant: "filled",
    testID: "action-next",
  } as const;
  switch (next.step) {
    case "writeQuote":
    case "reviseQuote":
      return <Button onPress={() => router.navigate(`/jobs/${job.id}/quote/edit`)} {...look} />;
    case "sendQuote":
      return quote && <SharePdfButton document={quote} {...look} />;
    case "recordAnswer":
      return quote && <RecordAnswerButton job={job} quote={quote} {...look} />;
    case "receiveOrder":
      return (
        <Button
          onPress={() => router.navigate(`/more/orders/${detail.awaitedOrderId}`)}
          {...look}
        />
      );
    case "startWork":
      return (
        <Button
          onPress={() => write.run(setJobStatus({ id: job.id, status: "inProgress" }))}
          {...look}
        />
      );
    case "completeJob":
      return (
        <Button
          onPress={() => write.run(setJobStatus({ id: job.id, status: "completed" }))}
          {...look}
        />
      );
    case "createInvoice":
      return <Button onPress={() => createInvoice(job.id)} {...look} />;
    case "sendInvoice":
      return <SharePdfButton document={next.invoice} {...look} />;
    case "reviewInvoice":
      return (
        <>
          <Banner message={t("billing.invoices.quoteChanged")} tone="warning" />
          <Button onPress={() => router.navigate(`/more/invoices/${next.invoice.id}`)} {...look} />
        </>
      );
    case "recordRefund":
      return <RefundButton invoice={next.invoice} {...look} />;
    case "markPaid":
      return <MarkPaidButton invoice={next.invoice} {...look} />;
  }
}
