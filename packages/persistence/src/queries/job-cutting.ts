import { findOutdatedOpeningIds, listCuttablePieces } from "@panetally/contracts/cutting/pieces";
import { countPieces } from "@panetally/contracts/cutting/problem";
import type { CutPlan } from "@panetally/contracts/cutting/records";
import type { PlanChoices } from "@panetally/contracts/cutting/selection";
import type { JobId } from "@panetally/contracts/ids";
import { OPEN_STATUSES } from "@panetally/contracts/jobs/status";
import type { JobNeeds } from "@panetally/contracts/openings/needs";
import { cutLists, cutPlans } from "@panetally/db/tables/cutting";
import { jobs } from "@panetally/db/tables/jobs";
import { materials } from "@panetally/db/tables/materials";
import { and, eq, inArray, isNotNull, isNull, ne, sql } from "drizzle-orm";
import { groupBy } from "effect/Array";

import type { Query } from "../query";
import { selectClientName } from "./conditions";
import { readCutLists } from "./cut-plans";
import { hasId, isAmong, onlyRow } from "./fragments";
import { readJobsNeeds } from "./jobs-needs";
import { jobNeeds } from "./needs";
import { materialOffcuts } from "./offcuts";
import { jobSurvey } from "./openings";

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
  readonly isOutdated: boolean;
};

export type JobCutting = {
  readonly needs: JobNeeds | null;
  readonly plans: ReadonlyArray<JobPlan>;
};

export const jobCutting: Query<{ readonly jobId: string }, JobCutting> = {
  reads: [...jobNeeds.reads, "cutPlan"],
  run: async (db, { jobId }) => {
    const { id, createdAt, finishedAt, materialId } = cutPlans;
    const rows = await db
      .select({
        id,
        createdAt,
        finishedAt,
        materialId,
        materialName: materials.name,
        pieces: cutLists.pieces,
      })
      .from(cutLists)
      .innerJoin(cutPlans, eq(id, cutLists.cutPlanId))
      .innerJoin(materials, eq(materials.id, materialId))
      .where(hasId(cutLists.jobId, jobId))
      .orderBy(cutLists.seq);
    const survey = await jobSurvey.run(db, { jobId });
    return {
      needs: await jobNeeds.run(db, { jobId }),
      plans: rows.map((row) => ({
        ...row,
        pieceCount: countPieces(row.pieces),
        isOutdated: findOutdatedOpeningIds(row, survey, row.finishedAt !== null).size > 0,
      })),
    };
  },
};

export const planChoices: Query<
  { readonly jobId: string; readonly materialId: string },
  PlanChoices
> = {
  reads: [...jobNeeds.reads, "cutPlan", "offcut", "job"],
  run: async (db, { jobId, materialId }) => {
    const isOtherOpenJob = and(inArray(jobs.status, OPEN_STATUSES), ne(jobs.id, jobId as JobId));
    const piecesByJob = new Map(
      (await readJobsNeeds(db, isOtherOpenJob, materialId)).map((job) => [
        job.jobId,
        listCuttablePieces(job.needs, materialId),
      ]),
    );
    const otherJobs = await db
      .select({ jobId: jobs.id, jobTitle: jobs.title, clientName: selectClientName(jobs) })
      .from(jobs)
      .where(isAmong(jobs.id, [...piecesByJob.keys()]))
      .orderBy(jobs.seq);
    const uncutPlanIds = db
      .select({ id: cutPlans.id })
      .from(cutPlans)
      .where(
        and(
          hasId(cutPlans.materialId, materialId),
          isNull(cutPlans.finishedAt),
          eq(cutPlans.tickedCuts, []),
        ),
      );
    const uncutLists = await readCutLists(db, inArray(cutLists.cutPlanId, uncutPlanIds));
    return {
      offcuts: await materialOffcuts.run(db, { materialId }),
      needs: await jobNeeds.run(db, { jobId }),
      otherJobs: otherJobs
        .map((job) => ({ ...job, pieces: piecesByJob.get(job.jobId) ?? [] }))
        .filter(({ pieces }) => pieces.length > 0),
      mergeablePlans: Object.values(groupBy(uncutLists, ({ cutPlanId }): string => cutPlanId)).map(
        (lists) => ({ id: lists[0].cutPlanId, cutLists: lists }),
      ),
    };
  },
};
