import type { Invoice } from "@panetally/contracts/billing/records";
import type { Day } from "@panetally/contracts/days";
import { CreditNoteInput } from "@panetally/contracts/payments/inputs";
import { calculateBalance, calculateUncreditedAmount } from "@panetally/contracts/payments/ledger";
import type { CreditNote, CreditReason } from "@panetally/contracts/payments/records";
import { issueCreditNote } from "@panetally/services/billing/credit-notes";
import type { ReactNode } from "react";

import { DayField } from "@/components/form/day-field";
import { FormSheet } from "@/components/form/form-sheet";
import { NumberField } from "@/components/form/number-field";
import { listBeforeIssueQuestions } from "@/components/form/questions";
import { TextField } from "@/components/form/text-field";
import { useForm } from "@/components/form/use-form";
import { useTypedNumber } from "@/components/form/use-typed-number";
import { SumLine } from "@/components/ui/sum-line";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";
import { toast } from "@/lib/toast-queue";

export type ManualCreditReason = Exclude<CreditReason, "excessDeposit">;

const TITLE_KEYS = {
  correction: "payments.addCreditNote",
  writeOff: "payments.writeOff",
  cancellation: "payments.cancelInvoice",
} as const;

type CreditNoteValues = {
  readonly amount: string;
  readonly issueDate: Day | null;
  readonly note: string;
};

type CreditNoteSheetProps = {
  readonly invoice: Invoice;
  readonly reason: ManualCreditReason;
  readonly onClose: () => void;
};

export function CreditNoteSheet({ invoice, reason, onClose }: CreditNoteSheetProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format, numbers } = localizer;
  const today = useToday();
  const balance = calculateBalance(invoice);
  const uncredited = calculateUncreditedAmount(invoice);
  const initialAmount = { correction: null, writeOff: balance, cancellation: uncredited }[reason];

  const form = useForm<CreditNoteValues, CreditNoteInput, CreditNote>({
    initial: { amount: numbers.toField(initialAmount, "money"), issueDate: today, note: "" },
    schema: CreditNoteInput,
    toInput: (values, readNumber) => {
      const amount = readNumber("amount", "money");
      const isPartCancellation = reason === "cancellation" && amount !== uncredited;
      return {
        ...values,
        amount,
        invoiceId: invoice.id,
        reason: isPartCancellation ? "correction" : reason,
      };
    },
    listQuestions: ({ issueDate }) =>
      listBeforeIssueQuestions(issueDate, invoice.issueDate, localizer),
    save: issueCreditNote,
    onSaved: () => {
      toast(t("payments.creditNoteMade"));
      onClose();
    },
  });
  const balanceAfter = balance - Math.min(useTypedNumber(form.at("amount"), "money"), uncredited);
  return (
    <FormSheet form={form} onClose={onClose} title={t(TITLE_KEYS[reason])}>
      <NumberField
        field={form.at("amount")}
        hint={t(`payments.creditHints.${reason}`)}
        kind="money"
        label={t("payments.amountWithTax")}
      />
      <DayField field={form.at("issueDate")} label={t("document.date")} latest={today} />
      <TextField field={form.at("note")} label={t("payments.reason")} />
      <SumLine
        label={t(balanceAfter < 0 ? "payments.toRefund" : "payments.owedAfter")}
        name="owedAfter"
        value={format.money(Math.abs(balanceAfter))}
        variant="result"
      />
    </FormSheet>
  );
}
