import {
  normalizeText,
  readDecimal,
  refused,
  type NumberField,
  type TypedNumber,
} from "./typed-numbers";

// Groups: the integer part with its group separators, the currency symbol, the fraction digits.
const INFIX_AMOUNT = /^([\d.,'’ ]*\d)(\D+)(\d+)$/;

/**
 * Parses an amount that uses a currency symbol as its decimal mark, such as `12€50`.
 * Returns null if `text` has another format, or if its symbol is not in `symbols`.
 */
export function parseInfixAmount(
  text: string,
  symbols: ReadonlyArray<string>,
  field: NumberField,
): TypedNumber | null {
  const match = INFIX_AMOUNT.exec(normalizeText(text));
  if (match === null) return null;
  const [, integerPart = "", symbol = "", fraction = ""] = match;
  // `symbol` is not trimmed: with a space, `2 $50` may be a quantity followed by a price.
  if (!symbols.map(normalizeText).includes(symbol)) return null;
  if (integerPart.includes(".") && integerPart.includes(",")) return null;
  if (fraction.length > field.decimals) return refused("tooPrecise");

  const spaceGroupedInteger = integerPart.replace(/[.,]/g, " ");
  const parseWithFraction = (digits: string): TypedNumber =>
    readDecimal(`${spaceGroupedInteger}${field.decimalMark}${digits}`, field);
  const isUnambiguous = fraction.length === field.decimals || Number(fraction) === 0;
  if (isUnambiguous) return parseWithFraction(fraction);

  // `fraction` is shorter than `field.decimals`: `12€5` can mean 12.05 or 12.50.
  const paddedFractions = [
    fraction.padStart(field.decimals, "0"),
    fraction.padEnd(field.decimals, "0"),
  ];
  const readings: Array<number> = [];
  for (const result of paddedFractions.map(parseWithFraction)) {
    if (!result.ok || result.value === null) return result;
    readings.push(result.value);
  }
  return { ok: false, problem: "ambiguous", readings };
}
