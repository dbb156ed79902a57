import * as Schema from "effect/Schema";

import { Day, Timestamp } from "../day-schemas";
import { Branding } from "../documents/branding";
import { PageOptions } from "../documents/page-options";
import { withKind } from "../field-kinds";
import { Language } from "../languages";
import { Percent, wholeNumber } from "../number-schemas";
import { PAYMENT_METHODS } from "../payments/methods";
import { FileName } from "../photos/records";
import { REPORT_BASES } from "../reports/periods";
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
import { rule, withinCount } from "../validation";
import { SINGLETON_ID } from "./singleton-id";

export const THEMES = ["light", "dark", "system"] as const;
export type Theme = (typeof THEMES)[number];

export const CURRENCY_DECIMALS = [0, 2, 3] as const;
export type CurrencyDecimals = (typeof CURRENCY_DECIMALS)[number];
export type Currency = { readonly symbol: string; readonly decimals: CurrencyDecimals };

/** `code` is from ISO 4217, or null if it is not known. */
export type CodedCurrency = Currency & { readonly code: string | null };

export const UNIT_SYSTEMS = ["metric", "imperial"] as const;

/** An ISO 3166 or UN M49 code. `Intl` throws on any other shape. */
export const Region = Text.check(rule("invalid", (text) => /^([A-Z]{2}|\d{3})$/.test(text)));

const CurrencyCode = Text.check(rule("notACurrencyCode", (text) => /^[A-Z]{3}$/.test(text)));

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
  currencyCode: Schema.NullOr(CurrencyCode),
  region: Schema.NullOr(Region),
  /**
   * `unrecorded`: the data is from before regions were stored. `kept`: such data, which has since got the device's
   * region but none of its defaults. `assumed`: a first launch applied the defaults, and the user has not confirmed them.
   */
  countryStatus: Schema.Literals(["unrecorded", "kept", "assumed", "confirmed"]),
  unitSystem: Schema.Literals(UNIT_SYSTEMS),
  defaultTaxPercent: Percent,
  /** The named tax that `defaultTaxPercent` is the sum of, or null for a typed percent. */
  defaultTaxParts: Schema.NullOr(Tax),
  taxes: Schema.Array(Tax).check(withinCount(MAX_NAMED_TAXES)),
  pricesIncludeTax: Schema.Boolean,
  /** The first day of any one tax year. Null until the user sets it. */
  taxYearStart: Schema.NullOr(Day),
  reportBasis: Schema.Literals(REPORT_BASES),
  paymentTermsDays: wholeNumber(0, 3650),
  invoicePrefix: Prefix,
  nextInvoiceSeq: Sequence,
  quotePrefix: Prefix,
  nextQuoteSeq: Sequence,
  creditNotePrefix: Prefix,
  nextCreditNoteSeq: Sequence,
  orderPrefix: Prefix,
  nextOrderSeq: Sequence,
  maxNumberLength: Schema.NullOr(wholeNumber(4, 60)),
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
  branding: Branding,
  pageOptions: PageOptions,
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
