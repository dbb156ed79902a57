import * as Schema from "effect/Schema";

import { Day, Timestamp } from "../day-schemas";
import { withKind } from "../field-kinds";
import { Language } from "../languages";
import { Percent, wholeNumber } from "../number-schemas";
import { PAYMENT_METHODS } from "../payments/methods";
import { FileName } from "../photos/records";
import { Measure } from "../stock/records";
import { MAX_NAMED_TAXES } from "../tax/rates";
import { Tax } from "../tax/records";
import {
  Email,
  Note,
  optionalText,
  Phone,
  requiredText,
  TaxNumber,
  Text,
  trimmedText,
} from "../text";
import { rule } from "../validation";
import { SINGLETON_ID } from "./singleton-id";

export const THEMES = ["light", "dark", "system"] as const;
export type Theme = (typeof THEMES)[number];

export const CURRENCY_DECIMALS = [0, 2, 3] as const;
export type CurrencyDecimals = (typeof CURRENCY_DECIMALS)[number];
export type Currency = { readonly symbol: string; readonly decimals: CurrencyDecimals };

/** Whom a document is from or to. */
export const Party = Schema.Struct({
  name: optionalText(200),
  address: Note,
  phone: Phone,
  email: Email,
  taxNumber: TaxNumber,
});
export type Party = typeof Party.Type;

export const Business = Schema.Struct({
  ...Party.fields,
  taxName: optionalText(40),
  paymentInstructions: Note,
});
export type Business = typeof Business.Type;

const Prefix = trimmedText(20);
export const MAX_SEQUENCE: number = 10 ** 12;
const Sequence = wholeNumber(1, MAX_SEQUENCE);

export const Settings = Schema.Struct({
  id: Schema.Literal(SINGLETON_ID),
  language: Language,
  theme: Schema.Literals(THEMES),
  currencySymbol: requiredText(8),
  currencyDecimals: Schema.Literals(CURRENCY_DECIMALS),
  defaultTaxPercent: Percent,
  /** The named tax that `defaultTaxPercent` is the sum of, or null for a typed percent. */
  defaultTaxParts: Schema.NullOr(Tax),
  taxes: Schema.Array(Tax).check(
    rule("tooMany", (taxes) => taxes.length <= MAX_NAMED_TAXES, { limit: MAX_NAMED_TAXES }),
  ),
  pricesIncludeTax: Schema.Boolean,
  /** The first day of any one tax year. Null until the user sets it. */
  taxYearStart: Schema.NullOr(Day),
  paymentTermsDays: wholeNumber(0, 3650),
  invoicePrefix: Prefix,
  nextInvoiceSeq: Sequence,
  quotePrefix: Prefix,
  nextQuoteSeq: Sequence,
  creditNotePrefix: Prefix,
  nextCreditNoteSeq: Sequence,
  // A list, since a prefix is the user's text and may be any object key.
  highestSeq: withKind(Schema.Array(Schema.Struct({ prefix: Text, sequence: Sequence })), {
    kind: "dictionary",
    keyField: "prefix",
    valueField: "sequence",
  }),
  /** The ranges below a prefix's highest sequence that were never given. */
  skippedSeq: Schema.Array(
    Schema.Struct({ prefix: Text, first: Sequence, last: Sequence }).check(
      rule("invalid", ({ first, last }) => first <= last),
    ),
  ),
  notifyLowStock: Schema.Boolean,
  business: Business,
});
export type Settings = typeof Settings.Type;

export const PartNumber: Schema.Number = wholeNumber(1, 10_000);

/** What belongs to this phone and stays out of a backup. */
export const DeviceState = Schema.Struct({
  id: Schema.Literal(SINGLETON_ID),
  photoFolder: FileName,
  lastMeasure: Measure,
  lastPaymentMethod: Schema.Literals(PAYMENT_METHODS),
  lastBackupAt: Schema.NullOr(Timestamp),
  /** The last backup that left out the photos. */
  lastRecordsBackupAt: Schema.NullOr(Timestamp),
  /** The first change that no backup holds. */
  changedSince: Schema.NullOr(Timestamp),
  /** How many changes no backup holds. */
  changeCount: wholeNumber(0, Number.MAX_SAFE_INTEGER),
  /** The parts of the restored backup whose photos have not been added yet. */
  pendingParts: Schema.Array(PartNumber),
});
export type DeviceState = typeof DeviceState.Type;
