import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import Database from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";

import { readMigrations } from "../scripts/read-migrations";
import { MIGRATIONS } from "../src/migrations";

const PACKAGE = join(import.meta.dirname, "..");

const namesFrom = (query: string) =>
  new Database(":memory:").exec(MIGRATIONS.join("\n")).prepare(query).pluck().all();

test("the tables, the generated SQL and the bundled SQL agree", () => {
  const copy = mkdtempSync(join(tmpdir(), "panetally-migrations-"));
  onTestFinished(() => rmSync(copy, { recursive: true }));
  cpSync(join(PACKAGE, "migrations"), copy, { recursive: true });

  // A table that has changed since the last migration adds one to the copy.
  const generate = ["generate", "--dialect=sqlite", "--schema=src/tables", `--out=${copy}`];
  execFileSync("npx", ["--no", "--", "drizzle-kit", ...generate], { cwd: PACKAGE });
  expect(readMigrations(copy), "Run `npm run generate` in packages/db").toEqual(MIGRATIONS);
});

test("every table is strict", () => {
  expect(namesFrom("select name from pragma_table_list where not strict")).toEqual([
    "sqlite_schema",
    "sqlite_temp_schema",
  ]);
});

test("every foreign key leads an index, so that no deletion scans a table", () => {
  const unindexed = namesFrom(`
    select t.name || '.' || k."from" from pragma_table_list t, pragma_foreign_key_list(t.name) k
    where not exists (
      select 1 from pragma_index_list(t.name) i, pragma_index_info(i.name) c
      where c.seqno = 0 and c.name = k."from"
    )`);
  expect(unindexed).toEqual([]);
});
