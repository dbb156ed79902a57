import { BackupCancelled, BackupRefused } from "@panetally/contracts/backup/errors";
import { backupName, MAX_DATA_BYTES, MAX_ZIP_BYTES } from "@panetally/contracts/backup/format";
import type { Timestamp } from "@panetally/contracts/days";
import { attempt } from "@panetally/contracts/errors";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import { FileStore, type FileLocation } from "@panetally/persistence/file-store";
import { Repository } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, transact, type Action } from "../action";
import { Environment, today } from "../environment";
import { BACKUP_FOLDER } from "./folders";
import { paceFor, type Watch } from "./pace";
import { photosThatFit } from "./photos-that-fit";
import { takeSnapshot } from "./snapshot";
import { lengthOf, writeArchive } from "./write-archive";

export type PhotoRoom = { readonly fitting: number; readonly total: number };

type BackupRequest = Watch & {
  /** Asked before anything is written, and only where some photos would not fit. */
  readonly acceptFewerPhotos: (room: PhotoRoom) => Promise<boolean>;
  /** Says whether the file left the app. Only then does it count as a backup. */
  readonly handOver: (file: FileLocation) => Promise<boolean>;
};

const writeBackup = Effect.fnUntraced(function* (file: FileLocation, request: BackupRequest) {
  const files = yield* FileStore;
  const pace = paceFor(request);
  const { exportedAt, data, photoFolder, photos } = yield* takeSnapshot(pace.stage(0, 0.3));
  const dataBytes = lengthOf(data);
  if (dataBytes > MAX_DATA_BYTES) return yield* new BackupRefused({ reason: "dataTooLarge" });

  yield* files.removeDirectory(BACKUP_FOLDER);
  const room = Math.min(yield* files.freeBytes, MAX_ZIP_BYTES) - dataBytes;
  if (room < 0) return yield* new BackupRefused({ reason: "noSpace" });
  const fitting = photosThatFit(photos, room);
  if (fitting.length < photos.length) {
    const accepted = yield* Effect.promise(() =>
      request.acceptFewerPhotos({ fitting: fitting.length, total: photos.length }),
    );
    if (!accepted) return yield* new BackupCancelled();
  }

  const packed = fitting.map((photo) => ({
    ...photo,
    read: files.read({ directory: photoFolder, name: photo.name }),
  }));
  yield* writeArchive(file, { exportedAt, data, photos: packed }, pace.stage(0.3, 1)).pipe(
    Effect.onError(() => Effect.ignore(files.remove(file))),
  );
  return exportedAt;
});

/** The moments of the commits that change the books from now until the scope closes. */
const watchChanges = Effect.gen(function* () {
  const { onCommit } = yield* Repository;
  const { clock } = yield* Environment;
  const moments: Array<Timestamp> = [];
  const stop = onCommit((changed) => {
    if ([...changed].some((entity) => entity !== "deviceState")) {
      moments.push(clock().toISOString());
    }
  });
  yield* Effect.addFinalizer(() => Effect.sync(stop));
  return moments;
});

export const makeBackup = (request: BackupRequest): Action =>
  Effect.gen(function* () {
    const changesMeanwhile = yield* watchChanges;
    const file = { directory: BACKUP_FOLDER, name: backupName(yield* today) };
    const lastBackupAt = yield* writeBackup(file, request);
    if (!(yield* attempt(() => request.handOver(file)))) return yield* new BackupCancelled();
    yield* transact(
      Effect.fnUntraced(function* (transaction) {
        const device = yield* getRecordOrFail(transaction, "deviceState", SINGLETON_ID);
        const changedSince = device.changedSince === null ? null : (changesMeanwhile[0] ?? null);
        yield* transaction.save("deviceState", [{ ...device, lastBackupAt, changedSince }]);
      }),
    );
  }).pipe(Effect.scoped);
