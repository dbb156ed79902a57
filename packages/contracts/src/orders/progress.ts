import type { Day } from "../days";
import { isMatch, type FieldMatch } from "../match";
import type { Quantity } from "../numbers";
import type { ProvidedPiece } from "../openings/pieces";
import { convertWholeQuantity } from "../stock/whole-stock";
import type { Delivery, GlassSize, Order, StockItem } from "./records";

export type OrderItems = Pick<Order, "glass" | "stock">;

export const getOutstandingPieces = ({ pieces, receivedPieces }: GlassSize): number =>
  Math.max(0, pieces - receivedPieces);

export const getOutstandingQuantity = ({ quantity, receivedQuantity }: StockItem): Quantity =>
  Math.max(0, quantity - receivedQuantity);

export const listGlassSizes = ({ glass }: Pick<Order, "glass">): ReadonlyArray<GlassSize> =>
  glass.flatMap(({ sizes }) => sizes);

export const hasItems = (order: OrderItems): boolean =>
  order.stock.length > 0 || listGlassSizes(order).length > 0;

export const hasOutstandingItems = (order: OrderItems): boolean =>
  listGlassSizes(order).some((size) => getOutstandingPieces(size) > 0) ||
  order.stock.some((item) => getOutstandingQuantity(item) > 0);

const hasReceivedItems = (order: OrderItems): boolean =>
  listGlassSizes(order).some(({ receivedPieces }) => receivedPieces > 0) ||
  order.stock.some(({ receivedQuantity }) => receivedQuantity > 0);

/** The status as the user reads it. `closed` is a received order whose rest will never arrive. */
export type OrderProgress = "draft" | "ordered" | "partReceived" | "received" | "closed";

export function getOrderProgress(order: OrderItems & Pick<Order, "status">): OrderProgress {
  if (order.status === "draft") return "draft";
  if (order.status === "ordered") return hasReceivedItems(order) ? "partReceived" : "ordered";
  return hasOutstandingItems(order) ? "closed" : "received";
}

type OrderTiming = Pick<Order, "status" | "expectedDay">;

export const getLateOrderMatch = (today: Day): FieldMatch<OrderTiming> => ({
  status: "ordered",
  expectedDay: { before: today },
});

export const isOrderLate = (order: OrderTiming, today: Day): boolean =>
  isMatch(order, getLateOrderMatch(today));

/** A draft goes out dated today. */
export const redateOrder = (order: Order, today: Day): Order =>
  order.status === "draft" ? { ...order, date: today } : order;

type DeliveredItems = Pick<Delivery, "glass"> & {
  readonly stock: ReadonlyArray<{ readonly itemIndex: number; readonly quantity: Quantity }>;
};

/** Adds `delivery` to what `order` has received, or with `sign` −1 takes it off, and sets the status to match. */
export function applyDelivery(order: Order, delivery: DeliveredItems, sign: 1 | -1): Order {
  const piecesByKey = new Map(
    delivery.glass.map(({ itemIndex, sizeIndex, pieces }) => [`${itemIndex} ${sizeIndex}`, pieces]),
  );
  const quantities = new Map(
    delivery.stock.map(({ itemIndex, quantity }) => [itemIndex, quantity]),
  );
  const add = (received: number, delivered = 0) => Math.max(0, received + sign * delivered);
  const items: OrderItems = {
    glass: order.glass.map((item, itemIndex) => ({
      ...item,
      sizes: item.sizes.map((size, sizeIndex) => ({
        ...size,
        receivedPieces: add(size.receivedPieces, piecesByKey.get(`${itemIndex} ${sizeIndex}`)),
      })),
    })),
    stock: order.stock.map((item, itemIndex) => ({
      ...item,
      receivedQuantity: add(item.receivedQuantity, quantities.get(itemIndex)),
    })),
  };
  return { ...order, ...items, status: hasOutstandingItems(items) ? "ordered" : "received" };
}

/** What `orders` hold for a job's openings. Pieces that a closed order never received are needed again. */
export const listOrderedPieces = (
  orders: ReadonlyArray<Pick<Order, "status" | "glass">>,
): ReadonlyArray<ProvidedPiece> =>
  orders.flatMap(({ status, glass }) =>
    glass.flatMap(({ materialId, sizes }) =>
      sizes.map(({ opening, measure, sides, pieces, receivedPieces }) => ({
        opening,
        materialId,
        measure,
        sides,
        pieces: status === "received" ? receivedPieces : pieces,
      })),
    ),
  );

/** Converts a quantity of `item` to its material's unit. */
export const toMaterialQuantity = ({ wholeStock }: StockItem, quantity: Quantity): Quantity =>
  wholeStock === undefined ? quantity : convertWholeQuantity(wholeStock, quantity);

/** By material id, in the material's unit. `orders` are drafts or ordered. */
export function sumOutstandingStock(
  orders: ReadonlyArray<Pick<Order, "stock">>,
): ReadonlyMap<string | null, Quantity> {
  const quantities = new Map<string | null, Quantity>();
  for (const item of orders.flatMap(({ stock }) => stock)) {
    const outstanding = toMaterialQuantity(item, getOutstandingQuantity(item));
    const quantity = (quantities.get(item.materialId) ?? 0) + outstanding;
    quantities.set(item.materialId, quantity);
  }
  return quantities;
}
