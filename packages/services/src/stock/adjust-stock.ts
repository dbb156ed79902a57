import type { ExpenseId, StockAdjustmentId } from "@panetally/contracts/ids";
import { getSignedDelta, Recount, StockChange } from "@panetally/contracts/stock/inputs";
import { calculatePurchaseExpense } from "@panetally/contracts/stock/value";
import { convertWholeChange, convertWholeRecount } from "@panetally/contracts/stock/whole-changes";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { failValidation, getRecordOrFail, service, type Service } from "../action";
import { newId, today } from "../environment";
import { getOrCreateMaterialsCategory } from "../expenses/categories";
import { moveStock, type StockMoveResult } from "./move-stock";
import { readRack } from "./read-rack";

const addPurchaseExpense = Effect.fnUntraced(function* (
  transaction: Transaction,
  purchaseId: StockAdjustmentId,
  purchase: StockChange,
) {
  const { amount, tax } = calculatePurchaseExpense(
    { quantity: purchase.delta, unitCost: purchase.unitCost ?? 0 },
    purchase.taxPercent,
  );
  if (amount === 0) return;

  const material = yield* getRecordOrFail(transaction, "material", purchase.materialId);
  const category = yield* getOrCreateMaterialsCategory(transaction);
  yield* transaction.save("expense", [
    {
      id: yield* newId<ExpenseId>(),
      date: yield* today,
      amount,
      tax,
      categoryId: category.id,
      jobId: null,
      purchaseId,
      supplier: purchase.supplier,
      note: material.name,
      receiptFileName: null,
    },
  ]);
});

export const adjustStock: Service<StockChange, StockMoveResult> = service(
  StockChange,
  function* (change, transaction) {
    const { materialId, reason, note, supplier } = change;
    const converted = change.isByWhole
      ? convertWholeChange((yield* readRack(transaction, materialId)).rack, change)
      : change;
    if (converted.delta === 0) yield* failValidation({ path: "delta", code: "notPositive" });
    const { unitCost } = converted;
    const move = { materialId, reason, note, delta: getSignedDelta(converted) };
    if (reason !== "purchase") return yield* moveStock(transaction, move);

    const id = yield* newId<StockAdjustmentId>();
    const result = yield* moveStock(transaction, { ...move, id, unitCost, supplier });
    if (change.createsExpense) yield* addPurchaseExpense(transaction, id, change);
    return result;
  },
);

/** Sets the quantity to the counted one. A count that finds no difference is recorded too. */
export const recountStock: Service<Recount, StockMoveResult> = service(
  Recount,
  function* ({ materialId, quantity: counted, isByWhole, note }, transaction) {
    const quantity = isByWhole
      ? convertWholeRecount((yield* readRack(transaction, materialId)).rack, counted)
      : counted;
    const material = yield* getRecordOrFail(transaction, "material", materialId);
    return yield* moveStock(transaction, {
      materialId,
      note,
      delta: quantity - material.quantity,
      reason: "correction",
      kind: "recount",
    });
  },
);
