import type { JobId } from "@panetally/contracts/ids";
import { useState, type ReactNode } from "react";
import { Linking } from "react-native";

import { confirm } from "@/components/ui/dialog";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { Spinner } from "@/components/ui/spinner";
import { usePhotoIntake } from "@/features/photos/use-photo-intake";
import { useLocalizer } from "@/hooks/use-localizer";
import type { PhotoSource } from "@/lib/photo-journal";
import { pickPhotos } from "@/lib/pick-photos";
import { toast } from "@/lib/toast-queue";

const SOURCES = [
  { source: "camera", icon: "camera" },
  { source: "gallery", icon: "photo" },
] as const;

export function AddPhotoRow({ jobId }: { readonly jobId: JobId }): ReactNode {
  const { t } = useLocalizer();
  const { pendingCount, importPhotos } = usePhotoIntake();
  const [choosing, setChoosing] = useState(false);

  const addFrom = async (source: PhotoSource): Promise<void> => {
    setChoosing(false);
    const picked = await pickPhotos(source, jobId);
    if (picked === "diskFull") return toast(t("errors.diskFull"), "danger");
    if (picked === "failed") return toast(t(`photos.failed.${source}`), "danger");
    if (picked !== "denied") return importPhotos(picked);
    confirm(
      {
        title: t("photos.deniedTitle"),
        message: t("photos.deniedMessage"),
        action: t("photos.openSettings"),
        dismiss: t("common.notNow"),
      },
      () => void Linking.openSettings(),
    );
  };

  if (pendingCount > 0) {
    const title = t("photos.adding", { count: pendingCount });
    return <Row icon="camera" mark={<Spinner />} role="status" title={title} tone="neutral" />;
  }
  return (
    <>
      <Row
        icon="camera"
        onPress={() => setChoosing(true)}
        testID="action-addPhoto"
        title={t("photos.add")}
        variant="action"
      />
      {choosing ? (
        <Sheet onClose={() => setChoosing(false)} title={t("photos.add")} variant="rows">
          {SOURCES.map(({ source, icon }) => (
            <Row
              icon={icon}
              key={source}
              onPress={() => void addFrom(source)}
              testID={`option-${source}`}
              title={t(`photos.source.${source}`)}
            />
          ))}
        </Sheet>
      ) : null}
    </>
  );
}
