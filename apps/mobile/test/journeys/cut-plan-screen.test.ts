import { expect } from "vitest";

import type { App } from "../lib/app";
import { addOffcut, addPlan, addSheets } from "../lib/cutting-seeds";
import { finishCutting } from "../lib/cutting-steps";
import { journey } from "../lib/journey";
import { METRIC_DEVICE } from "../lib/locales";
import { seedRecords } from "../lib/seed";
import { fillAll, killApp, printedPage } from "../lib/steps";

async function openPlan(
  app: App,
  rows: ReadonlyArray<ReadonlyArray<number>>,
  offcutSides?: ReadonlyArray<number>,
) {
  const seeded = await seedRecords(app, async (seed) => {
    const material = await addSheets(seed);
    const offcut = offcutSides && (await addOffcut(seed, material.id, offcutSides));
    const job = await seed.addJob(await seed.addClient());
    return {
      material,
      offcut,
      planPath: `/cut-plans/${(await addPlan(seed, job.id, material.id, rows)).id}`,
    };
  });
  await app.open(seeded.planPath);
  await app.id("action-finishCutting").waitFor();
  return seeded;
}

journey(
  "identical sheets show once, each with its own ticks, which outlive the app",
  METRIC_DEVICE,
  async ({ app }) => {
    const { planPath } = await openPlan(app, [[3000, 2250, 3]]);
    await app.sees(/3\ssheets · 3210 × 2250\smm/);
    await app.tap("cut", "3000");
    await app.expectText("figure-copy", "2 / 3");
    await killApp(app);
    await app.navigate(planPath);
    await app.expectText("figure-copy", "2 / 3");
    await app.tap("action-previousCopy");
    expect(await app.id("cut").getAttribute("aria-checked")).toBe("true");
  },
);

journey("a plan whose offcut is gone says so and plans again", METRIC_DEVICE, async ({ app }) => {
  const { material, offcut, planPath } = await openPlan(app, [[600, 400, 1]], [700, 500]);
  await app.expectText("figure-fromRack", "1 offcut");
  await app.navigate(`/inventory/${material.id}/offcuts`);
  await app.tap("offcut");
  await app.tap("action-delete");
  await app.tap("confirm");
  await app.sees("No offcuts");
  await app.navigate(planPath);
  await app.expectText("plan-defect", new RegExp(`${offcut!.code}.*planned again`));
  await app.expectText("figure-fromRack", "1 sheet");
});

journey(
  "a broken pane is cut again from the offcut, and the first plan can then not be undone",
  METRIC_DEVICE,
  async ({ app }) => {
    await openPlan(app, [[1000, 2250, 1]]);
    await finishCutting(app);
    await app.tap("action-recut");
    await app.tap("recut-piece");
    await app.expectText("figure-fromRack", "1 offcut");
    await finishCutting(app);
    await app.back();
    await app.tap("action-undoCutting");
    await app.tap("confirm");
    await app.sees(/cannot be undone/);
  },
);

journey("Stop keeps the best plan so far", METRIC_DEVICE, async ({ app }) => {
  const rows = Array.from({ length: 250 }, (_, index) => [
    300 + ((index * 37) % 1200),
    250 + ((index * 91) % 1400),
    4,
  ]);
  await openPlan(app, rows);
  const sheetsToBuy = await app.id("figure-toBuy").innerText();
  await app.tap("action-tryHarder");
  // The page is not idle while it searches.
  await app.id("action-stop").click();
  await app.id("action-finishCutting").waitFor();
  expect(Number.parseInt(await app.id("figure-toBuy").innerText())).toBeLessThanOrEqual(
    Number.parseInt(sheetsToBuy),
  );
});

journey("a plan prints with a label for each piece", METRIC_DEVICE, async ({ app }) => {
  await openPlan(app, [[600, 400, 5]]);
  await app.tap("action-sharePdf");
  await fillAll(app, { name: "Ana Glass" });
  await app.tap("save");
  await expect.poll(() => printedPage(app).locator(".labels figure").count()).toBe(5);
});

journey("a label stays text in the diagram", METRIC_DEVICE, async ({ app }) => {
  const plan = await seedRecords(app, async (seed) => {
    const job = await seed.addJob(await seed.addClient());
    return addPlan(seed, job.id, (await addSheets(seed)).id, [[3000, 2000, 1]], '<b>24" & up');
  });
  await app.open(`/cut-plans/${plan.id}`);
  await app.expectText("cut-diagram", /A · <b>24" & up/);
});

journey(
  "deleting a job from its plan does not go back to the deleted plan",
  METRIC_DEVICE,
  async ({ app }) => {
    await openPlan(app, [[600, 400, 1]]);
    await app.tap("plan-job");
    await app.tap("action-delete");
    await app.tap("confirm");
    await app.id("filter-type").waitFor();
    await app.doesNotSee("Not found");
  },
);

journey(
  "a tap enlarges a diagram until its small pieces show their size",
  METRIC_DEVICE,
  async ({ app }) => {
    await openPlan(app, [[240, 150, 3]]);
    expect(await app.id("cut-diagram").textContent()).not.toMatch(/240/);
    await app.tap("cut-diagram");
    await app.expectText("cut-diagram", /240/);
    await app.screenshot("cutting/zoom");
  },
);
