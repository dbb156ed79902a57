import { NewMaterial } from "@panetally/contracts/stock/inputs";
import type { Material } from "@panetally/contracts/stock/records";
import { createMaterial } from "@panetally/services/stock/materials";
import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { TextField } from "@/components/form/text-field";
import { usePicked, useValue } from "@/components/form/use-field";
import { useForm, type Form, type ReadNumber } from "@/components/form/use-form";
import { Column } from "@/components/ui/layout";
import { UnitField } from "@/features/inventory/unit-field";
import { useDuplicateQuestions } from "@/features/inventory/use-duplicate-questions";
import { useLocalizer } from "@/hooks/use-localizer";

export type TypedMaterial = Readonly<Record<keyof NewMaterial, string>>;

export const parseMaterialFields = (
  { name, unit }: TypedMaterial,
  number: ReadNumber,
): NewMaterial => ({
  name,
  unit,
  quantity: number("quantity", "quantity") ?? 0,
  unitCost: number("unitCost", "money") ?? 0,
  lowStockThreshold: number("lowStockThreshold", "quantity") ?? 0,
});

export function useNewMaterialForm(
  name: string,
  onSaved: (material: Material) => void,
  unit = "piece",
): Form<TypedMaterial, Material> {
  const listDuplicateQuestions = useDuplicateQuestions();
  return useForm({
    initial: { name, unit, quantity: "", unitCost: "", lowStockThreshold: "" },
    schema: NewMaterial,
    toInput: parseMaterialFields,
    listQuestions: (material) => listDuplicateQuestions(material.name),
    save: createMaterial,
    onSaved,
  });
}

type MaterialFieldsProps = {
  readonly form: Field<TypedMaterial>;
  readonly unitLocked?: boolean;
  readonly underQuantity?: ReactNode;
};

export function MaterialFields({
  form,
  unitLocked,
  underQuantity,
}: MaterialFieldsProps): ReactNode {
  const { t, format } = useLocalizer();
  const unit = format.unit(useValue(form.at("unit")));
  const unnamed = usePicked(form.at("name"), (name) => name === "");
  return (
    <>
      <TextField
        autoFocus={unnamed}
        field={form.at("name")}
        label={t("inventory.name")}
        placeholder={t("inventory.nameExample")}
      />
      <UnitField
        disabled={unitLocked}
        field={form.at("unit")}
        hint={unitLocked ? t("errors.field.unitInUse") : undefined}
        label={t("inventory.unit")}
      />
      <Column>
        <NumberField
          field={form.at("quantity")}
          kind="quantity"
          label={t("inventory.onHand")}
          placeholder="0"
          unit={unit}
        />
        {underQuantity}
      </Column>
      <NumberField
        field={form.at("unitCost")}
        kind="money"
        label={t("inventory.unitCost")}
        placeholder="0"
      />
      <NumberField
        field={form.at("lowStockThreshold")}
        hint={t("inventory.thresholdHint")}
        kind="quantity"
        label={t("inventory.threshold")}
        placeholder="0"
        unit={unit}
      />
    </>
  );
}
