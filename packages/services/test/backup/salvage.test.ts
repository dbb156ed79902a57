import { readFileSync, writeFileSync } from "node:fs";

import { expect, test, vi } from "vitest";

import { aClient, aJob, aLine, anInvoice } from "../../../persistence/test/lib/builders";
import type { SalvageReport } from "../../src/backup/salvage/salvage-snapshot";
import { updateCurrency } from "../../src/settings/update-settings";
import {
  backUp,
  readDeviceState,
  readUserData,
  restoreOnNewDevice,
  SMALL_BUSINESS,
  startDeviceWithPhotos,
} from "../lib/backups";
import { damagePage, listLeafOffsets, PAGE_BYTES, SECTOR_BYTES, zeroSector } from "../lib/damage";
import { startDevice, type TestDevice } from "../lib/device";

/** Returns the report, if there was one, and what the backup restores on another device. */
async function salvageAndRestore(device: TestDevice) {
  const confirmSalvage = vi.fn(async (_report: SalvageReport) => true);
  const { zip } = await backUp(device, { confirmSalvage });
  return {
    report: confirmSalvage.mock.lastCall?.[0],
    restored: await readUserData(await restoreOnNewDevice(zip)),
  };
}

/** Each table spans several pages. */
async function startLargeDevice() {
  const device = await startDevice();
  const clients = Array.from({ length: 400 }, (_, index) => aClient({ name: `Client ${index}` }));
  const jobs = clients.map(({ id }) => aJob({ clientId: id }));
  await device.records.put("client", ...clients);
  await device.records.put("job", ...jobs);
  await device.records.put(
    "invoice",
    ...jobs.map(({ id, clientId }) =>
      anInvoice({ clientId, jobId: id, lines: [aLine(), aLine()] }),
    ),
  );
  return device;
}

test("a record with a damaged date is named before anything is written", async () => {
  const device = await startDeviceWithPhotos();
  device.sqlite.exec("UPDATE jobs SET scheduled_date = '2026-13-45'");
  const confirmSalvage = vi.fn(async () => false);

  await expect(backUp(device, { confirmSalvage })).rejects.toMatchObject({
    _tag: "BackupCancelled",
  });

  expect(confirmSalvage).toHaveBeenCalledWith({
    unreadable: [],
    damaged: [{ entity: "job", label: "Kitchen window", isOmitted: false }],
  });
  expect([device.listPaths("backups"), (await readDeviceState(device)).lastBackupAt]).toEqual([
    [],
    null,
  ]);
});

test.each([
  ["job", "jobs SET scheduled_date = 'x'", () => ({ scheduledDate: null })],
  ["job", "jobs SET title = ''", () => ({ title: expect.stringMatching(/^Unreadable/) })],
  ["client", "clients SET created_at = 'x'", (client) => ({ createdAt: client.updatedAt })],
  ["invoice", "invoices SET due_date = 'x'", (invoice) => ({ dueDate: invoice.issueDate })],
  ["invoice", "invoices SET paid_at = 'x'", (invoice) => ({ paidAt: invoice.issueDate })],
  ["invoice", "invoices SET status = 'pa'", () => ({ status: "paid" })],
  ["invoice", "invoices SET issued_to = '{\"na'", () => ({ issuedTo: null })],
] as const)(
  "only the damaged field of the %s is replaced after UPDATE %s",
  async (entity, update, getChanges) => {
    const device = await restoreOnNewDevice(SMALL_BUSINESS);
    const original = await readUserData(device);
    const [record, ...otherRecords] = original[entity];
    device.sqlite.exec(`UPDATE ${update} WHERE seq = 1`);
    const { restored } = await salvageAndRestore(device);
    expect(restored).toEqual({
      ...original,
      [entity]: [{ ...record, ...getChanges(record) }, ...otherRecords],
    });
  },
);

test("an amount is never invented, so its expense is left out", async () => {
  const device = await restoreOnNewDevice(SMALL_BUSINESS);
  device.sqlite.exec("UPDATE expenses SET amount = 1e18 WHERE seq = 1");
  const { report, restored } = await salvageAndRestore(device);
  expect(report?.damaged).toMatchObject([{ entity: "expense", isOmitted: true }]);
  expect(restored.expense).toHaveLength(79);
});

test("the jobs and invoices of unreadable clients are kept under placeholders", async () => {
  const device = await startLargeDevice();
  const { job, invoice } = await readUserData(device);
  const { report, restored } = await salvageAndRestore(await damagePage(device, "clients", 1));
  const placeholders = restored.client.filter(({ name }) => name.startsWith("Unreadable"));
  expect(report).toEqual({
    unreadable: [{ entity: "client", count: placeholders.length }],
    damaged: [],
  });
  expect(placeholders.length).toBeLessThan(150);
  expect(restored).toMatchObject({ job, invoice });
});

test("each invoice that lost a line is named", async () => {
  const { report, restored } = await salvageAndRestore(
    await damagePage(await startLargeDevice(), "invoice_lines", 1),
  );
  const incompleteNumbers = restored.invoice
    .filter(({ lines }) => lines.length < 2)
    .map(({ number }) => number);
  expect(report?.damaged.map(({ label }) => label)).toEqual(incompleteNumbers);
});

test("a damaged index loses nothing", async () => {
  const device = await restoreOnNewDevice(SMALL_BUSINESS);
  const expected = await readUserData(device);
  await damagePage(device, "invoice_lines_by_document");
  expect(await salvageAndRestore(device)).toEqual({ report: undefined, restored: expected });
});

test("unreadable settings come from the daily copy", async () => {
  const device = await startDeviceWithPhotos();
  const settings = await device.run(
    updateCurrency({ currencySymbol: "¥", currencyCode: null, currencyDecimals: 0 }),
  );
  await device.launchAt("2026-03-11T08:00");
  await expect(damagePage(device, "settings")).rejects.toMatchObject({ damaged: true });
  expect((await salvageAndRestore(device)).restored.settings).toEqual([settings]);
});

test.each(["client", "job", "invoice"] as const)(
  "whichever sector of a page of %s rows is zeroed, every lost row is reported",
  async (entity) => {
    const device = await startLargeDevice();
    const originals = await device.records.list(entity);
    const pageOffset = listLeafOffsets(device, `${entity}s`)[1]!;
    const pageRowCount = device.sqlite
      .prepare("SELECT ncell FROM dbstat WHERE pgoffset = ?")
      .pluck()
      .get(pageOffset) as number;
    const path = device.sqlite.close().name;
    const intactBytes = readFileSync(path);

    for (let offset = pageOffset; offset < pageOffset + PAGE_BYTES; offset += SECTOR_BYTES) {
      device.databaseFiles.closeAll();
      writeFileSync(path, intactBytes);
      zeroSector(device, offset);
      const { report, restored } = await salvageAndRestore(await device.restart());

      const restoredJson = new Set(restored[entity].map((record) => JSON.stringify(record)));
      const lostCount = originals.filter(
        (record) => !restoredJson.has(JSON.stringify(record)),
      ).length;
      const unreadableCount = report?.unreadable.find((item) => item.entity === entity)?.count ?? 0;
      expect(
        unreadableCount + report!.damaged.filter((item) => item.entity === entity).length,
      ).toBeGreaterThanOrEqual(lostCount);
      expect(lostCount).toBeLessThanOrEqual(pageRowCount);
    }
  },
);

test("an id that no longer matches its index drops no record", async () => {
  const device = await startDevice();
  const clients = Array.from({ length: 600 }, () => aClient());
  await device.records.put("client", ...clients);
  const path = device.sqlite.close().name;
  const bytes = readFileSync(path);
  // The last record of the first page of 250 is the cursor for the next page.
  bytes.write("ffffffff", bytes.indexOf(`${clients[249]!.id}Ana Test`));
  writeFileSync(path, bytes);

  const { restored } = await salvageAndRestore(await device.restart());
  expect(restored.client).toHaveLength(600);
});
