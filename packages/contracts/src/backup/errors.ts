import * as Data from "effect/Data";

export type Refusal =
  | "unreadable"
  | "notAZip"
  | "unsupportedZip"
  | "cutShort"
  | "damaged"
  | "damagedData"
  | "damagedPhoto"
  | "noData"
  | "severalBackups"
  | "notUtf8"
  | "notJson"
  | "newerVersion"
  | "tooLarge"
  | "dataTooLarge"
  | "photoTooLarge"
  | "noSpace";

/** The file as a whole cannot be used, or cannot be made. */
export class BackupRefused extends Data.TaggedError("BackupRefused")<{
  readonly reason: Refusal;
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

/** One value in the records is wrong. `place` is its path in the file: `invoices[3].dueDate`. */
export class BackupFaulty extends Data.TaggedError("BackupFaulty")<{
  readonly fault: Fault;
  readonly place: string;
}> {}

export class BackupCancelled extends Data.TaggedError("BackupCancelled") {}

export type BackupError = BackupRefused | BackupFaulty | BackupCancelled;
