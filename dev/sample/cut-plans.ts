import { calculateConsumption } from "@panetally/contracts/cutting/consumption";
import { createCodeSequence } from "@panetally/contracts/cutting/offcuts";
import { countWholeStock } from "@panetally/contracts/cutting/plans";
import { createProblem, toCutLayouts } from "@panetally/contracts/cutting/problem";
import type { CutList, CutPiece, CutPlan, Offcut } from "@panetally/contracts/cutting/records";
import type { Timestamp } from "@panetally/contracts/days";
import type { JobId } from "@panetally/contracts/ids";
import type { Quantity } from "@panetally/contracts/numbers";
import {
  convertWholeCount,
  type CutMaterial,
  getWholeStock,
} from "@panetally/contracts/stock/whole-stock";
import { searchPlans } from "@panetally/optimiser/search";

import type { Chance } from "./chance";

export type SamplePlan = { readonly plan: CutPlan; readonly cutList: CutList };

type PlanSources = {
  readonly material: CutMaterial;
  readonly offcuts: ReadonlyArray<Offcut>;
  readonly jobId: JobId;
  readonly pieces: ReadonlyArray<CutPiece>;
  readonly createdAt: Timestamp;
};

/** The optimiser's first layouts count as optimised: the pieces are few, and a search for each plan would be slow. */
export function createUnfinishedPlan(
  chance: Chance,
  { material, offcuts, jobId, pieces, createdAt }: PlanSources,
): SamplePlan {
  const { id: materialId, stockSize } = material;
  const [firstState] = searchPlans(createProblem(stockSize, offcuts, pieces), "default");
  const plan: CutPlan = {
    id: chance.id(),
    materialId,
    createdAt,
    finishedAt: null,
    isOptimised: true,
    stockSize,
    tickedCuts: [],
    newOffcuts: [],
    layouts: firstState ? toCutLayouts(firstState.plan, offcuts) : [],
  };
  return {
    plan,
    cutList: { id: chance.id(), cutPlanId: plan.id, jobId, materialId, pieces, replacedUsages: [] },
  };
}

export type FinishedPlan = SamplePlan & {
  /** The stock opened less the offcuts kept. */
  readonly usedQuantity: Quantity;
};

/** Cuts `pieces` from whole sheets or bars. */
export function createFinishedPlan(
  chance: Chance,
  sources: Omit<PlanSources, "offcuts">,
): FinishedPlan {
  const { material, createdAt } = sources;
  const { plan, cutList } = createUnfinishedPlan(chance, { ...sources, offcuts: [] });
  const quantity = convertWholeCount(getWholeStock(material), countWholeStock(plan));
  const { usedQuantity, remnants } = calculateConsumption(plan, { ...material, quantity }, []);
  const takeCode = createCodeSequence([], chance.between(0, 1000));
  const newOffcuts = remnants.map((remnant): Offcut => ({
    id: chance.id(),
    materialId: material.id,
    code: takeCode(),
    ...remnant,
  }));
  return { plan: { ...plan, finishedAt: createdAt, newOffcuts }, cutList, usedQuantity };
}
