import { MaterialEdit } from "@panetally/contracts/stock/inputs";
import { updateMaterial } from "@panetally/services/stock/materials";
import { useEffect, useEffectEvent, type ReactNode } from "react";

import { FormScreen } from "@/components/form/form-screen";
import { useForm } from "@/components/form/use-form";
import { AdjustStockButton } from "@/features/inventory/adjust-stock";
import {
  MaterialFields,
  parseMaterialFields,
  type TypedMaterial,
} from "@/features/inventory/material-fields";
import { RoutedMaterial, type MaterialProps } from "@/features/inventory/routed-material";
import { useDuplicateQuestions } from "@/features/inventory/use-duplicate-questions";
import { useLowStockAlert } from "@/features/inventory/use-low-stock-alert";
import { useLocalizer } from "@/hooks/use-localizer";
import { goBack } from "@/lib/go-back";
import { toast } from "@/lib/toast-queue";

function EditMaterialForm({ material }: MaterialProps): ReactNode {
  const { t, numbers } = useLocalizer();
  const alertIfLow = useLowStockAlert();
  const listDuplicateQuestions = useDuplicateQuestions();
  const stored: TypedMaterial = {
    name: material.name,
    unit: material.unit,
    quantity: numbers.toField(material.quantity, "quantity"),
    unitCost: numbers.toField(material.unitCost, "money"),
    lowStockThreshold: numbers.toField(material.lowStockThreshold, "quantity"),
  };
  const form = useForm({
    initial: stored,
    schema: MaterialEdit,
    toInput: (values, number) => ({
      ...parseMaterialFields(values, number),
      id: material.id,
      // An emptied field is asked for again. Read as zero, it would write the stock off.
      quantity:
        values.quantity === stored.quantity ? null : (number("quantity", "quantity") ?? undefined),
    }),
    listQuestions: ({ name }) =>
      name === material.name ? [] : listDuplicateQuestions(name, material.id),
    save: updateMaterial,
    onSaved: (result) => {
      alertIfLow(result);
      toast(t("common.saved"));
      goBack(`/inventory/${material.id}`);
    },
  });

  // Stock and cost can move while the form is open, and saving must not put the old figures back.
  const follow = useEffectEvent((figure: keyof TypedMaterial) => {
    const typed = form.get();
    form.reset(stored);
    form.set({ ...typed, [figure]: stored[figure] });
  });
  useEffect(() => follow("quantity"), [material.quantity]);
  useEffect(() => follow("unitCost"), [material.unitCost]);

  return (
    <FormScreen form={form} title={t("inventory.editMaterial")}>
      <MaterialFields
        form={form}
        underQuantity={<AdjustStockButton material={material} />}
        unitLocked={material.hasUsages || material.hasMovedStock}
      />
    </FormScreen>
  );
}

export function EditMaterialScreen(): ReactNode {
  return <RoutedMaterial page={EditMaterialForm} />;
}
