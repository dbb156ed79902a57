import { priceOf, type Money } from "../numbers";
import type { Material, MaterialUsage } from "./records";

export const calculateStockValue = (material: Pick<Material, "quantity" | "unitCost">): Money =>
  priceOf(material.quantity, material.unitCost);

export const calculateUsageCost = (
  usage: Pick<MaterialUsage, "quantity" | "unitCostAtUse">,
): Money => priceOf(usage.quantity, usage.unitCostAtUse);

/** An archived material is never low: nobody means to reorder it. */
export const isLow = (
  material: Pick<Material, "quantity" | "lowStockThreshold" | "archivedAt">,
): boolean => material.archivedAt === null && material.quantity <= material.lowStockThreshold;

/** Stock that comes in brings an archived material back. Below zero, the move must be refused. */
export const applyStockDelta = (material: Material, delta: number): Material => ({
  ...material,
  quantity: material.quantity + delta,
  archivedAt: delta > 0 ? null : material.archivedAt,
});

export const hasCrossedThreshold = (before: Material, after: Material): boolean =>
  before.quantity > before.lowStockThreshold && isLow(after);
