import type { Context } from "./context";
import type { Problem, Size } from "./problem";
import { createLeaf, type PieceType, type Source } from "./tree";

/**
 * A problem in the search's units. Every size of a piece or a source is enlarged by one kerf, which
 * lets parts abut, and is divided by `unit`. A bar's height stays 1.
 */
export interface Model {
  readonly problem: Problem;
  /** The greatest common divisor of the enlarged sizes. */
  readonly unit: number;
  readonly stock: Source;
  /** From the smallest area to the largest. */
  readonly offcuts: ReadonlyArray<Source>;
  /** From the largest area to the smallest. */
  readonly types: ReadonlyArray<PieceType>;
  readonly pieceCount: number;
  readonly context: Context;
}

/** Bounds the time that an insertion takes on a sheet with hundreds of pieces. */
const MAX_GAP_COUNT = 100;

function findCommonDivisor(left: number, right: number): number {
  return right === 0 ? left : findCommonDivisor(right, left % right);
}

function assertInteger(name: string, value: number, minimum: number): void {
  if (!Number.isSafeInteger(value) || value < minimum)
    throw new RangeError(`${name} ${value} is not a safe integer of at least ${minimum}`);
}

function validateProblem(problem: Problem): void {
  for (const name of ["kerf", "trim", "minimumStrip"] as const)
    assertInteger(name, problem[name], 0);
  for (const { width, height } of [problem.stock, ...problem.offcuts, ...problem.demands]) {
    assertInteger("width", width, 1);
    assertInteger("height", height, 1);
  }
  for (const { count } of problem.demands) assertInteger("count", count, 0);
}

/** Merges demands of one size, in an order that does not depend on that of `problem.demands`. */
function groupDemands({ demands, canRotate }: Problem): Array<Size & { indexes: Array<number> }> {
  const sortedDemands = demands
    .map(({ width, height, count }, index) =>
      canRotate && height > width
        ? { width: height, height: width, count, index }
        : { width, height, count, index },
    )
    .filter(({ count }) => count > 0)
    .sort(
      (left, right) =>
        right.width * right.height - left.width * left.height ||
        right.width - left.width ||
        right.height - left.height ||
        right.count - left.count ||
        left.index - right.index,
    );
  const groups: Array<Size & { indexes: Array<number> }> = [];
  for (const { width, height, index } of sortedDemands) {
    const group = groups[groups.length - 1];
    if (group?.width === width && group.height === height) group.indexes.push(index);
    else groups.push({ width, height, indexes: [index] });
  }
  return groups;
}

export function createModel(problem: Problem): Model {
  validateProblem(problem);
  const { kerf, trim, minimumStrip, canRotate, demands } = problem;
  const isBar = problem.shape === "bar";
  const trimmedStock = {
    width: Math.max(0, problem.stock.width - 2 * trim),
    height: isBar ? 1 : Math.max(0, problem.stock.height - 2 * trim),
  };
  const groups = groupDemands(problem);
  const stripWidth = minimumStrip > 0 ? minimumStrip + kerf : 0;
  const unit =
    [trimmedStock, ...problem.offcuts, ...groups]
      .flatMap(({ width, height }) => (isBar ? [width + kerf] : [width + kerf, height + kerf]))
      .reduce(findCommonDivisor, stripWidth) || 1;

  function createSource(size: Size, offcutIndex: number | null): Source {
    const width = (size.width + kerf) / unit;
    const height = isBar ? 1 : (size.height + kerf) / unit;
    return { width, height, area: width * height, offcutIndex };
  }

  const types = groups.map((group, index) => {
    const { width, height, area } = createSource(group, null);
    const type: PieceType = {
      index,
      area,
      leastGapArea: area - Math.floor(area / 1024),
      shortSide: Math.min(width, height),
      count: group.indexes.reduce(
        (sum, demandIndex) => sum + (demands[demandIndex]?.count ?? 0),
        0,
      ),
      leaves: [],
      demandIndexes: group.indexes,
      offcuts: null,
    };
    // Nothing can be cut off a piece that is narrower than the minimum strip.
    const isNarrow = Math.min(group.width, group.height) < minimumStrip;
    const margin = isNarrow ? Infinity : stripWidth / unit;
    type.leaves.push(createLeaf(type, width, height, margin));
    if (canRotate && width !== height) type.leaves.push(createLeaf(type, height, width, margin));
    return type;
  });

  return {
    problem,
    unit,
    stock: createSource(trimmedStock, null),
    offcuts: problem.offcuts
      .map(createSource)
      .sort(
        (left, right) =>
          left.area - right.area || Number(left.offcutIndex) - Number(right.offcutIndex),
      ),
    types,
    pieceCount: types.reduce((sum, { count }) => sum + count, 0),
    context: {
      stripWidth: stripWidth / unit,
      minimumSide: 1,
      minimumArea: 1,
      maxGapCount: MAX_GAP_COUNT,
      work: 0,
      randomState: 1,
    },
  };
}
