import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLocalizer } from "@/hooks/use-localizer";
import { usePalette } from "@/theme/palette";
import { COLUMN_WIDTH, GUTTER } from "@/theme/tokens";

import { IconButton } from "./button";
import { Text } from "./text";

type FullScreenProps = {
  readonly title: string;
  readonly onClose: () => void;
  /** Stays at the bottom. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
};

/** The content of an `Overlay` that fills the window. Close stands where Back does, which a toast leaves free. */
export function FullScreen({ title, onClose, footer, children }: FullScreenProps): ReactNode {
  const { t } = useLocalizer();
  const { screen, hairline } = usePalette();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.window,
        {
          backgroundColor: screen,
          paddingBottom: bottom,
          paddingLeft: left,
          paddingRight: right,
          paddingTop: top,
        },
      ]}
    >
      <View style={styles.column}>
        <View style={[styles.head, { borderColor: hairline }]}>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} testID="close" />
          <Text aria-level={2} role="heading" style={styles.fill} variant="heading">
            {title}
          </Text>
        </View>
        <View style={styles.fill}>{children}</View>
        {footer ? <View style={[styles.footer, { borderColor: hairline }]}>{footer}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, maxWidth: COLUMN_WIDTH, width: "100%" },
  fill: { flex: 1 },
  footer: { borderTopWidth: 1, gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
  head: {
    alignItems: "center",
    borderBottomWidth: 1,
    flexDirection: "row",
    paddingEnd: GUTTER,
    paddingStart: 4,
    paddingVertical: 6,
  },
  window: { alignItems: "center", flex: 1 },
});
