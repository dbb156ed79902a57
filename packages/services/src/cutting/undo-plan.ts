import { CutPlanRef } from "@panetally/contracts/cutting/inputs";
import { calculateOffcutQuantity } from "@panetally/contracts/cutting/offcuts";
import { listMissingOffcuts, listUsedOffcuts } from "@panetally/contracts/cutting/plans";
import type { CutPlan } from "@panetally/contracts/cutting/records";
import { restoreUsage } from "@panetally/contracts/cutting/replacements";
import { CutPlanStateError, OffcutUsedError } from "@panetally/contracts/errors";
import type { JobId } from "@panetally/contracts/ids";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";
import * as Order from "effect/Order";

import { type Action, getRecordOrFail, service, type Service } from "../action";
import { readRack } from "../stock/read-rack";
import { removeUsage, saveUsage } from "../stock/usages";
import { createOffcutFactory, removeOffcuts } from "./offcuts";

/** Only as far as the quantity covers them: a deleted job may have taken its share along, or a replaced usage taken it again. */
const restoreUsedOffcuts = Effect.fnUntraced(function* (transaction: Transaction, plan: CutPlan) {
  const { material, rack } = yield* readRack(transaction, plan.materialId);
  let availableQuantity = material.quantity - rack.offcutQuantity;
  for (const offcut of listUsedOffcuts(plan)) {
    const quantity = calculateOffcutQuantity(rack.stock, offcut);
    if (quantity > availableQuantity || offcut.sides.length !== rack.stock.sides.length) continue;
    availableQuantity -= quantity;
    const isCodeTaken = (yield* transaction.list("offcut", { code: offcut.code })).length > 0;
    const { code } = isCodeTaken ? (yield* createOffcutFactory(transaction))(offcut) : offcut;
    yield* transaction.save("offcut", [{ ...offcut, code, quantity }]);
  }
});

/** Puts the stock, the offcuts and the replaced usages back. The plan is then unfinished, with its ticks. */
export const undoCutPlan: Service<CutPlanRef> = service(
  CutPlanRef,
  function* ({ id }, transaction) {
    const plan = yield* getRecordOrFail(transaction, "cutPlan", id);
    if (plan.finishedAt === null) yield* new CutPlanStateError({ reason: "notFinished" });
    const { material, offcuts } = yield* readRack(transaction, plan.materialId);
    const codes = listMissingOffcuts(plan.newOffcuts, offcuts).map(({ code }) => code);
    if (codes.length > 0) yield* new OffcutUsedError({ codes });

    yield* removeOffcuts(transaction, plan.newOffcuts);
    const usages = yield* transaction.list("materialUsage", { cutPlanId: id });
    yield* Effect.forEach(usages, (usage) => removeUsage(transaction, usage));
    for (const cutList of yield* transaction.list("cutList", { cutPlanId: id })) {
      for (const usage of cutList.replacedUsages) {
        const stored = (yield* transaction.get("materialUsage", usage.id)) ?? null;
        yield* saveUsage(transaction, restoreUsage(usage, stored), material, stored);
      }
      yield* transaction.save("cutList", [{ ...cutList, replacedUsages: [] }]);
    }
    yield* restoreUsedOffcuts(transaction, plan);
    yield* transaction.save("cutPlan", [{ ...plan, newOffcuts: [], finishedAt: null }]);
  },
);

const LATEST_FIRST = Order.flip(
  Order.mapInput(Order.String, (plan: CutPlan) => plan.finishedAt ?? ""),
);

/**
 * Call once a job's usages are back in stock. The sheets that were cut for it alone become whole again, unless
 * one of their offcuts has been used.
 */
export const revertJobOffcuts = (transaction: Transaction, jobId: JobId): Action =>
  Effect.gen(function* () {
    const cutLists = yield* transaction.list("cutList", { jobId });
    const plans = yield* Effect.forEach([...cutLists].reverse(), ({ cutPlanId }) =>
      getRecordOrFail(transaction, "cutPlan", cutPlanId),
    );
    for (const plan of plans.sort(LATEST_FIRST)) {
      const { id: cutPlanId, materialId, finishedAt, newOffcuts } = plan;
      const isShared = (yield* transaction.list("cutList", { cutPlanId })).length > 1;
      const { stockSize } = yield* getRecordOrFail(transaction, "material", materialId);
      const offcuts = yield* transaction.list("offcut", { materialId });
      if (finishedAt === null || isShared || stockSize === null) continue;
      if (listMissingOffcuts(newOffcuts, offcuts).length > 0) continue;
      yield* removeOffcuts(transaction, newOffcuts);
      yield* restoreUsedOffcuts(transaction, plan);
    }
  });
