import { listPlannedPieces } from "@panetally/contracts/cutting/pieces";
import { calculateNeeds, type JobNeeds } from "@panetally/contracts/openings/needs";
import { applyQuoteChoices, type QuotedLine } from "@panetally/contracts/openings/quote-choices";
import type { Survey } from "@panetally/contracts/openings/quote-lines";
import { listOrderedPieces } from "@panetally/contracts/orders/progress";
import { cutLists } from "@panetally/db/tables/cutting";
import { materials } from "@panetally/db/tables/materials";
import { orders } from "@panetally/db/tables/orders";
import { products } from "@panetally/db/tables/products";
import { materialUsages } from "@panetally/db/tables/stock";
import { inArray } from "drizzle-orm";

import type { Query, Sql } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { hasId } from "./fragments";
import { jobSurvey } from "./openings";

async function calculateSurveyNeeds(db: Sql, jobId: string, survey: Survey): Promise<JobNeeds> {
  const { materialId, quantity, needChecksum, cutPlanId } = materialUsages;
  const usages = await db
    .select({ materialId, quantity, needChecksum, cutPlanId })
    .from(materialUsages)
    .where(hasId(materialUsages.jobId, jobId))
    .orderBy(materialUsages.seq);
  const materialIds = [...survey.products.flatMap(({ recipe }) => recipe), ...usages].map(
    (item) => item.materialId,
  );
  const neededMaterials = await db
    .select(getRecordColumns("material"))
    .from(materials)
    .where(inArray(materials.id, [...new Set(materialIds)]))
    .orderBy(materials.sortText);
  const jobOrders = await db
    .select({ status: orders.status, glass: orders.glass })
    .from(orders)
    .where(hasId(orders.jobId, jobId));
  const jobLists = await db
    .select({ materialId: cutLists.materialId, pieces: cutLists.pieces })
    .from(cutLists)
    .where(hasId(cutLists.jobId, jobId));
  return calculateNeeds({
    ...survey,
    materials: neededMaterials,
    usages,
    orderedPieces: listOrderedPieces(jobOrders),
    plannedPieces: listPlannedPieces(jobLists),
  });
}

/** Null for a job without openings. */
export const jobNeeds: Query<{ readonly jobId: string }, JobNeeds | null> = {
  reads: [...jobSurvey.reads, "material", "materialUsage", "order", "cutList"],
  run: async (db, { jobId }) => {
    const survey = await jobSurvey.run(db, { jobId });
    return survey.openings.length === 0 ? null : calculateSurveyNeeds(db, jobId, survey);
  },
};

/** What the job would need for just the openings that unsaved `lines` sell, or for all if the lines have none. */
export const quotedNeeds: Query<
  { readonly jobId: string; readonly lines: ReadonlyArray<QuotedLine> },
  JobNeeds
> = {
  reads: jobNeeds.reads,
  run: async (db, { jobId, lines }) => {
    const stored = (await jobSurvey.run(db, { jobId })).openings;
    const openings = applyQuoteChoices(
      stored,
      lines,
      stored.map(({ id }) => id),
    );
    const productIds = [...new Set(openings.flatMap(({ productId }) => productId ?? []))];
    const quotedProducts = await db
      .select(getRecordColumns("product"))
      .from(products)
      .where(inArray(products.id, productIds));
    return calculateSurveyNeeds(db, jobId, { openings, products: quotedProducts });
  },
};
