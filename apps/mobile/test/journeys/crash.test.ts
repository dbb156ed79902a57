import { expect } from "vitest";

import type { App } from "../lib/app";
import { downloadFile } from "../lib/backup";
import { journey } from "../lib/journey";
import { seedRecords } from "../lib/seed";

const BROKEN = "This formatter is broken";

function breakFormatter([name, message]: readonly ["DateTimeFormat" | "NumberFormat", string]) {
  for (const method of ["format", "formatToParts"]) {
    Object.defineProperty(Intl[name].prototype, method, {
      get() {
        throw new Error(message);
      },
    });
  }
}

const otherProblems = (app: App) =>
  app.problems.splice(0).filter((problem) => !problem.includes(BROKEN));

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
  expect(otherProblems(app)).toEqual([]);
});

journey("the crash screen shares the error log", async ({ app }) => {
  await seedRecords(app, async (seed) =>
    seed.addJob(await seed.addClient(), { scheduledDate: "2020-03-15" }),
  );
  await app.context.addInitScript(breakFormatter, ["DateTimeFormat", BROKEN] as const);
  await app.open("/jobs");
  const { bytes } = await downloadFile(app, "action-shareLog");
  expect(String(bytes)).toMatch(/\[render\] Error\n +at /);
  expect(otherProblems(app)).toEqual([]);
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
  expect(otherProblems(app)).toEqual([]);
});
