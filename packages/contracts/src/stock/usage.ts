import type { Line } from "../billing/records";
import { percentOf, sumOf, type Money, type Percent, type Quantity } from "../numbers";
import type { Material, MaterialUsage } from "./records";
import { calculateUsageCost, applyStockDelta } from "./value";

/** A usage with its material's name, unit and current unit cost. */
export type NamedUsage = MaterialUsage &
  Pick<Material, "name" | "unit"> & { readonly materialUnitCost: Money };

export const sumUsageCosts = (usages: ReadonlyArray<MaterialUsage>): Money =>
  sumOf(usages.map(calculateUsageCost));

type UsageForecast = { readonly cost: Money; readonly delta: number; readonly short: Quantity };

/** What saving this quantity would do. A usage that is `edited` keeps its own unit cost. */
export const forecastUsage = (
  material: Material,
  quantity: Quantity,
  edited: MaterialUsage | null,
): UsageForecast => {
  const delta = (edited?.quantity ?? 0) - quantity;
  return {
    cost: calculateUsageCost({
      quantity,
      unitCostAtUse: edited?.unitCostAtUse ?? material.unitCost,
    }),
    delta,
    short: Math.max(-applyStockDelta(material, delta).quantity, 0),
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
    code: null,
    taxParts: null,
    option: null,
  }));
