import { attempt } from "@panetally/contracts/errors";
import { MIGRATIONS } from "@panetally/db/migrations";
import { drizzle } from "drizzle-orm/sqlite-proxy";
import * as Effect from "effect/Effect";
import * as Semaphore from "effect/Semaphore";

import type { Connection, SqlValue } from "./connection";
import type { Read } from "./query";
import type { Repository } from "./repository";
import { createSqliteOperations } from "./sqlite/records";
import { createRepository } from "./transactions";

type Opened = {
  readonly status: "open";
  readonly repository: Repository["Service"];
  readonly read: Read;
};

export type OpenResult =
  | Opened
  | { readonly status: "newer" }
  | { readonly status: "unreadable"; readonly cause: unknown };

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
  PRAGMA cache_size = -16384;
`;

// The proxy driver hands values over as SQLite stored them, unless it is told how to read them.
const CODECS = {
  "integer:boolean": { normalize: Boolean },
  "text:json": { normalize: (json: string): unknown => JSON.parse(json) },
};

const connect = (connection: Connection): Opened => {
  const db = drizzle(
    {
      run: (sql, values) => connection.run(sql, values),
      all: (sql: string, values: Array<SqlValue>) => connection.rows(sql, values),
      get: async (sql: string, values: Array<SqlValue>) => (await connection.rows(sql, values))[0],
    },
    { codecs: CODECS },
  );
  const turn = Semaphore.makeUnsafe(1);
  const exec = (sql: string) => attempt(() => connection.exec(sql));
  return {
    status: "open",
    repository: createRepository({
      records: createSqliteOperations(db),
      begin: exec("BEGIN IMMEDIATE"),
      commit: exec("COMMIT"),
      rollback: exec("ROLLBACK"),
      turn,
    }),
    read: (query, args) => {
      // A Drizzle query starts when `then` is called. `await` would call it after the current render.
      const startQuery = () => query.run(db, args).then((result) => result);
      return Effect.runPromise(turn.withPermit(attempt(startQuery)));
    },
  };
};

/** Only reads, so that a file which is refused stays as it was found. */
const versionOf = async (connection: Connection): Promise<number> => {
  const version = Number((await connection.rows("PRAGMA user_version", [])).flat()[0]);
  if (version > MIGRATIONS.length) return version;
  const names = (await connection.rows("SELECT name FROM sqlite_schema", [])).flat();
  const isOurs = version > 0 ? names.includes("device_state") : version === 0 && names.length === 0;
  if (!isOurs) throw new Error("The file is not a Panetally database");
  return version;
};

/** Never wipes or replaces a file. Whatever the result, closing the connection is the caller's job. */
export const openDatabase = async (connection: Connection): Promise<OpenResult> => {
  try {
    const version = await versionOf(connection);
    if (version > MIGRATIONS.length) return { status: "newer" };
    await connection.exec(PRAGMAS);
    const opened = connect(connection);
    if (version < MIGRATIONS.length) {
      const upgrade = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length};`];
      await Effect.runPromise(
        opened.repository.transact(() => attempt(() => connection.exec(upgrade.join("\n")))),
      );
    }
    return opened;
  } catch (cause) {
    return { status: "unreadable", cause };
  }
};
