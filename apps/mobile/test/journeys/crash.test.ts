import { expect } from "vitest";

import { downloadFile } from "../lib/backup";
import { breakFormatter, BROKEN, takeOtherProblems } from "../lib/crashes";
import { journey } from "../lib/journey";
import { seedRecords } from "../lib/seed";

journey("a screen that crashes shows a way back", async ({ app }) => {
  const job = await seedRecords(app, async (seed) =>
    seed.addJob(await seed.addClient(), { scheduledDate: "2020-03-15" }),
  );
  await app.context.addInitScript(breakFormatter, ["DateTimeFormat", BROKEN] as const);

  for (const path of [`/jobs/${job.id}`, "/jobs"]) {
    await app.open(path);
    await app.sees("Something went wrong");
    await app.tapElement(app.page.getByRole("button", { name: "Go to Dashboard" }));
    await app.expectText("figure-pending", "1");
  }
  expect(takeOtherProblems(app)).toEqual([]);
});

journey("the crash screen shares the error log", async ({ app }) => {
  await seedRecords(app, async (seed) =>
    seed.addJob(await seed.addClient(), { scheduledDate: "2020-03-15" }),
  );
  await app.context.addInitScript(breakFormatter, ["DateTimeFormat", BROKEN] as const);
  await app.open("/jobs");
  const { bytes } = await downloadFile(app, "action-shareLog");
  expect(String(bytes)).toMatch(/\[render\] Error\n +at /);
  expect(takeOtherProblems(app)).toEqual([]);
});

journey("a sheet that crashes shows a way back", async ({ app }) => {
  await seedRecords(app, async (seed) =>
    seed.addInvoice(await seed.addClient(), { unitPrice: 90_00 }),
  );
  await app.open("/more/settings");
  await app.tap("open-currency");
  await app.page.evaluate(breakFormatter, ["NumberFormat", BROKEN] as const);
  await app.fill("field-currencySymbol", "€");
  await app.sees("Something went wrong");
  await expect.poll(() => app.page.getByRole("dialog").count()).toBe(0);
  expect(takeOtherProblems(app)).toEqual([]);
});
