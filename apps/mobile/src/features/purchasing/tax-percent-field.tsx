import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { Column } from "@/components/ui/layout";
import { useLocalizer } from "@/hooks/use-localizer";

import { Suggestions } from "./suggestions";
import { useTaxPercents } from "./use-tax-percents";

/** The tax on top of a supplier's price, with the business's own rates one tap away. */
export function TaxPercentField({ field }: { readonly field: Field<string> }): ReactNode {
  const { t, format, numbers } = useLocalizer();
  const choices = useTaxPercents().map((percent) => ({
    label: format.percent(percent),
    value: numbers.toField(percent, "percent"),
  }));
  return (
    <Column>
      <NumberField
        field={field}
        hint={t("inventory.adjust.taxHint")}
        kind="percent"
        label={t("billing.editor.taxPercent")}
        placeholder="0"
      />
      <Suggestions choices={choices} field={field} />
    </Column>
  );
}
