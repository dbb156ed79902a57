import { recentExpenseDetails } from "@panetally/persistence/queries/expenses";
import { useState, type ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { MoreFields } from "@/components/form/more-fields";
import { SwitchField } from "@/components/form/switch-field";
import { useValue } from "@/components/form/use-field";
import { Shares } from "@/components/ui/layout";
import type { AdjustmentValues } from "@/features/inventory/use-adjustment-form";
import { SupplierField } from "@/features/purchasing/supplier-field";
import { TaxPercentField } from "@/features/purchasing/tax-percent-field";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

type PurchaseProps = { readonly form: Field<AdjustmentValues> };

export function PurchaseFields({ form }: PurchaseProps): ReactNode {
  const { t } = useLocalizer();
  const hasDetails = useQuery(recentExpenseDetails, null).data?.hasDetails ?? false;
  const createsExpense = useValue(form.at("createsExpense"));
  // The fields are mounted again after a change of reason, and must not hide what was typed in them.
  const [isFilled] = useState(
    () => !createsExpense || form.get().supplier !== "" || form.get().taxPercent !== "",
  );

  return (
    <MoreFields isExpanded={hasDetails || isFilled} label={t("inventory.adjust.details")}>
      <SwitchField field={form.at("createsExpense")} label={t("inventory.adjust.createsExpense")} />
      <Shares least={150}>
        <SupplierField field={form.at("supplier")} />
        {createsExpense ? <TaxPercentField field={form.at("taxPercent")} /> : null}
      </Shares>
    </MoreFields>
  );
}
