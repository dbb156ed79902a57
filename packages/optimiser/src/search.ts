import { type Bin, isWholeStock } from "./bin";
import { buildPlan, unifyBins } from "./build-plan";
import { packFirstBins } from "./greedy";
import { MAX_PIECE_COUNT } from "./limits";
import { computeLowerBound } from "./lower-bound";
import { createModel } from "./model";
import type { Plan, SearchState } from "./plan";
import { startPolish, stepPolish } from "./polish";
import type { Effort, Problem } from "./problem";
import { compareRanks, rankBins } from "./rank";
import { startReduction, stepReduction } from "./reduce";

const SLICE_WORK = 100_000;

/** Yields a first valid plan at once, and then the best so far after each slice of work. */
export function* searchPlans(problem: Problem, effort: Effort): Generator<SearchState, void> {
  const pieceCount = problem.demands.reduce((sum, { count }) => sum + count, 0);
  if (pieceCount > MAX_PIECE_COUNT)
    throw new RangeError(`pieceCount ${pieceCount} exceeds MAX_PIECE_COUNT ${MAX_PIECE_COUNT}`);
  const model = createModel(problem);
  const { context } = model;
  let bins = unifyBins(model, packFirstBins(model));
  let plan = buildPlan(model, bins);
  function offerBins(candidate: ReadonlyArray<Bin>): void {
    const unified = unifyBins(model, candidate);
    if (compareRanks(rankBins(model, unified), rankBins(model, bins)) >= 0) return;
    bins = unified;
    plan = buildPlan(model, bins);
  }
  if (pieceCount > 0) {
    yield { plan, progress: 0 };
    const bound = computeLowerBound(model);
    const roundCount = effort === "high" ? 10 : 1;
    const roundWork = Math.min(8_000_000, 100_000 * pieceCount * pieceCount);
    const polishWork = roundWork / 8;
    for (let round = 0; round < roundCount; round++) {
      context.work = 0;
      let sliceEnd = SLICE_WORK;
      while (context.work < roundWork - polishWork && bins.filter(isWholeStock).length > bound) {
        const reduction = startReduction(bins);
        if (reduction.bins.length === 0) break;
        while (reduction.unplacedPieces.length > 0 && context.work < roundWork - polishWork) {
          stepReduction(context, reduction);
          if (context.work < sliceEnd) continue;
          sliceEnd = context.work + SLICE_WORK;
          yield { plan, progress: (round + Math.min(0.99, context.work / roundWork)) / roundCount };
        }
        if (reduction.unplacedPieces.length === 0) offerBins(reduction.bins);
      }
      context.work = Math.max(context.work, roundWork - polishWork);
      const polish = startPolish(model, bins);
      while (context.work < roundWork) {
        stepPolish(model, polish);
        if (context.work < sliceEnd) continue;
        sliceEnd = context.work + SLICE_WORK;
        yield { plan, progress: (round + Math.min(0.99, context.work / roundWork)) / roundCount };
      }
      offerBins(polish.bestBins);
    }
  }
  yield { plan, progress: 1 };
}

export function findBestPlan(problem: Problem, effort: Effort): Plan {
  let bestPlan: Plan = { layouts: [] };
  for (const { plan } of searchPlans(problem, effort)) bestPlan = plan;
  return bestPlan;
}
