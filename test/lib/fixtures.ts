import { cpSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";

import Database from "better-sqlite3";

export const FIXTURES_DIRECTORY = join(import.meta.dirname, "../release/fixtures");

/** Fills `directory` with the files that `release` wrote, and returns the path of its database. */
export function unpackFixture(release: string, directory: string) {
  cpSync(join(FIXTURES_DIRECTORY, release), directory, { recursive: true });
  const databasePath = join(directory, "panetally.db");
  writeFileSync(databasePath, gunzipSync(readFileSync(`${databasePath}.gz`)));
  return databasePath;
}

/** The version, the schema, and every row of every table. */
export function dumpDatabase(path: string) {
  const database = new Database(path, { fileMustExist: true });
  const listValues = (sql: string) => database.prepare(sql).pluck().all() as string[];
  const tables = listValues("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const dump = {
    version: database.pragma("user_version", { simple: true }),
    schema: listValues("SELECT sql FROM sqlite_schema ORDER BY name"),
    rows: Object.fromEntries(
      tables.map((table) => [
        table,
        database.prepare(`SELECT * FROM "${table}" ORDER BY rowid`).all(),
      ]),
    ),
  };
  database.close();
  return dump;
}
