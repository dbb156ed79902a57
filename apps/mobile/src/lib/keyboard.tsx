import { useKeyboardState } from "react-native-keyboard-controller";

export {
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

export const useKeyboardHeight = (): number => useKeyboardState((state) => state.height);
