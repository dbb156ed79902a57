import { countWholeStock } from "@panetally/contracts/cutting/plans";
import { createProblem, toCutLayouts } from "@panetally/contracts/cutting/problem";
import type { CutLayout } from "@panetally/contracts/cutting/records";
import { findBestPlan } from "@panetally/optimiser/search";
import type { CutPlanDetail } from "@panetally/persistence/queries/cut-plans";
import { afterEach, expect, test, vi } from "vitest";

import { cancelPlanSearch, planSearchStore, runPlanSearch } from "@/features/cutting/plan-search";

const MM = 1_000_000;

const stockSize = {
  measure: "mm",
  sides: [3210 * MM, 2250 * MM],
  wholeQuantity: 1000,
  kerf: 0,
  trim: 0,
  minimumOffcut: [300 * MM, 300 * MM],
  minimumStrip: 0,
  canRotate: true,
} as const;
const pieces = Array.from({ length: 20 }, (_, index) => ({
  measure: "mm" as const,
  sides: [(400 + 47 * index) * MM, (1500 - 41 * index) * MM],
  pieces: 2,
}));
const bestLayouts = toCutLayouts(findBestPlan(createProblem(stockSize, [], pieces), "default"), []);

function createDetail(isOptimised: boolean, layouts: ReadonlyArray<CutLayout>) {
  const plan = { id: "plan", stockSize, isOptimised, layouts };
  return { plan, cutLists: [{ pieces }], offcuts: [] } as unknown as CutPlanDetail;
}

/** Each reading of the clock is a second later, so the search yields after every slice. */
function slowDownClock() {
  let nowMs = 0;
  vi.spyOn(Date, "now").mockImplementation(() => (nowMs += 1000));
}

afterEach(() => vi.restoreAllMocks());

const ONE_SHEET_EACH = [{ offcut: null, count: 40, placements: [], cuts: [], keptRemnants: [] }];

test("a slow device gets the same plan as a fast one", async () => {
  slowDownClock();
  const save = vi.fn(async () => true);
  await runPlanSearch(createDetail(false, ONE_SHEET_EACH), "default", save);
  expect(save).toHaveBeenCalledExactlyOnceWith(bestLayouts);
});

test("Stop saves the best layouts so far", async () => {
  slowDownClock();
  const save = vi.fn(async (_layouts: ReadonlyArray<CutLayout>) => true);
  const search = runPlanSearch(createDetail(false, ONE_SHEET_EACH), "high", save);
  planSearchStore.get()!.stop();
  await search;
  expect(countWholeStock({ layouts: save.mock.calls[0]![0] })).toBeLessThan(40);
});

test("stopping Try harder early keeps the optimised plan", async () => {
  slowDownClock();
  const save = vi.fn(async () => true);
  const search = runPlanSearch(createDetail(true, bestLayouts), "high", save);
  planSearchStore.get()!.stop();
  await search;
  expect(save).toHaveBeenCalledExactlyOnceWith(bestLayouts);
});

test("layouts that could not be saved are not shown", async () => {
  await runPlanSearch(createDetail(false, ONE_SHEET_EACH), "default", async () => false);
  expect(planSearchStore.get()).toBeNull();
});

test("a cancelled search saves nothing", async () => {
  const save = vi.fn(async () => true);
  const search = runPlanSearch(createDetail(false, ONE_SHEET_EACH), "default", save);
  cancelPlanSearch();
  await search;
  expect(save).not.toHaveBeenCalled();
});

test("a new search leaves the earlier plan with its first layouts", async () => {
  const save = vi.fn(async () => true);
  const detail = createDetail(false, ONE_SHEET_EACH);
  await Promise.all([
    runPlanSearch(detail, "default", save),
    runPlanSearch(detail, "default", async () => true),
  ]);
  expect(save).not.toHaveBeenCalled();
});
