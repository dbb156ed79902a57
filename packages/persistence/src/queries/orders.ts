import type { Day } from "@panetally/contracts/days";
import type { Job } from "@panetally/contracts/jobs/records";
import type { Money } from "@panetally/contracts/numbers";
import { isOrderOutdated } from "@panetally/contracts/orders/outdated";
import type { OrderProgress } from "@panetally/contracts/orders/progress";
import type { Order } from "@panetally/contracts/orders/records";
import { jobs } from "@panetally/db/tables/jobs";
import { orders, suppliers } from "@panetally/db/tables/orders";
import { and, desc, eq, or } from "drizzle-orm";

import type { PagedQuery, Query, Sql } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { contains, everyWord, filterBy, hasId } from "./fragments";
import { jobSurvey } from "./openings";
import { matchOrderFilter, type OrderFilter } from "./order-conditions";

export type OrderRow = Pick<Order, "id" | "number" | "status" | "date" | "expectedDay"> & {
  readonly progress: OrderProgress;
  readonly cost: Money;
  readonly supplierName: string | null;
  readonly jobTitle: Job["title"] | null;
};

const selectOrderRows = (db: Sql) =>
  db
    .select({
      id: orders.id,
      number: orders.number,
      status: orders.status,
      date: orders.date,
      expectedDay: orders.expectedDay,
      progress: orders.progress,
      cost: orders.cost,
      supplierName: suppliers.name,
      jobTitle: jobs.title,
    })
    .from(orders)
    .leftJoin(suppliers, eq(suppliers.id, orders.supplierId))
    .leftJoin(jobs, eq(jobs.id, orders.jobId));

type OrderListArgs = {
  readonly today: Day;
  readonly search?: string;
  readonly filter?: OrderFilter | null;
  readonly supplierId?: string;
};

/** Newest first. A search looks at the number, the supplier and the job. */
export const orderList: PagedQuery<OrderListArgs, OrderRow> = {
  reads: ["order", "supplier", "job"],
  run: (db, { today, search, filter, supplierId, limit, offset }) =>
    selectOrderRows(db)
      .where(
        and(
          filter ? matchOrderFilter(filter, today) : undefined,
          filterBy(orders.supplierId, supplierId),
          everyWord(search, (word) =>
            or(...[orders, suppliers, jobs].map(({ searchText }) => contains(searchText, word))),
          ),
        ),
      )
      .orderBy(desc(orders.seq))
      .limit(limit)
      .offset(offset),
};

export type JobOrderRow = OrderRow & { readonly isOutdated: boolean };

/** Oldest first. */
export const jobOrders: Query<{ readonly jobId: string }, ReadonlyArray<JobOrderRow>> = {
  reads: ["order", "supplier", ...jobSurvey.reads],
  run: async (db, { jobId }) => {
    const isOnJob = hasId(orders.jobId, jobId);
    const rows = await selectOrderRows(db).where(isOnJob).orderBy(orders.seq);
    if (rows.length === 0) return [];

    const { openings, products } = await jobSurvey.run(db, { jobId });
    const records = await db.select(getRecordColumns("order")).from(orders).where(isOnJob);
    const outdatedIds = records
      .filter((order) => isOrderOutdated(order, openings, products))
      .map(({ id }) => id);
    return rows.map((row) => ({ ...row, isOutdated: outdatedIds.includes(row.id) }));
  },
};
