import { router, type ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ShareLogButton } from "@/features/error-log/share-log-button";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { runDeviceAction } from "@/lib/device";
import { errorLog } from "@/lib/error-log";

const toDashboard = (): void =>
  router.canDismiss() ? router.dismissTo("/dashboard") : router.navigate("/dashboard");

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocalizer();
  const database = useDatabase();
  useEffect(() => {
    errorLog.logError("render", error);
    // A damaged page can return nulls without an error, and the screen then crashes on them.
    void runDeviceAction(database.checkIntegrity);
  }, [database, error]);
  return (
    <Screen title={t("common.appName")}>
      <EmptyState
        action={{ label: t("common.tryAgain"), onPress: () => void retry(), variant: "filled" }}
        icon="alert"
        message={t("common.crashedHint")}
        testID="error"
        title={t("common.crashed")}
      />
      <Button label={t("common.toDashboard")} onPress={toDashboard} variant="plain" />
      <ShareLogButton />
    </Screen>
  );
}
