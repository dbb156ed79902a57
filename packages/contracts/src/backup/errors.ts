import * as Data from "effect/Data";

export class BackupRefused extends Data.TaggedError("BackupRefused")<{
  readonly reason: "notAZip" | "damaged" | "noData" | "newerVersion" | "tooLarge";
}> {}

export type BackupError = BackupRefused;
