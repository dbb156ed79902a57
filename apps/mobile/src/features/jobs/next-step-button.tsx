import { uninvoicedOf } from "@panetally/contracts/billing/invoice-plan";
import { getNextStep } from "@panetally/contracts/jobs/next-step";
import { invoiceDetail } from "@panetally/persistence/queries/documents";
import type { JobDetail } from "@panetally/persistence/queries/job-detail";
import { setJobStatus } from "@panetally/services/jobs/set-job-status";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { Button, type ButtonLook } from "@/components/ui/button";
import { Loaded } from "@/components/ui/loaded";
import { MarkPaidButton } from "@/features/billing/invoices/mark-paid-button";
import { RecordAnswerButton } from "@/features/billing/quotes/quote-answer";
import { SharePdfButton } from "@/features/billing/share-pdf-button";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useWrite } from "@/hooks/use-write";

function SendInvoiceButton({ id, ...look }: ButtonLook & { readonly id: string }): ReactNode {
  const queryResult = useQuery(invoiceDetail, { id });
  return (
    <Loaded queryResult={queryResult}>
      {(detail) => detail && <SharePdfButton subject={detail} {...look} />}
    </Loaded>
  );
}

const createInvoice = (jobId: string): void => router.navigate(`/more/invoices/new?jobId=${jobId}`);

function FinishedBanner(detail: JobDetail): ReactNode {
  const { t, format } = useLocalizer();
  const left = uninvoicedOf(detail);
  if (left === 0) return <Banner message={t("jobs.finished")} tone="success" />;
  return (
    <Banner
      message={t("jobs.partlyInvoiced", { amount: format.money(left) })}
      onPress={() => createInvoice(detail.job.id)}
      testID="uninvoiced"
      tone="info"
    />
  );
}

/** The job screen's one filled button. */
export function NextStepButton({ detail }: { readonly detail: JobDetail }): ReactNode {
  const { t } = useLocalizer();
  const write = useWrite();
  const { job, client, quote } = detail;
  const next = getNextStep(detail);
  if (next === null) return job.status === "completed" ? <FinishedBanner {...detail} /> : null;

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
      return quote && <SharePdfButton subject={{ quote, client, job }} {...look} />;
    case "recordAnswer":
      return quote && <RecordAnswerButton job={job} quote={quote} {...look} />;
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
      return <SendInvoiceButton id={next.invoice.id} {...look} />;
    case "markPaid":
      return <MarkPaidButton invoice={next.invoice} {...look} />;
  }
}
