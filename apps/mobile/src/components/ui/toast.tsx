import { useEffect, useSyncExternalStore, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/icon";
import { ToastLayer } from "@/components/ui/layer";
import { Text } from "@/components/ui/text";
import { createCell } from "@/lib/cell";
import { usePalette } from "@/theme/palette";
import { GUTTER, radii } from "@/theme/tokens";

type Toast = { readonly message: string; readonly tone: "success" | "danger" };

const SHOWN_MS = { success: 2500, danger: 7000 };
// Clear of the tab bar and of a form's Save button.
const LIFT = 88;

const shown = createCell<Toast | null>(null);

export const toast = (message: string, tone: Toast["tone"] = "success"): void =>
  shown.set({ message, tone });

export function ToastHost(): ReactNode {
  const current = useSyncExternalStore(shown.subscribe, shown.get);
  const { text, ink } = usePalette();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (current === null) return;
    AccessibilityInfo.announceForAccessibility(current.message);
    const timer = setTimeout(() => shown.set(null), SHOWN_MS[current.tone]);
    return () => clearTimeout(timer);
  }, [current]);

  if (current === null) return null;
  const failed = current.tone === "danger";
  return (
    <ToastLayer>
      <KeyboardStickyView style={[styles.place, { bottom: bottom + LIFT }]}>
        <View
          role="alert"
          style={[styles.toast, { backgroundColor: failed ? ink.danger : text }]}
          testID={failed ? "error" : "toast"}
        >
          <Icon name={failed ? "alert" : "tick"} tone="inverse" />
          <Text style={styles.message} tone="inverse" variant="label">
            {current.message}
          </Text>
        </View>
      </KeyboardStickyView>
    </ToastLayer>
  );
}

const styles = StyleSheet.create({
  message: { flexShrink: 1 },
  place: { alignItems: "center", left: GUTTER, position: "absolute", right: GUTTER },
  toast: {
    alignItems: "center",
    borderRadius: radii.card,
    flexDirection: "row",
    gap: 8,
    maxWidth: "100%",
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
});
