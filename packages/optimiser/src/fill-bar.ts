import { type Bin, createBin } from "./bin";
import type { Context } from "./context";
import { joinTrees, type Leaf, type PieceType } from "./tree";

const MAX_SUBSET_COUNT = 50;
/** A subset is a 32-bit mask. */
const MAX_CANDIDATE_COUNT = 30;
const SUBSET_WORK = 10;
const CANDIDATE_WORK = 2;

/** Moves the subset of `pieces` that fills the bar best into it, by a limited depth-first search. */
export function fillBar(context: Context, bin: Bin, pieces: Array<PieceType>): Bin {
  const candidateCount = Math.min(pieces.length, MAX_CANDIDATE_COUNT);
  let subsetCount = 0;
  let bestMask = 0;
  let leastFreeLength = bin.freeArea;

  function extendSubset(startIndex: number, mask: number, freeLength: number): void {
    context.work += SUBSET_WORK + (candidateCount - startIndex) * CANDIDATE_WORK;
    if (freeLength < leastFreeLength) {
      leastFreeLength = freeLength;
      bestMask = mask;
    }
    for (
      let index = startIndex;
      index < candidateCount && subsetCount < MAX_SUBSET_COUNT;
      index++
    ) {
      const type = pieces[index] as PieceType;
      if (type.area > freeLength || (index > startIndex && type === pieces[index - 1])) continue;
      subsetCount++;
      extendSubset(index + 1, mask | (1 << index), freeLength - type.area);
    }
  }

  extendSubset(0, 0, bin.freeArea);
  let { tree } = bin;
  for (let index = candidateCount - 1; index >= 0; index--) {
    if ((bestMask & (1 << index)) === 0) continue;
    const leaf = pieces.splice(index, 1)[0]?.leaves[0] as Leaf;
    tree = tree ? joinTrees(context, "x", leaf, tree) : leaf;
  }
  return createBin(bin.source, tree);
}
