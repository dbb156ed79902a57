import { mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { MIGRATIONS } from "@panetally/db/migrations";
import Database from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";

import type { Connection } from "../src/connection";
import { openDatabase } from "../src/open-database";
import { aClient } from "./lib/builders";
import { recordsIn } from "./lib/repositories";
import { openSqlite, sqliteConnection } from "./lib/sqlite-connection";

const newFile = () => {
  const folder = mkdtempSync(join(tmpdir(), "panetally-database-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return join(folder, "books.db");
};

const usedFile = async () => {
  const file = newFile();
  const { repository, connection } = await openSqlite(file);
  const clients = [aClient(), aClient(), aClient()];
  await recordsIn(repository).put("client", ...clients);
  await connection.close();
  return { file, clients };
};

/** Leaves `connection` open, so that the test can inspect it. */
const openConnection = (connection: Connection) =>
  openDatabase(async () => ({ ...connection, close: async () => {} }), {
    saveCopy: async () => {},
  });

const alter = (sql: string) => (file: string) => void new Database(file).exec(sql).close();

test("records are there, in their order, after a VACUUM and a restart", async () => {
  const { file, clients } = await usedFile();
  alter("VACUUM")(file);
  const { repository, connection } = await openSqlite(file);
  expect(await recordsIn(repository).list("client")).toEqual(clients);
  await connection.close();
});

test("every commit is synced, and foreign keys are on", async () => {
  const { connection } = await openSqlite((await usedFile()).file);
  const pragma = (name: string) => connection.database.pragma(name, { simple: true });
  expect(["journal_mode", "synchronous", "foreign_keys"].map(pragma)).toEqual(["wal", 2, 1]);
  await connection.close();
});

test("foreign keys are on again after a migration", async () => {
  const { connection } = await openSqlite(":memory:");
  expect(connection.database.pragma("foreign_keys", { simple: true })).toBe(1);
});

test.each([
  ["is from a newer version", "newer", alter(`PRAGMA user_version = ${MIGRATIONS.length + 1}`)],
  ["is no database", "damaged", (file: string) => writeFileSync(file, "glass ".repeat(999))],
  ["is cut short", "damaged", (file: string) => truncateSync(file, 20_000)],
  ["has lost its version", "damaged", alter("PRAGMA user_version = 0")],
  ["has other tables", "damaged", alter("DROP TABLE device_state")],
])("a file that %s is %s, and keeps every byte", async (_what, status, spoil) => {
  const { file } = await usedFile();
  spoil(file);
  const before = readFileSync(file);
  const connection = sqliteConnection(file);
  expect(await openConnection(connection)).toMatchObject(
    status === "newer" ? { status } : { error: { damaged: true } },
  );
  await connection.close();
  expect(readFileSync(file).equals(before)).toBe(true);
});

test("a first start that fails at any statement leaves no table, and the next one works", async () => {
  const trial = sqliteConnection();
  const { length } = await trial.statementsOf(() => openConnection(trial));
  for (let nth = 1; nth <= length; nth++) {
    const connection = sqliteConnection();
    connection.failAt(nth);
    expect(await openConnection(connection)).toMatchObject({ status: "failed" });
    expect(await connection.rows("select name from sqlite_schema", [])).toEqual([]);
    expect(await openConnection(connection)).toMatchObject({ status: "open" });
  }
});
