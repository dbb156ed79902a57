import { describe, expect, test } from "vitest";

import type { Plan } from "../src/plan";
import { findBestPlan } from "../src/search";
import {
  countCuts,
  countWholeStock,
  createBarProblem,
  createDemand,
  createSheetProblem,
  findLargestRemnantArea,
} from "./lib/plans";

const listOffcutIndexes = ({ layouts }: Plan) => layouts.map(({ offcutIndex }) => offcutIndex);

describe("the fewest whole sheets or bars", () => {
  test("an offcut is used if that saves a sheet, though it is the largest leftover", () => {
    const problem = createSheetProblem({
      offcuts: [{ width: 2000, height: 2000 }],
      demands: [createDemand(3200, 2200), createDemand(500, 500)],
    });

    expect(listOffcutIndexes(findBestPlan(problem, "default"))).toEqual([0, null]);
  });

  test("offcuts alone are used where the longest-first order would open a bar", () => {
    const problem = createBarProblem({
      offcuts: [
        { width: 1000, height: 1 },
        { width: 1000, height: 1 },
      ],
      demands: [createDemand(440, 1, 2), createDemand(320, 1, 2), createDemand(240, 1, 2)],
    });

    expect(countWholeStock(findBestPlan(problem, "default"))).toBe(0);
  });

  test("the one useful offcut is found among 500", () => {
    const offcuts = Array.from({ length: 500 }, (_, index) => ({
      width: 3000,
      height: index === 321 ? 600 : 400,
    }));
    const problem = createSheetProblem({
      offcuts,
      demands: [createDemand(3200, 2200), createDemand(500, 500, 6)],
    });

    expect(listOffcutIndexes(findBestPlan(problem, "default"))).toEqual([321, null]);
  });
});

describe("then the largest offcut left", () => {
  test("a pane is turned and cut so that the remnant is largest", () => {
    const plan = findBestPlan(
      createSheetProblem({ demands: [createDemand(2000, 500)] }),
      "default",
    );

    expect(plan.layouts[0]!.keptRemnants).toContainEqual({
      x: 500,
      y: 0,
      width: 2710,
      height: 2250,
    });
  });

  test("the leftover is gathered on the last bar", () => {
    const demands = [createDemand(3500, 1), createDemand(3000, 1, 2), createDemand(1000, 1)];

    const plan = findBestPlan(createBarProblem({ demands }), "default");

    expect(plan.layouts.map(({ keptRemnants }) => keptRemnants.map(({ width }) => width))).toEqual([
      [],
      [1500],
    ]);
  });

  test("a piece goes on an offcut if the sheet then leaves a larger remnant", () => {
    const problem = createSheetProblem({
      offcuts: [{ width: 600, height: 600 }],
      demands: [createDemand(1000, 2250), createDemand(500, 500)],
    });

    expect(findLargestRemnantArea(findBestPlan(problem, "default"))).toBe(2210 * 2250);
  });

  test("an offcut stays whole if the piece fits in what the sheet would lose anyway", () => {
    const problem = createSheetProblem({
      offcuts: [{ width: 600, height: 600 }],
      demands: [createDemand(1000, 1700), createDemand(500, 500)],
    });

    expect(listOffcutIndexes(findBestPlan(problem, "default"))).toEqual([null]);
  });

  test("a piece comes from the smallest offcut, though a larger one would take fewer cuts", () => {
    const offcuts = [
      { width: 2000, height: 2000 },
      { width: 600, height: 2000 },
      { width: 700, height: 500 },
    ];
    const problem = createSheetProblem({ offcuts, demands: [createDemand(600, 400)] });

    expect(listOffcutIndexes(findBestPlan(problem, "default"))).toEqual([2]);
  });

  test("one offcut is used for two pieces if it is smaller than two that hold one each", () => {
    const offcuts = [700, 700, 1000, 3000].map((width) => ({ width, height: 1 }));
    const problem = createBarProblem({ offcuts, demands: [createDemand(500, 1, 2)] });

    expect(listOffcutIndexes(findBestPlan(problem, "default"))).toEqual([2]);
  });
});

describe("then the fewest cuts", () => {
  test("equal panes share the cut that takes off the waste", () => {
    const problem = createSheetProblem({
      stock: { width: 3000, height: 1100 },
      demands: [createDemand(1000, 1000, 3)],
    });

    expect(countCuts(findBestPlan(problem, "default"))).toBe(3);
  });

  test("a pane is turned if that saves a cut and no remnant is kept either way", () => {
    const problem = createSheetProblem({
      stock: { width: 1100, height: 1000 },
      demands: [createDemand(1000, 950)],
    });

    expect(countCuts(findBestPlan(problem, "default"))).toBe(1);
  });
});

describe("the layouts", () => {
  test("sheets with the same pieces are merged, and the emptiest comes last", () => {
    const plan = findBestPlan(
      createSheetProblem({ demands: [createDemand(1600, 1100, 13)] }),
      "default",
    );

    expect(plan.layouts.map(({ count, placements }) => [count, placements.length])).toEqual([
      [3, 4],
      [1, 1],
    ]);
  });

  test("sheets for different demands of one size are not merged", () => {
    const demands = [createDemand(3000, 2000, 2), createDemand(2000, 3000, 3)];

    const { layouts } = findBestPlan(createSheetProblem({ demands }), "default");

    expect(layouts.map(({ count, placements }) => [count, placements[0]!.demandIndex])).toEqual([
      [3, 1],
      [2, 0],
    ]);
  });

  test("each cut of a bar measures one piece", () => {
    const demands = [createDemand(1160, 1, 2), createDemand(865, 1, 3)];

    const [layout] = findBestPlan(createBarProblem({ demands, kerf: 4 }), "default").layouts;

    expect(layout!.cuts.map(({ offset }) => offset)).toEqual([1160, 1160, 865, 865, 865]);
  });

  test("a bar lists its pieces longest first, and then its remnant", () => {
    const demands = [createDemand(500, 1), createDemand(2000, 1), createDemand(1200, 1)];

    const [layout] = findBestPlan(
      createBarProblem({ demands, kerf: 4, trim: 10 }),
      "default",
    ).layouts;

    expect(
      [...layout!.placements, ...layout!.keptRemnants].map(({ x, width }) => [x, width]),
    ).toEqual([
      [10, 2000],
      [2014, 1200],
      [3218, 500],
      [3722, 2268],
    ]);
  });
});
