import { BackupFileError } from "@panetally/contracts/backup/errors";
import type { StorageFailed } from "@panetally/contracts/errors";
import { FileStore, type FileLocation, type FileWriter } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

/** The file is closed whatever happens. A failure to close counts: some disks only write then. */
export const writeFile = <Value, Failure, Needs>(
  location: FileLocation,
  fill: (append: FileWriter["append"]) => Effect.Effect<Value, Failure, Needs>,
): Effect.Effect<Value, Failure | StorageFailed, FileStore | Needs> =>
  FileStore.use((files) =>
    Effect.flatMap(files.create(location), ({ append, close }) =>
      fill(append).pipe(
        Effect.onError(() => Effect.ignore(close)),
        Effect.tap(close),
      ),
    ),
  );

/** For a file that no record names any more, so one that stays behind is no failure to report. */
export const discardFile = (location: FileLocation): Effect.Effect<void, never, FileStore> =>
  Effect.ignore(FileStore.use((files) => files.remove(location)));

type FileEffect<Value = void> = Effect.Effect<Value, StorageFailed, FileStore>;

export const readTextFile = (location: FileLocation): FileEffect<string> =>
  FileStore.use((files) =>
    Effect.map(files.read(location), (bytes) => new TextDecoder().decode(bytes)),
  );

export const writeTextFile = (location: FileLocation, text: string): FileEffect =>
  writeFile(location, (append) => append(new TextEncoder().encode(text)));

export const readFileSizes = (directory: string): FileEffect<ReadonlyMap<string, number>> =>
  FileStore.use((files) =>
    Effect.map(
      files.files(directory),
      (stored) => new Map(stored.map(({ name, size }) => [name, size])),
    ),
  );

export const hasFreeSpace = (byteCount: number): FileEffect<boolean> =>
  FileStore.use((files) => Effect.map(files.freeBytes, (freeBytes) => freeBytes >= byteCount));

export const requireFreeSpace = (
  byteCount: number,
): Effect.Effect<void, StorageFailed | BackupFileError, FileStore> =>
  Effect.flatMap(hasFreeSpace(byteCount), (hasSpace) =>
    hasSpace ? Effect.void : Effect.fail(new BackupFileError({ reason: "noSpace" })),
  );
