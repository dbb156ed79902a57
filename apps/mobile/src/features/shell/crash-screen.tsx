import { router, type ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useLocalizer } from "@/hooks/use-localizer";

const toDashboard = (): void =>
  router.canDismiss() ? router.dismissTo("/dashboard") : router.navigate("/dashboard");

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocalizer();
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
    </Screen>
  );
}
