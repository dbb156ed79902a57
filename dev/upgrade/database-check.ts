import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import type { Day } from "@panetally/contracts/days";
import { getYearPeriod } from "@panetally/contracts/reports/periods";
import { dashboardFigures } from "@panetally/persistence/queries/dashboard";
import { periodReport } from "@panetally/persistence/queries/reports";
import { workReport } from "@panetally/persistence/queries/work-report";
import Database from "better-sqlite3";

import { bundleCurrentServices } from "../bench/service-bundles";
import { openDiskDatabase } from "../lib/disk-database";
import { readFigures } from "./figures";
import type { Release1Business } from "./release-1";

const KILL_COUNT = 12;

// The migration recalculates these, and they hold nothing of the user's.
const SEARCH_COLUMNS = ["search_text", "sort_text"];

/** Upgrades in a process without a JIT, which is killed after `killDelayMs` if that is given. Returns the time that it ran. */
async function runUpgrade(
  bundlePath: string,
  directory: string,
  killDelayMs?: number,
): Promise<number> {
  const workerPath = join(import.meta.dirname, "worker.js");
  const worker = spawn(process.execPath, ["--jitless", workerPath, bundlePath, directory]);
  const exit = once(worker, "exit");
  await Promise.race([once(worker.stdout, "data"), exit]);
  const startMs = performance.now();
  if (killDelayMs !== undefined) setTimeout(() => worker.kill("SIGKILL"), killDelayMs);
  const [exitCode, signal] = await exit;
  assert.ok(exitCode === 0 || signal === "SIGKILL", `The upgrade exited with code ${exitCode}`);
  return performance.now() - startMs;
}

/** Requires each row of `oldDirectory`'s database, with each of its values, in that of `newDirectory`. Returns their count. */
function compareRows(oldDirectory: string, newDirectory: string): number {
  const database = new Database(join(newDirectory, "panetally.db"));
  database.prepare("ATTACH ? AS old").run(join(oldDirectory, "panetally.db"));
  const listValues = (sql: string) => database.prepare(sql).pluck().all();
  let rowCount = 0;
  for (const table of listValues("SELECT name FROM old.sqlite_schema WHERE type = 'table'")) {
    const columns = listValues(`SELECT name FROM pragma_table_info('${table}', 'old')`)
      .filter((name) => !SEARCH_COLUMNS.includes(String(name)))
      .map((name) => `"${name}"`);
    const [oldRows, newRows] = ["old", "main"].map(
      (schema) => `SELECT ${columns.join()} FROM ${schema}.${table}`,
    );
    const lostRows = database.prepare(`${oldRows} EXCEPT ${newRows} LIMIT 3`).all();
    assert.deepEqual(
      lostRows,
      [],
      `Rows of ${table} are lost or changed: ${JSON.stringify(lostRows)}`,
    );
    rowCount += Number(listValues(`SELECT count(*) FROM old.${table}`)[0]);
  }
  database.close();
  return rowCount;
}

function readPhotos(directory: string): ReadonlyArray<Buffer> {
  const database = new Database(join(directory, "panetally.db"));
  const photoDirectory = join(
    directory,
    String(database.prepare("SELECT photo_folder FROM device_state").pluck().get()),
  );
  database.close();
  return readdirSync(photoDirectory).map((name) => readFileSync(join(photoDirectory, name)));
}

async function checkContents(
  business: Release1Business,
  directory: string,
  today: Day,
): Promise<string> {
  const { read, database } = await openDiskDatabase(directory);
  const figures = await readFigures(today, {
    readDashboard: () => read(dashboardFigures, { today }),
    readYear: async (year) => {
      const scope = { ...getYearPeriod(year), basis: "payment" } as const;
      const report = await read(periodReport, scope);
      const monthlyRevenue = report.months.map(({ revenue }) => revenue);
      return { ...report, ...(await read(workReport, scope)), monthlyRevenue };
    },
  });
  database.close();
  assert.deepEqual(figures, business.figures);
  const photos = readPhotos(directory);
  assert.deepEqual(photos, readPhotos(business.directory));
  return `${compareRows(business.directory, directory)} rows, ${photos.length} photos and all figures are unchanged`;
}

/** Upgrades one copy of the business straight through, and another with a kill in each of many starts. Returns the first one's directory. */
export async function checkDatabaseUpgrade(
  business: Release1Business,
  today: Day,
): Promise<string> {
  const { path: bundlePath } = await bundleCurrentServices();
  const upgradedDirectory = `${business.directory}-upgraded`;
  const killedDirectory = `${business.directory}-killed`;
  for (const copy of [upgradedDirectory, killedDirectory])
    cpSync(business.directory, copy, { recursive: true });

  const durationMs = await runUpgrade(bundlePath, upgradedDirectory);
  console.log(
    `Upgraded in ${(durationMs / 1000).toFixed(1)} s without a JIT: ${await checkContents(business, upgradedDirectory, today)}`,
  );

  for (let kill = 0; kill < KILL_COUNT; kill++)
    await runUpgrade(bundlePath, killedDirectory, (durationMs * (kill + 0.5)) / KILL_COUNT);
  console.log(
    `After ${KILL_COUNT} kills: ${await checkContents(business, killedDirectory, today)}`,
  );
  return upgradedDirectory;
}
