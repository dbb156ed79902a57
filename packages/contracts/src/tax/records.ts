import * as Schema from "effect/Schema";

import { Percent, SignedMoney } from "../number-schemas";
import { HUNDRED_PERCENT } from "../numbers";
import { optionalText } from "../text";
import { rule } from "../validation";
import { MAX_TAX_NAME_LENGTH, MAX_TAX_PARTS, sumTaxPercents } from "./rates";

export const TaxPart = Schema.Struct({ name: optionalText(MAX_TAX_NAME_LENGTH), percent: Percent });
export type TaxPart = typeof TaxPart.Type;

/** VAT 20, or CGST 9 and SGST 9. A typed percent is one part with no name. */
export const Tax = Schema.Array(TaxPart).check(
  rule("required", (parts) => parts.length > 0),
  rule("tooMany", (parts) => parts.length <= MAX_TAX_PARTS, { limit: MAX_TAX_PARTS }),
  rule("partsOver100", (parts) => sumTaxPercents(parts) <= HUNDRED_PERCENT),
);
export type Tax = typeof Tax.Type;

/** What is billed under one tax. `taxes` has one amount for each of `parts`. */
export const TaxGroup = Schema.Struct({
  parts: Tax,
  base: SignedMoney,
  taxes: Schema.Array(SignedMoney),
}).check(rule("invalid", ({ parts, taxes }) => parts.length === taxes.length, { at: "taxes" }));
export type TaxGroup = typeof TaxGroup.Type;
