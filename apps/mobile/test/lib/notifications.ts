import { expect } from "vitest";

import type { App } from "./app";
import { startOnJobWithStock } from "./seeded-starts";

declare const shownNotifications: Array<EventTarget & { title: string }>;

/** Runs in the page. A headless browser shows neither the permission prompt nor a notification. */
function stubNotificationApi(permission: NotificationPermission) {
  class Notification extends EventTarget {
    static get permission() {
      return localStorage.getItem("permission") ?? "default";
    }
    static async requestPermission() {
      localStorage.setItem("permission", permission);
      return permission;
    }
    constructor(title: string) {
      super();
      shownNotifications.push(Object.assign(this, { title }));
    }
    close() {
      shownNotifications.splice(0);
    }
  }
  Object.assign(window, { Notification, shownNotifications: [] });
}

/** Turns notifications on, answers the prompt with `permission`, and ends on a job's screen. */
export async function startWithNotifications(app: App, permission: NotificationPermission) {
  await app.context.addInitScript(stubNotificationApi, permission);
  const jobPath = await startOnJobWithStock(app);
  await app.navigate("/more/settings");
  await app.tap("field-notifyLowStock");
  await expect.poll(() => app.id("field-notifyLowStock").isChecked()).toBe(true);
  await app.open(jobPath);
}

export const getNotificationTitles = (app: App) =>
  app.page.evaluate(() => shownNotifications.map(({ title }) => title));

export const clickNotification = (app: App) =>
  app.page.evaluate(() => shownNotifications[0]!.dispatchEvent(new Event("click")));
