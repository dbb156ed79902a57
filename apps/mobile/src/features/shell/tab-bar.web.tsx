import { useIsFocused } from "expo-router";
import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/icon";
import { Press } from "@/components/ui/press";
import { Text } from "@/components/ui/text";
import { TABS } from "@/features/shell/tab-list";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePalette } from "@/theme/palette";
import { minimum, radii } from "@/theme/tokens";

function Bar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useLocalizer();
  const { card, hairline } = usePalette();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: card, borderColor: hairline, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ name, icon }, index) => {
        const chosen = state.index === index;
        const tone = chosen ? "default" : "neutral";
        return (
          <Press
            aria-selected={chosen}
            key={name}
            onPress={() => navigation.navigate(name)}
            role="tab"
            style={styles.tab}
            testID={`tab-${name}`}
          >
            <View style={[styles.pill, chosen && { backgroundColor: hairline }]}>
              <Icon name={icon} size={24} tone={tone} />
            </View>
            <Text tone={tone} variant="captionStrong">
              {t(`common.tabs.${name}`)}
            </Text>
          </Press>
        );
      })}
    </View>
  );
}

/** A tab that is behind stays mounted, and must not take the keyboard's focus. */
function Scene({ children }: { readonly children: ReactNode }): ReactNode {
  // The tab bar already covers the bottom inset.
  const insets = { ...useSafeAreaInsets(), bottom: 0 };
  return (
    <View style={[styles.scene, !useIsFocused() && styles.behind]}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

export function TabBar(): ReactNode {
  return (
    <Tabs
      backBehavior="fullHistory"
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <Bar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, flexDirection: "row", flexWrap: "wrap" },
  behind: { display: "none" },
  pill: { borderRadius: radii.round, paddingHorizontal: 12, paddingVertical: 2 },
  scene: { flex: 1 },
  tab: {
    alignItems: "center",
    flexGrow: 1,
    gap: 2,
    minWidth: minimum.touch,
    paddingHorizontal: 2,
    paddingVertical: 8,
  },
});
