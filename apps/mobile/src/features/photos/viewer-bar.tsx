import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PaletteContext } from "@/theme/palette";
import { COLUMN_WIDTH, palettes } from "@/theme/tokens";

type ViewerBarProps = { readonly edge: "top" | "bottom"; readonly children: ReactNode };

/** Controls at one edge of a full-screen photo, dark in both themes. */
export function ViewerBar({ edge, children }: ViewerBarProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, edge === "top" ? { paddingTop: top } : { paddingBottom: bottom }]}>
      <View style={styles.column}>
        <PaletteContext value={palettes.dark}>{children}</PaletteContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "center", backgroundColor: palettes.dark.screen },
  column: { maxWidth: COLUMN_WIDTH, width: "100%" },
});
