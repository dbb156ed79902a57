import type { Invoice, InvoiceStatus } from "@panetally/contracts/billing/records";
import type { Month } from "@panetally/contracts/days";
import type { Money } from "@panetally/contracts/numbers";
import type { InvoiceFigures } from "@panetally/contracts/payments/ledger";
import type { Period } from "@panetally/contracts/reports/periods";
import { invoiceLines, invoices, IS_OVERPAID } from "@panetally/db/tables/billing";
import { jobs } from "@panetally/db/tables/jobs";
import { payments } from "@panetally/db/tables/payments";
import { and, desc, eq, getColumns, max, or, sql } from "drizzle-orm";
import * as Struct from "effect/Struct";

import type { PagedQuery, Query, Sql } from "../query";
import { withLines } from "../sqlite/lines";
import { getRecordColumns } from "../sqlite/tables";
import { IS_ISSUED, IS_OWED, matchClientWord, paidIn, selectClientName } from "./conditions";
import { contains, everyWord, exactSum, filterBy, hasId, inPeriod, onlyRow } from "./fragments";

const ROW_FIELDS = [
  "id",
  "number",
  "clientId",
  "status",
  "isDeposit",
  "isCancelled",
  "issueDate",
  "dueDate",
  "paidAt",
  "paidAmount",
] as const;

export type InvoiceRow = Pick<Invoice, (typeof ROW_FIELDS)[number]> & {
  readonly clientName: string;
  readonly total: Money;
  readonly balance: Money;
  /** Its payments less refunds in `InvoiceFilter.paidMonth`. */
  readonly monthRevenue?: Money;
};

export type InvoiceFilter = {
  readonly search?: string;
  /** `unpaid` is sent and overdue together. */
  readonly status?: InvoiceStatus | "unpaid" | "toRefund" | null;
  /** Only the invoices with a payment or a refund in this month. */
  readonly paidMonth?: Month | null;
  readonly clientId?: string | null;
  /** Only the invoices dated in this period. */
  readonly period?: Period | null;
};

const getRowColumns = () => ({
  ...Struct.pick(getColumns(invoices), [...ROW_FIELDS, "total", "balance"]),
  clientName: selectClientName(invoices),
});

// The plus keeps SQLite on the index that holds the searched text, and so out of the table.
const UNINDEXED_STATUS = sql`+${invoices.status}`;

function matchStatus({ search, status }: InvoiceFilter) {
  if (status === "unpaid") return IS_OWED;
  if (status === "toRefund") return IS_OVERPAID;
  return filterBy(search ? UNINDEXED_STATUS : invoices.status, status);
}

/** `word` is in the invoice's number, or finds its client or its job. */
const matchWord = (word: string) =>
  or(
    contains(invoices.searchText, word),
    matchClientWord(invoices, word),
    sql`${invoices.jobId} in (select ${jobs.id} from ${jobs} where ${contains(jobs.searchText, word)})`,
  );

const matchFilter = (filter: InvoiceFilter) =>
  and(
    matchStatus(filter),
    filter.period ? inPeriod(invoices.issueDate, filter.period) : undefined,
    filterBy(invoices.clientId, filter.clientId),
    everyWord(filter.search, matchWord),
  );

const selectByIssueDate = (db: Sql, filter: InvoiceFilter) =>
  db
    .select(getRowColumns())
    .from(invoices)
    .where(matchFilter(filter))
    .orderBy(desc(invoices.issueDate), desc(invoices.seq));

function selectPaidInMonth(db: Sql, filter: InvoiceFilter, month: Month) {
  const received = db
    .select({
      invoiceId: payments.invoiceId,
      revenue: exactSum(payments.revenue).as("month_revenue"),
      lastDay: max(payments.paidAt).as("last_day"),
    })
    .from(payments)
    .where(paidIn(month))
    .groupBy(payments.invoiceId)
    .as("received");
  return db
    .select({ ...getRowColumns(), monthRevenue: received.revenue })
    .from(received)
    .innerJoin(invoices, eq(invoices.id, received.invoiceId))
    .where(matchFilter(filter))
    .orderBy(desc(received.lastDay), desc(invoices.seq));
}

/** Newest first: by the day of issue, or by the day of the last payment for one month's payments. */
export const invoiceList: PagedQuery<InvoiceFilter, InvoiceRow> = {
  reads: ["invoice", "payment", "client", "job"],
  run: (db, { limit, offset, ...filter }) =>
    filter.paidMonth
      ? selectPaidInMonth(db, filter, filter.paidMonth).limit(limit).offset(offset)
      : selectByIssueDate(db, filter).limit(limit).offset(offset),
};

/** The revenue of `paidMonth`, or else what is to be refunded for the status `toRefund`, or else what is owed. */
export const invoicesTotal: Query<Pick<InvoiceFilter, "status" | "paidMonth">, Money> = {
  reads: ["invoice", "payment"],
  run: async (db, { status, paidMonth }) => {
    if (paidMonth) {
      const revenue = db.select({ total: exactSum(payments.revenue) }).from(payments);
      return (await onlyRow(revenue.where(paidIn(paidMonth)))).total;
    }
    const balances = db.select({ total: exactSum(invoices.balance) }).from(invoices);
    return Math.abs(
      (await onlyRow(balances.where(status === "toRefund" ? IS_OVERPAID : IS_OWED))).total,
    );
  },
};

/** The totals of the invoices that match, less their credit notes. Drafts count only under their own status. */
export const invoicedTotal: Query<Pick<InvoiceFilter, "status" | "period">, Money> = {
  reads: ["invoice"],
  run: async (db, filter) => {
    const sum = db
      .select({ total: exactSum(sql`${invoices.total} - ${invoices.creditedAmount}`) })
      .from(invoices);
    return (
      await onlyRow(sum.where(and(matchFilter(filter), filter.status ? undefined : IS_ISSUED)))
    ).total;
  },
};

/** A whole invoice with its stored figures. */
export type JobInvoice = Invoice & Pick<InvoiceFigures, "taxable" | "total" | "balance">;

/** Oldest first. */
export async function listJobInvoices(db: Sql, jobId: string): Promise<ReadonlyArray<JobInvoice>> {
  const rows = await db
    .select({
      ...getRecordColumns("invoice"),
      ...Struct.pick(getColumns(invoices), ["taxable", "total", "balance"]),
    })
    .from(invoices)
    .where(hasId(invoices.jobId, jobId))
    .orderBy(invoices.issueDate, invoices.seq);
  return withLines(db, invoiceLines, rows);
}
