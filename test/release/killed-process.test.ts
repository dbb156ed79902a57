import { spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync, rmSync } from "node:fs";
import { basename, join } from "node:path";
import { createInterface } from "node:readline";

import { createStockItem } from "@panetally/contracts/orders/items";
import { aMaterial } from "@panetally/persistence/test/builders";
import { recordsIn } from "@panetally/persistence/test/repositories";
import Database from "better-sqlite3";
import { expect, test } from "vitest";

import { openDiskDatabase } from "../../dev/lib/disk-database";
import { chanceFrom } from "../../dev/sample/chance";
import { createPieces, seedWorkshop } from "../../packages/services/test/lib/workshop";
import { bundleScript } from "../lib/bundle-script";
import { scratchFolder } from "../lib/scratch";

const SEEDS = [1, 2, 3, 4];
const KILLS = 50;
const LINE_COUNT = 3;
const FACTS_PER_LOOP = 11;
const ORDERED_QUANTITY = 7000;
const SHEET_QUANTITY = 6000;

const STORED_FACTS = `
  select 'purchase ' || note from stock_adjustments where reason = 'purchase'
  union all select 'usage ' || note from material_usages
  union all select 'invoice ' || number from invoices
  union all select 'payment ' || number from invoices join payments on invoice_id = invoices.id
  union all select 'paid ' || number from invoices where status = 'paid'
  union all select 'ordered ' || number from orders where status <> 'draft'
  union all select 'received ' || number from orders where status = 'received'
  union all select 'planned ' || id from cut_plans
  union all select 'cut ' || id from cut_plans where finished_at is not null`;

const HALF_WRITES = `
  select 'stock is not the sum of its adjustments' from materials
  where quantity <> (select total(delta) from stock_adjustments where material_id = materials.id)
  union all select 'the usages are not what left the stock'
  where (select total(quantity) from material_usages)
    <> (select -total(delta) from stock_adjustments where reason = 'usage')
  union all select number || ' lacks lines' from invoices
  where ${LINE_COUNT} <> (select count(*) from invoice_lines where document_id = invoices.id)
  union all select number || ' has a paid amount that is not the sum of its payments' from invoices
  where paid_amount <> (select total(amount) from payments where invoice_id = invoices.id)
  union all select number || ' has a status that does not match its deliveries' from orders
  where (status = 'received')
    <> (select count(*) from deliveries where order_id = orders.id and stock_expense_id is not null)
  union all select 'the deliveries are not what entered the stock'
  where (select count(*) from deliveries)
    <> (select count(*) from stock_adjustments where delta = ${ORDERED_QUANTITY})
  union all select 'plan ' || id || ' has a finish time that does not match its usages' from cut_plans
  where (finished_at is not null) <> (select count(*) from material_usages where cut_plan_id = cut_plans.id)
  union all select 'the sheets and offcuts are not the stock' from materials
  where stock_size is not null
    and (quantity - (select total(quantity) from offcuts)) % ${SHEET_QUANTITY} <> 0`;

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
    // A timer is too coarse: a whole transaction takes a few milliseconds.
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, microseconds / 1000);
    writer.kill("SIGKILL");
  });
  expect(await once(writer, "close")).toEqual([null, "SIGKILL"]);
  return confirmed;
}

/** Looks at a copy, so that the next writer starts on the files just as the kill left them. */
function checkCopy(directory: string, name: string, confirmed: string[]) {
  const copy = `${directory}-copy`;
  cpSync(directory, copy, { recursive: true });
  const database = new Database(join(copy, name));
  const column = (sql: string) => database.prepare(sql).pluck().all();
  const listConfirmed = (kind: RegExp) => confirmed.filter((fact) => kind.test(fact));

  expect(column("pragma integrity_check")).toEqual(["ok"]);
  expect(column("pragma foreign_key_check")).toEqual([]);
  expect(column(HALF_WRITES)).toEqual([]);

  const stored = new Set(column(STORED_FACTS));
  expect(listConfirmed(/^(?!draft|deleted)/).filter((fact) => !stored.has(fact))).toEqual([]);
  expect(
    listConfirmed(/^deleted /).filter((fact) => stored.has(fact.replace("deleted", "invoice"))),
  ).toEqual([]);

  const given = listConfirmed(/^(invoice|draft) /).map((fact) => fact.split(" ")[1]);
  for (const numbers of [given, column("select number from invoices")]) {
    expect(new Set(numbers).size).toBe(numbers.length);
  }
  database.close();
  rmSync(copy, { recursive: true });
}

test.concurrent.each(SEEDS)(
  `the records are consistent after each of ${KILLS} kills, seed %i`,
  async (seed) => {
    const directory = join(scratch, String(seed));
    const { repository, database, run, read } = await openDiskDatabase(directory);
    const records = recordsIn(repository);
    const { job, materialId: sheetId } = await seedWorkshop(
      { ...records, run, read },
      { wholeCount: 500 },
    );
    const material = await records.put("material", aMaterial());
    database.close();

    const setUp = {
      directory,
      clientId: job.clientId,
      jobId: job.id,
      materialId: material.id,
      lineCount: LINE_COUNT,
      stockItem: { ...createStockItem(material, ORDERED_QUANTITY), unitCost: 10_00 },
      planInput: {
        materialId: sheetId,
        lists: [{ jobId: job.id, pieces: createPieces([1000, 2000]) }],
        mergedPlanIds: [],
      },
    };
    const { between } = chanceFrom(seed);
    const confirmed: string[] = [];
    for (let kill = 0; kill < KILLS; kill++) {
      confirmed.push(
        ...(await writeUntilKilled(setUp, between(1, FACTS_PER_LOOP + 2), between(0, 6000))),
      );
      checkCopy(directory, basename(database.name), confirmed);
    }
  },
);
