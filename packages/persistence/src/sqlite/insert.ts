import type { Entity, Records } from "@panetally/contracts/entities";
import type { UnknownRecord } from "@panetally/contracts/field-types";
import { getColumns, getTableName } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Connection, SqlValue } from "../connection";
import { filterDocuments } from "../constraints";
import { batchesOf } from "./batches";
import { createLineRows } from "./lines";
import { DOCUMENT_TABLES, getDerivedColumns, getTable } from "./tables";

/** What an insert does if a row with the same id exists. */
type ConflictAction = "fail" | "update";

type ColumnCalculators<Row> = Readonly<Record<string, (row: Row) => unknown>>;

function encodeValue(value: unknown): SqlValue {
  if (typeof value === "string" || typeof value === "number") return value;
  if (value === null || value === undefined) return null;
  return typeof value === "boolean" ? Number(value) : JSON.stringify(value);
}

// Without a JIT, Drizzle takes longer to build a multi-row insert than SQLite takes to run it.
async function insertRows<Row extends UnknownRecord>(
  connection: Connection,
  table: SQLiteTable,
  rows: ReadonlyArray<Row>,
  {
    derivedColumns,
    onConflict,
  }: { derivedColumns: ColumnCalculators<Row>; onConflict: ConflictAction },
): Promise<void> {
  const columns = Object.entries(getColumns(table))
    .filter(([field]) => field !== "seq")
    .map(([field, { name }]) => ({ field, name: `"${name}"`, calculate: derivedColumns[field] }));
  const names = columns.map(({ name }) => name);
  const placeholders = `(${names.map(() => "?").join()})`;
  const assignments = columns
    .filter(({ field }) => field !== "id")
    .map(({ name }) => `${name} = excluded.${name}`);
  const conflictClause =
    onConflict === "update" ? `on conflict ("id") do update set ${assignments.join()}` : "";

  for (const batch of batchesOf(rows)) {
    const values: Array<SqlValue> = [];
    for (const row of batch) {
      columns.forEach(({ field, calculate }) =>
        values.push(encodeValue(calculate === undefined ? row[field] : calculate(row))),
      );
    }
    const tuples = batch.map(() => placeholders).join();
    await connection.run(
      `insert into "${getTableName(table)}" (${names.join()}) values ${tuples} ${conflictClause}`,
      values,
    );
  }
}

/** Writes each record with its derived columns and its lines. It does not delete earlier lines. */
export async function insertRecords<Kind extends Entity>(
  connection: Connection,
  entity: Kind,
  records: ReadonlyArray<Records[Kind]>,
  onConflict: ConflictAction,
): Promise<void> {
  await insertRows(connection, getTable(entity), records, {
    derivedColumns: getDerivedColumns(entity),
    onConflict,
  });
  const lineTable = DOCUMENT_TABLES[entity]?.lines;
  if (lineTable === undefined) return;
  const lineRows = filterDocuments(records).flatMap(createLineRows);
  await insertRows(connection, lineTable, lineRows, { derivedColumns: {}, onConflict: "fail" });
}
