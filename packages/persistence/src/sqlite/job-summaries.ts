import type { InvoiceStatus, QuoteStatus } from "@panetally/contracts/billing/records";
import type { Day } from "@panetally/contracts/days";
import { calculateProfit } from "@panetally/contracts/jobs/margin";
import type { JobStatus } from "@panetally/contracts/jobs/status";
import {
  calculateJobSummary,
  type InvoiceSummary,
  type JobFacts,
} from "@panetally/contracts/jobs/summary";
import type { Money } from "@panetally/contracts/numbers";
import { summarizeGroups } from "@panetally/contracts/tax/groups";

import type { Connection, SqlValue } from "../connection";
import { batchesOf } from "./batches";
import { updateRowsBySeq } from "./update-rows";

// A draft's `total` stops at 0, so its `groups` give what its deductions exceed its price by.
const SELECT_FACTS = `
  SELECT job.seq, job.stage, job.price, job.unbilled, job.is_agreed, job.profit,
    (SELECT total(paid_amount - tax_received) FROM invoices WHERE job_id = job.id), job.cost,
    (SELECT total(amount - tax) FROM expenses WHERE job_id = job.id),
    job.status, job.scheduled_date, job.needs_invoice, job.is_no_charge,
    quote.status, quote.total,
    (SELECT json_group_array(json_array(
      status, is_deposit, is_final, is_cancelled, is_quote_share, paid_amount, total - credited_amount, iif(total = 0, "groups", NULL)
    )) FROM invoices WHERE job_id = job.id),
    EXISTS (SELECT 1 FROM orders WHERE job_id = job.id AND status = 'ordered')
  FROM jobs AS job LEFT JOIN quotes AS quote ON quote.job_id = job.id`;

const IS_AMONG_IDS = "job.id IN (SELECT value FROM json_each(?))";

type InvoiceValues = readonly [
  InvoiceStatus,
  number,
  number,
  number,
  number,
  Money,
  Money,
  string | null,
];

const parseInvoiceSummaries = (json: string): ReadonlyArray<InvoiceSummary> =>
  (JSON.parse(json) as ReadonlyArray<InvoiceValues>).map(
    ([status, isDeposit, isFinal, isCancelled, isQuoteShare, paidAmount, amount, groupsJson]) => ({
      status,
      isDeposit: isDeposit === 1,
      isFinal: isFinal === 1,
      isCancelled: isCancelled === 1,
      isQuoteShare: isQuoteShare === 1,
      paidAmount,
      amount: groupsJson === null ? amount : summarizeGroups(JSON.parse(groupsJson)).total,
    }),
  );

function parseJobFacts(values: ReadonlyArray<SqlValue>): JobFacts {
  const [
    status,
    scheduledDate,
    needsInvoice,
    isNoCharge,
    quoteStatus,
    quoteTotal,
    invoicesJson,
    isAwaitingOrder,
  ] = values;
  return {
    job: {
      status: status as JobStatus,
      scheduledDate: scheduledDate as Day | null,
      needsInvoice: needsInvoice === 1,
      isNoCharge: isNoCharge === 1,
    },
    quote:
      quoteStatus === null
        ? null
        : { status: quoteStatus as QuoteStatus, total: Number(quoteTotal) },
    invoices: parseInvoiceSummaries(String(invoicesJson)),
    isAwaitingOrder: isAwaitingOrder === 1,
  };
}

async function storeChangedSummaries(
  connection: Connection,
  rows: ReadonlyArray<ReadonlyArray<SqlValue>>,
): Promise<void> {
  const changed = rows.flatMap((row) => {
    const [
      seq,
      stage,
      price,
      unbilled,
      storedIsAgreed,
      storedProfit,
      revenue,
      cost,
      expenses,
      ...values
    ] = row;
    const { isAgreed, ...summary } = calculateJobSummary(parseJobFacts(values));
    const profit = calculateProfit({
      revenue: Number(revenue),
      cost: Number(cost),
      expenses: Number(expenses),
    });
    const isUnchanged =
      summary.stage === stage &&
      summary.price === price &&
      summary.unbilled === unbilled &&
      Number(isAgreed) === storedIsAgreed &&
      profit === storedProfit;
    return isUnchanged ? [] : [{ seq, ...summary, is_agreed: Number(isAgreed), profit }];
  });
  await updateRowsBySeq(connection, "jobs", changed);
}

/** For a migration or a restore. */
export async function refreshAllJobSummaries(connection: Connection): Promise<void> {
  await storeChangedSummaries(connection, await connection.rows(SELECT_FACTS, []));
}

/** Collects the jobs that a transaction touches, so that no service has to remember their summaries. */
export type SummaryTracker = {
  readonly markStale: (jobIds: ReadonlyArray<string | null>) => void;
  /** Call just before the outermost commit. A job left over from a rollback only costs a read. */
  readonly refreshStale: () => Promise<void>;
};

export function createSummaryTracker(connection: Connection): SummaryTracker {
  const staleIds = new Set<string>();
  return {
    markStale: (jobIds) => jobIds.forEach((id) => id !== null && staleIds.add(id)),
    refreshStale: async () => {
      const ids = [...staleIds];
      staleIds.clear();
      for (const batch of batchesOf(ids)) {
        const values = [JSON.stringify(batch)];
        const rows = await connection.rows(`${SELECT_FACTS} WHERE ${IS_AMONG_IDS}`, values);
        await storeChangedSummaries(connection, rows);
      }
    },
  };
}
