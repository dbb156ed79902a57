import {
  HUNDRED_PERCENT,
  QUANTITY_DECIMALS,
  THOUSANDTHS,
  type Money,
  type Percent,
  type Quantity,
} from "@panetally/contracts/numbers";
import type { Currency } from "@panetally/contracts/settings/records";

import { once } from "./once";
import { digitsOf, joinDigits } from "./scaled-digits";

export type NumberFormats = {
  readonly money: (minorUnits: Money) => string;
  readonly quantity: (thousandths: Quantity) => string;
  readonly percent: (thousandths: Percent) => string;
  readonly count: (integer: number) => string;
};

export type DecimalMark = "." | ",";

export type Notation = {
  readonly locale: string;
  readonly decimalMark: string;
  /** Differs from `decimalMark` in Switzerland. */
  readonly moneyDecimalMark: DecimalMark;
  readonly currency: Currency;
};

export const getDecimalMark = (locale: string, options?: Intl.NumberFormatOptions): DecimalMark =>
  new Intl.NumberFormat(locale, options).format(0.5).includes(",") ? "," : ".";

/** Swiss French writes 1 234,5 m but 1 234.50 CHF. The digits are grouped as in any other number, which must not take the same mark. */
function getMoneyDecimalMark(locale: string): DecimalMark {
  const mark = getDecimalMark(locale, { style: "currency", currency: "CHF" });
  return new Intl.NumberFormat(locale).format(1_000_000).includes(mark)
    ? getDecimalMark(locale)
    : mark;
}

export const createNotation = (
  locale: string,
  currency: Currency,
  moneyDecimalMark?: DecimalMark,
): Notation => ({
  locale,
  decimalMark: getDecimalMark(locale),
  moneyDecimalMark: moneyDecimalMark ?? getMoneyDecimalMark(locale),
  currency,
});

// Yen, yuan and won, written as words, follow the digits in any language.
const COUNTING_WORD = /^[円元원]$/;

/**
 * Puts the symbol and the sign around the digits. The symbol is the user's own text, and iOS has
 * no `formatToParts`, so the places are read off one euro as the locale writes it.
 */
const moneyPattern = (
  { locale, currency }: Notation,
  sign: 1 | -1,
): ((digits: string) => string) => {
  const euro = new Intl.NumberFormat(locale, {
    style: "currency",
    currency: "EUR",
    currencyDisplay: "narrowSymbol",
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(sign);
  const local = euro.replace(/EUR(\s(?=1))?/, "€");
  const [before = "", after = ""] = (COUNTING_WORD.test(currency.symbol) ? `${sign}€` : local)
    .split("1")
    .map((side) => side.replace("€", () => currency.symbol));
  // A code such as AED stands apart from its digits. Rp and RM do not.
  const gap = /\p{L}{3}$/u.test(before) ? "\u00A0" : "";
  return (digits) => `${before}${gap}${digits}${after}`;
};

export const createNumberFormats = (notation: Notation): NumberFormats => {
  const { locale, moneyDecimalMark, currency } = notation;
  const formatter = (style: "decimal" | "percent"): ((value: number) => string) => {
    const intl = once(
      () => new Intl.NumberFormat(locale, { style, maximumFractionDigits: QUANTITY_DECIMALS }),
    );
    // Adding zero turns -0, which Intl writes with its sign, into 0.
    return (value) => intl().format(value + 0);
  };
  const decimal = formatter("decimal");
  const percent = formatter("percent");
  const positive = once(() => moneyPattern(notation, 1));
  const negative = once(() => moneyPattern(notation, -1));

  return {
    money: (minorUnits) => {
      const { whole, fraction } = digitsOf(minorUnits, currency.decimals);
      const pattern = minorUnits < 0 ? negative() : positive();
      return pattern(joinDigits({ whole: decimal(Number(whole)), fraction }, moneyDecimalMark));
    },
    quantity: (thousandths) => decimal(thousandths / THOUSANDTHS),
    percent: (thousandths) => percent(thousandths / HUNDRED_PERCENT),
    count: decimal,
  };
};
