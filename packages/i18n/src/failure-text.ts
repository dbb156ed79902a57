import type { Failure } from "@panetally/contracts/errors";

import { describeBackupFailure, formatRecordLabel } from "./backup-failure-text";
import { describeDefect, describeUncuttable, formatWholeCount } from "./cutting-text";
import type { Localizer } from "./localizer";
import { describeInvalidCut } from "./opening-text";

export function describeFailure(failure: Failure, localizer: Localizer): string {
  const { t, format } = localizer;
  switch (failure._tag) {
    case "InvalidInput":
      return t("errors.invalidInput");
    case "RecordMissing":
      return t("errors.recordMissing");
    case "StorageFailed":
      if (failure.damaged) return t("errors.damaged");
      return t(failure.diskFull ? "errors.diskFull" : "errors.storageFailed");
    case "NewerDatabaseError":
      return t("common.startup.newerHint");
    case "UnexpectedError":
      return t("errors.unexpected");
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
      return t(`errors.invoiceLocks.${failure.reason}`, { number: failure.number });
    case "FinalInvoiceExistsError":
      return t("errors.finalInvoiceExists", { number: failure.number });
    case "StaleDeductionsError":
      return t("errors.staleDeductions", { number: failure.number });
    case "DepositLimitError":
      return t("errors.depositLimit", { amount: format.money(failure.remainder) });
    case "ExcessRefundError":
      return t("errors.excessRefund", { number: failure.number });
    case "NoOpenInvoicesError":
      return t("errors.noOpenInvoices");
    case "NoLines":
      return t("errors.noLines");
    case "InvoiceTransitionError":
      return t("errors.moveRefused", { number: failure.number });
    case "DecimalsChangeError":
      return t(`errors.decimals.${failure.reason}`, {
        label: formatRecordLabel(failure.label, localizer),
      });
    case "NotEnoughStock":
      return t("errors.notEnoughStock", {
        available: format.quantityOf(failure.available, failure.unit),
        short: format.quantityOf(failure.short, failure.unit),
      });
    case "MaterialInUse":
      return t("errors.materialInUse");
    case "MaterialInRecipeError":
      return t("survey.errors.materialInRecipe", { product: failure.productName });
    case "ProductInUseError":
      return t("products.inUse", { job: failure.jobTitle });
    case "OpeningLimitError":
      return t("survey.errors.openingLimit", { limit: format.count(failure.limit) });
    case "InvalidCutError":
      return describeInvalidCut(failure.piece, failure.materialName, localizer);
    case "ShortageError":
      return t("survey.errors.shortage", {
        name: failure.material.name,
        short: format.quantityOf(failure.shortage, failure.material.unit),
      });
    case "OrderStateError":
      return t(`orders.errors.${failure.reason}`, { number: failure.number });
    case "EmptyOrderError":
      return t("orders.errors.emptyOrder");
    case "EmptyDeliveryError":
      return t("orders.errors.emptyDelivery");
    case "DeliveryUsedError":
      return t("orders.errors.deliveryUsed", {
        name: failure.material.name,
        delivered: format.quantityOf(failure.delivered, failure.material.unit),
        available: format.quantityOf(failure.material.quantity, failure.material.unit),
      });
    case "MaterialOnOrderError":
      return t("orders.errors.materialOnOrder", { number: failure.number });
    case "OffcutsExceedStockError":
      return t("cutting.gone.message", {
        name: failure.material.name,
        quantity: format.quantityOf(failure.quantity, failure.material.unit),
      });
    case "CutPlanStateError":
      return t(`cutting.errors.${failure.reason}`);
    case "CutPlanDefectError":
      return describeDefect(failure.defect, localizer);
    case "PieceLimitError":
      return t("cutting.errors.pieceLimit", { limit: format.count(failure.limit) });
    case "UncuttablePiecesError":
      return describeUncuttable(failure.pieces, localizer);
    case "WholeShortageError":
      return t("cutting.errors.wholeShortage", {
        stock: formatWholeCount(failure.missingCount, failure.shape, localizer),
      });
    case "OffcutUsedError":
      return t("cutting.errors.offcutUsed", { codes: format.list(failure.codes) });
    case "MaterialArchived":
      return t("errors.materialArchived");
    case "CategoryInUse":
      return t("errors.categoryInUse");
    case "ExportTooLargeError":
      return t("errors.exportTooLarge");
    case "ImportFileError":
      return t(`import.refusals.${failure.reason}`, {
        number: format.count(failure.rowNumber ?? 0),
      });
    case "BackupFileError":
    case "BackupValueError":
    case "BackupCancelled":
      return describeBackupFailure(failure, localizer);
  }
}
