import { countPieces } from "@panetally/contracts/cutting/problem";
import type { CutPlan } from "@panetally/contracts/cutting/records";
import type { JobNeeds } from "@panetally/contracts/openings/needs";
import { cutLists, cutPlans } from "@panetally/db/tables/cutting";
import { materials } from "@panetally/db/tables/materials";
import { eq, isNotNull, sql } from "drizzle-orm";

import type { Query } from "../query";
import { cutPlanDetail } from "./cut-plans";
import { hasId, onlyRow } from "./fragments";
import { jobNeeds } from "./needs";

export type CuttingSummary = {
  readonly planCount: number;
  readonly unfinishedCount: number;
  /** Whether the business cuts anything: some material has a stock size. */
  readonly hasCutMaterial: boolean;
};

export const cuttingSummary: Query<{ readonly jobId: string }, CuttingSummary> = {
  reads: ["cutPlan", "cutList", "material"],
  run: (db, { jobId }) =>
    onlyRow(
      db
        .select({
          planCount: sql<number>`count(*)`,
          unfinishedCount: sql<number>`count(*) - count(${cutPlans.finishedAt})`,
          hasCutMaterial: sql`exists ${db
            .select({ seq: materials.seq })
            .from(materials)
            .where(isNotNull(materials.stockSize))}`.mapWith(Boolean),
        })
        .from(cutLists)
        .innerJoin(cutPlans, eq(cutPlans.id, cutLists.cutPlanId))
        .where(hasId(cutLists.jobId, jobId)),
    ),
};

export type JobPlan = Pick<CutPlan, "id" | "createdAt" | "finishedAt"> & {
  readonly materialName: string;
  /** Of this job. */
  readonly pieceCount: number;
  /** Whether it is unfinished and has to be planned again. */
  readonly isOutdated: boolean;
  /** Whole sheets or bars that it lacks and no order holds. */
  readonly orderCount: number;
};

export type JobCutting = {
  readonly needs: JobNeeds | null;
  readonly plans: ReadonlyArray<JobPlan>;
};

export const jobCutting: Query<{ readonly jobId: string }, JobCutting> = {
  reads: cutPlanDetail.reads,
  run: async (db, { jobId }) => {
    const { id, createdAt, finishedAt, materialId } = cutPlans;
    const rows = await db
      .select({
        id,
        createdAt,
        finishedAt,
        materialName: materials.name,
        pieces: cutLists.pieces,
      })
      .from(cutLists)
      .innerJoin(cutPlans, eq(id, cutLists.cutPlanId))
      .innerJoin(materials, eq(materials.id, materialId))
      .where(hasId(cutLists.jobId, jobId))
      .orderBy(cutLists.seq);
    const plans: Array<JobPlan> = [];
    for (const { pieces, ...plan } of rows) {
      const detail = plan.finishedAt === null ? await cutPlanDetail.run(db, plan) : null;
      plans.push({
        ...plan,
        pieceCount: countPieces(pieces),
        isOutdated: detail !== null && (detail.isOutdated || detail.defect !== null),
        orderCount: detail?.supply?.orderCount ?? 0,
      });
    }
    return { needs: await jobNeeds.run(db, { jobId }), plans };
  },
};
