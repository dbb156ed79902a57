import { rmSync } from "node:fs";
import { basename } from "node:path";

import type { Connection } from "@panetally/persistence/connection";
import { MIGRATIONS } from "@panetally/persistence/migrations/migration-list";
import type { Migration } from "@panetally/persistence/migrations/run-migrations";
import { openDatabase } from "@panetally/persistence/open-database";

const FIRST_MIGRATION_SQL = String(MIGRATIONS[0]![0]);

/** The statements with which Drizzle changes a CHECK of `invoices`, one to a step. */
const REBUILD_INVOICES: Migration = [
  "PRAGMA foreign_keys=OFF",
  /CREATE TABLE `invoices`[^;]+;/
    .exec(FIRST_MIGRATION_SQL)![0]
    .replace("`invoices`", "`__new_invoices`")
    .replace(") STRICT", ', CONSTRAINT "test_check" CHECK(length("number") > 0)) STRICT'),
  (connection) => connection.run("INSERT INTO `__new_invoices` SELECT * FROM `invoices`", []),
  "DROP TABLE `invoices`",
  "ALTER TABLE `__new_invoices` RENAME TO `invoices`",
  "PRAGMA foreign_keys=ON",
  FIRST_MIGRATION_SQL.match(/CREATE INDEX \S+ ON `invoices`[^;]+;/g)!.join("\n"),
];

/** Opens a version 1 database with `laterMigrations` as the versions from 2, and closes it. */
export async function migrateDatabase(
  connection: Connection,
  copyPath: string,
  laterMigrations: ReadonlyArray<Migration> = [REBUILD_INVOICES],
) {
  const result = await openDatabase(async () => connection, {
    migrations: [MIGRATIONS[0]!, ...laterMigrations],
    saveCopy: (copyTo) => {
      rmSync(copyPath, { force: true });
      return copyTo(basename(copyPath));
    },
  });
  await connection.close();
  return result;
}
