import { BackupRefused } from "@panetally/contracts/backup/errors";
import { recordsIn } from "@panetally/contracts/backup/format";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import { FileStore } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";
import * as Stream from "effect/Stream";

import { getRecordOrFail, transact, type Action } from "../action";
import { writeFile } from "../files";
import { freshPhotoFolder, sweepLeftovers } from "./folders";
import type { CheckedBackup } from "./inspect-backup";
import { paceFor, type Pace, type Watch } from "./pace";
import { forEachEntry } from "./read-archive";
import { replaceRecords } from "./replace-records";

// For the progress bar: a photo takes about as long as this many records.
const PHOTO_WEIGHT = 50;

const unpackPhotos = Effect.fnUntraced(function* (
  { source, packedPhotos, keptPhotos }: CheckedBackup,
  directory: string,
  pace: Pace,
) {
  const awaited = new Map(packedPhotos);
  if (awaited.size > 0) {
    yield* forEachEntry(source, pace, (path, body) => {
      const name = packedPhotos.get(path);
      awaited.delete(path);
      return name === undefined
        ? Effect.void
        : writeFile({ directory, name }, (append) => Stream.runForEach(body, append));
    });
  }
  // The file has changed since it was checked.
  if (awaited.size > 0) yield* new BackupRefused({ reason: "unreadable" });

  const files = yield* FileStore;
  for (const kept of keptPhotos) {
    yield* writeFile({ directory, name: kept.name }, (append) =>
      Effect.flatMap(files.read(kept), append),
    );
    yield* pace.reach(1);
  }
});

/**
 * The photos go into a new directory, and one transaction replaces the records and names that directory.
 * Whenever the app dies, it has all of the old or all of the new, and the other directory is swept.
 */
export const restoreBackup = (backup: CheckedBackup, watch: Watch = {}): Action =>
  Effect.gen(function* () {
    const pace = paceFor(watch);
    const photoWork = backup.lists.jobPhoto.length * PHOTO_WEIGHT;
    const photoShare = photoWork / Math.max(1, photoWork + recordsIn(backup.lists));
    const photoFolder = yield* freshPhotoFolder;
    yield* unpackPhotos(backup, photoFolder, pace.stage(0, photoShare));
    yield* transact(
      Effect.fnUntraced(function* (transaction) {
        yield* replaceRecords(transaction, backup, pace.stage(photoShare, 1));
        const device = yield* getRecordOrFail(transaction, "deviceState", SINGLETON_ID);
        yield* transaction.save("deviceState", [
          { ...device, photoFolder, lastBackupAt: backup.exportedAt, changedSince: null },
        ]);
      }),
    );
  }).pipe(Effect.onExit(() => sweepLeftovers));
