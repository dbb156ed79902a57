import type { RecordCounts } from "@panetally/contracts/backup/format";
import type { Timestamp } from "@panetally/contracts/days";
import { sumOf } from "@panetally/contracts/numbers";
import { FIRST_DEVICE_STATE } from "@panetally/contracts/settings/defaults";
import type { Settings } from "@panetally/contracts/settings/records";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "../../action";
import { listDevicePhotos, type DevicePhoto } from "../../databases/device-photos";
import type { StagedDatabase } from "../../databases/switch-database";
import { now } from "../../environment";
import { hasFreeSpace, readFileSizes, requireFreeSpace } from "../../files";
import type { ProgressReporter } from "../../progress";
import { readSingleton, updateSingleton } from "../../singletons";
import { addPhotoParts } from "./add-photo-parts";
import { importRecords } from "./import-records";
import type { FileOpener, OpenPart } from "./open-part";
import { copyPhotos, extractPhotos } from "./photo-files";
import { resettleInvoices } from "./resettle-invoices";

export type PickedBackup = OpenPart & {
  readonly settings: Settings;
  readonly otherParts: ReadonlyArray<FileOpener>;
};

export type RestorePreview = {
  readonly exportedAt: Timestamp;
  readonly counts: RecordCounts;
  /** Photos that are neither in the backup nor on the device. Their records are left out. */
  readonly lostPhotoCount: number;
  /** The parts whose photos can be added later. */
  readonly pendingParts: ReadonlyArray<number>;
};

// With its indexes, a database is about 1.5 times the size of its `data.json`.
const DATABASE_SIZE_FACTOR = 2;

// For the progress bar: extracting a photo takes about as long as importing this much JSON.
const DATA_BYTES_PER_PHOTO = 50_000;

/** Returns the directory that then holds `photos`. */
const keepDevicePhotos = Effect.fnUntraced(function* (
  photos: ReadonlyArray<DevicePhoto>,
  directory: string,
  isDirectoryEmpty: boolean,
  progress: ProgressReporter,
) {
  // With no free space for copies, a backup of records alone shares the directory that has the photos.
  const [sourceDirectory, ...otherDirectories] = new Set(photos.map((photo) => photo.directory));
  const canShare =
    isDirectoryEmpty && sourceDirectory !== undefined && otherDirectories.length === 0;
  if (canShare && !(yield* hasFreeSpace(sumOf(photos.map(({ size }) => size)))))
    return sourceDirectory;
  yield* copyPhotos(photos, directory, progress);
  return directory;
});

/** Fills the staged database and its photo directory. Nothing that is in use changes. */
export const stageBackup = (
  { archive, header, settings, otherParts }: PickedBackup,
  { database, photoDirectory }: StagedDatabase,
  progress: ProgressReporter,
): DeviceAction<RestorePreview> =>
  Effect.gen(function* () {
    const { data } = archive;
    const { schemaVersion, exportedAt, part } = header;
    yield* requireFreeSpace(data.size * DATABASE_SIZE_FACTOR);
    const devicePhotos = yield* listDevicePhotos;
    const isPhotoObtainable = (name: string) =>
      part.count > 1 || archive.findPhoto(name) !== undefined || devicePhotos.has(name);

    const firstPartEnd = 0.9 / (otherParts.length + 1);
    const recordsEnd =
      (firstPartEnd * data.size) / (data.size + archive.entryCount * DATA_BYTES_PER_PHOTO);
    const { counts, lostPhotoCount, fileNames } = yield* database.bulkLoad(
      schemaVersion,
      Effect.fnUntraced(function* (insert) {
        const pendingParts = Array.from({ length: part.count - 1 }, (_, index) => index + 2);
        yield* insert("deviceState", [
          {
            ...FIRST_DEVICE_STATE,
            photoFolder: photoDirectory,
            lastBackupAt: exportedAt,
            pendingParts,
          },
        ]);
        return yield* importRecords(
          { data, schemaVersion, settings, isPhotoObtainable },
          insert,
          progress.createStage(0, recordsEnd),
        );
      }),
    );
    yield* resettleInvoices(database);
    yield* extractPhotos(
      archive,
      fileNames,
      photoDirectory,
      progress.createStage(recordsEnd, firstPartEnd),
    );
    yield* addPhotoParts(database, otherParts, progress.createStage(firstPartEnd, 0.9));

    const extractedSizes = yield* readFileSizes(photoDirectory);
    const absentNames = fileNames.filter((name) => !extractedSizes.has(name));
    const keptPhotos = absentNames.flatMap((name) => devicePhotos.get(name) ?? []);
    const photoFolder = yield* keepDevicePhotos(
      keptPhotos,
      photoDirectory,
      extractedSizes.size === 0,
      progress.createStage(0.9, 1),
    );

    // A kept photo that no other part can hold is in no backup.
    const changeCount = part.count === 1 ? keptPhotos.length : 0;
    const changedSince = changeCount === 0 ? null : yield* now;
    const hasEveryPhoto = keptPhotos.length === absentNames.length;
    const pendingParts = hasEveryPhoto
      ? []
      : (yield* readSingleton(database, "deviceState")).pendingParts;
    yield* updateSingleton(database, "deviceState", () => ({
      photoFolder,
      changeCount,
      changedSince,
      pendingParts,
    }));
    yield* progress.report(1);
    return { exportedAt, counts, lostPhotoCount, pendingParts };
  });
