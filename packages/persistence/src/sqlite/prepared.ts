import { sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Sql } from "../query";

const statementsByDatabase = new WeakMap<Sql, Map<string, unknown>>();

/**
 * Drizzle takes longer to build a statement than SQLite takes to run it for one record.
 * `key` must determine the statement that `prepare` returns.
 */
export function prepareOnce<Statement>(db: Sql, key: string, prepare: () => Statement): Statement {
  const statements = statementsByDatabase.get(db) ?? new Map<string, unknown>();
  statementsByDatabase.set(db, statements);
  if (!statements.has(key)) statements.set(key, prepare());
  return statements.get(key) as Statement;
}

/** The placeholder `name` takes a JSON array, so that one statement serves any number of values. */
export const isInJsonArray = (column: SQLiteColumn, name: string): SQL =>
  sql`${column} in (select value from json_each(${sql.placeholder(name)}))`;
