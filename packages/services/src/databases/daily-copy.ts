import { localDay } from "@panetally/contracts/days";
import type { Settings } from "@panetally/contracts/settings/records";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "../action";
import { today } from "../environment";
import { hasFreeSpace } from "../files";
import { readSingleton } from "../singletons";
import { changeDatabaseFiles } from "./file-lifecycle";
import { readManifest } from "./manifest";
import { openScopedDatabase, saveDatabaseCopy } from "./open-database-file";

// The copy must not take the space that the next save or a backup of the records needs.
const FREE_SPACE_FACTOR = 2;

/** Copies the current `database` unless today's copy exists. A damaged file never replaces the copy. */
export const updateDailyCopy = (database: SqliteDatabase): DeviceAction =>
  Effect.gen(function* () {
    const { current, dailyCopy } = yield* readManifest;
    if (dailyCopy !== null && localDay(new Date(dailyCopy.createdAt)) === (yield* today)) return;
    if (!(yield* database.checkIntegrity)) return;
    if (!(yield* hasFreeSpace((yield* database.readSizeBytes) * FREE_SPACE_FACTOR))) return;
    yield* saveDatabaseCopy(current.number, database.copyTo);
  });

/** Returns null if there is no daily copy. */
export const readDailyCopySettings: DeviceAction<Settings | null> = changeDatabaseFiles(
  Effect.gen(function* () {
    const { dailyCopy } = yield* readManifest;
    if (dailyCopy === null) return null;
    return yield* readSingleton(yield* openScopedDatabase(dailyCopy.number), "settings");
  }),
);
