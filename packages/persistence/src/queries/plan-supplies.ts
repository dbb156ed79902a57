import type { CutList } from "@panetally/contracts/cutting/records";
import { listReplacements, type Replacement } from "@panetally/contracts/cutting/replacements";
import {
  calculateSupplies,
  type PlanClaim,
  type Supply,
} from "@panetally/contracts/cutting/supply";
import type { CutPlanId } from "@panetally/contracts/ids";
import { OPEN_STATUSES } from "@panetally/contracts/jobs/status";
import { sumOutstandingStock } from "@panetally/contracts/orders/progress";
import { type CutMaterial, isCutMaterial } from "@panetally/contracts/stock/whole-stock";
import { cutLists, cutPlans } from "@panetally/db/tables/cutting";
import { jobs } from "@panetally/db/tables/jobs";
import { materials } from "@panetally/db/tables/materials";
import { orders } from "@panetally/db/tables/orders";
import { materialUsages } from "@panetally/db/tables/stock";
import { and, eq, isNull, sql } from "drizzle-orm";
import { groupBy } from "effect/Array";

import type { Query, Sql } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { filterBy, isAmong } from "./fragments";
import { jobNeeds } from "./needs";
import { OFFCUT_TOTAL_COLUMNS } from "./offcuts";
import { IS_OPEN_ORDER } from "./order-conditions";

/** An unfinished plan, and what the rack and the orders have for it. */
export type PlanSupply = Supply &
  PlanClaim & {
    readonly planId: CutPlanId;
    readonly material: CutMaterial;
  };

async function readReplacements(
  db: Sql,
  material: CutMaterial,
  cutListId: CutList["id"],
): Promise<ReadonlyArray<Replacement>> {
  const [cutList] = await db
    .select({ jobId: cutLists.jobId, pieces: cutLists.pieces })
    .from(cutLists)
    .where(eq(cutLists.id, cutListId));
  if (cutList === undefined) return [];
  const usages = await db
    .select(getRecordColumns("materialUsage"))
    .from(materialUsages)
    .where(eq(materialUsages.jobId, cutList.jobId))
    .orderBy(materialUsages.seq);
  return listReplacements({ material, cutList, usages, needs: await jobNeeds.run(db, cutList) });
}

const HAS_OTHER_USAGES = sql`exists (select 1 from material_usages where job_id = cut_lists.job_id
  and +material_id = cut_lists.material_id and +cut_plan_id is null)`.mapWith(Boolean);

/** For every material or for `materialId` alone. Each material's oldest comes first. */
export const planSupplies: Query<{ readonly materialId?: string }, ReadonlyArray<PlanSupply>> = {
  reads: [...jobNeeds.reads, "cutPlan", "offcut", "job"],
  run: async (db, { materialId }) => {
    const rows = await db
      .select({
        planId: cutPlans.id,
        materialId: cutPlans.materialId,
        wholeCount: cutPlans.wholeCount,
        cutListId: cutLists.id,
        jobId: jobs.id,
        status: jobs.status,
        hasOtherUsages: HAS_OTHER_USAGES,
      })
      .from(cutPlans)
      .crossJoin(cutLists)
      .innerJoin(jobs, eq(jobs.id, cutLists.jobId))
      .where(
        and(
          isNull(cutPlans.finishedAt),
          filterBy(cutPlans.materialId, materialId),
          eq(cutLists.cutPlanId, cutPlans.id),
        ),
      )
      .orderBy(cutPlans.seq);
    if (rows.length === 0) return [];

    const plannedMaterials = await db
      .select({ ...getRecordColumns("material"), ...OFFCUT_TOTAL_COLUMNS })
      .from(materials)
      .where(
        isAmong(
          materials.id,
          rows.map((row) => row.materialId),
        ),
      );
    const openOrders = await db
      .select({ jobId: orders.jobId, stock: orders.stock })
      .from(orders)
      .where(IS_OPEN_ORDER);

    const supplies: Array<PlanSupply> = [];
    for (const material of plannedMaterials.filter(isCutMaterial)) {
      const ownRows = rows.filter((row) => row.materialId === material.id);
      const claims: Array<Omit<PlanSupply, keyof Supply>> = [];
      for (const lists of Object.values(groupBy(ownRows, ({ planId }): string => planId))) {
        const [{ planId, wholeCount }] = lists;
        const replacements: Array<Replacement> = [];
        for (const { cutListId } of lists.filter(({ hasOtherUsages }) => hasOtherUsages))
          replacements.push(...(await readReplacements(db, material, cutListId)));
        claims.push({
          planId,
          wholeCount,
          material,
          replacements,
          jobIds: lists.map(({ jobId }) => jobId),
          isActive: lists.some(({ status }) => OPEN_STATUSES.includes(status)),
        });
      }
      const incoming = openOrders.map((order) => ({
        jobId: order.jobId,
        quantity: sumOutstandingStock([order]).get(material.id) ?? 0,
      }));
      supplies.push(...calculateSupplies(claims, material, incoming));
    }
    return supplies;
  },
};
