import { useEffect, useState, type ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { Button, IconButton } from "@/components/ui/button";
import { Rows } from "@/components/ui/card";
import { Column, Inline } from "@/components/ui/layout";
import { Press } from "@/components/ui/press";
import { Text } from "@/components/ui/text";
import { ProgressDialog } from "@/features/backup/progress-dialog";
import { PhotoImage } from "@/features/photos/photo-image";
import { PhotoPager } from "@/features/photos/photo-pager";
import { PhotoSourceRow } from "@/features/photos/photo-source-row";
import type { ShownPhoto } from "@/features/photos/shown-photo";
import { ViewerBar } from "@/features/photos/viewer-bar";
import { useLocalizer } from "@/hooks/use-localizer";
import { dequeuePhotos, type QueuedPhoto } from "@/lib/photo-journal";
import { toast } from "@/lib/toast-queue";
import { tryEncodePhoto } from "@/lib/try-encode-photo";

/** `getJpeg` is for a photo that is not saved yet. As a function, it keeps the bytes out of the form's comparisons. */
export type Receipt = ShownPhoto & { readonly getJpeg?: () => Uint8Array };

function ReceiptViewer({
  receipt,
  onClose,
}: {
  readonly receipt: Receipt;
  readonly onClose: () => void;
}): ReactNode {
  const { t } = useLocalizer();
  const header = (
    <ViewerBar edge="top">
      <Inline>
        <IconButton icon="close" label={t("common.close")} onPress={onClose} testID="close" />
        <Text variant="label">{t("expenses.receipt.title")}</Text>
      </Inline>
    </ViewerBar>
  );
  return (
    <PhotoPager
      footer={null}
      header={header}
      onClose={onClose}
      photos={[receipt]}
      shown={receipt}
    />
  );
}

export function ReceiptField({ field }: { readonly field: Field<Receipt | null> }): ReactNode {
  const { t } = useLocalizer();
  const receipt = useValue(field);
  const [pickedPhotos, setPickedPhotos] = useState<ReadonlyArray<QueuedPhoto>>([]);
  const [isEncoding, setIsEncoding] = useState(false);
  const [isViewing, setIsViewing] = useState(false);

  // The preview is drawn from the picker's file, which is deleted once it leaves the queue.
  useEffect(
    () => () => {
      if (pickedPhotos.length > 0) void dequeuePhotos(pickedPhotos);
    },
    [pickedPhotos],
  );

  const attachPhoto = async (photos: ReadonlyArray<QueuedPhoto>): Promise<void> => {
    setPickedPhotos(photos);
    const [photo] = photos;
    if (photo === undefined) return;

    setIsEncoding(true);
    const jpeg = await tryEncodePhoto(photo.uri);
    setIsEncoding(false);
    if (jpeg === "diskFull") toast(t("errors.diskFull"), "danger");
    else if (jpeg === "unreadable") toast(t("photos.unreadable", { count: 1 }), "danger");
    else
      field.set({
        id: photo.id,
        uri: photo.uri,
        label: t("expenses.receipt.title"),
        getJpeg: () => jpeg,
      });
  };

  if (receipt === null) {
    return (
      <>
        <Rows>
          <PhotoSourceRow jobId={null} onPicked={attachPhoto} title={t("expenses.receipt.add")} />
        </Rows>
        {/* It covers Save, which would otherwise store the expense without its receipt. */}
        {isEncoding ? <ProgressDialog work="addingPhoto" /> : null}
      </>
    );
  }
  return (
    <Column>
      <Press onPress={() => setIsViewing(true)} testID="photo">
        <PhotoImage photo={receipt} variant="strip" />
      </Press>
      <Button
        icon="close"
        label={t("expenses.receipt.remove")}
        onPress={() => field.set(null)}
        testID="action-removeReceipt"
      />
      {isViewing ? <ReceiptViewer onClose={() => setIsViewing(false)} receipt={receipt} /> : null}
    </Column>
  );
}
