import { photosOfJob } from "@panetally/persistence/queries/photos";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Section } from "@/components/ui/card";
import { PagedRows } from "@/components/ui/paged-rows";
import { Press } from "@/components/ui/press";
import { AddPhotoRow, type PhotoOwner } from "@/features/photos/add-photo-row";
import { PhotoImage } from "@/features/photos/photo-image";
import { PhotoViewer } from "@/features/photos/photo-viewer";
import type { ShownPhoto } from "@/features/photos/shown-photo";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";

export function JobPhotos({ jobId, openingId }: PhotoOwner): ReactNode {
  const { t } = useLocalizer();
  const queryResult = usePagedQuery(photosOfJob, { jobId, openingId });
  const [shownId, setShownId] = useState<string | null>(null);
  const photos = queryResult.data ?? [];
  const shown = photos.find(({ id }) => id === shownId);

  const show = (photo: ShownPhoto): void => {
    setShownId(photo.id);
    if (photo === photos.at(-1)) queryResult.loadMore();
  };

  // The whole grid is one row of the card.
  const rows = queryResult.data?.length ? [{ id: jobId }] : queryResult.data;
  const grid = (
    <View style={styles.grid}>
      {photos.map((photo) => (
        <Press key={photo.id} onPress={() => show(photo)} style={styles.cell} testID="photo">
          <PhotoImage photo={photo} variant="square" />
        </Press>
      ))}
    </View>
  );

  return (
    <Section title={t("photos.title")}>
      <PagedRows<{ id: string }>
        queryResult={{ ...queryResult, data: rows }}
        renderRow={() => grid}
      >
        <AddPhotoRow jobId={jobId} openingId={openingId} />
      </PagedRows>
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
