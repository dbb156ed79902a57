import { getDeleteLock, getEditLock } from "@panetally/contracts/billing/invoice-locks";
import {
  daysOverdue,
  isIssued,
  isTransitionAllowed,
} from "@panetally/contracts/billing/invoice-status";
import { calculateBalance, calculateInvoiceFigures } from "@panetally/contracts/payments/ledger";
import { invoiceDetail, type InvoiceDetail } from "@panetally/persistence/queries/documents";
import { deleteInvoice } from "@panetally/services/billing/invoices";
import { createInvoiceView } from "@panetally/services/documents/view";
import { useState, type ReactNode } from "react";

import { Found } from "@/components/ui/not-found";
import { Text } from "@/components/ui/text";
import { DocumentScreen } from "@/features/billing/document-screen";
import { InvoiceActions } from "@/features/billing/invoices/invoice-actions";
import { describeBalance, InvoiceBadge } from "@/features/billing/invoices/invoice-row";
import { IssuedSymbol, useIssuedCurrency } from "@/features/billing/issued-currency";
import {
  CreditNoteSheet,
  type ManualCreditReason,
} from "@/features/billing/payments/credit-note-sheet";
import { LedgerSection } from "@/features/billing/payments/ledger-section";
import { RefundSheet } from "@/features/billing/payments/refund-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";
import { useToday } from "@/hooks/use-today";
import { matchRecordRoutes } from "@/lib/obsolete-routes";

function InvoicePage({ detail }: { readonly detail: InvoiceDetail }): ReactNode {
  const { t } = useLocalizer();
  const { sources, localizer } = useIssuedCurrency(detail);
  const { invoice, client, job, deductedBy } = detail;
  const [openSheet, setOpenSheet] = useState<ManualCreditReason | "refund" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const count = daysOverdue(invoice, useToday());
  const balance = calculateBalance(invoice);
  const editLock = getEditLock(detail);
  const canCredit = isTransitionAllowed(invoice, "credit");
  const cancel = {
    label: t("payments.cancelInvoice"),
    onPress: () => setOpenSheet("cancellation"),
  };

  return (
    <DocumentScreen
      client={client}
      document={invoice}
      deletion={
        getDeleteLock(detail) === null
          ? {
              label: t("billing.invoices.delete"),
              action: deleteInvoice({ id: invoice.id }),
              showsDocument: matchRecordRoutes(invoice.id),
              nextRoute: "/more/invoices",
              question: canCredit
                ? {
                    message: t("billing.invoices.deleteIssued"),
                    alternative: cancel,
                    dismiss: t("common.notNow"),
                  }
                : {},
            }
          : null
      }
      edit={
        editLock === null
          ? { label: t("billing.invoices.edit"), route: `/more/invoices/${invoice.id}/edit` }
          : null
      }
      footer={<LedgerSection detail={detail} />}
      job={job}
      moreActions={[
        canCredit && {
          icon: "invoice",
          title: t("payments.addCreditNote"),
          details: [t("payments.creditHints.correction")],
          onPress: () => setOpenSheet("correction"),
          testID: "action-creditNote",
        },
        isTransitionAllowed(invoice, "refund") && {
          icon: "undo",
          title: t("jobs.steps.recordRefund"),
          onPress: () => setOpenSheet("refund"),
          testID: "action-refund",
        },
        canCredit &&
          balance > 0 && {
            icon: "minus",
            title: t("payments.writeOff"),
            details: [t("payments.creditHints.writeOff")],
            onPress: () => setOpenSheet("writeOff"),
            testID: "action-writeOff",
          },
        canCredit && {
          icon: "close",
          title: cancel.label,
          details: [t("payments.creditHints.cancellation")],
          onPress: cancel.onPress,
          testID: "action-cancelInvoice",
        },
      ]}
      status={
        <>
          <InvoiceBadge invoice={invoice} />
          {count > 0 ? (
            <Text tone="danger" variant="small">
              {t("billing.invoices.daysOverdue", { count })}
            </Text>
          ) : null}
        </>
      }
      totalNote={describeBalance(calculateInvoiceFigures(sources.invoice), localizer)}
      view={createInvoiceView(sources, localizer, {
        isBalanceAlwaysShown: isIssued(invoice),
      })}
    >
      <InvoiceActions detail={detail} />
      {editLock === null || invoice.isCancelled ? null : (
        <Text tone="neutral" variant="caption">
          {t(`errors.invoiceLocks.${editLock}`, { number: deductedBy ?? invoice.number })}
        </Text>
      )}
      {openSheet === "refund" ? <RefundSheet invoice={invoice} onClose={closeSheet} /> : null}
      {openSheet !== null && openSheet !== "refund" ? (
        <CreditNoteSheet invoice={invoice} onClose={closeSheet} reason={openSheet} />
      ) : null}
    </DocumentScreen>
  );
}

export function InvoiceScreen(): ReactNode {
  const queryResult = useQuery(invoiceDetail, { id: useRouteId() });
  return (
    <Found backTo="/more/invoices" queryResult={queryResult}>
      {(detail) => (
        <IssuedSymbol letterhead={detail.letterhead}>
          <InvoicePage detail={detail} />
        </IssuedSymbol>
      )}
    </Found>
  );
}
