import { EmptyDeliveryError } from "@panetally/contracts/errors";
import type { Expense } from "@panetally/contracts/expenses/records";
import type { DeliveryId, ExpenseId, StockAdjustmentId } from "@panetally/contracts/ids";
import { calculateDeliveryExpenses } from "@panetally/contracts/orders/costs";
import { DeliveryInput } from "@panetally/contracts/orders/inputs";
import {
  applyDelivery,
  getOutstandingPieces,
  toMaterialQuantity,
} from "@panetally/contracts/orders/progress";
import type { DeliveredStock, Delivery, Order } from "@panetally/contracts/orders/records";
import { toUnitCost } from "@panetally/contracts/stock/whole-stock";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { failValidation, getRecordOrFail, service, type Action, type Service } from "../action";
import { newId } from "../environment";
import { getOrCreateMaterialsCategory } from "../expenses/categories";
import { answerEstimateQuestion } from "../jobs/job-costs";
import { moveStock } from "../stock/move-stock";
import { requireNotInFuture } from "../validate-day";
import { getOrderWithStatus } from "./order-status";

const validateDelivery = Effect.fnUntraced(function* (order: Order, input: DeliveryInput) {
  yield* requireNotInFuture("date", input.date);
  for (const [index, { itemIndex, sizeIndex, pieces }] of input.glass.entries()) {
    const size = order.glass[itemIndex]?.sizes[sizeIndex];
    const limit = size === undefined ? 0 : getOutstandingPieces(size);
    if (pieces > limit)
      yield* failValidation({ path: `glass.${index}.pieces`, code: "atMost", limit });
  }
  for (const [index, { itemIndex }] of input.stock.entries()) {
    if (order.stock[itemIndex] === undefined)
      yield* failValidation({ path: `stock.${index}.quantity`, code: "invalid" });
  }
});

const addPurchase = (
  transaction: Transaction,
  order: Order,
  supplier: string | null,
  { itemIndex, quantity, unitCost }: DeliveryInput["stock"][number],
): Action<DeliveredStock> =>
  Effect.gen(function* () {
    const item = order.stock[itemIndex];
    if (!item?.materialId) return { itemIndex, quantity, purchaseId: null, previousUnitCost: 0 };

    const { materialId, wholeStock } = item;
    const material = yield* getRecordOrFail(transaction, "material", materialId);
    const id = yield* newId<StockAdjustmentId>();
    yield* moveStock(transaction, {
      id,
      materialId,
      delta: toMaterialQuantity(item, quantity),
      reason: "purchase",
      unitCost: wholeStock && unitCost !== null ? toUnitCost(wholeStock, unitCost) : unitCost,
      supplier,
      note: order.number,
    });
    return { itemIndex, quantity, purchaseId: id, previousUnitCost: material.unitCost };
  });

/** Returns null for an amount of 0, which makes no expense. */
const addExpense = Effect.fnUntraced(function* (
  transaction: Transaction,
  fields: Omit<Expense, "id" | "categoryId" | "purchaseId" | "receiptFileName">,
) {
  if (fields.amount === 0) return null;
  const id = yield* newId<ExpenseId>();
  const category = yield* getOrCreateMaterialsCategory(transaction);
  yield* transaction.save("expense", [
    { ...fields, id, categoryId: category.id, purchaseId: null, receiptFileName: null },
  ]);
  return id;
});

/** Books one delivery: its stock, an expense on the job for its glass, and one without a job for its stock. */
export const receiveOrder: Service<DeliveryInput, Delivery> = service(
  DeliveryInput,
  function* (input, transaction) {
    const order = yield* getOrderWithStatus(transaction, input.orderId, "ordered");
    yield* validateDelivery(order, input);
    const glass = input.glass.filter(({ pieces }) => pieces > 0);
    const stock = input.stock.filter(({ quantity }) => quantity > 0);
    if (glass.length === 0 && stock.length === 0) yield* new EmptyDeliveryError();

    const supplier =
      order.supplierId && (yield* getRecordOrFail(transaction, "supplier", order.supplierId)).name;
    const expenses = calculateDeliveryExpenses(order, input);
    const details = { date: input.date, supplier, note: order.number };
    const delivery: Delivery = {
      id: yield* newId<DeliveryId>(),
      orderId: order.id,
      date: input.date,
      glass,
      stock: yield* Effect.forEach(stock, (item) =>
        addPurchase(transaction, order, supplier, item),
      ),
      glassExpenseId: yield* addExpense(transaction, {
        ...details,
        ...expenses.glass,
        jobId: order.jobId,
      }),
      stockExpenseId: yield* addExpense(transaction, {
        ...details,
        ...expenses.stock,
        jobId: null,
      }),
    };
    yield* transaction.save("delivery", [delivery]);
    yield* transaction.save("order", [applyDelivery(order, delivery, 1)]);

    if (order.jobId !== null && input.replacesEstimate !== undefined) {
      const job = yield* getRecordOrFail(transaction, "job", order.jobId);
      yield* answerEstimateQuestion(transaction, job, input.replacesEstimate);
    }
    return delivery;
  },
);
