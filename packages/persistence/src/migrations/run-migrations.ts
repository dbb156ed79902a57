import { isDiskFullError } from "@panetally/contracts/error-causes";

import type { Connection } from "../connection";

/** SQL statements, or a function. Neither may begin or end a transaction. */
type MigrationStep =
  | string
  | ((connection: Connection, file: Pick<MigrationRun, "isIntact">) => Promise<void>);

/** The steps that raise `user_version` by one. */
export type Migration = ReadonlyArray<MigrationStep>;

type MigrationRun = {
  readonly migrations: ReadonlyArray<Migration>;
  readonly fromVersion: number;
  /** False for a damaged file, in which a scan of any table may fail. */
  readonly isIntact: boolean;
};

const listForeignKeyViolations = (connection: Connection) =>
  connection.rows("PRAGMA foreign_key_check", []);

/** Violations that preceded the migration are tolerated, or the database would never open again. */
async function checkForeignKeys(connection: Connection, toleratedCount: number): Promise<void> {
  const violations = await listForeignKeyViolations(connection);
  if (violations.length <= toleratedCount) return;
  const [table, rowId, parentTable] = violations.at(-1) ?? [];
  throw new Error(
    `FOREIGN KEY constraint failed: ${table} row ${rowId} has no parent in ${parentTable}`,
  );
}

const runStep = (connection: Connection, step: MigrationStep, isIntact: boolean) =>
  typeof step === "string" ? connection.exec(step) : step(connection, { isIntact });

/**
 * SQLite refuses every write in a transaction that has met a corrupt page. So each statement commits
 * by itself, and one that fails is skipped: a salvage copes with a missing column or index.
 */
async function migrateDamagedFile(
  connection: Connection,
  steps: Migration,
  version: number,
): Promise<void> {
  for (const step of steps.flatMap((each): Migration =>
    typeof each === "string" ? each.split(";\n") : [each],
  )) {
    await runStep(connection, step, false).catch((error: unknown) => {
      if (isDiskFullError(error)) throw error;
    });
  }
  await connection.exec(`PRAGMA user_version = ${version}`);
}

async function migrateIntactFile(
  connection: Connection,
  steps: Migration,
  version: number,
): Promise<void> {
  // This pragma does nothing inside a transaction. With foreign keys on, the DROP TABLE of a table
  // rebuild would cascade to the child rows.
  await connection.exec("PRAGMA foreign_keys = OFF");
  try {
    await connection.exec("BEGIN IMMEDIATE");
    const earlierViolations = await listForeignKeyViolations(connection);
    for (const step of steps) await runStep(connection, step, true);
    await checkForeignKeys(connection, earlierViolations.length);
    await connection.exec(`PRAGMA user_version = ${version}; COMMIT; PRAGMA foreign_keys = ON`);
  } catch (error) {
    // SQLite has already rolled back after some errors, and then rejects ROLLBACK.
    await connection.exec("ROLLBACK").catch(() => {});
    throw error;
  }
}

/** Applies the migrations after `fromVersion`, to an intact file in one transaction. After a failure, close `connection`. */
export function runMigrations(
  connection: Connection,
  { migrations, fromVersion, isIntact }: MigrationRun,
): Promise<void> {
  const migrate = isIntact ? migrateIntactFile : migrateDamagedFile;
  return migrate(connection, migrations.slice(fromVersion).flat(), migrations.length);
}
