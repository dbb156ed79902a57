import type { Entity, Records } from "@panetally/contracts/entities";
import type { UnknownRecord } from "@panetally/contracts/field-types";
import { getColumns, getTableName } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Connection } from "../connection";
import { filterDocuments } from "../constraints";
import { batchesOf } from "./batches";
import { createLineRows } from "./lines";
import { DOCUMENT_TABLES, getDerivedColumns, getSummaryColumns, getTable } from "./tables";

/** What an insert does if a row with the same id exists. */
type ConflictAction = "fail" | "update";

/**
 * Binds each batch as one JSON array. Drizzle's multi-row insert binds every value separately, which
 * takes longer than SQLite takes to store the rows.
 */
function createInsertSql(
  table: SQLiteTable,
  onConflict: ConflictAction,
  omittedFields: ReadonlyArray<string>,
): string {
  const columns = Object.entries(getColumns(table)).filter(
    ([field]) => field !== "seq" && !omittedFields.includes(field),
  );
  const names = columns.map(([, { name }]) => `"${name}"`);
  // `->>` yields 1 or 0 for a boolean, and JSON text for an object or an array.
  const values = columns.map(([field]) => `value ->> '$.${field}'`);
  const assignments = names
    .filter((name) => name !== '"id"')
    .map((name) => `${name} = excluded.${name}`);
  // Without a WHERE clause, SQLite would parse ON CONFLICT as a join condition.
  const conflictClause =
    onConflict === "update"
      ? `where true on conflict ("id") do update set ${assignments.join()}`
      : "";
  // Materializing parses each item once, instead of once for each column.
  return `insert into "${getTableName(table)}" (${names.join()})
    with items as materialized (select jsonb(value) as value from json_each(?))
    select ${values.join()} from items ${conflictClause}`;
}

const insertSqlCache = new Map<string, string>();

async function insertRows(
  connection: Connection,
  table: SQLiteTable,
  rows: ReadonlyArray<UnknownRecord>,
  onConflict: ConflictAction,
  omittedFields: ReadonlyArray<string> = [],
): Promise<void> {
  const key = `${getTableName(table)} ${onConflict}`;
  const sql = insertSqlCache.get(key) ?? createInsertSql(table, onConflict, omittedFields);
  insertSqlCache.set(key, sql);
  for (const batch of batchesOf(rows)) await connection.run(sql, [JSON.stringify(batch)]);
}

function addDerivedColumns<Kind extends Entity>(
  entity: Kind,
  records: ReadonlyArray<Records[Kind]>,
): ReadonlyArray<UnknownRecord> {
  const derivedColumns = Object.entries(getDerivedColumns(entity));
  if (derivedColumns.length === 0) return records;
  return records.map((record) => {
    // Lines have their own table, and `JSON.stringify` omits a field that is undefined.
    const row: Record<string, unknown> = { ...record, lines: undefined };
    derivedColumns.forEach(([column, calculate]) => (row[column] = calculate(record)));
    return row;
  });
}

/** Writes each record with its derived columns and its lines. It does not delete earlier lines. */
export async function insertRecords<Kind extends Entity>(
  connection: Connection,
  entity: Kind,
  records: ReadonlyArray<Records[Kind]>,
  onConflict: ConflictAction,
): Promise<void> {
  await insertRows(
    connection,
    getTable(entity),
    addDerivedColumns(entity, records),
    onConflict,
    getSummaryColumns(entity),
  );
  const lineTable = DOCUMENT_TABLES[entity]?.lines;
  if (lineTable === undefined) return;
  await insertRows(connection, lineTable, filterDocuments(records).flatMap(createLineRows), "fail");
}
