import type { Opening } from "@panetally/contracts/openings/records";
import type { Product } from "@panetally/contracts/products/records";
import { openings } from "@panetally/db/tables/openings";
import { products } from "@panetally/db/tables/products";
import { inArray } from "drizzle-orm";

import type { Query } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { hasId } from "./fragments";

export type Survey = {
  /** In the order in which they were measured. */
  readonly openings: ReadonlyArray<Opening>;
  /** Those that the openings have. */
  readonly products: ReadonlyArray<Product>;
};

export const jobSurvey: Query<{ readonly jobId: string }, Survey> = {
  reads: ["opening", "product"],
  run: async (db, { jobId }) => {
    const isOnJob = hasId(openings.jobId, jobId);
    const jobOpenings = await db
      .select(getRecordColumns("opening"))
      .from(openings)
      .where(isOnJob)
      .orderBy(openings.seq);
    if (jobOpenings.length === 0) return { openings: [], products: [] };

    const productIds = db.select({ id: openings.productId }).from(openings).where(isOnJob);
    return {
      openings: jobOpenings,
      products: await db
        .select(getRecordColumns("product"))
        .from(products)
        .where(inArray(products.id, productIds)),
    };
  },
};
