import { useEffect, useState } from "react";
import { AppState } from "react-native";

import {
  askToNotify,
  notifyPermission,
  type NotificationChannel,
  type NotifyPermission,
} from "@/lib/notify";

/** The permission can change in the system's settings, so it is read on each return to the app. */
export function useNotifyPermission(
  channel: NotificationChannel,
): readonly [NotifyPermission | null, () => void] {
  const [permission, setPermission] = useState<NotifyPermission | null>(null);

  useEffect(() => {
    const readPermission = (): void => void notifyPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener("change", readPermission);
    return () => subscription.remove();
  }, []);

  const requestPermission = (): void => {
    setPermission(null);
    void askToNotify(channel).then(setPermission);
  };
  return [permission, requestPermission];
}
