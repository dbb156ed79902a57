import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import { makeBackup } from "@panetally/services/backup/make-backup";

import { Dialog } from "@/components/ui/dialog";
import { BackupNotes } from "@/features/backup/backup-notes";
import { SalvageDialog } from "@/features/backup/salvage-dialog";
import { sharePart, type AskQuestion } from "@/features/backup/share-part";
import { useLongTask, type LongTask } from "@/features/backup/use-long-task";
import { useLocalizer } from "@/hooks/use-localizer";
import { getLocalDefaults, runDeviceAction } from "@/lib/device";
import { toast } from "@/lib/toast-queue";

export function useBackup(database: SqliteDatabase): LongTask<{ readonly isRecordsOnly: boolean }> {
  const { t } = useLocalizer();
  return useLongTask(async ({ showProgress, showResult, ask }, { isRecordsOnly }) => {
    const askQuestion: AskQuestion = (question) =>
      ask((answers) => <Dialog key={question.title} {...question} {...answers} />);
    const outcome = await runDeviceAction(
      makeBackup(database, {
        ...showProgress("backingUp"),
        isRecordsOnly,
        localDefaults: getLocalDefaults(),
        placeholderText: t("backup.salvage.placeholder"),
        confirmSalvage: (report) =>
          ask((answers) => <SalvageDialog report={report} {...answers} />),
        confirmRecordsOnly: () =>
          askQuestion({
            title: t("backup.noSpaceForPhotos.title"),
            message: t("backup.noSpaceForPhotos.message"),
            action: t("backup.recordsOnly"),
          }),
        sharePart: (location, part) => sharePart(location, part, askQuestion, t),
      }),
    );
    if (outcome.ok) {
      toast(t(outcome.value.omitsPhotos ? "backup.recordsBackedUp" : "backup.backedUp"));
      showResult(<BackupNotes {...outcome.value} />);
    }
    return outcome;
  });
}
