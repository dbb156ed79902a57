import type { StorageFailed } from "@panetally/contracts/errors";
import { FileStore, type FileLocation, type FileWriter } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

/** The file is closed whatever happens. A failure to close counts: some disks only write then. */
export const writeFile = <Failure>(
  location: FileLocation,
  fill: (append: FileWriter["append"]) => Effect.Effect<void, Failure>,
): Effect.Effect<void, Failure | StorageFailed, FileStore> =>
  FileStore.use((files) =>
    Effect.flatMap(files.create(location), ({ append, close }) =>
      fill(append).pipe(
        Effect.onError(() => Effect.ignore(close)),
        Effect.andThen(close),
      ),
    ),
  );

/** For a file that no record names any more, so one that stays behind is no failure to report. */
export const discardFile = (location: FileLocation): Effect.Effect<void, never, FileStore> =>
  Effect.ignore(FileStore.use((files) => files.remove(location)));
