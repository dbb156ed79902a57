import { THOUSANDTHS, type Quantity } from "../numbers";
import { toSortText } from "../search";
import { getTolerance } from "../stock/rack";
import type { Material } from "../stock/records";
import { isLow, isRestocked } from "../stock/value";
import { countWholeToCover, getWholeStock, isCutMaterial } from "../stock/whole-stock";
import { roundUpPurchase } from "./items";

export type StockOutlook = {
  /** Still to come from stock for the open jobs that are accepted, and for unfinished cut plans. */
  readonly neededQuantity: Quantity;
  /** Ordered and not received. */
  readonly orderedQuantity: Quantity;
  /** In orders that are still drafts. */
  readonly draftQuantity: Quantity;
  /** The whole stock that cut plans lack and no order holds. Offcuts do not make up for it. */
  readonly planShortage: Quantity;
};

function calculateRestock(material: Material, projected: number): Quantity {
  if (!isRestocked(material)) return Math.max(0, -projected);
  if (!isLow({ ...material, quantity: projected })) return 0;
  return Math.max(2 * material.lowStockThreshold, THOUSANDTHS) - projected;
}

/** Sheets and bars are converted to the material's unit in several lots. Their rounded thousandths are no reason to buy one. */
function getRoundingTolerance(material: Material, quantity: Quantity): Quantity {
  if (!isCutMaterial(material)) return 0;
  const stock = getWholeStock(material);
  return getTolerance(stock, countWholeToCover(stock, quantity));
}

/**
 * Whole units, sheets or bars, or 0 for a material that will not be low once its jobs and orders are done. It restocks to
 * twice the threshold, so that the next usage does not make it low again.
 */
export function calculateQuantityToBuy(material: Material, outlook: StockOutlook): Quantity {
  const { neededQuantity, orderedQuantity, draftQuantity, planShortage } = outlook;
  const projected = material.quantity + orderedQuantity + draftQuantity - neededQuantity;
  const quantity = Math.max(planShortage, calculateRestock(material, projected));
  return roundUpPurchase(material, quantity - getRoundingTolerance(material, neededQuantity));
}

export type SupplierGroup<Item> = {
  readonly supplierName: string | null;
  readonly items: ReadonlyArray<Item>;
};

/** The items without a supplier come first, so that in plain text they stand under no supplier's name. */
export function groupBySupplier<Item extends { readonly supplierName: string | null }>(
  items: ReadonlyArray<Item>,
): ReadonlyArray<SupplierGroup<Item>> {
  const getSortText = (name: string | null) => toSortText(name ?? "");
  return [...new Set(items.map(({ supplierName }) => supplierName))]
    .sort((left, right) => (getSortText(left) < getSortText(right) ? -1 : 1))
    .map((supplierName) => ({
      supplierName,
      items: items.filter((item) => item.supplierName === supplierName),
    }));
}
