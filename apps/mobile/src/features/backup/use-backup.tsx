import type { BackupPart } from "@panetally/contracts/backup/format";
import type { Translate } from "@panetally/i18n/translator";
import type { FileLocation } from "@panetally/persistence/file-store";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import { makeBackup } from "@panetally/services/backup/make-backup";

import { Dialog, type Question } from "@/components/ui/dialog";
import { BackupNotes } from "@/features/backup/backup-notes";
import { SalvageDialog } from "@/features/backup/salvage-dialog";
import { useLongTask, type LongTask } from "@/features/backup/use-long-task";
import { useLocalizer } from "@/hooks/use-localizer";
import { getLocalDefaults, runDeviceAction } from "@/lib/device";
import { shareFile } from "@/lib/share-file";
import { toast } from "@/lib/toast-queue";

type AskQuestion = (question: Question) => Promise<boolean>;

/** Returns whether the user saved the file. One of several parts can be shared again. */
async function sharePart(
  location: FileLocation,
  { number, count }: BackupPart,
  askQuestion: AskQuestion,
  t: Translate,
): Promise<boolean> {
  const answers = { action: t("backup.kept.action"), dismiss: t("backup.kept.dismiss") };
  const message = t(count === 1 ? "backup.kept.message" : "backup.kept.partMessage");
  const title =
    count === 1 ? t("backup.kept.title") : t("backup.kept.partTitle", { number, total: count });
  const retryQuestion = {
    title: t("backup.incomplete.title"),
    message,
    action: t("backup.incomplete.action"),
    dismiss: t("backup.incomplete.dismiss"),
  };
  do {
    if ((await shareFile(location, "zip")) === "downloaded") return true;
    if (await askQuestion({ title, message, ...answers })) return true;
  } while (count > 1 && (await askQuestion(retryQuestion)));
  return false;
}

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
