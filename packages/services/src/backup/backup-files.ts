import { getBackupNamePrefix } from "@panetally/contracts/backup/format";
import { addDays } from "@panetally/contracts/days";
import { FileStore } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "../action";
import { today } from "../environment";

export const BACKUP_DIRECTORY = "backups";

/** Keeps today's and yesterday's, because the app that received a file may still be reading it. */
export const removeExpiredBackupFiles: DeviceAction = Effect.gen(function* () {
  const files = yield* FileStore;
  const day = yield* today;
  const recentPrefixes = [day, addDays(day, -1)].map(getBackupNamePrefix);
  for (const { name } of yield* files.files(BACKUP_DIRECTORY)) {
    const isRecent = recentPrefixes.some((prefix) => name.startsWith(prefix));
    if (!isRecent) yield* files.remove({ directory: BACKUP_DIRECTORY, name });
  }
});
