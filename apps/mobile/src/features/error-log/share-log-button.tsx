import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { useShareErrorLog } from "@/features/error-log/use-share-error-log";
import { useLocalizer } from "@/hooks/use-localizer";

export function ShareLogButton(): ReactNode {
  const { t } = useLocalizer();
  const shareErrorLog = useShareErrorLog();
  return (
    <Button
      icon="share"
      label={t("errorLog.share")}
      onPress={shareErrorLog}
      testID="action-shareLog"
      variant="plain"
    />
  );
}
