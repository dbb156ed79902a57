import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState } from "@/components/ui/empty-state";
import { RecoveryOptions } from "@/features/backup/recovery-options";
import { ShareLogButton } from "@/features/error-log/share-log-button";
import type { StartupFailure } from "@/features/shell/startup";
import { useLocalizer } from "@/hooks/use-localizer";
import { restartApp } from "@/lib/restart";
import { GUTTER } from "@/theme/tokens";

/** Says why the database did not open. It is never wiped or replaced without the user's choice. */
export function StartupFailureScreen({ status, file }: StartupFailure): ReactNode {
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
        action={status === "damaged" ? undefined : retry}
        icon="alert"
        message={t(`common.startup.${status}Hint`)}
        testID="error"
        title={t(
          `common.startup.${status === "newer" || status === "elsewhere" ? status : "unreadable"}`,
        )}
      />
      {status === "newer" || status === "elsewhere" ? null : (
        <View style={styles.recovery}>
          <RecoveryOptions database={file} />
          <ShareLogButton />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: "center" },
  recovery: { gap: 8, marginTop: -24, paddingBottom: 48, paddingHorizontal: GUTTER },
});
