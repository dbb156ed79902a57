import { BackupRefused } from "@panetally/contracts/backup/errors";
import { DATA_ENTRY, photoEntry, type BusinessRecords } from "@panetally/contracts/backup/format";
import type { Timestamp } from "@panetally/contracts/days";
import type { JobPhoto } from "@panetally/contracts/photos/records";
import { FileStore, type FileLocation } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

import type { Action } from "../action";
import { checkLists } from "./check-lists";
import { photosOnDevice } from "./folders";
import { openingCorrections } from "./opening-stock";
import { paceFor, type Watch } from "./pace";
import { entryPath } from "./read-archive";
import { readData } from "./read-data";
import { scanArchive } from "./scan-archive";
import type { BackupSource } from "./source";

/** A backup that passed every check, with its records as they will be stored. */
export type CheckedBackup = BusinessRecords & {
  readonly source: BackupSource;
  readonly exportedAt: Timestamp;
  /** The file name of each photo in the ZIP, by its path there. */
  readonly packedPhotos: ReadonlyMap<string, string>;
  /** Photos that the ZIP lacks and the device has. */
  readonly keptPhotos: ReadonlyArray<FileLocation>;
  /** How many are in neither place. Their records are left out. */
  readonly lostPhotos: number;
};

// The records are written twice: to SQLite's journal, and to the database.
const COPIES_OF_DATA = 2;

/** Checks the whole file, and changes nothing. */
export const inspectBackup = (source: BackupSource, watch: Watch = {}): Action<CheckedBackup> =>
  Effect.gen(function* () {
    const pace = paceFor(watch);
    const { json, root, sizes } = yield* scanArchive(source, pace.stage(0, 0.6));
    const { exportedAt, settings, lists } = yield* readData(json, pace.stage(0.6, 0.9));
    yield* checkLists(lists, pace.stage(0.9, 1));
    const stockAdjustment = [...(yield* openingCorrections(lists)), ...lists.stockAdjustment];

    const onDevice = yield* photosOnDevice;
    const packedPhotos = new Map<string, string>();
    const keptPhotos: Array<FileLocation> = [];
    const jobPhoto: Array<JobPhoto> = [];
    let needed = (sizes.get(root + DATA_ENTRY) ?? 0) * COPIES_OF_DATA;
    for (const photo of lists.jobPhoto) {
      const path = entryPath(root + photoEntry(photo.fileName));
      const kept = onDevice.get(photo.fileName);
      if (sizes.has(path)) packedPhotos.set(path, photo.fileName);
      else if (kept !== undefined) keptPhotos.push(kept);
      else continue;
      needed += sizes.get(path) ?? kept?.size ?? 0;
      jobPhoto.push(photo);
    }
    if (needed > (yield* FileStore.use((files) => files.freeBytes))) {
      return yield* new BackupRefused({ reason: "noSpace" });
    }

    yield* pace.reach(1);
    return {
      source,
      exportedAt,
      settings,
      lists: { ...lists, jobPhoto, stockAdjustment },
      packedPhotos,
      keptPhotos,
      lostPhotos: lists.jobPhoto.length - jobPhoto.length,
    };
  });
