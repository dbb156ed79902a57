import type { JobId } from "@panetally/contracts/ids";
import type { ReactNode } from "react";

import { Row } from "@/components/ui/row";
import { Spinner } from "@/components/ui/spinner";
import { PhotoSourceRow } from "@/features/photos/photo-source-row";
import { usePhotoIntake } from "@/features/photos/use-photo-intake";
import { useLocalizer } from "@/hooks/use-localizer";

export function AddPhotoRow({ jobId }: { readonly jobId: JobId }): ReactNode {
  const { t } = useLocalizer();
  const { pendingCount, importPhotos } = usePhotoIntake();
  if (pendingCount > 0) {
    const title = t("photos.adding", { count: pendingCount });
    return <Row icon="camera" mark={<Spinner />} role="status" title={title} tone="neutral" />;
  }
  return <PhotoSourceRow jobId={jobId} onPicked={importPhotos} title={t("photos.add")} />;
}
