import { useSegments } from "expo-router";
import { getDefaultHeaderHeight } from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/icon";
import { ToastLayer } from "@/components/ui/layer";
import { Press } from "@/components/ui/press";
import { Text } from "@/components/ui/text";
import { HEADER_HEIGHT } from "@/theme/header-height";
import { usePalette } from "@/theme/palette";
import { COLUMN_WIDTH, radii } from "@/theme/tokens";

type ToastBarProps = {
  readonly message: string;
  readonly isError: boolean;
  /** Limits `message` to two lines at the default text size, which always fit. */
  readonly isCompact: boolean;
  /** Called if `message` does not fit at the user's text size. */
  readonly onOverflow: () => void;
  /** Called for a tap on an error. A tap on a success reaches the header. */
  readonly onExpand: () => void;
};

const IS_IOS = Platform.OS === "ios";
const BAR_HEIGHT = IS_IOS ? 44 : 48;
const BACK_BUTTON_WIDTH = IS_IOS ? 64 : 52;
const MARGIN = 8;

/** The header's title and actions, in window coordinates. The Back button stays uncovered. */
function useBarPosition(): { top: number; left: number; right: number } {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const hasBackButton = useSegments()[0] !== "(tabs)";
  const columnOffset = Math.max(0, (useWindowDimensions().width - COLUMN_WIDTH) / 2);
  return {
    top: IS_IOS
      ? getDefaultHeaderHeight(frame, false, insets.top) - BAR_HEIGHT
      : insets.top + (HEADER_HEIGHT - BAR_HEIGHT) / 2,
    left: columnOffset + insets.left + (hasBackButton ? BACK_BUTTON_WIDTH : MARGIN),
    right: columnOffset + insets.right + MARGIN,
  };
}

/** Lies within the header, which holds no field or figure, and which no sheet or dialog reaches. */
export function ToastBar({
  message,
  isError,
  isCompact,
  onOverflow,
  onExpand,
}: ToastBarProps): ReactNode {
  const { text, ink } = usePalette();
  const position = useBarPosition();
  const [isMeasured, setMeasured] = useState(false);

  const checkHeight = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (Math.round(layout.height) > BAR_HEIGHT) onOverflow();
    setMeasured(true);
  };
  const content = (
    <>
      <Icon name={isError ? "alert" : "tick"} size={16} tone="inverse" />
      <Text
        allowFontScaling={!isCompact}
        numberOfLines={isCompact ? 2 : undefined}
        style={[styles.message, isCompact && styles.compactMessage]}
        tone="inverse"
        variant="label"
      >
        {message}
      </Text>
    </>
  );
  return (
    <ToastLayer>
      <View
        onLayout={checkHeight}
        pointerEvents={isError ? "auto" : "none"}
        role="alert"
        style={[styles.frame, position, { opacity: isMeasured ? 1 : 0 }]}
      >
        {isError ? (
          <Press
            onPress={onExpand}
            style={[styles.bar, { backgroundColor: ink.danger }]}
            testID="error"
          >
            {content}
            {isCompact ? <Icon name="forward" size={16} tone="inverse" /> : null}
          </Press>
        ) : (
          <View style={[styles.bar, { backgroundColor: text }]} testID="toast">
            {content}
          </View>
        )}
      </View>
    </ToastLayer>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: "center",
    borderRadius: radii.card,
    flexDirection: "row",
    gap: 8,
    minHeight: BAR_HEIGHT,
    paddingHorizontal: 12,
  },
  compactMessage: { fontSize: 14, lineHeight: 21 },
  frame: { minHeight: BAR_HEIGHT, position: "absolute" },
  message: { flex: 1 },
});
