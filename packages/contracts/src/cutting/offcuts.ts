import type { Size } from "@panetally/optimiser/problem";

import { type Quantity, sumOf } from "../numbers";
import { roundDownToCutStep } from "../stock/lengths";
import type { OffcutTotals } from "../stock/rack";
import type { StockSize, WholeStock } from "../stock/records";
import { calculateExtent, toExactQuantity } from "../stock/whole-stock";
import { type MeasuredSides, toBaseSize } from "./problem";
import type { Offcut } from "./records";

export const sumOffcuts = (offcuts: ReadonlyArray<Pick<Offcut, "quantity">>): OffcutTotals => ({
  offcutCount: offcuts.length,
  offcutQuantity: sumOf(offcuts.map(({ quantity }) => quantity)),
});

export function calculateOffcutQuantity(stock: WholeStock, size: MeasuredSides): Quantity {
  const { numerator, denominator } = toExactQuantity(stock, calculateExtent(size));
  return Number(numerator / denominator);
}

const listLengthsDescending = (size: MeasuredSides): ReadonlyArray<number> => {
  const { width, height } = toBaseSize(size);
  return [Math.max(width, height), Math.min(width, height)];
};

/** Such an offcut is possible, from other stock, but is more likely mistyped. */
export function isLargerThanStock(size: MeasuredSides, stockSize: StockSize): boolean {
  const stockLengths = listLengthsDescending(stockSize);
  return listLengthsDescending(size).some((length, index) => length > (stockLengths[index] ?? 0));
}

/** The size of a remnant as a tape in the stock's measure reads it. */
export const measureRemnant = (
  { width, height }: Size,
  { sides, measure }: StockSize,
): MeasuredSides => ({
  measure,
  sides: [width, height]
    .slice(0, sides.length)
    .map((length) => roundDownToCutStep(BigInt(length), measure)),
});

// Without the letters that pass for a digit in marker pen.
const CODE_LETTERS = "ACDEFHJKLMNPRTUVWXY";
const CODES_PER_LETTER = 90;
const SHORT_CODE_COUNT = CODE_LETTERS.length * CODES_PER_LETTER;

/** "A10" to "Y99", then longer ones. */
function formatOffcutCode(index: number): string {
  const letter = CODE_LETTERS[Math.floor(index / CODES_PER_LETTER) % CODE_LETTERS.length];
  const suffix = index < SHORT_CODE_COUNT ? "" : Math.floor(index / SHORT_CODE_COUNT);
  return `${letter}${10 + (index % CODES_PER_LETTER)}${suffix}`;
}

/** Returns a function that gives consecutive codes which none of `offcuts` has. `seed` spreads the first one, so that codes are seldom reused. */
export function createCodeSequence(offcuts: ReadonlyArray<Offcut>, seed: number): () => string {
  const takenCodes = new Set(offcuts.map(({ code }) => code));
  let index = seed % (SHORT_CODE_COUNT - CODES_PER_LETTER);
  return () => {
    while (takenCodes.has(formatOffcutCode(index))) index += 1;
    index += 1;
    return formatOffcutCode(index - 1);
  };
}
