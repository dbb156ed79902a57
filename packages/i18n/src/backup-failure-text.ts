import type {
  BackupError,
  FileErrorReason,
  LabeledRecord,
} from "@panetally/contracts/backup/errors";
import { isDay } from "@panetally/contracts/days";
import type { Failure } from "@panetally/contracts/errors";

import type { Localizer } from "./localizer";

/** Reasons whose own text is technical, each with the text that is shown above it. */
const SUMMARY_KEYS: Partial<Record<FileErrorReason, "notABackup" | "damagedData">> = {
  noData: "notABackup",
  noHeader: "notABackup",
  notUtf8: "damagedData",
  notJson: "damagedData",
};

export const formatRecordLabel = (label: string, { format }: Localizer): string =>
  isDay(label) ? format.day(label) : label;

export function describeRecord({ entity, label }: LabeledRecord, localizer: Localizer): string {
  const { t } = localizer;
  const listName = t(`backup.counted.${entity}`);
  return label === null
    ? listName
    : t("common.labelled", { label: listName, value: formatRecordLabel(label, localizer) });
}

export function describeBackupFailure(failure: BackupError, localizer: Localizer): string {
  const { t } = localizer;
  switch (failure._tag) {
    case "BackupFileError":
      return t(`backup.refusals.${SUMMARY_KEYS[failure.reason] ?? failure.reason}`);
    case "BackupValueError":
      return failure.record === undefined
        ? t("backup.invalid.file")
        : t("backup.invalid.record", { record: describeRecord(failure.record, localizer) });
    case "BackupCancelled":
      return t("backup.cancelled");
  }
}

/** The technical cause, shown below the text of `describeFailure`. */
export function describeFailureDetail(failure: Failure, { t }: Localizer): string | undefined {
  if (failure._tag === "BackupValueError")
    return t(`backup.faults.${failure.fault}`, { path: failure.path });
  const hasDetail = failure._tag === "BackupFileError" && failure.reason in SUMMARY_KEYS;
  return hasDetail ? t(`backup.refusals.${failure.reason}`) : undefined;
}
