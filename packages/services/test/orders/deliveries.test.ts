import { createStockItem } from "@panetally/contracts/orders/items";
import { getOrderProgress } from "@panetally/contracts/orders/progress";
import { calculateAverageCost } from "@panetally/contracts/stock/value";
import fc from "fast-check";
import { expect, test } from "vitest";

import { deleteExpense, saveExpense } from "../../src/expenses/expenses";
import { receiveOrder } from "../../src/orders/receive-order";
import { undoDelivery } from "../../src/orders/undo-delivery";
import { adjustStock } from "../../src/stock/adjust-stock";
import { deleteMaterial, updateMaterial } from "../../src/stock/materials";
import { deleteUsage, logUsage } from "../../src/stock/usages";
import { sqliteBooks } from "../lib/books";
import { createDeliveryInput, PART_OF_THE_GLASS, seedOrderRecords } from "../lib/orders";
import { aPurchase } from "../lib/stockroom";
import { expectAllOrNothing, onEachRepository } from "../lib/suites";

type OrderRecords = Awaited<ReturnType<typeof seedOrderRecords>>;

const useBars = ({ run, job, bars }: OrderRecords, quantity: number) =>
  run(logUsage({ jobId: job.id, materialId: bars.id, quantity, sizes: null, note: null }));

onEachRepository("a delivery of glass", (open) => {
  test("makes a Materials expense on the job, with the supplier's name and its tax on top", async () => {
    const { orderGlass, receive, list, job } = await seedOrderRecords(await open());
    await receive(await orderGlass(), { taxPercent: 20_000 });
    const [category] = await list("expenseCategory", { isForMaterials: true });
    expect(await list("expense")).toMatchObject([
      {
        amount: 120_00,
        tax: 20_00,
        jobId: job.id,
        categoryId: category!.id,
        supplier: "Northern Glass",
        note: "PO-0001",
      },
    ]);
  });

  test("never enters stock", async () => {
    const { orderGlass, receive, list } = await seedOrderRecords(await open());
    await receive(await orderGlass());
    expect(await list("stockAdjustment", { reason: "purchase" })).toEqual([]);
  });

  test("costs the real price where one is given", async () => {
    const { orderGlass, receive, list } = await seedOrderRecords(await open());
    await receive(await orderGlass(), { glassCost: 93_17 });
    expect(await list("expense")).toMatchObject([{ amount: 93_17 }]);
  });

  test("that is free makes no expense", async () => {
    const { orderGlass, receive, list } = await seedOrderRecords(await open());
    await receive(await orderGlass(), { glassCost: 0 });
    expect(await list("expense")).toEqual([]);
  });

  test("in part leaves the order waiting", async () => {
    const { orderGlass, receive, getOrder } = await seedOrderRecords(await open());
    const order = await orderGlass();
    await receive(order, PART_OF_THE_GLASS);
    expect(getOrderProgress(await getOrder(order))).toBe("partReceived");
  });

  test("in two parts costs each part's pieces, and completes the order", async () => {
    const { orderGlass, receive, list, getOrder } = await seedOrderRecords(await open());
    const order = await orderGlass();
    await receive(order, PART_OF_THE_GLASS);
    await receive(order);
    expect(await list("expense")).toMatchObject([{ amount: 60_00 }, { amount: 40_00 }]);
    expect(getOrderProgress(await getOrder(order))).toBe("received");
  });

  test.each([
    [true, { actualCost: 0, costSource: "materials" }],
    [false, { actualCost: null, costSource: "estimate" }],
  ])(
    "stores the answer %s to whether real costs replace the estimate",
    async (replacesEstimate, expected) => {
      const { orderGlass, receive, put, get, job } = await seedOrderRecords(await open());
      await put("job", { ...job, estimatedCost: 150_00 });
      await receive(await orderGlass(), { replacesEstimate });
      expect(await get("job", job.id)).toMatchObject(expected);
    },
  );

  test.each([
    [
      "more pieces than are outstanding",
      { glass: [{ itemIndex: 0, sizeIndex: 1, pieces: 4 }] },
      { validationIssues: [{ path: "glass.0.pieces", code: "atMost", limit: 3 }] },
    ],
    [
      "a size twice",
      { glass: [PART_OF_THE_GLASS.glass[0]!, PART_OF_THE_GLASS.glass[0]!] },
      { _tag: "InvalidInput" },
    ],
    [
      "a future day",
      { date: "2026-03-11" },
      { validationIssues: [{ path: "date", code: "inTheFuture" }] },
    ],
    ["nothing", { glass: [] }, { _tag: "EmptyDeliveryError" }],
  ])("with %s is refused", async (_name, fields, failure) => {
    const { orderGlass, refusal } = await seedOrderRecords(await open());
    expect(
      await refusal(receiveOrder(createDeliveryInput(await orderGlass(), fields))),
    ).toMatchObject(failure);
  });

  test("is refused for a draft", async () => {
    const { draftGlass, refusal } = await seedOrderRecords(await open());
    expect(await refusal(receiveOrder(createDeliveryInput(await draftGlass())))).toMatchObject({
      reason: "notOrdered",
    });
  });
});

onEachRepository("a delivery of stock", (open) => {
  test("averages the unit cost, without the tax", async () => {
    const { orderBars, receive, getBars } = await seedOrderRecords(await open());
    await receive(await orderBars(), { taxPercent: 20_000 });
    expect(await getBars()).toMatchObject({ quantity: 10_000, unitCost: 16_00 });
  });

  test("is a purchase from the supplier", async () => {
    const { orderBars, receive, list } = await seedOrderRecords(await open());
    await receive(await orderBars());
    expect(await list("stockAdjustment", { reason: "purchase" })).toMatchObject([
      { delta: 6000, unitCost: 20_00, supplier: "Northern Glass" },
    ]);
  });

  test("makes an expense without a job, even on a job's order", async () => {
    const { orderBars, receive, list, job } = await seedOrderRecords(await open());
    await receive(await orderBars(6000, 20_00, { jobId: job.id }), { taxPercent: 20_000 });
    expect(await list("expense")).toMatchObject([{ amount: 144_00, tax: 24_00, jobId: null }]);
  });

  test("may bring more than was ordered", async () => {
    const { orderBars, receive, getBars } = await seedOrderRecords(await open());
    await receive(await orderBars(), { stock: [{ itemIndex: 0, quantity: 7000, unitCost: null }] });
    expect(await getBars()).toMatchObject({ quantity: 11_000, unitCost: 10_00 });
  });

  test("has an expense that cannot be given a job", async () => {
    const { orderBars, receive, list, job, refusal } = await seedOrderRecords(await open());
    await receive(await orderBars());
    const [expense] = await list("expense");
    expect(await refusal(saveExpense({ ...expense!, jobId: job.id }))).toMatchObject({
      validationIssues: [{ path: "jobId" }],
    });
  });

  test("stays when its expense is deleted", async () => {
    const { orderBars, receive, list, run } = await seedOrderRecords(await open());
    const delivery = await receive(await orderBars());
    await run(deleteExpense({ id: delivery.stockExpenseId! }));
    expect(await list("delivery")).toEqual([{ ...delivery, stockExpenseId: null }]);
  });
});

onEachRepository("undoing a delivery", (open) => {
  test("leaves the order, the stock and the expenses as they were", async () => {
    const { orderGlass, bars, receive, run, snapshot } = await seedOrderRecords(await open());
    const order = await orderGlass({
      stock: [{ ...createStockItem(bars, 3000), unitCost: 17_33 }],
    });
    const before = await snapshot();
    await run(undoDelivery(await receive(order, { taxPercent: 20_000 })));
    expect({ ...(await snapshot()), deviceState: null }).toEqual({ ...before, deviceState: null });
  });

  test("keeps the order's other delivery", async () => {
    const { orderGlass, receive, run, list, getOrder } = await seedOrderRecords(await open());
    const order = await orderGlass();
    const first = await receive(order, PART_OF_THE_GLASS);
    await receive(order);
    await run(undoDelivery(first));
    expect(await list("expense")).toMatchObject([{ amount: 40_00 }]);
    expect((await getOrder(order)).glass[0]!.sizes).toMatchObject([
      { receivedPieces: 0 },
      { receivedPieces: 2 },
    ]);
  });

  test("deletes an expense that was edited since", async () => {
    const { orderGlass, receive, run, list } = await seedOrderRecords(await open());
    const delivery = await receive(await orderGlass());
    await run(saveExpense({ ...(await list("expense"))[0]!, amount: 115_00 }));
    await run(undoDelivery(delivery));
    expect(await list("expense")).toEqual([]);
  });

  test("is refused once its stock is used", async () => {
    const records = await seedOrderRecords(await open());
    const delivery = await records.receive(await records.orderBars());
    await useBars(records, 5000);
    expect(await records.refusal(undoDelivery(delivery))).toMatchObject({
      _tag: "DeliveryUsedError",
      delivered: 6000,
      material: { quantity: 5000 },
    });
  });

  test("is possible again once that usage is deleted", async () => {
    const records = await seedOrderRecords(await open());
    const delivery = await records.receive(await records.orderBars());
    await useBars(records, 5000);
    await records.run(deleteUsage((await records.list("materialUsage"))[0]!));
    await records.run(undoDelivery(delivery));
    expect(await records.getBars()).toMatchObject({ quantity: 4000, unitCost: 10_00 });
  });

  test("averages a later purchase with the stock that is left", async () => {
    const records = await seedOrderRecords(await open());
    const delivery = await records.receive(await records.orderBars());
    await useBars(records, 2000);
    await records.run(adjustStock({ ...aPurchase(records.bars.id, 2000), unitCost: 30_00 }));
    await records.run(undoDelivery(delivery));
    expect(await records.getBars()).toMatchObject({ quantity: 4000, unitCost: 20_00 });
  });

  test("keeps a unit cost that was typed since", async () => {
    const { orderBars, receive, run, bars, getBars } = await seedOrderRecords(await open());
    const delivery = await receive(await orderBars());
    await run(updateMaterial({ ...bars, quantity: null, unitCost: 13_00 }));
    await run(undoDelivery(delivery));
    expect(await getBars()).toMatchObject({ quantity: 4000, unitCost: 13_00 });
  });

  test("whose material is deleted removes its expense", async () => {
    const { orderBars, receive, run, bars, list } = await seedOrderRecords(await open());
    const delivery = await receive(await orderBars());
    await run(deleteMaterial(bars));
    await run(undoDelivery(delivery));
    expect(await list("expense")).toEqual([]);
  });

  test("in any order gives the average of the deliveries that remain", async () => {
    const purchase = fc.record({
      quantity: fc.integer({ min: 1, max: 9000 }),
      unitCost: fc.nat(500_00),
      undoRank: fc.option(fc.nat()),
    });
    const property = fc.asyncProperty(
      fc.array(purchase, { minLength: 2, maxLength: 5 }),
      async (purchases) => {
        const { orderBars, receive, run, bars, getBars } = await seedOrderRecords(await open());
        const received = [];
        for (const { quantity, unitCost, undoRank } of purchases)
          received.push({ undoRank, delivery: await receive(await orderBars(quantity, unitCost)) });
        const undone = received
          .filter(({ undoRank }) => undoRank !== null)
          .sort((left, right) => left.undoRank! - right.undoRank!);
        for (const { delivery } of undone) await run(undoDelivery(delivery));

        const expected = purchases
          .filter(({ undoRank }) => undoRank === null)
          .reduce(
            (stock, kept) => ({
              quantity: stock.quantity + kept.quantity,
              unitCost: calculateAverageCost(stock, kept),
            }),
            { quantity: bars.quantity, unitCost: bars.unitCost },
          );
        expect(await getBars()).toMatchObject(expected);
      },
    );
    await fc.assert(property, { seed: 17, numRuns: 15 });
  });
});

async function placeMixedOrder() {
  const records = await seedOrderRecords(await sqliteBooks());
  const order = await records.orderGlass({ stock: [createStockItem(records.bars, 3000)] });
  return { ...records, order };
}

test("a delivery that fails at any statement changes nothing", async () => {
  const { books, order } = await placeMixedOrder();
  await expectAllOrNothing(books, receiveOrder(createDeliveryInput(order)));
});

test("an undo that fails at any statement changes nothing", async () => {
  const { books, order, receive } = await placeMixedOrder();
  await expectAllOrNothing(books, undoDelivery(await receive(order)));
});
