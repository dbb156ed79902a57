import type { PhotoRow } from "@panetally/persistence/queries/photos";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { useAddresses } from "@/features/photos/use-addresses";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePalette } from "@/theme/palette";
import { radii } from "@/theme/tokens";

type PhotoImageProps = {
  readonly photo: PhotoRow;
  /** Only `whole` is never cropped. */
  readonly variant: "square" | "strip" | "whole";
};

export function PhotoImage({ photo, variant }: PhotoImageProps): ReactNode {
  const { t, format } = useLocalizer();
  const { quiet } = usePalette();
  const [uri] = useAddresses([photo]);
  const whole = variant === "whole";
  return (
    <View
      accessible
      aria-label={photo.caption ?? t("photos.takenAt", { moment: format.moment(photo.takenAt) })}
      role="img"
      style={[styles.frame, styles[variant], !whole && { backgroundColor: quiet }]}
    >
      <Icon name="photo" size={24} tone="neutral" />
      {uri === undefined ? null : (
        <Image
          accessibilityLabel=""
          contentFit={whole ? "contain" : "cover"}
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  square: { aspectRatio: 1, borderRadius: radii.badge },
  strip: { borderRadius: radii.control, height: 128 },
  whole: { flex: 1 },
});
