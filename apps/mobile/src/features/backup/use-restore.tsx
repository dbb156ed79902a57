import { backupState, recordCounts } from "@panetally/persistence/queries/backup";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import { restoreBackup } from "@panetally/services/backup/restore-backup";
import type { RestorePreview } from "@panetally/services/backup/restore/stage-backup";

import { restartWithNotice } from "@/features/backup/restart-notice";
import { RestoreDialog, type DeviceSummary } from "@/features/backup/restore-dialog";
import { useLongTask, type LongTask } from "@/features/backup/use-long-task";
import { useLocalizer } from "@/hooks/use-localizer";
import { runDeviceAction } from "@/lib/device";
import { pickFiles } from "@/lib/pick-files";
import { toast } from "@/lib/toast-queue";

const readDeviceSummary = async ({ read }: SqliteDatabase): Promise<DeviceSummary> => ({
  ...(await read(backupState, null)),
  counts: await read(recordCounts, null),
});

/** `database` is null if it did not open. */
export function useRestore(database: SqliteDatabase | null): LongTask {
  const { t } = useLocalizer();
  return useLongTask(async ({ showProgress, showBusy, ask }) => {
    const picked = await pickFiles();
    if (picked === null) return null;

    const confirmRestore = async (preview: RestorePreview): Promise<boolean> => {
      const device = database && (await readDeviceSummary(database).catch(() => null));
      const isConfirmed = await ask((answers) => (
        <RestoreDialog device={device} preview={preview} {...answers} />
      ));
      if (isConfirmed) showBusy("restoring");
      return isConfirmed;
    };
    const request = { ...showProgress("checking"), files: picked.openers, confirmRestore };
    const outcome = await runDeviceAction(restoreBackup(database, request));
    picked.release();
    if (!outcome.ok) return outcome;

    const result = outcome.value;
    if (result.type === "restored") await restartWithNotice("restored");
    else if (result.addedCount === 0) toast(t("backup.photosAlreadyHere"));
    else toast(t("photos.added", { count: result.addedCount }));
    return outcome;
  });
}
