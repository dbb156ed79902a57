import * as Effect from "effect/Effect";
import { expect, test } from "vitest";

import { aClient, aLine, anInvoice } from "../../../persistence/test/lib/builders";
import {
  addClient,
  backUp,
  cancelAt,
  createBackup,
  dataIn,
  listEntryNames,
  readDeviceState,
  startDeviceWithPhotos,
} from "../lib/backups";
import { startDevice } from "../lib/device";

test("a small business gets one file, with its newest photo first", async () => {
  const device = await startDeviceWithPhotos();
  const { zip } = await backUp(device);
  expect(device.listPaths("backups")).toEqual(["backups/panetally-2026-03-10.zip"]);
  expect(listEntryNames(zip)).toEqual([
    "data.json",
    "photos/3.jpg",
    "photos/2.jpg",
    "photos/1.jpg",
  ]);
});

test("another reader finds the format's names and plain numbers", async () => {
  const device = await startDevice();
  const sizes = { measure: "in", rows: [{ sides: [35_375_000], pieces: 2 }] } as const;
  const line = aLine({ quantity: 1797, unit: "m", sizes });
  const clientId = (await addClient(device)).id;
  const { id } = await device.records.put(
    "invoice",
    anInvoice({ clientId, lines: [line], discountType: "percent", discountValue: 12_500 }),
    anInvoice({
      clientId,
      lines: [],
      discountType: "fixed",
      discountValue: 2500,
      taxPercent: 9975,
    }),
  );
  expect(dataIn((await backUp(device)).zip)).toMatchObject({
    schemaVersion: 10,
    exportedAt: device.environment.clock().toISOString(),
    part: { number: 1, count: 1 },
    invoices: [{ discountValue: 12.5 }, { discountValue: 2500, taxPercent: 9.975 }],
    invoiceLines: [
      { invoiceId: id, quantity: 1.797, unitPrice: 10_000, sizes: { rows: [{ sides: [35.375] }] } },
    ],
    quoteLines: [],
  });
});

test("lists longer than a page keep every record, in order", async () => {
  const device = await startDevice();
  const clients = Array.from({ length: 750 }, () => aClient());
  await device.records.put("client", ...clients);
  expect(dataIn((await backUp(device)).zip).clients).toEqual(clients);
});

test("a shared backup clears the count of changes", async () => {
  const device = await startDeviceWithPhotos();
  await backUp(device);
  const lastBackupAt = device.environment.clock().toISOString();
  expect(await readDeviceState(device)).toMatchObject({
    lastBackupAt,
    changedSince: null,
    changeCount: 0,
  });
});

test.each([
  ["fails", () => Promise.reject(new Error("No share sheet")), "StorageFailed"],
  ["is declined", async () => false, "BackupCancelled"],
])("a backup does not count if sharing %s", async (_outcome, sharePart, _tag) => {
  const device = await startDeviceWithPhotos();
  const expected = await readDeviceState(device);
  await expect(backUp(device, { sharePart })).rejects.toMatchObject({ _tag });
  expect(await readDeviceState(device)).toEqual(expected);
});

test("a change made while the file is being shared is still not backed up", async () => {
  const device = await startDeviceWithPhotos();
  device.setClock("2026-03-20T09:00Z");
  await backUp(device, { sharePart: () => addClient(device).then(() => true) });
  expect(await readDeviceState(device)).toMatchObject({
    changedSince: "2026-03-20T09:00:00.000Z",
    changeCount: 1,
  });
});

test.each([
  ["missing", (contents: Map<string, Uint8Array>) => contents.delete("photos/2.jpg")],
  ["empty", (contents: Map<string, Uint8Array>) => contents.set("photos/2.jpg", new Uint8Array())],
])("a photo whose file is %s is reported with its job", async (_state, breakPhoto) => {
  const device = await startDeviceWithPhotos();
  breakPhoto(device.files.contents);
  const backup = await backUp(device);
  expect(backup).toMatchObject({ missingPhotoCount: 1, missingPhotoJobs: ["Kitchen window"] });
  expect(listEntryNames(backup.zip)).toEqual(["data.json", "photos/3.jpg", "photos/1.jpg"]);
});

test("a file that no record names stays out", async () => {
  const device = await startDeviceWithPhotos(1);
  device.files.contents.set("photos/stray.jpg", new Uint8Array(1));
  expect(listEntryNames((await backUp(device)).zip)).toEqual(["data.json", "photos/1.jpg"]);
});

test.each([10, 60, 100])("cancelling at %i percent leaves no file", async (percent) => {
  const device = await startDeviceWithPhotos();
  await expect(backUp(device, cancelAt(percent))).rejects.toMatchObject({
    _tag: "BackupCancelled",
  });
  expect(device.listPaths("backups")).toEqual([]);
});

test("no failed file operation goes unreported", async () => {
  const device = await startDeviceWithPhotos();
  for (let operation = 1; ; operation++) {
    device.files.failAt(operation, new Error("ENOSPC"));
    const outcome = await device.tryDeviceAction(createBackup(device));
    if (!device.files.mend()) return expect(operation).toBeGreaterThan(10);
    if (!outcome.ok) {
      expect(outcome.failure).toMatchObject({ diskFull: true });
      continue;
    }
    const zip = device.files.contents.get("backups/panetally-2026-03-10.zip")!;
    expect(listEntryNames(zip)).toHaveLength(4 - outcome.value.missingPhotoCount);
  }
});

test("a file that was written short is not shared", async () => {
  const device = await startDeviceWithPhotos();
  const { create } = device.files;
  device.files.create = (location) =>
    Effect.map(create(location), (writer) => ({
      ...writer,
      append: (bytes) => writer.append(bytes.subarray(0, -1)),
    }));
  await expect(backUp(device)).rejects.toMatchObject({ _tag: "StorageFailed" });
  expect(device.listPaths("backups")).toEqual([]);
});

test.each([
  ["2026-03-11T23:00", 1],
  ["2026-03-12T01:00", 0],
  ["2025-03-10T12:00", 0],
])("a launch at %s keeps %i shared files of 10 March 2026", async (time, expectedCount) => {
  const device = await startDeviceWithPhotos();
  await backUp(device);
  await device.launchAt(time);
  expect(device.listPaths("backups")).toHaveLength(expectedCount);
});
