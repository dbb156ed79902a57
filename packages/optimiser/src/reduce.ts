import { type Bin, isWholeStock } from "./bin";
import { type Context, drawInteger } from "./context";
import { insertPiece } from "./insert";
import { ruinBin, sortByWeight } from "./ruin";
import { collectPieces, type PieceType } from "./tree";

/** An attempt to do with one sheet or bar fewer. It has succeeded when no piece is unplaced. */
export interface Reduction {
  bins: Array<Bin>;
  readonly binIndexes: ReadonlyArray<number>;
  unplacedPieces: Array<PieceType>;
}

const STEP_WORK = 60;

/** Takes away the emptiest whole stock in `bins`, which must hold some. */
export function startReduction(bins: ReadonlyArray<Bin>): Reduction {
  const emptiestBin = bins
    .filter(isWholeStock)
    .reduce((emptiest, bin) => (bin.freeArea > emptiest.freeArea ? bin : emptiest));
  const unplacedPieces: Array<PieceType> = [];
  if (emptiestBin.tree) collectPieces(emptiestBin.tree, unplacedPieces);
  const otherBins = bins.slice();
  otherBins.splice(bins.indexOf(emptiestBin), 1);
  return { bins: otherBins, binIndexes: [...otherBins.keys()], unplacedPieces };
}

/** One step of ruin and recreate, which is kept unless the unplaced pieces then weigh more. */
export function stepReduction(context: Context, reduction: Reduction): void {
  context.work += STEP_WORK;
  const bins = reduction.bins.slice();
  const pieces = reduction.unplacedPieces.slice();
  let allowedWeight = 0;
  for (let index = 0; index < pieces.length; index++) {
    const type = pieces[index] as PieceType;
    type.weight += type.area / 64;
  }
  for (let index = 0; index < pieces.length; index++)
    allowedWeight += (pieces[index] as PieceType).weight;

  for (let count = 1 + drawInteger(context, 3); count > 0; count--)
    ruinBin(context, bins, drawInteger(context, bins.length), 1 + drawInteger(context, 4), pieces);
  sortByWeight(context, pieces, 16);

  const unplacedPieces: Array<PieceType> = [];
  let unplacedWeight = 0;
  for (let index = 0; index < pieces.length; index++) {
    const type = pieces[index] as PieceType;
    if (insertPiece(context, bins, reduction.binIndexes, type, 16) >= 0) continue;
    unplacedWeight += type.weight;
    if (unplacedWeight > allowedWeight * 1.000001) return;
    unplacedPieces.push(type);
  }
  reduction.bins = bins;
  reduction.unplacedPieces = unplacedPieces;
}
