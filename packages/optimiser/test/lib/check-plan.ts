import assert from "node:assert/strict";

import type { Layout, Plan, Rectangle } from "../../src/plan";
import type { Problem, Size } from "../../src/problem";

// Imports only types, so that it shares no code with the optimiser.

const getArea = ({ width, height }: Size) => BigInt(width) * BigInt(height);
const sumAreas = (sizes: ReadonlyArray<Size>) =>
  sizes.reduce((sum, size) => sum + getArea(size), 0n);
const formatRectangle = ({ x, y, width, height }: Rectangle) => `${x},${y} ${width}x${height}`;

function isWorthKeeping({ minimumOffcut }: Problem, { width, height }: Size) {
  return (
    Math.min(width, height) >= Math.min(minimumOffcut.width, minimumOffcut.height) &&
    Math.max(width, height) >= Math.max(minimumOffcut.width, minimumOffcut.height)
  );
}

/** Cuts as a person would, with the parts on a stack. Returns the parts, and the area sawn away. */
function followCuts(problem: Problem, layout: Layout, start: Rectangle) {
  const stack = [start];
  const parts: Array<Rectangle> = [];
  let kerfArea = 0n;
  for (const { region, axis, offset } of layout.cuts) {
    while (stack.length > 0 && formatRectangle(stack.at(-1)!) !== formatRectangle(region))
      parts.push(stack.pop()!);
    assert(stack.pop(), `cut region ${formatRectangle(region)} is not a part in hand`);
    const side = axis === "x" ? "width" : "height";
    assert(Number.isSafeInteger(offset) && offset > 0 && offset < region[side], "cut is outside");
    const restLength = Math.max(0, region[side] - offset - problem.kerf);
    const first = { ...region, [side]: offset };
    const second = { ...region, [axis]: region[axis] + offset + problem.kerf, [side]: restLength };
    for (const part of [first, second])
      assert(Math.min(part.width, part.height) >= problem.minimumStrip, "strip is too narrow");
    kerfArea += getArea({ ...region, [side]: Math.min(problem.kerf, region[side] - offset) });
    if (restLength > 0) stack.push(second);
    stack.push(first);
  }
  return { parts: [...parts, ...stack], kerfArea };
}

function checkLayout(problem: Problem, layout: Layout) {
  const source = layout.offcutIndex === null ? problem.stock : problem.offcuts[layout.offcutIndex]!;
  const x = layout.offcutIndex === null ? problem.trim : 0;
  const y = problem.shape === "bar" ? 0 : x;
  const start = { x, y, width: source.width - 2 * x, height: source.height - 2 * y };
  const { parts, kerfArea } = followCuts(problem, layout, start);

  const leftovers = new Map(parts.map((part) => [formatRectangle(part), part]));
  assert(layout.placements.length > 0, "layout has no piece");
  for (const rectangle of [...layout.placements, ...layout.keptRemnants])
    assert(
      leftovers.delete(formatRectangle(rectangle)),
      `no part is ${formatRectangle(rectangle)}`,
    );
  const waste = [...leftovers.values()];
  assert(
    layout.keptRemnants.every((remnant) => isWorthKeeping(problem, remnant)),
    "waste is kept",
  );
  assert(!waste.some((part) => isWorthKeeping(problem, part)), "a remnant is not kept");

  const wasteArea = sumAreas(waste) + kerfArea + getArea(source) - getArea(start);
  assert.equal(
    sumAreas(layout.placements) + sumAreas(layout.keptRemnants) + wasteArea,
    getArea(source),
  );
}

/** Throws unless following `plan` yields exactly the pieces of `problem` and the listed remnants. */
export function checkPlan(problem: Problem, plan: Plan) {
  const counts = problem.demands.map(() => 0);
  const usedOffcutIndexes = new Set<number>();
  for (const layout of plan.layouts) {
    checkLayout(problem, layout);
    if (layout.offcutIndex !== null) {
      assert(layout.count === 1 && !usedOffcutIndexes.has(layout.offcutIndex), "offcut is reused");
      usedOffcutIndexes.add(layout.offcutIndex);
    }
    for (const { demandIndex, width, height } of layout.placements) {
      const demand = problem.demands[demandIndex]!;
      const isUnrotated = width === demand.width && height === demand.height;
      const isRotated = width === demand.height && height === demand.width;
      assert(isUnrotated || (isRotated && problem.canRotate), "piece differs from its demand");
      counts[demandIndex]! += layout.count;
    }
  }
  assert.deepEqual(
    counts,
    problem.demands.map(({ count }) => count),
  );
}
