import type { Entity, Records } from "@panetally/contracts/entities";
import { attempt, type StorageFailed } from "@panetally/contracts/errors";
import * as Effect from "effect/Effect";

import type { Connection } from "../connection";
import type { Repository } from "../repository";
import { insertRecords } from "./insert";
import { refreshAllJobSummaries } from "./job-summaries";
import { reconcileRestoredBilling } from "./reconcile-billing";
import { reconcileFittings } from "./reconcile-fittings";
import { reconcileRestoredStock } from "./reconcile-stock";

/** The caller has validated `records`: their limits, their uniqueness and their references. */
export type InsertRecords = <Kind extends Entity>(
  entity: Kind,
  records: ReadonlyArray<Records[Kind]>,
) => Effect.Effect<void, StorageFailed>;

type Loader<Value, Failure, Needs> = (
  insert: InsertRecords,
) => Effect.Effect<Value, Failure, Needs>;

/**
 * Fills a new database from a backup of `schemaVersion`, in one transaction and in any order of entities.
 * There is no journal on disk, so the file must be discarded unless this succeeds.
 */
export type BulkLoad = <Value, Failure, Needs>(
  schemaVersion: number,
  load: Loader<Value, Failure, Needs>,
) => Effect.Effect<Value, Failure | StorageFailed, Needs>;

const INDEXES_SQL = "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND sql IS NOT NULL";

export const runBulkLoad = <Value, Failure, Needs>(
  connection: Connection,
  repository: Repository["Service"],
  schemaVersion: number,
  load: Loader<Value, Failure, Needs>,
): Effect.Effect<Value, Failure | StorageFailed, Needs> =>
  Effect.gen(function* () {
    const exec = (sql: string) => attempt(() => connection.exec(sql));
    yield* exec("PRAGMA journal_mode = MEMORY; PRAGMA foreign_keys = OFF");
    const result = yield* repository.transact(
      Effect.fnUntraced(function* () {
        // Sorting an index once is faster than updating it for each row.
        const indexes = yield* attempt(() => connection.rows(INDEXES_SQL, []));
        yield* exec(indexes.map(([name]) => `DROP INDEX "${name}";`).join(""));
        const value = yield* load((entity, records) =>
          attempt(() => insertRecords(connection, entity, records, "fail")),
        );
        yield* exec(indexes.map(([, sql]) => `${sql};`).join(""));
        yield* attempt(() => reconcileRestoredBilling(connection, schemaVersion));
        yield* attempt(() => reconcileRestoredStock(connection, schemaVersion));
        yield* attempt(() => reconcileFittings(connection));
        yield* attempt(() => refreshAllJobSummaries(connection));

        return value;
      }),
    );
    yield* exec("PRAGMA journal_mode = DELETE; PRAGMA foreign_keys = ON");
    return result;
  });
