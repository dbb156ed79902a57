import type { Entity } from "@panetally/contracts/entities";
import { attempt, type StorageFailed } from "@panetally/contracts/errors";
import { drizzle } from "drizzle-orm/sqlite-proxy";
import * as Effect from "effect/Effect";
import * as Semaphore from "effect/Semaphore";

import type { Connection, SqlValue } from "../connection";
import type { Read } from "../query";
import type { Repository } from "../repository";
import { createRepository } from "../transactions";
import { runBulkLoad, type BulkLoad } from "./bulk-load";
import { createDamageDetector } from "./damage-detector";
import { checkIntegrity, copyDatabase, readSizeBytes, usesWriteAheadLog } from "./file-operations";
import { freezeLegacyDocuments, type LegacyFreeze } from "./freeze-documents";
import { createSummaryTracker } from "./job-summaries";
import { createSqliteOperations } from "./records";
import { salvageRows, type SalvagedRows } from "./salvage";

type StorageEffect<Value = void> = Effect.Effect<Value, StorageFailed>;

export type SqliteDatabase = {
  readonly repository: Repository["Service"];
  readonly read: Read;
  /** Resolves when a read, a write or `checkIntegrity` finds that the file is damaged. */
  readonly damageFound: Promise<void>;
  /** Reads the whole file, and returns whether it is intact. */
  readonly checkIntegrity: StorageEffect<boolean>;
  readonly readSizeBytes: StorageEffect<number>;
  /** Creates the file `name` beside the database. */
  readonly copyTo: (name: string) => StorageEffect;
  readonly salvageRows: (entity: Entity) => StorageEffect<SalvagedRows>;
  readonly bulkLoad: BulkLoad;
  /** Call inside `repository.transact`. */
  readonly freezeLegacyDocuments: (freeze: LegacyFreeze) => StorageEffect;
  readonly close: StorageEffect;
};

function parseStoredJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    // The app writes only valid JSON. The parser's own message would quote the user's text.
    throw new Error(`malformed JSON column of length ${json.length}`);
  }
}

// The proxy driver hands values over as SQLite stored them, unless it is told how to read them.
const CODECS = {
  "integer:boolean": { normalize: Boolean },
  "text:json": { normalize: parseStoredJson },
};

/** `connect` opens another connection to the file of `connection`. */
export function createSqliteDatabase(
  connection: Connection,
  connect: () => Promise<Connection>,
): SqliteDatabase {
  const db = drizzle(
    {
      run: (sql, values) => connection.run(sql, values),
      all: (sql: string, values: Array<SqlValue>) => connection.rows(sql, values),
      get: async (sql: string, values: Array<SqlValue>) => (await connection.rows(sql, values))[0],
    },
    { codecs: CODECS },
  );
  const { damageFound, isDamageFound, reportDamage, diagnose } = createDamageDetector(connection);
  const semaphore = Semaphore.makeUnsafe(1);
  const withLock: typeof diagnose = (effect) => semaphore.withPermit(diagnose(effect));
  const runLocked = <Value>(work: () => Promise<Value>) => withLock(attempt(work));
  const exec = (sql: string) => attempt(() => connection.exec(sql));

  // With a write-ahead log, a second connection reads without delaying the screens' queries.
  const readWholeFile = Effect.fnUntraced(function* <Value>(
    read: (reader: Connection) => Promise<Value>,
  ) {
    const isConcurrent = yield* runLocked(() => usesWriteAheadLog(connection));
    if (!isConcurrent) return yield* runLocked(() => read(connection));
    const reader = yield* attempt(connect);
    return yield* attempt(() => read(reader).finally(reader.close));
  });

  const summaries = createSummaryTracker(connection);
  const repository = createRepository({
    operations: createSqliteOperations(db, connection, summaries),
    begin: (depth) => exec(depth === 0 ? "BEGIN IMMEDIATE" : `SAVEPOINT depth_${depth}`),
    commit: (depth) =>
      depth === 0
        ? Effect.andThen(attempt(summaries.refreshStale), exec("COMMIT"))
        : exec(`RELEASE depth_${depth}`),
    rollback: (depth) =>
      exec(depth === 0 ? "ROLLBACK" : `ROLLBACK TO depth_${depth}; RELEASE depth_${depth}`),
    withLock,
  });

  return {
    repository,
    read: (query, args) => {
      // A Drizzle query starts when `then` is called. `await` would call it after the current render.
      const startQuery = () => query.run(db, args).then((result) => result);
      return Effect.runPromise(runLocked(startQuery));
    },
    damageFound,
    checkIntegrity: Effect.gen(function* () {
      const isIntact = !isDamageFound() && (yield* readWholeFile(checkIntegrity));
      if (!isIntact) reportDamage();
      return isIntact;
    }),
    readSizeBytes: runLocked(() => readSizeBytes(connection)),
    copyTo: (name) => readWholeFile((reader) => copyDatabase(reader, name)),
    salvageRows: (entity) => runLocked(() => salvageRows(connection, entity)),
    bulkLoad: (schemaVersion, load) => runBulkLoad(connection, repository, schemaVersion, load),
    freezeLegacyDocuments: (freeze) => attempt(() => freezeLegacyDocuments(connection, freeze)),
    close: semaphore.withPermit(attempt(() => connection.close())),
  };
}
