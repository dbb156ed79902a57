import { MaterialArchived } from "@panetally/contracts/errors";
import type { MaterialUsageId } from "@panetally/contracts/ids";
import { NewUsage, UsageEdit, UsageRef, UsagesOfJob } from "@panetally/contracts/stock/inputs";
import type { Material, MaterialUsage } from "@panetally/contracts/stock/records";
import { quantityFromSizes } from "@panetally/contracts/stock/sizes";
import { sumUsageCosts } from "@panetally/contracts/stock/usage";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, failValidation, service, type Service } from "../action";
import { newId, now } from "../environment";
import { moveStock, type StockMoveResult } from "./move-stock";

/** Saves the usage, and takes from stock whatever it holds beyond what was `alreadyTaken`. */
const saveUsage = Effect.fnUntraced(function* (
  transaction: Transaction,
  usage: MaterialUsage,
  { unit }: Material,
  alreadyTaken: number,
) {
  const { materialId, jobId, quantity, sizes, note } = usage;
  if (sizes !== null && quantityFromSizes(sizes, unit) !== quantity) {
    yield* failValidation({ path: "quantity", code: "invalid" });
  }
  const delta = alreadyTaken - quantity;
  const news = yield* moveStock(transaction, { materialId, jobId, delta, reason: "usage", note });
  yield* transaction.save("materialUsage", [usage]);
  return news;
});

export const logUsage: Service<NewUsage, StockMoveResult> = service(
  NewUsage,
  function* (input, transaction) {
    yield* getRecordOrFail(transaction, "job", input.jobId);
    const material = yield* getRecordOrFail(transaction, "material", input.materialId);
    if (material.archivedAt !== null) yield* new MaterialArchived();
    const id = yield* newId<MaterialUsageId>();
    const usage = { ...input, id, unitCostAtUse: material.unitCost, usedAt: yield* now };
    return yield* saveUsage(transaction, usage, material, 0);
  },
);

/** The usage keeps the unit cost of its moment, and stock moves by the difference. */
export const updateUsage: Service<UsageEdit, StockMoveResult> = service(
  UsageEdit,
  function* (edit, transaction) {
    const usage = yield* getRecordOrFail(transaction, "materialUsage", edit.id);
    const material = yield* getRecordOrFail(transaction, "material", usage.materialId);
    return yield* saveUsage(transaction, { ...usage, ...edit }, material, usage.quantity);
  },
);

export const deleteUsage: Service<UsageRef> = service(UsageRef, function* ({ id }, transaction) {
  const {
    materialId,
    jobId,
    quantity: delta,
  } = yield* getRecordOrFail(transaction, "materialUsage", id);
  yield* moveStock(transaction, { materialId, jobId, delta, reason: "usage", note: null });
  yield* transaction.delete("materialUsage", { id });
});

export const takeUsagesAsActualCost: Service<UsagesOfJob> = service(
  UsagesOfJob,
  function* ({ jobId }, transaction) {
    const job = yield* getRecordOrFail(transaction, "job", jobId);
    const actualCost = sumUsageCosts(yield* transaction.list("materialUsage", { jobId }));
    yield* transaction.save("job", [{ ...job, actualCost, updatedAt: yield* now }]);
  },
);
