import type { ClientId, CreditNoteId, InvoiceId, PaymentId } from "@panetally/contracts/ids";
import type { PaymentMethod } from "@panetally/contracts/payments/methods";
import type { CreditNote, CreditReason, Payment } from "@panetally/contracts/payments/records";
import { sql } from "drizzle-orm";
import { check, index, integer, snakeCase, text } from "drizzle-orm/sqlite-core";

import { identity } from "../columns";
import { invoices } from "./billing";
import { clients } from "./clients";
import { createFrozenColumns, IS_FROZEN } from "./letterheads";

const referenceInvoice = () =>
  text()
    .$type<InvoiceId>()
    .notNull()
    .references(() => invoices.id);

export const payments = snakeCase.table(
  "payments",
  {
    ...identity<PaymentId>(),
    invoiceId: referenceInvoice(),
    clientId: text()
      .$type<ClientId>()
      .notNull()
      .references(() => clients.id),
    kind: text().$type<Payment["kind"]>().notNull(),
    paidAt: text().notNull(),
    amount: integer().notNull(),
    /** `amount`, negated for a refund. */
    revenue: integer().notNull(),
    method: text().$type<PaymentMethod>().notNull(),
    createdAt: text().notNull(),
    note: text(),
    groups: text({ mode: "json" }).$type<Payment["groups"]>().notNull().default([]),
    /** The tax in `revenue`. */
    tax: integer().notNull().default(0),
    receiptSequence: integer(),
  },
  (payment) => [
    index("payments_by_invoice").on(payment.invoiceId, payment.seq, payment.revenue),
    index("payments_by_day").on(
      payment.paidAt,
      payment.seq,
      payment.revenue,
      payment.invoiceId,
      payment.clientId,
      payment.tax,
    ),
    index("payments_by_client").on(payment.clientId),
    check("payment_amount", sql`${payment.amount} > 0`),
  ],
);

export const creditNotes = snakeCase.table(
  "credit_notes",
  {
    ...identity<CreditNoteId>(),
    invoiceId: referenceInvoice(),
    number: text().notNull().unique(),
    issueDate: text().notNull(),
    reason: text().$type<CreditReason>().notNull(),
    amount: integer().notNull(),
    isVoid: integer({ mode: "boolean" }).notNull(),
    createdAt: text().notNull(),
    groups: text({ mode: "json" }).$type<CreditNote["groups"]>().notNull(),
    note: text(),
    ...createFrozenColumns(),
    /** The tax in `amount`. */
    tax: integer().notNull().default(0),
  },
  (creditNote) => [
    index("credit_notes_by_invoice").on(creditNote.invoiceId),
    index("credit_notes_by_day").on(creditNote.issueDate),
    index("credit_notes_by_letterhead").on(creditNote.letterheadId).where(IS_FROZEN),
    check("credit_note_amount", sql`${creditNote.amount} > 0`),
  ],
);
