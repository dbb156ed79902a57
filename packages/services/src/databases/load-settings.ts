import { attempt, StorageFailed } from "@panetally/contracts/errors";
import type { Failure } from "@panetally/contracts/errors";
import type { LocalDefaults } from "@panetally/contracts/settings/defaults";
import type { Settings } from "@panetally/contracts/settings/records";
import { storedSettings } from "@panetally/persistence/queries/settings";
import { Repository } from "@panetally/persistence/repository";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "../action";
import { initializeDatabase } from "../settings/initialize-database";
import { readManifest, updateManifest } from "./manifest";
import { recordRegion } from "./record-region";

const isDamage = (failure: Failure): boolean => failure._tag === "StorageFailed" && failure.damaged;

/** Returns the current database's settings. The first launch writes them from `getDefaults`. */
export const loadSettings = (
  database: SqliteDatabase,
  getDefaults: () => LocalDefaults,
): DeviceAction<Settings> =>
  Effect.gen(function* () {
    const [stored] = yield* attempt(() => database.read(storedSettings, null));
    if (stored?.countryStatus === "unrecorded") {
      // The records of a damaged file must stay within reach. The next start tries again.
      return yield* recordRegion(database, stored, getDefaults().region).pipe(
        Effect.catchIf(isDamage, () => Effect.succeed({ ...stored, region: getDefaults().region })),
      );
    }
    if (stored !== undefined) return stored;

    // SQLite opens an emptied or missing file as a new one, which would hide the loss.
    if ((yield* readManifest).isInitialized) {
      const cause = new Error("The settings table of an initialized database is empty");
      return yield* new StorageFailed({ damaged: true, diskFull: false, cause });
    }
    const settings = yield* Effect.provideService(
      initializeDatabase(getDefaults()),
      Repository,
      database.repository,
    );
    yield* updateManifest(() => ({ isInitialized: true }));
    return settings;
  });
