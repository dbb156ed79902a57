import type { CutPlanId, JobId, MaterialId } from "@panetally/contracts/ids";
import type { Match, Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import type { Action } from "../action";

/** No usage may still name the plan. */
export const removePlan = (transaction: Transaction, id: CutPlanId): Action =>
  Effect.andThen(
    transaction.delete("cutList", { cutPlanId: id }),
    transaction.delete("cutPlan", { id }),
  );

/** Call once the job's usages are deleted. A plan goes with its last job. */
export const removeJobFromPlans = (transaction: Transaction, jobId: JobId): Action =>
  Effect.gen(function* () {
    for (const { id, cutPlanId } of yield* transaction.list("cutList", { jobId })) {
      yield* transaction.delete("cutList", { id });
      const otherLists = yield* transaction.list("cutList", { cutPlanId }, { limit: 1 });
      if (otherLists.length === 0) yield* removePlan(transaction, cutPlanId);
    }
  });

/** Removes the material's offcuts and the plans that `match`, without moving its stock. */
export const removeOffcutsAndPlans = (
  transaction: Transaction,
  materialId: MaterialId,
  match: Match<"cutPlan"> = { finishedAt: null },
): Action =>
  Effect.gen(function* () {
    yield* transaction.delete("offcut", { materialId });
    const plans = yield* transaction.list("cutPlan", { ...match, materialId });
    yield* Effect.forEach(plans, ({ id }) => removePlan(transaction, id));
  });
