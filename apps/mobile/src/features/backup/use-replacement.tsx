import type { DeviceAction } from "@panetally/services/action";
import type { ReactNode } from "react";

import { Dialog, type Question } from "@/components/ui/dialog";
import { restartWithNotice, type RestartNotice } from "@/features/backup/restart-notice";
import { useLongTask, type LongTask } from "@/features/backup/use-long-task";
import { runDeviceAction } from "@/lib/device";

type Replacement = {
  readonly question: Question;
  readonly warning?: ReactNode;
  /** Makes another database the current one. */
  readonly action: DeviceAction;
  readonly notice: RestartNotice;
};

/** Asks, replaces the database and restarts the app. */
export function useReplacement(): LongTask<Replacement> {
  return useLongTask(async ({ ask, showBusy }, { question, warning, action, notice }) => {
    const isConfirmed = await ask((answers) => (
      <Dialog {...question} {...answers}>
        {warning}
      </Dialog>
    ));
    if (!isConfirmed) return null;
    showBusy(notice === "reset" ? "resetting" : "restoring");
    const outcome = await runDeviceAction(action);
    if (outcome.ok) await restartWithNotice(notice);
    return outcome;
  });
}
