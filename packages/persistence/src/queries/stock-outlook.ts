import { OPEN_STATUSES } from "@panetally/contracts/jobs/status";
import type { Quantity } from "@panetally/contracts/numbers";
import { calculateNeeds } from "@panetally/contracts/openings/needs";
import { listOrderedPieces, sumOutstandingStock } from "@panetally/contracts/orders/progress";
import type { StockOutlook } from "@panetally/contracts/orders/reorder";
import { jobs } from "@panetally/db/tables/jobs";
import { openings } from "@panetally/db/tables/openings";
import { orders } from "@panetally/db/tables/orders";
import { products } from "@panetally/db/tables/products";
import { materials, materialUsages } from "@panetally/db/tables/stock";
import { and, inArray, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import { groupBy } from "effect/Array";

import type { Query, Sql } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { contains } from "./fragments";
import { IS_OPEN_ORDER } from "./order-conditions";

/** One parameter, however many `values` there are. */
export const isAmong = (column: SQLWrapper, values: ReadonlyArray<string>): SQL =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;

/** Work that has begun, or a paid deposit, shows agreement as an accepted quote does. */
const IS_ACCEPTED_JOB: SQL = sql`${inArray(jobs.status, OPEN_STATUSES)} and (${jobs.status} = 'inProgress'
  or exists (select 1 from quotes where job_id = jobs.id and +quotes.status = 'accepted')
  or +${jobs.stage} in ('depositPaid', 'waitingForGlass', 'paid', 'partPaid'))`;

/** By material id. With `materialId`, only the recipes that have that material are read. */
async function sumNeededQuantities(
  db: Sql,
  materialId?: string,
): Promise<ReadonlyMap<string, Quantity>> {
  const quantities = new Map<string, Quantity>();
  const recipeProducts = await db
    .select(getRecordColumns("product"))
    .from(products)
    .where(contains(products.recipe, materialId ?? "materialId"));
  if (recipeProducts.length === 0) return quantities;

  const acceptedJobIds = db.select({ id: jobs.id }).from(jobs).where(IS_ACCEPTED_JOB);
  const jobOpenings = await db
    .select(getRecordColumns("opening"))
    .from(openings)
    .where(
      and(
        inArray(openings.jobId, acceptedJobIds),
        // The plus keeps SQLite off the product's index, which holds the openings of every past job.
        isAmong(
          sql`+${openings.productId}`,
          recipeProducts.map(({ id }) => id),
        ),
      ),
    );
  if (jobOpenings.length === 0) return quantities;

  const openingsByJob = groupBy(jobOpenings, ({ jobId }): string => jobId);
  const isOnTheseJobs = (column: SQLiteColumn) => isAmong(column, Object.keys(openingsByJob));
  const usagesByJob = groupBy(
    await db
      .select(getRecordColumns("materialUsage"))
      .from(materialUsages)
      .where(isOnTheseJobs(materialUsages.jobId)),
    ({ jobId }): string => jobId,
  );
  const ordersByJob = groupBy(
    await db
      .select({ jobId: orders.jobId, status: orders.status, glass: orders.glass })
      .from(orders)
      .where(isOnTheseJobs(orders.jobId)),
    ({ jobId }) => String(jobId),
  );
  const partIds = recipeProducts.flatMap(({ recipe }) => recipe.map((part) => part.materialId));
  const recipeMaterials = await db
    .select(getRecordColumns("material"))
    .from(materials)
    .where(isAmong(materials.id, materialId === undefined ? partIds : [materialId]));

  for (const [jobId, ownOpenings] of Object.entries(openingsByJob)) {
    const ownProducts = recipeProducts.filter(({ id }) =>
      ownOpenings.some(({ productId }) => productId === id),
    );
    const ownIds = new Set(
      ownProducts.flatMap(({ recipe }) => recipe.map((part) => part.materialId)),
    );
    const needs = calculateNeeds({
      openings: ownOpenings,
      products: ownProducts,
      materials: recipeMaterials.filter(({ id }) => ownIds.has(id)),
      usages: usagesByJob[jobId] ?? [],
      orderedPieces: listOrderedPieces(ordersByJob[jobId] ?? []),
    });
    for (const { material, remainingQuantity, isMadeToSize } of needs.materials) {
      if (!isMadeToSize)
        quantities.set(material.id, (quantities.get(material.id) ?? 0) + remainingQuantity);
    }
  }
  return quantities;
}

type StockOutlooks = {
  /** The materials that a job needs. */
  readonly neededIds: ReadonlyArray<string>;
  readonly getOutlook: (materialId: string) => StockOutlook;
};

/** For every material, or with `materialId`, for that one alone. */
export async function readStockOutlooks(db: Sql, materialId?: string): Promise<StockOutlooks> {
  const needed = await sumNeededQuantities(db, materialId);
  const openOrders = await db
    .select({ status: orders.status, stock: orders.stock })
    .from(orders)
    .where(IS_OPEN_ORDER);
  const ordered = sumOutstandingStock(openOrders.filter(({ status }) => status === "ordered"));
  const drafted = sumOutstandingStock(openOrders.filter(({ status }) => status === "draft"));
  return {
    neededIds: [...needed.keys()],
    getOutlook: (id) => ({
      neededQuantity: needed.get(id) ?? 0,
      orderedQuantity: ordered.get(id) ?? 0,
      draftQuantity: drafted.get(id) ?? 0,
    }),
  };
}

export const materialOutlook: Query<{ readonly id: string }, StockOutlook> = {
  reads: ["job", "quote", "invoice", "opening", "product", "material", "materialUsage", "order"],
  run: async (db, { id }) => (await readStockOutlooks(db, id)).getOutlook(id),
};
