import type { BackupPart } from "@panetally/contracts/backup/format";
import type { Translate } from "@panetally/i18n/translator";
import type { FileLocation } from "@panetally/persistence/file-store";

import type { Question } from "@/components/ui/dialog";
import { shareFile } from "@/lib/share-file";

export type AskQuestion = (question: Question) => Promise<boolean>;

/** Returns whether the user saved the file. One of several parts can be shared again. */
export async function sharePart(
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
