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
  if (!symbols.map(normalizeText).includes(symbol.trim())) return null;
  if (fraction.length > field.decimals) return refused("tooPrecise");

  const spaceGroupedInteger = integerPart.replace(/[.,]/g, " ");
  const parseWithFraction = (digits: string): TypedNumber =>
    readDecimal(`${spaceGroupedInteger}${field.decimalMark}${digits}`, field);

  // `12€5` can mean 12.05 or 12.50.
  const lower = parseWithFraction(fraction.padStart(field.decimals, "0"));
  const upper = parseWithFraction(fraction.padEnd(field.decimals, "0"));
  if (!lower.ok || !upper.ok || lower.value === upper.value) return upper;
  const readings = [lower.value, upper.value].filter((value) => value !== null);
  return { ok: false, problem: "ambiguous", readings };
}
