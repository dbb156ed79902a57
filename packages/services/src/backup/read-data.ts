import { BackupFaulty, BackupRefused } from "@panetally/contracts/backup/errors";
import type { Fields } from "@panetally/contracts/backup/fields";
import {
  LINE_LISTS,
  LIST_KEYS,
  SCHEMA_VERSION,
  type BusinessRecords,
} from "@panetally/contracts/backup/format";
import { readRecord, type RecordRules } from "@panetally/contracts/backup/read-record";
import { Invoice, Line, MAX_LINES, Quote } from "@panetally/contracts/billing/records";
import { Client } from "@panetally/contracts/clients/records";
import { Timestamp } from "@panetally/contracts/day-schemas";
import { Expense, ExpenseCategory } from "@panetally/contracts/expenses/records";
import { Job } from "@panetally/contracts/jobs/records";
import { sumOf } from "@panetally/contracts/numbers";
import { JobPhoto } from "@panetally/contracts/photos/records";
import { Settings } from "@panetally/contracts/settings/records";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import { Material, MaterialUsage, StockAdjustment } from "@panetally/contracts/stock/records";
import type { SavedDocument } from "@panetally/persistence/rows";
import * as Effect from "effect/Effect";
import { isObject } from "effect/Predicate";
import * as Schema from "effect/Schema";

import type { Action } from "../action";
import { firstCategories } from "../expenses/categories";
import { requireUnique } from "./check-lists";
import { RECORDS_PER_STEP, type Pace } from "./pace";

const Head = Schema.Struct({
  schemaVersion: Schema.Literal(SCHEMA_VERSION),
  exportedAt: Timestamp,
});

// These belong to the format, and stay as they are whatever a new install starts with.
const DEFAULTS: Fields = {
  currencyDecimals: 2,
  quotePrefix: "QUO-",
  nextQuoteSeq: 1,
  highestSeq: {},
  paymentTermsDays: 14,
  business: {},
  isDeposit: false,
  lines: [],
};

const read = <Value>(rules: RecordRules<Value>, written: unknown, place: string) =>
  Effect.fromResult(readRecord(rules, written, place, DEFAULTS));

const listsIn = (file: Fields, pace: Pace) => {
  const total = sumOf(Object.values(file).map((list) => (Array.isArray(list) ? list.length : 0)));
  let done = 0;

  const list = Effect.fnUntraced(function* <Value>(key: string, rules: RecordRules<Value>) {
    const written = file[key];
    if (!Array.isArray(written)) {
      return yield* new BackupFaulty({ fault: "missingList", place: key });
    }
    const records: Array<Value> = [];
    for (const item of written) {
      records.push(yield* read(rules, item, `${key}[${records.length}]`));
      if (++done % RECORDS_PER_STEP === 0) yield* pace.reach(done / total);
    }
    return records;
  });

  const documents = Effect.fnUntraced(function* <Document extends SavedDocument>(
    entity: keyof typeof LINE_LISTS,
    rules: RecordRules<Document>,
  ) {
    const { key, owner } = LINE_LISTS[entity];
    const heads = yield* list(LIST_KEYS[entity], rules);
    yield* requireUnique(LIST_KEYS[entity], heads, "id");
    const lines = yield* list(key, Line);
    yield* requireUnique(key, lines, "id");

    const whole = heads.map((head) => ({ ...head, lines: Array.of<Line>() }));
    const linesOf = new Map<unknown, Array<Line>>(whole.map(({ id, lines }) => [id, lines]));
    const written = file[key] as ReadonlyArray<Fields>;
    for (const [index, line] of lines.entries()) {
      const count = linesOf.get(written[index]?.[owner])?.push(line);
      if (count === undefined || count > MAX_LINES) {
        const fault = count === undefined ? "brokenReference" : "outOfRange";
        return yield* new BackupFaulty({ fault, place: `${key}[${index}].${owner}` });
      }
    }
    return whole;
  });

  return { list, documents };
};

/** The lists that a file may leave out. Categories are only needed where there are expenses. */
const withOptionalLists = Effect.fnUntraced(function* (file: Fields) {
  const hasExpenses = Array.isArray(file.expenses) && file.expenses.length > 0;
  return {
    ...file,
    quotes: file.quotes ?? [],
    quoteLines: file.quoteLines ?? [],
    expenseCategories: file.expenseCategories ?? (hasExpenses ? null : yield* firstCategories),
  };
});

/** A day of payment on an invoice that is not paid is what a revert leaves. */
const withoutStalePayment = (invoice: Invoice): Invoice =>
  invoice.status === "paid" || invoice.paidAt === null
    ? invoice
    : { ...invoice, paidAt: null, lastPaidAt: invoice.paidAt };

/** The records in a parsed `data.json`, each held to its own rules. */
export const readData = (
  json: unknown,
  pace: Pace,
): Action<BusinessRecords & { readonly exportedAt: Timestamp }> =>
  Effect.gen(function* () {
    if (!isObject(json)) return yield* new BackupRefused({ reason: "notJson" });
    if (typeof json.schemaVersion === "number" && json.schemaVersion > SCHEMA_VERSION) {
      return yield* new BackupRefused({ reason: "newerVersion" });
    }
    const { exportedAt } = yield* read(Head, json, "");
    const written = isObject(json.settings)
      ? { ...json.settings, id: SINGLETON_ID }
      : json.settings;
    const settings = yield* read(Settings, written, "settings");

    const { list, documents } = listsIn(yield* withOptionalLists(json), pace);
    const lists = {
      client: yield* list(LIST_KEYS.client, Client),
      job: yield* list(LIST_KEYS.job, Job),
      jobPhoto: yield* list(LIST_KEYS.jobPhoto, JobPhoto),
      material: yield* list(LIST_KEYS.material, Material),
      materialUsage: yield* list(LIST_KEYS.materialUsage, MaterialUsage),
      stockAdjustment: yield* list(LIST_KEYS.stockAdjustment, StockAdjustment),
      expenseCategory: yield* list(LIST_KEYS.expenseCategory, ExpenseCategory),
      expense: yield* list(LIST_KEYS.expense, Expense),
      quote: yield* documents("quote", Quote),
      invoice: (yield* documents("invoice", Invoice)).map(withoutStalePayment),
    };
    return { exportedAt, settings, lists };
  });
