import * as Arrays from "effect/Array";

import type { MaterialId } from "../ids";
import { sumOf, THOUSANDTHS, type Quantity } from "../numbers";
import type { JobNeeds } from "../openings/needs";
import type { Piece } from "../openings/pieces";
import { getOpeningVersion } from "../openings/versions";
import type { Material } from "../stock/records";
import { getMeasuredUnit, getSideCount } from "../stock/sizes";
import {
  convertWholeCount,
  countWholeToCover,
  type CutMaterial,
  getStockShape,
  getWholeStock,
  isCutMaterial,
  toWholePrice,
} from "../stock/whole-stock";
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

/** `quantity` is in the material's unit. One with a stock size is ordered in the whole sheets or bars that cover it. */
export function createStockItem(material: Material, quantity: Quantity): StockItem {
  const { id: materialId, name, unit, unitCost } = material;
  const item = {
    materialId,
    name,
    unit,
    quantity,
    unitCost: unitCost || null,
    receivedQuantity: 0,
  };
  if (!isCutMaterial(material)) return item;
  const wholeStock = getWholeStock(material);
  return {
    ...item,
    wholeStock,
    unit: getStockShape(wholeStock),
    quantity: countWholeToCover(wholeStock, quantity) * THOUSANDTHS,
    unitCost: toWholePrice(wholeStock, unitCost) || null,
  };
}

/** Up to whole sheets or bars, or else to whole units. */
export function roundUpPurchase(material: Material, quantity: Quantity): Quantity {
  if (!isCutMaterial(material)) return Math.ceil(quantity / THOUSANDTHS) * THOUSANDTHS;
  const wholeStock = getWholeStock(material);
  return convertWholeCount(wholeStock, countWholeToCover(wholeStock, quantity));
}

/** Whole sheets or bars that a cut plan lacks and no order holds. */
export type PlanShortage = { readonly material: CutMaterial; readonly orderCount: number };

export const getShortageQuantity = ({ material, orderCount }: PlanShortage): Quantity =>
  convertWholeCount(getWholeStock(material), orderCount);

/** One item for each material, in the order of `shortages`. */
export const createPlanItems = (shortages: ReadonlyArray<PlanShortage>): ReadonlyArray<StockItem> =>
  mergeStockItems(
    shortages
      .filter(({ orderCount }) => orderCount > 0)
      .map((shortage) => createStockItem(shortage.material, getShortageQuantity(shortage))),
  );

/** Adds up the items of the same material. */
export const mergeStockItems = (items: ReadonlyArray<StockItem>): ReadonlyArray<StockItem> =>
  Object.values(Arrays.groupBy(items, ({ materialId }) => String(materialId))).map((group) => ({
    ...group[0],
    quantity: sumOf(group.map(({ quantity }) => quantity)),
  }));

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
      return [
        createStockItem(material, isMeasured ? quantity : roundUpPurchase(material, quantity)),
      ];
    }),
  };
}

export const listMaterialIds = ({ glass, stock }: OrderItems): ReadonlyArray<MaterialId> => [
  ...new Set([...glass, ...stock].flatMap(({ materialId }) => materialId ?? [])),
];
