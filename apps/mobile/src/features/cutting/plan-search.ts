import {
  countWholeStock,
  listKeptRemnants,
  listPlanPieces,
} from "@panetally/contracts/cutting/plans";
import { createProblem, toCutLayouts } from "@panetally/contracts/cutting/problem";
import type { CutLayout, CutPlan } from "@panetally/contracts/cutting/records";
import type { SearchState } from "@panetally/optimiser/plan";
import type { Effort } from "@panetally/optimiser/problem";
import { searchPlans } from "@panetally/optimiser/search";
import type { CutPlanDetail } from "@panetally/persistence/queries/cut-plans";

import { createStore, type Store } from "@/lib/store";

export type PlanSearch = {
  /** As it was stored when the search began. */
  readonly plan: CutPlan;
  /** The best so far. */
  readonly layouts: ReadonlyArray<CutLayout>;
  readonly progress: number;
  readonly isRunning: boolean;
  /** Keeps the best so far. */
  readonly stop: () => void;
};

/** One search runs at a time, and a new one cancels it. It goes on when its screen is left, so that an order is not made from the first layouts. */
export const planSearchStore: Store<PlanSearch | null> = createStore<PlanSearch | null>(null);

// These set only how often the screen responds and redraws. The plan does not depend on them.
const SLICE_MS = 24;
const REDRAW_MS = 200;

const yieldToScreen = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

const getLargestRemnantArea = (layouts: ReadonlyArray<CutLayout>): number =>
  listKeptRemnants({ layouts }).reduce(
    (area, { width, height }) => Math.max(area, width * height),
    0,
  );

/** An optimised plan may have been printed, so only one with less stock, or in the end with a larger offcut, replaces it. */
function selectLayouts(
  { plan, offcuts }: CutPlanDetail,
  state: SearchState,
): ReadonlyArray<CutLayout> {
  const layouts = toCutLayouts(state.plan, offcuts);
  const savedCount = countWholeStock(plan) - countWholeStock({ layouts });
  const leavesMore =
    state.progress === 1 && getLargestRemnantArea(layouts) > getLargestRemnantArea(plan.layouts);
  const isBetter = savedCount > 0 || (savedCount === 0 && (leavesMore || !plan.isOptimised));
  return isBetter ? layouts : plan.layouts;
}

/** Ends the search without saving. A plan that has only its first layouts is searched again when it is next shown. */
export const cancelPlanSearch = (): void => planSearchStore.set(null);

/** Passes the best layouts to `save` once the search has ended or is stopped. `save` resolves with whether it succeeded. */
export async function runPlanSearch(
  detail: CutPlanDetail,
  effort: Effort,
  save: (layouts: ReadonlyArray<CutLayout>) => Promise<boolean>,
): Promise<void> {
  const { plan, cutLists, offcuts } = detail;
  let isStopped = false;
  const stop = (): void => {
    isStopped = true;
  };
  const isCurrent = (): boolean => planSearchStore.get()?.stop === stop;
  const initial = { plan, layouts: plan.layouts, progress: 0, isRunning: true, stop };

  planSearchStore.set(initial);
  await yieldToScreen();
  if (!isCurrent()) return;

  let { layouts } = plan;
  let previousPlan: SearchState["plan"] | undefined;
  let sliceStart = Date.now();
  let lastRedraw = sliceStart;
  for (const state of searchPlans(
    createProblem(plan.stockSize, offcuts, listPlanPieces(cutLists)),
    effort,
  )) {
    if (state.plan !== previousPlan || state.progress === 1) layouts = selectLayouts(detail, state);
    previousPlan = state.plan;
    if (Date.now() - sliceStart < SLICE_MS) continue;
    if (Date.now() - lastRedraw >= REDRAW_MS) {
      planSearchStore.set({ ...initial, layouts, progress: state.progress });
      lastRedraw = Date.now();
    }
    await yieldToScreen();
    if (!isCurrent()) return;
    if (isStopped) break;
    sliceStart = Date.now();
  }
  const isSaved = await save(layouts);
  if (isCurrent()) planSearchStore.set(isSaved ? { ...initial, layouts, isRunning: false } : null);
}
