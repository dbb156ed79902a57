import type { MaterialId } from "@panetally/contracts/ids";
import type { Money, Quantity } from "@panetally/contracts/numbers";
import { calculateQuantityToBuy, type StockOutlook } from "@panetally/contracts/orders/reorder";
import { getNameKey } from "@panetally/contracts/search";
import type { OffcutTotals } from "@panetally/contracts/stock/rack";
import type { Material } from "@panetally/contracts/stock/records";
import { isLow } from "@panetally/contracts/stock/value";
import { materials } from "@panetally/db/tables/materials";
import { materialUsages, stockAdjustments } from "@panetally/db/tables/stock";
import { and, desc, eq, exists, isNotNull, isNull, max, ne, not, or, sql } from "drizzle-orm";

import type { PagedQuery, Query, Sql } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { contains, isAmong, everyWord, exactSum, hasId, removeSpaces } from "./fragments";
import { findMaterialSuppliers } from "./material-suppliers";
import { OFFCUT_TOTAL_COLUMNS } from "./offcuts";
import { materialOutlook, readStockOutlooks } from "./stock-outlook";

export const MATERIAL_FILTERS = ["low", "archived"] as const;
export type MaterialFilter = (typeof MATERIAL_FILTERS)[number];

const CONDITIONS = {
  current: isNull(materials.archivedAt),
  low: eq(materials.isLow, true),
  archived: isNotNull(materials.archivedAt),
  all: undefined,
};

const findMaterials = (db: Sql, among: keyof typeof CONDITIONS, search?: string) =>
  db
    .select({ ...getRecordColumns("material"), ...OFFCUT_TOTAL_COLUMNS })
    .from(materials)
    .where(
      and(
        CONDITIONS[among],
        everyWord(search, (word) => contains(materials.searchText, word)),
      ),
    );

const ofThisMaterial = eq(materialUsages.materialId, materials.id);

/** By name. Archived materials show only under their own filter. */
export const materialList: PagedQuery<
  { readonly search?: string; readonly filter?: MaterialFilter | null },
  Material & OffcutTotals
> = {
  reads: ["material", "offcut"],
  run: (db, { search, filter, limit, offset }) =>
    findMaterials(db, filter ?? "current", search)
      .orderBy(materials.sortText, materials.seq)
      .limit(limit)
      .offset(offset),
};

// Some fifty jobs' worth. Looking up each material's last use would read all over the usages.
const RECENT_USAGES = 200;

/** Those used recently, latest first, then the others by name. A search also finds the archived, last. */
export const materialChoices: PagedQuery<{ readonly search?: string }, Material> = {
  reads: ["material", "materialUsage"],
  run: (db, { search, limit, offset }) => {
    const recent = db
      .select({ materialId: materialUsages.materialId, usedAt: materialUsages.usedAt })
      .from(materialUsages)
      .orderBy(desc(materialUsages.usedAt))
      .limit(RECENT_USAGES)
      .as("recent");
    const lastUse = db
      .select({ materialId: recent.materialId, at: max(recent.usedAt).as("at") })
      .from(recent)
      .groupBy(recent.materialId)
      .as("last_use");
    return findMaterials(db, search?.trim() ? "all" : "current", search)
      .leftJoin(lastUse, eq(lastUse.materialId, materials.id))
      .orderBy(CONDITIONS.archived, desc(lastUse.at), materials.sortText, materials.seq)
      .limit(limit)
      .offset(offset);
  },
};

export type ReorderItem = Material &
  StockOutlook & {
    /** 0 for a low material that its orders already cover. */
    readonly quantityToBuy: Quantity;
    readonly supplierName: string | null;
  };

/** By name: every low material, and each that the accepted jobs will leave low. */
export const reorderList: Query<null, ReadonlyArray<ReorderItem>> = {
  reads: [...materialOutlook.reads, "stockAdjustment", "supplier"],
  run: async (db) => {
    const { neededIds, getOutlook } = await readStockOutlooks(db);
    const candidates = await db
      .select(getRecordColumns("material"))
      .from(materials)
      .where(or(CONDITIONS.low, isAmong(materials.id, neededIds)))
      .orderBy(materials.sortText, materials.seq);
    const items = candidates
      .map((material) => {
        const outlook = getOutlook(material.id);
        return {
          ...material,
          ...outlook,
          quantityToBuy: calculateQuantityToBuy(material, outlook),
        };
      })
      .filter((item) => item.quantityToBuy > 0 || isLow(item));
    const supplierNames = await findMaterialSuppliers(
      db,
      items.map(({ id }) => id),
    );
    return items.map((item) => ({ ...item, supplierName: supplierNames.get(item.id) ?? null }));
  },
};

export type MaterialDetail = Material &
  OffcutTotals & {
    readonly hasUsages: boolean;
    /** Whether any quantity has been recorded in its unit. */
    readonly hasMovedStock: boolean;
    /** The price of its latest purchase, if that had one. */
    readonly lastPrice: Money | null;
  };

export const materialDetail: Query<{ readonly id: string }, MaterialDetail | null> = {
  reads: ["material", "materialUsage", "stockAdjustment", "offcut"],
  run: async (db, { id }) => {
    const usages = db
      .select({ one: sql`1` })
      .from(materialUsages)
      .where(ofThisMaterial);
    const lastPurchase = db
      .select({ price: stockAdjustments.unitCost })
      .from(stockAdjustments)
      .where(
        and(eq(stockAdjustments.materialId, materials.id), eq(stockAdjustments.reason, "purchase")),
      )
      .orderBy(desc(stockAdjustments.seq))
      .limit(1);
    const moves = db
      .select({ one: sql`1` })
      .from(stockAdjustments)
      .where(and(eq(stockAdjustments.materialId, materials.id), ne(stockAdjustments.delta, 0)));
    const [material] = await db
      .select({
        ...getRecordColumns("material"),
        ...OFFCUT_TOTAL_COLUMNS,
        hasUsages: exists(usages).mapWith(Boolean),
        hasMovedStock: exists(moves).mapWith(Boolean),
        lastPrice: sql<Money | null>`${lastPurchase}`,
      })
      .from(materials)
      .where(eq(materials.id, id as MaterialId));
    return material ?? null;
  },
};

/** A material whose name differs from `name` by no more than case, accents and spaces. One in use comes first. */
export const materialWithName: Query<
  { readonly name: string; readonly excludedId: string },
  Material | null
> = {
  reads: ["material"],
  run: async (db, { name, excludedId }) => {
    const [material] = await db
      .select(getRecordColumns("material"))
      .from(materials)
      .where(
        and(
          eq(removeSpaces(materials.searchText), getNameKey(name)),
          not(hasId(materials.id, excludedId)),
        ),
      )
      .orderBy(CONDITIONS.archived)
      .limit(1);
    return material ?? null;
  },
};

export type StockFigures = {
  readonly inventoryValue: Money;
  readonly lowCount: number;
};

export const stockFigures: Query<null, StockFigures> = {
  reads: ["material"],
  run: async (db) => {
    const [figures] = await db
      .select({
        inventoryValue: exactSum(materials.value),
        lowCount: db.$count(materials, CONDITIONS.low),
      })
      .from(materials)
      .where(CONDITIONS.current);
    return figures ?? { inventoryValue: 0, lowCount: 0 };
  },
};
