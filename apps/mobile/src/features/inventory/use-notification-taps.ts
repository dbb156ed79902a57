import { router } from "expo-router";
import { useEffect } from "react";

import { onNotificationTap } from "@/lib/notify";

/** Opens a tapped notification's material. Call it once, where the root stack is mounted. */
export function useNotificationTaps(): void {
  useEffect(
    () => onNotificationTap((materialId) => router.navigate(`/inventory/${materialId}`)),
    [],
  );
}
