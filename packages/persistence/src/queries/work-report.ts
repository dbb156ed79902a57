import type { QuoteResult } from "@panetally/contracts/billing/quote-status";
import type { JobType } from "@panetally/contracts/jobs/records";
import type { Money } from "@panetally/contracts/numbers";
import type { Period, ReportScope } from "@panetally/contracts/reports/periods";
import { jobs } from "@panetally/db/tables/jobs";
import { count, desc, sql } from "drizzle-orm";

import type { Query, Sql } from "../query";
import { readSum } from "./fragments";
import { matchCountedJobs, selectJobProfits, selectQuoteResults } from "./report-sources";

type TypeCount = { readonly type: JobType; readonly count: number };

export type WorkReport = {
  readonly scope: ReportScope;
  /** The types that have jobs, most first. */
  readonly jobsByType: ReadonlyArray<TypeCount>;
  /** Over the jobs completed in the period, highest first. */
  readonly profitByType: ReadonlyArray<TypeCount & { readonly profit: Money }>;
  /** The quotes dated in the period. A status without any is left out. */
  readonly quotesByStatus: ReadonlyArray<{
    readonly status: QuoteResult;
    readonly count: number;
    readonly total: Money;
  }>;
};

const selectJobsByType = (db: Sql, period: Period) =>
  db
    .select({ type: jobs.type, count: count() })
    .from(jobs)
    .where(matchCountedJobs(period))
    .groupBy(jobs.type)
    .orderBy(desc(count()), jobs.type);

async function readProfitByType(db: Sql, period: Period): Promise<WorkReport["profitByType"]> {
  const rows = await db.values<[JobType, number, Money]>(
    sql`select type, count(*), sum(profit) from ${selectJobProfits(period)} group by 1 order by 3 desc, 1`,
  );
  return rows.map(([type, jobCount, profit]) => ({
    type,
    count: jobCount,
    profit: readSum(profit),
  }));
}

async function readQuotesByStatus(db: Sql, period: Period): Promise<WorkReport["quotesByStatus"]> {
  // Unless it is materialized, SQLite reads each quote's row to sort its `job_id` along.
  const rows = await db.values<[QuoteResult, number, Money]>(sql`
    with results as materialized (select result, total from ${selectQuoteResults(period)})
    select result, count(*), sum(total) from results where result <> 'draft' group by 1 order by 1`);
  return rows.map(([status, quoteCount, total]) => ({
    status,
    count: quoteCount,
    total: readSum(total),
  }));
}

/** Apart from `periodReport`, so that the top of the screen does not wait for the jobs and the quotes. */
export const workReport: Query<ReportScope, WorkReport> = {
  reads: ["job", "quote", "invoice", "expense"],
  run: async (db, scope) => ({
    scope,
    jobsByType: await selectJobsByType(db, scope),
    profitByType: await readProfitByType(db, scope),
    quotesByStatus: await readQuotesByStatus(db, scope),
  }),
};
