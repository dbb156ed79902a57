import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useEffectEvent } from "react";

import { useLocalizer } from "@/hooks/use-localizer";
import { restartApp } from "@/lib/restart";
import { toast } from "@/lib/toast-queue";

const NOTICES = ["restored", "dailyCopyRestored", "undone", "reset"] as const;
export type RestartNotice = (typeof NOTICES)[number];

const STORAGE_KEY = "panetally.restartNotice";

/** Restarts on the database that has just become current. The notice then appears in its language. */
export async function restartWithNotice(notice: RestartNotice): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, notice).catch(() => {});
  await restartApp();
}

async function takeRestartNotice(): Promise<RestartNotice | undefined> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY);
  if (stored !== null) await AsyncStorage.removeItem(STORAGE_KEY);
  return NOTICES.find((notice) => notice === stored);
}

export function useRestartNotice(): void {
  const { t } = useLocalizer();
  const showNotice = useEffectEvent((notice: RestartNotice | undefined) => {
    if (notice !== undefined) toast(t(`recovery.notices.${notice}`));
  });
  useEffect(() => {
    takeRestartNotice().then(
      (notice) => showNotice(notice),
      () => {},
    );
  }, []);
}
