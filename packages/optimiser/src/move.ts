import { type Bin, createBin, isWholeStock } from "./bin";
import { type Context, drawInteger } from "./context";
import { openBin, preparePieces } from "./insert";
import type { Model } from "./model";
import { findOffcut } from "./offcuts";
import { collectPieces, joinTrees, type PieceType, type Source, type Tree } from "./tree";

/** The bins in use. An untouched offcut has no bin. */
export interface Packing {
  readonly bins: ReadonlyArray<Bin>;
  readonly usedSources: ReadonlySet<Source>;
}

/** A trial change to a few bins of `packing`. */
export interface Move {
  readonly packing: Packing;
  /** The bins that the move replaces with `bins`. */
  readonly binIndexes: Array<number>;
  readonly bins: Array<Bin>;
  /** Offcuts that the move has emptied. */
  readonly releasedOffcuts: Array<Source>;
  /** What is still to be placed. */
  readonly pieces: Array<PieceType>;
}

const DRAW_WORK = 6;
const REMOVAL_WORK = 30;
const SORT_WORK = 12;
const BIN_WORK = 5;

export function createPacking(bins: ReadonlyArray<Bin>): Packing {
  return { bins, usedSources: new Set(bins.map(({ source }) => source)) };
}

export function createMove(packing: Packing): Move {
  return { packing, binIndexes: [], bins: [], releasedOffcuts: [], pieces: [] };
}

/** Returns the index of the emptiest of `drawCount` random bins. */
export function drawBinIndex(
  context: Context,
  { packing, binIndexes }: Move,
  drawCount: number,
): number {
  context.work += drawCount * DRAW_WORK;
  const { bins } = packing;
  let bestIndex = drawInteger(context, bins.length);
  for (let count = 1; count < drawCount; count++) {
    const index = drawInteger(context, bins.length);
    const isEmptier = (bins[index] as Bin).freeArea > (bins[bestIndex] as Bin).freeArea;
    if (isEmptier && !binIndexes.includes(index)) bestIndex = index;
  }
  return bestIndex;
}

/** Removes a random subtree of at most `limit` pieces, and returns what is left of `tree`. */
function removeSubtree(
  context: Context,
  tree: Tree,
  limit: number,
  pieces: Array<PieceType>,
): Tree | null {
  if (tree.axis === null || tree.pieceCount <= limit) {
    collectPieces(tree, pieces);
    return null;
  }
  const isFirst = drawInteger(context, tree.pieceCount) < tree.first.pieceCount;
  const sibling = isFirst ? tree.second : tree.first;
  const rest = removeSubtree(context, isFirst ? tree.first : tree.second, limit, pieces);
  return rest ? joinTrees(context, tree.axis, rest, sibling) : sibling;
}

/** Takes `pieceCount` random pieces, or all, out of the packing's bin at `binIndex`, once. */
export function ruinBin(context: Context, move: Move, binIndex: number, pieceCount: number): void {
  const { pieces, bins } = move;
  if (move.binIndexes.includes(binIndex)) return;
  move.binIndexes.push(binIndex);
  const bin = move.packing.bins[binIndex] as Bin;
  const finalLength = pieces.length + pieceCount;
  let { tree } = bin;
  while (tree !== null && pieces.length < finalLength) {
    context.work += REMOVAL_WORK;
    tree = removeSubtree(context, tree, finalLength - pieces.length, pieces);
  }
  if (tree === null && !isWholeStock(bin)) move.releasedOffcuts.push(bin.source);
  else bins.push(createBin(bin.source, tree));
}

/** Sorts the move's pieces by falling area, each with a random surcharge of up to `noise` sixteenths. */
export function sortPieces(context: Context, { pieces }: Move, noise: number): void {
  const keys: Array<number> = [];
  for (let index = 0; index < pieces.length; index++) {
    const type = pieces[index] as PieceType;
    const key = type.area * (16 + drawInteger(context, noise));
    let position = index;
    for (; position > 0 && (keys[position - 1] as number) < key; position--) {
      keys[position] = keys[position - 1] as number;
      pieces[position] = pieces[position - 1] as PieceType;
    }
    keys[position] = key;
    pieces[position] = type;
    context.work += SORT_WORK + 2 * (index - position);
  }
  preparePieces(context, pieces);
}

/** Puts a piece on the smallest free offcut of at least `leastArea`. Returns false if there is none. */
export function openOffcut(
  model: Model,
  move: Move,
  type: PieceType,
  leastArea: number,
  noise: number,
): boolean {
  if (model.offcuts.length === 0) return false;
  const offcut = findOffcut(
    model,
    type,
    (candidate) =>
      candidate.area >= leastArea &&
      (!move.packing.usedSources.has(candidate) || move.releasedOffcuts.includes(candidate)) &&
      !move.bins.some(({ source }) => source === candidate),
  );
  if (offcut) openBin(model.context, move.bins, offcut, type, noise);
  return offcut !== undefined;
}

/** Returns the packing after `move`. The old one is unchanged. */
export function applyMove(context: Context, move: Move): Packing {
  const { packing, binIndexes } = move;
  if (move.releasedOffcuts.length === 0 && move.bins.length === binIndexes.length) {
    const bins = packing.bins.slice();
    for (let position = 0; position < binIndexes.length; position++)
      bins[binIndexes[position] as number] = move.bins[position] as Bin;
    return { bins, usedSources: packing.usedSources };
  }
  context.work += packing.bins.length * BIN_WORK;
  return createPacking(
    packing.bins.filter((_, index) => !binIndexes.includes(index)).concat(move.bins),
  );
}
