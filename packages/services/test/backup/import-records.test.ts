import { sumOf } from "@panetally/contracts/numbers";
import { expect, test } from "vitest";

import { deleteJob } from "../../src/jobs/delete-job";
import {
  addInvoice,
  backUp,
  edited,
  readUserData,
  restoreOnNewDevice,
  restoreZips,
  SMALL_BUSINESS,
} from "../lib/backups";
import { startDevice } from "../lib/device";

test("an older backup never gives a number again", async () => {
  const device = await startDevice();
  await addInvoice(device);
  const { zip } = await backUp(device);
  await addInvoice(device);
  await restoreZips(device, zip);
  expect((await addInvoice(device)).number).toBe("INV-0003");
});

test("the numbers of another business are not carried over", async () => {
  const device = await startDevice();
  await addInvoice(device);
  const { zip } = await backUp(device);
  await restoreZips(device, SMALL_BUSINESS);
  await restoreZips(device, zip);
  expect((await addInvoice(device)).number).toBe("INV-0002");
});

test("the file's own numbers count, under earlier prefixes too", async () => {
  const zip = edited(({ settings, invoices }) => {
    Object.assign(settings, { invoicePrefix: "F2026", nextInvoiceSeq: 1, nextQuoteSeq: 3 });
    for (const [index, number] of ["F20260042", "cash", `INV-${"9".repeat(30)}`].entries()) {
      invoices[index].number = number;
    }
  });
  const [settings] = await (await restoreOnNewDevice(zip)).records.list("settings");
  expect(settings).toMatchObject({ nextInvoiceSeq: 43, nextQuoteSeq: 21 });
  expect(new Set(settings!.highestSeq)).toEqual(
    new Set([
      { prefix: "F2026", sequence: 42 },
      { prefix: "INV-", sequence: 35 },
      { prefix: "QUO-", sequence: 20 },
    ]),
  );
});

test("a correction opens a stock history that does not sum to its quantity", async () => {
  const device = await restoreOnNewDevice(edited((data) => (data.materials[0].quantity = 7.25)));
  const [material] = await device.records.list("material");
  const history = await device.records.list("stockAdjustment", { materialId: material!.id });
  const [earliest] = history.toSorted((left, right) =>
    left.createdAt.localeCompare(right.createdAt),
  );
  expect([material!.quantity, sumOf(history.map(({ delta }) => delta))]).toEqual([7250, 7250]);
  expect(earliest).toMatchObject({ reason: "correction", delta: 2250 });
});

test("records that a deleted job has left unlinked survive a backup", async () => {
  const device = await restoreOnNewDevice(SMALL_BUSINESS);
  await device.run(
    deleteJob({ id: (await device.records.list("job"))[0]!.id, returnMaterials: true }),
  );
  const restored = await restoreOnNewDevice((await backUp(device)).zip);
  expect(await readUserData(restored)).toEqual(await readUserData(device));
});

test("format 1's paidAt on an unpaid invoice becomes its lastPaidAt", async () => {
  const device = await restoreOnNewDevice(
    edited((data) => Object.assign(data.invoices[0], { status: "sent", paidAt: "2026-01-09" })),
  );
  const [invoice] = await device.records.list("invoice");
  expect(invoice).toMatchObject({ status: "sent", paidAt: null, lastPaidAt: "2026-01-09" });
});

test("a restored database has the same tables and indexes as a new one", async () => {
  const [restored, fresh] = [await restoreOnNewDevice(SMALL_BUSINESS), await startDevice()];
  const sql = "SELECT name, sql FROM sqlite_schema ORDER BY name";
  expect(restored.sqlite.prepare(sql).all()).toEqual(fresh.sqlite.prepare(sql).all());
});

test("format 1's quotes restore without a list of quote lines", async () => {
  const device = await restoreOnNewDevice(edited((data) => delete data.quoteLines));
  expect(await device.records.list("quote")).toHaveLength(20);
});
