import {
  HUNDRED_PERCENT,
  MAX_MONEY,
  MAX_QUANTITY,
  QUANTITY_DECIMALS,
} from "@panetally/contracts/numbers";
import type { Measure } from "@panetally/contracts/stock/records";

import { parseInfixAmount } from "./infix-amounts";
import type { Notation } from "./number-formats";
import { digitsOf, joinDigits, withoutTrailingZeros } from "./scaled-digits";
import { parseSide, writeSide } from "./sides";
import { readDecimal, readTyped, type NumberKind, type TypedNumber } from "./typed-numbers";

/** Between a stored number and the text of its field. What is written parses back unchanged. */
export type NumberFields = {
  readonly decimalMark: string;
  readonly parse: (text: string, kind: NumberKind) => TypedNumber;
  readonly toField: (value: number | null, kind: NumberKind) => string;
  readonly decimals: (kind: NumberKind) => number;
  readonly parseSide: (text: string, measure: Measure) => TypedNumber;
  readonly sideToField: (side: number | null, measure: Measure) => string;
};

type KindRules = {
  readonly decimals: number;
  readonly limit: number;
  readonly symbols: ReadonlyArray<string>;
};

// How an amount is written by hand, beside the sign that the app prints.
const CURRENCY_WORDS = new Map([
  ["¥", ["円", "元"]],
  ["₩", ["원"]],
  ["₫", ["đ"]],
  ["₹", ["Rs"]],
]);

export const createNumberFields = ({
  decimalMark,
  moneyDecimalMark,
  currency,
}: Notation): NumberFields => {
  const words = CURRENCY_WORDS.get(currency.symbol.normalize("NFKC")) ?? [];
  const kinds: Readonly<Record<NumberKind, KindRules>> = {
    money: { decimals: currency.decimals, limit: MAX_MONEY, symbols: [currency.symbol, ...words] },
    quantity: { decimals: QUANTITY_DECIMALS, limit: MAX_QUANTITY, symbols: [] },
    // A markup may pass 100%. A tax or a discount is held to 100 by its own rule.
    percent: { decimals: QUANTITY_DECIMALS, limit: 10 * HUNDRED_PERCENT, symbols: ["%"] },
    whole: { decimals: 0, limit: Number.MAX_SAFE_INTEGER, symbols: [] },
  };

  const getMark = (kind: NumberKind): string => (kind === "money" ? moneyDecimalMark : decimalMark);

  return {
    decimalMark,
    parse: (text, kind) => {
      const { decimals, limit, symbols } = kinds[kind];
      const field = { decimalMark: getMark(kind), decimals, usualDecimals: decimals, limit };
      return readTyped(text, symbols, (numericText) => {
        const result = readDecimal(numericText, field);
        if (result.ok || result.problem !== "notANumber" || kind !== "money") return result;
        return parseInfixAmount(text, symbols, field) ?? result;
      });
    },
    toField: (value, kind) => {
      if (value === null) return "";
      const { whole, fraction } = digitsOf(value, kinds[kind].decimals);
      const needed = withoutTrailingZeros(fraction);
      // Money opens as 12 or 12.50, never as 12.5.
      const shown = kind === "money" && needed !== "" ? fraction : needed;
      return `${value < 0 ? "-" : ""}${joinDigits({ whole, fraction: shown }, getMark(kind))}`;
    },
    decimals: (kind) => kinds[kind].decimals,
    parseSide: (text, measure) => parseSide(text, measure, decimalMark),
    sideToField: (side, measure) => (side === null ? "" : writeSide(side, measure, decimalMark)),
  };
};
