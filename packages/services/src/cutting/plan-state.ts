import { findPlanDefect } from "@panetally/contracts/cutting/plans";
import type { CutList, CutPlan } from "@panetally/contracts/cutting/records";
import { CutPlanDefectError, CutPlanStateError } from "@panetally/contracts/errors";
import type { CutPlanId } from "@panetally/contracts/ids";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { type Action, getRecordOrFail } from "../action";
import { type MaterialRack, readRack } from "../stock/read-rack";

export const getUnfinishedPlan = (transaction: Transaction, id: CutPlanId): Action<CutPlan> =>
  Effect.filterOrFail(
    getRecordOrFail(transaction, "cutPlan", id),
    ({ finishedAt }) => finishedAt === null,
    () => new CutPlanStateError({ reason: "finished" }),
  );

/** Fails unless `plan` yields exactly its pieces from the stock as it is now. */
export const requireSoundPlan = (
  transaction: Transaction,
  plan: CutPlan,
): Action<MaterialRack & { readonly cutLists: ReadonlyArray<CutList> }> =>
  Effect.gen(function* () {
    const rack = yield* readRack(transaction, plan.materialId);
    const cutLists = yield* transaction.list("cutList", { cutPlanId: plan.id });
    const defect = findPlanDefect({
      plan,
      cutLists,
      stockSize: rack.material.stockSize,
      offcuts: rack.offcuts,
    });
    return defect === null ? { ...rack, cutLists } : yield* new CutPlanDefectError({ defect });
  });
