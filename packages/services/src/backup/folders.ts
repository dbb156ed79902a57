import { backupName } from "@panetally/contracts/backup/format";
import { addDays } from "@panetally/contracts/days";
import { FIRST_DEVICE_STATE } from "@panetally/contracts/settings/defaults";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import { FileStore, type FilePlace, type StoredFile } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

import { existing, transact, type Action } from "../action";
import { newId, today } from "../environment";

export const BACKUP_FOLDER = "backups";

const PHOTOS = FIRST_DEVICE_STATE.photoFolder;

// The photo folders of one database share the part of their name before the dot. A database sweeps
// only its own, so the photos of one that could not be opened are kept along with it.
const familyOf = (folder: string): string => folder.replace(/\..*/, "");

const currentFolder: Action<string> = transact((transaction) =>
  Effect.map(existing(transaction, "deviceState", SINGLETON_ID), ({ photoFolder }) => photoFolder),
);

export const freshPhotoFolder: Action<string> = Effect.gen(function* () {
  return `${familyOf(yield* currentFolder)}.${yield* newId()}`;
});

export const folderApartFromFirst = (folder: string): Action<string> =>
  Effect.map(newId(), (id) => (familyOf(folder) === PHOTOS ? `${PHOTOS}-${id}` : folder));

type DevicePhoto = FilePlace & StoredFile;

/** By file name, with those that an unreadable database left behind. */
export const photosOnDevice: Action<ReadonlyMap<string, DevicePhoto>> = Effect.gen(function* () {
  const files = yield* FileStore;
  const current = yield* currentFolder;
  const leftBehind = (yield* files.folders).filter(
    (folder) => folder.startsWith(PHOTOS) && familyOf(folder) !== familyOf(current),
  );
  const photos = new Map<string, DevicePhoto>();
  for (const folder of [...leftBehind, current]) {
    for (const file of yield* files.files(folder)) photos.set(file.name, { ...file, folder });
  }
  return photos;
});

/** Removes replaced and half-unpacked photo folders, and old backup files. It never fails. */
export const sweepLeftovers: Action = Effect.gen(function* () {
  const files = yield* FileStore;
  const folders = yield* files.folders;
  const current = yield* currentFolder;
  for (const folder of folders) {
    if (folder !== current && familyOf(folder) === familyOf(current)) {
      yield* files.removeFolder(folder);
    }
  }
  // The app that a backup was shared with may go on reading it for a while.
  const oldestKept = backupName(addDays(yield* today, -1));
  for (const { name } of yield* files.files(BACKUP_FOLDER)) {
    if (name < oldestKept) yield* files.remove({ folder: BACKUP_FOLDER, name });
  }
}).pipe(Effect.ignore);
