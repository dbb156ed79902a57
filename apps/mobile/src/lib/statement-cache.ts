import type { SQLiteDatabase, SQLiteStatement } from "expo-sqlite";

export const STATEMENT_CACHE_CAPACITY = 64;

type WithStatement = <Result>(
  sql: string,
  execute: (statement: SQLiteStatement) => Promise<Result>,
) => Promise<Result>;

/** An LRU cache of prepared statements. A hit saves two of a query's five native calls. */
export function createStatementCache(
  database: Pick<SQLiteDatabase, "prepareAsync">,
): WithStatement {
  // In order of last use. A statement is absent while it executes, so no two calls share a cursor.
  const idleStatements = new Map<string, SQLiteStatement>();

  async function releaseStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    if (idleStatements.has(sql)) return statement.finalizeAsync();
    idleStatements.set(sql, statement);
    const [oldest] = idleStatements;
    if (oldest === undefined || idleStatements.size <= STATEMENT_CACHE_CAPACITY) return;
    const [oldestSql, oldestStatement] = oldest;
    idleStatements.delete(oldestSql);
    await oldestStatement.finalizeAsync();
  }

  return async (sql, execute) => {
    const cachedStatement = idleStatements.get(sql);
    idleStatements.delete(sql);
    const statement = cachedStatement ?? (await database.prepareAsync(sql));
    const result = await execute(statement).catch(async (error: unknown) => {
      // Finalizing repeats the failure, in a browser without its cause.
      await statement.finalizeAsync().catch(() => {});
      throw error;
    });
    await releaseStatement(sql, statement);
    return result;
  };
}
