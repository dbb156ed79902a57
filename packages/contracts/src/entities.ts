import * as Record from "effect/Record";
import type * as Schema from "effect/Schema";

import { EditorDraft } from "./billing/editor-draft";
import { SERIES } from "./billing/numbering";
import { Invoice, Quote, QuoteRevision, type PricedDocument } from "./billing/records";
import { calculateTotals } from "./billing/totals";
import { Client } from "./clients/records";
import { CutList, CutPlan, Offcut } from "./cutting/records";
import { Image } from "./documents/branding";
import { Letterhead } from "./documents/letterhead";
import { Expense, ExpenseCategory } from "./expenses/records";
import { getFieldTypes, listLeafFields, type FieldTypes, type LeafField } from "./field-types";
import { Job } from "./jobs/records";
import { MAX_MONEY } from "./numbers";
import { Opening } from "./openings/records";
import { calculateOrderCost } from "./orders/costs";
import { Delivery, Order } from "./orders/records";
import { CreditNote, Payment } from "./payments/records";
import { JobPhoto } from "./photos/records";
import { Product } from "./products/records";
import { DeviceState, MAX_SEQUENCE, Settings } from "./settings/records";
import { Material, MaterialUsage, StockAdjustment } from "./stock/records";
import { calculateStockValue, calculateUsageCost } from "./stock/value";
import { Supplier } from "./suppliers/records";
import { Visit } from "./visits/records";

export type RecordSchema<Value = unknown> = Schema.ConstraintDecoder<Value> & {
  readonly fields: Schema.Struct.Fields;
};

type EntityOptions<Value> = {
  /** Fields, other than `id`, in which no two records have the same value. */
  readonly uniqueFields?: ReadonlyArray<keyof Value & string>;
  /** Whether the values that are calculated from the record can be stored. */
  readonly isWithinLimits?: (record: Value) => boolean;
};

type EntityDefinition<Value> = EntityOptions<Value> & {
  readonly schema: RecordSchema<Value>;
  readonly fields: FieldTypes;
  readonly leafFields: ReadonlyArray<LeafField>;
};

type BackupLists = {
  /** The key of the entity's list in `data.json`. */
  readonly listKey: string;
  /** The separate list that holds the records' `lines`. Each line names its record in `ownerField`. */
  readonly lineList?: { readonly key: string; readonly ownerField: string };
};

function defineEntity<Value>(
  schema: RecordSchema<Value>,
  options: EntityOptions<NoInfer<Value>> = {},
): EntityDefinition<Value> {
  const fields = getFieldTypes(schema.ast);
  return { ...options, schema, fields, leafFields: listLeafFields(fields) };
}

const defineListEntity = <Value>(
  schema: RecordSchema<Value>,
  options: EntityOptions<NoInfer<Value>> & BackupLists,
): EntityDefinition<Value> & BackupLists => ({ ...options, ...defineEntity(schema, options) });

function areTotalsWithinLimits(document: PricedDocument): boolean {
  const { subtotal, total } = calculateTotals(document);
  return Math.max(subtotal, total) <= MAX_MONEY;
}

/** Each entity comes after those that it references. */
const LIST_DEFINITIONS = {
  client: defineListEntity(Client, { listKey: "clients" }),
  job: defineListEntity(Job, { listKey: "jobs" }),
  visit: defineListEntity(Visit, { listKey: "visits" }),

  material: defineListEntity(Material, {
    listKey: "materials",
    isWithinLimits: (material) => calculateStockValue(material) <= MAX_MONEY,
  }),
  offcut: defineListEntity(Offcut, { listKey: "offcuts" }),
  cutPlan: defineListEntity(CutPlan, { listKey: "cutPlans" }),
  materialUsage: defineListEntity(MaterialUsage, {
    listKey: "materialUsages",
    isWithinLimits: (usage) => calculateUsageCost(usage) <= MAX_MONEY,
  }),
  cutList: defineListEntity(CutList, { listKey: "cutLists" }),
  stockAdjustment: defineListEntity(StockAdjustment, { listKey: "stockAdjustments" }),
  product: defineListEntity(Product, { listKey: "products" }),
  opening: defineListEntity(Opening, { listKey: "openings" }),
  jobPhoto: defineListEntity(JobPhoto, { listKey: "jobPhotos", uniqueFields: ["fileName"] }),
  expenseCategory: defineListEntity(ExpenseCategory, { listKey: "expenseCategories" }),
  expense: defineListEntity(Expense, { listKey: "expenses", uniqueFields: ["receiptFileName"] }),
  supplier: defineListEntity(Supplier, { listKey: "suppliers" }),
  order: defineListEntity(Order, {
    listKey: "orders",
    uniqueFields: ["number"],
    isWithinLimits: (order) => calculateOrderCost(order) <= MAX_MONEY,
  }),
  delivery: defineListEntity(Delivery, { listKey: "deliveries" }),
  image: defineListEntity(Image, { listKey: "images" }),
  letterhead: defineListEntity(Letterhead, { listKey: "letterheads" }),
  quote: defineListEntity(Quote, {
    listKey: "quotes",
    lineList: { key: "quoteLines", ownerField: "quoteId" },
    uniqueFields: ["number", "jobId"],
    isWithinLimits: areTotalsWithinLimits,
  }),
  quoteRevision: defineListEntity(QuoteRevision, { listKey: "quoteRevisions" }),
  invoice: defineListEntity(Invoice, {
    listKey: "invoices",
    lineList: { key: "invoiceLines", ownerField: "invoiceId" },
    uniqueFields: ["number"],
    isWithinLimits: areTotalsWithinLimits,
  }),
  payment: defineListEntity(Payment, { listKey: "payments" }),
  creditNote: defineListEntity(CreditNote, { listKey: "creditNotes", uniqueFields: ["number"] }),
};

const DEFINITIONS = {
  ...LIST_DEFINITIONS,
  settings: defineEntity(Settings, {
    isWithinLimits: (settings) =>
      Object.values(SERIES).every(({ next }) => settings[next] <= MAX_SEQUENCE),
  }),
  deviceState: defineEntity(DeviceState),
  editorDraft: defineEntity(EditorDraft),
};

export type Entity = keyof typeof DEFINITIONS;

/** An entity that a backup holds as a list. */
export type ListEntity = keyof typeof LIST_DEFINITIONS;

/** A quote or an invoice is one record, with its lines inside it. */
export type Records = { readonly [Kind in Entity]: (typeof DEFINITIONS)[Kind]["schema"]["Type"] };

export const ENTITY_DEFINITIONS: { readonly [Kind in Entity]: EntityDefinition<Records[Kind]> } =
  DEFINITIONS;
export const BACKUP_LISTS: { readonly [Kind in ListEntity]: BackupLists } = LIST_DEFINITIONS;

export const ENTITIES: ReadonlyArray<Entity> = Record.keys(DEFINITIONS);
export const LIST_ENTITIES: ReadonlyArray<ListEntity> = Record.keys(LIST_DEFINITIONS);
