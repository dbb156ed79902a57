import type { Day, Timestamp } from "@panetally/contracts/days";
import { storageFailed } from "@panetally/contracts/errors";
import { FIRST_DEVICE_STATE } from "@panetally/contracts/settings/defaults";
import { FileStore } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";
import * as Crc32 from "effect/encoding/Crc32";

import type { DeviceAction } from "../action";
import { discardFile, readTextFile, writeTextFile } from "../files";

/** A database file and the directories that hold its photos. */
export type Generation = {
  readonly number: number;
  readonly photoDirectories: ReadonlyArray<string>;
};

export type ReplacementReason = "restore" | "reset" | "undo";

/** A database that has been replaced, and that the user can return to. */
export type RetainedGeneration = Generation & {
  readonly reason: ReplacementReason;
  readonly replacedAt: Timestamp;
  /** When its records were current. Earlier than `replacedAt` for a daily copy. */
  readonly currentAt: Timestamp;
  readonly isBackedUp: boolean;
  /** The days on which the app has been used since the undo expired. */
  readonly expiredUseDays: ReadonlyArray<Day>;
};

type DailyCopy = { readonly number: number; readonly createdAt: Timestamp };

/** Lists the database files. Writing the manifest is what commits a replacement. */
export type Manifest = {
  /** 0 until a manifest has been written. */
  readonly revision: number;
  /** False until the first launch has written the settings. */
  readonly isInitialized: boolean;
  readonly current: Generation;
  /** Newest first. */
  readonly retained: ReadonlyArray<RetainedGeneration>;
  readonly dailyCopy: DailyCopy | null;
  /** The number of every file that may exist. One that no other field references is deleted. */
  readonly allocatedNumbers: ReadonlyArray<number>;
  readonly nextNumber: number;
};

export const PHOTO_DIRECTORY_PREFIX: string = FIRST_DEVICE_STATE.photoFolder;

const MANIFEST_DIRECTORY = "databases";

// The file store cannot sync, so a power cut can truncate all the revisions of one operation.
const RETAINED_REVISION_COUNT = 8;

export const getDatabaseName = (number: number): string =>
  number === 1 ? "panetally.db" : `panetally-${number}.db`;

const getRevisionLocation = (revision: number) => ({
  directory: MANIFEST_DIRECTORY,
  name: `manifest-${revision}.json`,
});

/** Version 1.0.0 has no manifest. It marks the database in use with an empty file named by its number. */
const inferManifest = Effect.fnUntraced(function* (fileNames: ReadonlyArray<string>) {
  const markedNumbers = fileNames.map(Number).filter(Number.isInteger);
  const number = Math.max(1, ...markedNumbers);
  const directories = yield* FileStore.use((files) => files.directories);
  const photoDirectories = [...new Set([PHOTO_DIRECTORY_PREFIX, ...directories])].filter((name) =>
    name.startsWith(PHOTO_DIRECTORY_PREFIX),
  );
  return {
    revision: 0,
    isInitialized: markedNumbers.length > 0,
    current: { number, photoDirectories },
    retained: [],
    dailyCopy: null,
    allocatedNumbers: [number],
    nextNumber: number + 1,
  };
});

/** The file holds the manifest's JSON, and its CRC-32 on a second line. */
const appendChecksum = (json: string) =>
  `${json}\n${Crc32.compute(new TextEncoder().encode(json))}`;

const readRevision = Effect.fnUntraced(function* (revision: number) {
  const text = yield* readTextFile(getRevisionLocation(revision));
  const [json = ""] = text.split("\n");
  if (text === appendChecksum(json)) return JSON.parse(json) as Manifest;
  return yield* storageFailed(new Error(`Manifest revision ${revision} has an invalid checksum`));
});

/** Returns the highest revision that is intact. */
export const readManifest: DeviceAction<Manifest> = Effect.gen(function* () {
  const fileNames = (yield* FileStore.use((files) => files.files(MANIFEST_DIRECTORY))).map(
    ({ name }) => name,
  );
  const revisions = fileNames
    .flatMap((name) => /^manifest-(\d+)\.json$/.exec(name)?.[1] ?? [])
    .map(Number)
    .sort((left, right) => right - left);
  for (const revision of revisions) {
    // Falling back after a transient read error would revert the latest change.
    const result = yield* Effect.result(Effect.retry(readRevision(revision), { times: 2 }));
    if (result._tag === "Success") return result.success;
    // Only a first revision can be lost without losing track of a database.
    if (revision === revisions.at(-1) && revisions[0] !== 1) return yield* result.failure;
  }
  return yield* inferManifest(fileNames);
});

export const updateManifest = (
  getChanges: (manifest: Manifest) => Partial<Manifest>,
): DeviceAction<Manifest> =>
  Effect.gen(function* () {
    const previous = yield* readManifest;
    const manifest = { ...previous, ...getChanges(previous), revision: previous.revision + 1 };
    const location = getRevisionLocation(manifest.revision);
    yield* Effect.onError(writeTextFile(location, appendChecksum(JSON.stringify(manifest))), () =>
      discardFile(location),
    );
    yield* discardFile(getRevisionLocation(manifest.revision - RETAINED_REVISION_COUNT));
    return manifest;
  });
