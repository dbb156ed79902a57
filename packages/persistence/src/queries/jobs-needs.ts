import { listPlannedPieces } from "@panetally/contracts/cutting/pieces";
import { calculateNeeds, type JobNeeds } from "@panetally/contracts/openings/needs";
import { listOrderedPieces } from "@panetally/contracts/orders/progress";
import { cutLists } from "@panetally/db/tables/cutting";
import { jobs } from "@panetally/db/tables/jobs";
import { materials } from "@panetally/db/tables/materials";
import { openings } from "@panetally/db/tables/openings";
import { orders } from "@panetally/db/tables/orders";
import { products } from "@panetally/db/tables/products";
import { materialUsages } from "@panetally/db/tables/stock";
import { and, inArray, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import { groupBy } from "effect/Array";

import type { Sql } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { contains, isAmong } from "./fragments";

/** The recipes' needs of the jobs that meet `jobCondition`. With `materialId`, only that material's are worked out. */
export async function readJobsNeeds(
  db: Sql,
  jobCondition: SQL | undefined,
  materialId?: string,
): Promise<ReadonlyArray<{ readonly jobId: string; readonly needs: JobNeeds }>> {
  const recipeProducts = await db
    .select(getRecordColumns("product"))
    .from(products)
    .where(contains(products.recipe, materialId ?? "materialId"));
  if (recipeProducts.length === 0) return [];

  const jobIds = db.select({ id: jobs.id }).from(jobs).where(jobCondition);
  const jobOpenings = await db
    .select(getRecordColumns("opening"))
    .from(openings)
    .where(
      and(
        inArray(openings.jobId, jobIds),
        // The plus keeps SQLite off the product's index, which holds the openings of every past job.
        isAmong(
          sql`+${openings.productId}`,
          recipeProducts.map(({ id }) => id),
        ),
      ),
    );
  if (jobOpenings.length === 0) return [];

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
  const listsByJob = groupBy(
    await db
      .select({ jobId: cutLists.jobId, materialId: cutLists.materialId, pieces: cutLists.pieces })
      .from(cutLists)
      .where(isOnTheseJobs(cutLists.jobId)),
    ({ jobId }): string => jobId,
  );
  const partIds = recipeProducts.flatMap(({ recipe }) => recipe.map((part) => part.materialId));
  const recipeMaterials = await db
    .select(getRecordColumns("material"))
    .from(materials)
    .where(isAmong(materials.id, materialId === undefined ? partIds : [materialId]));

  return Object.entries(openingsByJob).map(([jobId, ownOpenings]) => {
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
      plannedPieces: listPlannedPieces(listsByJob[jobId] ?? []),
    });
    return { jobId, needs };
  });
}
