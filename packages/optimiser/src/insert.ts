import { type Bin, createBin } from "./bin";
import { type Context, drawInteger } from "./context";
import { fillGap, type Gap, listGaps } from "./gaps";
import { fitsRegion, type Leaf, type PieceType, type Source } from "./tree";

/**
 * A gap costs the areas that the piece leaves beside and below it. The smaller of the two counts
 * `TIGHTNESS_FACTOR` times, and one that is too narrow for any piece `WASTE_FACTOR` times more.
 */
const TIGHTNESS_FACTOR = 24;
const WASTE_FACTOR = 32;

const CALL_WORK = 20;
const BIN_WORK = 2;
const GAP_WORK = 5;

/** Tells `context` which pieces come next, so that gaps too small for all of them are not listed. */
export function preparePieces(context: Context, pieces: ReadonlyArray<PieceType>): void {
  let side = Infinity;
  let area = Infinity;
  for (let index = 0; index < pieces.length; index++) {
    const type = pieces[index] as PieceType;
    if (type.shortSide < side) side = type.shortSide;
    if (type.leastGapArea < area) area = type.leastGapArea;
  }
  context.minimumSide = side > context.stripWidth ? side : context.stripWidth;
  context.minimumArea = area;
}

/**
 * Puts a piece into the gap that it fits best, and replaces that bin in `bins`. Returns false if it
 * fits nowhere. `noise` is the largest random surcharge on a gap's cost, in sixteenths.
 */
export function insertPiece(
  context: Context,
  bins: Array<Bin>,
  type: PieceType,
  noise: number,
): boolean {
  const { minimumSide } = context;
  const { leaves, leastGapArea } = type;
  let rejectedGaps: Array<Gap> | null = null;
  for (;;) {
    let work = CALL_WORK + bins.length * BIN_WORK;
    let bestCost = Infinity;
    let bestIndex = 0;
    let bestGap: Gap | null = null;
    let bestLeaf: Leaf | null = null;
    // Indexed loops, because iterators take several times as long without a JIT.
    for (let binIndex = 0; binIndex < bins.length; binIndex++) {
      const bin = bins[binIndex] as Bin;
      if (bin.freeArea < leastGapArea) continue;
      const gaps = (bin.gaps ??= listGaps(context, bin.tree, bin.source, context));
      work += gaps.length * GAP_WORK;
      for (let gapIndex = 0; gapIndex < gaps.length; gapIndex++) {
        const gap = gaps[gapIndex] as Gap;
        const { width, height } = gap;
        if (width * height < leastGapArea) continue;
        for (let leafIndex = 0; leafIndex < leaves.length; leafIndex++) {
          const leaf = leaves[leafIndex] as Leaf;
          const spareWidth = width - leaf.width;
          if (spareWidth < leaf.widthMargin && spareWidth !== 0) continue;
          const spareHeight = height - leaf.height;
          if (spareHeight < leaf.heightMargin && spareHeight !== 0) continue;
          const besideArea = spareWidth * height;
          const belowArea = spareHeight * width;
          let cost =
            besideArea < belowArea
              ? TIGHTNESS_FACTOR * besideArea + belowArea
              : TIGHTNESS_FACTOR * belowArea + besideArea;
          if (spareWidth < minimumSide) cost += WASTE_FACTOR * besideArea;
          if (spareHeight < minimumSide) cost += WASTE_FACTOR * belowArea;
          if (cost >= bestCost) continue;
          if (noise > 0) cost += (cost * drawInteger(context, noise)) / 16;
          if (cost >= bestCost || rejectedGaps?.includes(gap)) continue;
          bestCost = cost;
          bestIndex = binIndex;
          bestGap = gap;
          bestLeaf = leaf;
        }
      }
    }
    context.work += work;
    if (bestGap === null || bestLeaf === null) return false;

    // The minimum strip can rule out a gap through a part elsewhere in the tree.
    const { source } = bins[bestIndex] as Bin;
    const tree = fillGap(context, bestGap, bestLeaf);
    if (context.stripWidth === 0 || fitsRegion(tree, source.width, source.height)) {
      bins[bestIndex] = createBin(source, tree);
      return true;
    }
    (rejectedGaps ??= []).push(bestGap);
  }
}

/** Appends a bin that holds one piece. `source` must be able to yield it. */
export function openBin(
  context: Context,
  bins: Array<Bin>,
  source: Source,
  type: PieceType,
  noise: number,
): void {
  const newBins = [createBin(source, null)];
  insertPiece(context, newBins, type, noise);
  bins.push(...newBins);
}
