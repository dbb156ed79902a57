import { backupName } from "@panetally/contracts/backup/format";
import { addDays } from "@panetally/contracts/days";
import { FIRST_DEVICE_STATE } from "@panetally/contracts/settings/defaults";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import { FileStore, type FileLocation, type StoredFile } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

import { getRecordOrFail, transact, type Action } from "../action";
import { newId, today } from "../environment";

export const BACKUP_FOLDER = "backups";

const PHOTOS = FIRST_DEVICE_STATE.photoFolder;

// The photo directories of one database share the part of their name before the dot. A database sweeps
// only its own, so the photos of one that could not be opened are kept along with it.
const familyOf = (directory: string): string => directory.replace(/\..*/, "");

const currentFolder: Action<string> = transact((transaction) =>
  Effect.map(
    getRecordOrFail(transaction, "deviceState", SINGLETON_ID),
    ({ photoFolder }) => photoFolder,
  ),
);

export const freshPhotoFolder: Action<string> = Effect.gen(function* () {
  return `${familyOf(yield* currentFolder)}.${yield* newId()}`;
});

export const folderApartFromFirst = (directory: string): Action<string> =>
  Effect.map(newId(), (id) => (familyOf(directory) === PHOTOS ? `${PHOTOS}-${id}` : directory));

type DevicePhoto = FileLocation & StoredFile;

/** By file name, with those that an unreadable database left behind. */
export const photosOnDevice: Action<ReadonlyMap<string, DevicePhoto>> = Effect.gen(function* () {
  const files = yield* FileStore;
  const current = yield* currentFolder;
  const leftBehind = (yield* files.directories).filter(
    (directory) => directory.startsWith(PHOTOS) && familyOf(directory) !== familyOf(current),
  );
  const photos = new Map<string, DevicePhoto>();
  for (const directory of [...leftBehind, current]) {
    for (const file of yield* files.files(directory)) photos.set(file.name, { ...file, directory });
  }
  return photos;
});

/** Removes replaced and half-unpacked photo directories, and old backup files. It never fails. */
export const sweepLeftovers: Action = Effect.gen(function* () {
  const files = yield* FileStore;
  const directories = yield* files.directories;
  const current = yield* currentFolder;
  for (const directory of directories) {
    if (directory !== current && familyOf(directory) === familyOf(current)) {
      yield* files.removeDirectory(directory);
    }
  }
  // The app that a backup was shared with may go on reading it for a while.
  const oldestKept = backupName(addDays(yield* today, -1));
  for (const { name } of yield* files.files(BACKUP_FOLDER)) {
    if (name < oldestKept) yield* files.remove({ directory: BACKUP_FOLDER, name });
  }
}).pipe(Effect.ignore);
