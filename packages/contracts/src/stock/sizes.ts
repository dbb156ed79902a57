import { divideHalfUp, THOUSANDTHS, type Quantity } from "../numbers";
import { FOOT, fromBaseLength, METRE, toBaseLength } from "./lengths";
import { SIDE_SCALE, type Charging, type Measure, type SizeRow, type Sizes } from "./records";

/** `extent` is one unit as a base length, or its square for an area. */
type UnitGeometry = { readonly sideCount: 0 | 1 | 2; readonly extent: bigint };

const MEASURED_UNITS = new Map<string | null, UnitGeometry>([
  ["m2", { sideCount: 2, extent: METRE * METRE }],
  ["ft2", { sideCount: 2, extent: FOOT * FOOT }],
  ["m", { sideCount: 1, extent: METRE }],
  ["ft", { sideCount: 1, extent: FOOT }],
]);

const getUnitGeometry = (unit: string | null): UnitGeometry =>
  MEASURED_UNITS.get(unit) ?? { sideCount: 0, extent: 1n };

/** Two for an area, one for a length, and null for a unit that is not measured. */
export const getSideCount = (unit: string | null): 1 | 2 | null =>
  getUnitGeometry(unit).sideCount || null;

/** One of a measured `unit` as a base length, or its square for an area. */
export const getUnitExtent = (unit: string): bigint => getUnitGeometry(unit).extent;

/** The unit of length or area that goes with `measure`. */
export function getMeasuredUnit(measure: Measure, sideCount: 1 | 2): string {
  if (measure === "in") return sideCount === 2 ? "ft2" : "ft";
  return sideCount === 2 ? "m2" : "m";
}

/** A row that carries its own measure. */
export type MeasuredRow = Pick<SizeRow, "sides" | "pieces"> & { readonly measure: Measure };

/** The base lengths of the sides that `unit` counts, each taken up to the step. */
function listChargedLengths(
  { sides, measure }: MeasuredRow,
  unit: string | null,
  charging?: Charging,
): ReadonlyArray<bigint> {
  const step = charging?.step ? toBaseLength(charging.step, charging.measure) : 1n;
  return sides
    .slice(0, getUnitGeometry(unit).sideCount)
    .map((side) => ((toBaseLength(side, measure) + step - 1n) / step) * step);
}

/** One piece before the minimum, in thousandths of the unit's `extent`. */
const calculatePieceExtent = (row: MeasuredRow, unit: string | null, charging?: Charging): bigint =>
  listChargedLengths(row, unit, charging).reduce(
    (extent, length) => extent * length,
    BigInt(THOUSANDTHS),
  );

const getMinimumExtent = (unit: string | null, charging?: Charging): bigint =>
  BigInt(charging?.minimum ?? 0) * getUnitGeometry(unit).extent;

/** Sums exactly and rounds once. A length counts the first side, and an unmeasured unit the pieces. */
export function sumRows(
  rows: ReadonlyArray<MeasuredRow>,
  unit: string | null,
  charging?: Charging,
): Quantity {
  const minimum = getMinimumExtent(unit, charging);
  const total = rows.reduce((sum, row) => {
    const extent = calculatePieceExtent(row, unit, charging);
    return sum + (extent > minimum ? extent : minimum) * BigInt(row.pieces);
  }, 0n);
  return divideHalfUp(total, getUnitGeometry(unit).extent);
}

/** An opening that is priced by length is charged by its width. */
function isRowInUnit({ sides, style }: SizeRow, unit: string | null): boolean {
  const sideCount = getSideCount(unit);
  return (
    sideCount === null || sides.length === sideCount || (sideCount === 1 && style !== undefined)
  );
}

/** The quantity that is charged for `sizes`, or null where their rows do not fit `unit`. */
export const calculateQuantity = (
  { measure, rows, charging }: Sizes,
  unit: string | null,
): Quantity | null =>
  rows.every((row) => isRowInUnit(row, unit))
    ? sumRows(
        rows.map(({ sides, pieces }) => ({ sides, pieces, measure })),
        unit,
        charging,
      )
    : null;

export type ChargedSize =
  | { readonly kind: "minimum"; readonly quantity: Quantity }
  | { readonly kind: "rounded"; readonly sides: ReadonlyArray<number>; readonly measure: Measure };

/** What one piece of `row` is charged as, or null if that is its measured size. */
export function getChargedSize(
  row: MeasuredRow,
  unit: string | null,
  charging: Charging,
): ChargedSize | null {
  const extent = calculatePieceExtent(row, unit, charging);
  if (extent < getMinimumExtent(unit, charging))
    return { kind: "minimum", quantity: charging.minimum };
  if (extent === calculatePieceExtent(row, unit)) return null;
  const { measure } = charging;
  const lengths = listChargedLengths(row, unit, charging);
  return {
    kind: "rounded",
    measure,
    sides: lengths.map((length) => fromBaseLength(length, measure)),
  };
}

/** The marks between two inches on a tape: the eighths, then the rarer sixteenths. */
export const TAPE_FRACTIONS: ReadonlyArray<number> = [
  2, 4, 6, 8, 10, 12, 14, 1, 3, 5, 7, 9, 11, 13, 15,
].map((sixteenths) => (sixteenths * SIDE_SCALE) / 16);

export const fractionOf = (side: number): number => side % SIDE_SCALE;

export const withFraction = (side: number, fraction: number): number =>
  side - fractionOf(side) + fraction;
