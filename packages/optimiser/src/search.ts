import { packFirstBins } from "./greedy";
import { MAX_PIECE_COUNT } from "./limits";
import { computeLowerBound } from "./lower-bound";
import { createModel } from "./model";
import type { Plan, SearchState } from "./plan";
import type { Effort, Problem } from "./problem";
import { advanceRound, chooseSolution, isRoundDone, startRound } from "./round";

const ROUND_COUNTS: Record<Effort, number> = { default: 1, high: 10 };
/** About 10 ms without a JIT. */
const SLICE_WORK = 200_000;

/**
 * Yields a first valid plan at once, and then the best so far after each slice of work. Throws a
 * RangeError for more than `MAX_PIECE_COUNT` pieces, or for a demand that cannot be cut.
 */
export function* searchPlans(problem: Problem, effort: Effort): Generator<SearchState, void> {
  const model = createModel(problem);
  const { context, pieceCount } = model;
  if (pieceCount > MAX_PIECE_COUNT)
    throw new RangeError(`pieceCount ${pieceCount} exceeds MAX_PIECE_COUNT ${MAX_PIECE_COUNT}`);
  let best = chooseSolution(model, packFirstBins(model));
  const lowerBound = computeLowerBound(model);
  const roundCount = pieceCount === 0 ? 0 : ROUND_COUNTS[effort];
  if (roundCount > 0) yield { plan: best.plan, progress: 0 };

  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
    const round = startRound(model, lowerBound, best);
    while (!isRoundDone(round)) {
      const sliceEnd = context.work + SLICE_WORK;
      while (context.work < sliceEnd && !isRoundDone(round)) advanceRound(round);
      ({ best } = round);
      const roundProgress = Math.min(0.99, context.work / round.budget);
      yield { plan: best.plan, progress: (roundIndex + roundProgress) / roundCount };
    }
  }
  yield { plan: best.plan, progress: 1 };
}

export function findBestPlan(problem: Problem, effort: Effort): Plan {
  let bestPlan: Plan = { layouts: [] };
  for (const { plan } of searchPlans(problem, effort)) bestPlan = plan;
  return bestPlan;
}
