import { BackupFileError } from "@panetally/contracts/backup/errors";
import {
  DATA_ENTRY,
  getPhotoEntryPath,
  MAX_DATA_BYTES,
  MAX_PHOTO_BYTES,
} from "@panetally/contracts/backup/format";
import type { FileReader } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

import type { ItemSource } from "../item-source";
import { readZipDirectory } from "../zip/read-directory";
import { createEntrySource } from "../zip/read-entry";

export type ArchiveFile = {
  readonly size: number;
  readonly forEachChunk: ItemSource<Uint8Array, BackupFileError>;
};

export type BackupArchive = {
  readonly entryCount: number;
  readonly data: ArchiveFile;
  readonly findPhoto: (fileName: string) => ArchiveFile | undefined;
};

/** Windows tools write backslashes, and macOS splits accents from their letters. */
const normalizeEntryPath = (name: string): string =>
  name
    .split(/[\\/]/)
    .filter((segment) => segment !== "" && segment !== ".")
    .join("/")
    .normalize("NFC");

const isDataEntry = (path: string): boolean =>
  path.split("/").at(-1) === DATA_ENTRY && !path.split("/").includes("__MACOSX");

const getDepth = (path: string): number => path.split("/").length;

/** Reads only the ZIP's directory. The outermost `data.json` marks the root of the backup. */
export const openArchive = (file: FileReader): Effect.Effect<BackupArchive, BackupFileError> =>
  Effect.gen(function* () {
    const entries = (yield* readZipDirectory(file)).map((entry) => ({
      ...entry,
      path: normalizeEntryPath(entry.name),
    }));
    const [dataEntry, nextDataEntry] = entries
      .filter(({ path }) => isDataEntry(path))
      .sort((left, right) => getDepth(left.path) - getDepth(right.path));
    if (dataEntry === undefined) return yield* new BackupFileError({ reason: "noData" });
    if (nextDataEntry !== undefined && getDepth(nextDataEntry.path) === getDepth(dataEntry.path)) {
      return yield* new BackupFileError({ reason: "severalBackups" });
    }
    if (dataEntry.size > MAX_DATA_BYTES)
      return yield* new BackupFileError({ reason: "dataTooLarge" });
    if (entries.some((entry) => entry !== dataEntry && entry.size > MAX_PHOTO_BYTES)) {
      return yield* new BackupFileError({ reason: "photoTooLarge" });
    }

    const rootPath = dataEntry.path.slice(0, -DATA_ENTRY.length);
    const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
    return {
      entryCount: entries.length,
      data: {
        size: dataEntry.size,
        forEachChunk: createEntrySource(file, dataEntry, "damagedData"),
      },
      findPhoto: (fileName) => {
        const entry = entriesByPath.get(normalizeEntryPath(rootPath + getPhotoEntryPath(fileName)));
        return (
          entry && {
            size: entry.size,
            forEachChunk: createEntrySource(file, entry, "damagedPhoto"),
          }
        );
      },
    };
  });
