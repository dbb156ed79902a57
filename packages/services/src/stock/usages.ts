import { MaterialArchived } from "@panetally/contracts/errors";
import type { MaterialUsageId } from "@panetally/contracts/ids";
import { NewUsage, UsageEdit, UsageRef } from "@panetally/contracts/stock/inputs";
import type { Material, MaterialUsage } from "@panetally/contracts/stock/records";
import { calculateQuantity, getSideCount } from "@panetally/contracts/stock/sizes";
import { calculateUsageCost } from "@panetally/contracts/stock/value";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { failValidation, getRecordOrFail, service, type Action, type Service } from "../action";
import { newId, now } from "../environment";
import { refreshJobCost } from "../jobs/job-costs";
import { moveStock, type StockMoveResult } from "./move-stock";

/** Saves the usage, and takes from stock whatever it holds beyond its `stored` version. */
export const saveUsage = (
  transaction: Transaction,
  usage: MaterialUsage,
  { unit }: Material,
  stored: MaterialUsage | null,
): Action<StockMoveResult> =>
  Effect.gen(function* () {
    const { materialId, jobId, quantity, sizes, note } = usage;
    if (
      sizes !== null &&
      (getSideCount(unit) === null || calculateQuantity(sizes, unit) !== quantity)
    ) {
      yield* failValidation({ path: "quantity", code: "invalid" });
    }
    const delta = (stored?.quantity ?? 0) - quantity;
    const result =
      delta === 0
        ? { ranLow: null }
        : yield* moveStock(transaction, { materialId, jobId, delta, reason: "usage", note });
    yield* transaction.save("materialUsage", [usage]);
    yield* refreshJobCost(
      transaction,
      jobId,
      calculateUsageCost(usage) - (stored === null ? 0 : calculateUsageCost(stored)),
    );
    return result;
  });

export const addUsage = (
  transaction: Transaction,
  input: NewUsage & Partial<Pick<MaterialUsage, "needChecksum" | "cutPlanId">>,
): Action<StockMoveResult> =>
  Effect.gen(function* () {
    const material = yield* getRecordOrFail(transaction, "material", input.materialId);
    if (material.archivedAt !== null) yield* new MaterialArchived();
    const id = yield* newId<MaterialUsageId>();
    const usage = {
      needChecksum: null,
      cutPlanId: null,
      ...input,
      id,
      unitCostAtUse: material.unitCost,
      usedAt: yield* now,
    };
    return yield* saveUsage(transaction, usage, material, null);
  });

export const logUsage: Service<NewUsage, StockMoveResult> = service(
  NewUsage,
  function* (input, transaction) {
    yield* getRecordOrFail(transaction, "job", input.jobId);
    return yield* addUsage(transaction, input);
  },
);

/** Once the user has reviewed a material's usage, it no longer counts as logged for other sizes. */
const clearNeedChecksums = Effect.fnUntraced(function* (
  transaction: Transaction,
  { jobId, materialId }: MaterialUsage,
) {
  const usages = yield* transaction.list("materialUsage", { jobId, materialId });
  yield* transaction.save(
    "materialUsage",
    usages
      .filter(({ needChecksum }) => needChecksum !== null)
      .map((usage) => ({ ...usage, needChecksum: null })),
  );
});

/** Stock moves by the difference. A corrected unit cost changes the job's cost, not the material's. */
export const updateUsage: Service<UsageEdit, StockMoveResult> = service(
  UsageEdit,
  function* (edit, transaction) {
    const usage = yield* getRecordOrFail(transaction, "materialUsage", edit.id);
    const material = yield* getRecordOrFail(transaction, "material", usage.materialId);
    yield* clearNeedChecksums(transaction, usage);
    return yield* saveUsage(
      transaction,
      { ...usage, ...edit, needChecksum: null },
      material,
      usage,
    );
  },
);

/** Deletes the usage, and returns its quantity to stock. */
export const removeUsage = (transaction: Transaction, usage: MaterialUsage): Action =>
  Effect.gen(function* () {
    const { id, materialId, jobId } = usage;
    yield* moveStock(transaction, { materialId, jobId, delta: usage.quantity, reason: "usage" });
    yield* transaction.delete("materialUsage", { id });
    yield* refreshJobCost(transaction, jobId, -calculateUsageCost(usage));
  });

export const deleteUsage: Service<UsageRef> = service(UsageRef, function* ({ id }, transaction) {
  yield* removeUsage(transaction, yield* getRecordOrFail(transaction, "materialUsage", id));
});
