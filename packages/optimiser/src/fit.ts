import { packOffcutOnlyPieces } from "./greedy";
import { createModel } from "./model";
import type { Problem, Size } from "./problem";

export type CuttingRules = Pick<Problem, "kerf" | "minimumStrip" | "canRotate">;

function canCutUnrotated(size: Size, source: Size, rules: CuttingRules): boolean {
  const spareWidth = source.width - size.width;
  const spareHeight = source.height - size.height;
  if (spareWidth === 0 && spareHeight === 0) return true;
  const leastSpare = rules.minimumStrip > 0 ? rules.minimumStrip + rules.kerf : 0;
  return (
    Math.min(size.width, size.height) >= rules.minimumStrip &&
    (spareWidth === 0 || spareWidth >= leastSpare) &&
    (spareHeight === 0 || spareHeight >= leastSpare)
  );
}

/** Whether one piece can be cut from a rectangle with clean edges. */
export function canCutFrom(size: Size, source: Size, rules: CuttingRules): boolean {
  return (
    canCutUnrotated(size, source, rules) ||
    (rules.canRotate && canCutUnrotated({ width: size.height, height: size.width }, source, rules))
  );
}

/**
 * Returns the indexes of the demands that neither trimmed whole stock nor the offcuts can yield.
 * A search starts from the same packing, so it cannot fail on a problem for which this is empty.
 */
export function listUncuttableDemands(problem: Problem): Array<number> {
  return packOffcutOnlyPieces(createModel(problem)).uncuttableIndexes;
}
