import type { Entity, Records } from "@panetally/contracts/entities";
import { attempt, ClientInUse } from "@panetally/contracts/errors";
import { invoices } from "@panetally/db/tables/billing";
import { clients } from "@panetally/db/tables/clients";
import { jobs } from "@panetally/db/tables/jobs";
import {
  and,
  eq,
  exists,
  getColumns,
  gt,
  gte,
  inArray,
  isNull,
  lt,
  or,
  type SQL,
} from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import * as Effect from "effect/Effect";

import type { Connection } from "../connection";
import { filterDocuments, requireStorable, requireUniqueNumbers } from "../constraints";
import type { Sql } from "../query";
import type { RecordOperations, Slice } from "../repository";
import { batchesOf } from "./batches";
import { insertRecords } from "./insert";
import { withLines } from "./lines";
import { DOCUMENT_TABLES, getRecordColumns, getTable } from "./tables";

type RecordTable = SQLiteTable & { readonly seq: SQLiteColumn; readonly id: SQLiteColumn };

const matching = (table: SQLiteTable, match: object): SQL | undefined =>
  and(
    ...Object.entries(match).map(([field, value]) => {
      const column = getColumns(table)[field];
      if (column === undefined) throw new Error(`No column holds ${field}`);
      if (value === null) return isNull(column);
      if (typeof value !== "object") return eq(column, value);
      return "before" in value ? lt(column, value.before) : gte(column, value.from);
    }),
  );

const select = async <Kind extends Entity>(
  db: Sql,
  entity: Kind,
  match: object,
  slice?: Slice<Kind>,
): Promise<ReadonlyArray<Records[Kind]>> => {
  const table: RecordTable = getTable(entity);
  const columns: Record<string, SQLiteColumn> = getRecordColumns<Entity>(entity);
  const later =
    slice?.after === undefined
      ? undefined
      : gt(table.seq, db.select({ seq: table.seq }).from(table).where(eq(table.id, slice.after)));
  const all = db
    .select(columns)
    .from(table)
    .where(and(matching(table, match), later))
    .orderBy(table.seq);
  const found: ReadonlyArray<object> = await (slice === undefined ? all : all.limit(slice.limit));
  const rows = found as ReadonlyArray<Records[Kind]>;
  const lines = DOCUMENT_TABLES[entity]?.lines;
  return lines === undefined ? rows : withLines(db, lines, rows);
};

// A constraint's error does not name the value, so the rules that a user can meet are checked first.
const saveBatch = Effect.fnUntraced(function* <Kind extends Entity>(
  db: Sql,
  connection: Connection,
  entity: Kind,
  records: ReadonlyArray<Records[Kind]>,
) {
  yield* requireStorable(entity, records);
  const tables = DOCUMENT_TABLES[entity];
  if (tables !== undefined) {
    const { documents: table, lines } = tables;
    const documents = filterDocuments(records);
    const numbers = documents.map(({ number }) => number);
    const storedDocuments = yield* attempt(() =>
      db
        .select({ id: table.id, number: table.number })
        .from(table)
        .where(inArray(table.number, numbers)),
    );
    yield* requireUniqueNumbers([...storedDocuments, ...documents]);
    const ids = documents.map(({ id }) => id);
    yield* attempt(() => db.delete(lines).where(inArray(lines.documentId, ids)));
  }
  yield* attempt(() => insertRecords(connection, entity, records, "update"));
});

const requireUnusedClients = Effect.fnUntraced(function* (db: Sql, match: object) {
  const uses = [jobs, invoices].map((table) =>
    exists(db.select({ seq: table.seq }).from(table).where(eq(table.clientId, clients.id))),
  );
  const used = yield* attempt(() => db.$count(clients, and(matching(clients, match), or(...uses))));
  if (used > 0) yield* new ClientInUse();
});

export const createSqliteOperations = (db: Sql, connection: Connection): RecordOperations => ({
  list: (entity, match, slice) => attempt(() => select(db, entity, match, slice)),
  get: (entity, id) => attempt(async () => (await select(db, entity, { id }))[0]),
  save: (entity, records) =>
    Effect.forEach(batchesOf(records), (batch) => saveBatch(db, connection, entity, batch), {
      discard: true,
    }),
  delete: (entity, match) =>
    Effect.andThen(
      entity === "client" ? requireUnusedClients(db, match) : Effect.void,
      attempt(async () => {
        const table: RecordTable = getTable(entity);
        await db.delete(table).where(matching(table, match));
      }),
    ),
  setUnpaidStatus: (match, status) =>
    attempt(async () => {
      const update = db.update(invoices).set({ status }).where(matching(invoices, match));
      return (await update.returning({ seq: invoices.seq })).length;
    }),
});
