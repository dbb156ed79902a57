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
  /** Called after each step, with the fraction of the steps that has run. */
  readonly onProgress: (fraction: number) => void;
};

type MigrationPlan = Pick<MigrationRun, "onProgress"> & {
  readonly steps: Migration;
  /** The `user_version` after the last step. */
  readonly version: number;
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
  { steps, version, onProgress }: MigrationPlan,
): Promise<void> {
  const statements = steps.flatMap((step): Migration =>
    typeof step === "string" ? step.split(";\n") : [step],
  );
  for (const [index, step] of statements.entries()) {
    await runStep(connection, step, false).catch((error: unknown) => {
      if (isDiskFullError(error)) throw error;
    });
    onProgress((index + 1) / statements.length);
  }
  await connection.exec(`PRAGMA user_version = ${version}`);
}

async function migrateIntactFile(
  connection: Connection,
  { steps, version, onProgress }: MigrationPlan,
): Promise<void> {
  // This pragma does nothing inside a transaction. With foreign keys on, the DROP TABLE of a table
  // rebuild would cascade to the child rows.
  await connection.exec("PRAGMA foreign_keys = OFF");
  try {
    await connection.exec("BEGIN IMMEDIATE");
    const earlierViolations = await listForeignKeyViolations(connection);
    for (const [index, step] of steps.entries()) {
      await runStep(connection, step, true);
      onProgress((index + 1) / steps.length);
    }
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
  { migrations, fromVersion, isIntact, onProgress }: MigrationRun,
): Promise<void> {
  const migrate = isIntact ? migrateIntactFile : migrateDamagedFile;
  const steps = migrations.slice(fromVersion).flat();
  return migrate(connection, { steps, version: migrations.length, onProgress });
}
