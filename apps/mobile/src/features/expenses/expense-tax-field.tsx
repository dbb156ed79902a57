import { sumOf } from "@panetally/contracts/numbers";
import { applyTax } from "@panetally/contracts/tax/groups";
import { createUnnamedTax } from "@panetally/contracts/tax/rates";
import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { useTypedNumber } from "@/components/form/use-typed-number";
import { Column } from "@/components/ui/layout";
import { Suggestions } from "@/features/purchasing/suggestions";
import { useTaxPercents } from "@/features/purchasing/use-tax-percents";
import { useLocalizer } from "@/hooks/use-localizer";

type ExpenseTaxFieldProps = { readonly field: Field<string>; readonly amountField: Field<string> };

/** The tax as the receipt prints it. A rate's chip works it out from the amount. */
export function ExpenseTaxField({ field, amountField }: ExpenseTaxFieldProps): ReactNode {
  const { t, format, numbers } = useLocalizer();
  const amount = useTypedNumber(amountField, "money");
  const choices = useTaxPercents().map((percent) => ({
    label: format.percent(percent),
    value: numbers.toField(sumOf(applyTax(createUnnamedTax(percent), amount, true).taxes), "money"),
  }));
  return (
    <Column>
      <NumberField
        field={field}
        hint={t("expenses.taxHint")}
        kind="money"
        label={t("expenses.tax")}
        placeholder="0"
      />
      <Suggestions choices={choices} field={field} />
    </Column>
  );
}
