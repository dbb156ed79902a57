import { isIssued } from "@panetally/contracts/billing/invoice-status";
import type { Invoice } from "@panetally/contracts/billing/records";
import { calculateTotals } from "@panetally/contracts/billing/totals";
import {
  calculateBalance,
  findRevertibleEntry,
  isCreditNote,
  type LedgerEntry,
} from "@panetally/contracts/payments/ledger";
import type { Payment } from "@panetally/contracts/payments/records";
import type { Localizer } from "@panetally/i18n/localizer";
import type { InvoiceDetail } from "@panetally/persistence/queries/documents";
import { jobDetail } from "@panetally/persistence/queries/job-detail";
import {
  keepInvoiceDate,
  keepInvoiceLines,
  takeQuoteLines,
} from "@panetally/services/billing/draft-invoices";
import { markInvoiceSent, revertInvoice } from "@panetally/services/billing/invoice-transitions";
import { createInvoiceReminder } from "@panetally/services/documents/client-messages";
import { loadReceiptPage } from "@panetally/services/documents/load-printable";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { confirm } from "@/components/ui/dialog";
import { Shares } from "@/components/ui/layout";
import { DraftDepositBanners } from "@/features/billing/invoices/draft-deposit-banners";
import { MarkPaidButton } from "@/features/billing/payments/mark-paid-button";
import { RefundButton } from "@/features/billing/payments/refund-sheet";
import { SharePdfButton } from "@/features/billing/share-pdf-button";
import { StaleDateBanner } from "@/features/billing/stale-date-banner";
import { useSharePdf } from "@/features/billing/use-share-pdf";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useSettings } from "@/hooks/use-settings";
import { useShareText } from "@/hooks/use-share-text";
import { useWrite } from "@/hooks/use-write";

type InvoiceActionsProps = { readonly detail: InvoiceDetail };

/** Takes the place of "Send invoice" until the user has chosen between the two sets of lines. */
function QuoteChangedActions({ invoice }: { readonly invoice: Invoice }): ReactNode {
  const { t, format } = useLocalizer();
  const write = useWrite();
  const quote = useQuery(jobDetail, { id: invoice.jobId ?? "" }).data?.quote;
  const amounts = quote && {
    quoted: format.money(quote.total),
    invoiced: format.money(calculateTotals(invoice).total),
  };
  return (
    <>
      <Banner
        detail={amounts ? t("billing.invoices.quoteChangedAmounts", amounts) : undefined}
        message={t("billing.invoices.quoteChanged")}
        testID="quote-changed"
        tone="warning"
      />
      <Button
        label={t("billing.invoices.replaceLines")}
        onPress={() => write.run(takeQuoteLines(invoice), { done: t("common.saved") })}
        testID="action-takeQuoteLines"
        variant="filled"
      />
      <Button
        label={t("billing.invoices.keepLines")}
        onPress={() => write.run(keepInvoiceLines(invoice))}
        testID="action-keepLines"
      />
    </>
  );
}

function DraftActions({ detail }: InvoiceActionsProps): ReactNode {
  const { t } = useLocalizer();
  const write = useWrite();
  const { invoice } = detail;
  const jobInvoices = useQuery(jobDetail, { id: invoice.jobId ?? "" }).data?.invoices ?? [];
  return (
    <>
      {invoice.isFinal && !invoice.isQuoteShare ? (
        <DraftDepositBanners invoices={jobInvoices} />
      ) : null}
      <StaleDateBanner document={invoice} keepDate={keepInvoiceDate(invoice)} />
      <SharePdfButton
        label={t("jobs.steps.sendInvoice")}
        document={invoice}
        testID="action-sharePdf"
        variant="filled"
      />
      <Shares gap={8}>
        <Button
          label={t("billing.markSent")}
          onPress={() => write.run(markInvoiceSent(invoice), { done: t("billing.markedSent") })}
          testID="action-markSent"
        />
        <MarkPaidButton
          invoice={invoice}
          label={t("billing.invoices.paidNow")}
          testID="action-markPaid"
        />
      </Shares>
    </>
  );
}

function describeRevert(entry: LedgerEntry | undefined, { t, format }: Localizer): string {
  if (entry === undefined) return t("billing.invoices.revertZero");
  const amount = format.money(entry.amount);
  return isCreditNote(entry)
    ? t("billing.invoices.revertCredit", { number: entry.number, amount })
    : t("billing.invoices.revertPayment", { amount, date: format.day(entry.paidAt) });
}

function ShareReceiptButton({ payment }: { readonly payment: Payment }): ReactNode {
  const { t } = useLocalizer();
  const { share, overlays } = useSharePdf();
  return (
    <>
      <Button
        label={t("payments.shareReceipt")}
        onPress={() => share({ loadPage: () => loadReceiptPage(payment.id) })}
        testID="action-shareLastReceipt"
      />
      {overlays}
    </>
  );
}

function PaidActions({ detail }: InvoiceActionsProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const write = useWrite();
  const { invoice, ledger } = detail;
  const isOverpaid = calculateBalance(invoice) < 0;
  const entry = findRevertibleEntry(ledger);
  const revertLabel = t(
    entry === undefined ? "billing.invoices.revertToDraft" : "billing.invoices.revert",
  );
  const offerRevert = (): void =>
    confirm(
      {
        title:
          entry === undefined
            ? revertLabel
            : t("billing.invoices.revertTitle", { number: invoice.number }),
        message: describeRevert(entry, localizer),
        action: revertLabel,
      },
      () => write.run(revertInvoice(invoice)),
    );
  return (
    <>
      {isOverpaid ? (
        <RefundButton
          invoice={invoice}
          label={t("jobs.steps.recordRefund")}
          testID="action-refund"
          variant="filled"
        />
      ) : null}
      <Shares gap={8} least={160}>
        <SharePdfButton
          label={t("billing.sharePdf")}
          document={invoice}
          testID="action-sharePdf"
          variant={isOverpaid ? "outline" : "filled"}
        />
        {entry === undefined || isCreditNote(entry) || isOverpaid ? null : (
          <ShareReceiptButton payment={entry} />
        )}
        <Button label={revertLabel} onPress={offerRevert} testID="action-revert" />
      </Shares>
    </>
  );
}

function UnpaidActions({ detail }: InvoiceActionsProps): ReactNode {
  const { t } = useLocalizer();
  const settings = useSettings();
  const shareText = useShareText();
  const { invoice } = detail;
  return (
    <>
      <MarkPaidButton
        invoice={invoice}
        label={t("jobs.steps.markPaid")}
        testID="action-markPaid"
        variant="filled"
      />
      <Shares gap={8}>
        <SharePdfButton label={t("billing.sharePdf")} document={invoice} testID="action-sharePdf" />
        <Button
          label={t("billing.invoices.remind")}
          onPress={() => shareText(createInvoiceReminder({ ...detail, settings }))}
          testID="action-remind"
        />
      </Shares>
    </>
  );
}

export function InvoiceActions({ detail }: InvoiceActionsProps): ReactNode {
  const { invoice } = detail;
  if (invoice.status === "paid") return <PaidActions detail={detail} />;
  if (isIssued(invoice)) return <UnpaidActions detail={detail} />;
  return invoice.isQuoteChanged ? (
    <QuoteChangedActions invoice={invoice} />
  ) : (
    <DraftActions detail={detail} />
  );
}
