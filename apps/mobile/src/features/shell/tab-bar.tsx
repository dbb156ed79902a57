import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { TABS } from "@/features/shell/tab-list";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePalette } from "@/theme/palette";
import { useTypeStyle } from "@/theme/typography";

export function TabBar(): ReactNode {
  const { t } = useLocalizer();
  const { card, hairline, ink, text } = usePalette();
  const { fontFamily } = useTypeStyle("captionStrong");
  return (
    <NativeTabs
      backBehavior="history"
      backgroundColor={card}
      disableTransparentOnScrollEdge
      iconColor={{ default: ink.neutral, selected: text }}
      indicatorColor={hairline}
      labelStyle={{
        default: { color: ink.neutral, fontFamily },
        selected: { color: text, fontFamily },
      }}
      labelVisibilityMode="labeled"
      rippleColor={hairline}
      tintColor={text}
    >
      {TABS.map(({ name, sf, md }) => (
        // Screens pad for the tab bar themselves, from the safe area.
        <NativeTabs.Trigger
          disableAutomaticContentInsets={Platform.OS === "ios"}
          key={name}
          name={name}
        >
          <NativeTabs.Trigger.Icon md={md} sf={sf} />
          <NativeTabs.Trigger.Label>{t(`common.tabs.${name}`)}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
