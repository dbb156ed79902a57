import type { JobId, OpeningId } from "@panetally/contracts/ids";
import { useState, type ReactNode } from "react";
import { Linking } from "react-native";

import { confirm } from "@/components/ui/dialog";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import type { PhotoSource, QueuedPhoto } from "@/lib/photo-journal";
import { pickPhotos } from "@/lib/pick-photos";
import { toast } from "@/lib/toast-queue";

const SOURCES = [
  { source: "camera", icon: "camera" },
  { source: "gallery", icon: "photo" },
] as const;

type PhotoSourceRowProps = {
  readonly title: string;
  /** Null for a receipt or a logo, of which one is picked. */
  readonly jobId: JobId | null;
  readonly openingId?: OpeningId;
  readonly isForBusiness?: boolean;
  readonly onPicked: (photos: ReadonlyArray<QueuedPhoto>) => Promise<void>;
};

/** A row that offers the camera and the gallery, and explains why either gave no photo. */
export function PhotoSourceRow({ title, onPicked, ...target }: PhotoSourceRowProps): ReactNode {
  const { t } = useLocalizer();
  const [isChoosing, setIsChoosing] = useState(false);

  const pickFrom = async (source: PhotoSource): Promise<void> => {
    setIsChoosing(false);
    const picked = await pickPhotos(source, target);
    if (picked === "diskFull") return toast(t("errors.diskFull"), "danger");
    if (picked === "failed") return toast(t(`photos.failed.${source}`), "danger");
    if (picked !== "denied") return onPicked(picked);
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

  return (
    <>
      <Row
        icon="camera"
        onPress={() => setIsChoosing(true)}
        testID="action-addPhoto"
        title={title}
        variant="action"
      />
      {isChoosing ? (
        <Sheet onClose={() => setIsChoosing(false)} title={title} variant="rows">
          {SOURCES.map(({ source, icon }) => (
            <Row
              icon={icon}
              key={source}
              onPress={() => void pickFrom(source)}
              testID={`option-${source}`}
              title={t(`photos.source.${source}`)}
            />
          ))}
        </Sheet>
      ) : null}
    </>
  );
}
