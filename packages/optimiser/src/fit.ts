import { packOffcutOnlyPieces } from "./greedy";
import { createModel } from "./model";
import type { Problem } from "./problem";

export { canCutFrom } from "./can-cut";

/**
 * Returns the indexes of the demands that neither trimmed whole stock nor the offcuts can yield.
 * A search starts from the same packing, so it cannot fail on a problem for which this is empty.
 */
export function listUncuttableDemands(problem: Problem): Array<number> {
  return packOffcutOnlyPieces(createModel(problem)).uncuttableIndexes;
}
