import type { Plan } from "../../src/plan";
import type { Demand, Problem } from "../../src/problem";

export function createSheetProblem(overrides: Partial<Problem>): Problem {
  return {
    shape: "sheet",
    stock: { width: 3210, height: 2250 },
    offcuts: [],
    demands: [],
    kerf: 0,
    trim: 0,
    minimumStrip: 0,
    canRotate: true,
    minimumOffcut: { width: 200, height: 200 },
    ...overrides,
  };
}

export function createBarProblem(overrides: Partial<Problem>): Problem {
  return createSheetProblem({
    shape: "bar",
    stock: { width: 6000, height: 1 },
    canRotate: false,
    minimumOffcut: { width: 300, height: 1 },
    ...overrides,
  });
}

export const createDemand = (width: number, height: number, count = 1): Demand => ({
  width,
  height,
  count,
});

export const countWholeStock = ({ layouts }: Plan) =>
  layouts.reduce((sum, { offcutIndex, count }) => sum + (offcutIndex === null ? count : 0), 0);

export const countCuts = ({ layouts }: Plan) =>
  layouts.reduce((sum, { cuts, count }) => sum + cuts.length * count, 0);

export const findLargestRemnantArea = ({ layouts }: Plan) =>
  Math.max(
    0,
    ...layouts.flatMap(({ keptRemnants }) =>
      keptRemnants.map(({ width, height }) => width * height),
    ),
  );
