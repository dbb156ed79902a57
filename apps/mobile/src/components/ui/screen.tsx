import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER } from "@/theme/tokens";

export type HeaderProps = {
  readonly title: string;
  /** Icon buttons at the header's end. */
  readonly actions?: ReactNode;
};

export function Header({ title, actions }: HeaderProps): ReactNode {
  const headerRight = actions ? () => <View style={styles.actions}>{actions}</View> : undefined;
  return <Stack.Screen options={{ title, headerRight }} />;
}

/** A scrolling page under the native header. */
export function Screen({
  children,
  ...header
}: HeaderProps & { readonly children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <Header {...header} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: bottom + 32 }]}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", paddingHorizontal: 4 },
  content: { gap: 24, paddingHorizontal: GUTTER, paddingTop: 8 },
});
