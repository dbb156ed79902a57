import { expect } from "vitest";

import { doubleTapElement } from "../lib/double-tap";
import { journey } from "../lib/journey";
import { METRIC_DEVICE } from "../lib/locales";
import { seedRecords } from "../lib/seed";
import { startOnJob, startOnJobWithStock, startOnQuote } from "../lib/seeded-starts";
import { fillAll } from "../lib/steps";
import { startUsage } from "../lib/stock-steps";

journey("a double tap on Accept does not decline the quote", async ({ app }) => {
  await startOnQuote(app, { unitPrice: 150_00 });
  await app.tap("action-declineQuote");
  await app.tap("cancel");

  await doubleTapElement(app, app.id("action-acceptQuote"));

  await app.expectText("status", /Accepted/);
});

journey("a double tap on Remove deletes one size row", METRIC_DEVICE, async ({ app }) => {
  await startOnJobWithStock(app);
  await startUsage(app);
  await app.tap("action-sizes");
  await fillAll(app, { width: "100", height: "900" });
  for (const width of ["200", "300"]) {
    await app.tap("action-addSize");
    await fillAll(app, { width, height: "900" });
  }

  await doubleTapElement(app, app.id("action-removeSize").last());

  expect(await app.id("field-width").count()).toBe(2);
});

journey("a double tap does not close the sheet that it opens", async ({ app }) => {
  await startOnJob(app);

  await doubleTapElement(app, app.id("field-status"));

  expect(await app.page.getByRole("dialog").count()).toBe(1);
});

journey("a double tap on the chart's arrow advances two months", async ({ app }) => {
  await seedRecords(app, async (seed) => seed.addPaidInvoice(await seed.addClient(), 100_00));
  await app.open("/more/reports");
  await app.pick("field-year", String(new Date().getFullYear()));
  await app.tapElement(app.page.getByRole("radio", { name: "January" }));

  await doubleTapElement(app, app.id("action-nextMonth"));

  expect(await app.page.getByRole("radio", { name: "March" }).isChecked()).toBe(true);
});

journey("the Enter key activates a control", async ({ app }) => {
  await startOnJob(app);
  await app.id("field-status").press("Enter");

  await app.id("option-inProgress").press("Enter");

  await app.expectText("field-status", /In progress/);
});
