import type { ClientId } from "@panetally/contracts/ids";
import type { JobType } from "@panetally/contracts/jobs/records";
import { exactly, sumOf, type Money } from "@panetally/contracts/numbers";
import { clients } from "@panetally/db/tables/clients";
import { jobs } from "@panetally/db/tables/jobs";
import { payments } from "@panetally/db/tables/payments";
import { and, between, count, desc, eq, ne, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Query, Sql } from "../query";
import { exactSum } from "./fragments";
import { listPeriodsWithRows } from "./periods";

const MONTHS = 12;
const TOP_CLIENTS = 5;
const IS_COUNTED = ne(jobs.status, "cancelled");

export type YearReport = {
  readonly year: number;
  readonly revenue: Money;
  /** Twelve amounts, January's first. */
  readonly monthlyRevenue: ReadonlyArray<Money>;
  /** The types that have jobs, most first. */
  readonly jobsByType: ReadonlyArray<{ readonly type: JobType; readonly count: number }>;
  /** Empty only when the year has no payment or refund. */
  readonly topClients: ReadonlyArray<{
    readonly clientId: ClientId;
    readonly name: string;
    readonly revenue: Money;
  }>;
};

const inYear = (day: SQLiteColumn, year: number) => between(day, `${year}-01-01`, `${year}-12-31`);

const paidInYear = (year: number) => inYear(payments.paidAt, year);

const revenueByMonth = async (db: Sql, year: number) => {
  const month = sql<number>`cast(substr(${payments.paidAt}, 6, 2) as integer)`;
  const sums = await db
    .select({ month, revenue: exactSum(payments.revenue) })
    .from(payments)
    .where(paidInYear(year))
    .groupBy(month);
  return Array.from(
    { length: MONTHS },
    (_, index) => sums.find((sum) => sum.month === index + 1)?.revenue ?? 0,
  );
};

const jobsByType = (db: Sql, year: number) =>
  db
    .select({ type: jobs.type, count: count() })
    .from(jobs)
    .where(and(IS_COUNTED, inYear(jobs.reportDay, year)))
    .groupBy(jobs.type)
    .orderBy(desc(count()), jobs.type);

const topClients = (db: Sql, year: number) => {
  const revenue = exactSum(payments.revenue);
  const best = db
    .select({ clientId: payments.clientId, revenue: revenue.as("revenue") })
    .from(payments)

    .where(paidInYear(year))
    .groupBy(payments.clientId)
    .orderBy(desc(revenue), payments.clientId)
    .limit(TOP_CLIENTS)
    .as("best");
  return db
    .select({ clientId: best.clientId, name: clients.name, revenue: best.revenue })
    .from(best)
    .innerJoin(clients, eq(clients.id, best.clientId))
    .orderBy(desc(best.revenue), clients.sortText);
};

export const yearReport: Query<{ readonly year: number }, YearReport> = {
  reads: ["payment", "job", "client"],
  run: async (db, { year }) => {
    const monthlyRevenue = await revenueByMonth(db, year);
    return {
      year,
      revenue: exactly(sumOf(monthlyRevenue)),
      monthlyRevenue,
      jobsByType: await jobsByType(db, year),
      topClients: await topClients(db, year),
    };
  },
};

/** This year and each year that has something to report, latest first. */
export const reportYears: Query<{ readonly thisYear: number }, ReadonlyArray<number>> = {
  reads: ["payment", "job"],
  run: async (db, { thisYear }) => {
    const years = [
      ...(await listPeriodsWithRows(db, "year", { table: payments, day: payments.paidAt })),
      ...(await listPeriodsWithRows(db, "year", {
        table: jobs,
        day: jobs.reportDay,
        where: IS_COUNTED,
      })),
    ];
    return [...new Set([thisYear, ...years.map(Number)])].sort((left, right) => right - left);
  },
};
