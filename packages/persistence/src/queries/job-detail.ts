import type { Quote } from "@panetally/contracts/billing/records";
import type { Client } from "@panetally/contracts/clients/records";
import type { OrderId } from "@panetally/contracts/ids";
import type { Job } from "@panetally/contracts/jobs/records";
import type { JobStage } from "@panetally/contracts/jobs/summary";
import type { Money } from "@panetally/contracts/numbers";
import { quoteLines, quotes } from "@panetally/db/tables/billing";
import { clients } from "@panetally/db/tables/clients";
import { expenses } from "@panetally/db/tables/expenses";
import { jobs } from "@panetally/db/tables/jobs";
import { orders } from "@panetally/db/tables/orders";
import { and, eq, sql } from "drizzle-orm";

import type { Query } from "../query";
import { linesOf } from "../sqlite/lines";
import { getRecordColumns } from "../sqlite/tables";
import { exactSumIn, hasId } from "./fragments";
import { listJobInvoices, type JobInvoice } from "./invoices";

/** This is all that the rules for the next step, the stages, the margin and a new invoice take. */
export type JobDetail = {
  readonly job: Job;
  readonly client: Client;
  readonly stage: JobStage;
  readonly quote: (Quote & { readonly total: Money }) | null;
  readonly invoices: ReadonlyArray<JobInvoice>;
  readonly expensesTotal: Money;
  readonly expensesTax: Money;
  /** Of the orders that are ordered and not fully received, the one that is expected first. */
  readonly awaitedOrderId: OrderId | null;
};

export const jobDetail: Query<{ readonly id: string }, JobDetail | null> = {
  reads: ["job", "client", "quote", "invoice", "expense", "order"],
  run: async (db, { id }) => {
    const awaitedOrder = db
      .select({ id: orders.id })
      .from(orders)
      .where(and(hasId(orders.jobId, id), sql`+${orders.status} = 'ordered'`))
      .orderBy(orders.expectedDay)
      .limit(1);
    const [found] = await db
      .select({
        job: getRecordColumns("job"),
        client: getRecordColumns("client"),
        stage: jobs.stage,
        quote: { ...getRecordColumns("quote"), total: quotes.total },
        expensesTotal: exactSumIn(expenses, expenses.amount, hasId(expenses.jobId, id)),
        expensesTax: exactSumIn(expenses, expenses.tax, hasId(expenses.jobId, id)),
        awaitedOrderId: sql<OrderId | null>`${awaitedOrder}`,
      })
      .from(jobs)
      .innerJoin(clients, eq(clients.id, jobs.clientId))
      .leftJoin(quotes, eq(quotes.jobId, jobs.id))
      .where(hasId(jobs.id, id));
    if (found === undefined) return null;
    const quote = found.quote && {
      ...found.quote,
      lines: await linesOf(db, quoteLines, found.quote.id),
    };
    return { ...found, quote, invoices: await listJobInvoices(db, id) };
  },
};
