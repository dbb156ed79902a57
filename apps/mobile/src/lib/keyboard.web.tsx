// The keyboard controller receives no events in a browser, so plain views replace its components.
import type { ComponentProps, PropsWithChildren, ReactNode, Ref } from "react";
import { ScrollView, View, type ScrollViewProps } from "react-native";

import type * as Phone from "./keyboard";

export type KeyboardAwareScrollViewRef = ScrollView;

type KeyboardAwareScrollViewProps = ScrollViewProps & {
  readonly bottomOffset: number;
  readonly ref?: Ref<ScrollView>;
};

export const KeyboardProvider = ({ children }: PropsWithChildren): ReactNode => children;

export function KeyboardAwareScrollView({
  bottomOffset: _,
  ...props
}: KeyboardAwareScrollViewProps): ReactNode {
  return <ScrollView {...props} />;
}

export function KeyboardStickyView({
  offset: _,
  ...props
}: ComponentProps<typeof Phone.KeyboardStickyView>): ReactNode {
  return <View {...props} />;
}

export const useKeyboardHeight: typeof Phone.useKeyboardHeight = () => 0;
