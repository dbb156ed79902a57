import * as Schema from "effect/Schema";

import { Day } from "../day-schemas";
import {
  DeliveryId,
  ExpenseId,
  JobId,
  MaterialId,
  OrderId,
  StockAdjustmentId,
  SupplierId,
} from "../ids";
import { Money, PositiveQuantity, Quantity, wholeNumber } from "../number-schemas";
import { OPENING_STYLES } from "../openings/styles";
import {
  Material,
  MAX_LABEL_LENGTH,
  Measure,
  OpeningVersion,
  SizeRow,
  WholeStock,
} from "../stock/records";
import { Note, optionalText, requiredText } from "../text";
import { ORDER_STATUSES } from "./status";

/** An opening's pieces times a recipe part's count. */
const MAX_PIECES = 10 ** 8;

const PieceCount: Schema.Number = wholeNumber(0, MAX_PIECES);
const Index = wholeNumber(0, 10 ** 6);

/** Identical pieces for one opening, as they were when they were copied. */
export const GlassSize = Schema.Struct({
  opening: OpeningVersion,
  label: optionalText(MAX_LABEL_LENGTH),
  /** Null for a whole opening, and for a recipe's part that has no name. */
  partName: optionalText(MAX_LABEL_LENGTH),
  style: Schema.Literals(OPENING_STYLES),
  measure: Measure,
  sides: SizeRow.fields.sides,
  pieces: wholeNumber(1, MAX_PIECES),
  /** The sum over the order's deliveries. */
  receivedPieces: PieceCount,
});
export type GlassSize = typeof GlassSize.Type;

/** One kind of glass that the supplier makes to size. It never enters stock. */
export const GlassItem = Schema.Struct({
  /** Null for openings that have no product, until the user names the glass. */
  name: optionalText(200),
  /** Null for whole openings. */
  materialId: Schema.NullOr(MaterialId),
  /** Of `unitCost`. */
  unit: Material.fields.unit,
  /** The expected price without tax. It is never sent to the supplier. */
  unitCost: Schema.NullOr(Money),
  sizes: Schema.Array(GlassSize),
});
export type GlassItem = typeof GlassItem.Type;

export const StockItem = Schema.Struct({
  /** Null once the material has been deleted or has got another unit. */
  materialId: Schema.NullOr(MaterialId),
  name: Material.fields.name,
  /** Of the two quantities and the price. With `wholeStock` it is "sheet" or "bar", and otherwise the material's. */
  unit: Material.fields.unit,
  wholeStock: Schema.optionalKey(WholeStock),
  quantity: PositiveQuantity,
  unitCost: GlassItem.fields.unitCost,
  /** The sum over the order's deliveries. It may exceed `quantity`. */
  receivedQuantity: Quantity,
});
export type StockItem = typeof StockItem.Type;

export const Order = Schema.Struct({
  id: OrderId,
  number: requiredText(100),
  status: Schema.Literals(ORDER_STATUSES),
  supplierId: Schema.NullOr(SupplierId),
  jobId: Schema.NullOr(JobId),
  /** The day on which it was ordered, or for a draft, last saved. */
  date: Day,
  /** Null for a draft. */
  expectedDay: Schema.NullOr(Day),
  note: Note,
  glass: Schema.Array(GlassItem),
  stock: Schema.Array(StockItem),
});
export type Order = typeof Order.Type;

/** The indexes are those of the order's lists, which do not change once it has left draft. */
export const DeliveredGlass = Schema.Struct({
  itemIndex: Index,
  sizeIndex: Index,
  pieces: PieceCount,
});
export type DeliveredGlass = typeof DeliveredGlass.Type;

export const DeliveredStock = Schema.Struct({
  itemIndex: Index,
  quantity: Quantity,
  /** Null if the item has no material. */
  purchaseId: Schema.NullOr(StockAdjustmentId),
  /** The material's unit cost before the purchase, from which an undo recalculates it. */
  previousUnitCost: Money,
});
export type DeliveredStock = typeof DeliveredStock.Type;

export const Delivery = Schema.Struct({
  id: DeliveryId,
  orderId: OrderId,
  date: Day,
  glass: Schema.Array(DeliveredGlass),
  stock: Schema.Array(DeliveredStock),
  /** On the order's job. Null if the glass had no price, or the user has deleted the expense. */
  glassExpenseId: Schema.NullOr(ExpenseId),
  /** It has no job, since usages carry the cost of stock to jobs. */
  stockExpenseId: Schema.NullOr(ExpenseId),
});
export type Delivery = typeof Delivery.Type;
