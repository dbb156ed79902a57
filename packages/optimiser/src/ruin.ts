import { type Bin, createBin } from "./bin";
import { type Context, drawInteger } from "./context";
import { collectPieces, joinTrees, type PieceType, type Tree } from "./tree";

const REMOVAL_WORK = 15;

/** Removes a random subtree of at most `limit` pieces, and returns what is left of `tree`. */
function removeSubtree(
  context: Context,
  tree: Tree,
  limit: number,
  removedPieces: Array<PieceType>,
): Tree | null {
  if (tree.axis === null || tree.pieceCount <= limit) {
    collectPieces(tree, removedPieces);
    return null;
  }
  const isFirst = drawInteger(context, tree.pieceCount) < tree.first.pieceCount;
  const sibling = isFirst ? tree.second : tree.first;
  const rest = removeSubtree(context, isFirst ? tree.first : tree.second, limit, removedPieces);
  return rest ? joinTrees(context, tree.axis, rest, sibling) : sibling;
}

/** Moves `pieceCount` random pieces, or all, from the bin at `binIndex` to `removedPieces`. */
export function ruinBin(
  context: Context,
  bins: Array<Bin>,
  binIndex: number,
  pieceCount: number,
  removedPieces: Array<PieceType>,
): void {
  const bin = bins[binIndex] as Bin;
  const finalLength = removedPieces.length + pieceCount;
  let { tree } = bin;
  while (tree !== null && removedPieces.length < finalLength) {
    context.work += REMOVAL_WORK;
    const limit = 1 + drawInteger(context, finalLength - removedPieces.length);
    tree = removeSubtree(context, tree, limit, removedPieces);
  }
  bins[binIndex] = createBin(bin.source, tree);
}

/** Sorts by falling weight, with a random surcharge on each of up to `noise` sixteenths. */
export function sortByWeight(context: Context, pieces: Array<PieceType>, noise: number): void {
  const keys: Array<number> = [];
  for (let index = 0; index < pieces.length; index++) {
    const type = pieces[index] as PieceType;
    const key = type.weight * (16 + drawInteger(context, noise));
    let position = index;
    for (; position > 0 && (keys[position - 1] as number) < key; position--) {
      keys[position] = keys[position - 1] as number;
      pieces[position] = pieces[position - 1] as PieceType;
    }
    keys[position] = key;
    pieces[position] = type;
    context.work += 8 + 2 * (index - position);
  }
}
