import type { Locator } from "playwright-core";
import { expect } from "vitest";

import type { App } from "../lib/app";
import { journey } from "../lib/journey";
import { METRIC_DEVICE } from "../lib/locales";
import { startOnJobWithStock } from "../lib/seeded-starts";
import { addClientAndJob, fillAll } from "../lib/steps";
import { addMaterial, startUsage } from "../lib/stock-steps";

/** Inside the double-tap timeout. */
const TAP_INTERVAL_SECONDS = 0.33;

/** Returns a function that taps the current center of `element`, with simulated timestamps. */
async function createRapidTapper(app: App, element: Locator) {
  await app.waitForIdle();
  await element.click({ trial: true });
  const box = (await element.boundingBox())!;
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const devTools = await app.context.newCDPSession(app.page);
  const firstTimestamp = Date.now() / 1000;
  let clickCount = 0;
  return async () => {
    await app.waitForIdle();
    const timestamp = firstTimestamp + clickCount * TAP_INTERVAL_SECONDS;
    clickCount += 1;
    const event = { ...center, clickCount, timestamp, button: "left" } as const;
    await devTools.send("Input.dispatchMouseEvent", { type: "mousePressed", ...event });
    await devTools.send("Input.dispatchMouseEvent", { type: "mouseReleased", ...event });
  };
}

journey("four rapid taps on Back go back four screens", async ({ app }) => {
  await addClientAndJob(app);
  await app.tap("open-client");
  await app.tap("action-addJob");
  await app.id("field-title").waitFor();
  const tapBack = await createRapidTapper(app, app.id("back"));

  for (const expectedTestId of ["action-addJob", "action-next", "action-addJob", "add"]) {
    await tapBack();
    await app.id(expectedTestId).waitFor();
  }

  await expect.poll(() => new URL(app.page.url()).pathname).toBe("/clients");
});

journey("Save works immediately after Use these sizes", METRIC_DEVICE, async ({ app }) => {
  await startOnJobWithStock(app);
  await startUsage(app);
  await app.tap("action-sizes");
  await fillAll(app, { width: "1000", height: "2000" });
  const tapButton = await createRapidTapper(app, app.id("save", "Use these sizes"));

  await tapButton();
  await app.expectText("figure-usageCost", "$24.00");
  await app.id("save").click({ trial: true });
  await tapButton();

  await app.expectText("usage", /\$24\.00/);
});

journey("two rapid taps on a chip turn its filter on and off", async ({ app }) => {
  await addMaterial(app);
  const tapChip = await createRapidTapper(app, app.id("filter-low"));

  await tapChip();
  await app.doesNotSee("Float glass");
  await tapChip();

  await app.expectText("row", /Float glass/);
});

journey("a double tap on a filter chip leaves its sheet open", async ({ app }) => {
  await addClientAndJob(app);
  await app.open("/jobs");
  const tapChip = await createRapidTapper(app, app.id("filter-status"));

  await tapChip();
  await app.id("option-pending").click({ trial: true });
  await tapChip();

  expect(await app.page.getByRole("dialog").count()).toBe(1);
});
