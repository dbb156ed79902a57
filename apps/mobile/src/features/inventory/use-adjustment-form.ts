import type { MaterialId } from "@panetally/contracts/ids";
import type { Quantity } from "@panetally/contracts/numbers";
import {
  FIXED_DIRECTION,
  StockChangeOrRecount,
  type Direction,
} from "@panetally/contracts/stock/inputs";
import type { AdjustmentReason } from "@panetally/contracts/stock/records";
import type { MaterialDetail } from "@panetally/persistence/queries/stock";
import { adjustStock, recountStock } from "@panetally/services/stock/adjust-stock";
import type { StockMoveResult } from "@panetally/services/stock/move-stock";

import { useForm, type Form, type ReadNumber } from "@/components/form/use-form";
import { useLocalizer } from "@/hooks/use-localizer";

export type AdjustmentMode = AdjustmentReason | "recount";

export type AdjustmentValues = {
  readonly reason: AdjustmentMode;
  readonly direction: Direction;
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
  if (reason === "recount")
    return { materialId, reason, note, quantity: readNumber("quantity", "quantity") };

  const isPurchase = reason === "purchase";
  const createsExpense = isPurchase && values.createsExpense;
  return {
    materialId,
    reason,
    note,
    createsExpense,
    direction: getDirection(values),
    delta: readNumber("delta", "quantity"),
    unitCost: isPurchase ? readNumber("unitCost", "money") : null,
    supplier: isPurchase ? values.supplier : null,
    taxPercent: createsExpense ? (readNumber("taxPercent", "percent") ?? 0) : 0,
  };
}

export function useAdjustmentForm(
  material: MaterialDetail,
  initialDelta: Quantity | null,
  onSaved: (result: StockMoveResult) => void,
): Form<AdjustmentValues, StockMoveResult> {
  const { numbers } = useLocalizer();
  return useForm<AdjustmentValues, StockChangeOrRecount, StockMoveResult>({
    initial: {
      reason: "purchase",
      direction: "remove",
      delta: numbers.toField(initialDelta, "quantity"),
      quantity: "",
      // A price of 0 means free stock, which lowers the average, so it has to be typed.
      unitCost: numbers.toField(material.lastPrice || material.unitCost || null, "money"),
      note: "",
      supplier: "",
      createsExpense: true,
      taxPercent: "",
    },
    schema: StockChangeOrRecount,
    toInput: (values, readNumber) => parseValues(material.id, values, readNumber),
    save: (input) => (input.reason === "recount" ? recountStock(input) : adjustStock(input)),
    onSaved,
  });
}
