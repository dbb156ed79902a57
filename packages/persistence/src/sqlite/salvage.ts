import type { Entity } from "@panetally/contracts/entities";
import type { UnknownRecord } from "@panetally/contracts/field-types";
import { getColumns, getTableName } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import { groupBy } from "effect/Array";

import type { Connection, SqlValue } from "../connection";
import { DOCUMENT_TABLES, getTable } from "./tables";

export type SalvagedRows = {
  /** Not validated. They include derived columns, and a document has its readable `lines`. */
  readonly rows: ReadonlyArray<UnknownRecord>;
  /** Null if rows were lost, but no index is left to count them by. */
  readonly unreadableCount: number | null;
};

/** JSON that does not parse stays a string, which validation then rejects. */
function decodeValue(column: SQLiteColumn, value: SqlValue): unknown {
  if (column.columnType === "SQLiteBoolean") return value === null ? null : Boolean(value);
  if (column.columnType !== "SQLiteTextJson" || typeof value !== "string") return value;
  try {
    return JSON.parse(value);
  } catch {
    return value;
  }
}

/** The table and each of its indexes list every `seq`, so any one that is readable will do. */
async function listRowKeys(
  connection: Connection,
  tableName: string,
): Promise<Array<number> | null> {
  const indexes = await connection.rows("SELECT name FROM pragma_index_list(?) WHERE NOT partial", [
    tableName,
  ]);
  const keyLists: Array<Array<SqlValue>> = [];
  for (const source of ["NOT INDEXED", ...indexes.map(([name]) => `INDEXED BY "${name}"`)]) {
    const rows = await connection
      .rows(`SELECT seq FROM "${tableName}" ${source}`, [])
      .catch(() => null);
    if (rows !== null) keyLists.push(rows.flat());
  }
  if (keyLists.length === 0) return null;
  // A zeroed cell reads as a row whose key is 0.
  return [...new Set(keyLists.flat().map(Number))]
    .filter((key) => key !== 0)
    .sort((left, right) => left - right);
}

async function salvageTable(connection: Connection, table: SQLiteTable): Promise<SalvagedRows> {
  const tableName = getTableName(table);
  // The migration of a damaged file may have failed to add a column.
  const storedNames = (
    await connection.rows("SELECT name FROM pragma_table_info(?)", [tableName])
  ).flat();
  const allColumns = Object.entries(getColumns(table));
  const columns = allColumns.filter(([, { name }]) => storedNames.includes(name));
  const defaults = Object.fromEntries(
    allColumns.map(([field, column]) => [field, column.default ?? null]),
  );
  const names = columns.map(([, { name }]) => `"${name}"`).join();
  const sql = `SELECT ${names} FROM "${tableName}" NOT INDEXED WHERE seq BETWEEN ? AND ? LIMIT ?`;
  const rowsByKey = new Map<unknown, UnknownRecord>();

  /** Bisects `keys` until each readable row has been read. */
  async function readRange(keys: ReadonlyArray<number>): Promise<void> {
    const values = await connection
      .rows(sql, [keys[0] ?? 0, keys.at(-1) ?? 0, keys.length])
      .catch(() => []);
    for (const rowValues of values) {
      const row = Object.fromEntries(
        columns.map(([field, column], index) => [
          field,
          decodeValue(column, rowValues[index] ?? null),
        ]),
      );
      rowsByKey.set(row.seq, { ...defaults, ...row });
    }
    const unreadKeys = keys.filter((key) => !rowsByKey.has(key));
    if (keys.length === 1 || unreadKeys.length === 0) return;
    const middle = Math.ceil(unreadKeys.length / 2);
    await readRange(unreadKeys.slice(0, middle));
    await readRange(unreadKeys.slice(middle));
  }

  const keys = await listRowKeys(connection, tableName);
  if (keys === null) return { rows: [], unreadableCount: null };
  await readRange(keys);
  const rows = keys.map((key) => rowsByKey.get(key)).filter((row) => row !== undefined);
  return { rows, unreadableCount: keys.length - rows.length };
}

/** Reads every row of `entity` that a damaged file still yields, in the order of first writing. */
export async function salvageRows(connection: Connection, entity: Entity): Promise<SalvagedRows> {
  const salvaged = await salvageTable(connection, getTable(entity));
  const lineTable = DOCUMENT_TABLES[entity]?.lines;
  if (lineTable === undefined) return salvaged;
  const lines = await salvageTable(connection, lineTable);
  const linesByDocument = groupBy(lines.rows, ({ documentId }) => String(documentId));
  const rows = salvaged.rows.map((row) => ({
    ...row,
    lines: linesByDocument[String(row.id)] ?? [],
  }));
  return { ...salvaged, rows };
}
