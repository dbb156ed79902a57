import { createStore } from "@/lib/store";

import type * as Phone from "./notify";

export type NotifyPermission = Phone.NotifyPermission;
export type NotificationChannel = Phone.NotificationChannel;

const PERMISSIONS = { granted: "granted", default: "askable", denied: "blocked" } as const;

const tapped = createStore("");

// Safari on an iPhone has no notifications for a page.
const permission = (): NotifyPermission =>
  "Notification" in window ? PERMISSIONS[Notification.permission] : "blocked";

export const notifyPermission: typeof Phone.notifyPermission = async () => permission();

export const askToNotify: typeof Phone.askToNotify = async () =>
  permission() === "askable" ? PERMISSIONS[await Notification.requestPermission()] : permission();

export const openNotifySettings: typeof Phone.openNotifySettings = null;

export const notify: typeof Phone.notify = async (_channel, { id, title, body }) => {
  if (permission() !== "granted") return;
  const notice = new Notification(title, { body, tag: id });
  notice.addEventListener("click", () => {
    window.focus();
    notice.close();
    tapped.set(id);
  });
};

// A longer delay overflows, and fires at once.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;
let timers: ReadonlyArray<ReturnType<typeof setTimeout>> = [];

/** A page can notify only while it is open. */
export const replaceScheduledNotices: typeof Phone.replaceScheduledNotices = async (
  channel,
  notices,
) => {
  timers.forEach(clearTimeout);
  timers = notices.flatMap((notice) => {
    const delayMs = notice.date.getTime() - Date.now();
    return delayMs > MAX_TIMER_DELAY_MS
      ? []
      : [setTimeout(() => void notify(channel, notice).catch(() => undefined), delayMs)];
  });
};

export const onNotificationTap: typeof Phone.onNotificationTap = (open) =>
  tapped.subscribe(() => open(tapped.get()));
