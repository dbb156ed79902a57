import { basename, dirname } from "node:path";

import type { BusinessRecords } from "@panetally/contracts/backup/format";
import { LIST_ENTITIES } from "@panetally/contracts/entities";
import { listFileNames } from "@panetally/contracts/record-files";
import { FileStore } from "@panetally/persistence/file-store";
import { createSnapshotBuilder } from "@panetally/services/backup/write/snapshot-builder";
import { writePart, type PartContents } from "@panetally/services/backup/write/write-part";
import { createProgressReporter } from "@panetally/services/progress";
import * as Effect from "effect/Effect";

import { diskFileStore } from "../lib/disk";
import { drawPhoto, drawReceipt } from "./photos";

/** Writes a sample business, with its photos, as a backup that the app restores. */
export function writeSampleBackup(
  { settings, lists }: BusinessRecords,
  path: string,
  exportedAt: Date = new Date(),
): Promise<void> {
  const builder = createSnapshotBuilder();
  for (const entity of LIST_ENTITIES) builder.addRecords(entity, lists[entity]);
  const images = new Map(lists.jobPhoto.map((photo) => [photo.fileName, drawPhoto(photo)]));
  for (const fileName of listFileNames("expense", lists.expense))
    images.set(fileName, drawReceipt());
  const contents: PartContents = {
    header: { exportedAt: exportedAt.toISOString(), part: { number: 1, count: 1 } },
    snapshot: builder.build(settings),
    dataCompression: "STORE",
    photos: [...images].map(([name, { length }]) => ({ directory: "photos", name, size: length })),
    readPhoto: ({ name }) => Effect.succeed(images.get(name) ?? null),
  };
  return writePart(
    { directory: ".", name: basename(path) },
    contents,
    createProgressReporter(),
  ).pipe(Effect.provideService(FileStore, diskFileStore(dirname(path))), Effect.runPromise);
}
