import * as Data from "effect/Data";

import type { ListEntity } from "../entities";

export type FileErrorReason =
  | "unreadable"
  | "empty"
  | "notAZip"
  | "unsupportedZip"
  | "cutShort"
  | "damaged"
  | "damagedData"
  | "damagedPhoto"
  | "noData"
  | "noHeader"
  | "severalBackups"
  | "firstPartMissing"
  | "notUtf8"
  | "notJson"
  | "newerVersion"
  | "tooLarge"
  | "dataTooLarge"
  | "photoTooLarge"
  | "noSpace";

/** The file as a whole cannot be read, or cannot be written. */
export class BackupFileError extends Data.TaggedError("BackupFileError")<{
  readonly reason: FileErrorReason;
  readonly cause?: unknown;
}> {}

export type Fault =
  | "missingList"
  | "missing"
  | "wrongType"
  | "invalid"
  | "notADay"
  | "beforeIssueDate"
  | "tooPrecise"
  | "outOfRange"
  | "notAFileName"
  | "repeated"
  | "brokenReference";

type BackupEntity = ListEntity | "settings";

/** `label` is from `getRecordLabel`. */
export type LabeledRecord = { readonly entity: BackupEntity; readonly label: string | null };

/** One value is invalid. `path` is its position in `data.json`: `invoices[3].dueDate`. */
export class BackupValueError extends Data.TaggedError("BackupValueError")<{
  readonly fault: Fault;
  readonly path: string;
  readonly record?: LabeledRecord;
}> {}

export class BackupCancelled extends Data.TaggedError("BackupCancelled") {}

export type BackupError = BackupFileError | BackupValueError | BackupCancelled;
