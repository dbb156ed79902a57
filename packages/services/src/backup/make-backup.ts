import { BackupCancelled } from "@panetally/contracts/backup/errors";
import {
  getBackupName,
  MAX_PHOTO_BYTES,
  type BackupPart,
} from "@panetally/contracts/backup/format";
import { localDay, type Timestamp } from "@panetally/contracts/days";
import { attempt } from "@panetally/contracts/errors";
import type { DeviceState } from "@panetally/contracts/settings/records";
import { FileStore, type FileLocation } from "@panetally/persistence/file-store";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "../action";
import { listDevicePhotos, type DevicePhoto } from "../databases/device-photos";
import { Environment, logFailure, now } from "../environment";
import { hasFreeSpace } from "../files";
import { createProgressReporter, type ProgressOptions, type ProgressReporter } from "../progress";
import { readSingleton, updateSingleton } from "../singletons";
import { BACKUP_DIRECTORY } from "./backup-files";
import { sumLengths } from "./bytes";
import { planBackup, type BackupPlan, type PlanRequest } from "./write/plan-backup";
import type { Snapshot } from "./write/snapshot-builder";
import { takeSnapshot, type SnapshotRequest } from "./write/take-snapshot";
import { writePart } from "./write/write-part";

export type BackupRequest = ProgressOptions &
  SnapshotRequest &
  PlanRequest & {
    /** Resolves to whether the file left the device. The backup counts only if every part did. */
    readonly sharePart: (location: FileLocation, part: BackupPart) => Promise<boolean>;
  };

export type BackupResult = {
  readonly partCount: number;
  readonly omitsPhotos: boolean;
  /** Photos whose file is missing or unreadable, and the titles of their jobs. */
  readonly missingPhotoCount: number;
  readonly missingPhotoJobs: ReadonlyArray<string>;
};

type BackupContents = BackupPlan & {
  readonly exportedAt: Timestamp;
  readonly snapshot: Snapshot;
};

/** Returns the names of the photos that could not be read. */
const writeAndShareParts = Effect.fnUntraced(function* (
  contents: BackupContents,
  { sharePart }: BackupRequest,
  progress: ProgressReporter,
) {
  const { exportedAt, parts, dataCompression, omitsPhotos } = contents;
  const files = yield* FileStore;
  const { logError } = yield* Environment;
  const unreadableNames: Array<string> = [];
  const readPhoto = (photo: DevicePhoto) =>
    Effect.catch(files.read(photo), (error) => {
      logError("backup", error);
      unreadableNames.push(photo.name);
      return Effect.succeed(null);
    });

  for (const [index, { photos, maxBytes }] of parts.entries()) {
    if (!(yield* hasFreeSpace(maxBytes))) yield* files.removeDirectory(BACKUP_DIRECTORY);
    const part = { number: index + 1, count: parts.length };
    const name = getBackupName(localDay(new Date(exportedAt)), part, omitsPhotos);
    const location = { directory: BACKUP_DIRECTORY, name };
    const snapshot = index === 0 ? contents.snapshot : undefined;
    const stage = progress.createStage(index / parts.length, (index + 1) / parts.length);
    yield* writePart(
      location,
      { header: { exportedAt, part }, snapshot, dataCompression, photos, readPhoto },
      stage,
    );
    if (!(yield* attempt(() => sharePart(location, part)))) return yield* new BackupCancelled();
  }
  return unreadableNames;
});

const readChangeCount = (database: SqliteDatabase) =>
  readSingleton(database, "deviceState").pipe(
    Effect.map(({ changeCount }) => changeCount),
    Effect.orElseSucceed(() => 0),
  );

/** Changes made after the snapshot are still in no backup. */
function markBackedUp(device: DeviceState, exportedAt: Timestamp, savedChangeCount: number) {
  const changeCount = Math.max(0, device.changeCount - savedChangeCount);
  return {
    lastBackupAt: exportedAt,
    changeCount,
    changedSince: changeCount === 0 ? null : exportedAt,
    pendingParts: [],
  };
}

/** Writes and shares one part at a time. Also works on a damaged `database`, and then does not write to it. */
export const makeBackup = (
  database: SqliteDatabase,
  request: BackupRequest,
): DeviceAction<BackupResult> =>
  Effect.gen(function* () {
    const progress = createProgressReporter(request);
    const exportedAt = yield* now;
    const savedChangeCount = yield* readChangeCount(database);
    const isIntact = yield* database.checkIntegrity;
    const photosByName = yield* listDevicePhotos;
    const snapshotEnd = request.isRecordsOnly || photosByName.size === 0 ? 0.65 : 0.2;
    const snapshot = yield* takeSnapshot(
      database,
      { ...request, isIntact },
      progress.createStage(0, snapshotEnd),
    );

    const isStored = (name: string) =>
      (photosByName.get(name)?.size ?? Infinity) <= MAX_PHOTO_BYTES;
    const newestPhotos = snapshot.fileNames
      .filter(isStored)
      .flatMap((name) => photosByName.get(name) ?? [])
      .reverse();
    yield* FileStore.use((files) => files.removeDirectory(BACKUP_DIRECTORY));
    const plan = yield* planBackup(sumLengths(snapshot.bodyChunks), newestPhotos, request);
    const unreadableNames = yield* writeAndShareParts(
      { ...plan, exportedAt, snapshot },
      request,
      progress.createStage(snapshotEnd, 1),
    );

    if (isIntact) {
      // The files have left the device, so a full disk here must not make the backup look failed.
      yield* updateSingleton(database, "deviceState", (device) =>
        plan.omitsPhotos
          ? { lastRecordsBackupAt: exportedAt }
          : markBackedUp(device, exportedAt, savedChangeCount),
      ).pipe(logFailure("backup"));
    }
    const missingNames = [
      ...snapshot.fileNames.filter((name) => !isStored(name)),
      ...unreadableNames,
    ];
    return {
      partCount: plan.parts.length,
      omitsPhotos: plan.omitsPhotos,
      missingPhotoCount: missingNames.length,
      missingPhotoJobs: [
        ...new Set(missingNames.flatMap((name) => snapshot.findJobTitle(name) ?? [])),
      ],
    };
  });
