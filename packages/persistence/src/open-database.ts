import { storageFailed, type StorageFailed } from "@panetally/contracts/errors";

import type { Connection } from "./connection";
import { MIGRATIONS } from "./migrations/migration-list";
import { runMigrations, type Migration } from "./migrations/run-migrations";
import { createSqliteDatabase, type SqliteDatabase } from "./sqlite/database";
import { CACHE_KIB, checkIntegrity, copyDatabase } from "./sqlite/file-operations";

export type OpenResult =
  | { readonly status: "open"; readonly database: SqliteDatabase }
  | { readonly status: "newer" }
  | { readonly status: "failed"; readonly error: StorageFailed };

type OpenOptions = {
  /** Called before a migration of stored data, which starts only if the promise resolves. */
  readonly saveCopy: (copyTo: (name: string) => Promise<void>) => Promise<void>;
  /** Reports a migration of stored data, from 0 when it starts. A new database reports nothing. */
  readonly onProgress?: (percent: number) => void;
  readonly migrations?: ReadonlyArray<Migration>;
};

// A confirmed write must outlive a dead battery, and on iOS only fullfsync reaches the flash.
// Where there is no WAL, as in a browser, SQLite keeps its rollback journal.
// Large pages let a first sum over ten years read the file a quarter as often.
const PRAGMAS = `
  PRAGMA page_size = 16384;
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA wal_autocheckpoint = 256;
  PRAGMA journal_size_limit = 4194304;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -${CACHE_KIB};
`;

/** Only reads, so that a file which is refused stays as it was found. */
async function readVersion(connection: Connection, latestVersion: number): Promise<number> {
  const version = Number((await connection.rows("PRAGMA user_version", [])).flat()[0]);
  if (version > latestVersion) return version;
  const names = (await connection.rows("SELECT name FROM sqlite_schema", [])).flat();
  const isOurs = version > 0 ? names.includes("device_state") : version === 0 && names.length === 0;
  if (!isOurs) throw new Error(`malformed database schema for user_version ${version}`);
  return version;
}

// The shares of the time that ten years of records take, from version 1.
const PERCENT_AFTER_CHECK = 10;
const PERCENT_AFTER_COPY = 15;
const PERCENT_AFTER_STEPS = 95;

const ignoreProgress = (): void => {};

async function upgradeDatabase(
  connection: Connection,
  fromVersion: number,
  { saveCopy, migrations, onProgress }: Required<OpenOptions>,
): Promise<void> {
  onProgress(0);
  // A damaged file can be neither copied nor checked. It is migrated so that it can be salvaged.
  const isIntact = await checkIntegrity(connection);
  onProgress(PERCENT_AFTER_CHECK);
  if (fromVersion > 0 && isIntact) await saveCopy((name) => copyDatabase(connection, name));
  onProgress(PERCENT_AFTER_COPY);
  await runMigrations(connection, {
    migrations,
    fromVersion,
    isIntact,
    onProgress: (fraction) =>
      onProgress(
        Math.round(PERCENT_AFTER_COPY + fraction * (PERCENT_AFTER_STEPS - PERCENT_AFTER_COPY)),
      ),
  });
}

/** Never wipes or replaces a file. `connect` opens a new connection to the same file at each call. */
export async function openDatabase(
  connect: () => Promise<Connection>,
  { saveCopy, migrations = MIGRATIONS, onProgress = ignoreProgress }: OpenOptions,
): Promise<OpenResult> {
  let connection: Connection | undefined;
  try {
    connection = await connect();
    const version = await readVersion(connection, migrations.length);
    if (version > migrations.length) {
      await connection.close();
      return { status: "newer" };
    }
    await connection.exec(PRAGMAS);
    if (version < migrations.length)
      await upgradeDatabase(connection, version, {
        saveCopy,
        migrations,
        onProgress: version === 0 ? ignoreProgress : onProgress,
      });
    return { status: "open", database: createSqliteDatabase(connection, connect) };
  } catch (cause) {
    await connection?.close().catch(() => {});
    return { status: "failed", error: storageFailed(cause) };
  }
}
