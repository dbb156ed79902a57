import { useState, type ReactNode } from "react";
import {
  AccessibilityInfo,
  Animated,
  Pressable,
  useAnimatedValue,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { pressMotion } from "@/theme/tokens";

// Not Reanimated, which processes a component's styles on every render of every list row.
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type PressFeedbackProps = Omit<PressableProps, "style" | "children"> & {
  readonly children: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
};

/** Scales down while pressed, or dims if reduced motion is enabled. */
export function PressFeedback({ style, ...props }: PressFeedbackProps): ReactNode {
  const scale = useAnimatedValue(1);
  const [isDimmed, setIsDimmed] = useState(false);

  const showFeedback = async (isPressed: boolean): Promise<void> => {
    const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
    setIsDimmed(isPressed && isMotionReduced);
    Animated.timing(scale, {
      duration: pressMotion.durationMs,
      toValue: isPressed && !isMotionReduced ? pressMotion.scale : 1,
      useNativeDriver: true,
    }).start();
  };

  const opacity = props.disabled || isDimmed ? pressMotion.opacity : 1;
  return (
    <AnimatedPressable
      onPressIn={() => void showFeedback(true)}
      onPressOut={() => void showFeedback(false)}
      style={[style, { opacity, transform: [{ scale }] }]}
      {...props}
    />
  );
}
