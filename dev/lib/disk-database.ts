import { randomUUID } from "node:crypto";
import { mkdirSync } from "node:fs";
import { rename } from "node:fs/promises";
import { join } from "node:path";

import type { LocalDefaults } from "@panetally/contracts/settings/defaults";
import type { Read } from "@panetally/persistence/query";
import type { Repository } from "@panetally/persistence/repository";
import type { Action } from "@panetally/services/action";
import { makeBackup } from "@panetally/services/backup/make-backup";
import { restoreBackup } from "@panetally/services/backup/restore-backup";
import { loadSettings } from "@panetally/services/databases/load-settings";
import { getDatabaseName, readManifest } from "@panetally/services/databases/manifest";
import { openDatabaseFile } from "@panetally/services/databases/open-database-file";
import type { Environment } from "@panetally/services/environment";
import {
  createActionRunner,
  createDeviceActionRunner,
  getValueOrThrow,
} from "@panetally/services/run-action";
import type { Database } from "better-sqlite3";

import { createDatabaseDirectory } from "../../packages/persistence/test/lib/database-directory";
import { diskFileStore, openDiskFile } from "./disk";

const LOCAL_DEFAULTS: LocalDefaults = { language: "en", region: null };

export type DiskDatabase = {
  readonly database: Database;
  readonly repository: Repository["Service"];
  readonly read: Read;
  /** Throws if the action fails. */
  readonly run: <Value>(action: Action<Value>) => Promise<Value>;
  /** Writes part 1 to `zipPath`, and each later part to that path with its number appended. */
  readonly backUp: (zipPath: string) => Promise<void>;
  /** Replaces the database, so the directory must be opened again to see the records. */
  readonly restore: (...zipPaths: ReadonlyArray<string>) => Promise<void>;
};

/** Starts as the app does, with the databases and the files in `directory`. */
export async function openDiskDatabase(
  directory: string,
  overrides: Partial<Environment["Service"]> = {},
): Promise<DiskDatabase> {
  mkdirSync(directory, { recursive: true });
  const environment = {
    clock: () => new Date(),
    uuid: randomUUID,
    logError: console.error,
    ...overrides,
  };
  const services = { files: diskFileStore(directory), environment };
  const databaseFiles = createDatabaseDirectory(directory);
  const runDeviceAction = createDeviceActionRunner({ ...services, databaseFiles });

  const { number } = getValueOrThrow(await runDeviceAction(readManifest)).current;
  const current = getValueOrThrow(await runDeviceAction(openDatabaseFile(number)));
  getValueOrThrow(await runDeviceAction(loadSettings(current, () => LOCAL_DEFAULTS)));
  const name = getDatabaseName(number);
  const connection = databaseFiles.findOpenConnection(name);
  if (connection === undefined) throw new Error(`Database ${name} is not open`);
  const runAction = createActionRunner({ ...services, repository: current.repository });

  return {
    database: connection.database,
    repository: current.repository,
    read: current.read,
    run: async (action) => getValueOrThrow(await runAction(action)),
    backUp: async (zipPath) => {
      const backup = makeBackup(current, {
        isRecordsOnly: false,
        localDefaults: LOCAL_DEFAULTS,
        placeholderText: "Unreadable",
        confirmSalvage: async () => false,
        confirmRecordsOnly: async () => false,
        sharePart: async (location, { number }) => {
          await rename(
            join(directory, location.directory, location.name),
            number === 1 ? zipPath : `${zipPath}.${number}`,
          );
          return true;
        },
      });
      getValueOrThrow(await runDeviceAction(backup));
    },
    restore: async (...zipPaths) => {
      const files = zipPaths.map((path) => () => openDiskFile(path));
      getValueOrThrow(
        await runDeviceAction(restoreBackup(current, { files, confirmRestore: async () => true })),
      );
    },
  };
}
