import { attempt, type Failure } from "@panetally/contracts/errors";
import { DatabaseFiles } from "@panetally/persistence/database-files";
import { FileStore } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";
import type { Scope } from "effect/Scope";
import * as Semaphore from "effect/Semaphore";

import type { DeviceAction, DeviceDependencies } from "../action";
import { logFailure } from "../environment";
import {
  getDatabaseName,
  PHOTO_DIRECTORY_PREFIX,
  readManifest,
  updateManifest,
  type Manifest,
} from "./manifest";

export type ScopedDeviceAction<Value = void> = Effect.Effect<
  Value,
  Failure,
  DeviceDependencies | Scope
>;

const manifestLock = Semaphore.makeUnsafe(1);

const removeDatabase = (number: number) =>
  DatabaseFiles.use(({ remove }) => attempt(() => remove(getDatabaseName(number))));

/** Reserves the number of a file that does not exist yet. */
export const allocateDatabaseNumber: DeviceAction<number> = Effect.gen(function* () {
  const { nextNumber: number, allocatedNumbers } = yield* readManifest;
  yield* updateManifest(() => ({
    nextNumber: number + 1,
    allocatedNumbers: [...allocatedNumbers, number],
  }));
  // An interrupted restore in version 1.0.0 leaves a file with the next number.
  yield* removeDatabase(number);
  return number;
});

/** Deletes what has no role in `manifest`, and returns the numbers that are still allocated. */
export const removeUnreferencedFiles = ({
  current,
  retained,
  dailyCopy,
  allocatedNumbers,
}: Manifest): DeviceAction<ReadonlyArray<number>> =>
  Effect.gen(function* () {
    const files = yield* FileStore;
    const generations = [current, ...retained];
    const isReferenced = (number: number) =>
      [...generations, dailyCopy].some((file) => file?.number === number);
    for (const number of allocatedNumbers) {
      if (!isReferenced(number)) yield* removeDatabase(number);
    }
    const usedDirectories = generations.flatMap(({ photoDirectories }) => photoDirectories);
    for (const directory of yield* files.directories) {
      const isUnused =
        directory.startsWith(PHOTO_DIRECTORY_PREFIX) && !usedDirectories.includes(directory);
      if (isUnused) yield* files.removeDirectory(directory);
    }
    return allocatedNumbers.filter(isReferenced);
  });

/** Never fails. What it cannot delete is deleted by a later call. */
export const removeUnusedFiles: DeviceAction = Effect.gen(function* () {
  const manifest = yield* readManifest;
  const allocatedNumbers = yield* removeUnreferencedFiles(manifest);
  if (allocatedNumbers.length < manifest.allocatedNumbers.length)
    yield* updateManifest(() => ({ allocatedNumbers }));
}).pipe(logFailure("cleanup"));

/** Runs `action` alone, then closes the databases that it opened and deletes its unused files. */
export const changeDatabaseFiles = <Value>(
  action: ScopedDeviceAction<Value>,
): DeviceAction<Value> =>
  manifestLock.withPermit(Effect.onExit(Effect.scoped(action), () => removeUnusedFiles));
