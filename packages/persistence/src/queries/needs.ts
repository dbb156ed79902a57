import { calculateNeeds, type JobNeeds } from "@panetally/contracts/openings/needs";
import { listOrderedPieces } from "@panetally/contracts/orders/progress";
import { orders } from "@panetally/db/tables/orders";
import { materials, materialUsages } from "@panetally/db/tables/stock";
import { inArray } from "drizzle-orm";

import type { Query } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { hasId } from "./fragments";
import { jobSurvey } from "./openings";

/** Null for a job without openings. */
export const jobNeeds: Query<{ readonly jobId: string }, JobNeeds | null> = {
  reads: [...jobSurvey.reads, "material", "materialUsage", "order"],
  run: async (db, { jobId }) => {
    const survey = await jobSurvey.run(db, { jobId });
    if (survey.openings.length === 0) return null;

    const { materialId, quantity, needChecksum } = materialUsages;
    const usages = await db
      .select({ materialId, quantity, needChecksum })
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
    return calculateNeeds({
      ...survey,
      materials: neededMaterials,
      usages,
      orderedPieces: listOrderedPieces(jobOrders),
    });
  },
};
