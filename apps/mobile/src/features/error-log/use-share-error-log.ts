import { isDiskFullError } from "@panetally/contracts/error-causes";
import { ERROR_LOG_LOCATION } from "@panetally/services/error-log/error-log";

import { useLocalizer } from "@/hooks/use-localizer";
import { errorLog } from "@/lib/error-log";
import { shareFile } from "@/lib/share-file";
import { toast } from "@/lib/toast-queue";

export function useShareErrorLog(): () => void {
  const { t } = useLocalizer();
  return () =>
    void errorLog
      .flush()
      .then(() => shareFile(ERROR_LOG_LOCATION, "text"))
      .catch((error: unknown) =>
        toast(t(isDiskFullError(error) ? "errors.diskFull" : "common.shareFailed"), "danger"),
      );
}
