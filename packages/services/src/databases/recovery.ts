import { StorageFailed } from "@panetally/contracts/errors";
import type { LocalDefaults } from "@panetally/contracts/settings/defaults";
import type { Theme } from "@panetally/contracts/settings/records";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import { Repository } from "@panetally/persistence/repository";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "../action";
import { initializeDatabase } from "../settings/initialize-database";
import { updateSingleton } from "../singletons";
import { changeDatabaseFiles, removeUnreferencedFiles } from "./file-lifecycle";
import { readManifest, updateManifest } from "./manifest";
import { openScopedDatabase } from "./open-database-file";
import { stageDatabase, switchDatabase } from "./switch-database";

/** Fails if the file is missing, which SQLite would open as an empty database. */
const openInitializedDatabase = Effect.fnUntraced(function* (number: number) {
  const database = yield* openScopedDatabase(number);
  const settings = yield* database.repository.transact(({ get }) => get("settings", SINGLETON_ID));
  if (settings !== undefined) return database;
  const cause = new Error(`Database ${number} has no settings`);
  return yield* new StorageFailed({ damaged: true, diskFull: false, cause });
});

/** Returns to the retained database `number`, and retains `current` in turn. */
export const undoReplacement = (current: SqliteDatabase | null, number: number): DeviceAction =>
  changeDatabaseFiles(
    Effect.gen(function* () {
      const retained = (yield* readManifest).retained.find(
        (generation) => generation.number === number,
      );
      if (retained === undefined) throw new Error(`Database ${number} is not retained`);
      const incoming = yield* openInitializedDatabase(number);
      const generation = { number, photoDirectories: retained.photoDirectories };
      const reason = retained.reason === "undo" ? "restore" : "undo";
      yield* switchDatabase({ outgoing: current, incoming, generation, reason });
    }),
  );

/** The daily copy has no photos of its own, so it shares those of `current`. */
export const restoreDailyCopy = (current: SqliteDatabase | null): DeviceAction =>
  changeDatabaseFiles(
    Effect.gen(function* () {
      const manifest = yield* readManifest;
      if (manifest.dailyCopy === null) throw new Error("manifest.dailyCopy is null");
      const { number } = manifest.dailyCopy;
      const incoming = yield* openInitializedDatabase(number);
      yield* switchDatabase({
        outgoing: current,
        incoming,
        generation: { ...manifest.current, number },
        reason: "restore",
      });
    }),
  );

/** Replaces `current` with the database of a first launch. */
export const resetDatabase = (
  current: SqliteDatabase,
  { theme, ...defaults }: LocalDefaults & { readonly theme: Theme },
): DeviceAction =>
  changeDatabaseFiles(
    Effect.gen(function* () {
      const { number, database, photoDirectory } = yield* stageDatabase;
      yield* Effect.provideService(initializeDatabase(defaults), Repository, database.repository);
      yield* updateSingleton(database, "settings", () => ({ theme }));
      yield* updateSingleton(database, "deviceState", () => ({ photoFolder: photoDirectory }));
      const generation = { number, photoDirectories: [photoDirectory] };
      yield* switchDatabase({ outgoing: current, incoming: database, generation, reason: "reset" });
    }),
  );

/** Deletes every retained database and its photos. */
export const discardRetainedDatabases: DeviceAction = changeDatabaseFiles(
  Effect.gen(function* () {
    // The files go first, because a full disk has no free space for the next manifest.
    const allocatedNumbers = yield* removeUnreferencedFiles({
      ...(yield* readManifest),
      retained: [],
    });
    yield* updateManifest(() => ({ retained: [], allocatedNumbers }));
  }),
);
