import type { Bin } from "./bin";
import { drawInteger } from "./context";
import { insertPiece } from "./insert";
import type { Model } from "./model";
import {
  applyMove,
  createMove,
  createPacking,
  drawBinIndex,
  type Move,
  openOffcut,
  type Packing,
  ruinBin,
  sortPieces,
} from "./move";
import { compareRanks, type Rank, rankPacking } from "./rank";

/** A search among complete packings for a better rank, by hill climbing. */
export interface Polish {
  packing: Packing;
  rank: Rank;
}

const MAX_TARGET_PIECE_COUNT = 14;
const ORDER_NOISE = 32;
const LOW_GAP_NOISE = 32;
/** Enough to try any gap, since the tightest one does not always leave the largest remnant. */
const HIGH_GAP_NOISE = 1024;
const STEP_WORK = 150;
const BIN_WORK = 3;

export function startPolish(model: Model, bins: ReadonlyArray<Bin>): Polish {
  const packing = createPacking(bins);
  return { packing, rank: rankPacking(model, packing) };
}

function findEmptiestIndex(bins: ReadonlyArray<Bin>): number {
  let emptiestIndex = 0;
  for (let index = 1; index < bins.length; index++)
    if ((bins[index] as Bin).freeArea > (bins[emptiestIndex] as Bin).freeArea)
      emptiestIndex = index;
  return emptiestIndex;
}

/**
 * Ruins a target bin, usually the emptiest, and up to two others. A piece returns to the target only
 * if the others have no room. Returns null if a piece fits nowhere.
 */
function drawMove(model: Model, packing: Packing): Move | null {
  const { context } = model;
  const move = createMove(packing);
  const targetIndex =
    drawInteger(context, 4) > 0 ? findEmptiestIndex(packing.bins) : drawBinIndex(context, move, 1);
  ruinBin(context, move, targetIndex, 1 + drawInteger(context, MAX_TARGET_PIECE_COUNT));
  const targetBins = move.bins.splice(0);
  for (let count = drawInteger(context, 3); count > 0; count--)
    ruinBin(context, move, drawBinIndex(context, move, 3), 1 + drawInteger(context, 4));
  sortPieces(context, move, ORDER_NOISE);

  const noise = drawInteger(context, 2) === 0 ? LOW_GAP_NOISE : HIGH_GAP_NOISE;
  const isOffcutPreferred = drawInteger(context, 2) === 0;
  // A larger offcut than one piece needs may take all of them.
  const totalArea = move.pieces.reduce((sum, { area }) => sum + area, 0);
  const leastArea = (totalArea * drawInteger(context, 4)) / 2;
  for (const type of move.pieces) {
    const isPlaced =
      insertPiece(context, move.bins, type, noise) ||
      (isOffcutPreferred && openOffcut(model, move, type, leastArea, noise)) ||
      insertPiece(context, targetBins, type, noise) ||
      openOffcut(model, move, type, leastArea, noise);
    if (!isPlaced) return null;
  }
  move.bins.unshift(...targetBins);
  return move;
}

export function stepPolish(model: Model, polish: Polish): void {
  model.context.work += STEP_WORK + polish.packing.bins.length * BIN_WORK;
  const move = drawMove(model, polish.packing);
  if (move === null) return;
  const packing = applyMove(model.context, move);
  const rank = rankPacking(model, packing);
  if (compareRanks(rank, polish.rank) > 0) return;
  polish.packing = packing;
  polish.rank = rank;
}
