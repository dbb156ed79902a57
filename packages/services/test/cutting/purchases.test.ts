import { createStockItem } from "@panetally/contracts/orders/items";
import { scaleSides } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { saveStockSize } from "../../src/cutting/stock-size";
import { receiveOrder } from "../../src/orders/receive-order";
import { undoDelivery } from "../../src/orders/undo-delivery";
import { createDeliveryInput } from "../lib/orders";
import { BAR, openWorkshop, type Workshop } from "../lib/workshop";

const openEmpty = () =>
  openWorkshop({ stockSize: { sides: scaleSides(3210, 2250) }, wholeCount: 0 });

/** Four sheets at 100.00. */
const createItem = async ({ readStock }: Workshop) => ({
  ...createStockItem((await readStock()).material, 28_890),
  unitCost: 100_00,
});

test.each([
  [
    "a purchase",
    ({ run, createPurchase }: Workshop) => run(createPurchase(4, { unitCost: 100_00 })),
  ],
  ["an order", async (workshop: Workshop) => workshop.receiveStock([await createItem(workshop)])],
])("%s by the sheet costs exactly sheets × price, and is kept in m²", async (_name, buy) => {
  const workshop = await openEmpty();
  await buy(workshop);
  expect(await workshop.snapshot()).toMatchObject({
    expense: [{ amount: 400_00 }],
    material: [{ quantity: 28_890, unitCost: 13_85 }],
  });
});

test("six bars at 1,700 plus 20% are an expense of 12,240, and are costed by the kg", async () => {
  const stockSize = { ...BAR, wholeQuantity: 4250 };
  const workshop = await openWorkshop({ unit: "kg", stockSize, wholeCount: 0 });
  await workshop.run(workshop.createPurchase(6, { unitCost: 1700_00, taxPercent: 20_000 }));
  expect(await workshop.snapshot()).toMatchObject({
    expense: [{ amount: 12_240_00, tax: 2040_00 }],
    material: [{ quantity: 25_500, unitCost: 400_00 }],
  });
});

test("the unit cost is the average of the stock and the sheets bought", async () => {
  const { run, createPurchase, readStock } = await openWorkshop();
  await run(createPurchase(1, { unitCost: 96_00 }));
  expect((await readStock()).material.unitCost).toBe(12_00);
});

test("the next order proposes the sheet's round price again", async () => {
  const { run, createPurchase, readStock } = await openEmpty();
  await run(createPurchase(4, { unitCost: 100_00 }));
  expect(createStockItem((await readStock()).material, 1)).toMatchObject({
    unit: "sheet",
    quantity: 1000,
    unitCost: 100_00,
  });
});

test("undoing a delivery of sheets takes back their area and their price", async () => {
  const workshop = await openEmpty();
  await workshop.run(undoDelivery(await workshop.receiveStock([await createItem(workshop)])));
  expect(await workshop.snapshot()).toMatchObject({
    expense: [],
    material: [{ quantity: 0, unitCost: 10_00 }],
  });
});

test("an order delivers sheets of the size that was ordered", async () => {
  const workshop = await openEmpty();
  const { run, materialId, stockSize } = workshop;
  const order = await workshop.placeStockOrder([await createItem(workshop)]);
  await run(saveStockSize({ ...stockSize, materialId, sides: scaleSides(2000, 1000) }));
  await run(receiveOrder(createDeliveryInput(order)));
  expect((await workshop.readCounts()).quantity).toBe(28_890);
});
