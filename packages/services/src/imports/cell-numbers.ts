import type { Localizer } from "@panetally/i18n/localizer";
import { normalizeText, TWO_WAY_SHAPE, type TypedNumber } from "@panetally/i18n/typed-numbers";

import type { ImportCell } from "./table";

const SCIENTIFIC = /^-?\d+(?:[.,]\d+)?e[+-]?\d+$/;
// A mark that cannot be grouping: other than three digits follow it, or a zero or the other mark comes before it.
const DECIMAL_MARK = /\d([.,])(?:\d{1,2}|\d{4,})$|^0([.,])\d+$|\.\d{3}(,)\d+$|,\d{3}(\.)\d+$/;

/** The price list may be in another currency's sign than the app's. */
const removeCurrencySigns = (text: string): string =>
  normalizeText(text)
    .replace(/^\p{Sc}|\p{Sc}$/gu, "")
    .trim();

/** The one decimal mark that `cells` show, or null if they show neither or both. */
export function findDecimalMark(cells: ReadonlyArray<ImportCell>): string | null {
  const marks = new Set(
    cells.flatMap((cell) =>
      typeof cell === "string"
        ? (DECIMAL_MARK.exec(removeCurrencySigns(cell))?.slice(1).filter(Boolean) ?? [])
        : [],
    ),
  );
  return marks.size === 1 ? ([...marks][0] ?? null) : null;
}

/** Four decimals can be read in only one way. */
const toUnambiguousText = (value: number): string =>
  Number.isInteger(value) ? String(value) : String(value).replace(/\.\d{3}$/, "$&0");

const MAX_ROUNDING_SHARE = 0.005;

/** A formula's result is rounded as the sheet shows it, unless that changes it much, as 0.035 to 0.04 would. */
function roundFormulaResult(value: number, decimals: number): number {
  const rounded = Number(value.toFixed(decimals));
  return Math.abs(rounded - value) <= Math.abs(value) * MAX_ROUNDING_SHARE ? rounded : value;
}

function resolveNumberText(cell: ImportCell, decimalMark: string | null, decimals: number): string {
  if (typeof cell === "number") return toUnambiguousText(roundFormulaResult(cell, decimals));
  const text = removeCurrencySigns(cell);
  // The accounting format writes 0 as a dash.
  if (text === "-") return "0";
  if (SCIENTIFIC.test(text)) return toUnambiguousText(Number(text.replace(",", ".")));
  const [, whole, mark, digits] = TWO_WAY_SHAPE.exec(text) ?? [];
  if (mark === undefined || decimalMark === null) return text;
  return mark === decimalMark ? `${whole}.${digits}0` : `${whole}${digits}`;
}

/** Reads `cell` as if it were typed, except that the file's `decimalMark` settles what 1.250 means. */
export const parseCellNumber = (
  cell: ImportCell,
  kind: "money" | "quantity",
  decimalMark: string | null,
  { numbers }: Localizer,
): TypedNumber => numbers.parse(resolveNumberText(cell, decimalMark, numbers.decimals(kind)), kind);
