import { calculateTotals } from "@panetally/contracts/billing/totals";
import type { InvoiceDetail } from "@panetally/persistence/queries/documents";
import { markInvoiceSent, revertInvoice } from "@panetally/services/billing/invoice-transitions";
import { reminderMessage } from "@panetally/services/documents/reminder";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { confirm } from "@/components/ui/dialog";
import { Shares } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { MarkPaidButton } from "@/features/billing/invoices/mark-paid-button";
import { SharePdfButton } from "@/features/billing/share-pdf-button";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { useShareText } from "@/hooks/use-share-text";
import { useWrite } from "@/hooks/use-write";

export function InvoiceActions({ detail }: { readonly detail: InvoiceDetail }): ReactNode {
  const { t, region } = useLocalizer();
  const settings = useSettings();
  const write = useWrite();
  const shareText = useShareText();
  const { invoice, client } = detail;
  const { id, number } = invoice;
  const share = { subject: detail, label: t("billing.sharePdf"), testID: "action-sharePdf" };
  const pay = {
    invoice: { ...invoice, total: calculateTotals(invoice).total },
    testID: "action-markPaid",
  };

  if (invoice.status === "draft") {
    return (
      <>
        <SharePdfButton {...share} label={t("jobs.steps.sendInvoice")} variant="filled" />
        <Shares gap={8}>
          <Button
            label={t("billing.markSent")}
            onPress={() => write.run(markInvoiceSent({ id }), { done: t("billing.markedSent") })}
            testID="action-markSent"
          />
          <MarkPaidButton {...pay} label={t("billing.invoices.paidNow")} />
        </Shares>
      </>
    );
  }

  if (invoice.status === "paid") {
    const revert = (): void =>
      confirm(
        {
          title: t("billing.invoices.revertTitle", { number }),
          message: t("billing.invoices.revertHint"),
          action: t("billing.invoices.revert"),
        },
        () => write.run(revertInvoice({ id })),
      );
    return (
      <>
        <Shares gap={8} least={160}>
          <SharePdfButton {...share} variant="filled" />
          <Button label={t("billing.invoices.revert")} onPress={revert} testID="action-revert" />
        </Shares>
        <Text tone="neutral" variant="caption">
          {t("billing.invoices.locked")}
        </Text>
      </>
    );
  }

  return (
    <>
      <MarkPaidButton {...pay} label={t("jobs.steps.markPaid")} variant="filled" />
      <Shares gap={8}>
        <SharePdfButton {...share} />
        <Button
          label={t("billing.invoices.remind")}
          onPress={() => shareText(reminderMessage({ invoice, client, settings, region }))}
          testID="action-remind"
        />
      </Shares>
    </>
  );
}
