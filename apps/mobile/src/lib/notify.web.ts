import { createStore } from "@/lib/store";

import type * as Phone from "./notify";

export type NotifyPermission = Phone.NotifyPermission;

const PERMISSIONS = { granted: "granted", default: "askable", denied: "blocked" } as const;

const tapped = createStore("");

// Safari on an iPhone has no notifications for a page.
const permission = (): NotifyPermission =>
  "Notification" in window ? PERMISSIONS[Notification.permission] : "blocked";

export const notifyPermission: typeof Phone.notifyPermission = async () => permission();

export const askToNotify: typeof Phone.askToNotify = async () =>
  permission() === "askable" ? PERMISSIONS[await Notification.requestPermission()] : permission();

export const openNotifySettings: typeof Phone.openNotifySettings = null;

export const notify: typeof Phone.notify = async ({ materialId, title, body }) => {
  if (permission() !== "granted") return;
  const notice = new Notification(title, { body, tag: materialId });
  notice.addEventListener("click", () => {
    window.focus();
    notice.close();
    tapped.set(materialId);
  });
};

export const onNotificationTap: typeof Phone.onNotificationTap = (open) =>
  tapped.subscribe(() => open(tapped.get()));
