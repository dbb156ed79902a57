import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "./action";
import { removeExpiredBackupFiles } from "./backup/backup-files";
import { updateDailyCopy } from "./databases/daily-copy";
import { changeDatabaseFiles } from "./databases/file-lifecycle";
import { readManifest, updateManifest } from "./databases/manifest";
import { expireRetained } from "./databases/retention";
import { logFailure, now, today } from "./environment";
import { removeExpiredExports } from "./export/export-files";
import { readSingleton, updateSingleton } from "./singletons";

const refreshManifest = Effect.gen(function* () {
  const manifest = yield* readManifest;
  const retained = expireRetained(manifest.retained, yield* today);
  // A first launch can be killed between writing the settings and writing the manifest.
  if (manifest.isInitialized && JSON.stringify(retained) === JSON.stringify(manifest.retained))
    return;
  yield* updateManifest(() => ({ retained, isInitialized: true }));
});

const maintainDatabase = Effect.fnUntraced(function* (database: SqliteDatabase) {
  const { changedSince, lastBackupAt } = yield* readSingleton(database, "deviceState");
  const hasRecords = changedSince !== null || lastBackupAt !== null;
  if (hasRecords) yield* updateDailyCopy(database).pipe(logFailure("dailyCopy"));

  // A change made while the clock was ahead would postpone the backup reminder by as much.
  const currentTime = yield* now;
  if (changedSince !== null && changedSince > currentTime) {
    yield* updateSingleton(database, "deviceState", () => ({ changedSince: currentTime }));
  }
});

/** For each launch and each change of day. It never fails, and a failed step does not stop the others. */
export const runDailyMaintenance = (database: SqliteDatabase): DeviceAction =>
  changeDatabaseFiles(
    Effect.forEach(
      [removeExpiredBackupFiles, removeExpiredExports, refreshManifest, maintainDatabase(database)],
      logFailure("maintenance"),
      { discard: true },
    ),
  );
