import { MaterialOnOrderError } from "@panetally/contracts/errors";
import type { ExpenseId, MaterialId } from "@panetally/contracts/ids";
import type { Delivery, Order } from "@panetally/contracts/orders/records";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import type { Action } from "../action";

const unlinkOrder = Effect.fnUntraced(function* (
  transaction: Transaction,
  order: Order,
  id: MaterialId,
) {
  const isLinked = (item?: { readonly materialId: MaterialId | null }) => item?.materialId === id;
  if (order.status !== "received") yield* new MaterialOnOrderError({ number: order.number });

  const unlink = <Item extends { readonly materialId: MaterialId | null }>(item: Item): Item =>
    isLinked(item) ? { ...item, materialId: null } : item;
  yield* transaction.save("order", [
    { ...order, glass: order.glass.map(unlink), stock: order.stock.map(unlink) },
  ]);
  const deliveries = yield* transaction.list("delivery", { orderId: order.id });
  yield* transaction.save(
    "delivery",
    deliveries.map((delivery) => ({
      ...delivery,
      stock: delivery.stock.map((item) =>
        isLinked(order.stock[item.itemIndex]) ? { ...item, purchaseId: null } : item,
      ),
    })),
  );
});

/** Call before a material is deleted or gets another unit. It fails while an order that is not received holds it. */
export const unlinkMaterialFromOrders = (transaction: Transaction, id: MaterialId): Action =>
  Effect.flatMap(transaction.listOrdersOfMaterial(id), (orders) =>
    Effect.forEach(orders, (order) => unlinkOrder(transaction, order, id), { discard: true }),
  );

/** The delivery that made the expense, if one did. */
export const findExpenseDelivery = (
  transaction: Transaction,
  id: ExpenseId,
): Action<Delivery | null> =>
  Effect.gen(function* () {
    const [glassDelivery] = yield* transaction.list("delivery", { glassExpenseId: id });
    if (glassDelivery !== undefined) return glassDelivery;
    const [stockDelivery] = yield* transaction.list("delivery", { stockExpenseId: id });
    return stockDelivery ?? null;
  });

/** Call before an expense is deleted. Its delivery stays received. */
export const unlinkExpenseFromDelivery = (transaction: Transaction, id: ExpenseId): Action =>
  Effect.gen(function* () {
    const delivery = yield* findExpenseDelivery(transaction, id);
    if (delivery === null) return;
    const field = delivery.glassExpenseId === id ? "glassExpenseId" : "stockExpenseId";
    yield* transaction.save("delivery", [{ ...delivery, [field]: null }]);
  });
