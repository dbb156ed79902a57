import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

/** Once `blocked`, the system no longer shows its question, and only its settings can allow it. */
export type NotifyPermission = "granted" | "askable" | "blocked";

type Notice = {
  readonly materialId: string;
  /** The name under which Android's settings list these notifications. */
  readonly channel: string;
  readonly title: string;
  readonly body: string;
};

const CHANNEL_ID = "low-stock";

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

async function nameChannel(name: string): Promise<void> {
  if (Platform.OS !== "android") return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

export const notifyPermission = async (): Promise<NotifyPermission> =>
  permissionOf(await Notifications.getPermissionsAsync());

export async function askToNotify(channel: string): Promise<NotifyPermission> {
  // Android does not ask until the app has a channel.
  await nameChannel(channel);
  return permissionOf(await Notifications.requestPermissionsAsync());
}

/** Null where the app cannot open the settings that hold its permission. */
export const openNotifySettings: (() => void) | null = () => void Linking.openSettings();

export async function notify({ materialId, channel, title, body }: Notice): Promise<void> {
  if ((await notifyPermission()) !== "granted") return;
  await nameChannel(channel);
  await Notifications.scheduleNotificationAsync({
    // A newer notice about a material takes the place of the last.
    identifier: materialId,
    content: { title, body },
    trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
  });
}

/** Also reports the tap that started the app. Returns the way to stop. */
export function onNotificationTap(open: (materialId: string) => void): () => void {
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
