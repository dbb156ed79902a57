import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import { restoreDailyCopy } from "@panetally/services/databases/recovery";
import { RETENTION_DAYS } from "@panetally/services/databases/retention";
import type { ReactNode } from "react";

import { Rows } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { Row } from "@/components/ui/row";
import { RestoreRow } from "@/features/backup/restore-button";
import { UndoRows } from "@/features/backup/undo-rows";
import { useBackup } from "@/features/backup/use-backup";
import { useManifest } from "@/features/backup/use-manifest";
import { useReplacement } from "@/features/backup/use-replacement";
import { useRestore } from "@/features/backup/use-restore";
import { useLocalizer } from "@/hooks/use-localizer";

function SalvageRows({ database }: { readonly database: SqliteDatabase }): ReactNode {
  const { t } = useLocalizer();
  const backup = useBackup(database);
  return (
    <>
      {backup.status}
      <Rows>
        <Row
          details={[t("recovery.salvageHint")]}
          icon="backup"
          onPress={() => backup.start({ isRecordsOnly: false })}
          testID="action-backup"
          title={t("recovery.salvage")}
          variant="action"
        />
      </Rows>
    </>
  );
}

/** The ways to go on from a damaged database. `database` is null if it did not open. */
export function RecoveryOptions({
  database,
}: {
  readonly database: SqliteDatabase | null;
}): ReactNode {
  const { t, format } = useLocalizer();
  const [manifest] = useManifest();
  const replacement = useReplacement();
  const restore = useRestore(database);
  const copyTime = manifest?.dailyCopy && format.moment(manifest.dailyCopy.createdAt);

  const startDailyCopy = (time: string): void =>
    replacement.start({
      question: {
        title: t("recovery.dailyCopy"),
        message: t("recovery.dailyCopyMessage", { time, days: RETENTION_DAYS }),
        action: t("backup.confirm.action"),
      },
      action: restoreDailyCopy(database),
      notice: "dailyCopyRestored",
    });

  return (
    <Column>
      {database && <SalvageRows database={database} />}
      {replacement.status}
      {restore.status}
      <Rows>
        {copyTime ? (
          <Row
            details={[t("recovery.dailyCopyHint", { time: copyTime })]}
            icon="clock"
            onPress={() => startDailyCopy(copyTime)}
            testID="action-restoreDailyCopy"
            title={t("recovery.dailyCopy")}
            variant="action"
          />
        ) : null}
        <RestoreRow onPress={restore.start} />
      </Rows>
      <UndoRows database={database} />
    </Column>
  );
}
