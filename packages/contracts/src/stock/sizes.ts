import * as Schema from "effect/Schema";

import { divideHalfUp, THOUSANDTHS, type Quantity } from "../numbers";
import type { IssueCode, InputSchema } from "../validation";
import { SIDE_SCALE, Sizes, type Measure } from "./records";

// Lengths are in tenths of a millimetre, in which an inch and a foot are both whole.
const MEASURE_LENGTHS: Readonly<Record<Measure, bigint>> = { mm: 10n, cm: 100n, in: 254n };
const METRE = 10_000n;
const FOOT = 3048n;

const MEASURED_UNITS = new Map<string | null, { readonly sides: 1 | 2; readonly length: bigint }>([
  ["m2", { sides: 2, length: METRE }],
  ["ft2", { sides: 2, length: FOOT }],
  ["m", { sides: 1, length: METRE }],
  ["ft", { sides: 1, length: FOOT }],
]);

/** Two for an area, one for a length, and null for a unit that is not measured. */
export const getSideCount = (unit: string | null): 1 | 2 | null =>
  MEASURED_UNITS.get(unit)?.sides ?? null;

/** The rows summed exactly and rounded once, or null where they do not fit the unit. */
export const quantityFromSizes = (
  { measure, rows }: Sizes,
  unit: string | null,
): Quantity | null => {
  const target = MEASURED_UNITS.get(unit);
  if (target === undefined || rows.some(({ sides }) => sides.length !== target.sides)) return null;

  const extents = rows.map(({ sides, pieces }) =>
    sides.reduce((size, side) => size * BigInt(side) * MEASURE_LENGTHS[measure], BigInt(pieces)),
  );
  const total = extents.reduce((sum, extent) => sum + extent, 0n);
  const edge = target.length * BigInt(SIDE_SCALE);
  return divideHalfUp(total * BigInt(THOUSANDTHS), target.sides === 2 ? edge * edge : edge);
};

const MIN_SIDE_MM = 10;
// In cm or inches, a row whose sides are all under these was typed in metres or feet.
const MIN_LONGEST_SIDE_MM = { cm: 50, in: 75 };
// In cm or inches, a side over these was typed in millimetres.
const MAX_LONGEST_SIDE_MM = 20_000;
const MAX_SHORTEST_PANE_SIDE_MM = 5000;

/** For each of a row's `sides`, the issue if it was surely typed in another measure. */
function listSideIssues(
  sides: ReadonlyArray<number>,
  measure: Measure,
): ReadonlyArray<IssueCode | null> {
  const sidesMm = sides.map(
    (side) => (side * Number(MEASURE_LENGTHS[measure])) / Number(MEASURE_LENGTHS.mm) / SIDE_SCALE,
  );
  if (measure === "mm")
    return sidesMm.map((sideMm) => (sideMm < MIN_SIDE_MM ? "notMillimetres" : null));

  const isRowTooSmall = Math.max(...sidesMm) < MIN_LONGEST_SIDE_MM[measure];
  const isPaneTooLarge = sides.length === 2 && Math.min(...sidesMm) > MAX_SHORTEST_PANE_SIDE_MM;
  return sidesMm.map((sideMm) => {
    if (isRowTooSmall || sideMm < MIN_SIDE_MM) return "sideTooSmall";
    return isPaneTooLarge || sideMm > MAX_LONGEST_SIDE_MM ? "sideTooLarge" : null;
  });
}

/** Nothing is cut to 2.4 mm or to 1200 × 900 cm: such sides were typed in another measure. */
export const SizesInput: InputSchema<Sizes> = Sizes.check(
  Schema.makeFilter<Sizes>(({ measure, rows }) =>
    rows.flatMap(({ sides }, rowIndex) =>
      listSideIssues(sides, measure).flatMap((issue, sideIndex) =>
        issue === null ? [] : [{ path: ["rows", rowIndex, "sides", sideIndex], issue }],
      ),
    ),
  ),
);

/** The marks between two inches on a tape: the eighths, then the rarer sixteenths. */
export const TAPE_FRACTIONS: ReadonlyArray<number> = [
  2, 4, 6, 8, 10, 12, 14, 1, 3, 5, 7, 9, 11, 13, 15,
].map((sixteenths) => (sixteenths * SIDE_SCALE) / 16);

export const fractionOf = (side: number): number => side % SIDE_SCALE;

export const withFraction = (side: number, fraction: number): number =>
  side - fractionOf(side) + fraction;
