import { expect, test } from "vitest";

import { MAX_PIECE_COUNT } from "../src/limits";
import type { Plan } from "../src/plan";
import type { Problem, Size } from "../src/problem";
import { findBestPlan, searchPlans } from "../src/search";
import { checkPlan } from "./lib/check-plan";
import {
  countCuts,
  countWholeStock,
  createDemand,
  createSheetProblem,
  findLargestRemnantArea,
} from "./lib/plans";

const createDemands = (length: number, count: number) =>
  Array.from({ length }, (_, index) =>
    createDemand(300 + ((index * 397) % 900), 400 + ((index * 733) % 1600), count),
  );

const JOB = createSheetProblem({
  demands: createDemands(12, 2),
  kerf: 3,
  trim: 10,
  minimumStrip: 20,
});

const listSizesAndCuts = ({ layouts }: Plan, scale = 1) =>
  layouts.map(({ count, placements, cuts }) => ({
    count,
    placements: placements.map(({ x, y, width, height }) =>
      [x, y, width, height].map((length) => length / scale),
    ),
    cuts: cuts.map(({ axis, offset }) => [axis, offset / scale]),
  }));

test("the same problem gives the same states", () => {
  expect([...searchPlans(JOB, "default")]).toEqual([...searchPlans(JOB, "default")]);
});

test("the order of the demands does not change the layouts", () => {
  const reversed = { ...JOB, demands: JOB.demands.toReversed() };

  expect(listSizesAndCuts(findBestPlan(reversed, "default"))).toEqual(
    listSizesAndCuts(findBestPlan(JOB, "default")),
  );
});

test("the unit of length does not change the layouts", () => {
  const scale = 10_000_000;
  const scaleSize = <Item extends Size>(size: Item) => ({
    ...size,
    width: size.width * scale,
    height: size.height * scale,
  });
  const scaled: Problem = {
    ...JOB,
    stock: scaleSize(JOB.stock),
    demands: JOB.demands.map(scaleSize),
    kerf: JOB.kerf * scale,
    trim: JOB.trim * scale,
    minimumStrip: JOB.minimumStrip * scale,
    minimumOffcut: scaleSize(JOB.minimumOffcut),
  };

  expect(listSizesAndCuts(findBestPlan(scaled, "default"), scale)).toEqual(
    listSizesAndCuts(findBestPlan(JOB, "default")),
  );
});

test("an exact fit is found where the sheet's area passes 2^53", () => {
  const piece = createDemand(10_700_000_001, 7_500_000_007, 9);
  const stock = { width: 3 * piece.width, height: 3 * piece.height };

  expect(
    countWholeStock(findBestPlan(createSheetProblem({ stock, demands: [piece] }), "default")),
  ).toBe(1);
});

test("progress rises from 0 to 1", () => {
  const progresses = [...searchPlans(JOB, "high")].map(({ progress }) => progress);

  expect(progresses).toEqual(progresses.toSorted((left, right) => left - right));
  expect([progresses[0], progresses.at(-1)]).toEqual([0, 1]);
});

test("each new plan is better than the last", () => {
  const plans = new Set([...searchPlans(JOB, "high")].map(({ plan }) => plan));

  const ranks = [...plans].map(
    (plan) => [countWholeStock(plan), -findLargestRemnantArea(plan), countCuts(plan)] as const,
  );
  expect(ranks.length).toBeGreaterThan(1);
  expect(ranks).toEqual(
    ranks.toSorted((left, right) => right[0] - left[0] || right[1] - left[1] || right[2] - left[2]),
  );
});

test("high effort passes through the default effort's plan", () => {
  const plans = new Set([...searchPlans(JOB, "high")].map(({ plan }) => plan));

  expect([...plans]).toContainEqual(findBestPlan(JOB, "default"));
});

test("no demands give an empty plan", () => {
  expect([...searchPlans(createSheetProblem({}), "default")]).toEqual([
    { plan: { layouts: [] }, progress: 1 },
  ]);
});

test("the largest problem, with 500 offcuts, gets a valid plan", () => {
  const offcuts = createDemands(500, 1).map(({ width, height }) => ({ width: width + 50, height }));
  const problem = { ...JOB, offcuts, demands: createDemands(MAX_PIECE_COUNT / 2, 2) };

  checkPlan(problem, findBestPlan(problem, "default"));
});

test.each([
  ["more than MAX_PIECE_COUNT pieces", createDemand(100, 100, MAX_PIECE_COUNT + 1)],
  ["a demand that cannot be cut", createDemand(4000, 100)],
  ["a length that is not an integer", createDemand(100.5, 100)],
  ["a length of 0", createDemand(0, 100)],
])("a RangeError is thrown for %s", (_, demand) => {
  expect(() => findBestPlan(createSheetProblem({ demands: [demand] }), "default")).toThrow(
    RangeError,
  );
});
