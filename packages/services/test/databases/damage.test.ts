import { readFileSync, truncateSync } from "node:fs";

import { clientList } from "@panetally/persistence/queries/clients";
import { expect, test } from "vitest";

import { restoreDailyCopy } from "../../src/databases/recovery";
import { addClient, addInvoice, readUserData, startDeviceWithPhotos } from "../lib/backups";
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

test("a truncated manifest gives way to the previous revision", async () => {
  const { device, copiedData } = await startWithDailyCopy();
  const { revision } = await device.readManifest();
  device.files.contents.set(`databases/manifest-${revision + 1}.json`, Buffer.from('{"revis'));
  await device.launchAt("2026-03-12T08:00");
  expect([await readUserData(device), device.loggedErrors]).toEqual([copiedData, []]);
});
