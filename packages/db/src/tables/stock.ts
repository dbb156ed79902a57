import type {
  JobId,
  CutPlanId,
  MaterialUsageId,
  StockAdjustmentId,
} from "@panetally/contracts/ids";
import type { AdjustmentReason, CorrectionKind, Sizes } from "@panetally/contracts/stock/records";
import { sql } from "drizzle-orm";
import { check, index, integer, snakeCase, text } from "drizzle-orm/sqlite-core";

import { identity } from "../columns";
import { cutPlans } from "./cutting";
import { jobs } from "./jobs";
import { createMaterialIdColumn } from "./materials";

export const materialUsages = snakeCase.table(
  "material_usages",
  {
    ...identity<MaterialUsageId>(),
    jobId: text()
      .$type<JobId>()
      .notNull()
      .references(() => jobs.id),
    materialId: createMaterialIdColumn(),
    quantity: integer().notNull(),
    unitCostAtUse: integer().notNull(),
    usedAt: text().notNull(),
    sizes: text({ mode: "json" }).$type<Sizes>(),
    note: text(),
    needChecksum: integer(),
    cutPlanId: text()
      .$type<CutPlanId>()
      .references(() => cutPlans.id),
  },
  (usage) => [
    index("usages_by_job").on(usage.jobId),
    index("usages_by_material").on(usage.materialId),
    index("usages_by_cut_plan")
      .on(usage.cutPlanId)
      .where(sql`cut_plan_id is not null`),
    index("usages_by_age").on(usage.usedAt, usage.seq, usage.materialId),
    check("usage_figures", sql`${usage.quantity} > 0 and ${usage.unitCostAtUse} >= 0`),
  ],
);

export const stockAdjustments = snakeCase.table(
  "stock_adjustments",
  {
    ...identity<StockAdjustmentId>(),
    materialId: createMaterialIdColumn(),
    jobId: text()
      .$type<JobId>()
      .references(() => jobs.id),
    delta: integer().notNull(),
    reason: text().$type<AdjustmentReason>().notNull(),
    createdAt: text().notNull(),
    note: text(),
    kind: text().$type<CorrectionKind>(),
    unitCost: integer(),
    supplier: text(),
  },
  (change) => [
    index("adjustments_by_material").on(change.materialId, change.seq, change.delta),
    index("adjustments_by_job").on(change.jobId),
  ],
);
