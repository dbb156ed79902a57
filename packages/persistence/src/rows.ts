import type { PricedDocument } from "@panetally/contracts/billing/records";
import { totalsOf } from "@panetally/contracts/billing/totals";
import type { Entity, Records } from "@panetally/contracts/entities";
import { NumberTaken, OverLimit } from "@panetally/contracts/errors";
import { reportDayOf } from "@panetally/contracts/jobs/report-day";
import { MAX_MONEY, MAX_QUANTITY, type Money } from "@panetally/contracts/numbers";
import { bareDigits, fold } from "@panetally/contracts/search";
import { MAX_SEQUENCE } from "@panetally/contracts/settings/records";
import { costOf, isLow, valueOf } from "@panetally/contracts/stock/value";
import type { LineTable } from "@panetally/db/tables/billing";
import * as Effect from "effect/Effect";

import type { Tables } from "./sqlite/tables";

/** The columns that a table has beyond its record's fields, and whether every figure fits. */
type Derived<Kind extends Entity> = {
  readonly columns: Omit<Tables[Kind]["$inferSelect"], keyof Records[Kind] | "seq">;
  readonly fits: boolean;
};

const NOTHING = { columns: {}, fits: true };

const storable = (...amounts: ReadonlyArray<Money>): boolean =>
  amounts.every((amount) => amount <= MAX_MONEY);

const priced = (document: PricedDocument): Derived<"quote"> => {
  const { subtotal, taxable, total } = totalsOf(document);
  const prices = document.lines.map((line) => line.unitPrice);
  return {
    columns: { taxable, total },
    fits: storable(subtotal, total, document.discountValue, ...prices),
  };
};

const DERIVE: { readonly [Kind in Entity]: (record: Records[Kind]) => Derived<Kind> } = {
  settings: (settings) => ({
    columns: {},
    fits: Math.max(settings.nextInvoiceSeq, settings.nextQuoteSeq) <= MAX_SEQUENCE,
  }),
  deviceState: () => NOTHING,
  client: ({ name, phone, email }) => ({
    columns: {
      sortText: fold(name),
      searchText: fold([name, phone, email].join(" ")),
      phoneDigits: bareDigits(phone ?? ""),
    },
    fits: true,
  }),
  job: (job) => ({
    columns: { searchText: fold(job.title), reportDay: reportDayOf(job) },
    fits: storable(job.estimatedCost, job.actualCost ?? 0),
  }),
  jobPhoto: () => NOTHING,
  material: (material) => {
    const value = valueOf(material);
    return {
      columns: { searchText: fold(material.name), value, isLow: isLow(material) },
      fits: storable(value, material.unitCost) && material.quantity <= MAX_QUANTITY,
    };
  },
  materialUsage: (usage) => ({ columns: {}, fits: storable(costOf(usage), usage.unitCostAtUse) }),
  stockAdjustment: ({ delta }) => ({ columns: {}, fits: Math.abs(delta) <= MAX_QUANTITY }),
  expenseCategory: () => NOTHING,
  expense: ({ amount }) => ({ columns: {}, fits: storable(amount) }),
  quote: priced,
  invoice: (invoice) => {
    const { columns, fits } = priced(invoice);
    return { columns: { ...columns, searchText: fold(invoice.number) }, fits };
  },
};

export const withinLimits = <Kind extends Entity>(entity: Kind, record: Records[Kind]): boolean =>
  DERIVE[entity](record).fits;

/** The one way in: each record with what the pure rules work out from it, for SQL to use. */
export const rowsOf = <Kind extends Entity>(
  entity: Kind,
  records: ReadonlyArray<Records[Kind]>,
): Effect.Effect<ReadonlyArray<Records[Kind] & Derived<Kind>["columns"]>, OverLimit> =>
  Effect.forEach(records, (record) => {
    const { columns, fits } = DERIVE[entity](record);
    return fits
      ? Effect.succeed({ ...record, ...columns })
      : Effect.fail(new OverLimit({ entity }));
  });

export type SavedDocument = Records["quote" | "invoice"];

export const documentsAmong = (
  records: ReadonlyArray<Records[Entity]>,
): ReadonlyArray<SavedDocument> => records.filter((record) => "lines" in record);

export const lineRowsOf = (document: SavedDocument): ReadonlyArray<LineTable["$inferInsert"]> =>
  document.lines.map((line, position) => ({
    ...line,
    documentId: document.id,
    position,
    searchText: fold(line.description),
  }));

/** Fails where two different documents among these carry one number. */
export const requireOwnNumbers = (
  documents: ReadonlyArray<{ readonly id: string; readonly number: string }>,
): Effect.Effect<void, NumberTaken> => {
  const holders = new Map(documents.map(({ id, number }) => [number, id]));
  const clash = documents.find(({ id, number }) => holders.get(number) !== id);
  return clash === undefined ? Effect.void : Effect.fail(new NumberTaken({ number: clash.number }));
};
