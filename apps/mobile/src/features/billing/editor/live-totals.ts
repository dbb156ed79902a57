import { calculateTotals, type PricedLine, type Totals } from "@panetally/contracts/billing/totals";
import { MAX_MONEY, priceOf, type Money } from "@panetally/contracts/numbers";
import { getTax } from "@panetally/contracts/tax/rates";
import type { Localizer } from "@panetally/i18n/localizer";
import type { NumberFields } from "@panetally/i18n/number-fields";
import type { NumberKind } from "@panetally/i18n/typed-numbers";

import {
  getDiscountKind,
  type DocumentValues,
  type LineValues,
} from "@/features/billing/editor/document-values";

/** Shown while a number cannot be read, since counting it as zero would show a wrong total. */
export const UNKNOWN_AMOUNT = "—";

export const shownAmount = (amount: Money | undefined, { format }: Localizer): string =>
  amount === undefined || Math.abs(amount) > MAX_MONEY ? UNKNOWN_AMOUNT : format.money(amount);

function parseNumber(text: string, kind: NumberKind, numbers: NumberFields): number | undefined {
  const parsed = numbers.parse(text, kind);
  const value = parsed.ok ? (parsed.value ?? 0) : undefined;
  return value === undefined || value < 0 ? undefined : value;
}

// A keystroke replaces one line, so the others are not read again.
const parsedLines = new WeakMap<LineValues, PricedLine>();

/** Undefined while one of the line's numbers cannot be read. */
export function parseLine(line: LineValues, numbers: NumberFields): PricedLine | undefined {
  const cached = parsedLines.get(line);
  if (cached) return cached;
  const quantity = parseNumber(line.quantity, "quantity", numbers);
  const unitPrice = parseNumber(line.unitPrice, "money", numbers);
  const taxPercent = line.hasOwnTax ? parseNumber(line.lineTaxPercent, "percent", numbers) : 0;
  if (quantity === undefined || unitPrice === undefined || taxPercent === undefined)
    return undefined;
  const taxParts = line.hasOwnTax ? getTax({ taxPercent, taxParts: line.taxParts }) : null;
  const parsed = { quantity, unitPrice, taxParts, option: line.option };
  parsedLines.set(line, parsed);
  return parsed;
}

/** Whether the document or one of its lines has a rate other than 0. */
export const hasTypedTax = (
  { taxPercent, lines }: DocumentValues,
  numbers: NumberFields,
): boolean =>
  parseNumber(taxPercent, "percent", numbers) !== 0 ||
  lines.some(
    (line) => line.hasOwnTax && parseNumber(line.lineTaxPercent, "percent", numbers) !== 0,
  );

export function liveLineAmount(line: LineValues, numbers: NumberFields): Money | undefined {
  const priced = parseLine(line, numbers);
  return priced && priceOf(priced.quantity, priced.unitPrice);
}

export function liveTotals(values: DocumentValues, numbers: NumberFields): Totals | undefined {
  const { discountType } = values;
  const lines = values.lines.map((line) => parseLine(line, numbers));
  const discountValue =
    discountType === "none"
      ? 0
      : parseNumber(values.discountValue, getDiscountKind(discountType), numbers);
  const taxPercent = parseNumber(values.taxPercent, "percent", numbers);
  if (discountValue === undefined || taxPercent === undefined) return undefined;
  if (!lines.every((line) => line !== undefined)) return undefined;
  const totals = calculateTotals({ ...values, lines, discountType, discountValue, taxPercent });
  return totals.taxable < 0 ? undefined : totals;
}
