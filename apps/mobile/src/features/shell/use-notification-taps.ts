import { router, usePathname } from "expo-router";
import { useEffect } from "react";

import { closeConfirmation } from "@/components/ui/dialog";
import { hasVisibleOverlay } from "@/components/ui/overlay";
import { getNoticeJobId } from "@/features/visits/visit-notice-id";
import { onNotificationTap } from "@/lib/notify";

/** A low-stock notice has its material's id. */
function openNoticeRecord(noticeId: string): void {
  const jobId = getNoticeJobId(noticeId);
  const path = jobId === undefined ? `/inventory/${noticeId}` : `/jobs/${jobId}`;
  // On that record's own screen, `navigate` would stay under the overlay.
  if (hasVisibleOverlay()) router.push(path);
  else router.navigate(path);
  // A confirmation belongs to no screen, so the new screen does not hide it.
  closeConfirmation();
}

/** Opens a tapped notification's material or job. Call it once, where the root stack is mounted. */
export function useNotificationTaps(): void {
  // The start's redirect to the Dashboard would replace a screen that was opened before it.
  const started = usePathname() !== "/";
  useEffect(() => {
    if (!started) return;
    return onNotificationTap(openNoticeRecord);
  }, [started]);
}
