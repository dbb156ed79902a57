import { offeredPaidDay } from "@panetally/contracts/billing/invoice-status";
import type { Invoice } from "@panetally/contracts/billing/records";
import { calculateBalance } from "@panetally/contracts/payments/ledger";
import { markInvoiceSent } from "@panetally/services/billing/invoice-transitions";
import { recordPayment } from "@panetally/services/billing/payments";
import { useState, type ReactNode } from "react";

import { Button, type ButtonLook } from "@/components/ui/button";
import { SumLine } from "@/components/ui/sum-line";
import { PaymentSheet } from "@/features/billing/payments/payment-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";
import { useWrite } from "@/hooks/use-write";

type InvoiceProps = { readonly invoice: Invoice };

function MarkPaidSheet({
  invoice,
  onClose,
}: InvoiceProps & { readonly onClose: () => void }): ReactNode {
  const { t, format } = useLocalizer();
  const today = useToday();
  const balance = calculateBalance(invoice);
  return (
    <PaymentSheet
      amountHint={t("payments.amountHint", {
        number: invoice.number,
        amount: format.money(balance),
      })}
      describeResult={({ status }: Invoice) =>
        t(status === "paid" ? "billing.invoices.markedPaid" : "payments.recorded")
      }
      fallbackMethod={invoice.status === "draft" ? "cash" : "transfer"}
      initial={{
        amount: balance,
        paidAt: offeredPaidDay(invoice, today),
        method: invoice.lastPaymentMethod,
      }}
      getIssueDate={() => invoice.issueDate}
      maxExpectedAmount={balance}
      onClose={onClose}
      renderPreview={(amount) =>
        amount < balance && (
          <SumLine
            label={t("payments.owedAfter")}
            name="owedAfter"
            value={format.money(balance - amount)}
            variant="result"
          />
        )
      }
      save={(details) => recordPayment({ ...details, invoiceId: invoice.id })}
      title={t("jobs.steps.markPaid")}
    />
  );
}

export function MarkPaidButton({ invoice, ...look }: InvoiceProps & ButtonLook): ReactNode {
  const { t } = useLocalizer();
  const write = useWrite();
  const [isOpen, setIsOpen] = useState(false);
  const handlePress = (): void => {
    // A draft for 0 takes no payment. It is paid once it is issued.
    if (calculateBalance(invoice) > 0) setIsOpen(true);
    else write.run(markInvoiceSent(invoice), { done: t("billing.invoices.markedPaid") });
  };
  return (
    <>
      <Button onPress={handlePress} {...look} />
      {isOpen ? <MarkPaidSheet invoice={invoice} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
