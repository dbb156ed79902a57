import type { Job } from "@panetally/contracts/jobs/records";
import type { Money } from "@panetally/contracts/numbers";
import { findOutdatedOpeningIds } from "@panetally/contracts/orders/outdated";
import type { Delivery, Order } from "@panetally/contracts/orders/records";
import type { Supplier } from "@panetally/contracts/suppliers/records";
import { expenses } from "@panetally/db/tables/expenses";
import { jobs } from "@panetally/db/tables/jobs";
import { deliveries, orders, suppliers } from "@panetally/db/tables/orders";
import { eq, sql } from "drizzle-orm";

import type { Query, Sql } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { exactSumIn, hasId } from "./fragments";
import { jobSurvey } from "./openings";

/** `amount` is the sum of its expenses as they are now, with tax. */
export type DeliveryRow = Delivery & { readonly amount: Money };

export type OrderDetail = {
  readonly order: Order;
  readonly supplier: Supplier | null;
  readonly job: Pick<Job, "id" | "title"> | null;
  /** Oldest first. */
  readonly deliveries: ReadonlyArray<DeliveryRow>;
  /** The openings that have changed or gone since the order copied them. */
  readonly outdatedOpeningIds: ReadonlySet<string>;
};

const listDeliveries = (db: Sql, orderId: string): Promise<ReadonlyArray<DeliveryRow>> =>
  db
    .select({
      ...getRecordColumns("delivery"),
      amount: exactSumIn(
        expenses,
        expenses.amount,
        sql`expenses.id in (deliveries.glass_expense_id, deliveries.stock_expense_id)`,
      ),
    })
    .from(deliveries)
    .where(hasId(deliveries.orderId, orderId))
    .orderBy(deliveries.seq);

export const orderDetail: Query<{ readonly id: string }, OrderDetail | null> = {
  reads: ["order", "supplier", "job", "delivery", "expense", ...jobSurvey.reads],
  run: async (db, { id }) => {
    const [found] = await db
      .select({
        order: getRecordColumns("order"),
        supplier: getRecordColumns("supplier"),
        job: { id: jobs.id, title: jobs.title },
      })
      .from(orders)
      .leftJoin(suppliers, eq(suppliers.id, orders.supplierId))
      .leftJoin(jobs, eq(jobs.id, orders.jobId))
      .where(hasId(orders.id, id));
    if (found === undefined) return null;

    const { order } = found;
    const { openings, products } = await jobSurvey.run(db, { jobId: order.jobId ?? "" });
    return {
      ...found,
      deliveries: await listDeliveries(db, id),
      outdatedOpeningIds: findOutdatedOpeningIds(order, openings, products),
    };
  },
};
