import type {
  DeliveryId,
  ExpenseId,
  JobId,
  MaterialId,
  OrderId,
  SupplierId,
} from "@panetally/contracts/ids";
import type { OrderProgress } from "@panetally/contracts/orders/progress";
import type { Delivery, Order } from "@panetally/contracts/orders/records";
import type { OrderStatus } from "@panetally/contracts/orders/status";
import { sql, type SQL } from "drizzle-orm";
import { index, integer, snakeCase, text } from "drizzle-orm/sqlite-core";

import { identity } from "../columns";
import { expenses } from "./expenses";
import { jobs } from "./jobs";

export const suppliers = snakeCase.table(
  "suppliers",
  {
    ...identity<SupplierId>(),
    name: text().notNull(),
    sortText: text().notNull(),
    searchText: text().notNull(),
    phone: text(),
    email: text(),
    address: text(),
    notes: text(),
  },
  (supplier) => [index("suppliers_by_name").on(supplier.sortText)],
);

/** The condition of the partial index `orders_with_materials`. */
export const HAS_MATERIALS: SQL = sql`material_ids <> '[]'`;

export const orders = snakeCase.table(
  "orders",
  {
    ...identity<OrderId>(),
    number: text().notNull().unique(),
    searchText: text().notNull(),
    status: text().$type<OrderStatus>().notNull(),
    progress: text().$type<OrderProgress>().notNull(),
    supplierId: text()
      .$type<SupplierId>()
      .references(() => suppliers.id),
    jobId: text()
      .$type<JobId>()
      .references(() => jobs.id),
    date: text().notNull(),
    expectedDay: text(),
    /** At the expected prices, without tax. */
    cost: integer().notNull(),
    note: text(),
    // The long values come last, so that reading the other columns touches no overflow page.
    stock: text({ mode: "json" }).$type<Order["stock"]>().notNull(),
    glass: text({ mode: "json" }).$type<Order["glass"]>().notNull(),
    /** The materials in `stock` and `glass`. Read it through its index. */
    materialIds: text({ mode: "json" }).$type<ReadonlyArray<MaterialId>>().notNull().default([]),
  },
  (order) => [
    index("orders_by_status").on(order.status, order.expectedDay),
    index("orders_by_job").on(order.jobId, order.status),
    index("orders_by_supplier").on(order.supplierId),
    index("orders_with_materials").on(order.seq, order.materialIds).where(HAS_MATERIALS),
  ],
);

export const deliveries = snakeCase.table(
  "deliveries",
  {
    ...identity<DeliveryId>(),
    orderId: text()
      .$type<OrderId>()
      .notNull()
      .references(() => orders.id),
    date: text().notNull(),
    glassExpenseId: text()
      .$type<ExpenseId>()
      .references(() => expenses.id),
    stockExpenseId: text()
      .$type<ExpenseId>()
      .references(() => expenses.id),
    stock: text({ mode: "json" }).$type<Delivery["stock"]>().notNull(),
    glass: text({ mode: "json" }).$type<Delivery["glass"]>().notNull(),
  },
  (delivery) => [
    index("deliveries_by_order").on(delivery.orderId),
    index("deliveries_by_glass_expense").on(delivery.glassExpenseId),
    index("deliveries_by_stock_expense").on(delivery.stockExpenseId),
  ],
);
