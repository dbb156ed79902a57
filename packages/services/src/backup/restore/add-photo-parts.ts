import { BackupFileError } from "@panetally/contracts/backup/errors";
import { LIST_ENTITIES } from "@panetally/contracts/entities";
import { hasFileFields, listFileNames } from "@panetally/contracts/record-files";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "../../action";
import { readFileSizes } from "../../files";
import type { ProgressReporter } from "../../progress";
import { readSingleton, updateSingleton } from "../../singletons";
import { openPart, type FileOpener } from "./open-part";
import { extractPhotos } from "./photo-files";

const listReferencedFiles = ({ repository }: SqliteDatabase) =>
  repository
    .transact(({ list }) =>
      Effect.forEach((["settings", ...LIST_ENTITIES] as const).filter(hasFileFields), (entity) =>
        Effect.map(list(entity, {}), (records) => listFileNames(entity, records)),
      ),
    )
    .pipe(Effect.map((fileNames) => [...new Set(fileNames.flat())]));

const addPhotoPart = Effect.fnUntraced(function* (
  database: SqliteDatabase,
  openFile: FileOpener,
  progress: ProgressReporter,
) {
  const { archive, header } = yield* openPart(openFile, progress);
  if (header.part.number === 1) return yield* new BackupFileError({ reason: "severalBackups" });
  const { photoFolder, lastBackupAt } = yield* readSingleton(database, "deviceState");
  const isRestoredBackup = header.exportedAt === lastBackupAt;
  const fileNames = yield* listReferencedFiles(database);
  if (!isRestoredBackup && !fileNames.some(archive.findPhoto))
    return yield* new BackupFileError({ reason: "firstPartMissing" });

  // A file that is too short is what an interrupted extraction leaves.
  const storedSizes = yield* readFileSizes(photoFolder);
  const neededNames = fileNames.filter(
    (name) => (storedSizes.get(name) ?? -1) < (archive.findPhoto(name)?.size ?? 0),
  );
  const absentNames = yield* extractPhotos(archive, neededNames, photoFolder, progress);

  const isStillPending = (number: number) =>
    absentNames.length > 0 && !(isRestoredBackup && number === header.part.number);
  yield* updateSingleton(database, "deviceState", ({ pendingParts }) => ({
    pendingParts: pendingParts.filter(isStillPending),
  }));
  return neededNames.length - absentNames.length;
});

/** Adds the photos that `database` lacks, from parts after the first. Returns how many it added. */
export const addPhotoParts = (
  database: SqliteDatabase,
  files: ReadonlyArray<FileOpener>,
  progress: ProgressReporter,
): DeviceAction<number> =>
  Effect.gen(function* () {
    let addedCount = 0;
    for (const [index, openFile] of files.entries()) {
      addedCount += yield* addPhotoPart(
        database,
        openFile,
        progress.createStage(index / files.length, (index + 1) / files.length),
      );
    }
    return addedCount;
  });
