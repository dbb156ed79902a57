import { basename, dirname } from "node:path";

import { LISTED, type BusinessRecords } from "@panetally/contracts/backup/format";
import { FileStore } from "@panetally/persistence/file-store";
import { paceFor } from "@panetally/services/backup/pace";
import { writeArchive } from "@panetally/services/backup/write-archive";
import { dataWriter } from "@panetally/services/backup/write-data";
import * as Effect from "effect/Effect";

import { diskFileStore } from "../lib/disk";
import { drawPhoto } from "./photos";

/** Writes a sample business, with its photos, as a backup that the app restores. */
export const writeSampleBackup = (
  { settings, lists }: BusinessRecords,
  path: string,
  exportedAt: Date = new Date(),
): Promise<void> => {
  const moment = exportedAt.toISOString();
  const writer = dataWriter(moment, settings);
  for (const entity of LISTED) writer.add(entity, lists[entity]);
  const photos = lists.jobPhoto.map((photo) => {
    const bytes = drawPhoto(photo);
    return { name: photo.fileName, size: bytes.length, read: Effect.succeed(bytes) };
  });
  const contents = { exportedAt: moment, data: writer.chunks(), photos };
  return writeArchive({ directory: ".", name: basename(path) }, contents, paceFor({})).pipe(
    Effect.provideService(FileStore, diskFileStore(dirname(path))),
    Effect.runPromise,
  );
};
