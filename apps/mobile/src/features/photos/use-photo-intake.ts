import { describeFailure } from "@panetally/i18n/failure-text";
import { addPhoto } from "@panetally/services/photos/photos";
import { useState } from "react";

import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { dequeuePhotos, type QueuedPhoto } from "@/lib/photo-journal";
import { toast } from "@/lib/toast-queue";
import { tryEncodePhoto } from "@/lib/try-encode-photo";

type PhotoIntake = {
  /** How many picked photos have yet to be stored. */
  readonly pendingCount: number;
  readonly importPhotos: (photos: ReadonlyArray<QueuedPhoto>) => Promise<void>;
};

/** Stores photos one at a time, so that a large batch needs no more memory than one photo. */
export function usePhotoIntake(): PhotoIntake {
  const { runAction } = useDatabase();
  const localizer = useLocalizer();
  const { t } = localizer;
  const [pendingCount, setPendingCount] = useState(0);

  const storePhotos = async (photos: ReadonlyArray<QueuedPhoto>): Promise<void> => {
    let addedCount = 0;
    const reportNotAdded = (reason: string): void =>
      toast(t("photos.notAdded", { count: photos.length - addedCount, reason }), "danger");
    for (const [index, photo] of photos.entries()) {
      const { id, jobId, openingId = null, uri, takenAt } = photo;
      setPendingCount(photos.length - index);
      const jpeg = await tryEncodePhoto(uri);
      if (jpeg === "unreadable" || jobId === null) continue;
      if (jpeg === "diskFull") return reportNotAdded(t("errors.diskFull"));
      const outcome = await runAction(addPhoto({ id, jobId, openingId, jpeg, takenAt }));
      if (!outcome.ok) return reportNotAdded(describeFailure(outcome.failure, localizer));
      await dequeuePhotos([photo]);
      addedCount += 1;
    }
    const unreadableCount = photos.length - addedCount;
    if (unreadableCount > 0) toast(t("photos.unreadable", { count: unreadableCount }), "danger");
    else if (addedCount > 0) toast(t("photos.added", { count: addedCount }));
  };

  const importPhotos = async (photos: ReadonlyArray<QueuedPhoto>): Promise<void> => {
    await storePhotos(photos).finally(() => setPendingCount(0));
    // A photo that was not stored leaves the queue only after its failure has been reported.
    await dequeuePhotos(photos);
  };

  return { pendingCount, importPhotos };
}
