import { monthOf, type Month } from "@panetally/contracts/days";
import type { ClientId } from "@panetally/contracts/ids";
import { exactly, sumOf, type Money } from "@panetally/contracts/numbers";
import { splitByMonth, type Period, type ReportScope } from "@panetally/contracts/reports/periods";
import { invoices } from "@panetally/db/tables/billing";
import { clients } from "@panetally/db/tables/clients";
import { expenses } from "@panetally/db/tables/expenses";
import { jobs } from "@panetally/db/tables/jobs";
import { payments } from "@panetally/db/tables/payments";
import { desc, eq, getColumnTable, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Query, Sql } from "../query";
import { exactSum, inPeriod, readSum } from "./fragments";
import { listPeriodsWithRows } from "./periods";
import { profitReport, type ProfitReport } from "./profit-report";
import { IS_COUNTED_JOB } from "./report-sources";

const TOP_CLIENT_COUNT = 5;

/** The money that came in and went out in the report's part of one month, tax included. */
export type MonthlyCashFlow = Period & { readonly revenue: Money; readonly spending: Money };

export type PeriodReport = ProfitReport & {
  readonly scope: ReportScope;
  readonly revenue: Money;
  readonly spending: Money;
  readonly months: ReadonlyArray<MonthlyCashFlow>;
  /** Empty only if the period has no payment or refund. */
  readonly topClients: ReadonlyArray<{
    readonly clientId: ClientId;
    readonly name: string;
    readonly revenue: Money;
  }>;
};

async function sumByMonth(
  db: Sql,
  day: SQLiteColumn,
  amount: SQLiteColumn,
  period: Period,
): Promise<ReadonlyMap<Month, Money>> {
  const rows = await db.values<[Month, Money]>(
    sql`select substr(${day}, 1, 7), sum(${amount}) from ${getColumnTable(day)} where ${inPeriod(day, period)} group by 1`,
  );
  return new Map(rows.map(([month, sum]) => [month, readSum(sum)]));
}

async function readMonths(db: Sql, period: Period): Promise<ReadonlyArray<MonthlyCashFlow>> {
  const revenues = await sumByMonth(db, payments.paidAt, payments.revenue, period);
  const spendings = await sumByMonth(db, expenses.date, expenses.amount, period);
  return splitByMonth(period).map((month) => ({
    ...month,
    revenue: revenues.get(monthOf(month.from)) ?? 0,
    spending: spendings.get(monthOf(month.from)) ?? 0,
  }));
}

function selectTopClients(db: Sql, period: Period) {
  const revenue = exactSum(payments.revenue);
  const best = db
    .select({ clientId: payments.clientId, revenue: revenue.as("revenue") })
    .from(payments)
    .where(inPeriod(payments.paidAt, period))
    .groupBy(payments.clientId)
    .orderBy(desc(revenue), payments.clientId)
    .limit(TOP_CLIENT_COUNT)
    .as("best");
  return db
    .select({ clientId: best.clientId, name: clients.name, revenue: best.revenue })
    .from(best)
    .innerJoin(clients, eq(clients.id, best.clientId))
    .orderBy(desc(best.revenue), clients.sortText);
}

export const periodReport: Query<ReportScope, PeriodReport> = {
  reads: [...profitReport.reads, "client"],
  run: async (db, scope) => {
    const months = await readMonths(db, scope);
    return {
      ...(await profitReport.run(db, scope)),
      scope,
      revenue: exactly(sumOf(months.map(({ revenue }) => revenue))),
      spending: exactly(sumOf(months.map(({ spending }) => spending))),
      months,
      topClients: await selectTopClients(db, scope),
    };
  },
};

/** This year and each year that has something to report, latest first. */
export const reportYears: Query<{ readonly thisYear: number }, ReadonlyArray<number>> = {
  reads: ["payment", "invoice", "expense", "job"],
  run: async (db, { thisYear }) => {
    const years = [
      ...(await listPeriodsWithRows(db, "year", { table: payments, day: payments.paidAt })),
      ...(await listPeriodsWithRows(db, "year", { table: invoices, day: invoices.issueDate })),
      ...(await listPeriodsWithRows(db, "year", { table: expenses, day: expenses.date })),
      ...(await listPeriodsWithRows(db, "year", {
        table: jobs,
        day: jobs.reportDay,
        where: IS_COUNTED_JOB,
      })),
    ];
    return [...new Set([thisYear, ...years.map(Number)])].sort((left, right) => right - left);
  },
};
