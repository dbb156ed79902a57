import { createStockItem } from "@panetally/contracts/orders/items";
import { convertWholeCount } from "@panetally/contracts/stock/whole-stock";
import { createCutPiece, scaleSides } from "@panetally/persistence/test/builders";
import fc from "fast-check";
import { expect, test } from "vitest";

import { recountStock } from "../../src/stock/adjust-stock";
import { BAR, createFinish, createPieces, openWorkshop, type Workshop } from "../lib/workshop";

const JUMBO = { sides: scaleSides(3210, 2250) };

type Purchase = (workshop: Workshop, count: number) => Promise<unknown>;

const buyAtOnce: Purchase = ({ run, createPurchase }, count) => run(createPurchase(count));

const buySingly: Purchase = async (workshop, count) => {
  for (let index = 0; index < count; index++) await buyAtOnce(workshop, 1);
};

const buyByOrder: Purchase = async ({ readStock, receiveStock }, count) => {
  const { material, rack } = await readStock();
  await receiveStock([createStockItem(material, convertWholeCount(rack.stock, count))]);
};

const buyQuantity =
  (delta: number): Purchase =>
  ({ run, createPurchase }) =>
    run(createPurchase(0, { delta, isByWhole: false }));

/** Cuts `count` sheets or bars one at a time with nothing kept, and returns how many were left after each. */
async function cutAllStock({ cutPieces, readCounts, stockSize }: Workshop, count: number) {
  const wholeCounts: number[] = [];
  for (let index = 0; index < count; index++) {
    await cutPieces([createCutPiece({ measure: stockSize.measure, sides: stockSize.sides })]);
    wholeCounts.push((await readCounts()).whole);
  }
  return wholeCounts;
}

test.each([
  ["sheets in m², bought at once", "m2", JUMBO, buyAtOnce],
  ["sheets in m², bought one at a time", "m2", JUMBO, buySingly],
  ["sheets in m², typed as 28.89", "m2", JUMBO, buyQuantity(28_890)],
  ["sheets in m², from an order", "m2", JUMBO, buyByOrder],
  ["sheets in ft²", "ft2", JUMBO, buySingly],
  ["sheets in ft², typed as 310.97", "ft2", JUMBO, buyQuantity(310_970)],
  [
    "sheets typed as 17.86 m², which is less than they are",
    "m2",
    { sides: scaleSides(2440, 1830) },
    buyQuantity(17_860),
  ],
  ["sheets counted as sheets", "sheet", JUMBO, buyByOrder],
  ["bars in kg", "kg", { ...BAR, wholeQuantity: 4321 }, buyByOrder],
  ["bars in ft", "ft", BAR, buySingly],
])("four %s leave 3, 2, 1 and exactly 0", async (_name, unit, stockSize, buy) => {
  const workshop = await openWorkshop({ unit, stockSize, wholeCount: 0 });
  await buy(workshop, 4);
  expect(await cutAllStock(workshop, 4)).toEqual([3, 2, 1, 0]);
  expect(await workshop.readCounts()).toEqual({ quantity: 0, whole: 0, offcuts: 0 });
});

test("stock of any size and count is cut down to exactly 0", async () => {
  const side = fc.integer({ min: 900, max: 6500 });
  const stock = fc.oneof(
    fc.tuple(fc.constantFrom("m2", "ft2", "sheet", "kg"), fc.tuple(side, side)),
    fc.tuple(fc.constantFrom("m", "ft", "bar", "kg"), fc.tuple(side)),
  );
  const purchases = fc.array(
    fc.tuple(fc.constantFrom(buyAtOnce, buySingly, buyByOrder), fc.integer({ min: 1, max: 3 })),
    { minLength: 1, maxLength: 3 },
  );
  const property = fc.asyncProperty(stock, purchases, async ([unit, sides], lots) => {
    const stockSize = { ...(sides.length === 1 && BAR), sides: scaleSides(...sides) };
    const workshop = await openWorkshop({ unit, stockSize, wholeCount: 0 });
    for (const [buy, count] of lots) await buy(workshop, count);
    const total = lots.reduce((sum, [, count]) => sum + count, 0);
    expect(await cutAllStock(workshop, total)).toEqual([...Array(total).keys()].reverse());
    expect((await workshop.readCounts()).quantity).toBe(0);
  });
  await fc.assert(property, { seed: 8, numRuns: 20, endOnFailure: true });
});

test("three cuts of 3,500 mm from 12 m of stock need one more bar", async () => {
  const { run, createTypedPlan, readPlan } = await openWorkshop({ unit: "m", stockSize: BAR });
  const plan = await run(createTypedPlan(createPieces([3500], 3)));
  expect((await readPlan(plan)).supply).toMatchObject({ rackCount: 2, buyCount: 1, orderCount: 1 });
});

test("a plan that lacks a bar is not finished, though the length is in stock", async () => {
  const { run, refusal, createTypedPlan } = await openWorkshop({ unit: "m", stockSize: BAR });
  const plan = await run(createTypedPlan(createPieces([3500], 3)));
  expect(await refusal(createFinish(plan))).toMatchObject({ shape: "bar", missingCount: 1 });
});

test("a usage without a plan opens a sheet", async () => {
  const { run, createUsage, readStock } = await openWorkshop();
  await run(createUsage(1));
  expect((await readStock()).rack).toMatchObject({ wholeCount: 1, looseQuantity: 5999 });
});

test("a count of whole sheets keeps the offcuts", async () => {
  const { run, materialId, addOffcut, readCounts } = await openWorkshop();
  await addOffcut(1000, 500);
  await run(recountStock({ materialId, quantity: 3000, isByWhole: true, note: null }));
  expect(await readCounts()).toEqual({ quantity: 18_500, whole: 3, offcuts: 1 });
});

test("breaking the last sheet is not refused over a rounded thousandth", async () => {
  const workshop = await openWorkshop({ stockSize: JUMBO, wholeCount: 0 });
  await buyQuantity(7220)(workshop, 1);
  await workshop.run(workshop.createPurchase(1, { reason: "correction", direction: "remove" }));
  expect((await workshop.readCounts()).quantity).toBe(0);
});
