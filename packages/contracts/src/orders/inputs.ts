import * as Schema from "effect/Schema";
import * as Struct from "effect/Struct";

import { Day } from "../day-schemas";
import { DeliveryId, OrderId } from "../ids";
import { Money, Percent } from "../number-schemas";
import { Supplier as SupplierName } from "../text";
import { rule } from "../validation";
import { DeliveredGlass, DeliveredStock, Order } from "./records";

export const OrderRef = Schema.Struct({ id: OrderId });
export type OrderRef = typeof OrderRef.Type;

export const OrderInput = Schema.Struct({
  ...Struct.pick(Order.fields, ["supplierId", "jobId", "note", "glass", "stock"]),
  id: Schema.NullOr(OrderId),
  /** Without `supplierId`, a supplier of this name is created for the order. */
  newSupplierName: SupplierName,
});
export type OrderInput = typeof OrderInput.Type;

export const OrderPlacement = Schema.Struct({
  id: OrderId,
  supplierId: Order.fields.supplierId,
  expectedDay: Day,
});
export type OrderPlacement = typeof OrderPlacement.Type;

export const DeliveryInput = Schema.Struct({
  orderId: OrderId,
  date: Day,
  glass: Schema.Array(DeliveredGlass),
  /** For all of `glass`, without tax. Null takes the order's expected prices. */
  glassCost: Schema.NullOr(Money),
  /** `unitCost` is without tax. Null leaves the material's unit cost as it is, and costs nothing. */
  stock: Schema.Array(
    Schema.Struct({
      ...Struct.pick(DeliveredStock.fields, ["itemIndex", "quantity"]),
      unitCost: Schema.NullOr(Money),
    }),
  ),
  /** The tax on top of the prices, which the business gets back. */
  taxPercent: Percent,
  /** The answer to whether real costs replace the job's estimate, if the user was asked. */
  replacesEstimate: Schema.optional(Schema.Boolean),
}).check(
  rule(
    "invalid",
    ({ glass, stock }) =>
      new Set(glass.map(({ itemIndex, sizeIndex }) => `${itemIndex} ${sizeIndex}`)).size ===
        glass.length && new Set(stock.map(({ itemIndex }) => itemIndex)).size === stock.length,
  ),
);
export type DeliveryInput = typeof DeliveryInput.Type;

export const DeliveryRef = Schema.Struct({ id: DeliveryId });
export type DeliveryRef = typeof DeliveryRef.Type;
