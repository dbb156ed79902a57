import { findOutdatedOpeningIds } from "@panetally/contracts/cutting/pieces";
import {
  findPlanDefect,
  listUsedOffcuts,
  type PlanDefect,
} from "@panetally/contracts/cutting/plans";
import type { CutPlan, Offcut } from "@panetally/contracts/cutting/records";
import type { JobCutList } from "@panetally/contracts/cutting/selection";
import type { Job } from "@panetally/contracts/jobs/records";
import { OPEN_STATUSES } from "@panetally/contracts/jobs/status";
import type { Material, MaterialUsage } from "@panetally/contracts/stock/records";
import { cutLists, cutPlans } from "@panetally/db/tables/cutting";
import { jobs } from "@panetally/db/tables/jobs";
import { materials } from "@panetally/db/tables/materials";
import { materialUsages } from "@panetally/db/tables/stock";
import { and, eq, isNull, ne, type SQL } from "drizzle-orm";

import type { Query, Sql } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { selectClientName } from "./conditions";
import { hasId } from "./fragments";
import { materialOffcuts } from "./offcuts";
import { jobSurvey } from "./openings";
import { planSupplies, type PlanSupply } from "./plan-supplies";

type ListWithStatus = JobCutList & { readonly jobStatus: Job["status"] };

export const readCutLists = (db: Sql, condition: SQL): Promise<ReadonlyArray<ListWithStatus>> =>
  db
    .select({
      ...getRecordColumns("cutList"),
      jobTitle: jobs.title,
      clientName: selectClientName(jobs),
      jobStatus: jobs.status,
    })
    .from(cutLists)
    .innerJoin(jobs, eq(jobs.id, cutLists.jobId))
    .where(condition)
    .orderBy(cutLists.seq);

/** The codes of the plan's offcuts that another unfinished plan uses too. */
async function findSharedCodes(db: Sql, plan: CutPlan): Promise<ReadonlyArray<string>> {
  const ownOffcuts = listUsedOffcuts(plan);
  if (ownOffcuts.length === 0 || plan.finishedAt !== null) return [];
  const otherPlans = await db
    .select({ layouts: cutPlans.layouts })
    .from(cutPlans)
    .where(
      and(
        eq(cutPlans.materialId, plan.materialId),
        isNull(cutPlans.finishedAt),
        ne(cutPlans.id, plan.id),
      ),
    );
  const otherIds = new Set(otherPlans.flatMap(listUsedOffcuts).map(({ id }) => id));
  return ownOffcuts.filter(({ id }) => otherIds.has(id)).map(({ code }) => code);
}

export type CutPlanDetail = {
  readonly plan: CutPlan;
  readonly material: Material;
  readonly cutLists: ReadonlyArray<JobCutList>;
  /** The material's, as the optimiser takes them. */
  readonly offcuts: ReadonlyArray<Offcut>;
  /** Those that finishing it logged. */
  readonly usages: ReadonlyArray<MaterialUsage>;
  /** Whether an opening of an open job has changed since it was copied. */
  readonly isOutdated: boolean;
  readonly sharedOffcutCodes: ReadonlyArray<string>;
  /** These two are null once it is finished. */
  readonly defect: PlanDefect | null;
  readonly supply: PlanSupply | null;
};

export const cutPlanDetail: Query<{ readonly id: string }, CutPlanDetail | null> = {
  reads: planSupplies.reads,
  run: async (db, { id }) => {
    const [row] = await db
      .select({ plan: getRecordColumns("cutPlan"), material: getRecordColumns("material") })
      .from(cutPlans)
      .innerJoin(materials, eq(materials.id, cutPlans.materialId))
      .where(hasId(cutPlans.id, id));
    if (row === undefined) return null;

    const { plan, material } = row;
    const isFinished = plan.finishedAt !== null;
    const lists = await readCutLists(db, eq(cutLists.cutPlanId, plan.id));
    const offcuts = await materialOffcuts.run(db, plan);
    let isOutdated = false;
    for (const list of lists.filter(({ jobStatus }) => OPEN_STATUSES.includes(jobStatus))) {
      isOutdated ||=
        findOutdatedOpeningIds(list, await jobSurvey.run(db, list), isFinished).size > 0;
    }
    const supplies = isFinished ? [] : await planSupplies.run(db, plan);
    return {
      ...row,
      cutLists: lists,
      offcuts,
      isOutdated,
      sharedOffcutCodes: await findSharedCodes(db, plan),
      usages: await db
        .select(getRecordColumns("materialUsage"))
        .from(materialUsages)
        .where(eq(materialUsages.cutPlanId, plan.id)),
      defect: isFinished
        ? null
        : findPlanDefect({ plan, cutLists: lists, stockSize: material.stockSize, offcuts }),
      supply: supplies.find(({ planId }) => planId === plan.id) ?? null,
    };
  },
};
