import { randomUUID } from "node:crypto";
import { mkdirSync } from "node:fs";
import { rename } from "node:fs/promises";
import { join } from "node:path";

import type { Read } from "@panetally/persistence/query";
import type { Repository } from "@panetally/persistence/repository";
import { openSqlite } from "@panetally/persistence/test/sqlite-connection";
import type { Action } from "@panetally/services/action";
import { inspectBackup } from "@panetally/services/backup/inspect-backup";
import { makeBackup } from "@panetally/services/backup/make-backup";
import { restoreBackup } from "@panetally/services/backup/restore-backup";
import type { Environment } from "@panetally/services/environment";
import { createActionRunner } from "@panetally/services/run-action";
import { initializeDatabase } from "@panetally/services/settings/initialize-database";
import type { Database } from "better-sqlite3";

import { diskFileStore, diskSource } from "./disk";

type Run = <Value>(action: Action<Value>) => Promise<Value>;

export type DiskBooks = {
  readonly database: Database;
  readonly repository: Repository["Service"];
  readonly read: Read;
  /** Throws where the action fails. */
  readonly run: Run;
  readonly backUp: (zip: string) => Promise<void>;
  readonly restore: (zip: string) => Promise<void>;
};

/** Starts as the app does, with the database and the files in a directory on this machine's disk. */
export const booksIn = async (
  directory: string,
  environment: Environment["Service"] = { clock: () => new Date(), uuid: randomUUID },
): Promise<DiskBooks> => {
  mkdirSync(directory, { recursive: true });
  const { connection, repository, read } = await openSqlite(join(directory, "panetally.db"));
  const runAction = createActionRunner({
    repository,
    files: diskFileStore(directory),
    environment,
  });
  const run: Run = async (action) => {
    const outcome = await runAction(action);
    if (!outcome.ok) throw outcome.failure;
    return outcome.value;
  };
  await run(initializeDatabase({ language: "en", currency: { symbol: "$", decimals: 2 } }));
  return {
    database: connection.database,
    repository,
    read,
    run,
    backUp: (zip) =>
      run(
        makeBackup({
          acceptFewerPhotos: async () => false,
          handOver: (file) =>
            rename(join(directory, file.directory, file.name), zip).then(() => true),
        }),
      ),
    restore: async (zip) => run(restoreBackup(await run(inspectBackup(await diskSource(zip))))),
  };
};
