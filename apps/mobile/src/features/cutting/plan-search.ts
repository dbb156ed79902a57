import { countWholeStock, listPlanPieces } from "@panetally/contracts/cutting/plans";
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

/** One search runs at a time. It goes on when its screen is left, so that an order is not made from the first layouts. */
export const planSearchStore: Store<PlanSearch | null> = createStore<PlanSearch | null>(null);

// These set only how often the screen responds and redraws. The plan does not depend on them.
const SLICE_MS = 24;
const REDRAW_MS = 200;

const yieldToScreen = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** A search starts from nothing, so until it ends, it has beaten an optimised plan only if it opens less stock. */
function selectLayouts(
  { plan, offcuts }: CutPlanDetail,
  state: SearchState,
): ReadonlyArray<CutLayout> {
  const layouts = toCutLayouts(state.plan, offcuts);
  const savedCount = countWholeStock(plan) - countWholeStock({ layouts });
  const isBetter =
    savedCount > 0 || (savedCount === 0 && (state.progress === 1 || !plan.isOptimised));
  return isBetter ? layouts : plan.layouts;
}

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
  const publish = (search: PlanSearch | null): void => {
    if (planSearchStore.get()?.stop === stop) planSearchStore.set(search);
  };
  const initial = { plan, layouts: plan.layouts, progress: 0, isRunning: true, stop };
  planSearchStore.get()?.stop();
  planSearchStore.set(initial);
  await yieldToScreen();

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
      publish({ ...initial, layouts, progress: state.progress });
      lastRedraw = Date.now();
    }
    await yieldToScreen();
    if (isStopped) break;
    sliceStart = Date.now();
  }
  publish((await save(layouts)) ? { ...initial, layouts, isRunning: false } : null);
}
