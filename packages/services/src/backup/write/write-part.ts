import { BackupFileError } from "@panetally/contracts/backup/errors";
import {
  DATA_ENTRY,
  getPhotoEntryPath,
  type BackupHeader,
} from "@panetally/contracts/backup/format";
import { storageFailed, type Failure } from "@panetally/contracts/errors";
import { sumOf } from "@panetally/contracts/numbers";
import { FileStore, type FileLocation } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

import type { DevicePhoto } from "../../databases/device-photos";
import { discardFile, writeFile } from "../../files";
import type { ProgressReporter } from "../../progress";
import { concatBytes, sumLengths } from "../bytes";
import { openArchive } from "../read/archive";
import { createZipWriter, type ZipWriter } from "../zip/write-zip";
import { serializeData, type Snapshot } from "./snapshot-builder";

export type PartContents = {
  readonly header: BackupHeader;
  /** Only for part 1. */
  readonly snapshot: Snapshot | undefined;
  /** Without a JIT, deflating takes several times as long as the rest of a backup. */
  readonly dataCompression: "STORE" | "DEFLATE";
  readonly photos: ReadonlyArray<DevicePhoto>;
  /** Returns null for a photo that cannot be read, which is then left out. */
  readonly readPhoto: (photo: DevicePhoto) => Effect.Effect<Uint8Array | null>;
};

/** Returns the count of entries. One photo is in memory at a time. */
const writeEntries = Effect.fnUntraced(function* (
  writer: ZipWriter,
  contents: PartContents,
  progress: ProgressReporter,
) {
  const { header, snapshot, dataCompression, photos, readPhoto } = contents;
  const date = new Date(header.exportedAt);
  const dataChunks = serializeData(header, snapshot);
  const dataLength = sumLengths(dataChunks);
  const totalLength = dataLength + sumOf(photos.map(({ size }) => size));
  const data = {
    path: DATA_ENTRY,
    bytes: concatBytes(dataChunks),
    date,
    compression: dataCompression,
  };
  yield* writer.writeEntry(data, progress.createStage(0, dataLength / totalLength));

  let writtenLength = dataLength;
  for (const photo of photos) {
    const { name, size } = photo;
    const stage = progress.createStage(
      writtenLength / totalLength,
      (writtenLength + size) / totalLength,
    );
    const bytes = yield* readPhoto(photo);
    if (bytes !== null)
      yield* writer.writeEntry(
        { path: getPhotoEntryPath(name), bytes, date, compression: "STORE" },
        stage,
      );
    writtenLength += size;
  }
  return yield* writer.finish;
});

/** The directory is at the end of the file, so reading it back detects a short write. */
const verifyPart = Effect.fnUntraced(function* (
  location: FileLocation,
  expectedEntryCount: number,
) {
  const { entryCount } = yield* openArchive(yield* FileStore.use((files) => files.open(location)));
  if (entryCount !== expectedEntryCount) yield* new BackupFileError({ reason: "damaged" });
});

/** Leaves no file unless it succeeds. */
export const writePart = (
  location: FileLocation,
  contents: PartContents,
  progress: ProgressReporter,
): Effect.Effect<void, Failure, FileStore> =>
  Effect.gen(function* () {
    const entryCount = yield* writeFile(location, (append) =>
      writeEntries(createZipWriter(append), contents, progress),
    );
    yield* verifyPart(location, entryCount).pipe(
      Effect.catchTag("BackupFileError", (cause) => Effect.fail(storageFailed(cause))),
    );
  }).pipe(Effect.onError(() => discardFile(location)));
