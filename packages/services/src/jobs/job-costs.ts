import type { JobId } from "@panetally/contracts/ids";
import {
  applyMaterialsCost,
  followMaterials,
  isEstimateUnconfirmed,
} from "@panetally/contracts/jobs/costs";
import type { Job } from "@panetally/contracts/jobs/records";
import type { Money } from "@panetally/contracts/numbers";
import { UsagesOfJob } from "@panetally/contracts/stock/inputs";
import { sumUsageCosts } from "@panetally/contracts/stock/usage";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, service, type Action, type Service } from "../action";
import { now } from "../environment";

export const readMaterialsCost = (transaction: Transaction, jobId: JobId): Action<Money> =>
  Effect.map(transaction.list("materialUsage", { jobId }), sumUsageCosts);

/** Call after a write has changed the cost of the job's usages by `costDelta`. */
export const refreshJobCost = (transaction: Transaction, jobId: JobId, costDelta: Money): Action =>
  Effect.gen(function* () {
    const job = yield* getRecordOrFail(transaction, "job", jobId);
    const materialsCost = yield* readMaterialsCost(transaction, jobId);
    const updated = applyMaterialsCost(
      { job, materialsCost: materialsCost - costDelta },
      { job, materialsCost },
    );
    if (updated.actualCost !== job.actualCost)
      yield* transaction.save("job", [{ ...updated, updatedAt: yield* now }]);
  });

const startFollowingMaterials = Effect.fnUntraced(function* (transaction: Transaction, job: Job) {
  const materialsCost = yield* readMaterialsCost(transaction, job.id);
  yield* transaction.save("job", [
    { ...followMaterials(job, materialsCost), updatedAt: yield* now },
  ]);
});

/** The actual cost then follows the usages, until the user types one. */
export const takeUsagesAsActualCost: Service<UsagesOfJob> = service(
  UsagesOfJob,
  function* ({ jobId }, transaction) {
    yield* startFollowingMaterials(transaction, yield* getRecordOrFail(transaction, "job", jobId));
  },
);

/** Stores the user's answer, unless the job no longer runs on an unconfirmed estimate. */
export const answerEstimateQuestion = (
  transaction: Transaction,
  job: Job,
  replacesEstimate: boolean,
): Action =>
  Effect.gen(function* () {
    if (!isEstimateUnconfirmed(job)) return;
    if (replacesEstimate) yield* startFollowingMaterials(transaction, job);
    else yield* transaction.save("job", [{ ...job, costSource: "estimate" }]);
  });
