import { inspectBackup } from "@panetally/services/backup/inspect-backup";
import type { Watch } from "@panetally/services/backup/pace";
import { restoreBackup } from "@panetally/services/backup/restore-backup";
import type { BackupSource } from "@panetally/services/backup/source";
import type { Outcome } from "@panetally/services/run-action";
import { use } from "react";

import { RestoreDialog } from "@/features/backup/restore-dialog";
import { useLongTask, type LongTask, type TaskScreen } from "@/features/backup/use-long-task";
import { DatabaseContext } from "@/hooks/use-database";
import type { Database } from "@/lib/database";
import { pickFile } from "@/lib/pick-file";
import { restartApp } from "@/lib/restart";
import { restoreTargetFor } from "@/lib/restore-target";

async function restoreFrom(
  file: BackupSource,
  books: Database | null,
  { watch, ask }: TaskScreen,
  checking: Watch,
): Promise<Outcome<unknown> | null> {
  const { runAction, counts, adopt } = await restoreTargetFor(books);
  const checked = await runAction(inspectBackup(file, checking));
  if (!checked.ok) return checked;

  const backup = checked.value;
  if (!(await ask((answers) => <RestoreDialog backup={backup} onDevice={counts} {...answers} />))) {
    return null;
  }
  const restored = await runAction(restoreBackup(backup, watch("restoring")));
  if (restored.ok) await adopt();
  return restored;
}

/** Also works where the books did not open. */
export function useRestore(): LongTask {
  const books = use(DatabaseContext);
  return useLongTask(async (screen) => {
    const open = await pickFile();
    if (open === null) return null;
    const checking = screen.watch("checking");
    const file = await open();
    const outcome = await restoreFrom(file, books, screen, checking).finally(file.release);
    if (outcome?.ok) await restartApp();
    return outcome;
  });
}
