import type { Day } from "@panetally/contracts/days";
import type { Money } from "@panetally/contracts/numbers";
import { PaymentDetails } from "@panetally/contracts/payments/inputs";
import { PAYMENT_METHODS, type PaymentMethod } from "@panetally/contracts/payments/methods";
import { lastPaymentMethod } from "@panetally/persistence/queries/payments";
import type { Action } from "@panetally/services/action";
import type { ReactNode } from "react";

import { ChoiceField } from "@/components/form/choice-field";
import { DayField } from "@/components/form/day-field";
import { FormSheet } from "@/components/form/form-sheet";
import { NumberField } from "@/components/form/number-field";
import {
  createSaveQuestion,
  listBeforeIssueQuestions,
  type InputQuestion,
} from "@/components/form/questions";
import { TextField } from "@/components/form/text-field";
import { useForm } from "@/components/form/use-form";
import { useTypedNumber } from "@/components/form/use-typed-number";
import { Shares } from "@/components/ui/layout";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useToday } from "@/hooks/use-today";
import { toast } from "@/lib/toast-queue";

type PaymentValues = {
  readonly amount: string;
  readonly paidAt: Day | null;
  readonly method: PaymentMethod;
  readonly note: string;
};

type PaymentSheetProps<Saved> = {
  readonly title: string;
  /** By default the day is today, and the method is the one that was used last. */
  readonly initial: { readonly [Name in keyof PaymentDetails]?: PaymentDetails[Name] | null };
  /** The method that a business's first payment starts with. */
  readonly fallbackMethod?: PaymentMethod;
  readonly amountHint?: string;
  /** A larger amount is queried as an overpayment. */
  readonly maxExpectedAmount?: Money;
  /** The issue date of the newest invoice that `amount` goes to. An earlier day is queried. */
  readonly getIssueDate: (amount: Money) => Day | undefined;
  readonly save: (details: PaymentDetails) => Action<Saved>;
  readonly describeResult: (saved: Saved) => string;
  /** What saving `amount` would do. */
  readonly renderPreview?: (amount: Money) => ReactNode;
  readonly onClose: () => void;
};

function PaymentForm<Saved>({
  title,
  initial,
  amountHint,
  maxExpectedAmount = Infinity,
  getIssueDate,
  save,
  describeResult,
  renderPreview,
  onClose,
  defaultMethod,
}: PaymentSheetProps<Saved> & { readonly defaultMethod: PaymentMethod }): ReactNode {
  const localizer = useLocalizer();
  const { t, format, numbers } = localizer;
  const today = useToday();

  const listQuestions = ({ amount, paidAt }: PaymentDetails): ReadonlyArray<InputQuestion> => {
    const issueDate = getIssueDate(amount) ?? paidAt;
    return [
      ...listBeforeIssueQuestions(paidAt, issueDate, localizer),
      amount > maxExpectedAmount &&
        createSaveQuestion(
          t("common.checkAmount"),
          t("payments.overpayment", { amount: format.money(amount - maxExpectedAmount) }),
          localizer,
        ),
    ].filter((question) => question !== false);
  };

  const form = useForm<PaymentValues, PaymentDetails, Saved>({
    initial: {
      amount: numbers.toField(initial.amount ?? null, "money"),
      paidAt: initial.paidAt ?? today,
      method: initial.method ?? defaultMethod,
      note: initial.note ?? "",
    },
    schema: PaymentDetails,
    toInput: (values, readNumber) => ({ ...values, amount: readNumber("amount", "money") }),
    listQuestions,
    save,
    onSaved: (saved) => {
      toast(describeResult(saved));
      onClose();
    },
  });
  const amount = useTypedNumber(form.at("amount"), "money");
  return (
    <FormSheet form={form} onClose={onClose} title={title}>
      <NumberField
        field={form.at("amount")}
        hint={amountHint}
        kind="money"
        label={t("payments.amount")}
      />
      <Shares least={156}>
        <DayField field={form.at("paidAt")} label={t("document.date")} latest={today} />
        <ChoiceField
          choices={PAYMENT_METHODS.map((value) => ({
            value,
            label: t(`payments.methods.${value}`),
          }))}
          field={form.at("method")}
          label={t("payments.method")}
        />
      </Shares>
      <TextField field={form.at("note")} label={t("common.note")} />
      {renderPreview?.(amount)}
    </FormSheet>
  );
}

/** The form of any payment or refund, new or stored. */
export function PaymentSheet<Saved>(props: PaymentSheetProps<Saved>): ReactNode {
  const { data, failed } = useQuery(lastPaymentMethod, null);
  if (data === undefined && !failed) return null;
  return <PaymentForm defaultMethod={data ?? props.fallbackMethod ?? "transfer"} {...props} />;
}
