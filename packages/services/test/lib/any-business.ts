import type { BusinessRecords, Lists } from "@panetally/contracts/backup/format";
import { advanceSequences } from "@panetally/contracts/backup/sequences";
import {
  ENTITY_DEFINITIONS,
  LIST_ENTITIES,
  type Entity,
  type Records,
} from "@panetally/contracts/entities";
import { getFieldType, type FieldType, type FieldTypes } from "@panetally/contracts/field-types";
import { calculateBillingState } from "@panetally/contracts/jobs/billing-state";
import { LANGUAGES } from "@panetally/contracts/languages";
import { applyLedger, type LedgerEntry } from "@panetally/contracts/payments/ledger";
import type { Payment } from "@panetally/contracts/payments/records";
import { isStorable } from "@panetally/contracts/record-limits";
import type { Settings } from "@panetally/contracts/settings/records";
import { applyTax } from "@panetally/contracts/tax/groups";
import { createUnnamedTax } from "@panetally/contracts/tax/rates";
import { check } from "@panetally/contracts/validation";
import type { Visit } from "@panetally/contracts/visits/records";
import * as Schema from "effect/Schema";
import type { Arrays } from "effect/SchemaAST";
import fc from "fast-check";

import { anAdjustment, anId, seededIds } from "../../../persistence/test/lib/builders";

const MAX_ATTEMPTS = 500;
const EDGE_CASE_TEXTS = [
  'a\r\n"b"\t\\ 🪟',
  "<b>Đức</b> & 玻璃 काँच $t(x) {{y}}",
  "null",
  "a\u2028b",
  "007",
  "09:30",
  "__proto__",
  "GB",
  "EUR",
  "#1d4ed8",
  '}]",[{',
  "",
];

const TEXT = fc.oneof(
  fc.constantFrom(...EDGE_CASE_TEXTS),
  fc.string({ unit: "grapheme", maxLength: 6 }).map((middle) => `x${middle}y`),
);
// Even milliseconds: a restore takes a correction that is 1 ms before the rest for its own, and moves it first.
const TIMESTAMP = fc
  .bigInt(0n, 2_000_000_000_000n)
  .map((time) => new Date(Number(time * 2n)).toISOString());
const INTEGER = fc
  .nat(14)
  .chain((exponent) => fc.bigInt(-(10n ** BigInt(exponent)), 10n ** BigInt(exponent)))
  .map(Number);
const FILE_NAME = fc
  .nat(9)
  .chain((index) => fc.constantFrom(`${index}.jpg`, `窓 e\u0301 #${index}%.JPG`, "data.json"));

function generateUntil<Value>(generateValue: () => Value, isAccepted: (value: Value) => boolean) {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const value = generateValue();
    if (isAccepted(value)) return value;
  }
  throw new Error(`No generated value was accepted in ${MAX_ATTEMPTS} attempts`);
}

/** A restore adds these adjustments to a business that lacks them. */
const balanceStock = ({ material, stockAdjustment }: Lists) => [
  ...stockAdjustment.flatMap((adjustment) => [
    adjustment,
    anAdjustment({ materialId: adjustment.materialId, delta: 0 - adjustment.delta }),
  ]),
  ...material.map(({ id, quantity }) => anAdjustment({ materialId: id, delta: quantity })),
];

/** Each payment is followed by a refund of half of it. Sums of three stay within the limit. */
function settleInvoices(lists: Lists): Lists {
  const limitAmount = (amount: number) => Math.ceil(amount / 4);
  const payment = lists.payment
    // A restore calculates the taxes of a payment that has none.
    .map((record) => ({
      ...record,
      groups: [...record.groups, applyTax(createUnnamedTax(0), 0, true)],
    }))
    .flatMap((record): Payment[] => [
      { ...record, kind: "payment", amount: limitAmount(record.amount) },
      { ...record, id: anId(), kind: "refund", amount: limitAmount(record.amount / 2) },
    ]);
  const creditNote = lists.creditNote.map((record) => ({
    ...record,
    amount: limitAmount(record.amount),
  }));
  const invoice = lists.invoice.map((record) => {
    const isOwn = ({ invoiceId }: LedgerEntry) => invoiceId === record.id;
    return applyLedger(
      record,
      { payments: payment.filter(isOwn), creditNotes: creditNote.filter(isOwn) },
      "2026-03-10",
    );
  });
  return { ...lists, payment, creditNote, invoice };
}

/** Each job's first visit is its fitting, if it has a scheduled date. A job without a visit has none. */
function scheduleFittings(lists: Lists): Lists {
  const findFirstVisit = (jobId: string) => lists.visit.find((visit) => visit.jobId === jobId);
  const job = lists.job.map((record) => ({
    ...record,
    scheduledDate: record.scheduledDate && (findFirstVisit(record.id)?.firstDay ?? null),
  }));
  const visit = lists.visit.map((record): Visit => {
    const isFitting =
      record === findFirstVisit(record.jobId) &&
      job.some(({ id, scheduledDate }) => id === record.jobId && scheduledDate !== null);
    if (isFitting) return { ...record, kind: "fitting" };
    return record.kind === "fitting" ? { ...record, kind: "other" } : record;
  });
  return { ...lists, job, visit };
}

const updateBillingStates = (lists: Lists) =>
  lists.job.map((job) => ({
    ...job,
    ...calculateBillingState(job, {
      quote: lists.quote.find(({ jobId }) => jobId === job.id) ?? null,
      invoices: lists.invoice.filter(({ jobId }) => jobId === job.id),
    }),
  }));

/** One to three records of every entity, generated from the kinds of their fields alone. */
export function generateBusiness(generate: fc.GeneratorValue): BusinessRecords {
  const createId = seededIds(7);
  const draw = <Value>(arbitrary: fc.Arbitrary<Value>) => generate(() => arbitrary);
  const recordCount = draw(fc.integer({ min: 1, max: 3 }));
  const recordsByEntity: Record<string, Array<Records[Entity]>> = {};

  const generateList = (item: FieldType) =>
    Array.from({ length: draw(fc.nat(3)) }, () => generateField("item", item));

  function generateCandidate(name: string, type: FieldType): unknown {
    if (type.isNullable && draw(fc.nat(2)) === 0) return null;
    switch (type.kind) {
      case "id":
        return name === "id"
          ? createId()
          : draw(fc.constantFrom(...recordsByEntity[type.entity]!)).id;
      case "text":
        return draw(TEXT);
      case "file":
        return draw(FILE_NAME);
      case "day":
        return draw(TIMESTAMP).slice(0, 10);
      case "timestamp":
        return draw(TIMESTAMP);
      case "language":
        return draw(fc.constantFrom(...LANGUAGES));
      case "enum":
        return draw(fc.constantFrom(...type.values));
      case "integer":
      case "money":
      case "quantity":
      case "variant":
        return draw(INTEGER);
      case "struct":
        return generateStruct(type.fields);
      case "list":
        return generateList(type.item);
      case "dictionary": {
        const items = generateList(getFieldType((type.ast as Arrays).rest[0]!, name));
        return [
          ...new Map(items.map((item) => [Reflect.get(item!, type.keyField), item])).values(),
        ];
      }
    }
  }

  function generateField(name: string, type: FieldType): unknown {
    const schema = Schema.make<Schema.Codec<unknown>>(type.ast);
    return Schema.decodeUnknownSync(schema)(
      generateUntil(
        () => generateCandidate(name, type),
        (value) => check(schema, value).ok,
      ),
    );
  }

  const generateStruct = (fields: FieldTypes) =>
    Object.fromEntries(
      Object.entries(fields)
        .filter(([, type]) => !type.isOptional || draw(fc.boolean()))
        .map(([name, type]) => [name, generateField(name, type)]),
    );

  function addRecord(entity: Entity) {
    const { schema, fields, uniqueFields = [] } = ENTITY_DEFINITIONS[entity];
    const records = (recordsByEntity[entity] ??= []);
    const isUnique = (record: object) =>
      uniqueFields.every((field) =>
        records.every((other) => Reflect.get(other, field) !== Reflect.get(record, field)),
      );
    const record = generateUntil(
      () => generateStruct(fields) as Records[Entity],
      (candidate) =>
        check<unknown>(schema, candidate).ok &&
        isStorable(entity, candidate) &&
        isUnique(candidate),
    );
    records.push(record);
    return record;
  }

  const lists = Object.fromEntries(
    LIST_ENTITIES.map((entity) => [
      entity,
      Array.from({ length: recordCount }, () => addRecord(entity)),
    ]),
  ) as unknown as Lists;
  const settled = scheduleFittings(settleInvoices(lists));
  const documentNumbers = [
    ...lists.quote,
    ...lists.invoice,
    ...lists.creditNote,
    ...lists.order,
  ].map(({ number }) => number);
  return {
    settings: advanceSequences(
      { ...(addRecord("settings") as Settings), countryStatus: "confirmed" },
      documentNumbers,
    ),
    lists: {
      ...settled,
      stockAdjustment: balanceStock(lists),
      job: updateBillingStates(settled),
    },
  };
}
