import type { Invoice, Quote } from "@panetally/contracts/billing/records";
import { calculateTotals } from "@panetally/contracts/billing/totals";
import { countWholeStock } from "@panetally/contracts/cutting/plans";
import type { Entity, Records } from "@panetally/contracts/entities";
import { getJobCost } from "@panetally/contracts/jobs/costs";
import { getCompletedDay, getReportDay } from "@panetally/contracts/jobs/report-day";
import { calculateOrderCost } from "@panetally/contracts/orders/costs";
import { listMaterialIds } from "@panetally/contracts/orders/items";
import { getOrderProgress } from "@panetally/contracts/orders/progress";
import { calculateInvoiceFigures, getRevenue } from "@panetally/contracts/payments/ledger";
import { calculateStockValue, isLow } from "@panetally/contracts/stock/value";
import { sumTaxes } from "@panetally/contracts/tax/groups";
import {
  invoiceLines,
  invoices,
  quoteLines,
  quoteRevisions,
  quotes,
  type LineTable,
} from "@panetally/db/tables/billing";
import { clients } from "@panetally/db/tables/clients";
import { cutLists, cutPlans, offcuts } from "@panetally/db/tables/cutting";
import { editorDrafts } from "@panetally/db/tables/editor-drafts";
import { expenseCategories, expenses } from "@panetally/db/tables/expenses";
import { jobs } from "@panetally/db/tables/jobs";
import { images, letterheads } from "@panetally/db/tables/letterheads";
import { materials } from "@panetally/db/tables/materials";
import { openings } from "@panetally/db/tables/openings";
import { deliveries, orders, suppliers } from "@panetally/db/tables/orders";
import { creditNotes, payments } from "@panetally/db/tables/payments";
import { jobPhotos } from "@panetally/db/tables/photos";
import { products } from "@panetally/db/tables/products";
import { deviceState, settings } from "@panetally/db/tables/settings";
import { materialUsages, stockAdjustments } from "@panetally/db/tables/stock";
import { visits } from "@panetally/db/tables/visits";
import { getColumns } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import { memoize } from "effect/Function";
import * as Struct from "effect/Struct";

import { SEARCH_COLUMNS } from "./search-columns";

/** A record field that has no column in its table fails the type check here. */
const TABLES = {
  settings,
  deviceState,
  client: clients,
  job: jobs,
  visit: visits,
  jobPhoto: jobPhotos,
  material: materials,
  offcut: offcuts,
  cutPlan: cutPlans,
  materialUsage: materialUsages,
  cutList: cutLists,
  stockAdjustment: stockAdjustments,
  product: products,
  opening: openings,
  expenseCategory: expenseCategories,
  expense: expenses,
  supplier: suppliers,
  order: orders,
  delivery: deliveries,
  image: images,
  letterhead: letterheads,
  quote: quotes,
  quoteRevision: quoteRevisions,
  invoice: invoices,
  payment: payments,
  creditNote: creditNotes,
  editorDraft: editorDrafts,
} as const satisfies { [Kind in Entity]: { $inferSelect: Omit<Records[Kind], "lines"> } };
type Tables = typeof TABLES;

type Row<Kind extends Entity> = Tables[Kind]["$inferSelect"];

/** Columns that follow from a record together with others, and are written just before the commit. */
const SUMMARY_COLUMNS = { job: ["stage", "price", "unbilled", "profit", "isAgreed"] } as const;

type SummaryColumn<Kind extends Entity> = Kind extends keyof typeof SUMMARY_COLUMNS
  ? (typeof SUMMARY_COLUMNS)[Kind][number]
  : never;

export function getSummaryColumns(entity: Entity): ReadonlyArray<string> {
  const columns: Partial<Record<Entity, ReadonlyArray<string>>> = SUMMARY_COLUMNS;
  return columns[entity] ?? [];
}

type DerivedColumn<Kind extends Entity> = Exclude<
  keyof Row<Kind>,
  keyof Records[Kind] | "seq" | SummaryColumn<Kind>
>;

/** A column that is neither a record field nor calculated here fails the type check. */
type DerivedColumns = {
  readonly [Kind in Entity as [DerivedColumn<Kind>] extends [never] ? never : Kind]: {
    readonly [Column in DerivedColumn<Kind>]: (record: Records[Kind]) => Row<Kind>[Column];
  };
};

// A document's columns share one calculation.
const getInvoiceFigures = memoize((invoice: Invoice) => calculateInvoiceFigures(invoice));
const getQuoteTotals = memoize((quote: Quote) => calculateTotals(quote));

/** The rules' results are stored, so that SQL can filter and sum without repeating a rule. */
const DERIVED_COLUMNS: DerivedColumns = {
  client: SEARCH_COLUMNS.client,
  job: {
    ...SEARCH_COLUMNS.job,
    reportDay: getReportDay,
    completedDay: getCompletedDay,
    cost: getJobCost,
  },
  material: { ...SEARCH_COLUMNS.material, value: calculateStockValue, isLow },
  cutPlan: { wholeCount: countWholeStock },
  product: SEARCH_COLUMNS.product,
  supplier: SEARCH_COLUMNS.supplier,
  order: {
    ...SEARCH_COLUMNS.document,
    progress: getOrderProgress,
    cost: calculateOrderCost,
    materialIds: listMaterialIds,
  },
  quote: {
    taxable: (quote) => getQuoteTotals(quote).taxable,
    total: (quote) => getQuoteTotals(quote).total,
    ...SEARCH_COLUMNS.document,
  },
  invoice: {
    taxable: (invoice) => getInvoiceFigures(invoice).taxable,
    total: (invoice) => getInvoiceFigures(invoice).total,
    balance: (invoice) => getInvoiceFigures(invoice).balance,
    groups: (invoice) => getInvoiceFigures(invoice).groups,
    taxReceived: (invoice) => getInvoiceFigures(invoice).taxReceived,
    ...SEARCH_COLUMNS.document,
  },
  payment: { revenue: getRevenue, tax: ({ groups }) => sumTaxes(groups) },
  creditNote: { tax: ({ groups }) => sumTaxes(groups) },
};

type ColumnCalculators<Kind extends Entity> = Readonly<
  Record<string, (record: Records[Kind]) => unknown>
>;

export function getDerivedColumns<Kind extends Entity>(entity: Kind): ColumnCalculators<Kind> {
  const calculators: { readonly [Key in Entity]?: ColumnCalculators<Key> } = DERIVED_COLUMNS;
  return calculators[entity] ?? {};
}

export const getTable = <Kind extends Entity>(entity: Kind): Tables[Kind] => TABLES[entity];

export type DocumentTables = {
  readonly documents: Tables["quote" | "invoice"];
  readonly lines: LineTable;
};

export const DOCUMENT_TABLES: Readonly<Partial<Record<Entity, DocumentTables>>> = {
  invoice: { documents: invoices, lines: invoiceLines },
  quote: { documents: quotes, lines: quoteLines },
};

type RecordColumns<Kind extends Entity> = Omit<
  Tables[Kind]["_"]["columns"],
  DerivedColumn<Kind> | "seq" | SummaryColumn<Kind>
>;

/** Selecting these gives the record as it was saved, except for a document's lines. */
export function getRecordColumns<Kind extends Entity>(entity: Kind): RecordColumns<Kind> {
  const storageColumns = [
    "seq",
    ...getSummaryColumns(entity),
    ...Object.keys(getDerivedColumns(entity)),
  ];
  return Struct.omit(
    getColumns<SQLiteTable>(getTable(entity)),
    storageColumns,
  ) as RecordColumns<Kind>;
}
