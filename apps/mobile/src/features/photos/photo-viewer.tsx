import type { PhotoRow } from "@panetally/persistence/queries/photos";
import { deletePhoto } from "@panetally/services/photos/photos";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button, IconButton } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { Text } from "@/components/ui/text";
import { CaptionSheet } from "@/features/photos/caption-sheet";
import { PhotoImage } from "@/features/photos/photo-image";
import { PhotoPager } from "@/features/photos/photo-pager";
import { usePagerKey } from "@/features/photos/use-pager-key";
import { ViewerBar } from "@/features/photos/viewer-bar";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";
import { GUTTER } from "@/theme/tokens";

import type { PhotoPagerProps } from "./photo-pager.types";

/** On a phone the pager is a native modal that would cover a sheet or a dialog, so it makes way. */
export function PhotoViewer(
  pager: Omit<PhotoPagerProps, "header" | "footer"> & { readonly shown: PhotoRow },
): ReactNode {
  const { photos, shown, onClose } = pager;
  const { t, format } = useLocalizer();
  const write = useWrite();
  const pagerKey = usePagerKey(photos);
  const [task, setTask] = useState<"view" | "caption" | "delete">("view");
  const view = (): void => setTask("view");

  if (task === "caption") return <CaptionSheet onClose={view} photo={shown} />;
  if (task === "delete") {
    return (
      <Dialog
        action={t("common.delete")}
        message={t("common.cannotUndo")}
        onClose={view}
        onConfirm={() =>
          write.run(deletePhoto({ id: shown.id }), { done: t("photos.deleted"), onDone: onClose })
        }
        title={t("photos.deleteTitle")}
        variant="danger"
      >
        <PhotoImage photo={shown} variant="strip" />
      </Dialog>
    );
  }

  const header = (
    <ViewerBar edge="top">
      <View style={styles.header}>
        <IconButton icon="close" label={t("common.close")} onPress={onClose} testID="close" />
        <Text style={styles.moment} variant="label">
          {format.moment(shown.takenAt)}
        </Text>
        <IconButton
          icon="delete"
          label={t("common.delete")}
          onPress={() => setTask("delete")}
          testID="action-delete"
        />
      </View>
    </ViewerBar>
  );
  const footer = (
    <ViewerBar edge="bottom">
      <View style={styles.footer}>
        {shown.caption === null ? null : (
          <Text numberOfLines={6} testID="caption">
            {shown.caption}
          </Text>
        )}
        <Button
          icon="edit"
          label={t(shown.caption === null ? "photos.addCaption" : "photos.editCaption")}
          onPress={() => setTask("caption")}
          testID="action-edit"
        />
      </View>
    </ViewerBar>
  );
  // A photo that arrives meanwhile shifts the later pages, so the pager starts again.
  return <PhotoPager footer={footer} header={header} key={pagerKey} {...pager} />;
}

const styles = StyleSheet.create({
  footer: { gap: 12, padding: GUTTER },
  header: { alignItems: "center", flexDirection: "row", padding: 4 },
  moment: { flex: 1, textAlign: "center" },
});
