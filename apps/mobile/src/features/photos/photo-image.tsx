import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import type { ShownPhoto } from "@/features/photos/shown-photo";
import { useAddresses } from "@/features/photos/use-addresses";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePalette } from "@/theme/palette";
import { radii } from "@/theme/tokens";

type PhotoImageProps = {
  readonly photo: ShownPhoto;
  /** Only `whole` is never cropped. */
  readonly variant: "square" | "strip" | "whole";
  readonly onLoad?: ImageProps["onLoad"];
};

export function PhotoImage({ photo, variant, onLoad }: PhotoImageProps): ReactNode {
  const { t, format } = useLocalizer();
  const { quiet } = usePalette();
  const [uri] = useAddresses([photo]);
  const whole = variant === "whole";
  return (
    <View
      accessible
      aria-label={
        "label" in photo
          ? photo.label
          : (photo.caption ?? t("photos.takenAt", { moment: format.moment(photo.takenAt) }))
      }
      role="img"
      style={[styles.frame, styles[variant], !whole && { backgroundColor: quiet }]}
    >
      <Icon name="photo" size={24} tone="neutral" />
      {uri === undefined ? null : (
        <Image
          accessibilityLabel=""
          // A whole photo can be zoomed, so it keeps its full resolution.
          allowDownscaling={!whole}
          contentFit={whole ? "contain" : "cover"}
          onLoad={onLoad}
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
