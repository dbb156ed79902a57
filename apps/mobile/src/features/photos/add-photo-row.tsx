import type { JobId, OpeningId } from "@panetally/contracts/ids";
import type { ReactNode } from "react";

import { Row } from "@/components/ui/row";
import { Spinner } from "@/components/ui/spinner";
import { PhotoSourceRow } from "@/features/photos/photo-source-row";
import { usePhotoIntake } from "@/features/photos/use-photo-intake";
import { useLocalizer } from "@/hooks/use-localizer";

/** With `openingId`, the photos of that opening. They are the job's photos too. */
export type PhotoOwner = { readonly jobId: JobId; readonly openingId?: OpeningId };

export function AddPhotoRow(owner: PhotoOwner): ReactNode {
  const { t } = useLocalizer();
  const { pendingCount, importPhotos } = usePhotoIntake();
  if (pendingCount > 0) {
    const title = t("photos.adding", { count: pendingCount });
    return <Row icon="camera" mark={<Spinner />} role="status" title={title} tone="neutral" />;
  }
  return <PhotoSourceRow {...owner} onPicked={importPhotos} title={t("photos.add")} />;
}
