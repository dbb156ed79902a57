import { backupState } from "@panetally/persistence/queries/backup";
import type { ReactNode } from "react";

import { Rows, Section } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { RestoreRow } from "@/features/backup/restore-button";
import { DamageBanner, PendingPartsBanner } from "@/features/backup/storage-banners";
import { UndoRows } from "@/features/backup/undo-rows";
import { useBackup } from "@/features/backup/use-backup";
import { useRestore } from "@/features/backup/use-restore";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

export function BackupSection(): ReactNode {
  const { t, format } = useLocalizer();
  const database = useDatabase();
  const state = useQuery(backupState, null).data;
  const backup = useBackup(database);
  const restore = useRestore(database);
  const describeLastBackup = (time: string | null | undefined) =>
    time && t("backup.lastBackup", { time: format.moment(time) });
  return (
    <Section title={t("backup.title")}>
      <DamageBanner />
      <PendingPartsBanner />
      {backup.status}
      {restore.status}
      <Rows>
        <Row
          details={[state && (describeLastBackup(state.lastBackupAt) ?? t("backup.neverBackedUp"))]}
          icon="backup"
          onPress={() => backup.start({ isRecordsOnly: false })}
          testID="action-backup"
          title={t("backup.backUp")}
          variant="action"
        />
        <Row
          details={[t("backup.recordsOnlyHint"), describeLastBackup(state?.lastRecordsBackupAt)]}
          icon="quote"
          onPress={() => backup.start({ isRecordsOnly: true })}
          testID="action-backupRecords"
          title={t("backup.recordsOnly")}
          variant="action"
        />
        <RestoreRow onPress={restore.start} />
      </Rows>
      <Text tone="neutral" variant="small">
        {t("backup.keepElsewhere")}
      </Text>
      <UndoRows database={database} />
    </Section>
  );
}
