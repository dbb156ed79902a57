import { calculateConsumption } from "@panetally/contracts/cutting/consumption";
import { PlanFinishInput } from "@panetally/contracts/cutting/inputs";
import { listUsedOffcuts, shareQuantity } from "@panetally/contracts/cutting/plans";
import type { CutList } from "@panetally/contracts/cutting/records";
import { listReplacements } from "@panetally/contracts/cutting/replacements";
import { WholeShortageError } from "@panetally/contracts/errors";
import type { MaterialUsageId } from "@panetally/contracts/ids";
import { hasCrossedThreshold } from "@panetally/contracts/stock/value";
import { type CutMaterial, getStockShape } from "@panetally/contracts/stock/whole-stock";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { service, type Service } from "../action";
import { now } from "../environment";
import { readJobNeeds } from "../openings/read-needs";
import type { StockMoveResult } from "../stock/move-stock";
import { readRack } from "../stock/read-rack";
import { addUsage, removeUsage, saveUsage } from "../stock/usages";
import { createOffcutFactory, removeOffcuts } from "./offcuts";
import { getUnfinishedPlan, requireSoundPlan } from "./plan-state";

/** Returns to stock what the job has logged for the list's pieces. */
const replaceUsages = Effect.fnUntraced(function* (
  transaction: Transaction,
  material: CutMaterial,
  cutList: CutList,
  keptUsageIds: ReadonlyArray<MaterialUsageId>,
) {
  const { jobId } = cutList;
  const replacements = listReplacements({
    material,
    cutList,
    usages: yield* transaction.list("materialUsage", { jobId }),
    needs: yield* readJobNeeds(transaction, jobId),
  }).filter(({ usage }) => !keptUsageIds.includes(usage.id));
  yield* Effect.forEach(replacements, ({ usage, quantity, sizes }) =>
    quantity === 0
      ? removeUsage(transaction, usage)
      : saveUsage(transaction, { ...usage, quantity, sizes }, material, usage),
  );
  const replacedUsages = replacements.map(({ usage, quantity }) => ({
    ...usage,
    keptQuantity: quantity,
  }));
  yield* transaction.save("cutList", [{ ...cutList, replacedUsages }]);
});

/** Takes the stock and the offcuts that the plan opens, keeps its remnants, and gives each job one usage for its share. */
export const finishCutPlan: Service<PlanFinishInput, StockMoveResult> = service(
  PlanFinishInput,
  function* ({ id, keptUsageIds }, transaction) {
    const plan = yield* getUnfinishedPlan(transaction, id);
    const { materialId } = plan;
    const { material: before, cutLists } = yield* requireSoundPlan(transaction, plan);
    for (const cutList of cutLists)
      yield* replaceUsages(transaction, before, cutList, keptUsageIds);

    const { material, offcuts } = yield* readRack(transaction, materialId);
    const { missingCount, usedQuantity, remnants } = calculateConsumption(plan, material, offcuts);
    if (missingCount > 0)
      yield* new WholeShortageError({ shape: getStockShape(plan.stockSize), missingCount });

    const createOffcut = yield* createOffcutFactory(transaction);
    const newOffcuts = remnants.map((remnant) => createOffcut({ ...remnant, materialId }));
    yield* removeOffcuts(transaction, listUsedOffcuts(plan));
    yield* transaction.save("offcut", newOffcuts);
    yield* transaction.save("cutPlan", [
      { ...plan, newOffcuts, isOptimised: true, finishedAt: yield* now },
    ]);

    const shares = shareQuantity(usedQuantity, cutLists);
    for (const [index, { jobId }] of cutLists.entries()) {
      const quantity = shares[index] ?? 0;
      const usage = { jobId, materialId, quantity, sizes: null, note: null, cutPlanId: id };
      if (quantity > 0) yield* addUsage(transaction, usage);
    }
    const after = { ...material, quantity: material.quantity - usedQuantity };
    return { ranLow: hasCrossedThreshold(before, after) ? after : null };
  },
);
