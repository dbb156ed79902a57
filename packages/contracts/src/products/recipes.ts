import { THOUSANDTHS } from "../numbers";
import type { Opening } from "../openings/records";
import { roundDownToCutStep, toBaseLength } from "../stock/lengths";
import type { Material } from "../stock/records";
import { getSideCount } from "../stock/sizes";
import type { PartLength, Product, RecipePart } from "./records";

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
  return roundDownToCutStep(length, measure);
}

/** The number of cuts of a part that has lengths. */
export const countCuts = ({ count }: Pick<RecipePart, "count">, openingPieces: number): number =>
  (count / THOUSANDTHS) * openingPieces;

/** Whether a part with `lengthCount` lengths comes to a quantity of `material`. A share of a bar or sheet takes a stock size. */
export function canCountCuts(
  { unit, stockSize }: Pick<Material, "unit" | "stockSize">,
  lengthCount: number,
): boolean {
  if (lengthCount === 0) return true;
  if (stockSize !== null) return stockSize.sides.length === lengthCount;
  return unit === "piece" || getSideCount(unit) === lengthCount;
}
