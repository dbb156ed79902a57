import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

// Drizzle has no way to declare a table STRICT.
const withStrictTables = (sql: string): string =>
  sql.replace(/^(CREATE TABLE [^;]+\));/gm, "$1 STRICT;");

/** The SQL that the app runs for each generated migration, oldest first. */
export const readMigrations = (folder: string): ReadonlyArray<string> =>
  readdirSync(folder)
    .filter((name) => /^\d+_/.test(name))
    .sort()
    .map((name) => readFileSync(join(folder, name, "migration.sql"), "utf8"))
    .map((sql) => withStrictTables(sql.replaceAll("--> statement-breakpoint", "")));
