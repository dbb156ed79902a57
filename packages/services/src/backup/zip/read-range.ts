import { BackupFileError } from "@panetally/contracts/backup/errors";
import type { FileReader } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

/** Fails unless `file` has all `length` bytes. */
export function readBytes(
  file: FileReader,
  offset: number,
  length: number,
): Effect.Effect<Uint8Array, BackupFileError> {
  if (offset + length > file.size) return Effect.fail(new BackupFileError({ reason: "damaged" }));
  return Effect.tryPromise({
    try: async () => {
      const bytes = await file.read(offset, length);
      if (bytes.length < length)
        throw new Error(`Read ${bytes.length} of ${length} bytes at offset ${offset}`);
      return bytes;
    },
    catch: (cause) => new BackupFileError({ reason: "unreadable", cause }),
  });
}

export const createDataView = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const readDataView = (
  file: FileReader,
  offset: number,
  length: number,
): Effect.Effect<DataView, BackupFileError> =>
  Effect.map(readBytes(file, offset, length), createDataView);
