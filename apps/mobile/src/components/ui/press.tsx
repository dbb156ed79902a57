import { useState, type ReactNode, type Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type PressProps = Omit<PressableProps, "style" | "children"> & {
  readonly children: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
  readonly ref?: Ref<View>;
};

/** Anything tappable. It shrinks under the thumb, or dims where motion is reduced. */
export function Press({ style, ...props }: PressProps): ReactNode {
  const [pressed, setPressed] = useState(false);
  const still = useReducedMotion();
  return (
    <AnimatedPressable
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      role="button"
      style={[
        style,
        {
          opacity: props.disabled || (pressed && still) ? 0.55 : 1,
          transform: [{ scale: pressed && !still ? 0.97 : 1 }],
          transitionDuration: 120,
          transitionProperty: "transform",
        },
      ]}
      {...props}
    />
  );
}
