import { isDay } from "@panetally/contracts/days";
import type { Failure } from "@panetally/contracts/errors";

import { describeBackupFailure } from "./backup-failure-text";
import type { Localizer } from "./localizer";

export function describeFailure(failure: Failure, localizer: Localizer): string {
  const { t, format } = localizer;
  switch (failure._tag) {
    case "InvalidInput":
      return t("errors.invalidInput");
    case "RecordMissing":
      return t("errors.recordMissing");
    case "StorageFailed":
      return t(failure.diskFull ? "errors.diskFull" : "errors.storageFailed");
    case "OverLimit":
      return t("errors.overLimit");
    case "NumberTaken":
      return t("errors.numberTaken", { number: failure.number });
    case "ClientInUse":
      return t("errors.clientInUse");
    case "JobClientLocked":
      return t("errors.jobClientLocked");
    case "JobOfAnotherClient":
      return t("errors.jobOfAnotherClient");
    case "InvoiceLocked":
      return t("errors.invoiceLocked", { number: failure.number });
    case "NoLines":
      return t("errors.noLines");
    case "InvoiceTransitionError":
      return t("errors.moveRefused", { number: failure.number });
    case "DecimalsChangeError":
      return t(`errors.decimals.${failure.reason}`, {
        label: isDay(failure.label) ? format.day(failure.label) : failure.label,
      });
    case "NotEnoughStock":
      return t("errors.notEnoughStock", {
        available: format.quantityOf(failure.available, failure.unit),
        short: format.quantityOf(failure.short, failure.unit),
      });
    case "MaterialInUse":
      return t("errors.materialInUse");
    case "MaterialArchived":
      return t("errors.materialArchived");
    case "CategoryInUse":
      return t("errors.categoryInUse");
    case "BackupRefused":
    case "BackupFaulty":
    case "BackupCancelled":
      return describeBackupFailure(failure, t);
  }
}
