import { describeFailure } from "@panetally/i18n/failure-text";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import type { RetainedGeneration } from "@panetally/services/databases/manifest";
import { discardRetainedDatabases, undoReplacement } from "@panetally/services/databases/recovery";
import { getLastUndoDay, RETENTION_DAYS } from "@panetally/services/databases/retention";
import type { ReactNode } from "react";

import { Rows } from "@/components/ui/card";
import { confirm } from "@/components/ui/dialog";
import { Row } from "@/components/ui/row";
import { useManifest } from "@/features/backup/use-manifest";
import { useReplacement } from "@/features/backup/use-replacement";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";
import { runDeviceAction } from "@/lib/device";
import { toast } from "@/lib/toast-queue";

/** One row for each retained database. `database` is null if the current one did not open. */
export function UndoRows({ database }: { readonly database: SqliteDatabase | null }): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const today = useToday();
  const [manifest, reloadManifest] = useManifest();
  const replacement = useReplacement();
  const generations =
    manifest?.retained.filter((generation) => getLastUndoDay(generation) >= today) ?? [];
  if (generations.length === 0) return null;

  const startUndo = ({ number, reason, currentAt }: RetainedGeneration): void =>
    replacement.start({
      question: {
        title: t(`recovery.undo.${reason}`),
        message: t("recovery.undoMessage", {
          time: format.moment(currentAt),
          days: RETENTION_DAYS,
        }),
        action: t("recovery.undoAction"),
      },
      action: undoReplacement(database, number),
      notice: "undone",
    });

  const discardGenerations = async (): Promise<void> => {
    const outcome = await runDeviceAction(discardRetainedDatabases);
    if (outcome.ok) toast(t("recovery.discarded"));
    else toast(describeFailure(outcome.failure, localizer), "danger");
    reloadManifest();
  };

  const confirmDiscard = (): void =>
    confirm(
      {
        title: t("recovery.discard"),
        message: t("recovery.discardMessage"),
        action: t("common.delete"),
        variant: "danger",
      },
      () => void discardGenerations(),
    );

  return (
    <>
      {replacement.status}
      <Rows>
        {generations.map((generation, index) => (
          <Row
            details={[
              t("recovery.undoHint", { time: format.moment(generation.currentAt) }),
              t("recovery.undoUntil", { day: format.day(getLastUndoDay(generation)) }),
            ]}
            icon="undo"
            key={generation.number}
            onPress={() => startUndo(generation)}
            testID={
              index === 0 && generation.reason !== "undo"
                ? "action-undoRestore"
                : "action-undoOther"
            }
            title={t(`recovery.undo.${generation.reason}`)}
            variant="action"
          />
        ))}
        <Row
          details={[t("recovery.discardHint")]}
          icon="archive"
          onPress={confirmDiscard}
          testID="action-freeSpace"
          title={t("recovery.discard")}
          variant="action"
        />
      </Rows>
    </>
  );
}
