import { markInvoiceSent } from "@panetally/services/billing/invoice-transitions";
import { setQuoteStatus } from "@panetally/services/billing/quotes";
import { expect } from "vitest";

import { payAmount } from "../../../../packages/services/test/lib/payments";
import type { App } from "../lib/app";
import { journey } from "../lib/journey";
import { seedRecords, type Seed } from "../lib/seed";
import { searchFor } from "../lib/steps";

const TODAY = "2026-11-24";

const COUNTED_FIGURES = [
  "pending",
  "inProgress",
  "completed",
  "cancelled",
  "overdueCount",
  "lowStockCount",
  "lateCount",
  "unansweredCount",
  "unscheduledCount",
  "notInvoicedCount",
  "draftCount",
  "refundCount",
];

const parseAmount = (text: string) => Number(text.replace(/\D/g, ""));

async function seedEveryFigure(seed: Seed) {
  const client = await seed.addClient();
  for (let index = 0; index < 14; index++) await seed.addJob(client, { title: `Job ${index}` });
  for (const status of ["inProgress", "completed", "completed", "cancelled"] as const)
    await seed.addJob(client, { status });
  await seed.addJob(client, { scheduledDate: "2026-11-20" });
  for (const status of ["sent", "sent", "accepted"] as const) {
    const { id } = await seed.addQuote(await seed.addJob(client), { unitPrice: 250_00 });
    await seed.run(setQuoteStatus({ id, status }));
  }
  for (const name of ["Silicone", "Float glass", "Gasket"])
    await seed.addMaterial({ name, quantity: 0 });
  await seed.addMaterial({ name: "Silicone, black" });
  await seed.addInvoice(client, {});
  await seed.run(markInvoiceSent(await seed.addInvoice(client, {}, { issueDate: "2026-10-01" })));
  await seed.run(payAmount(await seed.addSentInvoice(client, TODAY), 130_00, TODAY));
}

async function openDashboard(app: App) {
  await seedRecords(app, seedEveryFigure);
  await app.open("/dashboard");
}

async function returnToDashboard(app: App) {
  await app.tap((await app.id("back").count()) > 0 ? "back" : "tab-dashboard");
}

journey(
  "each count opens exactly its rows, whatever was searched or filtered before",
  { clock: `${TODAY}T09:00:00Z`, viewport: { width: 390, height: 3000 } },
  async ({ app }) => {
    await openDashboard(app);
    await app.tap("tab-jobs");
    await app.pick("filter-type", "door");
    await app.tap("option-week");
    await app.tap("tab-inventory");
    await searchFor(app, "silicone");
    await app.tap("tab-dashboard");

    for (const name of COUNTED_FIGURES) {
      const expectedCount = Number(await app.id(`figure-${name}`).innerText());
      expect(expectedCount, name).toBeGreaterThan(0);
      await app.tap(`figure-${name}`);
      await expect.poll(() => app.id("row").count(), { message: name }).toBe(expectedCount);
      await searchFor(app, "zebra");
      await returnToDashboard(app);
    }
  },
);

journey(
  "each amount equals the total of its list",
  { clock: `${TODAY}T09:00:00Z` },
  async ({ app }) => {
    await openDashboard(app);
    for (const name of ["revenueThisMonth", "owed"]) {
      const expected = await app.id(`figure-${name}`).innerText();
      expect(parseAmount(expected)).toBeGreaterThan(0);
      await app.tap(`figure-${name}`);
      await app.expectText("row", new RegExp(expected.replace("$", "\\$")));
      await app.expectText(`figure-${name}`, expected);
      await returnToDashboard(app);
    }
  },
);

journey(
  "a figure opens its list from the top after it was scrolled",
  { clock: `${TODAY}T09:00:00Z` },
  async ({ app }) => {
    await openDashboard(app);
    await app.tap("figure-pending");
    await app.id("row").last().waitFor();
    await app.page.mouse.move(200, 500);
    await app.page.mouse.wheel(0, 900);
    const readSearchTop = async () => (await app.id("search").boundingBox())!.y;
    await expect.poll(readSearchTop).toBeLessThan(0);
    await app.tap("tab-dashboard");
    await app.tap("figure-pending");
    await expect.poll(readSearchTop).toBeGreaterThan(0);
  },
);

journey(
  "one tap on a stage shows the jobs that it counts and sums",
  { clock: `${TODAY}T09:00:00Z` },
  async ({ app }) => {
    await seedRecords(app, seedEveryFigure);
    await app.open("/jobs");
    await searchFor(app, "zebra");
    await app.expectText("figure-stage-quoteSent", "2 · $500.00");
    await app.tap("filter-stage-quoteSent");
    await expect.poll(() => app.id("row", /\$250\.00.*Quote sent/).count()).toBe(2);
    expect(await app.id("row").count()).toBe(2);
  },
);

journey("jobs that share one stage and have no value show no stage filter", async ({ app }) => {
  await seedRecords(app, async (seed) => seed.addJob(await seed.addClient()));
  await app.open("/jobs");
  await app.expectText("row", /Not quoted/);
  await app.waitForIdle();
  expect(await app.id("filter-stage").count()).toBe(0);
});
