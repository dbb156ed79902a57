import type { Entity } from "@panetally/contracts/entities";
import {
  invoiceLines,
  invoices,
  quoteLines,
  quotes,
  type LineTable,
} from "@panetally/db/tables/billing";
import { clients } from "@panetally/db/tables/clients";
import { expenseCategories, expenses } from "@panetally/db/tables/expenses";
import { jobPhotos, jobs } from "@panetally/db/tables/jobs";
import { deviceState, settings } from "@panetally/db/tables/settings";
import { materials, materialUsages, stockAdjustments } from "@panetally/db/tables/stock";
import { getColumns } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import * as Struct from "effect/Struct";

export const TABLES = {
  settings,
  deviceState,
  client: clients,
  job: jobs,
  jobPhoto: jobPhotos,
  material: materials,
  materialUsage: materialUsages,
  stockAdjustment: stockAdjustments,
  expenseCategory: expenseCategories,
  expense: expenses,
  quote: quotes,
  invoice: invoices,
} as const satisfies Record<Entity, SQLiteTable>;
export type Tables = typeof TABLES;

export type DocumentTables = {
  readonly heads: Tables["quote" | "invoice"];
  readonly lines: LineTable;
};

export const DOCUMENT_TABLES: Readonly<Partial<Record<Entity, DocumentTables>>> = {
  invoice: { heads: invoices, lines: invoiceLines },
  quote: { heads: quotes, lines: quoteLines },
};

const STORAGE_ONLY = [
  "seq",
  "sortText",
  "searchText",
  "phoneDigits",
  "reportDay",
  "value",
  "isLow",
  "taxable",
  "total",
  "documentId",
  "position",
] as const;

type RecordColumns<Table extends SQLiteTable> = Omit<
  Table["_"]["columns"],
  (typeof STORAGE_ONLY)[number]
>;

/** Selecting these gives the record as it was saved, but for a document's lines. */
export const recordColumns = <Table extends SQLiteTable>(table: Table): RecordColumns<Table> =>
  Struct.omit(getColumns<SQLiteTable>(table), STORAGE_ONLY) as RecordColumns<Table>;
