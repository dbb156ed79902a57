import { useState, type ReactNode, type Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { acceptEveryTap, ignoreSecondTap } from "@/lib/double-tap";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type PressProps = Omit<PressableProps, "style" | "children"> & {
  readonly children: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
  readonly ref?: Ref<View>;
  /** Calls `onPress` for both taps of a double tap. For Back, steppers and toggles. */
  readonly repeatable?: boolean;
};

/** Base of all tappable controls. Scales down while pressed, or dims if reduced motion is enabled. */
export function Press({ style, onPress, repeatable = false, ...props }: PressProps): ReactNode {
  const [pressed, setPressed] = useState(false);
  const reducedMotion = useReducedMotion();
  const guardTaps = repeatable ? acceptEveryTap : ignoreSecondTap;
  return (
    <AnimatedPressable
      onPress={onPress && guardTaps(onPress)}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      role="button"
      style={[
        style,
        {
          opacity: props.disabled || (pressed && reducedMotion) ? 0.55 : 1,
          transform: [{ scale: pressed && !reducedMotion ? 0.97 : 1 }],
          transitionDuration: 120,
          transitionProperty: "transform",
        },
      ]}
      {...props}
    />
  );
}
