import {
  calculateDepositAmount,
  calculateDepositPercent,
  calculateQuoteRemainder,
  suggestDepositPercent,
} from "@panetally/contracts/billing/deposits";
import { createDepositSchema } from "@panetally/contracts/billing/inputs";
import type { Invoice, Quote } from "@panetally/contracts/billing/records";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { FormSheet } from "@/components/form/form-sheet";
import { NumberField } from "@/components/form/number-field";
import { useForm } from "@/components/form/use-form";
import { parseOrZero, useTypedNumber } from "@/components/form/use-typed-number";
import { SumLine } from "@/components/ui/sum-line";
import { describeInvoicedAmount } from "@/features/billing/already-invoiced";
import { UNKNOWN_AMOUNT } from "@/features/billing/editor/live-totals";
import { getNewInvoiceRoute } from "@/features/billing/invoices/new-invoice-route";
import { useLocalizer } from "@/hooks/use-localizer";

type DepositSheetProps = {
  readonly quote: Quote;
  readonly invoices: ReadonlyArray<Invoice>;
  readonly onClose: () => void;
};

export function DepositSheet({ quote, invoices, onClose }: DepositSheetProps): ReactNode {
  const { t, format, numbers } = useLocalizer();
  const remainder = calculateQuoteRemainder(quote, invoices);
  const suggestedPercent = suggestDepositPercent(quote, remainder);
  const [isAmountTyped, setIsAmountTyped] = useState(false);
  const formatAmount = (percent: number): string =>
    numbers.toField(calculateDepositAmount(quote, percent, remainder), "money");

  const form = useForm({
    initial: {
      percent: numbers.toField(suggestedPercent, "percent"),
      amount: formatAmount(suggestedPercent),
    },
    schema: createDepositSchema(remainder),
    toInput: (_, readNumber) => ({
      percent: isAmountTyped ? null : readNumber("percent", "percent"),
      amount: readNumber("amount", "money"),
    }),
    save: null,
    onSaved: ({ percent, amount }) => {
      onClose();
      router.navigate(
        getNewInvoiceRoute({
          jobId: quote.jobId,
          ...(percent === null ? { depositAmount: String(amount) } : { deposit: String(percent) }),
        }),
      );
    },
  });
  const amount = useTypedNumber(form.at("amount"), "money");

  const fillAmount = (text: string): void => {
    const percent = parseOrZero(text, "percent", numbers);
    setIsAmountTyped(false);
    form.at("amount").set(percent === 0 ? "" : formatAmount(percent));
  };
  const fillPercent = (text: string): void => {
    const typedAmount = parseOrZero(text, "money", numbers);
    setIsAmountTyped(true);
    form
      .at("percent")
      .set(
        typedAmount === 0 || typedAmount > remainder
          ? ""
          : numbers.toField(calculateDepositPercent(quote, typedAmount), "percent"),
      );
  };

  return (
    <FormSheet
      form={form}
      onClose={onClose}
      saveLabel={t("jobs.steps.createInvoice")}
      title={t("billing.deposit.ask")}
    >
      <NumberField
        field={form.at("percent")}
        hint={describeInvoicedAmount(
          invoices.filter(({ isDeposit }) => isDeposit),
          { t, format },
        )}
        kind="percent"
        label={t("billing.deposit.percent")}
        onChangeText={fillAmount}
      />
      <NumberField
        field={form.at("amount")}
        hint={t("billing.deposit.remainder", { amount: format.money(remainder) })}
        kind="money"
        label={t("payments.amount")}
        onChangeText={fillPercent}
      />
      <SumLine
        label={t("billing.deposit.due")}
        name="deposit"
        value={amount === 0 ? UNKNOWN_AMOUNT : format.money(amount)}
        variant="result"
      />
    </FormSheet>
  );
}
