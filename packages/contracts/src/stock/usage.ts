import type { Line } from "../billing/records";
import { percentOf, sumOf, type Money, type Percent, type Quantity } from "../numbers";
import type { Material, MaterialUsage } from "./records";
import { costOf, isLow } from "./value";

/** A usage with its material's name and unit. */
export type NamedUsage = MaterialUsage & Pick<Material, "name" | "unit">;

export const totalCostOf = (usages: ReadonlyArray<MaterialUsage>): Money =>
  sumOf(usages.map(costOf));

export type UsageForecast = {
  readonly cost: Money;
  /** What the usage can draw on: the stock, and what it already holds when it is being edited. */
  readonly available: Quantity;
  readonly short: Quantity;
  readonly left: Quantity;
  readonly low: boolean;
};

/** What saving this quantity would do. A usage that is `edited` keeps its own unit cost. */
export const forecastUsage = (
  material: Material,
  quantity: Quantity,
  edited: MaterialUsage | null,
): UsageForecast => {
  const available = material.quantity + (edited?.quantity ?? 0);
  const left = Math.max(available - quantity, 0);
  return {
    cost: costOf({ quantity, unitCostAtUse: edited?.unitCostAtUse ?? material.unitCost }),
    available,
    short: Math.max(quantity - available, 0),
    left,
    low: isLow({ ...material, quantity: left }),
  };
};

/** One line for each usage, priced at what it cost plus the markup. */
export const linesFromUsages = (
  usages: ReadonlyArray<NamedUsage>,
  markup: Percent,
): ReadonlyArray<Omit<Line, "id">> =>
  usages.map(({ name, quantity, unit, unitCostAtUse, sizes }) => ({
    description: name,
    quantity,
    unit,
    unitPrice: unitCostAtUse + percentOf(unitCostAtUse, markup),
    sizes,
  }));
