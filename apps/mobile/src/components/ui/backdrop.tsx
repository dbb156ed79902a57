import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ignoreSecondTap } from "@/lib/double-tap";
import { usePalette } from "@/theme/palette";

/** Not a button: keyboards and screen readers close a layer by its own controls. */
export function Backdrop({ onPress }: { readonly onPress: () => void }): ReactNode {
  const { backdrop } = usePalette();
  return (
    <View
      aria-hidden
      onResponderRelease={ignoreSecondTap(onPress)}
      onStartShouldSetResponder={() => true}
      style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}
    />
  );
}
