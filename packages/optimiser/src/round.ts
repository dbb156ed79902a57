import { type Bin, isWholeStock } from "./bin";
import { buildPlan, unifyBins } from "./build-plan";
import type { Model } from "./model";
import { createPacking } from "./move";
import { getPattern } from "./pattern";
import type { Plan } from "./plan";
import { type Polish, startPolish, stepPolish } from "./polish";
import { compareRanks, type Rank, rankPacking } from "./rank";
import { finishReduction, type Reduction, startReduction, stepReduction } from "./reduce";

export interface Solution {
  readonly bins: ReadonlyArray<Bin>;
  readonly rank: Rank;
  readonly plan: Plan;
}

type Phase =
  | { readonly name: "reduce"; readonly reduction: Reduction }
  | { readonly name: "layOut"; readonly bins: ReadonlyArray<Bin> }
  | { readonly name: "polish"; readonly polish: Polish }
  | { readonly name: "done" };

/** The default effort: reductions for as long as they succeed, and then one polish. */
export interface Round {
  readonly model: Model;
  readonly lowerBound: number;
  readonly budget: number;
  phase: Phase;
  best: Solution;
}

/** The budget for up to 100 pieces: about a second without a JIT. */
const BASE_WORK = 15_000_000;
/** Times the square of the piece count, this caps the budget of a problem with few pieces. */
const FEW_PIECES_WORK = 100_000;
/** The end of the budget, which is kept for the polish. */
const POLISH_SHARE = 0.1;
/** What is left of the budget once the lower bound is met. */
const BOUND_SHARE = 0.4;

/** Returns the solution for `bins`, or `best` if that is at least as good. */
export function chooseSolution(model: Model, bins: ReadonlyArray<Bin>, best?: Solution): Solution {
  const unifiedBins = unifyBins(model, bins);
  const rank = rankPacking(model, createPacking(unifiedBins));
  if (best && compareRanks(rank, best.rank) >= 0) return best;
  return { bins: unifiedBins, rank, plan: buildPlan(model, unifiedBins) };
}

function countWholeStock(bins: ReadonlyArray<Bin>): number {
  return bins.filter((bin) => isWholeStock(bin) && bin.tree !== null).length;
}

function getBudget(pieceCount: number): number {
  const growth = Math.max(0, pieceCount - 100) / 600;
  return Math.min(FEW_PIECES_WORK * pieceCount * pieceCount, BASE_WORK * (1 + growth));
}

function hasReductionWork(work: number, budget: number): boolean {
  return work < budget * (1 - POLISH_SHARE);
}

function choosePhase({ model, best, lowerBound, budget }: Omit<Round, "phase">): Phase {
  const { context } = model;
  const stockCount = countWholeStock(best.bins);
  // At the bound a reduction cannot succeed, but a short one still empties the last sheet or bar.
  if (stockCount <= lowerBound) context.work = Math.max(context.work, budget * (1 - BOUND_SHARE));
  const canReduce = stockCount > (model.offcuts.length > 0 ? 0 : 1);
  return canReduce && hasReductionWork(context.work, budget)
    ? { name: "reduce", reduction: startReduction(model, best.bins) }
    : { name: "polish", polish: startPolish(model, best.bins) };
}

export function startRound(model: Model, lowerBound: number, best: Solution): Round {
  model.context.work = 0;
  const round = { model, lowerBound, budget: getBudget(model.pieceCount), best };
  return { ...round, phase: choosePhase(round) };
}

export function isRoundDone({ phase }: Round): boolean {
  return phase.name === "done";
}

/** Does one short step of work. */
export function advanceRound(round: Round): void {
  const { model, phase, budget } = round;
  const { work } = model.context;
  if (phase.name === "reduce") {
    const { reduction } = phase;
    if (reduction.best.unplacedPieces.length > 0 && hasReductionWork(work, budget))
      stepReduction(model, reduction);
    else
      round.phase = { name: "layOut", bins: finishReduction(model, reduction) ?? round.best.bins };
  } else if (phase.name === "layOut") {
    // One bin a step, because hundreds at once would stall the caller.
    const bin = phase.bins.find(({ pattern }) => pattern === null);
    if (bin) getPattern(model, bin);
    else {
      round.best = chooseSolution(model, phase.bins, round.best);
      round.phase = choosePhase(round);
    }
  } else if (phase.name === "polish") {
    if (work < budget) stepPolish(model, phase.polish);
    else {
      round.best = chooseSolution(model, phase.polish.packing.bins, round.best);
      round.phase = { name: "done" };
    }
  }
}
