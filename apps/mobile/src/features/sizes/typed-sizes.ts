import { SizeRow, type Measure, type Sizes } from "@panetally/contracts/stock/records";
import { getMeasuredUnit, getSideCount, type MeasuredRow } from "@panetally/contracts/stock/sizes";
import { check } from "@panetally/contracts/validation";
import type { NumberFields } from "@panetally/i18n/number-fields";
import type { TypedNumber } from "@panetally/i18n/typed-numbers";

/** `sides` always has two texts, of which a length uses the first. */
export type TypedRow = Omit<SizeRow, "sides" | "pieces"> & {
  readonly sides: ReadonlyArray<string>;
  readonly pieces: string;
};

/** What a line without a unit can be priced by. */
export const PRICE_BASES = ["area", "length", "piece"] as const;
export type PriceBasis = (typeof PRICE_BASES)[number];

export type TypedSizes = {
  readonly measure: Measure;
  readonly basis: PriceBasis;
  readonly rows: ReadonlyArray<TypedRow>;
};

/** For a cell that is left blank. A prefilled 1 would become 14 for someone who types 4 at once. */
export const DEFAULT_PIECES = 1;

export const BLANK_ROW: TypedRow = { sides: ["", ""], pieces: "" };

export const isBlankRow = ({ sides }: TypedRow): boolean => sides.every((side) => side === "");

export const toTypedRows = (
  { measure, rows }: Sizes,
  numbers: NumberFields,
): ReadonlyArray<TypedRow> =>
  rows.map((row) => ({
    ...row,
    sides: [0, 1].map((index) => numbers.sideToField(row.sides[index] ?? null, measure)),
    pieces: numbers.toField(row.pieces, "whole"),
  }));

export const getBasisUnit = (basis: PriceBasis, measure: Measure): string =>
  basis === "piece" ? "piece" : getMeasuredUnit(measure, basis === "area" ? 2 : 1);

/** Existing rows keep their sides where the unit allows it: an opening has a height even if it is priced by length. */
export function getRowSideCount(unit: string, sizes: Sizes | null): 1 | 2 {
  const sideCount = getSideCount(unit);
  if (sizes?.rows.some(({ style }) => style !== undefined)) return 2;
  return sideCount ?? (sizes?.rows[0]?.sides.length === 1 ? 1 : 2);
}

const getValue = (typed: TypedNumber): number | null => (typed.ok ? typed.value : null);

/** For the running total, which leaves out a row that is still being typed. */
export const listCompleteRows = (
  { measure, rows }: TypedSizes,
  sideCount: 1 | 2,
  numbers: NumberFields,
): ReadonlyArray<MeasuredRow> =>
  rows.flatMap(({ sides, pieces }) => {
    const row = check(SizeRow, {
      sides: sides.slice(0, sideCount).map((side) => getValue(numbers.parseSide(side, measure))),
      pieces: pieces === "" ? DEFAULT_PIECES : getValue(numbers.parse(pieces, "whole")),
    });
    return row.ok ? [{ ...row.value, measure }] : [];
  });
