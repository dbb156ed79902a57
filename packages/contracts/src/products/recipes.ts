import { THOUSANDTHS } from "../numbers";
import type { Opening } from "../openings/records";
import { fromBaseLength, toBaseLength } from "../stock/lengths";
import { SIDE_SCALE, type Measure } from "../stock/records";
import { getSideCount } from "../stock/sizes";
import type { PartLength, Product, RecipePart } from "./records";

/** By the opening's measure: 1 mm, or 1/16 in. */
const CUT_STEPS: Readonly<Record<Measure, number>> = {
  mm: SIDE_SCALE,
  cm: SIDE_SCALE / 10,
  in: SIDE_SCALE / 16,
};

export type OpeningSize = Pick<Opening, "measure" | "width" | "height">;

/** In the opening's measure, rounded down to its cut step. It is 0 or less if the allowance leaves nothing. */
export function calculateCutLength(
  { side, divisor, allowance }: PartLength,
  { measure: allowanceMeasure }: Pick<Product, "measure">,
  opening: OpeningSize,
): number {
  const { measure } = opening;
  const length =
    toBaseLength(opening[side], measure) / BigInt(divisor) +
    toBaseLength(allowance, allowanceMeasure);
  return fromBaseLength(length - (length % toBaseLength(CUT_STEPS[measure], measure)), measure);
}

/** The number of cuts of a part that has lengths. */
export const countCuts = ({ count }: Pick<RecipePart, "count">, openingPieces: number): number =>
  (count / THOUSANDTHS) * openingPieces;

/** Whether a part with `lengthCount` lengths comes to a quantity in `unit`. A cut is no whole bar or sheet. */
export const canCountCutsIn = (unit: string, lengthCount: number): boolean =>
  lengthCount === 0 || unit === "piece" || getSideCount(unit) === lengthCount;
