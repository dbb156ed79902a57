import { getSignedDelta } from "@panetally/contracts/stock/inputs";
import { calculateRack, type Rack } from "@panetally/contracts/stock/rack";
import { calculateAverageCost, calculatePurchaseExpense } from "@panetally/contracts/stock/value";
import { convertWholeChange, convertWholeRecount } from "@panetally/contracts/stock/whole-changes";
import { isCutMaterial } from "@panetally/contracts/stock/whole-stock";
import type { Localizer } from "@panetally/i18n/localizer";
import type { NumberFields } from "@panetally/i18n/number-fields";
import type { MaterialDetail } from "@panetally/persistence/queries/stock";
import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { parseOrZero } from "@/components/form/use-typed-number";
import { StockForecast, type ForecastLineProps } from "@/features/inventory/stock-forecast";
import { getDirection, type AdjustmentValues } from "@/features/inventory/use-adjustment-form";
import { useLocalizer } from "@/hooks/use-localizer";

type AdjustmentForecastProps = {
  readonly form: Field<AdjustmentValues>;
  readonly material: MaterialDetail;
};

/** The rack by which typed sheets or bars are converted. Null if the figures are in the material's unit. */
const getRack = ({ basis }: AdjustmentValues, material: MaterialDetail): Rack | null =>
  basis === "whole" && isCutMaterial(material) ? calculateRack(material, material) : null;

function readChange(values: AdjustmentValues, material: MaterialDetail, numbers: NumberFields) {
  const change = {
    direction: getDirection(values),
    delta: parseOrZero(values.delta, "quantity", numbers),
    unitCost: parseOrZero(values.unitCost, "money", numbers),
  };
  const rack = getRack(values, material);
  return rack === null ? change : convertWholeChange(rack, change);
}

/** The expense and the average cost that a purchase would give. */
function listPurchaseLines(
  values: AdjustmentValues,
  material: MaterialDetail,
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
  const { delta, unitCost } = readChange(values, material, numbers);
  const averageCost =
    delta === 0
      ? material.unitCost
      : calculateAverageCost(material, { quantity: delta, unitCost: unitCost ?? 0 });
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

function getDelta(
  values: AdjustmentValues,
  material: MaterialDetail,
  numbers: NumberFields,
): number {
  if (values.reason !== "recount") return getSignedDelta(readChange(values, material, numbers));
  if (values.quantity.trim() === "") return 0;
  const counted = parseOrZero(values.quantity, "quantity", numbers);
  const rack = getRack(values, material);
  return (rack === null ? counted : convertWholeRecount(rack, counted)) - material.quantity;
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
