import type {
  JobId,
  MaterialId,
  MaterialUsageId,
  StockAdjustmentId,
} from "@panetally/contracts/ids";
import type { AdjustmentReason, CorrectionKind, Sizes } from "@panetally/contracts/stock/records";
import { sql } from "drizzle-orm";
import { check, index, integer, snakeCase, text } from "drizzle-orm/sqlite-core";

import { createFlagColumn, identity, notNegative } from "../columns";
import { jobs } from "./jobs";

export const materials = snakeCase.table(
  "materials",
  {
    ...identity<MaterialId>(),
    name: text().notNull(),

    searchText: text().notNull(),
    unit: text().notNull(),
    quantity: integer().notNull(),
    unitCost: integer().notNull(),
    value: integer().notNull(),
    lowStockThreshold: integer().notNull(),
    isLow: integer({ mode: "boolean" }).notNull(),
    archivedAt: text(),
    updatedAt: text().notNull(),
    isBoughtToOrder: createFlagColumn(),
    sortText: text().notNull().default(""),
  },
  (material) => [
    index("materials_by_name").on(
      material.archivedAt,
      material.sortText,
      material.seq,
      material.searchText,
      material.value,
    ),
    index("materials_by_low").on(material.isLow, material.sortText),
    check(
      "material_figures",
      notNegative(material.quantity, material.unitCost, material.lowStockThreshold),
    ),
  ],
);

export const materialUsages = snakeCase.table(
  "material_usages",
  {
    ...identity<MaterialUsageId>(),
    jobId: text()
      .$type<JobId>()
      .notNull()
      .references(() => jobs.id),
    materialId: text()
      .$type<MaterialId>()
      .notNull()
      .references(() => materials.id),
    quantity: integer().notNull(),
    unitCostAtUse: integer().notNull(),
    usedAt: text().notNull(),
    sizes: text({ mode: "json" }).$type<Sizes>(),
    note: text(),
    needChecksum: integer(),
  },
  (usage) => [
    index("usages_by_job").on(usage.jobId),
    index("usages_by_material").on(usage.materialId),
    index("usages_by_age").on(usage.usedAt, usage.seq, usage.materialId),
    check("usage_figures", sql`${usage.quantity} > 0 and ${usage.unitCostAtUse} >= 0`),
  ],
);

export const stockAdjustments = snakeCase.table(
  "stock_adjustments",
  {
    ...identity<StockAdjustmentId>(),
    materialId: text()
      .$type<MaterialId>()
      .notNull()
      .references(() => materials.id),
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
