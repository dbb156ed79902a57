import { BackupRefused } from "@panetally/contracts/backup/errors";
import * as Effect from "effect/Effect";

/** A picked file, which is read a piece at a time and more than once. */
export type BackupSource = {
  readonly size: number;
  /** Gives bytes that are the caller's to keep or change. */
  readonly read: (offset: number, length: number) => Promise<Uint8Array>;
};

/** Returns fewer than `length` bytes if the file ends first. */
export const readBytes = (
  source: BackupSource,
  offset: number,
  length: number,
): Effect.Effect<Uint8Array, BackupRefused> =>
  Effect.tryPromise({
    try: () => source.read(offset, Math.min(length, source.size - offset)),
    catch: () => new BackupRefused({ reason: "unreadable" }),
  });

export const readDataView = (
  source: BackupSource,
  offset: number,
  length: number,
): Effect.Effect<DataView, BackupRefused> =>
  Effect.map(
    readBytes(source, offset, length),
    (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length),
  );
