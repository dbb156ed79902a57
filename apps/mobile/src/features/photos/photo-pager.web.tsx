import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { PagerOverlay } from "@/features/photos/pager-overlay";
import { PhotoImage } from "@/features/photos/photo-image";
import { useLocalizer } from "@/hooks/use-localizer";
import { palettes, radii } from "@/theme/tokens";

import type { PhotoPagerProps } from "./photo-pager.types";

const TURNS = [
  { name: "previous", icon: "previous", step: -1 },
  { name: "next", icon: "forward", step: 1 },
] as const;

export function PhotoPager({ photos, shown, onShow, ...overlayProps }: PhotoPagerProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <PagerOverlay {...overlayProps}>
      <View style={styles.stage}>
        <PhotoImage key={shown.id} photo={shown} variant="whole" />
        {TURNS.map(({ name, icon, step }) => {
          const neighbour = photos[photos.indexOf(shown) + step];
          return neighbour === undefined ? null : (
            <View key={name} style={[styles.turn, styles[name]]}>
              <IconButton
                icon={icon}
                label={t(`photos.${name}`)}
                onPress={() => onShow?.(neighbour)}
                repeatable
                testID={`action-${name}Photo`}
              />
            </View>
          );
        })}
      </View>
    </PagerOverlay>
  );
}

const styles = StyleSheet.create({
  next: { right: 8 },
  previous: { left: 8 },
  stage: { flex: 1, justifyContent: "center" },
  turn: {
    backgroundColor: palettes.dark.backdrop,
    borderRadius: radii.round,
    position: "absolute",
  },
});
