import { getSignedDelta } from "@panetally/contracts/stock/inputs";
import type { Material } from "@panetally/contracts/stock/records";
import { calculateAverageCost, calculatePurchaseExpense } from "@panetally/contracts/stock/value";
import type { Localizer } from "@panetally/i18n/localizer";
import type { NumberFields } from "@panetally/i18n/number-fields";
import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { parseOrZero } from "@/components/form/use-typed-number";
import { StockForecast, type ForecastLineProps } from "@/features/inventory/stock-forecast";
import { getDirection, type AdjustmentValues } from "@/features/inventory/use-adjustment-form";
import { useLocalizer } from "@/hooks/use-localizer";

type AdjustmentForecastProps = {
  readonly form: Field<AdjustmentValues>;
  readonly material: Material;
};

/** The expense and the average cost that a purchase would give. */
function listPurchaseLines(
  values: AdjustmentValues,
  material: Material,
  { t, format, numbers }: Localizer,
): ReadonlyArray<ForecastLineProps> {
  const purchase = {
    quantity: parseOrZero(values.delta, "quantity", numbers),
    unitCost: parseOrZero(values.unitCost, "money", numbers),
  };
  if (values.reason !== "purchase" || purchase.quantity === 0 || values.unitCost.trim() === "")
    return [];

  const { amount } = calculatePurchaseExpense(
    purchase,
    parseOrZero(values.taxPercent, "percent", numbers),
  );
  const averageCost = calculateAverageCost(material, purchase);
  return [
    values.createsExpense &&
      amount > 0 && {
        name: "purchaseExpense",
        label: t("inventory.adjust.expense"),
        value: format.money(amount),
      },
    averageCost !== material.unitCost && {
      name: "averageCost",
      label: t("inventory.adjust.averageCost"),
      value: format.money(averageCost),
    },
  ].filter((line) => line !== false);
}

function getDelta(values: AdjustmentValues, material: Material, numbers: NumberFields): number {
  if (values.reason !== "recount")
    return getSignedDelta({
      direction: getDirection(values),
      delta: parseOrZero(values.delta, "quantity", numbers),
    });
  return values.quantity.trim() === ""
    ? 0
    : parseOrZero(values.quantity, "quantity", numbers) - material.quantity;
}

export function AdjustmentForecast({ form, material }: AdjustmentForecastProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format, numbers } = localizer;
  const values = useValue(form);
  return (
    <StockForecast
      delta={getDelta(values, material, numbers)}
      lines={[
        ...listPurchaseLines(values, material, localizer),
        {
          name: "stockNow",
          label: t("inventory.adjust.now"),
          value: format.quantityOf(material.quantity, material.unit),
        },
      ]}
      material={material}
    />
  );
}
