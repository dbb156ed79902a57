import type { Day } from "@panetally/contracts/days";
import { getLateOrderMatch } from "@panetally/contracts/orders/progress";
import { orders } from "@panetally/db/tables/orders";
import { inArray, type SQL } from "drizzle-orm";

import { compileMatch } from "../sqlite/match";

export const ORDER_FILTERS = ["draft", "ordered", "late"] as const;
export type OrderFilter = (typeof ORDER_FILTERS)[number];

/** The Dashboard's figure and the list that it opens share this condition. */
export const matchOrderFilter = (filter: OrderFilter, today: Day): SQL | undefined =>
  compileMatch(orders, filter === "late" ? getLateOrderMatch(today) : { status: filter });

export const IS_OPEN_ORDER: SQL = inArray(orders.status, ["draft", "ordered"]);
