import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState } from "@/components/ui/empty-state";
import { RestoreButton } from "@/features/backup/restore-button";
import type { Obstacle } from "@/features/shell/startup";
import { useLocalizer } from "@/hooks/use-localizer";
import { restartApp } from "@/lib/restart";

/** Says why the books did not open. They are never wiped or replaced. */
export function ObstacleScreen({ obstacle }: { readonly obstacle: Obstacle }): ReactNode {
  const { t } = useLocalizer();
  const { top, bottom } = useSafeAreaInsets();
  const retry = {
    label: t("common.tryAgain"),
    onPress: () => void restartApp(),
    variant: "filled",
  } as const;
  return (
    <ScrollView
      contentContainerStyle={styles.centre}
      style={{ marginBottom: bottom, marginTop: top }}
    >
      <EmptyState
        action={retry}
        icon="alert"
        message={t(`common.startup.${obstacle}Hint`)}
        testID="error"
        title={t(`common.startup.${obstacle}`)}
      />
      {obstacle === "unreadable" ? (
        <View style={styles.restore}>
          <RestoreButton />
        </View>
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: "center" },
  restore: { marginTop: -32, paddingBottom: 48, paddingHorizontal: 24 },
});
