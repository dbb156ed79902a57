import { spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync, rmSync } from "node:fs";
import { basename, join } from "node:path";
import { createInterface } from "node:readline";

import { aClient, aJob, aMaterial } from "@panetally/persistence/test/builders";
import { recordsIn } from "@panetally/persistence/test/repositories";
import Database from "better-sqlite3";
import { expect, test } from "vitest";

import { openDiskDatabase } from "../../dev/lib/disk-database";
import { chanceFrom } from "../../dev/sample/chance";
import { bundleScript } from "../lib/bundle-script";
import { scratchFolder } from "../lib/scratch";

const SEEDS = [1, 2, 3, 4];
const KILLS = 50;
const LINE_COUNT = 3;

const STORED_FACTS = `
  select 'purchase ' || note from stock_adjustments where reason = 'purchase'
  union all select 'usage ' || note from material_usages
  union all select 'invoice ' || number from invoices
  union all select 'paid ' || number from invoices where status = 'paid'`;

const HALF_WRITES = `
  select 'stock is not the sum of its adjustments' from materials
  where quantity <> (select total(delta) from stock_adjustments where material_id = materials.id)
  union all select 'the usages are not what left the stock'
  where (select total(quantity) from material_usages)
    <> (select -total(delta) from stock_adjustments where reason = 'usage')
  union all select number || ' lacks lines' from invoices
  where ${LINE_COUNT} <> (select count(*) from invoice_lines where document_id = invoices.id)`;

const scratch = scratchFolder();

const writerPath = await bundleScript("endless-writer");

/** Kills the writer some microseconds after its nth write, and gives all that it had confirmed. */
async function writeUntilKilled(setUp: object, writes: number, microseconds: number) {
  const writer = spawn(process.execPath, [writerPath, JSON.stringify(setUp)], {
    stdio: ["ignore", "pipe", "inherit"],
  });
  const confirmed: string[] = [];
  createInterface(writer.stdout).on("line", (fact) => {
    if (confirmed.push(fact) !== writes) return;
    // A timer is too coarse: a whole transaction takes about a millisecond.
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, microseconds / 1000);
    writer.kill("SIGKILL");
  });
  expect(await once(writer, "close")).toEqual([null, "SIGKILL"]);
  return confirmed;
}

/** Looks at a copy, so that the next writer starts on the files just as the kill left them. */
function checkCopy(folder: string, name: string, confirmed: string[]) {
  const copy = `${folder}-copy`;
  cpSync(folder, copy, { recursive: true });
  const database = new Database(join(copy, name));
  const column = (sql: string) => database.prepare(sql).pluck().all();
  const those = (kind: RegExp) => confirmed.filter((fact) => kind.test(fact));

  expect(column("pragma integrity_check")).toEqual(["ok"]);
  expect(column("pragma foreign_key_check")).toEqual([]);
  expect(column(HALF_WRITES)).toEqual([]);

  const stored = new Set(column(STORED_FACTS));
  expect(those(/^(purchase|usage|invoice|paid) /).filter((fact) => !stored.has(fact))).toEqual([]);
  expect(
    those(/^deleted /).filter((fact) => stored.has(fact.replace("deleted", "invoice"))),
  ).toEqual([]);

  const given = those(/^(invoice|draft) /).map((fact) => fact.split(" ")[1]);
  for (const numbers of [given, column("select number from invoices")]) {
    expect(new Set(numbers).size).toBe(numbers.length);
  }
  database.close();
  rmSync(copy, { recursive: true });
}

test.concurrent.each(SEEDS)(
  `the books are whole after each of ${KILLS} kills, seed %i`,
  async (seed) => {
    const folder = join(scratch, String(seed));
    const { repository, database } = await openDiskDatabase(folder);
    const { put } = recordsIn(repository);
    const { id: clientId } = await put("client", aClient());
    const { id: jobId } = await put("job", aJob({ clientId }));
    const { id: materialId } = await put("material", aMaterial());
    database.close();

    const setUp = { folder, clientId, jobId, materialId, lineCount: LINE_COUNT };
    const { between } = chanceFrom(seed);
    const confirmed: string[] = [];
    for (let kill = 0; kill < KILLS; kill++) {
      confirmed.push(...(await writeUntilKilled(setUp, between(1, 12), between(0, 3000))));
      checkCopy(folder, basename(database.name), confirmed);
    }
  },
);
