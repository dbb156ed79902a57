import { expect, test } from "vitest";

import {
  discardRetainedDatabases,
  resetDatabase,
  undoReplacement,
} from "../../src/databases/recovery";
import {
  addClient,
  addInvoice,
  backUp,
  readDeviceState,
  readUserData,
  restoreOnNewDevice,
  restoreZips,
  SMALL_BUSINESS,
  startDeviceWithPhotos,
} from "../lib/backups";
import { LOCAL_DEFAULTS, startDevice, type TestDevice } from "../lib/device";

const listRetained = async (device: TestDevice) => (await device.readManifest()).retained;

/** `index` 0 is the most recently replaced database. */
async function undoAndRestart(device: TestDevice, index = 0) {
  await device.runOnDevice(
    undoReplacement(device.database, (await listRetained(device))[index]!.number),
  );
  return device.restart();
}

async function resetAndRestart(device: TestDevice) {
  await device.runOnDevice(resetDatabase(device.database, { ...LOCAL_DEFAULTS, theme: "system" }));
  return device.restart();
}

/** A device with photos and an unsaved change, over which the small business has been restored. */
async function restoreByMistake() {
  const device = await startDeviceWithPhotos();
  const originalData = await readUserData(device);
  await restoreZips(device, SMALL_BUSINESS);
  return { device, originalData };
}

test("each change since the last backup is counted", async () => {
  const device = await startDeviceWithPhotos();
  await backUp(device);
  for (const name of ["Bo", "Cy"]) await addClient(device, name);
  expect((await readDeviceState(device)).changeCount).toBe(2);
});

test("undo returns every record and photo on the 30th day", async () => {
  const { device, originalData } = await restoreByMistake();
  await device.launchAt("2026-04-09T23:00");
  expect(await readUserData(await undoAndRestart(device))).toEqual(originalData);
});

test.each([
  [
    "after seven days of use beyond the 30th",
    async (device: TestDevice) => {
      for (let day = 10; day < 17; day++) await device.launchAt(`2026-04-${day}T01:00`);
    },
  ],
  [
    "when the user frees the space",
    (device: TestDevice) => device.runOnDevice(discardRetainedDatabases),
  ],
])("the replaced database and its photos are deleted %s", async (_time, discard) => {
  const { device } = await restoreByMistake();
  const expected = await readUserData(device);
  await discard(device);
  expect([await listRetained(device), device.listPaths("photos/")]).toEqual([[], []]);
  expect(device.listDatabaseFiles()).not.toContain("panetally.db");
  expect(await readUserData(device)).toEqual(expected);
});

test("the space can be freed on a full disk", async () => {
  const device = await startDeviceWithPhotos(3, 1000);
  await restoreZips(device, SMALL_BUSINESS);
  device.files.setFreeBytes(0);
  await device.runOnDevice(discardRetainedDatabases);
  expect(await listRetained(device)).toEqual([]);
});

test("changes made between a restore and its undo can be brought back", async () => {
  const { device } = await restoreByMistake();
  await addClient(device, "Added after the restore");
  const expected = await readUserData(device);
  await undoAndRestart(device);
  expect(await readUserData(await undoAndRestart(device))).toEqual(expected);
});

test("a number issued between a restore and its undo is not issued again", async () => {
  const device = await startDevice();
  await restoreZips(device, (await backUp(device)).zip);
  await addInvoice(device);
  await undoAndRestart(device);
  expect((await addInvoice(device)).number).toBe("INV-0002");
});

test("starting again gives the records of a first launch", async () => {
  const device = await resetAndRestart(await restoreOnNewDevice(SMALL_BUSINESS));
  const expected = await readUserData(await startDevice());
  const expenseCategory = expected.expenseCategory.map((category) => ({
    ...category,
    id: expect.any(String),
  }));
  expect(await readUserData(device)).toEqual({ ...expected, expenseCategory });
});

test("starting again can be undone", async () => {
  const device = await startDeviceWithPhotos();
  const expected = await readUserData(device);
  await resetAndRestart(device);
  expect(await readUserData(await undoAndRestart(device))).toEqual(expected);
});

test("a launch with the clock a year ahead does not end the undo", async () => {
  const { device, originalData } = await restoreByMistake();
  await device.launchAt("2027-03-11T08:00");
  await device.launchAt("2026-03-12T08:00");
  expect(await readUserData(await undoAndRestart(device))).toEqual(originalData);
});

test("each of several restores can be undone", async () => {
  const { device } = await restoreByMistake();
  for (let count = 0; count < 2; count++) await restoreZips(device, SMALL_BUSINESS);
  expect(await listRetained(device)).toHaveLength(3);
});

test("a limit on files keeps the database that has changes in no backup", async () => {
  const { device, originalData } = await restoreByMistake();
  device.databaseFiles.maxFileCount = 6;
  for (let count = 0; count < 3; count++) await restoreZips(device, SMALL_BUSINESS);
  expect(await listRetained(device)).toHaveLength(2);
  expect(await readUserData(await undoAndRestart(device, 1))).toEqual(originalData);
});

test("a restore after starting again does not issue a number again", async () => {
  const device = await startDevice();
  const { zip } = await backUp(device);
  await addInvoice(device);
  await restoreZips(await resetAndRestart(device), zip);
  expect((await addInvoice(device)).number).toBe("INV-0002");
});
