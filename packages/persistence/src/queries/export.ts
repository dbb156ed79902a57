import type { Client } from "@panetally/contracts/clients/records";
import type { Day } from "@panetally/contracts/days";
import type { CreditNote, Payment } from "@panetally/contracts/payments/records";
import type { Period } from "@panetally/contracts/reports/periods";
import type { Material } from "@panetally/contracts/stock/records";
import { invoiceLines, invoices } from "@panetally/db/tables/billing";
import { clients } from "@panetally/db/tables/clients";
import { expenses } from "@panetally/db/tables/expenses";
import { jobs } from "@panetally/db/tables/jobs";
import { materials } from "@panetally/db/tables/materials";
import { creditNotes, payments } from "@panetally/db/tables/payments";
import { and, eq, getColumnTable, isNotNull, isNull, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { FileLocation } from "../file-store";
import type { Query } from "../query";
import { withLines } from "../sqlite/lines";
import { getRecordColumns } from "../sqlite/tables";
import { selectClientName, IS_ISSUED } from "./conditions";
import { expenseList, listExpenses, type ExpenseRow } from "./expenses";
import { inPeriod } from "./fragments";
import type { JobInvoice } from "./invoices";
import { PHOTO_DIRECTORY } from "./photos";

/** The `seq` of every record to export, in the order of the export's rows. */
export type ExportKeys = Readonly<
  Record<
    "invoices" | "payments" | "creditNotes" | "expenses" | "clients" | "materials",
    ReadonlyArray<number>
  >
>;

/** Reads the records with the given `seq` values, in the order of `ExportKeys`. */
export type ExportQuery<Row> = Query<ReadonlyArray<number>, ReadonlyArray<Row>>;

const matchKeys = (seq: SQLiteColumn, keys: ReadonlyArray<number>): SQL =>
  sql`${seq} in (select value from json_each(${JSON.stringify(keys)}))`;

/** The client's name as the invoice prints it. */
const BILLED_NAME = sql<string>`coalesce(${invoices.issuedTo} ->> 'name', ${selectClientName(invoices)})`;

/** Clients and materials are those of today, whatever the period. */
export const exportKeys: Query<Period, ExportKeys> = {
  reads: ["invoice", "payment", "creditNote", "expense", "client", "material"],
  run: async (db, period) => {
    const listKeys = async (order: SQLiteColumn, condition: SQL = sql`true`) =>
      (
        await db.values<[number]>(
          sql`select seq from ${getColumnTable(order)} where ${condition} order by ${order}, seq`,
        )
      ).flat();
    return {
      invoices: await listKeys(
        invoices.issueDate,
        and(IS_ISSUED, inPeriod(invoices.issueDate, period)),
      ),
      payments: await listKeys(payments.paidAt, inPeriod(payments.paidAt, period)),
      creditNotes: await listKeys(creditNotes.issueDate, inPeriod(creditNotes.issueDate, period)),
      expenses: await listKeys(expenses.date, inPeriod(expenses.date, period)),
      clients: await listKeys(clients.sortText),
      materials: await listKeys(materials.sortText, isNull(materials.archivedAt)),
    };
  },
};

export type ExportedInvoice = JobInvoice & {
  readonly clientName: string;
  readonly jobTitle: string | null;
};

export const exportedInvoices: ExportQuery<ExportedInvoice> = {
  reads: ["invoice", "client", "job"],
  run: async (db, keys) => {
    const { taxable, total, balance } = invoices;
    const rows = await db
      .select({
        ...getRecordColumns("invoice"),
        taxable,
        total,
        balance,
        clientName: BILLED_NAME,
        jobTitle: jobs.title,
      })
      .from(invoices)
      .leftJoin(jobs, eq(jobs.id, invoices.jobId))
      .where(matchKeys(invoices.seq, keys))
      .orderBy(invoices.issueDate, invoices.seq);
    return withLines(db, invoiceLines, rows);
  },
};

export type InvoiceLabels = { readonly invoiceNumber: string; readonly clientName: string };

export const exportedPayments: ExportQuery<Payment & InvoiceLabels> = {
  reads: ["payment", "invoice", "client"],
  run: (db, keys) =>
    db
      .select({
        ...getRecordColumns("payment"),
        invoiceNumber: invoices.number,
        clientName: BILLED_NAME,
      })
      .from(payments)
      .innerJoin(invoices, eq(invoices.id, payments.invoiceId))
      .where(matchKeys(payments.seq, keys))
      .orderBy(payments.paidAt, payments.seq),
};

export const exportedCreditNotes: ExportQuery<CreditNote & InvoiceLabels> = {
  reads: ["creditNote", "invoice", "client"],
  run: (db, keys) =>
    db
      .select({
        ...getRecordColumns("creditNote"),
        invoiceNumber: invoices.number,
        clientName: BILLED_NAME,
      })
      .from(creditNotes)
      .innerJoin(invoices, eq(invoices.id, creditNotes.invoiceId))
      .where(matchKeys(creditNotes.seq, keys))
      .orderBy(creditNotes.issueDate, creditNotes.seq),
};

export const exportedExpenses: ExportQuery<ExpenseRow> = {
  reads: expenseList.reads,
  run: (db, keys) => listExpenses(db, matchKeys(expenses.seq, keys)),
};

export const exportedClients: ExportQuery<Client> = {
  reads: ["client"],
  run: (db, keys) =>
    db
      .select(getRecordColumns("client"))
      .from(clients)
      .where(matchKeys(clients.seq, keys))
      .orderBy(clients.sortText, clients.seq),
};

export const exportedMaterials: ExportQuery<Material> = {
  reads: ["material"],
  run: (db, keys) =>
    db
      .select(getRecordColumns("material"))
      .from(materials)
      .where(matchKeys(materials.seq, keys))
      .orderBy(materials.sortText, materials.seq),
};

/** The receipt photos of the expenses in a period, oldest first. */
export const periodReceipts: Query<Period, ReadonlyArray<FileLocation & { readonly date: Day }>> = {
  reads: ["expense"],
  run: (db, period) =>
    db
      .select({
        directory: PHOTO_DIRECTORY,
        name: sql<string>`${expenses.receiptFileName}`,
        date: expenses.date,
      })
      .from(expenses)
      .where(and(isNotNull(expenses.receiptFileName), inPeriod(expenses.date, period)))
      .orderBy(expenses.date, expenses.seq),
};
