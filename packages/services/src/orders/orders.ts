import { EmptyOrderError } from "@panetally/contracts/errors";
import type { OrderId } from "@panetally/contracts/ids";
import { OrderInput, OrderRef } from "@panetally/contracts/orders/inputs";
import { hasItems, type OrderItems } from "@panetally/contracts/orders/progress";
import type { Order, StockItem } from "@panetally/contracts/orders/records";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, service, type Service } from "../action";
import { takeNumber } from "../billing/take-number";
import { newId, today } from "../environment";
import { saveSupplier } from "../suppliers/suppliers";
import { getOrderWithStatus, requireNoDeliveries } from "./order-status";

/** Takes the material's current name and unit, since a delivery books the quantity in that unit. Sheets and bars keep theirs. */
const resolveStockItem = Effect.fnUntraced(function* (transaction: Transaction, item: StockItem) {
  const { name, unit } =
    item.materialId === null
      ? item
      : yield* getRecordOrFail(transaction, "material", item.materialId);
  return { ...item, name, unit: item.wholeStock ? item.unit : unit, receivedQuantity: 0 };
});

const resolveItems = Effect.fnUntraced(function* (transaction: Transaction, input: OrderItems) {
  const glass = input.glass.filter(({ sizes }) => sizes.length > 0);
  for (const { materialId } of glass) {
    if (materialId !== null) yield* getRecordOrFail(transaction, "material", materialId);
  }
  return {
    glass: glass.map((item) => ({
      ...item,
      sizes: item.sizes.map((size) => ({ ...size, receivedPieces: 0 })),
    })),
    stock: yield* Effect.forEach(input.stock, (item) => resolveStockItem(transaction, item)),
  };
});

const resolveSupplierId = Effect.fnUntraced(function* (
  transaction: Transaction,
  { supplierId, newSupplierName: name }: OrderInput,
) {
  if (supplierId !== null) return (yield* getRecordOrFail(transaction, "supplier", supplierId)).id;
  if (name === null) return null;
  const details = { phone: null, email: null, address: null, notes: null };
  return (yield* saveSupplier({ id: null, name, ...details })).id;
});

/** Creates a draft, or changes one. */
export const saveOrder: Service<OrderInput, Order> = service(
  OrderInput,
  function* (input, transaction) {
    const stored =
      input.id === null ? null : yield* getOrderWithStatus(transaction, input.id, "draft");
    if (!hasItems(input)) yield* new EmptyOrderError();
    if (input.jobId !== null) yield* getRecordOrFail(transaction, "job", input.jobId);

    const order: Order = {
      id: stored?.id ?? (yield* newId<OrderId>()),
      number: stored?.number ?? (yield* takeNumber(transaction, "order")),
      status: "draft",
      supplierId: yield* resolveSupplierId(transaction, input),
      jobId: input.jobId,
      date: yield* today,
      expectedDay: null,
      note: input.note,
      ...(yield* resolveItems(transaction, input)),
    };
    yield* transaction.save("order", [order]);
    return order;
  },
);

/** Its number is not given again. */
export const deleteOrder: Service<OrderRef> = service(OrderRef, function* ({ id }, transaction) {
  yield* requireNoDeliveries(transaction, yield* getRecordOrFail(transaction, "order", id));
  yield* transaction.delete("order", { id });
});
