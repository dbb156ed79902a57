import { router, usePathname } from "expo-router";
import { useEffect } from "react";

import { closeConfirmation } from "@/components/ui/dialog";
import { hasVisibleOverlay } from "@/components/ui/overlay";
import { onNotificationTap } from "@/lib/notify";

function openMaterial(materialId: string): void {
  const path = `/inventory/${materialId}`;
  // On that material's own screen, `navigate` would stay under the overlay.
  if (hasVisibleOverlay()) router.push(path);
  else router.navigate(path);
  // A confirmation belongs to no screen, so the new screen does not hide it.
  closeConfirmation();
}

/** Opens a tapped notification's material. Call it once, where the root stack is mounted. */
export function useNotificationTaps(): void {
  // The start's redirect to the Dashboard would replace a screen that was opened before it.
  const started = usePathname() !== "/";
  useEffect(() => {
    if (!started) return;
    return onNotificationTap(openMaterial);
  }, [started]);
}
