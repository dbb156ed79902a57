import type { Day } from "@panetally/contracts/days";
import { orders } from "@panetally/db/tables/orders";
import { inArray, sql, type SQL } from "drizzle-orm";

export const ORDER_FILTERS = ["draft", "ordered", "late"] as const;
export type OrderFilter = (typeof ORDER_FILTERS)[number];

/** The Dashboard's figure and the list that it opens share this condition. */
export const matchOrderFilter = (filter: OrderFilter, today: Day): SQL =>
  filter === "late"
    ? sql`${orders.status} = 'ordered' and ${orders.expectedDay} < ${today}`
    : sql`${orders.status} = ${filter}`;

export const IS_OPEN_ORDER: SQL = inArray(orders.status, ["draft", "ordered"]);
