import type { Expense } from "../expenses/records";
import { divideHalfUp, percentOf, priceOf, type Money, type Percent } from "../numbers";
import type { Material, MaterialUsage } from "./records";

export const calculateStockValue = (material: Pick<Material, "quantity" | "unitCost">): Money =>
  priceOf(material.quantity, material.unitCost);

export const calculateUsageCost = (
  usage: Pick<MaterialUsage, "quantity" | "unitCostAtUse">,
): Money => priceOf(usage.quantity, usage.unitCostAtUse);

/** Whether a piece of `material` with `sideCount` sides is ordered at its size, and never cut from stock. */
export const isOrderedToSize = (
  { isBoughtToOrder, stockSize }: Pick<Material, "isBoughtToOrder" | "stockSize">,
  sideCount: number,
): boolean => isBoughtToOrder && stockSize === null && sideCount === 2;

export const isRestocked = ({ archivedAt, isBoughtToOrder }: Material): boolean =>
  archivedAt === null && !isBoughtToOrder;

export const isLow = (material: Material): boolean =>
  isRestocked(material) && material.quantity <= material.lowStockThreshold;

type CostedQuantity = Pick<Material, "quantity" | "unitCost">;

/** The average of the two unit costs, weighted by quantity and rounded once. `purchase.quantity` is above 0. */
export const calculateAverageCost = (stock: CostedQuantity, purchase: CostedQuantity): Money =>
  divideHalfUp(
    BigInt(stock.quantity) * BigInt(stock.unitCost) +
      BigInt(purchase.quantity) * BigInt(purchase.unitCost),
    BigInt(stock.quantity + purchase.quantity),
  );

/** `amount` includes `tax`. */
export type ExpenseAmounts = Pick<Expense, "amount" | "tax">;

export function addPurchaseTax(cost: Money, taxPercent: Percent): ExpenseAmounts {
  const tax = percentOf(cost, taxPercent);
  return { amount: cost + tax, tax };
}

/** The money that goes out for `purchase`, with `taxPercent` on top of its price. */
export const calculatePurchaseExpense = (
  purchase: CostedQuantity,
  taxPercent: Percent,
): ExpenseAmounts => addPurchaseTax(calculateStockValue(purchase), taxPercent);

/** Stock that comes in brings an archived material back. Below zero, the move must be refused. */
export const applyStockDelta = (material: Material, delta: number): Material => ({
  ...material,
  quantity: material.quantity + delta,
  archivedAt: delta > 0 ? null : material.archivedAt,
});

export const hasCrossedThreshold = (before: Material, after: Material): boolean =>
  before.quantity > before.lowStockThreshold && isLow(after);
