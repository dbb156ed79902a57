import { normalizeDigits } from "@panetally/contracts/search";

import { withoutTrailingZeros, type Digits } from "./scaled-digits";

export type NumberKind = "money" | "quantity" | "percent" | "whole";

export type NumberProblem = "notANumber" | "negative" | "tooPrecise" | "tooLarge" | "ambiguous";

/** Values are scaled integers. A blank field is null, and only ambiguous text has readings. */
export type TypedNumber =
  | { readonly ok: true; readonly value: number | null }
  | {
      readonly ok: false;
      readonly problem: NumberProblem;
      readonly readings: ReadonlyArray<number>;
    };

export type NumberField = {
  readonly decimalMark: string;
  readonly decimals: number;
  /** How many decimals people really type here, which settles what `1.250` means. */
  readonly usualDecimals: number;
  /** The largest scaled value. */
  readonly limit: number;
};

const MAX_LENGTH = 100;

const GROUPED = /^[1-9]\d{0,2}( \d{3})+$|^[1-9]\d?( \d{2})+ \d{3}$/;

/** The one shape that reads both as a decimal and as thousands. */
export const TWO_WAY_SHAPE: RegExp = /^([1-9]\d{0,2})([.,])(\d{3})$/;

export const refused = (problem: NumberProblem): TypedNumber => ({
  ok: false,
  problem,
  readings: [],
});

export const within = (limit: number, value: number): TypedNumber =>
  value > limit ? refused("tooLarge") : { ok: true, value };

export const normalizeText = (text: string): string =>
  // Without a space before it, normalizing would run the ⅜ of 35⅜ into the 35.
  normalizeDigits(text.replace(/[¼-¾⅐-⅞]|[¹²³⁰⁴-⁹]+/g, " $&"))
    .toLowerCase()
    // Chinese and Japanese keyboards put these on the keys for the two marks.
    .replaceAll("。", ".")
    .replaceAll("、", ",")
    .replace(/[−–ー]/g, "-")
    .replace(/\p{Cf}/gu, "")
    .trim();

const withoutSymbol = (text: string, symbol: string): string => {
  // A currency symbol is any text, even a digit, and must never eat part of a bare number.
  if (/^[\d.,]*$/.test(text)) return text;
  // The dot in "Rs.500" ends the abbreviation. The one in "$.50" is a decimal mark.
  const prefix = /[\p{L}/]$/u.test(symbol) && text.startsWith(`${symbol}.`) ? `${symbol}.` : symbol;
  if (text.startsWith(prefix)) return text.slice(prefix.length).trim();
  return text.endsWith(symbol) ? text.slice(0, -symbol.length).trim() : text;
};

/** Normalizes `input`, strips `symbols`, rejects a negative sign and passes the rest to `parseNumber`. */
export const readTyped = (
  input: string,
  symbols: ReadonlyArray<string>,
  parseNumber: (numericText: string) => TypedNumber,
): TypedNumber => {
  if (input.length > MAX_LENGTH) {
    return refused(/^[\d.,]+$/.test(input.slice(0, MAX_LENGTH)) ? "tooLarge" : "notANumber");
  }
  const text = normalizeText(input);
  if (text === "") return { ok: true, value: null };
  // A price with no cents is often closed with a dash: 1.500,-
  const numericText = symbols
    .map(normalizeText)
    .reduce(withoutSymbol, text)
    .replace(/(\d)[.,]-$/, "$1");
  return /^-\D*\d/.test(numericText) ? refused("negative") : parseNumber(numericText);
};

const scale = ({ whole, fraction }: Digits, { decimals, limit }: NumberField): TypedNumber => {
  const needed = withoutTrailingZeros(fraction);
  return needed.length > decimals
    ? refused("tooPrecise")
    : within(limit, Number(whole + needed.padEnd(decimals, "0")));
};

const asThousands = ({ whole, fraction }: Digits, field: NumberField): TypedNumber =>
  scale({ whole: whole + fraction, fraction: "" }, field);

const bothReadings = (digits: Digits, field: NumberField): TypedNumber => {
  const readings = [scale(digits, field), asThousands(digits, field)].flatMap((reading) =>
    reading.ok && reading.value !== null ? [reading.value] : [],
  );
  return { ok: false, problem: "ambiguous", readings };
};

const readTwoWay = (digits: Digits, mark: string, field: NumberField): TypedNumber => {
  const isDecimalMark = mark === field.decimalMark;
  const takesThree = field.usualDecimals >= 3;
  if (takesThree && isDecimalMark) return scale(digits, field);
  if (field.usualDecimals === 0 || (!takesThree && !isDecimalMark))
    return asThousands(digits, field);
  return bothReadings(digits, field);
};

export const readDecimal = (bare: string, field: NumberField): TypedNumber => {
  const twoWay = TWO_WAY_SHAPE.exec(bare);
  const [, head = "", mark = "", tail = ""] = twoWay ?? /^(.*)([.,])(\d*)$/.exec(bare) ?? [];
  if (twoWay !== null) return readTwoWay({ whole: head, fraction: tail }, mark, field);

  // The last mark is the decimal mark, unless it is a repeat, which makes it grouping.
  const [grouped, fraction] = mark === "" || head.includes(mark) ? [bare, ""] : [head, tail];
  const whole = grouped.replace(/\D/g, "");
  const wellGrouped = whole === grouped || GROUPED.test(grouped.replace(/['’.,]/g, " "));
  const mixesMarks = grouped.includes(".") && grouped.includes(",");
  if (!wellGrouped || mixesMarks || whole + fraction === "") return refused("notANumber");

  const read = scale({ whole, fraction }, field);
  // The spare zeros of 1500.000 may be thousands with one mark left out.
  const mayBeThousands =
    /^[1-9]\d*$/.test(grouped) && fraction.length > field.decimals && fraction.length % 3 === 0;
  return read.ok && mayBeThousands ? bothReadings({ whole, fraction }, field) : read;
};
