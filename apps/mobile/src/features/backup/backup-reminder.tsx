import { isBackupDue } from "@panetally/contracts/backup/reminder";
import { localDay } from "@panetally/contracts/days";
import { backupState } from "@panetally/persistence/queries/backup";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { useBackup } from "@/features/backup/use-backup";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useToday } from "@/hooks/use-today";

export function BackupReminder(): ReactNode {
  const { t, format } = useLocalizer();
  const today = useToday();
  const changedSince = useQuery(backupState, null).data?.changedSince;
  const backup = useBackup(useDatabase());
  const changedOn = changedSince ? localDay(new Date(changedSince)) : null;
  return (
    <>
      {changedOn !== null && isBackupDue(changedOn, today) ? (
        <Banner
          icon="backup"
          message={t("backup.reminder", { day: format.day(changedOn) })}
          onPress={() => backup.start({ isRecordsOnly: false })}
          testID="backup-reminder"
        />
      ) : null}
      {backup.status}
    </>
  );
}
