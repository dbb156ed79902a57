import { type Bin, isWholeStock } from "./bin";
import { drawInteger } from "./context";
import { insertPiece } from "./insert";
import type { Model } from "./model";
import { compareRanks, type Rank, rankBins } from "./rank";
import { ruinBin, sortByWeight } from "./ruin";
import type { PieceType } from "./tree";

/** A search among complete packings for a better rank, by late acceptance hill climbing. */
export interface Polish {
  bins: ReadonlyArray<Bin>;
  rank: Rank;
  /** The ranks of the latest steps, oldest first. */
  readonly history: Array<Rank>;
  bestBins: ReadonlyArray<Bin>;
  bestRank: Rank;
}

const HISTORY_LENGTH = 10;
const STEP_WORK = 100;
const BIN_WORK = 6;

export function startPolish(model: Model, bins: ReadonlyArray<Bin>): Polish {
  for (const type of model.types) type.weight = type.area;
  const rank = rankBins(model, bins);
  const history = Array<Rank>(HISTORY_LENGTH).fill(rank);
  return { bins, rank, history, bestBins: bins, bestRank: rank };
}

export function stepPolish(model: Model, polish: Polish): void {
  const { context } = model;
  const bins = polish.bins.slice();
  context.work += STEP_WORK + bins.length * BIN_WORK;
  const openIndexes: Array<number> = [];
  const offcutIndexes: Array<number> = [];
  let emptiestIndex = -1;
  let largestFreeArea = -Infinity;
  for (let index = 0; index < bins.length; index++) {
    const bin = bins[index] as Bin;
    if (bin.tree === null) {
      if (!isWholeStock(bin)) offcutIndexes.push(index);
      continue;
    }
    openIndexes.push(index);
    if (bin.freeArea > largestFreeArea) {
      largestFreeArea = bin.freeArea;
      emptiestIndex = index;
    }
  }

  const drawOpenIndex = (): number =>
    openIndexes[drawInteger(context, openIndexes.length)] as number;
  const targetIndex = drawInteger(context, 3) > 0 ? emptiestIndex : drawOpenIndex();
  const pieces: Array<PieceType> = [];
  ruinBin(context, bins, targetIndex, 1 + drawInteger(context, 6), pieces);
  for (let count = drawInteger(context, 3); count > 0; count--)
    ruinBin(context, bins, drawOpenIndex(), 1 + drawInteger(context, 4), pieces);
  sortByWeight(context, pieces, 32);

  // A piece goes to the target, or to an untouched offcut, only if it fits nowhere else.
  const otherIndexes = openIndexes.filter((index) => index !== targetIndex);
  const isOpeningOffcuts = drawInteger(context, 2) === 0;
  const preferredIndexes = isOpeningOffcuts ? otherIndexes.concat(offcutIndexes) : otherIndexes;
  for (const type of pieces) {
    const isPlaced =
      insertPiece(context, bins, preferredIndexes, type, 32) >= 0 ||
      insertPiece(context, bins, [targetIndex], type, 64) >= 0;
    if (!isPlaced) return;
  }

  const rank = rankBins(model, bins);
  const pastRank = polish.history.shift() as Rank;
  if (compareRanks(rank, polish.rank) <= 0 || compareRanks(rank, pastRank) <= 0) {
    polish.bins = bins;
    polish.rank = rank;
  }
  polish.history.push(polish.rank);
  if (compareRanks(rank, polish.bestRank) < 0) {
    polish.bestBins = bins;
    polish.bestRank = rank;
  }
}
