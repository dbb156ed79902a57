import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { confirm } from "@/components/ui/dialog";
import { usePhotoIntake } from "@/features/photos/use-photo-intake";
import { useLocalizer } from "@/hooks/use-localizer";
import { recoverPhotos } from "@/lib/recover-photos";

/** Finishes adding the photos that were under way when the app was killed, or reports their loss. */
export function useInterruptedPhotos(): void {
  const { t } = useLocalizer();
  const { importPhotos } = usePhotoIntake();
  const resumeImport = useEffectEvent(async () => {
    // A failed recovery leaves the journal and the files as they are, for the next launch.
    const recovery = await recoverPhotos().catch(() => null);
    if (recovery === null) return;
    const { photos, pickerJobId, lostJobId, isReceiptLost, isBusinessImageLost } = recovery;
    if (photos.length > 0) await importPhotos(photos);
    if (pickerJobId !== null) router.navigate(`/jobs/${pickerJobId}`);
    if (isReceiptLost) {
      confirm(
        {
          title: t("photos.lostTitle"),
          message: t("expenses.receipt.lost"),
          action: t("expenses.receipt.toExpenses"),
          dismiss: t("common.notNow"),
        },
        () => router.navigate("/more/expenses"),
      );
    }
    if (isBusinessImageLost) {
      confirm(
        {
          title: t("photos.lostTitle"),
          message: t("settings.images.lost"),
          action: t("settings.business.title"),
          dismiss: t("common.notNow"),
        },
        () => router.navigate("/more/settings/business"),
      );
    }
    if (lostJobId !== null) {
      confirm(
        {
          title: t("photos.lostTitle"),
          message: t("photos.lostMessage"),
          action: t("photos.openJob"),
          dismiss: t("common.notNow"),
        },
        () => router.navigate(`/jobs/${lostJobId}`),
      );
    }
  });
  useEffect(() => void resumeImport(), []);
}
