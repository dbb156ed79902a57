import * as Equal from "effect/Equal";
import * as Struct from "effect/Struct";

import type { LineId } from "../ids";
import type { DocumentInput } from "./inputs";
import type { Line } from "./records";
import { isCountedLine } from "./totals";

/** The fields that decide what a document comes to. */
export type Pricing = Pick<
  DocumentInput,
  "lines" | "discountType" | "discountValue" | "taxPercent" | "taxParts" | "pricesIncludeTax"
>;

/** Drops the ids of the lines, and every other field. */
export const getPricing = (document: Pricing): Pricing => ({
  ...Struct.pick(document, [
    "discountType",
    "discountValue",
    "taxPercent",
    "taxParts",
    "pricesIncludeTax",
  ]),
  lines: document.lines.map((line) =>
    Struct.pick(line, [
      "description",
      "code",
      "quantity",
      "unit",
      "unitPrice",
      "sizes",
      "taxParts",
      "option",
    ]),
  ),
});

/** What a final invoice takes from its quote. A chosen option becomes an ordinary line. */
export const getInvoicePricing = (quote: Pricing): Pricing =>
  getPricing({
    ...quote,
    lines: quote.lines.filter(isCountedLine).map((line) => ({ ...line, option: null })),
  });

/** Every other optional line becomes offered again. */
export const chooseOptions = (
  lines: ReadonlyArray<Line>,
  chosenLineIds: ReadonlyArray<LineId>,
): ReadonlyArray<Line> =>
  lines.map((line) => {
    if (line.option === null) return line;
    return { ...line, option: chosenLineIds.includes(line.id) ? "chosen" : "offered" };
  });

type DocumentLines = { readonly lines: ReadonlyArray<Pick<Line, "description">> };

export const hasCommonLine = (left: DocumentLines, right: DocumentLines): boolean => {
  const descriptions = new Set(left.lines.map(({ description }) => description));
  return right.lines.some(({ description }) => descriptions.has(description));
};

export const hasSameInvoicePricing = (left: Pricing, right: Pricing): boolean =>
  Equal.equals(getInvoicePricing(left), getInvoicePricing(right));
