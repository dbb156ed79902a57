import { calculateTotals, type Priced, type Totals } from "@panetally/contracts/billing/totals";
import { MAX_MONEY, priceOf, type Money } from "@panetally/contracts/numbers";
import type { Localizer } from "@panetally/i18n/localizer";
import type { NumberFields } from "@panetally/i18n/number-fields";
import type { NumberKind } from "@panetally/i18n/typed-numbers";

import {
  discountKind,
  type DocumentValues,
  type LineValues,
} from "@/features/billing/editor/document-values";

type PricedLine = Priced["lines"][number];

/** Shown while a number cannot be read, since counting it as zero would show a wrong total. */
export const UNKNOWN_AMOUNT = "—";

export const shownAmount = (amount: Money | undefined, { format }: Localizer): string =>
  amount === undefined || Math.abs(amount) > MAX_MONEY ? UNKNOWN_AMOUNT : format.money(amount);

function typed(text: string, kind: NumberKind, numbers: NumberFields): number | undefined {
  const parsed = numbers.parse(text, kind);
  return parsed.ok ? (parsed.value ?? 0) : undefined;
}

// A keystroke replaces one line, so the others are not read again.
const readLines = new WeakMap<LineValues, PricedLine>();

function pricedLine(line: LineValues, numbers: NumberFields): PricedLine | undefined {
  const known = readLines.get(line);
  if (known) return known;
  const quantity = typed(line.quantity, "quantity", numbers);
  const unitPrice = typed(line.unitPrice, "money", numbers);
  if (quantity === undefined || unitPrice === undefined) return undefined;
  readLines.set(line, { quantity, unitPrice });
  return { quantity, unitPrice };
}

export function liveLineAmount(line: LineValues, numbers: NumberFields): Money | undefined {
  const priced = pricedLine(line, numbers);
  return priced && priceOf(priced.quantity, priced.unitPrice);
}

export function liveTotals(values: DocumentValues, numbers: NumberFields): Totals | undefined {
  const { discountType } = values;
  const lines = values.lines.map((line) => pricedLine(line, numbers));
  const discountValue =
    discountType === "none" ? 0 : typed(values.discountValue, discountKind(discountType), numbers);
  const taxPercent = typed(values.taxPercent, "percent", numbers);
  if (discountValue === undefined || taxPercent === undefined) return undefined;
  if (!lines.every((line) => line !== undefined)) return undefined;
  const totals = calculateTotals({ lines, discountType, discountValue, taxPercent });
  return totals.taxable < 0 ? undefined : totals;
}
