import { THOUSANDTHS, type Quantity } from "../numbers";
import { toSortText } from "../search";
import type { Material } from "../stock/records";
import { roundUpToWhole } from "./items";

export type StockOutlook = {
  /** Still to come from stock for the open jobs that are accepted. */
  readonly neededQuantity: Quantity;
  /** Ordered and not received. */
  readonly orderedQuantity: Quantity;
  /** In orders that are still drafts. */
  readonly draftQuantity: Quantity;
};

/**
 * Whole units, or 0 for a material that will not be low once its jobs and orders are done. It restocks to
 * twice the threshold, so that the next usage does not make it low again.
 */
export function calculateQuantityToBuy(material: Material, outlook: StockOutlook): Quantity {
  const { neededQuantity, orderedQuantity, draftQuantity } = outlook;
  const projected = material.quantity + orderedQuantity + draftQuantity - neededQuantity;
  if (material.isBoughtToOrder || material.archivedAt !== null)
    return roundUpToWhole(Math.max(0, -projected));
  if (projected > material.lowStockThreshold) return 0;
  return roundUpToWhole(Math.max(2 * material.lowStockThreshold, THOUSANDTHS) - projected);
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
