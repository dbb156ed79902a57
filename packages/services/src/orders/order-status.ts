import { OrderStateError } from "@panetally/contracts/errors";
import type { OrderId } from "@panetally/contracts/ids";
import { OrderPlacement, OrderRef } from "@panetally/contracts/orders/inputs";
import { hasItems, hasOutstandingItems } from "@panetally/contracts/orders/progress";
import type { Order } from "@panetally/contracts/orders/records";
import type { OrderRefusal } from "@panetally/contracts/orders/status";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, service, type Action, type Service } from "../action";
import { today } from "../environment";

const refuseOrderAction = ({ number }: Order, reason: OrderRefusal): Action<never> =>
  Effect.fail(new OrderStateError({ reason, number }));

export const getOrderWithStatus = (
  transaction: Transaction,
  id: OrderId,
  status: "draft" | "ordered",
): Action<Order> =>
  Effect.flatMap(getRecordOrFail(transaction, "order", id), (order) =>
    order.status === status
      ? Effect.succeed(order)
      : refuseOrderAction(order, status === "draft" ? "notDraft" : "notOrdered"),
  );

export const requireNoDeliveries = (transaction: Transaction, order: Order): Action =>
  Effect.flatMap(transaction.list("delivery", { orderId: order.id }, { limit: 1 }), ({ length }) =>
    length === 0 ? Effect.void : refuseOrderAction(order, "hasDeliveries"),
  );

/** Marks a draft as ordered today. For an order that is already placed, it changes the supplier and the expected day. */
export const placeOrder: Service<OrderPlacement> = service(
  OrderPlacement,
  function* ({ id, supplierId, expectedDay }, transaction) {
    const order = yield* getRecordOrFail(transaction, "order", id);
    if (order.status === "received") yield* refuseOrderAction(order, "notOrdered");
    if (!hasItems(order)) yield* refuseOrderAction(order, "noItems");
    if (supplierId !== null) yield* getRecordOrFail(transaction, "supplier", supplierId);
    const date = order.status === "draft" ? yield* today : order.date;
    yield* transaction.save("order", [
      { ...order, status: "ordered", supplierId, date, expectedDay },
    ]);
  },
);

export const revertOrderToDraft: Service<OrderRef> = service(
  OrderRef,
  function* ({ id }, transaction) {
    const order = yield* getOrderWithStatus(transaction, id, "ordered");
    yield* requireNoDeliveries(transaction, order);
    yield* transaction.save("order", [{ ...order, status: "draft", expectedDay: null }]);
  },
);

/** For a rest that will never arrive. The job stops waiting, and needs those items again. */
export const closeOrder: Service<OrderRef> = service(OrderRef, function* ({ id }, transaction) {
  const order = yield* getOrderWithStatus(transaction, id, "ordered");
  yield* transaction.save("order", [{ ...order, status: "received" }]);
});

/** Undoes `closeOrder`. Any other order stays as it is. */
export const reopenOrder: Service<OrderRef> = service(OrderRef, function* ({ id }, transaction) {
  const order = yield* getRecordOrFail(transaction, "order", id);
  if (order.status === "received" && hasOutstandingItems(order))
    yield* transaction.save("order", [{ ...order, status: "ordered" }]);
});
