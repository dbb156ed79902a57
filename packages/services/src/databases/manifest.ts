import type { Timestamp } from "@panetally/contracts/days";
import { FIRST_DEVICE_STATE } from "@panetally/contracts/settings/defaults";
import { FileStore } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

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
  readonly isBackedUp: boolean;
};

export type DailyCopy = { readonly number: number; readonly createdAt: Timestamp };

/** Assigns each database file its role. Writing the manifest is what commits a replacement. */
export type Manifest = {
  /** 0 until a manifest has been written. */
  readonly revision: number;
  /** False until the first launch has written the settings. */
  readonly isInitialized: boolean;
  readonly current: Generation;
  /** Newest first. */
  readonly retained: ReadonlyArray<RetainedGeneration>;
  readonly dailyCopy: DailyCopy | null;
  /** The number of every file that may exist. One that has no role is deleted. */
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

/** Returns the highest revision that was written completely. */
export const readManifest: DeviceAction<Manifest> = Effect.gen(function* () {
  const fileNames = (yield* FileStore.use((files) => files.files(MANIFEST_DIRECTORY))).map(
    ({ name }) => name,
  );
  const revisions = fileNames
    .flatMap((name) => /^manifest-(\d+)\.json$/.exec(name)?.[1] ?? [])
    .map(Number)
    .sort((left, right) => right - left);
  for (const revision of revisions) {
    const text = yield* readTextFile(getRevisionLocation(revision));
    const parsed = yield* Effect.result(Effect.try(() => JSON.parse(text) as Manifest));
    if (parsed._tag === "Success") return parsed.success;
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
    yield* Effect.onError(writeTextFile(location, JSON.stringify(manifest)), () =>
      discardFile(location),
    );
    yield* discardFile(getRevisionLocation(manifest.revision - RETAINED_REVISION_COUNT));
    return manifest;
  });
