import { describeFailure } from "@panetally/i18n/failure-text";
import { addPhoto } from "@panetally/services/photos/photos";
import { useState } from "react";

import { toast } from "@/components/ui/toast";
import { useBooks } from "@/hooks/use-books";
import { useLocalizer } from "@/hooks/use-localizer";
import { encodePhoto } from "@/lib/encode-photo";
import type { PickedPhotos } from "@/lib/pick-photos";

type PhotoIntake = {
  /** How many picked photos have yet to be stored. */
  readonly waiting: number;
  readonly takeIn: (picked: PickedPhotos) => Promise<void>;
};

/** Stores photos one at a time, so that a large batch needs no more memory than one photo. */
export function usePhotoIntake(): PhotoIntake {
  const { perform } = useBooks();
  const localizer = useLocalizer();
  const { t } = localizer;
  const [waiting, setWaiting] = useState(0);

  const storeAll = async ({ jobId, uris }: PickedPhotos): Promise<void> => {
    let added = 0;
    for (const [index, uri] of uris.entries()) {
      setWaiting(uris.length - index);
      const jpeg = await encodePhoto(uri).catch(() => null);
      if (jpeg === null) continue;
      const outcome = await perform(addPhoto({ jobId, jpeg }));
      if (!outcome.ok) {
        const reason = describeFailure(outcome.failure, localizer);
        return toast(t("photos.notAdded", { count: uris.length - added, reason }), "danger");
      }
      added += 1;
    }
    const unreadable = uris.length - added;
    if (unreadable > 0) toast(t("photos.unreadable", { count: unreadable }), "danger");
    else if (added > 0) toast(t("photos.added", { count: added }));
  };

  return { waiting, takeIn: (picked) => storeAll(picked).finally(() => setWaiting(0)) };
}
