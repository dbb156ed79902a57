import * as Schema from "effect/Schema";
import * as Struct from "effect/Struct";

import { Percent, wholeNumber } from "../number-schemas";
import { PeriodDay } from "../reports/inputs";
import { MAX_NAMED_TAXES, MAX_TAX_NAME_LENGTH } from "../tax/rates";
import { Tax } from "../tax/records";
import { requiredText } from "../text";
import { Region, Settings } from "./records";

const { fields } = Settings;

/** Each applies as soon as it is chosen, so any of them can come alone. */
export const PreferencesInput = Schema.Struct({
  language: Schema.optionalKey(fields.language),
  theme: Schema.optionalKey(fields.theme),
  notifyLowStock: Schema.optionalKey(fields.notifyLowStock),
  reportBasis: Schema.optionalKey(fields.reportBasis),
});
export type PreferencesInput = typeof PreferencesInput.Type;

export const UnitSystemInput = Schema.Struct(Struct.pick(fields, ["unitSystem"]));
export type UnitSystemInput = typeof UnitSystemInput.Type;

export const CountryInput = Schema.Struct({
  region: Region,
  /** The default tax, or null for a business that charges none. */
  tax: Schema.NullOr(Tax),
});
export type CountryInput = typeof CountryInput.Type;

export const CurrencyInput = Schema.Struct(
  Struct.pick(fields, ["currencySymbol", "currencyDecimals", "currencyCode"]),
);
export type CurrencyInput = typeof CurrencyInput.Type;

export const TermsInput = Schema.Struct(
  Struct.pick(fields, [
    "defaultTaxPercent",
    "defaultTaxParts",
    "pricesIncludeTax",
    "paymentTermsDays",
  ]),
);
export type TermsInput = typeof TermsInput.Type;

export const NumberingInput = Schema.Struct({
  ...Struct.pick(fields, [
    "invoicePrefix",
    "nextInvoiceSeq",
    "quotePrefix",
    "nextQuoteSeq",
    "creditNotePrefix",
    "nextCreditNoteSeq",
    "maxNumberLength",
  ]),
  /** Without these two, the orders' sequence stays as it is. */
  orderPrefix: Schema.optionalKey(fields.orderPrefix),
  nextOrderSeq: Schema.optionalKey(fields.nextOrderSeq),
});
export type NumberingInput = typeof NumberingInput.Type;

/** A position in `Settings.taxes`. */
const TaxIndex = wholeNumber(0, MAX_NAMED_TAXES - 1);

export const NamedTaxInput = Schema.Struct({
  index: Schema.NullOr(TaxIndex),
  parts: Schema.Array(Schema.Struct({ name: requiredText(MAX_TAX_NAME_LENGTH), percent: Percent })),
  isDefault: Schema.Boolean,
});
export type NamedTaxInput = typeof NamedTaxInput.Type;

export const NamedTaxRef = Schema.Struct({ index: TaxIndex });
export type NamedTaxRef = typeof NamedTaxRef.Type;

export const TaxYearInput = Schema.Struct({ taxYearStart: PeriodDay });
export type TaxYearInput = typeof TaxYearInput.Type;
