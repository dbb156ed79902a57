import type { Bin } from "./bin";
import { fillGap, type Gap, listGaps } from "./gaps";
import type { Model } from "./model";
import type { Cut, Rectangle } from "./plan";
import { type Axis, createLeaf, fitsRegion, type PieceType, type Source, type Tree } from "./tree";

/** A bin with its cuts fixed, in the problem's units. */
export interface Pattern {
  readonly pieces: ReadonlyArray<{ readonly type: PieceType; readonly rectangle: Rectangle }>;
  readonly cuts: ReadonlyArray<Cut>;
  readonly keptRemnants: ReadonlyArray<Rectangle>;
  readonly largestRemnantArea: number;
  /** Equal for patterns with the same pieces. */
  readonly key: string;
}

/** The cuts are arranged around this many remnants. Any others are what those cuts leave. */
const RESERVED_REMNANT_COUNT = 3;
const GAP_WORK = 15;
const PART_WORK = 45;

function toRectangle(model: Model, x: number, y: number, width: number, height: number): Rectangle {
  const { unit, problem } = model;
  return {
    x,
    y,
    width: width * unit - problem.kerf,
    height: problem.shape === "bar" ? 1 : height * unit - problem.kerf,
  };
}

/** Returns 0 for a rectangle that is not worth keeping. */
function getKeptArea({ problem }: Model, { width, height }: Rectangle): number {
  const least = problem.minimumOffcut;
  const isKept =
    (width >= least.width && height >= least.height) ||
    (height >= least.width && width >= least.height);
  return isKept && width > 0 && height > 0 ? width * height : 0;
}

/** Adds a leaf for the largest remnant that `tree` can leave, or returns null if none is kept. */
function reserveRemnant(model: Model, tree: Tree, source: Source): Tree | null {
  const { context } = model;
  const limits = { minimumSide: context.stripWidth || 1, minimumArea: 1, maxGapCount: Infinity };
  const gaps = listGaps(context, tree, source, limits);
  context.work += gaps.length * GAP_WORK;
  const areas = gaps.map(({ width, height }) =>
    getKeptArea(model, toRectangle(model, 0, 0, width, height)),
  );
  for (let area = Math.max(...areas); area > 0; area = Math.max(...areas)) {
    const index = areas.indexOf(area);
    const gap = gaps[index] as Gap;
    const filledTree = fillGap(context, gap, createLeaf(null, gap.width, gap.height, 0));
    if (fitsRegion(filledTree, source.width, source.height)) return filledTree;
    areas[index] = 0;
  }
  return null;
}

/** The axis on which to cut the waste off `tree` before anything else, if that saves a cut. */
function findTrimAxis(tree: Tree, width: number, height: number, leastStrip: number): Axis | null {
  const isWider = width >= tree.width + leastStrip;
  const isHigher = height >= tree.height + leastStrip;
  if (tree.axis === null) {
    if (!isWider) return isHigher ? "y" : null;
    return (height - tree.height) * width > (width - tree.width) * height ? "y" : "x";
  }
  const { axis, first, second } = tree;
  if (axis === "x")
    return isHigher && first.height === tree.height && second.height === tree.height ? "y" : null;
  return isWider && first.width === tree.width && second.width === tree.width ? "x" : null;
}

/** A sawyer measures each piece in turn from the left, however the tree groups them. `end` is that of the trimmed bar. */
function listBarCuts(pieces: Pattern["pieces"], end: number): Array<Cut> {
  return pieces
    .filter(({ rectangle: { x, width } }) => x + width < end)
    .map(({ rectangle: { x, width } }) => ({
      region: { x, y: 0, width: end - x, height: 1 },
      axis: "x",
      offset: width,
    }));
}

function createPattern(model: Model, { source, tree: pieceTree }: Bin): Pattern {
  const { context, problem, unit } = model;
  const pieces: Array<Pattern["pieces"][number]> = [];
  const cuts: Array<Cut> = [];
  const keptRemnants: Array<Rectangle> = [];
  let largestRemnantArea = 0;

  /** `x` and `y` are in the problem's units, and `width` and `height` in the model's. */
  function cutPart(tree: Tree | null, x: number, y: number, width: number, height: number): void {
    context.work += PART_WORK;
    const region = toRectangle(model, x, y, width, height);
    if (tree === null || tree.pieceCount === 0) {
      const area = getKeptArea(model, region);
      if (area > 0) keptRemnants.push(region);
      if (area > largestRemnantArea) largestRemnantArea = area;
      return;
    }
    let axis = findTrimAxis(tree, width, height, context.stripWidth || 1);
    let first = tree;
    let second: Tree | null = null;
    if (axis === null) {
      if (tree.axis === null) {
        pieces.push({ type: tree.type as PieceType, rectangle: region });
        return;
      }
      axis = tree.axis;
      const isRemnantFirst = tree.first.pieceCount === 0;
      first = isRemnantFirst ? tree.second : tree.first;
      second = isRemnantFirst ? tree.first : tree.second;
    }
    // The second part takes the spare length, unless that would leave it too narrow a strip.
    let length = axis === "x" ? first.width : first.height;
    if (axis === "x") {
      if (second && !fitsRegion(second, width - length, height)) length = width - second.width;
      cuts.push({ region, axis, offset: length * unit - problem.kerf });
      cutPart(first, x, y, length, height);
      cutPart(second, x + length * unit, y, width - length, height);
    } else {
      if (second && !fitsRegion(second, width, height - length)) length = height - second.height;
      cuts.push({ region, axis, offset: length * unit - problem.kerf });
      cutPart(first, x, y, width, length);
      cutPart(second, x, y + length * unit, width, height - length);
    }
  }

  let tree = pieceTree;
  for (let count = 0; tree !== null && count < RESERVED_REMNANT_COUNT; count++) {
    const reservedTree = reserveRemnant(model, tree, source);
    if (reservedTree === null) break;
    tree = reservedTree;
  }
  const trim = source.offcutIndex === null ? problem.trim : 0;
  cutPart(tree, trim, problem.shape === "bar" ? 0 : trim, source.width, source.height);
  const key = pieces
    .map(({ type }) => type.index)
    .sort((left, right) => left - right)
    .join();
  const end = trim + source.width * unit - problem.kerf;
  const orderedCuts = problem.shape === "bar" ? listBarCuts(pieces, end) : cuts;
  return { pieces, cuts: orderedCuts, keptRemnants, largestRemnantArea, key };
}

export function getPattern(model: Model, bin: Bin): Pattern {
  return (bin.pattern ??= createPattern(model, bin));
}
