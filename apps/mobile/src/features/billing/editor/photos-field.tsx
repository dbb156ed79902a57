import { MAX_DOCUMENT_PHOTOS } from "@panetally/contracts/documents/constants";
import type { DocumentPhoto } from "@panetally/contracts/documents/extras";
import { backupState } from "@panetally/persistence/queries/backup";
import { photosOfJob } from "@panetally/persistence/queries/photos";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FieldFrame } from "@/components/form/field-frame";
import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Press } from "@/components/ui/press";
import { PhotoImage } from "@/features/photos/photo-image";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useQuery } from "@/hooks/use-query";
import { toast } from "@/lib/toast-queue";
import { usePalette } from "@/theme/palette";
import { radii } from "@/theme/tokens";

type PhotosFieldProps = {
  readonly field: Field<ReadonlyArray<DocumentPhoto>>;
  readonly jobId: string | undefined;
};

// The editor draws no more than this until it is asked to.
const PAGE_SIZE = 12;

/** The job's photos, to tick for the document's last page. */
export function PhotosField({ field, jobId = "" }: PhotosFieldProps): ReactNode {
  const { t, format } = useLocalizer();
  const { text } = usePalette();
  const chosen = useValue(field);
  const { data: jobPhotos = [], loadMore } = usePagedQuery(photosOfJob, { jobId });
  const directory = useQuery(backupState, null).data?.photoFolder;
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (directory === undefined) return null;

  const shownPhotos = jobPhotos.slice(0, shownCount);
  // An issued document keeps a photo that its job has lost.
  const photos = [
    ...chosen.filter(({ fileName }) => !shownPhotos.some((photo) => photo.fileName === fileName)),
    ...shownPhotos,
  ];

  const toggle = ({ fileName, caption }: DocumentPhoto): void => {
    const others = chosen.filter((photo) => photo.fileName !== fileName);
    if (others.length < chosen.length) field.set(others);
    else if (chosen.length < MAX_DOCUMENT_PHOTOS) field.set([...chosen, { fileName, caption }]);
    else toast(t("errors.field.tooMany", { limit: format.count(MAX_DOCUMENT_PHOTOS) }), "danger");
  };

  const showMore = (): void => {
    setShownCount(shownCount + PAGE_SIZE);
    loadMore();
  };

  return (
    <FieldFrame
      below={
        jobPhotos.length > shownCount ? (
          <Button label={t("common.showMore")} onPress={showMore} variant="plain" />
        ) : null
      }
      field={field}
      hint={t(photos.length === 0 ? "billing.editor.noPhotos" : "billing.editor.photosHint")}
      label={t("photos.title")}
    >
      <View style={styles.grid}>
        {photos.map((photo, index) => {
          const position = chosen.findIndex(({ fileName }) => fileName === photo.fileName) + 1;
          const label =
            photo.caption ??
            t("common.labelled", { label: t("photos.title"), value: format.count(index + 1) });
          return (
            <Press
              aria-checked={position > 0}
              aria-label={label}
              key={photo.fileName}
              onPress={() => toggle(photo)}
              repeatable
              role="checkbox"
              style={[styles.cell, position > 0 && { borderColor: text }]}
              testID="option-photo"
            >
              <PhotoImage
                photo={{ id: photo.fileName, fileName: photo.fileName, directory, label }}
                variant="square"
              />
              {position > 0 ? <Badge label={format.count(position)} /> : null}
            </Press>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cell: {
    borderColor: "transparent",
    borderRadius: radii.control,
    borderWidth: 2,
    gap: 2,
    padding: 2,
    width: "33.33%",
  },
  grid: { alignItems: "flex-start", flexDirection: "row", flexWrap: "wrap" },
});
