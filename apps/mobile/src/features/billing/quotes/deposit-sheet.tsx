import {
  depositPlanOf,
  depositRules,
  offeredDeposit,
  sharePricing,
} from "@panetally/contracts/billing/invoice-plan";
import type { Quote } from "@panetally/contracts/billing/records";
import { calculateTotals } from "@panetally/contracts/billing/totals";
import type { InvoiceRow } from "@panetally/persistence/queries/invoices";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { FormSheet } from "@/components/form/form-sheet";
import { NumberField } from "@/components/form/number-field";
import { useForm } from "@/components/form/use-form";
import { useTypedNumber } from "@/components/form/use-typed-number";
import { SumLine } from "@/components/ui/sum-line";
import { alreadyInvoiced } from "@/features/billing/already-invoiced";
import { UNKNOWN_AMOUNT } from "@/features/billing/editor/live-totals";
import { useLocalizer } from "@/hooks/use-localizer";

type DepositSheetProps = {
  readonly quote: Quote;
  readonly invoices: ReadonlyArray<InvoiceRow>;
  readonly onClose: () => void;
};

export function DepositSheet({ quote, invoices, onClose }: DepositSheetProps): ReactNode {
  const { t, format, numbers } = useLocalizer();
  const form = useForm({
    initial: { percent: numbers.toField(offeredDeposit(quote, invoices), "percent") },
    schema: depositRules(quote, invoices),
    toInput: (_, number) => ({ percent: number("percent", "percent") }),
    save: null,
    onSaved: ({ percent }) => {
      onClose();
      router.navigate(`/more/invoices/new?jobId=${quote.jobId}&deposit=${percent}`);
    },
  });
  const percent = useTypedNumber(form.at("percent"), "percent");
  const { total } = calculateTotals(sharePricing(depositPlanOf(quote, percent), ""));
  return (
    <FormSheet
      form={form}
      onClose={onClose}
      saveLabel={t("jobs.steps.createInvoice")}
      title={t("billing.deposit.ask")}
    >
      <NumberField
        field={form.at("percent")}
        hint={alreadyInvoiced(invoices, { t, format })}
        kind="percent"
        label={t("billing.deposit.percent")}
      />
      <SumLine
        label={t("billing.deposit.due")}
        name="deposit"
        value={percent === 0 ? UNKNOWN_AMOUNT : format.money(total)}
        variant="result"
      />
    </FormSheet>
  );
}
