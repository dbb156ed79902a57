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
  sql,
  type SQL,
} from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import * as Effect from "effect/Effect";
import * as Fields from "effect/Record";
import * as Struct from "effect/Struct";

import type { Sql } from "../query";
import type { Slice, Transaction } from "../repository";
import { documentsAmong, requireOwnNumbers, rowsOf } from "../rows";
import { batchesOf } from "./batches";
import { replaceLines, withLines } from "./lines";
import { DOCUMENT_TABLES, recordColumns, TABLES } from "./tables";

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
  const table: RecordTable = TABLES[entity];
  const later =
    slice?.after === undefined
      ? undefined
      : gt(table.seq, db.select({ seq: table.seq }).from(table).where(eq(table.id, slice.after)));
  const all = db
    .select(recordColumns<SQLiteTable>(table))
    .from(table)
    .where(and(matching(table, match), later))
    .orderBy(table.seq);
  const found: ReadonlyArray<object> = await (slice === undefined ? all : all.limit(slice.limit));
  const rows = found as ReadonlyArray<Records[Kind]>;
  const lines = DOCUMENT_TABLES[entity]?.lines;
  return lines === undefined ? rows : withLines(db, lines, rows);
};

const upsert = (db: Sql, table: RecordTable, rows: ReadonlyArray<object>) => {
  const changing = Struct.omit(getColumns<SQLiteTable>(table), ["seq", "id"]);
  const set = Fields.map(changing, ({ name }) => sql`excluded.${sql.identifier(name)}`);
  return attempt(() =>
    db
      .insert(table)
      .values([...rows])
      .onConflictDoUpdate({ target: table.id, set }),
  );
};

// The browser's constraint errors carry no detail, so the rules that a user can meet are checked
// before writing.
const saveBatch = Effect.fnUntraced(function* <Kind extends Entity>(
  db: Sql,
  entity: Kind,
  records: ReadonlyArray<Records[Kind]>,
) {
  const rows = yield* rowsOf(entity, records);
  const tables = DOCUMENT_TABLES[entity];
  if (tables === undefined) return yield* upsert(db, TABLES[entity], rows);

  const { heads, lines } = tables;
  const documents = documentsAmong(records);
  const numbers = documents.map(({ number }) => number);
  const holders = yield* attempt(() =>
    db
      .select({ id: heads.id, number: heads.number })
      .from(heads)
      .where(inArray(heads.number, numbers)),
  );
  yield* requireOwnNumbers([...holders, ...documents]);
  yield* upsert(db, heads, rows);
  return yield* attempt(() => replaceLines(db, lines, documents));
});

const requireUnusedClients = Effect.fnUntraced(function* (db: Sql, match: object) {
  const uses = [jobs, invoices].map((table) =>
    exists(db.select({ seq: table.seq }).from(table).where(eq(table.clientId, clients.id))),
  );
  const used = yield* attempt(() => db.$count(clients, and(matching(clients, match), or(...uses))));
  if (used > 0) yield* new ClientInUse();
});

export const createSqliteOperations = (db: Sql): Transaction => ({
  list: (entity, match, slice) => attempt(() => select(db, entity, match, slice)),
  get: (entity, id) => attempt(async () => (await select(db, entity, { id }))[0]),
  save: (entity, records) =>
    Effect.forEach(batchesOf(records), (batch) => saveBatch(db, entity, batch), { discard: true }),
  delete: (entity, match) =>
    Effect.andThen(
      entity === "client" ? requireUnusedClients(db, match) : Effect.void,
      attempt(async () => {
        const table: RecordTable = TABLES[entity];
        await db.delete(table).where(matching(table, match));
      }),
    ),
  setUnpaidStatus: (match, status) =>
    attempt(async () => {
      const update = db.update(invoices).set({ status }).where(matching(invoices, match));
      return (await update.returning({ seq: invoices.seq })).length;
    }),
});
