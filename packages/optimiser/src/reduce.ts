import { type Bin, isWholeStock } from "./bin";
import { drawInteger } from "./context";
import { fillBar } from "./fill-bar";
import { packGreedily } from "./greedy";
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
import { collectPieces, type PieceType } from "./tree";

interface PartialPacking {
  readonly packing: Packing;
  readonly unplacedPieces: ReadonlyArray<PieceType>;
  readonly unplacedArea: number;
}

/** An attempt to do with one sheet or bar fewer. It has succeeded when no piece is unplaced. */
export interface Reduction {
  current: PartialPacking;
  /** The one with the least unplaced area so far. */
  best: PartialPacking;
  /** By type index, the cost of leaving a piece unplaced. */
  readonly weights: Array<number>;
  readonly meanArea: number;
}

/** A step tries to place this many of the unplaced pieces, those that have waited longest. */
const MAX_RETRIED_COUNT = 8;
/** The share of its first weight that a piece gains in each step for which it stays unplaced. */
const WEIGHT_GROWTH = 1 / 256;
/** A step may add up to this share of a mean piece to the unplaced weight. */
const TOLERANCE = 0.1;
const ORDER_NOISE = 4;
const GAP_NOISE = 32;
const STEP_WORK = 100;
const PIECE_WORK = 4;

/** Large pieces weigh more than their area, because they are harder to place. */
function getFirstWeight({ area }: PieceType, meanArea: number): number {
  return (area * (area / meanArea + 1)) / 2;
}

function createPartialPacking(
  packing: Packing,
  unplacedPieces: ReadonlyArray<PieceType>,
): PartialPacking {
  return {
    packing,
    unplacedPieces,
    unplacedArea: unplacedPieces.reduce((sum, { area }) => sum + area, 0),
  };
}

/** Takes away the emptiest whole stock in `bins`, which must hold some. */
export function startReduction(
  { context, types, pieceCount }: Model,
  bins: ReadonlyArray<Bin>,
): Reduction {
  context.work += (types.length + bins.length) * 2 * PIECE_WORK;
  const emptiestBin = bins
    .filter(isWholeStock)
    .reduce((emptiest, bin) => (bin.freeArea > emptiest.freeArea ? bin : emptiest));
  const pieces: Array<PieceType> = [];
  if (emptiestBin.tree) collectPieces(emptiestBin.tree, pieces);
  const otherBins = bins.slice();
  otherBins.splice(bins.indexOf(emptiestBin), 1);
  const current = createPartialPacking(createPacking(otherBins), pieces);
  const meanArea = types.reduce((sum, { area, count }) => sum + area * count, 0) / pieceCount;
  const weights = types.map((type) => getFirstWeight(type, meanArea));
  return { current, best: current, weights, meanArea };
}

/** Takes two to five pieces out of each of two to four bins. */
function ruinBins({ context, problem }: Model, move: Move): void {
  if (move.packing.bins.length === 0) return;
  // Most bars are full, so it takes more draws to find one with room.
  const drawCount = problem.shape === "bar" ? 6 : 4;
  for (let count = 2 + drawInteger(context, 3); count > 0; count--)
    ruinBin(context, move, drawBinIndex(context, move, drawCount), 2 + drawInteger(context, 4));
}

/** One step of ruin and recreate, which is kept unless the unplaced pieces then weigh more. */
export function stepReduction(model: Model, reduction: Reduction): void {
  const { context } = model;
  const { weights, meanArea, current } = reduction;
  context.work += STEP_WORK;
  const move = createMove(current.packing);
  const { bins, pieces } = move;
  const unplacedPieces = current.unplacedPieces.slice();
  let allowedWeight = (meanArea * TOLERANCE * (1 + drawInteger(context, 256))) / 256;
  while (unplacedPieces.length > 0 && pieces.length < MAX_RETRIED_COUNT) {
    const type = unplacedPieces.shift() as PieceType;
    const weight = (weights[type.index] as number) + getFirstWeight(type, meanArea) * WEIGHT_GROWTH;
    weights[type.index] = weight;
    pieces.push(type);
  }
  for (let index = 0; index < pieces.length; index++)
    allowedWeight += weights[(pieces[index] as PieceType).index] as number;

  ruinBins(model, move);
  sortPieces(context, move, ORDER_NOISE);
  if (model.problem.shape === "bar")
    for (let index = bins.length - 1; index >= 0; index--)
      bins[index] = fillBar(context, bins[index] as Bin, pieces);
  for (let index = 0; index < pieces.length; index++) {
    const type = pieces[index] as PieceType;
    if (insertPiece(context, bins, type, GAP_NOISE) || openOffcut(model, move, type, 0, GAP_NOISE))
      continue;
    allowedWeight -= weights[type.index] as number;
    if (allowedWeight < 0) return;
    unplacedPieces.push(type);
  }

  context.work += unplacedPieces.length * PIECE_WORK;
  reduction.current = createPartialPacking(applyMove(context, move), unplacedPieces);
  if (reduction.current.unplacedArea < reduction.best.unplacedArea)
    reduction.best = reduction.current;
}

/** Returns the best packing, with any unplaced pieces on new stock. Null if one of them needs an offcut. */
export function finishReduction(model: Model, { best }: Reduction): Array<Bin> | null {
  const pieces = best.unplacedPieces.slice().sort((left, right) => left.index - right.index);
  const bins = best.packing.bins.slice();
  return packGreedily(model, bins, pieces) ? bins : null;
}
