import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Overlay } from "@/components/ui/overlay";
import { useLocalizer } from "@/hooks/use-localizer";
import { PaletteContext } from "@/theme/palette";
import { palettes } from "@/theme/tokens";

import type { PhotoPagerProps } from "./photo-pager.types";

type PagerOverlayProps = Pick<PhotoPagerProps, "header" | "footer" | "onClose"> & {
  readonly children: ReactNode;
};

/** Fills the window, and is dark in both themes. */
export function PagerOverlay({ header, footer, onClose, children }: PagerOverlayProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <Overlay label={t("photos.title")} onDismiss={onClose}>
      <PaletteContext value={palettes.dark}>
        <View style={styles.pager}>
          {header}
          {children}
          {footer}
        </View>
      </PaletteContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({ pager: { backgroundColor: palettes.dark.screen, flex: 1 } });
