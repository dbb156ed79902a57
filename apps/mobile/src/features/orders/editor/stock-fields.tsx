import { THOUSANDTHS } from "@panetally/contracts/numbers";
import { createStockItem } from "@panetally/contracts/orders/items";
import type { Material } from "@panetally/contracts/stock/records";
import { getStockItemName } from "@panetally/i18n/order-text";
import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { usePicked, useValue } from "@/components/form/use-field";
import { IconButton } from "@/components/ui/button";
import { Rows } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { StockItemFields } from "@/features/orders/stock-item-fields";
import { MaterialPickerField } from "@/features/usage/material-field";
import { useLocalizer } from "@/hooks/use-localizer";
import { toast } from "@/lib/toast-queue";

import { createStockValues, type OrderValues, type StockValues } from "./order-values";

type StockRowProps = { readonly field: Field<StockValues>; readonly onRemove: () => void };

function StockRow({ field, onRemove }: StockRowProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const name = usePicked(field, (item) => getStockItemName(item, localizer));
  const unit = useValue(field.at("unit"));
  return (
    <StockItemFields
      end={
        <IconButton
          icon="close"
          label={t("common.labelled", { label: t("billing.editor.remove"), value: name })}
          onPress={onRemove}
          testID="action-removeMaterial"
          tone="neutral"
        />
      }
      name={name}
      quantityField={field.at("quantity")}
      unit={unit}
      unitCostField={field.at("unitCost")}
    />
  );
}

export function StockFields({ form }: { readonly form: Field<OrderValues> }): ReactNode {
  const { t, numbers } = useLocalizer();
  const field = form.at("stock");

  const itemCount = usePicked(field, ({ length }) => length);

  const addMaterial = (material: Material): void => {
    if (field.get().some(({ materialId }) => materialId === material.id))
      return toast(t("orders.alreadyOnOrder"), "danger");
    field.set([...field.get(), createStockValues(createStockItem(material, THOUSANDTHS), numbers)]);
  };

  return (
    <Column gap={16}>
      {itemCount === 0 ? null : (
        <Rows>
          {Array.from({ length: itemCount }, (_, index) => (
            <StockRow
              field={field.at(index)}
              key={index}
              onRemove={() => field.set(field.get().filter((_item, other) => other !== index))}
            />
          ))}
        </Rows>
      )}
      <MaterialPickerField
        field={form.at("materialId")}
        hint={t("orders.addMaterial")}
        name={undefined}
        onPick={addMaterial}
      />
    </Column>
  );
}
