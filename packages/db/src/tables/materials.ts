import type { MaterialId } from "@panetally/contracts/ids";
import type { StockSize } from "@panetally/contracts/stock/records";
import { sql } from "drizzle-orm";
import { check, index, integer, snakeCase, text } from "drizzle-orm/sqlite-core";

import { createFlagColumn, identity, notNegative } from "../columns";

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
    stockSize: text({ mode: "json" }).$type<StockSize>(),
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
    index("materials_with_stock_size")
      .on(material.seq)
      .where(sql`stock_size is not null`),
    check(
      "material_figures",
      notNegative(material.quantity, material.unitCost, material.lowStockThreshold),
    ),
  ],
);

// oxlint-disable-next-line typescript/explicit-module-boundary-types -- Drizzle infers the column
export const createMaterialIdColumn = () =>
  text()
    .$type<MaterialId>()
    .notNull()
    .references(() => materials.id);
