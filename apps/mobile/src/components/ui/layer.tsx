import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { BackHandler, StyleSheet, TextInput, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

export type LayerProps = {
  readonly label: string;
  readonly covered: boolean;
  readonly onDismiss: () => void;
  readonly children: ReactNode;
};

export function Layer({ label, covered, onDismiss, children }: LayerProps): ReactNode {
  const [fieldBehind] = useState(() => TextInput.State.currentlyFocusedInput());
  useEffect(() => TextInput.State.blurTextInput(fieldBehind), [fieldBehind]);

  // Subscribed once, so that the newest layer hears the back button first.
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View
      aria-hidden={covered}
      aria-label={label}
      aria-modal={!covered}
      entering={FadeIn.duration(120)}
      exiting={FadeOut.duration(120)}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Animated.View>
  );
}

/** Above every other layer, and never in the way of a tap. */
export function ToastLayer({ children }: Pick<LayerProps, "children">): ReactNode {
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
