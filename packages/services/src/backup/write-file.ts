import type { StorageFailed } from "@panetally/contracts/errors";
import { FileStore, type FilePlace, type FileWriter } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

/** The file is closed whatever happens. A failure to close counts: some disks only write then. */
export const writeFile = <Failure>(
  place: FilePlace,
  fill: (append: FileWriter["append"]) => Effect.Effect<void, Failure>,
): Effect.Effect<void, Failure | StorageFailed, FileStore> =>
  FileStore.use((files) =>
    Effect.flatMap(files.create(place), ({ append, close }) =>
      fill(append).pipe(
        Effect.onError(() => Effect.ignore(close)),
        Effect.andThen(close),
      ),
    ),
  );
