import type { MaterialId } from "@panetally/contracts/ids";
import type { Quantity } from "@panetally/contracts/numbers";
import type { StockAdjustment } from "@panetally/contracts/stock/records";
import { jobs } from "@panetally/db/tables/jobs";
import { materials } from "@panetally/db/tables/materials";
import { stockAdjustments } from "@panetally/db/tables/stock";
import { desc, eq, sql } from "drizzle-orm";

import type { PagedQuery } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { exactSum } from "./fragments";

export type HistoryEntry = StockAdjustment & {
  readonly jobTitle: string | null;
  /** The quantity after this change. */
  readonly balance: Quantity;
};

// The clock can be set back, so `createdAt` does not give the order.
const NEWEST_FIRST = desc(stockAdjustments.seq);

/** Newest first. Balances are counted back from today's quantity, so older rows are never read. */
export const stockHistory: PagedQuery<{ readonly materialId: MaterialId }, HistoryEntry> = {
  reads: ["material", "stockAdjustment", "job"],
  run: async (db, { materialId, limit, offset }) => {
    const ofMaterial = eq(stockAdjustments.materialId, materialId);
    const newer = db
      .select({ delta: stockAdjustments.delta })
      .from(stockAdjustments)
      .where(ofMaterial)
      .orderBy(NEWEST_FIRST)
      .limit(offset)
      .as("newer");
    const movedSince = db.select({ sum: exactSum(newer.delta) }).from(newer);
    const rows = await db
      .select({
        change: getRecordColumns("stockAdjustment"),
        jobTitle: jobs.title,
        topBalance: sql<Quantity>`${materials.quantity} - ${movedSince}`,
      })
      .from(stockAdjustments)
      .innerJoin(materials, eq(materials.id, stockAdjustments.materialId))
      .leftJoin(jobs, eq(jobs.id, stockAdjustments.jobId))
      .where(ofMaterial)
      .orderBy(NEWEST_FIRST)
      .limit(limit)
      .offset(offset);

    let movedAbove = 0;
    return rows.map(({ change, jobTitle, topBalance }) => {
      const balance = topBalance - movedAbove;
      movedAbove += change.delta;
      return { ...change, jobTitle, balance };
    });
  },
};
