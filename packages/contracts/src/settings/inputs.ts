import * as Schema from "effect/Schema";
import * as Struct from "effect/Struct";

import { TypedEmail } from "../text";
import { Business, Settings } from "./records";

const { fields } = Settings;

/** Each applies as soon as it is chosen, so any of them can come alone. */
export const PreferencesInput = Schema.Struct({
  language: Schema.optionalKey(fields.language),
  theme: Schema.optionalKey(fields.theme),
  notifyLowStock: Schema.optionalKey(fields.notifyLowStock),
});
export type PreferencesInput = typeof PreferencesInput.Type;

export const BusinessInput = Schema.Struct({ ...Business.fields, email: TypedEmail });
export type BusinessInput = typeof BusinessInput.Type;

export const CurrencyInput = Schema.Struct(
  Struct.pick(fields, ["currencySymbol", "currencyDecimals"]),
);
export type CurrencyInput = typeof CurrencyInput.Type;

export const TermsInput = Schema.Struct(
  Struct.pick(fields, ["defaultTaxPercent", "paymentTermsDays"]),
);
export type TermsInput = typeof TermsInput.Type;

export const NumberingInput = Schema.Struct(
  Struct.pick(fields, ["invoicePrefix", "nextInvoiceSeq", "quotePrefix", "nextQuoteSeq"]),
);
export type NumberingInput = typeof NumberingInput.Type;
