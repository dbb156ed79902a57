import { getOverdueBound } from "@panetally/contracts/billing/invoice-status";
import { monthOf, type Day } from "@panetally/contracts/days";
import type { JobStatus } from "@panetally/contracts/jobs/status";
import type { Money } from "@panetally/contracts/numbers";
import { invoices, IS_OVERPAID } from "@panetally/db/tables/billing";
import { clients } from "@panetally/db/tables/clients";
import { expenses } from "@panetally/db/tables/expenses";
import { jobs } from "@panetally/db/tables/jobs";
import { materials } from "@panetally/db/tables/materials";
import { orders, suppliers } from "@panetally/db/tables/orders";
import { payments } from "@panetally/db/tables/payments";
import { products } from "@panetally/db/tables/products";
import { and, eq, sql } from "drizzle-orm";

import type { Query } from "../query";
import { compileMatch } from "../sqlite/match";
import { agenda, type Agenda } from "./agenda";
import { IS_OWED, paidIn } from "./conditions";
import { exactSumIn, onlyRow } from "./fragments";
import { matchFollowUp } from "./job-conditions";
import { matchOrderFilter } from "./order-conditions";

export type DashboardFigures = {
  readonly jobCounts: Readonly<Record<JobStatus, number>>;
  readonly revenueThisMonth: Money;
  readonly owed: Money;
  readonly overdueCount: number;
  readonly draftCount: number;
  readonly refundCount: number;
  readonly lowStockCount: number;
  readonly notInvoicedCount: number;
  readonly lateCount: number;
  readonly lateOrderCount: number;
  readonly unansweredCount: number;
  readonly unscheduledCount: number;
  readonly hasData: boolean;
};

// Every other record that a user makes hangs on a client, a material, a supplier or a product.
const HAS_DATA = sql
  .join(
    [clients, materials, expenses, suppliers, products].map(
      (table) => sql`exists (select 1 from ${table})`,
    ),
    sql` or `,
  )
  .mapWith(Boolean);

export const dashboardFigures: Query<{ readonly today: Day }, DashboardFigures> = {
  reads: [
    "client",
    "job",
    "visit",
    "quote",
    "invoice",
    "payment",
    "material",
    "expense",
    "supplier",
    "product",
    "order",
  ],
  run: (db, { today }) => {
    const jobCount = (status: JobStatus) => db.$count(jobs, eq(jobs.status, status));
    const figures = db.select({
      jobCounts: {
        pending: jobCount("pending"),
        inProgress: jobCount("inProgress"),
        completed: jobCount("completed"),
        cancelled: jobCount("cancelled"),
      },
      revenueThisMonth: exactSumIn(payments, payments.revenue, paidIn(monthOf(today))),
      owed: exactSumIn(invoices, invoices.balance, IS_OWED),
      // By due date, so that the count is correct before `refreshOverdue` has run.
      overdueCount: db.$count(
        invoices,
        and(IS_OWED, compileMatch(invoices, { dueDate: getOverdueBound(today) })),
      ),
      draftCount: db.$count(invoices, eq(invoices.status, "draft")),
      lowStockCount: db.$count(materials, eq(materials.isLow, true)),
      notInvoicedCount: db.$count(jobs, matchFollowUp("notInvoiced", today)),
      lateCount: db.$count(jobs, matchFollowUp("late", today)),
      lateOrderCount: db.$count(orders, matchOrderFilter("late", today)),
      unansweredCount: db.$count(jobs, eq(jobs.stage, "quoteSent")),
      unscheduledCount: db.$count(jobs, matchFollowUp("unscheduled", today)),
      refundCount: db.$count(invoices, IS_OVERPAID),
      hasData: HAS_DATA,
    });
    return onlyRow(figures.from(sql`(select 1)`));
  },
};

type Dashboard = { readonly figures: DashboardFigures; readonly agenda: Agenda };

/** One query, so that the day's rows never push the figures down after they are drawn. */
export const dashboard: Query<{ readonly today: Day }, Dashboard> = {
  reads: [...new Set([...dashboardFigures.reads, ...agenda.reads])],
  run: async (db, args) => ({
    figures: await dashboardFigures.run(db, args),
    agenda: await agenda.run(db, args),
  }),
};
