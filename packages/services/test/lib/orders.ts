import type { JobId } from "@panetally/contracts/ids";
import type { DeliveryInput, OrderInput } from "@panetally/contracts/orders/inputs";
import { createGlassItems, createStockItem } from "@panetally/contracts/orders/items";
import { getOutstandingPieces, getOutstandingQuantity } from "@panetally/contracts/orders/progress";
import type { Order } from "@panetally/contracts/orders/records";
import { SIDE_SCALE } from "@panetally/contracts/stock/records";
import {
  aClient,
  aJob,
  anOpening,
  aProduct,
  aSupplier,
} from "@panetally/persistence/test/builders";
import * as Effect from "effect/Effect";

import { transact } from "../../src/action";
import { readJobNeeds } from "../../src/openings/read-needs";
import { placeOrder } from "../../src/orders/order-status";
import { saveOrder } from "../../src/orders/orders";
import { receiveOrder } from "../../src/orders/receive-order";
import { createMaterial } from "../../src/stock/materials";
import type { Books } from "./books";

export const TODAY = "2026-03-10";

export const createOrderInput = (fields: Partial<OrderInput>): OrderInput => ({
  id: null,
  jobId: null,
  supplierId: null,
  newSupplierName: null,
  note: null,
  glass: [],
  stock: [],
  ...fields,
});

/** Saves a draft with all the glass that the job has to order. */
export const draftGlassOrder = (jobId: JobId, fields?: Partial<OrderInput>) =>
  Effect.flatMap(
    transact((transaction) => readJobNeeds(transaction, jobId)),
    (needs) => saveOrder(createOrderInput({ jobId, glass: createGlassItems(needs), ...fields })),
  );

/** All that `order` still awaits, at its expected prices. */
export const createDeliveryInput = (
  order: Order,
  fields?: Partial<DeliveryInput>,
): DeliveryInput => ({
  orderId: order.id,
  date: TODAY,
  glass: order.glass.flatMap(({ sizes }, itemIndex) =>
    sizes.map((size, sizeIndex) => ({ itemIndex, sizeIndex, pieces: getOutstandingPieces(size) })),
  ),
  glassCost: null,
  stock: order.stock.map((item, itemIndex) => ({
    itemIndex,
    quantity: getOutstandingQuantity(item),
    unitCost: item.unitCost,
  })),
  taxPercent: 0,
  ...fields,
});

/** A job with sealed units that cost 40.00 a m², one of 1 m² and three of 0.5 m², and four bars at 10.00 in stock. */
export async function seedOrderRecords<Opened extends Books>(books: Opened) {
  const { put, run, get } = books;
  const client = await put(
    "client",
    aClient({ name: "Mrs Okafor", address: "9 Harbour Lane", phone: "555 0142" }),
  );
  const job = await put(
    "job",
    aJob({
      clientId: client.id,
      title: "Okafor extension",
      siteAddress: "12 Mill Road",
      estimatedCost: 0,
    }),
  );
  const supplier = await put("supplier", aSupplier());
  const product = await put("product", aProduct({ unitPrice: 137_00, unitCost: 40_00 }));
  const fields = { jobId: job.id, productId: product.id, width: 1000 * SIDE_SCALE };
  const kitchen = await put(
    "opening",
    anOpening({ ...fields, label: "Kitchen", height: 1000 * SIDE_SCALE }),
  );
  const hall = await put(
    "opening",
    anOpening({
      ...fields,
      label: "Hall",
      height: 500 * SIDE_SCALE,
      pieces: 3,
      note: "Key at number 14",
    }),
  );
  const bars = await run(
    createMaterial({
      name: "Frame profile",
      unit: "bar",
      quantity: 4000,
      unitCost: 10_00,
      lowStockThreshold: 0,
    }),
  );

  const getOrder = async ({ id }: Pick<Order, "id">) => (await get("order", id))!;
  async function markOrdered(order: Order) {
    await run(placeOrder({ ...order, expectedDay: "2026-03-17" }));
    return getOrder(order);
  }
  const draftGlass = (more?: Partial<OrderInput>) =>
    run(draftGlassOrder(job.id, { supplierId: supplier.id, ...more }));
  const draftBars = (quantity = 6000, unitCost = 20_00, more?: Partial<OrderInput>) =>
    run(
      saveOrder(
        createOrderInput({
          supplierId: supplier.id,
          stock: [{ ...createStockItem(bars, quantity), unitCost }],
          ...more,
        }),
      ),
    );

  return {
    ...books,
    books,
    job,
    supplier,
    product,
    kitchen,
    hall,
    bars,
    getOrder,
    markOrdered,
    draftGlass,
    draftBars,
    orderGlass: async (more?: Partial<OrderInput>) => markOrdered(await draftGlass(more)),
    orderBars: async (...args: Parameters<typeof draftBars>) =>
      markOrdered(await draftBars(...args)),
    receive: async (order: Order, more?: Partial<DeliveryInput>) =>
      run(receiveOrder(createDeliveryInput(await getOrder(order), more))),
    getBars: async () => (await get("material", bars.id))!,
    readNeeds: () => run(transact((transaction) => readJobNeeds(transaction, job.id))),
  };
}

/** The kitchen's pane and one of the hall's three. */
export const PART_OF_THE_GLASS = {
  glass: [
    { itemIndex: 0, sizeIndex: 0, pieces: 1 },
    { itemIndex: 0, sizeIndex: 1, pieces: 1 },
  ],
};
