import type { Invoice } from "@panetally/contracts/billing/records";
import { calculateBalance } from "@panetally/contracts/payments/ledger";
import { recordRefund } from "@panetally/services/billing/payments";
import { useState, type ReactNode } from "react";

import { Button, type ButtonLook } from "@/components/ui/button";
import { SumLine } from "@/components/ui/sum-line";
import { PaymentSheet } from "@/features/billing/payments/payment-sheet";
import { useLocalizer } from "@/hooks/use-localizer";

type InvoiceProps = { readonly invoice: Invoice };

export function RefundSheet({
  invoice,
  onClose,
}: InvoiceProps & { readonly onClose: () => void }): ReactNode {
  const { t, format } = useLocalizer();
  const balance = calculateBalance(invoice);
  return (
    <PaymentSheet
      amountHint={t("payments.refundHint", { amount: format.money(invoice.paidAmount) })}
      describeResult={() => t("payments.refundRecorded")}
      initial={{ amount: balance < 0 ? -balance : null }}
      getIssueDate={() => invoice.issueDate}
      onClose={onClose}
      renderPreview={(amount) =>
        amount > 0 &&
        balance + amount > 0 && (
          <SumLine
            label={t("payments.owedAfter")}
            name="owedAfter"
            note={t("payments.refundOwedAgain")}
            value={format.money(balance + amount)}
            variant="result"
          />
        )
      }
      save={(details) => recordRefund({ ...details, invoiceId: invoice.id })}
      title={t("jobs.steps.recordRefund")}
    />
  );
}

export function RefundButton({ invoice, ...look }: InvoiceProps & ButtonLook): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button onPress={() => setIsOpen(true)} {...look} />
      {isOpen ? <RefundSheet invoice={invoice} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
