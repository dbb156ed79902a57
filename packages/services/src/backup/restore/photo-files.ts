import type { BackupFileError } from "@panetally/contracts/backup/errors";
import { sumOf } from "@panetally/contracts/numbers";
import { FileStore } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "../../action";
import type { DevicePhoto } from "../../databases/device-photos";
import { discardFile, requireFreeSpace, writeFile } from "../../files";
import type { ProgressReporter } from "../../progress";
import type { BackupArchive } from "../read/archive";

/**
 * Extracts those of `fileNames` that `archive` has, and returns the others. If a photo is damaged, it
 * fails only after extracting the rest.
 */
export const extractPhotos = (
  archive: BackupArchive,
  fileNames: ReadonlyArray<string>,
  directory: string,
  progress: ProgressReporter,
): DeviceAction<ReadonlyArray<string>> =>
  Effect.gen(function* () {
    yield* requireFreeSpace(sumOf(fileNames.map((name) => archive.findPhoto(name)?.size ?? 0)));
    const absentNames: Array<string> = [];
    const damageErrors: Array<BackupFileError> = [];
    for (const [index, name] of fileNames.entries()) {
      const photo = archive.findPhoto(name);
      if (photo === undefined) {
        absentNames.push(name);
        continue;
      }
      const location = { directory, name };
      yield* writeFile(location, (append) => photo.forEachChunk(append)).pipe(
        Effect.onError(() => discardFile(location)),
        Effect.catchTag("BackupFileError", (error) => Effect.sync(() => damageErrors.push(error))),
      );
      yield* progress.report(index / fileNames.length);
    }
    return damageErrors[0] === undefined ? absentNames : yield* damageErrors[0];
  });

export const copyPhotos = (
  photos: ReadonlyArray<DevicePhoto>,
  directory: string,
  progress: ProgressReporter,
): DeviceAction =>
  Effect.gen(function* () {
    const files = yield* FileStore;
    yield* requireFreeSpace(sumOf(photos.map(({ size }) => size)));
    for (const [index, photo] of photos.entries()) {
      yield* writeFile({ directory, name: photo.name }, (append) =>
        Effect.flatMap(files.read(photo), append),
      );
      yield* progress.report(index / photos.length);
    }
  });
