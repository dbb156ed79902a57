import { isObject } from "effect/Predicate";

import { LANGUAGES } from "../languages";
import { THOUSANDTHS } from "../numbers";
import { Business, Party, type Settings } from "../settings/records";
import { SIDE_SCALE, SizeRow, Sizes } from "../stock/records";
import { canonicalDay, canonicalMoment } from "./spellings";

export type Fields = Readonly<Record<string, unknown>>;

/** Stands in for a number that storing would round. No record's rules accept it. */
export const TOO_PRECISE: unique symbol = Symbol("too precise");

/** How a field differs between a record and the file. `read` leaves a bad value to the rules. */
type Form = {
  readonly read: (value: unknown, record: Fields) => unknown;
  readonly write?: (value: never, record: Fields) => unknown;
};

const decimal = (scale: number): Required<Form> => ({
  read: (value) => {
    if (typeof value !== "number") return value;
    // Adding zero turns -0 into 0.
    const scaled = Math.round(value * scale) + 0;
    // The margin forgives the noise of a floating-point sum, as in 0.30000000000000004.
    return Math.abs(scaled / scale - value) > 1e-9 ? TOO_PRECISE : scaled;
  },
  write: (value: number) => value / scale,
});

const text = (respell: (text: string) => unknown): Form => ({
  read: (value) => (typeof value === "string" ? respell(value) : value),
});

const nested = ({ fields }: { readonly fields: Fields }): Required<Form> => ({
  read: (value) => (isObject(value) ? readFields(Object.keys(fields), value) : value),
  write: (value: Fields) => writeFields(value),
});

const each = ({ read, write }: Required<Form>): Form => ({
  read: (value, record) => (Array.isArray(value) ? value.map((item) => read(item, record)) : value),
  write: (items: ReadonlyArray<never>, record) => items.map((item) => write(item, record)),
});

const thousandths = decimal(THOUSANDTHS);
const moment = text((value) => canonicalMoment(value) || null);
const day = text((value) => canonicalDay(value) || null);
const languageIn = (tag: string) =>
  LANGUAGES.find((language) => language === tag.toLowerCase().split(/[-_]/)[0]);

// A field's name means the same in every entity.
const FORMS: Readonly<Record<string, Form>> = {
  quantity: thousandths,
  lowStockThreshold: thousandths,
  delta: thousandths,
  taxPercent: thousandths,
  defaultTaxPercent: thousandths,
  discountValue: {
    read: (value, record) => {
      if (record.discountType === "percent") return thousandths.read(value, record);
      return record.discountType === "none" && typeof value === "number"
        ? Math.round(value)
        : value;
    },
    write: (value: number, { discountType }) =>
      discountType === "percent" ? value / THOUSANDTHS : value,
  },
  exportedAt: moment,
  createdAt: moment,
  updatedAt: moment,
  completedAt: moment,
  takenAt: moment,
  archivedAt: moment,
  usedAt: moment,
  date: day,
  scheduledDate: day,
  issueDate: day,
  dueDate: day,
  validUntil: day,
  paidAt: day,
  lastPaidAt: day,
  sizes: nested(Sizes),
  rows: each(nested(SizeRow)),
  sides: each(decimal(SIDE_SCALE)),
  business: nested(Business),
  issuedBy: nested(Business),
  issuedTo: nested(Party),
  language: text((tag) => languageIn(tag) ?? "en"),
  documentLanguage: text((tag) => languageIn(tag) ?? null),
  highestSeq: {
    read: (value) =>
      isObject(value)
        ? Object.entries(value)
            .map(([prefix, sequence]) => ({ prefix, sequence }))
            .filter(({ sequence }) => sequence !== 0)
        : value,
    write: (runs: Settings["highestSeq"]) =>
      Object.fromEntries(runs.map(({ prefix, sequence }) => [prefix, sequence])),
  },
};

/** The named fields as a record holds them. An absent one takes its default, or else null. */
export function readFields(
  names: ReadonlyArray<string>,
  written: Fields,
  defaults: Fields = {},
): Fields {
  const record: Record<string, unknown> = {};
  for (const name of names) {
    const value = written[name] ?? defaults[name] ?? null;
    const form = FORMS[name];
    record[name] = form === undefined ? value : form.read(value, written);
  }
  return record;
}

/** A record as the file holds it. */
export function writeFields(record: Fields): Fields {
  const written = { ...record };
  for (const [name, value] of Object.entries(record)) {
    const write = FORMS[name]?.write;
    if (write !== undefined && value !== null) written[name] = write(value as never, record);
  }
  return written;
}
