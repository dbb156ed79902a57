import { DeliveryUsedError } from "@panetally/contracts/errors";
import type { StockAdjustmentId } from "@panetally/contracts/ids";
import { sumOf, type Money } from "@panetally/contracts/numbers";
import { replayUnitCost } from "@panetally/contracts/orders/average-cost";
import { DeliveryRef } from "@panetally/contracts/orders/inputs";
import { applyDelivery } from "@panetally/contracts/orders/progress";
import type { Delivery } from "@panetally/contracts/orders/records";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, service, type Service } from "../action";
import { now } from "../environment";
import { deleteExpense } from "../expenses/expenses";
import { requireOffcutsCovered } from "../stock/offcut-guard";

type UnitCosts = ReadonlyMap<string | null, Money>;

/** Takes the purchase out of its material's history, and returns the unit cost that now precedes each later adjustment. */
const removePurchase = Effect.fnUntraced(function* (
  transaction: Transaction,
  id: StockAdjustmentId,
  previousUnitCost: Money,
) {
  const { materialId, delta } = yield* getRecordOrFail(transaction, "stockAdjustment", id);
  const material = yield* getRecordOrFail(transaction, "material", materialId);
  const quantity = material.quantity - delta;
  if (quantity < 0) return yield* new DeliveryUsedError({ material, delivered: delta });

  yield* requireOffcutsCovered(transaction, material, quantity);

  const later = yield* transaction.list(
    "stockAdjustment",
    { materialId },
    { after: id, limit: Number.MAX_SAFE_INTEGER },
  );
  const previousQuantity = quantity - sumOf(later.map((adjustment) => adjustment.delta));
  const { unitCost, previousUnitCosts } = replayUnitCost(
    { quantity: previousQuantity, unitCost: previousUnitCost },
    later,
  );
  yield* transaction.delete("stockAdjustment", { id });
  yield* transaction.save("material", [{ ...material, quantity, unitCost, updatedAt: yield* now }]);
  return previousUnitCosts;
});

/** So that undoing a later delivery does not bring the undone price back. */
const updatePreviousUnitCosts = (
  deliveries: ReadonlyArray<Delivery>,
  unitCosts: UnitCosts,
): ReadonlyArray<Delivery> =>
  deliveries
    .filter(({ stock }) => stock.some(({ purchaseId }) => unitCosts.has(purchaseId)))
    .map((delivery) => ({
      ...delivery,
      stock: delivery.stock.map((item) => ({
        ...item,
        previousUnitCost: unitCosts.get(item.purchaseId) ?? item.previousUnitCost,
      })),
    }));

const removeStock = Effect.fnUntraced(function* (transaction: Transaction, { stock }: Delivery) {
  const unitCosts = new Map<string | null, Money>();
  // Last first, in case one material is on two of the order's lines.
  for (const { purchaseId, previousUnitCost } of [...stock].reverse()) {
    if (purchaseId === null) continue;
    const laterCosts = yield* removePurchase(transaction, purchaseId, previousUnitCost);
    laterCosts.forEach((unitCost, adjustmentId) => unitCosts.set(adjustmentId, unitCost));
  }
  return unitCosts;
});

/** Leaves the stock, its unit cost and the expenses as if the delivery had never come. Usages keep their cost. */
export const undoDelivery: Service<DeliveryRef> = service(
  DeliveryRef,
  function* ({ id }, transaction) {
    const delivery = yield* getRecordOrFail(transaction, "delivery", id);
    const order = yield* getRecordOrFail(transaction, "order", delivery.orderId);
    const laterDeliveries = yield* transaction.list(
      "delivery",
      {},
      { after: id, limit: Number.MAX_SAFE_INTEGER },
    );
    yield* transaction.delete("delivery", { id });
    const unitCosts = yield* removeStock(transaction, delivery);
    yield* transaction.save("delivery", updatePreviousUnitCosts(laterDeliveries, unitCosts));
    for (const expenseId of [delivery.glassExpenseId, delivery.stockExpenseId]) {
      if (expenseId !== null) yield* deleteExpense({ id: expenseId });
    }
    yield* transaction.save("order", [applyDelivery(order, delivery, -1)]);
  },
);
