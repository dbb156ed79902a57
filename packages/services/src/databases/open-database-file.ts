import { attempt, NewerDatabaseError, type StorageFailed } from "@panetally/contracts/errors";
import { DatabaseFiles } from "@panetally/persistence/database-files";
import { openDatabase } from "@panetally/persistence/open-database";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import * as Effect from "effect/Effect";

import type { DeviceAction, DeviceDependencies } from "../action";
import { logFailure, now } from "../environment";
import {
  allocateDatabaseNumber,
  removeUnusedFiles,
  type ScopedDeviceAction,
} from "./file-lifecycle";
import { getDatabaseName, readManifest, updateManifest } from "./manifest";

type CopyTo = (name: string) => Effect.Effect<void, StorageFailed>;

/** Copies database `sourceNumber` to a new file. A copy of the current one becomes the daily copy. */
export const saveDatabaseCopy = (sourceNumber: number, copyTo: CopyTo): DeviceAction =>
  Effect.gen(function* () {
    // Otherwise each launch that is killed during its migration would leave a file.
    yield* removeUnusedFiles;
    const number = yield* allocateDatabaseNumber;
    yield* copyTo(getDatabaseName(number));
    if ((yield* readManifest).current.number !== sourceNumber) return;
    const dailyCopy = { number, createdAt: yield* now };
    yield* updateManifest(() => ({ dailyCopy }));
  });

/** Opens database `number`, and migrates it if an earlier version wrote it. */
export const openDatabaseFile = (
  number: number,
  onProgress?: (percent: number) => void,
): DeviceAction<SqliteDatabase> =>
  Effect.gen(function* () {
    const { connect } = yield* DatabaseFiles;
    const runPromise = Effect.runPromiseWith(yield* Effect.context<DeviceDependencies>());
    const result = yield* Effect.promise(() =>
      openDatabase(() => connect(getDatabaseName(number)), {
        onProgress,
        saveCopy: (copyTo) =>
          runPromise(saveDatabaseCopy(number, (name) => attempt(() => copyTo(name)))),
      }),
    );
    if (result.status === "open") return result.database;
    return yield* Effect.fail(result.status === "newer" ? new NewerDatabaseError() : result.error);
  });

export const openScopedDatabase = (number: number): ScopedDeviceAction<SqliteDatabase> =>
  Effect.acquireRelease(openDatabaseFile(number), ({ close }) => close.pipe(logFailure("cleanup")));
