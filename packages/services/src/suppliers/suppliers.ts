import type { SupplierId } from "@panetally/contracts/ids";
import { SupplierInput, SupplierRef } from "@panetally/contracts/suppliers/inputs";
import type { Supplier } from "@panetally/contracts/suppliers/records";

import { getRecordOrFail, service, type Service } from "../action";
import { newId } from "../environment";

export const saveSupplier: Service<SupplierInput, Supplier> = service(
  SupplierInput,
  function* (input, transaction) {
    if (input.id !== null) yield* getRecordOrFail(transaction, "supplier", input.id);
    const supplier = { ...input, id: input.id ?? (yield* newId<SupplierId>()) };
    yield* transaction.save("supplier", [supplier]);
    return supplier;
  },
);

/** Its orders stay, without a supplier. Expenses and purchases keep its name, which they hold as text. */
export const deleteSupplier: Service<SupplierRef> = service(
  SupplierRef,
  function* ({ id }, transaction) {
    yield* getRecordOrFail(transaction, "supplier", id);
    const orders = yield* transaction.list("order", { supplierId: id });
    yield* transaction.save(
      "order",
      orders.map((order) => ({ ...order, supplierId: null })),
    );
    yield* transaction.delete("supplier", { id });
  },
);
