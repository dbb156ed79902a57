import { readFileSync, truncateSync } from "node:fs";

import { clientList } from "@panetally/persistence/queries/clients";
import { expect, test } from "vitest";

import { restoreBackup } from "../../src/backup/restore-backup";
import { restoreDailyCopy, undoReplacement } from "../../src/databases/recovery";
import {
  addClient,
  addInvoice,
  backUp,
  createFileReader,
  readUserData,
  SMALL_BUSINESS,
  startDeviceWithPhotos,
} from "../lib/backups";
import { damagePage, zeroSector } from "../lib/damage";

const DAMAGED = { _tag: "StorageFailed", damaged: true };

async function startWithDailyCopy() {
  const device = await startDeviceWithPhotos();
  await device.launchAt("2026-03-11T08:00Z");
  return { device, copiedData: await readUserData(device) };
}

test("a write to a zeroed page fails as damaged", async () => {
  const device = await damagePage(await startDeviceWithPhotos(), "clients");
  await expect(addClient(device)).rejects.toMatchObject(DAMAGED);
});

test("a read of a zeroed page fails as damaged", async () => {
  const device = await damagePage(await startDeviceWithPhotos(), "clients");
  await expect(device.database.read(clientList, { limit: 9, offset: 0 })).rejects.toMatchObject(
    DAMAGED,
  );
});

test("an error that does not mention corruption is traced to the damage", async () => {
  const device = await damagePage(await startDeviceWithPhotos(), "expenses");
  device.databaseFiles.failAt(1, new Error("Error executing statement"));
  await expect(addClient(device)).rejects.toMatchObject(DAMAGED);
});

test("a zeroed header fails the start as damaged", async () => {
  const device = await startDeviceWithPhotos();
  zeroSector(device, 0);
  await expect(device.restart()).rejects.toMatchObject(DAMAGED);
});

test("an emptied file is not taken for a first launch", async () => {
  const device = await startDeviceWithPhotos();
  truncateSync(device.sqlite.close().name);
  await expect(device.restart()).rejects.toMatchObject(DAMAGED);
});

test("the daily check finds damage that no screen has read", async () => {
  const device = await damagePage(await startDeviceWithPhotos(), "expenses");
  await device.launchAt("2026-03-11T08:00");
  await expect(device.database.damageFound).resolves.toBeUndefined();
});

test("a second launch on the same day keeps the daily copy", async () => {
  const { device } = await startWithDailyCopy();
  await device.launchAt("2026-03-11T08:01Z");
  expect((await device.readManifest()).dailyCopy?.createdAt).toBe("2026-03-11T08:00:00.000Z");
});

test("the next day's copy replaces the previous one", async () => {
  const { device } = await startWithDailyCopy();
  await device.launchAt("2026-03-12T08:00Z");
  expect(device.listDatabaseFiles()).toEqual(["panetally-3.db", "panetally.db"]);
});

test("a damaged file does not replace the daily copy", async () => {
  const { device, copiedData } = await startWithDailyCopy();
  await damagePage(device, "clients");
  await device.launchAt("2026-03-15T08:00");
  await device.runOnDevice(restoreDailyCopy(device.database));
  expect(await readUserData(await device.restart())).toEqual(copiedData);
});

test("the daily copy keeps its photos after the damaged database has expired", async () => {
  const { device, copiedData } = await startWithDailyCopy();
  zeroSector(device, 0);
  await device.runOnDevice(restoreDailyCopy(null));
  await device.launchAt("2026-06-01T08:00");
  expect(await readUserData(device)).toEqual(copiedData);
});

test("restoring the daily copy leaves the damaged file unchanged", async () => {
  const { device } = await startWithDailyCopy();
  const path = (await damagePage(device, "clients")).sqlite.name;
  const expected = readFileSync(path);
  await device.runOnDevice(restoreDailyCopy(device.database));
  await device.restart();
  expect(readFileSync(path).equals(expected)).toBe(true);
});

test("a number issued after the daily copy is not issued again", async () => {
  const { device } = await startWithDailyCopy();
  await addInvoice(device);
  await device.runOnDevice(restoreDailyCopy((await damagePage(device, "clients")).database));
  expect((await addInvoice(await device.restart())).number).toBe("INV-0002");
});

test("a restore over a database that does not open retains the daily copy", async () => {
  const { device, copiedData } = await startWithDailyCopy();
  zeroSector(device, 0);
  const files = [async () => createFileReader(SMALL_BUSINESS)];
  await device.runOnDevice(restoreBackup(null, { files, confirmRestore: async () => true }));
  await device.restart();

  const [retained] = (await device.readManifest()).retained;
  await device.runOnDevice(undoReplacement(device.database, retained!.number));
  expect(await readUserData(await device.restart())).toEqual(copiedData);
});

test("a stored JSON value that does not parse fails as damaged", async () => {
  const device = await startDeviceWithPhotos();
  device.sqlite.exec("UPDATE device_state SET pending_parts = '['");
  await expect(addClient(device)).rejects.toMatchObject(DAMAGED);
});

test("a backup does not need the device's own record", async () => {
  const device = await startDeviceWithPhotos();
  device.sqlite.exec("UPDATE device_state SET pending_parts = '['");
  expect(await backUp(device)).toMatchObject({ partCount: 1, missingPhotoCount: 0 });
});

test.each([
  ["truncated", (text: string) => text.slice(0, 9)],
  ["altered", (text: string) => text.replace('"photos"', '"photot"')],
])("a manifest that is %s falls back to the previous revision", async (_damage, corruptText) => {
  const { device, copiedData } = await startWithDailyCopy();
  const path = `databases/manifest-${(await device.readManifest()).revision}.json`;
  device.files.contents.set(
    path,
    Buffer.from(corruptText(Buffer.from(device.files.contents.get(path)!).toString())),
  );
  await device.launchAt("2026-03-12T08:00");
  expect([await readUserData(device), device.loggedErrors]).toEqual([copiedData, []]);
});

test("the start fails if no revision of the manifest is intact", async () => {
  const { device } = await startWithDailyCopy();
  for (const path of device.listPaths("databases"))
    device.files.contents.set(path, new Uint8Array());
  await expect(device.restart()).rejects.toMatchObject({ _tag: "StorageFailed" });
});
