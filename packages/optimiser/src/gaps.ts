import type { Context, GapLimits } from "./context";
import { type Axis, joinTrees, type Source, type Tree } from "./tree";

/** The way from a subtree up to the root. */
interface Path {
  readonly axis: Axis;
  readonly sibling: Tree;
  readonly parent: Path | null;
}

/** The largest rectangle that fits next to `neighbour` along `axis`, with all else pushed aside. */
export interface Gap {
  readonly width: number;
  readonly height: number;
  readonly axis: Axis;
  /** Null in an empty bin. */
  readonly neighbour: Tree | null;
  readonly path: Path | null;
}

const VISIT_WORK = 10;

/** Gaps overlap: each is one way to use the free space. */
export function listGaps(
  context: Context,
  root: Tree | null,
  source: Source,
  { minimumSide, minimumArea, maxGapCount }: GapLimits,
): Array<Gap> {
  if (root === null)
    return [{ width: source.width, height: source.height, axis: "x", neighbour: null, path: null }];
  const gaps: Array<Gap> = [];

  function visitTree(tree: Tree, width: number, height: number, path: Path | null): void {
    context.work += VISIT_WORK;
    // Along the parent's axis, the parent has the same gap.
    const parentAxis = path?.axis;
    const spareWidth = width - tree.width;
    const spareHeight = height - tree.height;
    if (parentAxis !== "x" && spareWidth >= minimumSide && spareWidth * height >= minimumArea)
      gaps.push({ width: spareWidth, height, axis: "x", neighbour: tree, path });
    if (parentAxis !== "y" && spareHeight >= minimumSide && spareHeight * width >= minimumArea)
      gaps.push({ width, height: spareHeight, axis: "y", neighbour: tree, path });
    if (tree.axis === null || gaps.length >= maxGapCount) return;
    // A nearly solid subtree holds no gap that is much larger than those around it.
    if ((tree.width * tree.height - tree.area) * 4 < minimumArea) return;

    const { axis, first, second } = tree;
    const isRow = axis === "x";
    const firstWidth = isRow ? width - second.width : width;
    const firstHeight = isRow ? height : height - second.height;
    if (firstWidth * firstHeight - first.area >= minimumArea)
      visitTree(first, firstWidth, firstHeight, { axis, sibling: second, parent: path });
    const secondWidth = isRow ? width - first.width : width;
    const secondHeight = isRow ? height : height - first.height;
    if (secondWidth * secondHeight - second.area >= minimumArea)
      visitTree(second, secondWidth, secondHeight, { axis, sibling: first, parent: path });
  }

  visitTree(root, source.width, source.height, null);
  return gaps;
}

/** Returns the new root. The old tree is unchanged. */
export function fillGap(context: Context, gap: Gap, leaf: Tree): Tree {
  let tree = gap.neighbour ? joinTrees(context, gap.axis, leaf, gap.neighbour) : leaf;
  for (let path = gap.path; path !== null; path = path.parent)
    tree = joinTrees(context, path.axis, tree, path.sibling);
  return tree;
}
