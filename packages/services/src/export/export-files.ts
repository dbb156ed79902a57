import { addDays, type Day } from "@panetally/contracts/days";
import { FileStore } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "../action";
import { today } from "../environment";

const EXPORT_DIRECTORY_PREFIX = "exports-";

export const getExportDirectory = (day: Day): string => EXPORT_DIRECTORY_PREFIX + day;

/** Keeps today's and yesterday's, because the app that received a file may still be reading it. */
export const removeExpiredExports: DeviceAction = Effect.gen(function* () {
  const files = yield* FileStore;
  const day = yield* today;
  const recentDirectories = [day, addDays(day, -1)].map(getExportDirectory);
  for (const directory of yield* files.directories) {
    if (directory.startsWith(EXPORT_DIRECTORY_PREFIX) && !recentDirectories.includes(directory))
      yield* files.removeDirectory(directory);
  }
});
