import type { FileLocation } from "@panetally/persistence/file-store";
import { makeBackup, type PhotoRoom } from "@panetally/services/backup/make-backup";

import { Dialog } from "@/components/ui/dialog";
import { useLongTask, type LongTask } from "@/features/backup/use-long-task";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { shareZip } from "@/lib/share-zip";
import { toast } from "@/lib/toast-queue";

export function useBackup(): LongTask {
  const { t, format } = useLocalizer();
  const { runAction } = useDatabase();
  return useLongTask(async ({ watch, ask }) => {
    const acceptFewerPhotos = ({ fitting, total }: PhotoRoom): Promise<boolean> =>
      ask((answers) => (
        <Dialog
          action={t("backup.fewerPhotos.action")}
          message={t("backup.fewerPhotos.message", {
            fitting: format.count(fitting),
            total: format.count(total),
          })}
          title={t("backup.fewerPhotos.title")}
          {...answers}
        />
      ));
    const handOver = async (file: FileLocation): Promise<boolean> =>
      (await shareZip(file)) === "downloaded" ||
      ask((answers) => (
        <Dialog
          action={t("backup.kept.action")}
          dismiss={t("backup.kept.dismiss")}
          message={t("backup.kept.message")}
          title={t("backup.kept.title")}
          {...answers}
        />
      ));
    const outcome = await runAction(
      makeBackup({ ...watch("backingUp"), acceptFewerPhotos, handOver }),
    );
    if (outcome.ok) toast(t("backup.backedUp"));
    return outcome;
  });
}
