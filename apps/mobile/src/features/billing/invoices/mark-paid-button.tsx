import { PaymentInput } from "@panetally/contracts/billing/inputs";
import { offeredPaidDay } from "@panetally/contracts/billing/invoice-status";
import type { Day } from "@panetally/contracts/days";
import type { InvoiceRow } from "@panetally/persistence/queries/invoices";
import { markInvoicePaid } from "@panetally/services/billing/invoice-transitions";
import { useState, type ReactNode } from "react";

import { DayField } from "@/components/form/day-field";
import { FormSheet } from "@/components/form/form-sheet";
import { useForm } from "@/components/form/use-form";
import { Button, type ButtonLook } from "@/components/ui/button";
import { SumLine } from "@/components/ui/sum-line";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";
import { toast } from "@/lib/toast-queue";

type Payable = { readonly invoice: Pick<InvoiceRow, "id" | "number" | "total" | "lastPaidAt"> };

function PaymentSheet({ invoice, onClose }: Payable & { readonly onClose: () => void }): ReactNode {
  const { t, format } = useLocalizer();
  const today = useToday();
  const initial: { readonly paidAt: Day | null } = { paidAt: offeredPaidDay(invoice, today) };
  const form = useForm({
    initial,
    schema: PaymentInput,
    toInput: ({ paidAt }) => ({ id: invoice.id, paidAt }),
    save: markInvoicePaid,
    onSaved: () => {
      toast(t("billing.invoices.markedPaid"));
      onClose();
    },
  });
  return (
    <FormSheet form={form} onClose={onClose} title={t("jobs.steps.markPaid")}>
      <SumLine label={invoice.number} value={format.money(invoice.total)} variant="result" />
      <DayField field={form.at("paidAt")} label={t("document.paidAt")} latest={today} />
    </FormSheet>
  );
}

export function MarkPaidButton({ invoice, ...look }: Payable & ButtonLook): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button onPress={() => setOpen(true)} {...look} />
      {open ? <PaymentSheet invoice={invoice} onClose={() => setOpen(false)} /> : null}
    </>
  );
}
