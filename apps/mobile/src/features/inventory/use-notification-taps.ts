import { router, usePathname } from "expo-router";
import { useEffect } from "react";

import { onNotificationTap } from "@/lib/notify";

/** Opens a tapped notification's material. Call it once, where the root stack is mounted. */
export function useNotificationTaps(): void {
  // The start's redirect to the Dashboard would replace a screen that was opened before it.
  const started = usePathname() !== "/";
  useEffect(() => {
    if (!started) return;
    return onNotificationTap((materialId) => router.navigate(`/inventory/${materialId}`));
  }, [started]);
}
