import type { CutList, CutPlan, Offcut } from "@panetally/contracts/cutting/records";
import type { CutListId, CutPlanId, JobId, OffcutId } from "@panetally/contracts/ids";
import type { Measure, StockSize } from "@panetally/contracts/stock/records";
import { sql } from "drizzle-orm";
import { index, integer, snakeCase, text } from "drizzle-orm/sqlite-core";

import { createFlagColumn, identity } from "../columns";
import { jobs } from "./jobs";
import { createMaterialIdColumn } from "./materials";

export const offcuts = snakeCase.table(
  "offcuts",
  {
    ...identity<OffcutId>(),
    materialId: createMaterialIdColumn(),
    code: text().notNull(),
    measure: text().$type<Measure>().notNull(),
    sides: text({ mode: "json" }).$type<Offcut["sides"]>().notNull(),
    quantity: integer().notNull(),
  },
  (offcut) => [index("offcuts_by_material").on(offcut.materialId, offcut.seq, offcut.quantity)],
);

export const cutPlans = snakeCase.table(
  "cut_plans",
  {
    ...identity<CutPlanId>(),
    materialId: createMaterialIdColumn(),
    createdAt: text().notNull(),
    finishedAt: text(),
    isOptimised: createFlagColumn(),
    wholeCount: integer().notNull(),
    // The long values come last, so that reading the other columns touches no overflow page.
    stockSize: text({ mode: "json" }).$type<StockSize>().notNull(),
    tickedCuts: text({ mode: "json" }).$type<CutPlan["tickedCuts"]>().notNull(),
    newOffcuts: text({ mode: "json" }).$type<CutPlan["newOffcuts"]>().notNull(),
    layouts: text({ mode: "json" }).$type<CutPlan["layouts"]>().notNull(),
  },
  (plan) => [
    index("cut_plans_by_material").on(plan.materialId, plan.finishedAt),
    index("cut_plans_unfinished")
      .on(plan.seq)
      .where(sql`finished_at is null`),
  ],
);

export const cutLists = snakeCase.table(
  "cut_lists",
  {
    ...identity<CutListId>(),
    cutPlanId: text()
      .$type<CutPlanId>()
      .notNull()
      .references(() => cutPlans.id),
    jobId: text()
      .$type<JobId>()
      .notNull()
      .references(() => jobs.id),
    materialId: createMaterialIdColumn(),
    pieces: text({ mode: "json" }).$type<CutList["pieces"]>().notNull(),
    replacedUsages: text({ mode: "json" }).$type<CutList["replacedUsages"]>().notNull(),
  },
  (list) => [
    index("cut_lists_by_plan").on(list.cutPlanId),
    index("cut_lists_by_job").on(list.jobId),
    index("cut_lists_by_material").on(list.materialId),
  ],
);
