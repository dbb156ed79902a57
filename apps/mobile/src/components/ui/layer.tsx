import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { BackHandler, Keyboard, StyleSheet, TextInput, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

export type LayerProps = {
  readonly label: string;
  /** True for every layer except the topmost visible one. */
  readonly covered: boolean;
  readonly hidden: boolean;
  readonly onDismiss: () => void;
  readonly children: ReactNode;
};

export function Layer({ label, covered, hidden, onDismiss, children }: LayerProps): ReactNode {
  const [fieldBehind] = useState(() => TextInput.State.currentlyFocusedInput());
  useEffect(() => TextInput.State.blurTextInput(fieldBehind), [fieldBehind]);

  useEffect(() => {
    if (hidden) Keyboard.dismiss();
  }, [hidden]);

  // Subscribed only when shown, so that the newest layer receives `hardwareBackPress` first.
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (hidden) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [hidden]);

  return (
    <Animated.View
      aria-hidden={covered}
      aria-label={label}
      aria-modal={!covered}
      entering={FadeIn.duration(120)}
      exiting={FadeOut.duration(120)}
      onAccessibilityEscape={onDismiss}
      pointerEvents={hidden ? "none" : "auto"}
      style={StyleSheet.absoluteFill}
    >
      {/* Opacity keeps the layout that a sheet's position depends on. `display: none` would not. */}
      <View collapsable={false} style={[StyleSheet.absoluteFill, { opacity: hidden ? 0 : 1 }]}>
        {children}
      </View>
    </Animated.View>
  );
}

/** Above every other layer. Only its children can take a tap. */
export function ToastLayer({ children }: Pick<LayerProps, "children">): ReactNode {
  return (
    <View pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
