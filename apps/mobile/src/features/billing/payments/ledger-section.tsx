import type { Invoice } from "@panetally/contracts/billing/records";
import {
  calculateBalance,
  getEntryDay,
  getRevenue,
  isCreditNote,
  listEntries,
  type LedgerEntry,
} from "@panetally/contracts/payments/ledger";
import type { CreditNote, Payment } from "@panetally/contracts/payments/records";
import type { InvoiceDetail } from "@panetally/persistence/queries/documents";
import { voidCreditNote } from "@panetally/services/billing/credit-notes";
import { deletePayment, updatePayment } from "@panetally/services/billing/payments";
import { describeEntry } from "@panetally/services/documents/ledger-views";
import { loadCreditNotePage, loadReceiptPage } from "@panetally/services/documents/load-printable";
import { useState, type ReactNode } from "react";

import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { Badge } from "@/components/ui/badge";
import { Rows, Section } from "@/components/ui/card";
import { confirm } from "@/components/ui/dialog";
import { Icon } from "@/components/ui/icon";
import { LedgerRow } from "@/components/ui/ledger-row";
import { dotted } from "@/components/ui/row";
import { Amount } from "@/components/ui/text";
import { PaymentSheet } from "@/features/billing/payments/payment-sheet";
import { useSharePdf, type ShareRequest } from "@/features/billing/use-share-pdf";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";

type EditPaymentSheetProps = {
  readonly invoice: Invoice;
  readonly payment: Payment;
  readonly onClose: () => void;
};

function EditPaymentSheet({ invoice, payment, onClose }: EditPaymentSheetProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <PaymentSheet
      describeResult={() => t("common.saved")}
      initial={payment}
      getIssueDate={() => invoice.issueDate}
      maxExpectedAmount={
        payment.kind === "payment"
          ? payment.amount + Math.max(0, calculateBalance(invoice))
          : undefined
      }
      onClose={onClose}
      save={(details) => updatePayment({ ...details, id: payment.id })}
      title={t(`payments.kinds.${payment.kind}`)}
    />
  );
}

function EntryRow({
  entry,
  onPress,
}: {
  readonly entry: LedgerEntry;
  readonly onPress: () => void;
}): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const isCredit = isCreditNote(entry);
  return (
    <LedgerRow
      detail={dotted(
        format.day(getEntryDay(entry)),
        isCredit ? t(`payments.reasons.${entry.reason}`) : t(`payments.methods.${entry.method}`),
        entry.note,
      )}
      detailEnd={
        isCredit && entry.isVoid ? (
          <Badge label={t("payments.void")} />
        ) : (
          <Icon name="more" size={16} tone="neutral" />
        )
      }
      onPress={onPress}
      testID={isCredit ? "credit-note" : "payment"}
      title={describeEntry(entry, localizer)}
      titleEnd={<Amount value={isCredit ? entry.amount : getRevenue(entry)} variant="strong" />}
    />
  );
}

/** An invoice's payments, refunds and credit notes. Each row opens what can be done with it. */
export function LedgerSection({ detail }: { readonly detail: InvoiceDetail }): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const write = useWrite();
  const { share, preview, overlays } = useSharePdf();
  const [selectedEntry, setSelectedEntry] = useState<LedgerEntry | null>(null);
  const [editedPayment, setEditedPayment] = useState<Payment | null>(null);
  const entries = listEntries(detail.ledger);
  if (entries.length === 0) return null;

  const offerDeletion = (payment: Payment): void =>
    confirm(
      {
        title: t(`payments.deleteTitles.${payment.kind}`),
        message: t("payments.deleteMessage", {
          amount: format.money(payment.amount),
          date: format.day(payment.paidAt),
        }),
        action: t("common.delete"),
        variant: "danger",
      },
      () => write.run(deletePayment(payment)),
    );
  const offerVoid = (creditNote: CreditNote): void =>
    confirm(
      {
        title: t("payments.voidTitle", { number: creditNote.number }),
        message: t("payments.voidMessage"),
        action: t("payments.voidAction"),
        dismiss: t("common.notNow"),
        variant: "danger",
      },
      () => write.run(voidCreditNote(creditNote)),
    );

  const createPreviewAction = (loadPage: ShareRequest["loadPage"]): SheetAction => ({
    icon: "preview",
    title: t("billing.previewAction"),
    onPress: () => preview({ loadPage }),
    testID: "action-preview",
  });

  const listPaymentActions = (payment: Payment): ReadonlyArray<SheetAction> => [
    {
      icon: "share",
      title: t("payments.shareReceipt"),
      onPress: () => share({ loadPage: () => loadReceiptPage(payment.id) }),
      testID: "action-shareReceipt",
    },
    createPreviewAction(() => loadReceiptPage(payment.id)),
    {
      icon: "edit",
      title: t("common.edit"),
      onPress: () => setEditedPayment(payment),
      testID: "action-edit",
    },
    {
      icon: "delete",
      title: t("common.delete"),
      tone: "danger",
      onPress: () => offerDeletion(payment),
      testID: "action-delete",
    },
  ];
  const listCreditNoteActions = (creditNote: CreditNote): ReadonlyArray<SheetAction | false> => [
    {
      icon: "share",
      title: t("billing.sharePdf"),
      onPress: () => share({ loadPage: () => loadCreditNotePage(creditNote.id) }),
      testID: "action-sharePdf",
    },
    createPreviewAction(() => loadCreditNotePage(creditNote.id)),
    !creditNote.isVoid && {
      icon: "close",
      title: t("payments.voidAction"),
      tone: "danger",
      onPress: () => offerVoid(creditNote),
      testID: "action-void",
    },
  ];

  return (
    <Section title={t("payments.title")}>
      <Rows>
        {entries.map((entry) => (
          <EntryRow entry={entry} key={entry.id} onPress={() => setSelectedEntry(entry)} />
        ))}
      </Rows>
      {selectedEntry ? (
        <ActionSheet
          actions={
            isCreditNote(selectedEntry)
              ? listCreditNoteActions(selectedEntry)
              : listPaymentActions(selectedEntry)
          }
          onClose={() => setSelectedEntry(null)}
          title={describeEntry(selectedEntry, localizer)}
        />
      ) : null}
      {editedPayment ? (
        <EditPaymentSheet
          invoice={detail.invoice}
          onClose={() => setEditedPayment(null)}
          payment={editedPayment}
        />
      ) : null}
      {overlays}
    </Section>
  );
}
