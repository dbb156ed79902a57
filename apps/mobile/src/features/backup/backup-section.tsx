import { backupState } from "@panetally/persistence/queries/backup";
import type { ReactNode } from "react";

import { Rows, Section } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useBackup } from "@/features/backup/use-backup";
import { useRestore } from "@/features/backup/use-restore";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

export function BackupSection(): ReactNode {
  const { t, format } = useLocalizer();
  const state = useQuery(backupState, null).data;
  const backup = useBackup();
  const restore = useRestore();
  const lastBackup = state?.lastBackupAt
    ? t("backup.lastBackup", { time: format.moment(state.lastBackupAt) })
    : t("backup.neverBackedUp");
  return (
    <Section title={t("backup.title")}>
      {backup.status}
      {restore.status}
      <Rows>
        <Row
          details={[state && lastBackup]}
          icon="backup"
          onPress={backup.start}
          testID="action-backup"
          title={t("backup.backUp")}
          variant="action"
        />
        <Row
          details={[t("backup.restoreHint")]}
          icon="restore"
          onPress={restore.start}
          testID="action-restore"
          title={t("backup.restore")}
          variant="action"
        />
      </Rows>
      <Text tone="neutral" variant="small">
        {t("backup.keepElsewhere")}
      </Text>
    </Section>
  );
}
