import { SIDE_SCALE } from "@panetally/contracts/stock/records";
import { placeOrder } from "@panetally/services/orders/order-status";
import { adjustStock } from "@panetally/services/stock/adjust-stock";
import { expect } from "vitest";

import { draftGlassOrder } from "../../../../packages/services/test/lib/orders";
import { aPurchase } from "../../../../packages/services/test/lib/stockroom";
import { journey } from "../lib/journey";
import { saveOpenings, seedSurveyedJob } from "../lib/order-seeds";
import { seedRecords } from "../lib/seed";
import { printedPage, saveSheet } from "../lib/steps";

journey("glass is ordered without typing, and received in two deliveries", async ({ app }) => {
  const { job } = await seedRecords(app, seedSurveyedJob);
  await app.open(`/more/orders/new?jobId=${job.id}`);
  await app.expectText("figure-total", "$100.00");
  await app.tap("save");
  await app.tap("action-markOrdered");
  await saveSheet(app);

  await app.tap("open-job");
  await app.tap("action-next", "Receive the order");
  await app.tap("action-receive");
  await app.tap("action-receivePart");
  await app.fill("field-pieces", "1");
  await app.expectText("figure-expense", "$60.00");
  await app.tap("save");
  await app.tap("confirm", "Use real costs");
  await app.expectText("order-status", "Part received");

  await app.tap("action-receive");
  await app.fill("field-glassCost", "45");
  await saveSheet(app);
  await app.expectText("order-status", "Received");
  await app.navigate(`/jobs/${job.id}`);
  await app.expectText("action-next", "Start work");
  await app.sees("$395.00");
});

journey("a draft is updated after an opening changes, and printed", async ({ app }) => {
  const order = await seedRecords(app, async (seed) => {
    const { job, kitchen } = await seedSurveyedJob(seed);
    const draft = await seed.run(draftGlassOrder(job.id));
    await seed.run(saveOpenings([{ ...kitchen, width: 990 * SIDE_SCALE }]));
    return draft;
  });
  await app.open(`/more/orders/${order.id}`);
  await app.tap("action-updateOrder");
  await app.expectText("order-size", /Kitchen990\s×\s1000/);

  await app.tap("action-sharePdf");
  await app.fill("field-name", "Clear View");
  await app.tap("save");
  await expect.poll(() => printedPage(app).innerText()).toMatch(/PO-0001[\s\S]*Kitchen\s+990/);
  await app.expectText("save", "Mark as ordered");
});

journey("stock is ordered from the reorder list, received, and undone", async ({ app }) => {
  const material = await seedRecords(app, async (seed) => {
    const glass = await seed.addMaterial({ quantity: 0 });
    await seed.run(adjustStock({ ...aPurchase(glass.id, 2000), supplier: "Float Direct" }));
    return glass;
  });
  await app.open("/inventory/reorder");
  await app.expectText("figure-toBuy", /^4\sm²$/);
  await app.tap("action-orderGroup");
  await app.tap("save");
  await app.expectText("open-supplier", "Float Direct");
  await app.tap("action-markOrdered");
  await saveSheet(app);
  await app.tap("order-stock");
  await app.expectText("figure-onOrder", /^4\sm²$/);

  await app.back();
  await app.tap("action-receive");
  await app.fill("field-unitCost", "15");
  await saveSheet(app);
  await app.tap("order-stock");
  await app.expectText("figure-unitCost", "$14.00");

  await app.back();
  await app.tap("delivery-row");
  await app.tap("action-undoDelivery");
  await app.tap("confirm");
  await app.expectText("order-status", "Ordered");
  await app.navigate(`/inventory/${material.id}`);
  await app.expectText("figure-unitCost", "$12.00");
});

journey("the Dashboard opens exactly the late orders", async ({ app }) => {
  await seedRecords(app, async (seed) => {
    for (const expectedDay of ["2020-01-01", "2099-01-01"]) {
      const { job } = await seedSurveyedJob(seed);
      const order = await seed.run(draftGlassOrder(job.id));
      await seed.run(placeOrder({ ...order, expectedDay }));
    }
  });
  await app.open("/dashboard");
  await app.tap("figure-lateOrderCount", "1");
  await app.expectText("row", /PO-0001.*Late/);
  expect(await app.id("row").count()).toBe(1);
});
