import { type Bin, createBin } from "./bin";
import { type Context, drawInteger } from "./context";
import { fillGap, type Gap, listGaps } from "./gaps";
import { lowerForRounding } from "./model";
import { fitsRegion, type Leaf, type PieceType } from "./tree";

const CALL_WORK = 20;
const BIN_WORK = 2;
const GAP_WORK = 5;

/**
 * Puts a piece into the gap that it fits best among the `bins` at `binIndexes`, and replaces that
 * bin. Returns its index, or -1 if the piece fits nowhere. `noise` is the largest random surcharge
 * on a gap's cost, in sixteenths.
 */
export function insertPiece(
  context: Context,
  bins: Array<Bin>,
  binIndexes: ReadonlyArray<number>,
  type: PieceType,
  noise: number,
): number {
  const { leaves } = type;
  const leastArea = lowerForRounding(type.area);
  const rejectedGaps: Array<Gap> = [];
  for (;;) {
    context.work += CALL_WORK + binIndexes.length * BIN_WORK;
    let bestCost = Infinity;
    let bestIndex = -1;
    let bestGap: Gap | null = null;
    let bestLeaf: Leaf | null = null;
    // Indexed loops, because iterators take several times as long without a JIT.
    for (let position = 0; position < binIndexes.length; position++) {
      const binIndex = binIndexes[position] as number;
      const bin = bins[binIndex] as Bin;
      if (bin.freeArea < leastArea) continue;
      const gaps = (bin.gaps ??= listGaps(
        context,
        bin.tree,
        bin.source.width,
        bin.source.height,
        context.minimumSide,
        context.minimumArea,
      ));
      context.work += gaps.length * GAP_WORK;
      for (let gapIndex = 0; gapIndex < gaps.length; gapIndex++) {
        const gap = gaps[gapIndex] as Gap;
        const { width, height } = gap;
        if (width * height < leastArea) continue;
        for (let leafIndex = 0; leafIndex < leaves.length; leafIndex++) {
          const leaf = leaves[leafIndex] as Leaf;
          const spareWidth = width - leaf.width;
          const spareHeight = height - leaf.height;
          if (spareWidth !== 0 && spareWidth < leaf.widthMargin) continue;
          if (spareHeight !== 0 && spareHeight < leaf.heightMargin) continue;
          const besideArea = spareWidth * height;
          const belowArea = spareHeight * width;
          let cost =
            besideArea < belowArea ? 3 * besideArea + belowArea : 3 * belowArea + besideArea;
          if (cost >= bestCost) continue;
          if (noise > 0) cost += (cost * drawInteger(context, noise)) / 16;
          if (cost >= bestCost || rejectedGaps.includes(gap)) continue;
          bestCost = cost;
          bestIndex = binIndex;
          bestGap = gap;
          bestLeaf = leaf;
        }
      }
    }
    if (bestGap === null || bestLeaf === null) return -1;

    // The minimum strip can rule out a gap through a part elsewhere in the tree.
    const { source } = bins[bestIndex] as Bin;
    const tree = fillGap(context, bestGap, bestLeaf);
    if (fitsRegion(tree, source.width, source.height)) {
      bins[bestIndex] = createBin(source, tree);
      return bestIndex;
    }
    rejectedGaps.push(bestGap);
  }
}
