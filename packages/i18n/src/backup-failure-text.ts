import type { BackupError } from "@panetally/contracts/backup/errors";

import type { Translate } from "./translator";

export function describeBackupFailure(failure: BackupError, t: Translate): string {
  switch (failure._tag) {
    case "BackupRefused":
      return t(`backup.refusals.${failure.reason}`);
    case "BackupFaulty":
      return t(`backup.faults.${failure.fault}`, { place: failure.place });
    case "BackupCancelled":
      return t("backup.cancelled");
  }
}
