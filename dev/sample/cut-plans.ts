import { calculateConsumption } from "@panetally/contracts/cutting/consumption";
import { createCodeSequence } from "@panetally/contracts/cutting/offcuts";
import { createTypedPieces } from "@panetally/contracts/cutting/pieces";
import { countWholeStock } from "@panetally/contracts/cutting/plans";
import { createProblem, toCutLayouts } from "@panetally/contracts/cutting/problem";
import type { CutList, CutPiece, CutPlan, Offcut } from "@panetally/contracts/cutting/records";
import type { Timestamp } from "@panetally/contracts/days";
import type { JobId } from "@panetally/contracts/ids";
import type { MaterialUsage, Sizes, StockAdjustment } from "@panetally/contracts/stock/records";
import {
  convertWholeCount,
  type CutMaterial,
  getStockShape,
  getWholeStock,
} from "@panetally/contracts/stock/whole-stock";
import { searchPlans } from "@panetally/optimiser/search";

import { nth, type Chance } from "./chance";
import { SUPPLIERS } from "./stock";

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

export type SizedUsage = MaterialUsage & { readonly sizes: Sizes };

export type FinishedPlan = SamplePlan & {
  readonly usage: MaterialUsage;
  /** Of the sheets or bars that the plan opens. */
  readonly purchase: StockAdjustment;
};

/** Cuts the sizes of `usage` from stock that is bought for them. The usage keeps its id, and now includes the waste. */
export function createFinishedPlan(
  chance: Chance,
  material: CutMaterial,
  usage: SizedUsage,
): FinishedPlan {
  const { jobId, materialId, usedAt } = usage;
  const pieces = createTypedPieces(usage.sizes, [], material.stockSize);
  const sources = { material, offcuts: [], jobId, pieces, createdAt: usedAt };
  const { plan, cutList } = createUnfinishedPlan(chance, sources);
  const quantity = convertWholeCount(getWholeStock(material), countWholeStock(plan));
  const { usedQuantity, remnants } = calculateConsumption(plan, { ...material, quantity }, []);
  const takeCode = createCodeSequence([], chance.between(0, 1000));
  const newOffcuts = remnants.map((remnant): Offcut => ({
    id: chance.id(),
    materialId,
    code: takeCode(),
    ...remnant,
  }));
  return {
    plan: { ...plan, finishedAt: usedAt, newOffcuts },
    cutList,
    usage: { ...usage, quantity: usedQuantity, sizes: null, cutPlanId: plan.id },
    purchase: {
      id: chance.id(),
      materialId,
      jobId: null,
      delta: quantity,
      reason: "purchase",
      kind: null,
      unitCost: usage.unitCostAtUse,
      supplier: nth(SUPPLIERS, getStockShape(material.stockSize) === "sheet" ? 0 : 1),
      note: null,
      createdAt: usedAt,
    },
  };
}
