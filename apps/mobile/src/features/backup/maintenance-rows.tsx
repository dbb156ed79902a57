import { backupState } from "@panetally/persistence/queries/backup";
import { resetDatabase } from "@panetally/services/databases/recovery";
import { RETENTION_DAYS } from "@panetally/services/databases/retention";
import type { ReactNode } from "react";

import { Rows } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { Row } from "@/components/ui/row";
import { UnsavedChangesBanner } from "@/features/backup/unsaved-changes-banner";
import { useReplacement } from "@/features/backup/use-replacement";
import { useShareErrorLog } from "@/features/error-log/use-share-error-log";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useSettings } from "@/hooks/use-settings";
import { getLocalDefaults } from "@/lib/device";

export function MaintenanceRows(): ReactNode {
  const { t } = useLocalizer();
  const database = useDatabase();
  const { language, theme } = useSettings();
  const changeCount = useQuery(backupState, null).data?.changeCount;
  const shareErrorLog = useShareErrorLog();
  const replacement = useReplacement();

  const startReset = (): void =>
    replacement.start({
      question: {
        title: t("recovery.reset"),
        message: t("recovery.resetMessage", { days: RETENTION_DAYS }),
        action: t("recovery.reset"),
        variant: "danger",
      },
      warning: <UnsavedChangesBanner count={changeCount} />,
      action: resetDatabase(database, { ...getLocalDefaults(), language, theme }),
      notice: "reset",
    });

  return (
    <Column>
      {replacement.status}
      <Rows>
        <Row
          details={[t("errorLog.hint")]}
          icon="share"
          onPress={shareErrorLog}
          testID="action-shareLog"
          title={t("errorLog.share")}
          variant="action"
        />
        <Row
          details={[t("recovery.resetHint")]}
          icon="delete"
          onPress={startReset}
          testID="action-startAgain"
          title={t("recovery.reset")}
          tone="danger"
          variant="action"
        />
      </Rows>
    </Column>
  );
}
