import type { Connection } from "../connection";

/** SQL statements, or a function. Neither may begin or end a transaction. */
export type MigrationStep = string | ((connection: Connection) => Promise<void>);

/** The steps that raise `user_version` by one. */
export type Migration = ReadonlyArray<MigrationStep>;

type MigrationRun = {
  readonly migrations: ReadonlyArray<Migration>;
  readonly fromVersion: number;
  readonly shouldCheckForeignKeys: boolean;
};

async function checkForeignKeys(connection: Connection): Promise<void> {
  const [violation] = await connection.rows("PRAGMA foreign_key_check", []);
  if (violation === undefined) return;
  const [table, rowId, parentTable] = violation;
  throw new Error(
    `FOREIGN KEY constraint failed: ${table} row ${rowId} has no parent in ${parentTable}`,
  );
}

/** Applies the migrations after `fromVersion` in one transaction. */
export async function runMigrations(
  connection: Connection,
  { migrations, fromVersion, shouldCheckForeignKeys }: MigrationRun,
): Promise<void> {
  // This pragma does nothing inside a transaction. With foreign keys on, the DROP TABLE of a table
  // rebuild would cascade to the child rows.
  await connection.exec("PRAGMA foreign_keys = OFF");
  try {
    await connection.exec("BEGIN IMMEDIATE");
    for (const step of migrations.slice(fromVersion).flat()) {
      await (typeof step === "string" ? connection.exec(step) : step(connection));
    }
    if (shouldCheckForeignKeys) await checkForeignKeys(connection);
    await connection.exec(
      `PRAGMA user_version = ${migrations.length}; COMMIT; PRAGMA foreign_keys = ON`,
    );
  } catch (error) {
    // SQLite has already rolled back after some errors, and then rejects ROLLBACK.
    await connection.exec("ROLLBACK").catch(() => {});
    throw error;
  }
}
