import type {
  Deduction,
  DiscountType,
  InvoiceStatus,
  Line,
  QuoteRevision,
  QuoteStatus,
} from "@panetally/contracts/billing/records";
import type { DocumentExtras } from "@panetally/contracts/documents/extras";
import type { Signature } from "@panetally/contracts/documents/signature";
import type {
  ClientId,
  InvoiceId,
  JobId,
  LineId,
  QuoteId,
  QuoteRevisionId,
} from "@panetally/contracts/ids";
import type { PaymentMethod } from "@panetally/contracts/payments/methods";
import type { Sizes } from "@panetally/contracts/stock/records";
import type { Tax, TaxGroup } from "@panetally/contracts/tax/records";
import { sql, type SQL } from "drizzle-orm";
import {
  check,
  index,
  integer,
  snakeCase,
  text,
  uniqueIndex,
  type SQLiteColumn,
} from "drizzle-orm/sqlite-core";

import { createFlagColumn, identity, notNegative } from "../columns";
import { clients } from "./clients";
import { jobs } from "./jobs";
import { createFrozenColumns, IS_FROZEN } from "./letterheads";

const pricedDocument = () => ({
  number: text().notNull().unique(),
  issueDate: text().notNull(),
  discountType: text().$type<DiscountType>().notNull(),
  discountValue: integer().notNull(),
  taxPercent: integer().notNull(),
  /** After discount and before tax. */
  taxable: integer().notNull(),
  total: integer().notNull(),
  note: text(),
  isIssueDateFixed: createFlagColumn(),
  pricesIncludeTax: createFlagColumn(),
  taxParts: text({ mode: "json" }).$type<Tax>(),
  workDate: text(),
  reference: text(),
  extraFields: text({ mode: "json" }).$type<DocumentExtras["extraFields"]>().notNull().default([]),
  photos: text({ mode: "json" }).$type<DocumentExtras["photos"]>().notNull().default([]),
  ...createFrozenColumns(),
});

export const quotes = snakeCase.table(
  "quotes",
  {
    ...identity<QuoteId>(),
    jobId: text()
      .$type<JobId>()
      .notNull()
      .unique()
      .references(() => jobs.id),
    status: text().$type<QuoteStatus>().notNull(),
    validUntil: text().notNull(),
    ...pricedDocument(),
    revision: integer().notNull().default(1),
    /** The folded number. */
    searchText: text().notNull().default(""),
    signature: text({ mode: "json" }).$type<Signature>(),
  },
  (quote) => [
    index("quotes_by_age").on(quote.issueDate, quote.seq, quote.searchText, quote.jobId),
    index("quotes_by_status").on(quote.status, quote.issueDate, quote.seq, quote.total),
    index("quotes_by_letterhead").on(quote.letterheadId).where(IS_FROZEN),
    check("quote_figures", notNegative(quote.discountValue, quote.taxPercent, quote.total)),
    check("quote_dates", sql`${quote.validUntil} >= ${quote.issueDate}`),
  ],
);

export const quoteRevisions = snakeCase.table(
  "quote_revisions",
  {
    ...identity<QuoteRevisionId>(),
    quoteId: text()
      .$type<QuoteId>()
      .notNull()
      .references(() => quotes.id),
    number: text().notNull(),
    content: text({ mode: "json" }).$type<QuoteRevision["content"]>().notNull(),
  },
  (revision) => [index("quote_revisions_by_quote").on(revision.quoteId)],
);

/** SQLite uses a partial index only for a query that has its very condition, with no bound value. */
export const IS_OVERPAID: SQL = sql`balance < 0`;

/** An issued invoice for 0 has no payment, so its tax counts as received on its issue day. */
export const IS_ISSUED_FOR_ZERO: SQL = sql`total = 0 and status <> 'draft'`;

export const invoices = snakeCase.table(
  "invoices",
  {
    ...identity<InvoiceId>(),
    clientId: text()
      .$type<ClientId>()
      .notNull()
      .references(() => clients.id),
    jobId: text()
      .$type<JobId>()
      .references(() => jobs.id),
    /** The folded number. */
    searchText: text().notNull(),
    status: text().$type<InvoiceStatus>().notNull(),
    isDeposit: integer({ mode: "boolean" }).notNull(),
    dueDate: text().notNull(),
    paidAt: text(),
    lastPaidAt: text(),
    ...pricedDocument(),

    isFinal: createFlagColumn(),
    isQuoteShare: createFlagColumn(),
    isQuoteChanged: createFlagColumn(),
    isCancelled: createFlagColumn(),
    paidAmount: integer().notNull().default(0),
    creditedAmount: integer().notNull().default(0),
    creditedGroups: text({ mode: "json" }).$type<ReadonlyArray<TaxGroup>>().notNull().default([]),
    /** Negative if the invoice is overpaid. */
    balance: integer().notNull().default(0),
    lastPaymentMethod: text().$type<PaymentMethod>(),
    deductions: text({ mode: "json" }).$type<ReadonlyArray<Deduction>>().notNull().default([]),
    /** The bases and taxes that it bills after its deductions. */
    groups: text({ mode: "json" }).$type<ReadonlyArray<TaxGroup>>().notNull().default([]),
    /** The tax in `paidAmount`. */
    taxReceived: integer().notNull().default(0),
  },
  (invoice) => [
    index("invoices_by_age").on(
      invoice.issueDate,
      invoice.seq,
      invoice.searchText,
      invoice.clientId,
      invoice.status,
      invoice.jobId,
    ),
    // The narrowest that starts with the status, so that SQLite takes it for the unpaid list too.
    index("invoices_by_status").on(invoice.status, invoice.issueDate),
    index("invoices_by_due_date").on(invoice.status, invoice.dueDate, invoice.balance),
    index("invoices_by_client").on(invoice.clientId, invoice.issueDate),
    index("invoices_by_client_and_status").on(
      invoice.clientId,
      invoice.status,
      invoice.issueDate,
      invoice.seq,
      invoice.balance,
      invoice.paidAmount,
    ),
    index("invoices_by_job").on(
      invoice.jobId,
      invoice.issueDate,
      invoice.seq,
      invoice.paidAmount,
      invoice.taxReceived,
    ),
    index("zero_invoices").on(invoice.issueDate).where(IS_ISSUED_FOR_ZERO),
    index("overpaid_invoices")
      .on(invoice.issueDate, invoice.seq, invoice.balance)
      .where(IS_OVERPAID),
    index("invoices_by_letterhead").on(invoice.letterheadId).where(IS_FROZEN),
    check("invoice_figures", notNegative(invoice.discountValue, invoice.taxPercent, invoice.total)),
    check("invoice_dates", sql`${invoice.dueDate} >= ${invoice.issueDate}`),
    check(
      "invoice_paid_on_a_day",
      sql`${invoice.status} <> 'paid' or ${invoice.paidAt} is not null`,
    ),
  ],
);

const linesOf = (name: string, documentId: SQLiteColumn) =>
  snakeCase.table(
    name,
    {
      seq: integer().primaryKey(),
      id: text().$type<LineId>().notNull(),
      documentId: text()
        .notNull()
        .references(() => documentId, { onDelete: "cascade" }),
      position: integer().notNull(),
      quantity: integer().notNull(),
      unit: text(),
      unitPrice: integer().notNull(),
      description: text().notNull(),
      /** The folded description. */
      searchText: text().notNull(),
      sizes: text({ mode: "json" }).$type<Sizes>(),
      taxParts: text({ mode: "json" }).$type<Tax>(),
      option: text().$type<Line["option"]>(),
      code: text(),
    },
    (line) => [
      uniqueIndex(`${name}_by_document`).on(line.documentId, line.position),
      // A fifth of the table's size, for a search that has to pass over every line.
      index(`${name}_by_age`).on(line.seq, line.searchText),
      check(`${name}_figures`, sql`${line.quantity} > 0 and ${line.unitPrice} >= 0`),
    ],
  );

export const quoteLines = linesOf("quote_lines", quotes.id);
export const invoiceLines = linesOf("invoice_lines", invoices.id);
export type LineTable = typeof invoiceLines;
