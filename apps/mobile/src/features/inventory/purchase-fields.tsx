import { recentExpenseDetails } from "@panetally/persistence/queries/expenses";
import { useState, type ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { MoreFields } from "@/components/form/more-fields";
import { NumberField } from "@/components/form/number-field";
import { SwitchField } from "@/components/form/switch-field";
import { useValue } from "@/components/form/use-field";
import { Column, Shares } from "@/components/ui/layout";
import type { AdjustmentValues } from "@/features/inventory/use-adjustment-form";
import { Suggestions } from "@/features/purchasing/suggestions";
import { SupplierField } from "@/features/purchasing/supplier-field";
import { useTaxPercents } from "@/features/purchasing/use-tax-percents";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

type PurchaseProps = { readonly form: Field<AdjustmentValues> };

export function PurchaseFields({ form }: PurchaseProps): ReactNode {
  const { t, format, numbers } = useLocalizer();
  const hasDetails = useQuery(recentExpenseDetails, null).data?.hasDetails ?? false;
  const createsExpense = useValue(form.at("createsExpense"));
  // The fields are mounted again after a change of reason, and must not hide what was typed in them.
  const [isFilled] = useState(
    () => !createsExpense || form.get().supplier !== "" || form.get().taxPercent !== "",
  );
  const percents = useTaxPercents();
  return (
    <MoreFields isExpanded={hasDetails || isFilled} label={t("inventory.adjust.details")}>
      <SwitchField field={form.at("createsExpense")} label={t("inventory.adjust.createsExpense")} />
      <Shares least={150}>
        <SupplierField field={form.at("supplier")} />
        {createsExpense ? (
          <Column>
            <NumberField
              field={form.at("taxPercent")}
              hint={t("inventory.adjust.taxHint")}
              kind="percent"
              label={t("billing.editor.taxPercent")}
              placeholder="0"
            />
            <Suggestions
              choices={percents.map((percent) => ({
                label: format.percent(percent),
                value: numbers.toField(percent, "percent"),
              }))}
              field={form.at("taxPercent")}
            />
          </Column>
        ) : null}
      </Shares>
    </MoreFields>
  );
}
