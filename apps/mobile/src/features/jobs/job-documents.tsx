import { canTakeDeposit } from "@panetally/contracts/billing/deposits";
import { isFullPriceIssued } from "@panetally/contracts/billing/invoice-status";
import { canSignWork, isWorkBilled } from "@panetally/contracts/jobs/billing-state";
import { getNextStep } from "@panetally/contracts/jobs/next-step";
import type { JobDetail } from "@panetally/persistence/queries/job-detail";
import { formatQuoteNumber } from "@panetally/services/documents/view";
import { setJobNoCharge } from "@panetally/services/jobs/set-job-status";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { Rows, Section } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Amount } from "@/components/ui/text";
import { DraftDepositBanners } from "@/features/billing/invoices/draft-deposit-banners";
import { InvoiceListRow } from "@/features/billing/invoices/invoice-row";
import { DepositSheet } from "@/features/billing/quotes/deposit-sheet";
import { QuoteBadge } from "@/features/billing/quotes/quote-badge";
import { JobMoneyCard } from "@/features/jobs/job-money";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";

import { JobSignatureRow } from "./job-signature-row";

export function JobDocuments({ detail }: { readonly detail: JobDetail }): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const write = useWrite();
  const [asking, setAsking] = useState(false);
  const { job, quote, invoices } = detail;

  const isFinished = job.status === "completed" && isWorkBilled(detail);
  return (
    <Section title={t("jobs.documents")}>
      {invoices.some(isFullPriceIssued) ? <DraftDepositBanners invoices={invoices} /> : null}
      <Rows>
        {quote ? (
          <Row
            details={[t("document.quote")]}
            end={
              <>
                <Amount value={quote.total} variant="strong" />
                <QuoteBadge quote={quote} />
              </>
            }
            mark={null}
            onPress={() => router.navigate(`/jobs/${job.id}/quote`)}
            testID="row"
            title={formatQuoteNumber(quote, localizer)}
            variant="record"
          />
        ) : null}
        {invoices.map((invoice) => (
          <InvoiceListRow invoice={invoice} key={invoice.id} withClient={false} />
        ))}
        {quote === null && !isFinished && getNextStep(detail)?.step !== "writeQuote" ? (
          <Row
            icon="quote"
            onPress={() => router.navigate(`/jobs/${job.id}/quote/edit`)}
            testID="action-writeQuote"
            title={t("jobs.steps.writeQuote")}
            variant="action"
          />
        ) : null}
        {quote && canTakeDeposit(detail) ? (
          <Row
            icon="percent"
            onPress={() => setAsking(true)}
            testID="action-askDeposit"
            title={t("billing.deposit.ask")}
            variant="action"
          />
        ) : null}
        <Row
          icon="add"
          onPress={() => router.navigate(`/more/invoices/new?jobId=${job.id}`)}
          testID="action-createInvoice"
          title={t("jobs.steps.createInvoice")}
          variant="action"
        />
        {job.signature !== null || canSignWork(detail) ? (
          <JobSignatureRow client={detail.client} job={job} />
        ) : null}
        {job.needsInvoice ? (
          <Row
            details={[t("jobs.noChargeHint")]}
            icon="tick"
            onPress={() =>
              write.run(setJobNoCharge({ id: job.id, isNoCharge: true }), {
                done: t("jobs.closed"),
              })
            }
            testID="action-noCharge"
            title={t("jobs.noCharge")}
            variant="action"
          />
        ) : null}
      </Rows>
      <JobMoneyCard detail={detail} />
      {asking && quote ? (
        <DepositSheet invoices={invoices} onClose={() => setAsking(false)} quote={quote} />
      ) : null}
    </Section>
  );
}
