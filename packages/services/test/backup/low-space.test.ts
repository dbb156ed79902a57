import { aClient } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import {
  addClient,
  backUp,
  dataIn,
  listEntryNames,
  readDeviceState,
  readUserData,
  restoreZips,
  SMALL_BUSINESS,
  startDeviceWithPhotos,
} from "../lib/backups";
import { startDevice } from "../lib/device";

test("records only leaves out the photos and keeps their records", async () => {
  const { zip } = await backUp(await startDeviceWithPhotos(), { isRecordsOnly: true });
  expect(listEntryNames(zip)).toEqual(["data.json"]);
  expect(dataIn(zip).jobPhotos).toHaveLength(3);
});

test("records only does not count as a full backup", async () => {
  const device = await startDeviceWithPhotos();
  await backUp(device, { isRecordsOnly: true });
  expect(await readDeviceState(device)).toMatchObject({
    lastBackupAt: null,
    changeCount: 1,
    lastRecordsBackupAt: expect.any(String),
  });
});

test("records only is a full backup if there are no photos", async () => {
  const device = await startDeviceWithPhotos(0);
  await backUp(device, { isRecordsOnly: true });
  expect(await readDeviceState(device)).toMatchObject({ changeCount: 0 });
});

test("records only is offered if the photos do not fit", async () => {
  const device = await startDeviceWithPhotos(3, 100_000);
  device.files.setFreeBytes(50_000);
  await expect(backUp(device)).rejects.toMatchObject({ _tag: "BackupCancelled" });
  expect(await backUp(device, { confirmRecordsOnly: async () => true })).toMatchObject({
    omitsPhotos: true,
  });
});

test("a backup larger than the free space leaves one part at a time", async () => {
  const device = await startDeviceWithPhotos(6, 20_000);
  device.files.setFreeBytes(60_000);
  expect(await backUp(device, { maxPartBytes: 50_000 })).toMatchObject({
    partCount: 3,
    omitsPhotos: false,
  });
});

test("records larger than the free space are compressed", async () => {
  const device = await startDevice();
  await device.records.put("client", ...Array.from({ length: 1000 }, () => aClient()));
  device.files.setFreeBytes(60_000);
  expect(dataIn((await backUp(device)).zip).clients).toHaveLength(1000);
});

test("a backup with no free space at all names the lack of space", async () => {
  const device = await startDeviceWithPhotos();
  device.files.setFreeBytes(10);
  await expect(backUp(device)).rejects.toMatchObject({ reason: "noSpace" });
});

test("a restore with no free space names the lack of space", async () => {
  const device = await startDevice();
  device.files.setFreeBytes(100_000);
  await expect(restoreZips(device, SMALL_BUSINESS)).rejects.toMatchObject({ reason: "noSpace" });
});

test("records only restores with the device's photos when there is no free space to copy them", async () => {
  const device = await startDeviceWithPhotos(3, 100_000);
  const expected = await readUserData(device);
  const { zip } = await backUp(device, { isRecordsOnly: true });
  device.files.setFreeBytes(50_000);
  await restoreZips(device, zip);
  await device.launchAt("2026-06-01T12:00");
  expect(await readUserData(device)).toEqual(expected);
});

test("an I/O error on a nearly full device is reported as a full disk", async () => {
  const device = await startDevice();
  device.files.setFreeBytes(1000);
  device.databaseFiles.failAt(1);
  await expect(addClient(device)).rejects.toMatchObject({ _tag: "StorageFailed", diskFull: true });
});
