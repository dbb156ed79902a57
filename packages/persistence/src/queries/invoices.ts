import type { Invoice, InvoiceStatus } from "@panetally/contracts/billing/records";
import type { Month } from "@panetally/contracts/days";
import type { Money } from "@panetally/contracts/numbers";
import { invoices } from "@panetally/db/tables/billing";
import { and, desc, getColumns, sql } from "drizzle-orm";
import * as Struct from "effect/Struct";

import type { PagedQuery, Query, Sql } from "../query";
import { clientNameOf, foundWithClient, IS_OWED, paidIn } from "./conditions";
import { exactSum, filterBy, hasId, onlyRow } from "./fragments";

const ROW_FIELDS = [
  "id",
  "number",
  "clientId",
  "status",
  "isDeposit",
  "issueDate",
  "dueDate",
  "paidAt",
  "lastPaidAt",
] as const;

export type InvoiceRow = Pick<Invoice, (typeof ROW_FIELDS)[number]> & {
  readonly clientName: string;
  /** After discount and before tax. */
  readonly taxable: Money;
  readonly total: Money;
};

export type InvoiceFilter = {
  readonly search?: string;
  /** `unpaid` is sent and overdue together. */
  readonly status?: InvoiceStatus | "unpaid" | null;
  readonly paidMonth?: Month | null;
  readonly clientId?: string | null;
};

const invoiceRows = (db: Sql) =>
  db
    .select({
      ...Struct.pick(getColumns(invoices), [...ROW_FIELDS, "taxable", "total"]),
      clientName: clientNameOf(invoices),
    })
    .from(invoices);

// The plus keeps SQLite on the index that holds the searched text, and so out of the table.
const UNINDEXED_STATUS = sql`+${invoices.status}`;

const passing = ({ search, status, paidMonth, clientId }: InvoiceFilter) =>
  and(
    status === "unpaid" ? IS_OWED : filterBy(search ? UNINDEXED_STATUS : invoices.status, status),
    paidMonth ? paidIn(paidMonth) : undefined,
    filterBy(invoices.clientId, clientId),
    foundWithClient(invoices, search),
  );

/** Newest first: by the day of issue, or by the day of payment for one month's payments. */
export const invoiceList: PagedQuery<InvoiceFilter, InvoiceRow> = {
  reads: ["invoice", "client"],
  run: (db, { limit, offset, ...filter }) =>
    invoiceRows(db)
      .where(passing(filter))
      .orderBy(desc(filter.paidMonth ? invoices.paidAt : invoices.issueDate), desc(invoices.seq))
      .limit(limit)
      .offset(offset),
};

export const invoicesTotal: Query<Pick<InvoiceFilter, "status" | "paidMonth">, Money> = {
  reads: ["invoice"],
  run: async (db, filter) => {
    const sum = db.select({ total: exactSum(invoices.total) }).from(invoices);
    return (await onlyRow(sum.where(passing(filter)))).total;
  },
};

/** Oldest first. */
export const invoicesOfJob = (db: Sql, jobId: string): Promise<ReadonlyArray<InvoiceRow>> =>
  invoiceRows(db).where(hasId(invoices.jobId, jobId)).orderBy(invoices.issueDate, invoices.seq);
