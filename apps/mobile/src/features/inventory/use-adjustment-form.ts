import type { MaterialId } from "@panetally/contracts/ids";
import type { Money, Quantity } from "@panetally/contracts/numbers";
import { createStockItem } from "@panetally/contracts/orders/items";
import {
  FIXED_DIRECTION,
  StockChangeOrRecount,
  type Direction,
} from "@panetally/contracts/stock/inputs";
import type { AdjustmentReason } from "@panetally/contracts/stock/records";
import { getWholeStock, isCutMaterial, toWholePrice } from "@panetally/contracts/stock/whole-stock";
import type { MaterialDetail } from "@panetally/persistence/queries/stock";
import { adjustStock, recountStock } from "@panetally/services/stock/adjust-stock";
import type { StockMoveResult } from "@panetally/services/stock/move-stock";

import { useForm, type Form, type ReadNumber } from "@/components/form/use-form";
import { useInitialPurchaseTax } from "@/features/purchasing/use-tax-percents";
import { useLocalizer } from "@/hooks/use-localizer";

export type AdjustmentMode = AdjustmentReason | "recount";

export type AdjustmentValues = {
  readonly reason: AdjustmentMode;
  readonly direction: Direction;
  /** "whole" counts sheets or bars, and "unit" the material's unit. */
  readonly basis: "whole" | "unit";
  readonly delta: string;
  /** What a recount found. */
  readonly quantity: string;
  readonly unitCost: string;
  readonly note: string;
  readonly supplier: string;
  readonly createsExpense: boolean;
  readonly taxPercent: string;
};

export const getDirection = ({ reason, direction }: AdjustmentValues): Direction =>
  reason === "recount" ? direction : (FIXED_DIRECTION[reason] ?? direction);

/** Reads only the fields that are on the screen, so that a hidden one cannot block the save. */
function parseValues(materialId: MaterialId, values: AdjustmentValues, readNumber: ReadNumber) {
  const { reason, note } = values;
  const isByWhole = values.basis === "whole";
  if (reason === "recount")
    return { materialId, reason, note, isByWhole, quantity: readNumber("quantity", "quantity") };

  const isPurchase = reason === "purchase";
  const createsExpense = isPurchase && values.createsExpense;
  return {
    materialId,
    reason,
    note,
    createsExpense,
    isByWhole,
    direction: getDirection(values),
    delta: readNumber("delta", "quantity"),
    unitCost: isPurchase ? readNumber("unitCost", "money") : null,
    supplier: isPurchase ? values.supplier : null,
    taxPercent: createsExpense ? (readNumber("taxPercent", "percent") ?? 0) : 0,
  };
}

/** The latest price, by the sheet or bar or by the unit. */
export function getSuggestedPrice(
  material: MaterialDetail,
  basis: AdjustmentValues["basis"],
): Money | null {
  const unitCost = material.lastPrice || material.unitCost;
  const price =
    basis === "whole" && isCutMaterial(material)
      ? toWholePrice(getWholeStock(material), unitCost)
      : unitCost;
  // A price of 0 means free stock, which lowers the average, so it has to be typed.
  return price || null;
}

export function useAdjustmentForm(
  material: MaterialDetail,
  initialDelta: Quantity | null,
  onSaved: (result: StockMoveResult) => void,
): Form<AdjustmentValues, StockMoveResult> {
  const { numbers } = useLocalizer();
  const taxPercent = useInitialPurchaseTax();
  const basis = material.stockSize === null ? "unit" : "whole";
  return useForm<AdjustmentValues, StockChangeOrRecount, StockMoveResult>({
    initial: {
      reason: "purchase",
      direction: "remove",
      basis,
      delta: numbers.toField(
        initialDelta && createStockItem(material, initialDelta).quantity,
        "quantity",
      ),
      quantity: "",
      unitCost: numbers.toField(getSuggestedPrice(material, basis), "money"),
      note: "",
      supplier: "",
      createsExpense: true,
      taxPercent,
    },
    schema: StockChangeOrRecount,
    toInput: (values, readNumber) => parseValues(material.id, values, readNumber),
    save: (input) => (input.reason === "recount" ? recountStock(input) : adjustStock(input)),
    onSaved,
  });
}
