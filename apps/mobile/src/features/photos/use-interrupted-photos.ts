import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { toast } from "@/components/ui/toast";
import { usePhotoIntake } from "@/features/photos/use-photo-intake";
import { useLocalizer } from "@/hooks/use-localizer";
import { interruptedPick } from "@/lib/pick-photos";

/** When Android killed the app behind the camera, returns to the job and gives it its photo. */
export function useInterruptedPhotos(): void {
  const { t } = useLocalizer();
  const { takeIn } = usePhotoIntake();
  const resume = useEffectEvent(async () => {
    const picked = await interruptedPick().catch(() => toast(t("photos.failed.camera"), "danger"));
    if (!picked) return;
    await takeIn(picked);
    router.navigate(`/jobs/${picked.jobId}`);
  });
  useEffect(() => void resume(), []);
}
