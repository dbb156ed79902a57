import { spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { MIGRATIONS } from "@panetally/persistence/migrations/migration-list";
import { sqliteConnection } from "@panetally/persistence/test/sqlite-connection";
import { expect, test } from "vitest";

import { bundleScript } from "../lib/bundle-script";
import { dumpDatabase, unpackFixture } from "../lib/fixtures";
import { migrateDatabase } from "../lib/rebuild-migration";
import { scratchFolder } from "../lib/scratch";

const scratchDirectory = scratchFolder();
const createDatabaseFile = () => unpackFixture("1.0.0", join(scratchDirectory, randomUUID()));
const migrateFile = (path: string) => migrateDatabase(sqliteConnection(path), `${path}.copy`);

const migratedPath = createDatabaseFile();
const oldDump = dumpDatabase(migratedPath);
await migrateFile(migratedPath);
const newDump = dumpDatabase(migratedPath);

test("rebuilding invoices keeps every row of every table", () => {
  expect(oldDump.rows.invoice_lines).not.toEqual([]);
  expect(newDump).toEqual({
    version: 2,
    schema: expect.arrayContaining([expect.stringContaining("test_check")]),
    rows: oldDump.rows,
  });
});

test("the database is copied before the migration", () => {
  expect(dumpDatabase(`${migratedPath}.copy`)).toEqual(oldDump);
});

test("a migration that breaks a reference is rolled back", async () => {
  const path = createDatabaseFile();
  const result = await migrateDatabase(sqliteConnection(path), `${path}.copy`, [
    ["DELETE FROM clients"],
  ]);
  expect(result).toMatchObject({
    error: { cause: { message: expect.stringContaining("has no parent in clients") } },
  });
  expect(dumpDatabase(path)).toEqual(oldDump);
});

test("a damaged database is still migrated, so that it can be salvaged", async () => {
  const path = createDatabaseFile();
  const { database } = sqliteConnection(path);
  const offset = database
    .prepare("SELECT pgoffset FROM dbstat WHERE name = 'expenses'")
    .pluck()
    .get() as number;
  database.close();
  writeFileSync(path, readFileSync(path).fill(0, offset, offset + 4096));
  expect(await migrateFile(path)).toMatchObject({ status: "open" });
});

test("a failure at any statement leaves every byte, and the next start migrates", async () => {
  for (let statement = 1; ; statement++) {
    const path = createDatabaseFile();
    const oldBytes = readFileSync(path);
    const connection = sqliteConnection(path);
    connection.failAt(statement);
    const { status } = await migrateDatabase(connection, `${path}.copy`);
    if (!connection.mend()) return expect(statement).toBeGreaterThan(15);

    expect([status, readFileSync(path).equals(oldBytes)], `statement ${statement}`).toEqual([
      "failed",
      true,
    ]);
    await migrateFile(path);
    expect(dumpDatabase(path), `statement ${statement}`).toEqual(newDump);
  }
});

test("a kill at any statement of the upgrade from 1.0.0 leaves all the old data, and the next start migrates", async () => {
  const upgradeFile = (path: string) =>
    migrateDatabase(sqliteConnection(path), `${path}.copy`, MIGRATIONS.slice(1));
  const upgradedPath = createDatabaseFile();
  await upgradeFile(upgradedPath);
  const upgradedDump = dumpDatabase(upgradedPath);
  const scriptPath = await bundleScript("killed-migration");
  for (let statement = 1; ; statement++) {
    const path = createDatabaseFile();
    const { signal } = spawnSync(process.execPath, [scriptPath, path, String(statement)], {
      stdio: "inherit",
    });
    if (signal === null)
      return expect([statement > 40, dumpDatabase(path)]).toEqual([true, upgradedDump]);

    expect(dumpDatabase(path), `statement ${statement}`).toEqual(oldDump);
    await upgradeFile(path);
    expect(dumpDatabase(path), `statement ${statement}`).toEqual(upgradedDump);
  }
});
