import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

/** Once `blocked`, the system no longer shows its question, and only its settings can allow it. */
export type NotifyPermission = "granted" | "askable" | "blocked";

/** Android's settings list a channel's notifications under `name`. */
export type NotificationChannel = { readonly id: "low-stock" | "visits"; readonly name: string };

/** A notice replaces an earlier one with the same `id`, and a tap on it reports that id. */
export type Notice = { readonly id: string; readonly title: string; readonly body: string };

export type ScheduledNotice = Notice & { readonly date: Date };

// Stock runs low while the app is open, when the system would otherwise show nothing.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent one.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function permissionOf({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotifyPermission {
  if (granted) return "granted";
  return canAskAgain ? "askable" : "blocked";
}

async function nameChannel({ id, name }: NotificationChannel): Promise<void> {
  if (Platform.OS !== "android") return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(id, { name, importance });
}

export const notifyPermission = async (): Promise<NotifyPermission> =>
  permissionOf(await Notifications.getPermissionsAsync());

export async function askToNotify(channel: NotificationChannel): Promise<NotifyPermission> {
  // Android does not ask until the app has a channel.
  await nameChannel(channel);
  return permissionOf(await Notifications.requestPermissionsAsync());
}

/** Null where the app cannot open the settings that hold its permission. */
export const openNotifySettings: (() => void) | null = () => void Linking.openSettings();

export async function notify(
  channel: NotificationChannel,
  { id, title, body }: Notice,
): Promise<void> {
  if ((await notifyPermission()) !== "granted") return;
  await nameChannel(channel);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body },
    trigger: Platform.OS === "android" ? { channelId: channel.id } : null,
  });
}

/** Serializes what this process last scheduled. */
let scheduledKey: string | null = null;

/** Makes `notices` the only pending ones.  Without the permission, iOS refuses to schedule any. */
export async function replaceScheduledNotices(
  channel: NotificationChannel,
  notices: ReadonlyArray<ScheduledNotice>,
): Promise<void> {
  const isAllowed = (await notifyPermission()) === "granted";
  const key = JSON.stringify([channel, notices, isAllowed]);
  if (key === scheduledKey) return;
  scheduledKey = null;
  const ids = new Set(notices.map(({ id }) => id));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync())
    if (!ids.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  const allowedNotices = isAllowed ? notices : [];
  if (allowedNotices.length > 0) await nameChannel(channel);
  for (const { id, title, body, date } of allowedNotices) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: channel.id,
      },
    });
  }
  scheduledKey = key;
}

/** Also reports the tap that started the app. Returns the way to stop. */
export function onNotificationTap(open: (noticeId: string) => void): () => void {
  const answer = (response: Notifications.NotificationResponse | null): void => {
    if (response === null) return;
    // Or the same tap would be reported again after a reload.
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.identifier);
  };
  answer(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(answer);
  return () => subscription.remove();
}
