import { listCuttableOpenings, listCuttablePieces } from "@panetally/contracts/cutting/pieces";
import type { PlanChoices, PlanSubject } from "@panetally/contracts/cutting/selection";
import type { JobId } from "@panetally/contracts/ids";
import { OPEN_STATUSES } from "@panetally/contracts/jobs/status";
import { cutLists, cutPlans } from "@panetally/db/tables/cutting";
import { jobs } from "@panetally/db/tables/jobs";
import { and, desc, eq, inArray, isNull, ne, sql, type SQL } from "drizzle-orm";
import { groupBy } from "effect/Array";

import type { Query, Sql } from "../query";
import { selectClientName } from "./conditions";
import { readCutLists } from "./cut-plans";
import { hasId, isAmong } from "./fragments";
import { readJobsNeeds } from "./jobs-needs";
import { jobNeeds } from "./needs";
import { materialOffcuts } from "./offcuts";

const JOB_COLUMNS = { jobId: jobs.id, jobTitle: jobs.title, clientName: selectClientName(jobs) };

/** Each costs a reading of its needs. */
const MAX_JOBS_WITH_OPENINGS = 30;

const HAS_WHOLE_OPENINGS = sql`exists (select 1 from openings left join products on products.id = openings.product_id
  where openings.job_id = jobs.id and coalesce(products.recipe, '[]') = '[]')`;

/** For the latest jobs that meet `jobCondition`. */
async function readOtherOpenings(
  db: Sql,
  jobCondition: SQL | undefined,
): Promise<PlanChoices["otherOpenings"]> {
  const surveyedJobs = await db
    .select(JOB_COLUMNS)
    .from(jobs)
    .where(and(jobCondition, HAS_WHOLE_OPENINGS))
    .orderBy(desc(sql`+${jobs.seq}`))
    .limit(MAX_JOBS_WITH_OPENINGS);
  const lists = [];
  for (const job of surveyedJobs)
    lists.push({ ...job, pieces: listCuttableOpenings(await jobNeeds.run(db, job)) });
  return lists;
}

export const planChoices: Query<
  { readonly jobId: string; readonly materialId: string; readonly subject?: PlanSubject },
  PlanChoices
> = {
  reads: [...jobNeeds.reads, "cutPlan", "offcut", "job"],
  run: async (db, { jobId, materialId, subject }) => {
    const isOtherOpenJob = and(inArray(jobs.status, OPEN_STATUSES), ne(jobs.id, jobId as JobId));
    const piecesByJob = new Map(
      (await readJobsNeeds(db, isOtherOpenJob, materialId)).map((job) => [
        job.jobId,
        listCuttablePieces(job.needs, materialId),
      ]),
    );
    const otherJobs = await db
      .select(JOB_COLUMNS)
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
      otherOpenings: subject === "openings" ? await readOtherOpenings(db, isOtherOpenJob) : [],
      mergeablePlans: Object.values(groupBy(uncutLists, ({ cutPlanId }): string => cutPlanId)).map(
        (lists) => ({ id: lists[0].cutPlanId, cutLists: lists }),
      ),
    };
  },
};
