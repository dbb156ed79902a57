import { usePathname, type NativeStackHeaderProps } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { TABS } from "@/features/shell/tab-list";
import { useLocalizer } from "@/hooks/use-localizer";
import { goBack } from "@/lib/go-back";
import { HEADER_HEIGHT } from "@/theme/header-height";
import { GUTTER } from "@/theme/tokens";
import { useFittingVariant } from "@/theme/typography";

import type * as Phone from "./header";

// Back, and at most two actions.
const BUTTONS_WIDTH = 160;

function PageHeader({ options, route }: NativeStackHeaderProps): ReactNode {
  const { t } = useLocalizer();
  const { top } = useSafeAreaInsets();
  const path = usePathname();
  const tab = TABS.find(({ name }) => path.startsWith(`/${name}/`))?.name ?? "dashboard";
  const isTab = route.name === "index";
  const longestWord = Math.max(...(options.title ?? "").split(" ").map(({ length }) => length));
  const variant = useFittingVariant(
    isTab ? "title" : "heading",
    longestWord,
    isTab ? 2 * GUTTER : BUTTONS_WIDTH,
  );
  return (
    <View style={[styles.header, isTab && styles.tabHeader, { marginTop: top }]}>
      {isTab ? null : (
        <IconButton
          icon="back"
          label={t("common.back")}
          onPress={() => goBack(`/${tab}`)}
          repeatable
          testID="back"
        />
      )}
      <Text role="heading" style={styles.title} variant={variant}>
        {options.title}
      </Text>
      {options.headerRight?.({})}
    </View>
  );
}

export const drawHeader: typeof Phone.drawHeader = (props) => <PageHeader {...props} />;

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    flexDirection: "row",
    gap: 4,
    minHeight: HEADER_HEIGHT,
    paddingStart: 4,
  },
  tabHeader: { paddingStart: GUTTER },
  title: { flex: 1, minWidth: 0 },
});
