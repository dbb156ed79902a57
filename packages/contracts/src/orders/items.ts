import { THOUSANDTHS, type Quantity } from "../numbers";
import type { JobNeeds } from "../openings/needs";
import type { Piece } from "../openings/pieces";
import { getOpeningVersion } from "../openings/versions";
import type { Material } from "../stock/records";
import { getMeasuredUnit, getSideCount } from "../stock/sizes";
import { sumOutstandingStock, type OrderItems } from "./progress";
import type { GlassItem, GlassSize, Order, StockItem } from "./records";

const createGlassSize = ({ opening, part, measure, sides, pieces }: Piece): GlassSize => ({
  opening: getOpeningVersion(opening),
  label: opening.label,
  partName: part?.name ?? null,
  style: part === null ? opening.style : "pane",
  measure,
  sides,
  pieces,
  receivedPieces: 0,
});

function describeGlass(
  { part, product, measure }: Piece,
  { materials }: JobNeeds,
): Omit<GlassItem, "sizes"> {
  const material = materials.find((need) => need.material.id === part?.materialId)?.material;
  if (material !== undefined) {
    const { id, name, unit, unitCost } = material;
    return { name, materialId: id, unit, unitCost: unitCost || null };
  }
  if (product === null)
    return { name: null, materialId: null, unit: getMeasuredUnit(measure, 2), unitCost: null };
  const unit = getSideCount(product.unit) === null ? "piece" : product.unit;
  return { name: product.name, materialId: null, unit, unitCost: product.unitCost };
}

/** Joins the items of the same glass. The first one's cost is kept, and an item without sizes is dropped. */
export function mergeGlassItems(items: ReadonlyArray<GlassItem>): ReadonlyArray<GlassItem> {
  const itemsByKey = new Map<string, GlassItem & { readonly sizes: Array<GlassSize> }>();
  for (const item of items) {
    const key = item.materialId ?? JSON.stringify([item.name, item.unit]);
    const merged = itemsByKey.get(key) ?? { ...item, sizes: [] as Array<GlassSize> };
    merged.sizes.push(...item.sizes);
    itemsByKey.set(key, merged);
  }
  return [...itemsByKey.values()].filter(({ sizes }) => sizes.length > 0);
}

/** One item for each product and each made-to-size material in `needs.piecesToOrder`. */
export const createGlassItems = (needs: JobNeeds): ReadonlyArray<GlassItem> =>
  mergeGlassItems(
    needs.piecesToOrder.map((piece) => ({
      ...describeGlass(piece, needs),
      sizes: [createGlassSize(piece)],
    })),
  );

export const createStockItem = (
  { id, name, unit, unitCost }: Material,
  quantity: Quantity,
): StockItem => ({
  materialId: id,
  name,
  unit,
  quantity,
  unitCost: unitCost || null,
  receivedQuantity: 0,
});

export const roundUpToWhole = (quantity: Quantity): Quantity =>
  Math.ceil(quantity / THOUSANDTHS) * THOUSANDTHS;

/** What a job still has to order. `openOrders` are the unreceived ones of this job and of no job. */
export function proposeOrderItems(
  needs: JobNeeds,
  openOrders: ReadonlyArray<Pick<Order, "stock">>,
): OrderItems {
  const outstanding = sumOutstandingStock(openOrders);
  return {
    glass: createGlassItems(needs),
    stock: needs.materials.flatMap(({ material, shortage }) => {
      const quantity = shortage - (outstanding.get(material.id) ?? 0);
      if (quantity <= 0) return [];
      const isMeasured = getSideCount(material.unit) !== null;
      return [createStockItem(material, isMeasured ? quantity : roundUpToWhole(quantity))];
    }),
  };
}
