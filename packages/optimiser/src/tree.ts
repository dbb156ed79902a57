import type { Context } from "./context";

/** Trimmed whole stock, or an offcut. */
export interface Source {
  readonly width: number;
  readonly height: number;
  readonly area: number;
  readonly offcutIndex: number | null;
}

/** All pieces of one size. */
export interface PieceType {
  readonly index: number;
  readonly area: number;
  /** Just under `area`, so that rounding beyond 2^53 cannot hide an exact fit. */
  readonly leastGapArea: number;
  readonly shortSide: number;
  readonly count: number;
  /** One leaf for each direction in which the piece may lie. */
  readonly leaves: Array<Leaf>;
  /** The demands for this size. */
  readonly demandIndexes: ReadonlyArray<number>;
  /** A cache of the offcuts that can yield one piece, smallest first. */
  offcuts: ReadonlyArray<Source> | null;
}

/**
 * A tree fixes which parts lie beside which, but not where the cuts are. It can be cut from a
 * region that is exactly `width` wide, or wider by at least `widthMargin`, and likewise in height.
 */
interface Bounds {
  readonly width: number;
  readonly height: number;
  readonly widthMargin: number;
  readonly heightMargin: number;
  /** The sum over the leaves. */
  readonly area: number;
  readonly pieceCount: number;
}

export interface Leaf extends Bounds {
  readonly axis: null;
  readonly first: null;
  readonly second: null;
  /** Null for a remnant. */
  readonly type: PieceType | null;
}

export type Axis = "x" | "y";

/**
 * Two parts side by side along `axis`. A longer row is a chain through `second`, sorted by falling
 * size across the axis, so that the lower parts of a row form a subtree with a gap of its own.
 */
export interface Pair extends Bounds {
  readonly axis: Axis;
  readonly first: Tree;
  readonly second: Tree;
  readonly type: null;
}

export type Tree = Leaf | Pair;

const PAIR_WORK = 12;

export function createLeaf(
  type: PieceType | null,
  width: number,
  height: number,
  margin: number,
): Leaf {
  // The properties are in the order of a pair's, so that engines give both one hidden class.
  return {
    axis: null,
    first: null,
    second: null,
    type,
    width,
    height,
    widthMargin: margin,
    heightMargin: margin,
    area: width * height,
    pieceCount: type ? 1 : 0,
  };
}

function createPair(context: Context, axis: Axis, first: Tree, second: Tree): Pair {
  context.work += PAIR_WORK;
  const isRow = axis === "x";
  const firstBreadth = isRow ? first.height : first.width;
  const secondBreadth = isRow ? second.height : second.width;
  let breadth = firstBreadth > secondBreadth ? firstBreadth : secondBreadth;
  let breadthMargin = 0;
  let lengthMargin = 0;
  if (context.stripWidth > 0) {
    const firstLoose = firstBreadth + (isRow ? first.heightMargin : first.widthMargin);
    const secondLoose = secondBreadth + (isRow ? second.heightMargin : second.widthMargin);
    const looseBreadth = firstLoose > secondLoose ? firstLoose : secondLoose;
    // Parts of nearly equal breadth each need a strip of their own taken off.
    if (
      firstBreadth < breadth
        ? firstLoose > breadth
        : secondBreadth < breadth && secondLoose > breadth
    )
      breadth = looseBreadth;
    breadthMargin = looseBreadth - breadth;
    const firstMargin = isRow ? first.widthMargin : first.heightMargin;
    const secondMargin = isRow ? second.widthMargin : second.heightMargin;
    lengthMargin = firstMargin < secondMargin ? firstMargin : secondMargin;
  }
  return {
    axis,
    first,
    second,
    type: null,
    width: isRow ? first.width + second.width : breadth,
    height: isRow ? breadth : first.height + second.height,
    widthMargin: isRow ? lengthMargin : breadthMargin,
    heightMargin: isRow ? breadthMargin : lengthMargin,
    area: first.area + second.area,
    pieceCount: first.pieceCount + second.pieceCount,
  };
}

/** Puts two trees side by side along `axis`, merging their chains. */
export function joinTrees(context: Context, axis: Axis, left: Tree, right: Tree): Pair {
  const leftHead = left.axis === axis ? left.first : left;
  const rightHead = right.axis === axis ? right.first : right;
  const order =
    axis === "x"
      ? leftHead.height - rightHead.height || leftHead.width - rightHead.width
      : leftHead.width - rightHead.width || leftHead.height - rightHead.height;
  if (order < 0) return joinTrees(context, axis, right, left);
  const tail = left.axis === axis ? joinTrees(context, axis, left.second, right) : right;
  return createPair(context, axis, leftHead, tail);
}

export function fitsRegion(tree: Tree, width: number, height: number): boolean {
  return (
    (width === tree.width || width >= tree.width + tree.widthMargin) &&
    (height === tree.height || height >= tree.height + tree.heightMargin)
  );
}

export function canYield({ width, height }: Source, { leaves }: PieceType): boolean {
  return leaves.some((leaf) => fitsRegion(leaf, width, height));
}

/** Appends the type of each piece in `tree` to `pieces`. */
export function collectPieces(tree: Tree, pieces: Array<PieceType>): void {
  if (tree.axis !== null) {
    collectPieces(tree.first, pieces);
    collectPieces(tree.second, pieces);
  } else if (tree.type) pieces.push(tree.type);
}
