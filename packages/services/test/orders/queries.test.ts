import { getNextStep } from "@panetally/contracts/jobs/next-step";
import { createStockItem } from "@panetally/contracts/orders/items";
import { SIDE_SCALE } from "@panetally/contracts/stock/records";
import { dashboardFigures } from "@panetally/persistence/queries/dashboard";
import { expenseDetail } from "@panetally/persistence/queries/expenses";
import { jobDetail } from "@panetally/persistence/queries/job-detail";
import { orderDetail } from "@panetally/persistence/queries/order-detail";
import { newOrderData } from "@panetally/persistence/queries/order-editor";
import { orderProposal } from "@panetally/persistence/queries/order-proposal";
import { orderList } from "@panetally/persistence/queries/orders";
import { reorderList } from "@panetally/persistence/queries/stock";
import { materialOutlook } from "@panetally/persistence/queries/stock-outlook";
import { aQuote } from "@panetally/persistence/test/builders";
import { describe, expect, test } from "vitest";

import { deleteOrder } from "../../src/orders/orders";
import { undoDelivery } from "../../src/orders/undo-delivery";
import { adjustStock } from "../../src/stock/adjust-stock";
import { logUsage } from "../../src/stock/usages";
import { sqliteBooks } from "../lib/books";
import { PART_OF_THE_GLASS, seedOrderRecords, TODAY } from "../lib/orders";
import { aPurchase } from "../lib/stockroom";

const PAGE = { limit: 10, offset: 0, today: TODAY };

async function seedAcceptedJob() {
  const records = await seedOrderRecords(await sqliteBooks());
  const quote = await records.put("quote", aQuote({ jobId: records.job.id, status: "accepted" }));
  const readJob = async () => (await records.read(jobDetail, records.job))!;
  return { ...records, quote, readJob };
}

/** Each of the job's four pieces takes 2.5 bars, so it needs ten and has four. */
async function seedShortage() {
  const records = await seedAcceptedJob();
  const recipe = [{ name: null, materialId: records.bars.id, count: 2500, lengths: [] }];
  await records.put("product", { ...records.product, recipe });
  return records;
}

describe("a job", () => {
  test("does not wait for a draft", async () => {
    const { draftGlass, readJob } = await seedAcceptedJob();
    await draftGlass();
    expect((await readJob()).stage).toBe("accepted");
  });

  test("waits for glass until all of it has come, and its next step is the order", async () => {
    const { orderGlass, receive, readJob } = await seedAcceptedJob();
    const order = await orderGlass();
    await receive(order, PART_OF_THE_GLASS);
    const detail = await readJob();
    expect(detail).toMatchObject({ stage: "waitingForGlass", awaitedOrderId: order.id });
    expect(getNextStep(detail)).toEqual({ step: "receiveOrder" });
  });

  test("can start once its order is received", async () => {
    const { orderGlass, receive, readJob } = await seedAcceptedJob();
    await receive(await orderGlass());
    expect(getNextStep(await readJob())).toEqual({ step: "startWork" });
  });

  test("waits again after a delivery is undone", async () => {
    const { orderGlass, receive, run, readJob } = await seedAcceptedJob();
    await run(undoDelivery(await receive(await orderGlass())));
    expect((await readJob()).stage).toBe("waitingForGlass");
  });

  test("stops waiting when its order is deleted", async () => {
    const { orderGlass, run, readJob } = await seedAcceptedJob();
    await run(deleteOrder(await orderGlass()));
    expect((await readJob()).stage).toBe("accepted");
  });

  test("is offered its shortage, less what is already on an order", async () => {
    const { draftBars, read, job } = await seedShortage();
    await draftBars(2000);
    expect((await read(orderProposal, { jobId: job.id }))!.stock).toMatchObject([
      { name: "Frame profile", quantity: 4000 },
    ]);
  });

  test("is offered the supplier of the last order of glass", async () => {
    const { draftGlass, draftBars, put, read, job, kitchen } = await seedAcceptedJob();
    await draftGlass();
    await draftBars(1000, 0, { supplierId: null, newSupplierName: "Alu Ltd" });
    await put("opening", { ...kitchen, width: 800 * SIDE_SCALE });
    expect((await read(newOrderData, { jobId: job.id })).supplier).toMatchObject({
      name: "Northern Glass",
    });
  });
});

describe("an order", () => {
  test.each([
    ["2026-03-17", []],
    ["2026-03-18", ["PO-0001"]],
  ])(
    "that is expected on 17 March is counted and listed as late on %s: %j",
    async (today, numbers) => {
      const { orderGlass, orderBars, draftBars, receive, read } = await seedAcceptedJob();
      await orderGlass();
      await receive(await orderBars());
      await draftBars();
      const rows = await read(orderList, { ...PAGE, today, filter: "late" });
      expect(rows.map(({ number }) => number)).toEqual(numbers);
      expect((await read(dashboardFigures, { today })).lateOrderCount).toBe(numbers.length);
    },
  );

  test.each(["po1", "northern", "okafor"])("is found by %s", async (search) => {
    const { draftGlass, draftBars, read } = await seedAcceptedJob();
    await draftGlass();
    await draftBars(1000, 0, { supplierId: null });
    expect(await read(orderList, { ...PAGE, search })).toMatchObject([{ number: "PO-0001" }]);
  });

  test("shows each delivery with its expenses", async () => {
    const { orderGlass, bars, receive, read } = await seedAcceptedJob();
    const order = await orderGlass({ stock: [createStockItem(bars, 3000)] });
    await receive(order);
    expect((await read(orderDetail, order))!.deliveries).toMatchObject([{ amount: 130_00 }]);
  });

  test("is named on the expense that it made", async () => {
    const { orderGlass, receive, read } = await seedAcceptedJob();
    const { glassExpenseId } = await receive(await orderGlass());
    expect(await read(expenseDetail, { id: glassExpenseId! })).toMatchObject({
      order: { number: "PO-0001" },
    });
  });
});

describe("a material", () => {
  test("is needed for an accepted job, less what is logged", async () => {
    const { read, run, bars, job } = await seedShortage();
    await run(
      logUsage({ jobId: job.id, materialId: bars.id, quantity: 1000, sizes: null, note: null }),
    );
    expect((await read(materialOutlook, bars)).neededQuantity).toBe(9000);
  });

  test("is not needed for a quote without an answer", async () => {
    const { read, put, bars, quote } = await seedShortage();
    await put("quote", { ...quote, status: "sent" });
    expect((await read(materialOutlook, bars)).neededQuantity).toBe(0);
  });

  test("is not needed for a completed job", async () => {
    const { read, put, bars, job } = await seedShortage();
    await put("job", { ...job, status: "completed" });
    expect((await read(materialOutlook, bars)).neededQuantity).toBe(0);
  });

  test("is on order until it is received", async () => {
    const { read, orderBars, draftBars, receive, bars } = await seedShortage();
    await draftBars(1000);
    await receive(await orderBars(), { stock: [{ itemIndex: 0, quantity: 2000, unitCost: null }] });
    expect(await read(materialOutlook, bars)).toMatchObject({
      orderedQuantity: 4000,
      draftQuantity: 1000,
    });
  });
});

describe("the reorder list", () => {
  test("covers the accepted jobs and twice the threshold, less stock and orders", async () => {
    const { read, put, bars, orderBars } = await seedShortage();
    await put("material", { ...bars, lowStockThreshold: 3000 });
    await orderBars(5000);
    expect(await read(reorderList, null)).toMatchObject([{ quantityToBuy: 7000 }]);
  });

  test("has only the shortage of a material that is bought to order", async () => {
    const { read, put, bars } = await seedShortage();
    await put("material", { ...bars, lowStockThreshold: 3000, isBoughtToOrder: true });
    expect(await read(reorderList, null)).toMatchObject([{ quantityToBuy: 6000 }]);
  });

  test("names the supplier of the last order by today's name", async () => {
    const { read, put, supplier, orderBars, receive } = await seedShortage();
    await receive(await orderBars(1000));
    await put("supplier", { ...supplier, name: "Northern Glass Ltd" });
    expect(await read(reorderList, null)).toMatchObject([{ supplierName: "Northern Glass Ltd" }]);
  });

  test("names the supplier of a later purchase", async () => {
    const { read, run, bars, orderBars, receive } = await seedShortage();
    await receive(await orderBars(1000));
    await run(adjustStock({ ...aPurchase(bars.id, 1000), supplier: "Alu Ltd" }));
    expect(await read(reorderList, null)).toMatchObject([{ supplierName: "Alu Ltd" }]);
  });

  test("fills a new order from one supplier's group", async () => {
    const { read, run, bars, supplier } = await seedShortage();
    await run(adjustStock({ ...aPurchase(bars.id, 1000), supplier: "northern glass" }));
    expect(await read(newOrderData, { materialId: bars.id })).toMatchObject({
      supplier: { id: supplier.id },
      proposal: { stock: [{ materialId: bars.id, quantity: 6000 }] },
    });
  });
});
