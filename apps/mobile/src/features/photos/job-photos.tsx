import type { JobId, JobPhotoId } from "@panetally/contracts/ids";
import { photosOfJob, type PhotoRow } from "@panetally/persistence/queries/photos";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Rows, Section } from "@/components/ui/card";
import { Loaded } from "@/components/ui/loaded";
import { Press } from "@/components/ui/press";
import { Row } from "@/components/ui/row";
import { AddPhotoRow } from "@/features/photos/add-photo-row";
import { PhotoImage } from "@/features/photos/photo-image";
import { PhotoViewer } from "@/features/photos/photo-viewer";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedRead } from "@/hooks/use-read";

export function JobPhotos({ jobId }: { readonly jobId: JobId }): ReactNode {
  const { t } = useLocalizer();
  const reading = usePagedRead(photosOfJob, { jobId });
  const [shownId, setShownId] = useState<JobPhotoId | null>(null);
  const photos = reading.data ?? [];
  const shown = photos.find(({ id }) => id === shownId);

  const show = (photo: PhotoRow): void => {
    setShownId(photo.id);
    if (photo === photos.at(-1)) reading.loadMore();
  };

  return (
    <Section title={t("photos.title")}>
      <Loaded reading={reading}>
        {() => (
          <Rows>
            {photos.length === 0 ? null : (
              <View style={styles.grid}>
                {photos.map((photo) => (
                  <Press
                    key={photo.id}
                    onPress={() => show(photo)}
                    style={styles.cell}
                    testID="photo"
                  >
                    <PhotoImage photo={photo} variant="square" />
                  </Press>
                ))}
              </View>
            )}
            {reading.hasMore ? (
              <Row
                icon="down"
                onPress={reading.loadMore}
                title={t("common.showMore")}
                variant="action"
              />
            ) : null}
            <AddPhotoRow jobId={jobId} />
          </Rows>
        )}
      </Loaded>
      {shown ? (
        <PhotoViewer onClose={() => setShownId(null)} onShow={show} photos={photos} shown={shown} />
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  cell: { padding: 2, width: "33.33%" },
  grid: { flexDirection: "row", flexWrap: "wrap", padding: 6 },
});
