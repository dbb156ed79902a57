import * as Data from "effect/Data";
import * as Effect from "effect/Effect";

import type { BackupError } from "./backup/errors";
import type { LockReason } from "./billing/invoice-locks";
import type { PlanDefect, PlanRefusal } from "./cutting/plans";
import type { CutPiece, Offcut } from "./cutting/records";
import type { Entity } from "./entities";
import { isCorruptionError, isDiskFullError } from "./error-causes";
import type { ImportFileError } from "./imports/errors";
import type { Money, Quantity } from "./numbers";
import type { Piece } from "./openings/pieces";
import type { OrderRefusal } from "./orders/status";
import type { Material } from "./stock/records";
import type { StockShape } from "./stock/whole-stock";
import type { ValidationIssue } from "./validation";

export class InvalidInput extends Data.TaggedError("InvalidInput")<{
  readonly validationIssues: ReadonlyArray<ValidationIssue>;
}> {}

export class RecordMissing extends Data.TaggedError("RecordMissing")<{
  readonly entity: Entity;
  readonly id: string;
}> {}

/** The database or a file could not be read or written. */
export class StorageFailed extends Data.TaggedError("StorageFailed")<{
  readonly diskFull: boolean;
  /** Whether the database file is corrupt. */
  readonly damaged: boolean;
  readonly cause: unknown;
}> {}

/** A later version of the app wrote the database. */
export class NewerDatabaseError extends Data.TaggedError("NewerDatabaseError") {}

/** A programming defect. Its transaction has been rolled back. */
export class UnexpectedError extends Data.TaggedError("UnexpectedError")<{
  readonly cause: unknown;
}> {}

/** A worked-out amount or quantity is past what can be stored. */
export class OverLimit extends Data.TaggedError("OverLimit")<{ readonly entity: Entity }> {}

export class NumberTaken extends Data.TaggedError("NumberTaken")<{ readonly number: string }> {}

export class ClientInUse extends Data.TaggedError("ClientInUse") {}

export class JobClientLocked extends Data.TaggedError("JobClientLocked") {}

export class JobOfAnotherClient extends Data.TaggedError("JobOfAnotherClient") {}

/** With the reason `deducted`, `number` is that of the final invoice. */
export class InvoiceLocked extends Data.TaggedError("InvoiceLocked")<{
  readonly reason: LockReason;
  readonly number: string;
}> {}

/** The job already has the active final invoice `number`. */
export class FinalInvoiceExistsError extends Data.TaggedError("FinalInvoiceExistsError")<{
  readonly number: string;
}> {}

/** The cancelled final invoice `number` no longer matches its job's deposits. */
export class StaleDeductionsError extends Data.TaggedError("StaleDeductionsError")<{
  readonly number: string;
}> {}

/** A deposit exceeds `remainder`, which is what is left of the quote. */
export class DepositLimitError extends Data.TaggedError("DepositLimitError")<{
  readonly remainder: Money;
}> {}

/** The refunds of the invoice `number` would exceed its payments. */
export class ExcessRefundError extends Data.TaggedError("ExcessRefundError")<{
  readonly number: string;
}> {}

export class NoOpenInvoicesError extends Data.TaggedError("NoOpenInvoicesError") {}

export class NoLines extends Data.TaggedError("NoLines") {}

export class InvoiceTransitionError extends Data.TaggedError("InvoiceTransitionError")<{
  readonly number: string;
}> {}

/** `label` is the record's name, title, number or day. */
export class DecimalsChangeError extends Data.TaggedError("DecimalsChangeError")<{
  readonly reason: "digitsLost" | "totalChanges" | "overLimit";
  readonly entity: Entity;
  readonly label: string;
}> {}

export class NotEnoughStock extends Data.TaggedError("NotEnoughStock")<{
  readonly unit: string;
  readonly available: Quantity;
  readonly short: Quantity;
}> {}

export class MaterialInUse extends Data.TaggedError("MaterialInUse") {}

/** `productName` is that of a product whose recipe has the material. */
export class MaterialInRecipeError extends Data.TaggedError("MaterialInRecipeError")<{
  readonly productName: string;
}> {}

/** An open job has the product on an opening, and would lose its price and recipe. */
export class ProductInUseError extends Data.TaggedError("ProductInUseError")<{
  readonly jobTitle: string;
}> {}

export class OpeningLimitError extends Data.TaggedError("OpeningLimitError")<{
  readonly limit: number;
}> {}

/** A recipe gives `piece` a side of 0 or less. */
export class InvalidCutError extends Data.TaggedError("InvalidCutError")<{
  readonly piece: Piece;
  readonly materialName: string;
}> {}

/** A job needs `shortage` more of `material` than is in stock. */
export class ShortageError extends Data.TaggedError("ShortageError")<{
  readonly material: Material;
  readonly shortage: Quantity;
}> {}

/** The status or the deliveries of the order `number` do not allow the action. */
export class OrderStateError extends Data.TaggedError("OrderStateError")<{
  readonly reason: OrderRefusal;
  readonly number: string;
}> {}

export class EmptyOrderError extends Data.TaggedError("EmptyOrderError") {}

export class EmptyDeliveryError extends Data.TaggedError("EmptyDeliveryError") {}

/** A delivery brought `delivered` of `material`, which now has less than that. */
export class DeliveryUsedError extends Data.TaggedError("DeliveryUsedError")<{
  readonly material: Material;
  readonly delivered: Quantity;
}> {}

/** The order `number` holds the material and is not received. */
export class MaterialOnOrderError extends Data.TaggedError("MaterialOnOrderError")<{
  readonly number: string;
}> {}

/** A write would leave `material` with `quantity`, which is less than its `offcuts` come to. */
export class OffcutsExceedStockError extends Data.TaggedError("OffcutsExceedStockError")<{
  readonly material: Material;
  readonly quantity: Quantity;
  readonly offcuts: ReadonlyArray<Offcut>;
}> {}

export class CutPlanStateError extends Data.TaggedError("CutPlanStateError")<{
  readonly reason: PlanRefusal;
}> {}

export class CutPlanDefectError extends Data.TaggedError("CutPlanDefectError")<{
  readonly defect: PlanDefect;
}> {}

export class PieceLimitError extends Data.TaggedError("PieceLimitError")<{
  readonly limit: number;
}> {}

/** Neither whole stock nor an offcut can yield `pieces`. */
export class UncuttablePiecesError extends Data.TaggedError("UncuttablePiecesError")<{
  readonly pieces: ReadonlyArray<CutPiece>;
}> {}

/** A plan opens `missingCount` more whole sheets or bars than the rack has. */
export class WholeShortageError extends Data.TaggedError("WholeShortageError")<{
  readonly shape: StockShape;
  readonly missingCount: number;
}> {}

/** The offcuts with `codes`, which the plan made, are gone or have another size. */
export class OffcutUsedError extends Data.TaggedError("OffcutUsedError")<{
  readonly codes: ReadonlyArray<string>;
}> {}

export class MaterialArchived extends Data.TaggedError("MaterialArchived") {}

export class CategoryInUse extends Data.TaggedError("CategoryInUse") {}

/** The receipt photos of an export exceed what one ZIP may hold. */
export class ExportTooLargeError extends Data.TaggedError("ExportTooLargeError") {}

/** Every way that something the installer does can fail. */
export type Failure =
  | InvalidInput
  | RecordMissing
  | StorageFailed
  | NewerDatabaseError
  | UnexpectedError
  | OverLimit
  | NumberTaken
  | ClientInUse
  | JobClientLocked
  | JobOfAnotherClient
  | InvoiceLocked
  | FinalInvoiceExistsError
  | StaleDeductionsError
  | DepositLimitError
  | ExcessRefundError
  | NoOpenInvoicesError
  | NoLines
  | InvoiceTransitionError
  | DecimalsChangeError
  | NotEnoughStock
  | MaterialInUse
  | MaterialInRecipeError
  | ProductInUseError
  | OpeningLimitError
  | InvalidCutError
  | ShortageError
  | OrderStateError
  | EmptyOrderError
  | EmptyDeliveryError
  | DeliveryUsedError
  | MaterialOnOrderError
  | OffcutsExceedStockError
  | CutPlanStateError
  | CutPlanDefectError
  | PieceLimitError
  | UncuttablePiecesError
  | WholeShortageError
  | OffcutUsedError
  | MaterialArchived
  | CategoryInUse
  | ExportTooLargeError
  | ImportFileError
  | BackupError;

export const storageFailed = (cause: unknown): StorageFailed =>
  cause instanceof StorageFailed
    ? cause
    : new StorageFailed({
        diskFull: isDiskFullError(cause),
        damaged: isCorruptionError(cause),
        cause,
      });

/** Runs work on storage, and fails with whatever it throws. */
export const attempt = <Value>(
  work: () => Value | PromiseLike<Value>,
): Effect.Effect<Value, StorageFailed> =>
  Effect.tryPromise({ try: async () => work(), catch: storageFailed });
