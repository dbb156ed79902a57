import type { Money, Quantity } from "../numbers";
import type { StockAdjustment } from "../stock/records";
import { calculateAverageCost } from "../stock/value";

type Replay = {
  readonly unitCost: Money;
  /** The unit cost just before each adjustment, by its id. */
  readonly previousUnitCosts: ReadonlyMap<string | null, Money>;
};

/** The material's unit cost after `adjustments`, in their order, have been applied to `start`. */
export function replayUnitCost(
  start: { readonly quantity: Quantity; readonly unitCost: Money },
  adjustments: ReadonlyArray<StockAdjustment>,
): Replay {
  const previousUnitCosts = new Map<string | null, Money>();
  let { quantity, unitCost } = start;
  for (const { id, reason, kind, delta, unitCost: price } of adjustments) {
    previousUnitCosts.set(id, unitCost);
    if (price !== null && kind === "costChange") unitCost = price;
    if (price !== null && reason === "purchase" && delta > 0) {
      // Without the undone purchase, stock that was used and later replaced is below 0 in between.
      const stock = { quantity: Math.max(0, quantity), unitCost };
      unitCost = calculateAverageCost(stock, { quantity: delta, unitCost: price });
    }
    quantity += delta;
  }
  return { unitCost, previousUnitCosts };
}
