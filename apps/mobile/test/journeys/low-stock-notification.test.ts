import { expect } from "vitest";

import type { App } from "../lib/app";
import { journey } from "../lib/journey";
import {
  clickNotification,
  getNotificationTitles,
  startWithNotifications,
} from "../lib/notifications";
import { logUsage } from "../lib/stock-steps";

async function runLowAfterAnswering(app: App, answer: NotificationPermission) {
  await startWithNotifications(app, answer);
  await logUsage(app, "7");
  await logUsage(app, "1");
  await app.waitForIdle();
  return getNotificationTitles(app);
}

journey("running low notifies once, and a tap opens the material", async ({ app }) => {
  expect(await runLowAfterAnswering(app, "granted")).toEqual(["Low stock: Float glass"]);
  await clickNotification(app);
  await app.expectText("figure-quantity", "2");
});

journey("with permission denied only the banner shows, and Settings says why", async ({ app }) => {
  expect(await runLowAfterAnswering(app, "denied")).toEqual([]);
  await app.navigate("/dashboard");
  await app.expectText("low-banner", "1 material is low on stock");
  await app.open("/more/settings");
  await app.sees("Notifications are turned off for Panetally");
});
