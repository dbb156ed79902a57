import type { ReactNode } from "react";
import { Pressable, StyleSheet, type ViewStyle } from "react-native";

import { pressMotion } from "@/theme/tokens";

import type { PressFeedbackProps } from "./press-feedback";

export type { PressFeedbackProps };

const getPressedStyle = (): ViewStyle =>
  matchMedia("(prefers-reduced-motion: reduce)").matches ? styles.dimmed : styles.scaled;

/** A CSS transition replaces the native animation driver, which a browser lacks. */
export function PressFeedback({ style, ...props }: PressFeedbackProps): ReactNode {
  return (
    <Pressable
      style={({ pressed }) => [
        style,
        styles.transition,
        pressed && getPressedStyle(),
        props.disabled && styles.dimmed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: pressMotion.opacity },
  scaled: { transform: [{ scale: pressMotion.scale }] },
  transition: {
    transitionDuration: `${pressMotion.durationMs}ms`,
    transitionProperty: "transform",
  } as ViewStyle,
});
