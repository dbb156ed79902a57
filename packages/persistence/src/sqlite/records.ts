import type { Entity, Records } from "@panetally/contracts/entities";
import { attempt, ClientInUse } from "@panetally/contracts/errors";
import { invoices } from "@panetally/db/tables/billing";
import { clients } from "@panetally/db/tables/clients";
import { expenses } from "@panetally/db/tables/expenses";
import { jobs } from "@panetally/db/tables/jobs";
import { HAS_MATERIALS, orders } from "@panetally/db/tables/orders";
import { and, eq, exists, gt, inArray, or, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import * as Effect from "effect/Effect";

import type { Connection } from "../connection";
import { filterDocuments, requireStorable, requireUniqueNumbers } from "../constraints";
import { contains } from "../queries/fragments";
import type { Sql } from "../query";
import type { RecordOperations, Slice } from "../repository";
import { batchesOf } from "./batches";
import { insertRecords } from "./insert";
import type { SummaryTracker } from "./job-summaries";
import { withLines } from "./lines";
import { parseMatch } from "./match";
import { isInJsonArray, prepareOnce } from "./prepared";
import { DOCUMENT_TABLES, getRecordColumns, getTable, type DocumentTables } from "./tables";

type RecordTable = SQLiteTable & { readonly seq: SQLiteColumn; readonly id: SQLiteColumn };

/** Besides its documents, a job's summary columns follow from these. */
const JOB_RECORD_TABLES: Partial<Record<Entity, typeof orders | typeof expenses>> = {
  order: orders,
  expense: expenses,
};

const select = async <Kind extends Entity>(
  db: Sql,
  entity: Kind,
  match: object,
  slice?: Slice<Kind>,
): Promise<ReadonlyArray<Records[Kind]>> => {
  const { shape, createCondition, values } = parseMatch(match);
  const hasCursor = slice?.after !== undefined;
  const statement = prepareOnce(
    db,
    `select ${entity} ${shape} ${hasCursor} ${slice?.limit}`,
    () => {
      const table: RecordTable = getTable(entity);
      const columns: Record<string, SQLiteColumn> = getRecordColumns<Entity>(entity);
      const cursor = db
        .select({ seq: table.seq })
        .from(table)
        .where(eq(table.id, sql.placeholder("after")));
      const query = db
        .select(columns)
        .from(table)
        .where(and(createCondition(table), hasCursor ? gt(table.seq, cursor) : undefined))
        .orderBy(table.seq);
      return (slice === undefined ? query : query.limit(slice.limit)).prepare();
    },
  );
  const found: ReadonlyArray<object> = await statement.all({ ...values, after: slice?.after });
  const rows = found as ReadonlyArray<Records[Kind]>;
  const lines = DOCUMENT_TABLES[entity]?.lines;
  return lines === undefined ? rows : withLines(db, lines, rows);
};

const prepareDocumentStatements = (db: Sql, { documents, lines }: DocumentTables) => ({
  selectByNumbers: db
    .select({ id: documents.id, number: documents.number, jobId: documents.jobId })
    .from(documents)
    .where(isInJsonArray(documents.number, "numbers"))
    .prepare(),
  deleteLines: db.delete(lines).where(isInJsonArray(lines.documentId, "ids")).prepare(),
});

type Storage = {
  readonly db: Sql;
  readonly connection: Connection;
  readonly summaries: SummaryTracker;
};

// A constraint's error does not name the value, so the rules that a user can meet are checked first.
const saveBatch = Effect.fnUntraced(function* <Kind extends Entity>(
  { db, connection, summaries }: Storage,
  entity: Kind,
  records: ReadonlyArray<Records[Kind]>,
) {
  yield* requireStorable(entity, records);
  if (entity === "job") summaries.markStale(records.map(({ id }) => id));
  const table = JOB_RECORD_TABLES[entity];
  if (table !== undefined) {
    const saved = records as ReadonlyArray<Records["order" | "expense"]>;
    const selectJobIds = prepareOnce(db, `save ${entity}`, () =>
      db.select({ jobId: table.jobId }).from(table).where(isInJsonArray(table.id, "ids")).prepare(),
    );
    const ids = JSON.stringify(saved.map(({ id }) => id));
    const stored = yield* attempt(() => selectJobIds.all({ ids }));
    summaries.markStale([...stored, ...saved].map(({ jobId }) => jobId));
  }
  const tables = DOCUMENT_TABLES[entity];
  if (tables !== undefined) {
    const documents = filterDocuments(records);
    const { selectByNumbers, deleteLines } = prepareOnce(db, `save ${entity}`, () =>
      prepareDocumentStatements(db, tables),
    );
    const numbers = JSON.stringify(documents.map(({ number }) => number));
    const storedDocuments = yield* attempt(() => selectByNumbers.all({ numbers }));
    yield* requireUniqueNumbers([...storedDocuments, ...documents]);
    // A document keeps its number, so `storedDocuments` names the job that it may be leaving.
    summaries.markStale([...storedDocuments, ...documents].map(({ jobId }) => jobId));
    yield* attempt(() => deleteLines.run({ ids: JSON.stringify(documents.map(({ id }) => id)) }));
  }
  yield* attempt(() => insertRecords(connection, entity, records, "update"));
});

const requireUnusedClients = Effect.fnUntraced(function* (db: Sql, match: object) {
  const uses = [jobs, invoices].map((table) =>
    exists(db.select({ seq: table.seq }).from(table).where(eq(table.clientId, clients.id))),
  );
  const { createCondition, values } = parseMatch(match);
  const query = db
    .select({ id: clients.id })
    .from(clients)
    .where(and(createCondition(clients), or(...uses)))
    .limit(1);
  if ((yield* attempt(() => query.all(values))).length > 0) yield* new ClientInUse();
});

const UPDATE_SEQUENCES =
  "UPDATE settings SET next_quote_seq = ?, next_invoice_seq = ?, next_credit_note_seq = ?, next_order_seq = ?, highest_seq = ?, skipped_seq = ?";

export const createSqliteOperations = (
  db: Sql,
  connection: Connection,
  summaries: SummaryTracker,
): RecordOperations => ({
  list: (entity, match, slice) => attempt(() => select(db, entity, match, slice)),
  get: (entity, id) => attempt(async () => (await select(db, entity, { id }))[0]),
  listOrdersOfMaterial: (materialId) =>
    attempt(() => {
      // The subquery scans only the index.
      const matched = db
        .select({ seq: orders.seq })
        .from(orders)
        .where(and(HAS_MATERIALS, contains(orders.materialIds, materialId)));
      return db
        .select(getRecordColumns("order"))
        .from(orders)
        .where(inArray(orders.seq, matched))
        .orderBy(orders.seq);
    }),
  save: (entity, records) =>
    Effect.forEach(
      batchesOf(records),
      (batch) => saveBatch({ db, connection, summaries }, entity, batch),
      {
        discard: true,
      },
    ),
  delete: (entity, match) =>
    Effect.andThen(
      entity === "client" ? requireUnusedClients(db, match) : Effect.void,
      attempt(async () => {
        const table: RecordTable = getTable(entity);
        const { shape, createCondition, values } = parseMatch(match);
        const jobRecords = JOB_RECORD_TABLES[entity] ?? DOCUMENT_TABLES[entity]?.documents;
        if (jobRecords !== undefined) {
          const deleted = await db
            .select({ jobId: jobRecords.jobId })
            .from(jobRecords)
            .where(createCondition(jobRecords))
            .all(values);
          summaries.markStale(deleted.map(({ jobId }) => jobId));
        }
        await prepareOnce(db, `delete ${entity} ${shape}`, () =>
          db.delete(table).where(createCondition(table)).prepare(),
        ).run(values);
      }),
    ),
  setBillingState: (id, { isNoCharge, needsInvoice }) =>
    attempt(async () => {
      const statement = prepareOnce(db, `update job ${isNoCharge} ${needsInvoice}`, () =>
        db
          .update(jobs)
          .set({ isNoCharge, needsInvoice })
          .where(eq(jobs.id, sql.placeholder("id")))
          .prepare(),
      );
      await statement.run({ id });
      summaries.markStale([id]);
    }),
  setSequences: (settings) =>
    Effect.andThen(
      requireStorable("settings", [settings]),
      attempt(() =>
        connection.run(UPDATE_SEQUENCES, [
          settings.nextQuoteSeq,
          settings.nextInvoiceSeq,
          settings.nextCreditNoteSeq,
          settings.nextOrderSeq,
          JSON.stringify(settings.highestSeq),
          JSON.stringify(settings.skippedSeq),
        ]),
      ),
    ),

  setUnpaidStatus: (match, status) =>
    attempt(async () => {
      const { createCondition, values } = parseMatch(match);
      const update = db.update(invoices).set({ status }).where(createCondition(invoices));
      return (await update.returning({ seq: invoices.seq }).all(values)).length;
    }),
});
