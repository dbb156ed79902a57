import { calculateIncludedTax } from "@panetally/contracts/tax/groups";
import { useEffect, type ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { useTypedNumber } from "@/components/form/use-typed-number";
import { Column } from "@/components/ui/layout";
import { followAmount } from "@/features/expenses/follow-amount";
import { Suggestions } from "@/features/purchasing/suggestions";
import { useTaxPercents } from "@/features/purchasing/use-tax-percents";
import { useLocalizer } from "@/hooks/use-localizer";

type ExpenseTaxFieldProps = { readonly field: Field<string>; readonly amountField: Field<string> };

/** The tax as the receipt prints it. A rate's chip works it out from the amount, and it then follows the amount. */
export function ExpenseTaxField({ field, amountField }: ExpenseTaxFieldProps): ReactNode {
  const { t, format, numbers } = useLocalizer();
  const amount = useTypedNumber(amountField, "money");
  const percents = useTaxPercents();
  const choices = percents.map((percent) => ({
    label: format.percent(percent),
    value: numbers.toField(calculateIncludedTax(amount, percent), "money"),
  }));
  useEffect(
    () => followAmount({ field, amountField, percents, numbers }),
    [field, amountField, percents, numbers],
  );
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
