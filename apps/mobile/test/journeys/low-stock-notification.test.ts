import { expect } from "vitest";

import type { App } from "../lib/app";
import { journey } from "../lib/journey";
import { startOnJobWithStock } from "../lib/seeded-starts";
import { logUsage } from "../lib/stock-steps";

declare const notices: Array<EventTarget & { title: string }>;

/** A headless browser has nobody to answer its question or tap a notification. */
async function runLowAfterAnswering(app: App, answer: NotificationPermission) {
  await app.context.addInitScript((given) => {
    class Notification extends EventTarget {
      static get permission() {
        return localStorage.getItem("answer") ?? "default";
      }
      static async requestPermission() {
        localStorage.setItem("answer", given);
        return given;
      }
      constructor(title: string) {
        super();
        notices.push(Object.assign(this, { title }));
      }
      close() {
        notices.splice(0);
      }
    }
    Object.assign(window, { Notification, notices: [] });
  }, answer);

  const job = await startOnJobWithStock(app);
  await app.navigate("/more/settings");
  await app.tap("field-notifyLowStock");
  await expect.poll(() => app.id("field-notifyLowStock").isChecked()).toBe(true);
  await app.open(job);
  await logUsage(app, "7");
  await logUsage(app, "1");
  await app.waitForIdle();
  return app.page.evaluate(() => notices.map(({ title }) => title));
}

journey("running low notifies once, and a tap opens the material", async ({ app }) => {
  expect(await runLowAfterAnswering(app, "granted")).toEqual(["Low stock: Float glass"]);
  await app.page.evaluate(() => notices[0]!.dispatchEvent(new Event("click")));
  await app.expectText("figure-quantity", "2");
});

journey("with permission denied only the banner shows, and Settings says why", async ({ app }) => {
  expect(await runLowAfterAnswering(app, "denied")).toEqual([]);
  await app.navigate("/dashboard");
  await app.expectText("low-banner", "1 material is low on stock");
  await app.open("/more/settings");
  await app.sees("Notifications are turned off for Panetally");
});
