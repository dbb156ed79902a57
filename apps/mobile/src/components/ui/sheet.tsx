import BottomSheet from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { Backdrop } from "@/components/ui/backdrop";
import { IconButton } from "@/components/ui/button";
import { Overlay } from "@/components/ui/overlay";
import { SheetScroller } from "@/components/ui/sheet-scroller";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { KeyboardStickyView, useKeyboardHeight } from "@/lib/keyboard";
import { HEADER_HEIGHT } from "@/theme/header-height";
import { usePalette } from "@/theme/palette";
import { COLUMN_WIDTH, GUTTER, radii } from "@/theme/tokens";

export type SheetProps = {
  readonly title: string;
  readonly onClose: () => void;
  /** `padded` and `rows` are as tall as their content. `list` is tall, and its child scrolls itself. */
  readonly variant?: "padded" | "rows" | "list";
  /** Off while closing has to be asked about first. */
  readonly swipeToClose?: boolean;
  readonly children: ReactNode;
};

const SLIDE = { duration: 200, easing: Easing.out(Easing.cubic) };

function Panel({
  title,
  onClose,
  variant = "padded",
  swipeToClose = true,
  children,
}: SheetProps): ReactNode {
  const { t } = useLocalizer();
  const { card, outline } = usePalette();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const { width } = useWindowDimensions();
  // The library's own keyboard handling misses a keyboard that was up before the sheet opened.
  const keyboard = useKeyboardHeight();
  const room = keyboard > bottom ? height - top - HEADER_HEIGHT - (keyboard - bottom) : undefined;
  const maxWidth = Math.min(COLUMN_WIDTH, width - 2 * Math.max(left, right));
  const tall = variant === "list";
  const head = (
    <View style={styles.head}>
      <Text aria-level={2} role="heading" style={styles.fill} variant="heading">
        {title}
      </Text>
      <IconButton
        icon="close"
        label={t("common.close")}
        onPress={onClose}
        testID="close"
        tone="neutral"
      />
    </View>
  );
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      pointerEvents="box-none"
      style={[styles.column, { maxWidth }]}
    >
      <BottomSheet
        accessibilityLabel={null}
        accessibilityRole={null}
        accessible={false}
        animationConfigs={SLIDE}
        backgroundComponent={null}
        // Unclipped, since a browser scrolls a clipped sheet towards whatever takes the focus.
        detached
        enableOverDrag={false}
        enableContentPanningGesture={false}
        enableDynamicSizing={!tall}
        enablePanDownToClose={swipeToClose}
        handleComponent={() => (
          <View style={styles.handle} testID="sheet-handle">
            <View style={[styles.grip, { backgroundColor: outline }]} />
          </View>
        )}
        maxDynamicContentSize={room}
        onClose={onClose}
        snapPoints={tall ? [room ?? "100%"] : undefined}
        style={[styles.sheet, { backgroundColor: card }]}
        topInset={top + HEADER_HEIGHT}
      >
        {tall ? (
          <View style={styles.fill}>
            {head}
            {children}
          </View>
        ) : (
          <SheetScroller typing={room !== undefined}>
            {head}
            <View
              style={[variant === "padded" && styles.padded, { paddingBottom: bottom + GUTTER }]}
            >
              {children}
            </View>
          </SheetScroller>
        )}
      </BottomSheet>
    </KeyboardStickyView>
  );
}

/** Open for as long as it is mounted. The panel takes its insets from the window, not from a tab. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Overlay label={props.title} onDismiss={props.onClose}>
      <Backdrop onPress={props.onClose} />
      <Panel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: "center",
    flex: 1,
    width: "100%",
  },
  fill: { flex: 1 },
  grip: { borderRadius: radii.round, height: 4, opacity: 0.5, width: 36 },
  handle: { alignItems: "center", paddingVertical: 8 },
  head: {
    alignItems: "center",
    flexDirection: "row",
    paddingBottom: 8,
    paddingEnd: 4,
    paddingStart: GUTTER,
  },
  padded: { gap: 16, paddingHorizontal: GUTTER },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
});
