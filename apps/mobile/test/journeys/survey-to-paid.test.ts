import { expect, vi } from "vitest";

import { addProduct, addSlidingWindow } from "../../../../packages/services/test/lib/surveys";
import type { App } from "../lib/app";
import { journey } from "../lib/journey";
import { METRIC_DEVICE } from "../lib/locales";
import { seedRecords } from "../lib/seed";
import { fillAll, markPaid, saveInvoice, saveQuote, saveSheet } from "../lib/steps";
import { typeOpenings } from "../lib/survey-steps";
import { SEALED_UNITS, SLIDING_WINDOWS } from "../lib/surveys";

async function startOnJobWithSealedUnits(app: App) {
  const { job, product } = await seedRecords(app, async (seed) => ({
    job: await seed.addJob(await seed.addClient(), { estimatedCost: 500_00 }),
    product: await addProduct(seed.run, { step: 50e6, minimum: 300, unitCost: 40_00 }),
  }));
  await app.open(`/jobs/${job.id}`);
  return { jobPath: `/jobs/${job.id}`, productId: product.id };
}

/** From the job. Ends in the quote's editor. */
async function measureSealedUnits(app: App, productId: string) {
  await app.tap("action-addOpening");
  await app.pick("field-productId", productId);
  await app.tap("field-label");
  await typeOpenings(app, SEALED_UNITS);
  await app.tap("action-quoteOpenings");
}

journey(
  "nine openings become a priced quote in six taps, and an order in two more",
  METRIC_DEVICE,
  async ({ app }) => {
    const { productId } = await startOnJobWithSealedUnits(app);
    const tapSpy = vi.spyOn(app, "tapElement");
    await measureSealedUnits(app, productId);
    await saveQuote(app);
    await app.expectText("figure-total", "$924.30");
    expect(tapSpy).toHaveBeenCalledTimes(6);

    await app.tap("action-orderGlass");
    await app.tap("save");
    await app.expectText("order-size", /Bathroom600\s×\s900/);
    expect(tapSpy).toHaveBeenCalledTimes(8);
  },
);

journey(
  "sealed units are measured, quoted, ordered, received in two deliveries, fitted and paid",
  METRIC_DEVICE,
  async ({ app }) => {
    const { jobPath, productId } = await startOnJobWithSealedUnits(app);
    await measureSealedUnits(app, productId);
    await fillAll(app, { taxPercent: "20" });
    await app.expectText("figure-expectedProfit", "$578.86");
    await saveQuote(app);
    await app.tap("action-acceptQuote");
    await app.tap("action-orderGlass");
    await app.tap("save");
    await app.tap("action-markOrdered");
    await saveSheet(app);
    await app.navigate("/jobs");
    await app.tap("row", "Waiting for glass");

    await app.tap("action-next", "Receive the order");
    await app.tap("action-receive");
    await app.tap("action-receivePart");
    await app.tap("field-isIncluded");
    await app.expectText("figure-expense", "$323.84");
    await app.tap("save");
    await app.tap("confirm", "Use real costs");
    await app.tap("action-receive");
    await fillAll(app, { glassCost: "25" });
    await saveSheet(app);

    await app.navigate(jobPath);
    for (const step of ["Start work", "Complete job", "Create invoice"])
      await app.tap("action-next", step);
    await saveInvoice(app);
    await markPaid(app);
    await app.expectText("figure-total", "$1,109.16");
    await app.navigate(jobPath);
    await app.expectText("figure-profit", "$575.46");
  },
);

journey(
  "twelve sliding windows in inches go from the survey to logged materials",
  async ({ app }) => {
    const { job, product } = await seedRecords(app, async (seed) => ({
      job: await seed.addJob(await seed.addClient()),
      ...(await addSlidingWindow(seed.run, "in")),
    }));
    await app.open(`/jobs/${job.id}`);
    await app.tap("action-addOpening");
    await app.pick("field-productId", product.id);
    await app.tap("field-label");
    await typeOpenings(app, SLIDING_WINDOWS);
    await app.expectText("figure-sizesTotal", "170.316 ft²");
    await app.screenshot("survey/inches");

    await app.tap("action-quoteOpenings");
    await app.expectText("figure-total", "$18,800.00");
    await app.expectText("figure-expectedCost", "$2,918.26");
    await app.expectText("figure-expectedProfit", "$15,881.74");
    await app.screenshot("survey/editor");
    await saveQuote(app);
    await app.sees(/Bath · 23 × 17 3\/8\sin × 2 · charged as 10\sft²/);

    await app.navigate(`/jobs/${job.id}`);
    await app.tap("open-needs", "In stock");
    await app.expectText("sizes", /^27 1\/4 × 43 1\/4\sin × 12 · Pane/);
    await app.screenshot("survey/needs");
    await app.tap("action-logNeeds");
    await app.tap("confirm");
    await app.expectText("figure-logged", "48 pieces");
    await app.back();
    await app.expectText("figure-materialsTotal", "$2,918.26");
    await app.screenshot("survey/job");
  },
);
