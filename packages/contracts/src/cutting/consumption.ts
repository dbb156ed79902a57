import { type Quantity, sumOf } from "../numbers";
import { calculateRack, calculateWholeRemoval } from "../stock/rack";
import type { CutMaterial } from "../stock/whole-stock";
import { calculateOffcutQuantity, measureRemnant, sumOffcuts } from "./offcuts";
import { countWholeStock, listKeptRemnants, listUsedOffcuts } from "./plans";
import type { CutPlan, Offcut } from "./records";

export type Consumption = {
  /** Whole sheets or bars that the plan opens and the rack lacks. */
  readonly missingCount: number;
  /** The stock opened less the offcuts kept, so it includes the waste. */
  readonly usedQuantity: Quantity;
  readonly remnants: ReadonlyArray<Pick<Offcut, "measure" | "sides" | "quantity">>;
};

/** What finishing `plan` takes from `material`, which has `offcuts`. */
export function calculateConsumption(
  plan: Pick<CutPlan, "layouts" | "stockSize">,
  material: CutMaterial,
  offcuts: ReadonlyArray<Offcut>,
): Consumption {
  const rack = calculateRack(material, sumOffcuts(offcuts));
  const wholeCount = countWholeStock(plan);
  const usedIds = new Set(listUsedOffcuts(plan).map(({ id }) => id));
  const openedQuantity =
    calculateWholeRemoval(rack, wholeCount) +
    sumOf(offcuts.map(({ id, quantity }) => (usedIds.has(id) ? quantity : 0)));

  let usedQuantity = openedQuantity;
  const remnants = listKeptRemnants(plan).map((remnant) => {
    const size = measureRemnant(remnant, plan.stockSize);
    // A sheet that rounding has left short can be worth less than the remnants of a tiny piece.
    const quantity = Math.min(calculateOffcutQuantity(rack.stock, size), usedQuantity);
    usedQuantity -= quantity;
    return { ...size, quantity };
  });
  return { missingCount: Math.max(0, wholeCount - rack.wholeCount), usedQuantity, remnants };
}
