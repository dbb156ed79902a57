import { MAX_PART_BYTES } from "@panetally/contracts/backup/format";
import { expect, test, vi } from "vitest";

import { planParts } from "../../src/backup/write/plan-parts";
import {
  backUp,
  dataIn,
  readDeviceState,
  readUserData,
  restoreOnNewDevice,
  restoreZips,
  SMALL_BUSINESS,
  startDeviceWithPhotos,
} from "../lib/backups";
import { startDevice } from "../lib/device";

const createPhotos = (count: number, size: number) =>
  Array.from({ length: count }, (_, index) => ({
    directory: "photos",
    name: `${index}.jpg`,
    size,
  }));

test("11,000 photos of 400 KiB all go into five parts of at most 1 GB", () => {
  const photos = createPhotos(11_000, 400 * 1024);
  const plans = planParts(50_000_000, photos, MAX_PART_BYTES);
  expect(plans.map(({ maxBytes }) => maxBytes <= 1e9)).toEqual(Array(5).fill(true));
  expect(plans.flatMap((plan) => plan.photos)).toEqual(photos);
});

test("a part has at most 65,000 entries", () => {
  const plans = planParts(0, createPhotos(70_000, 1), MAX_PART_BYTES);
  expect(plans.map(({ photos }) => photos.length)).toEqual([64_999, 5001]);
});

const maxPartBytes = 50_000;
const source = await startDeviceWithPhotos(6, 20_000);
const expected = await readUserData(source);
const { parts } = await backUp(source, { maxPartBytes });
const [first, second, third] = parts as [Uint8Array, Uint8Array, Uint8Array];

test("each part is named by its number", () => {
  expect(source.listPaths("backups")).toEqual(
    [1, 2, 3].map((number) => `backups/panetally-2026-03-10-part-${number}-of-3.zip`),
  );
});

test("no part exceeds the size limit", () => {
  expect(Math.max(...parts.map(({ length }) => length))).toBeLessThanOrEqual(maxPartBytes);
});

test("each part has a data.json whose version release 1 refuses as newer", () => {
  expect(parts.map(dataIn)).toMatchObject(
    [1, 2, 3].map((number) => ({ schemaVersion: 10, part: { number, count: 3 } })),
  );
});

test("parts picked together restore in any order", async () => {
  const device = await restoreOnNewDevice([third, first, second]);
  expect(await readUserData(device)).toEqual(expected);
});

test("the first part alone restores every record", async () => {
  const device = await restoreOnNewDevice(first);
  expect(await readUserData(device)).toEqual({ ...expected, photos: expect.anything() });
});

test("the preview lists the parts that were not picked", async () => {
  const confirmRestore = vi.fn(async () => true);
  await restoreZips(await startDevice(), [first, third], { confirmRestore });
  expect(confirmRestore.mock.lastCall).toMatchObject([{ pendingParts: [2], lostPhotoCount: 0 }]);
});

test("later parts add their photos in any order", async () => {
  const device = await restoreOnNewDevice(first);
  expect(await restoreZips(device, third)).toEqual({ type: "photosAdded", addedCount: 2 });
  expect((await readDeviceState(device)).pendingParts).toEqual([2]);
  await restoreZips(device, second);
  expect((await readDeviceState(device)).pendingParts).toEqual([]);
  expect(await readUserData(device)).toEqual(expected);
});

test("adding a part again completes only a photo that was cut short", async () => {
  const device = await restoreOnNewDevice(parts);
  device.files.contents.set(
    `${(await readDeviceState(device)).photoFolder}/1.jpg`,
    new Uint8Array(5),
  );
  expect(await restoreZips(device, third)).toMatchObject({ addedCount: 1 });
  expect(await readUserData(device)).toEqual(expected);
});

test("no part is pending if the device already has every photo", async () => {
  const device = await restoreOnNewDevice(parts);
  await restoreZips(device, first);
  expect((await readDeviceState(device)).pendingParts).toEqual([]);
});

test("a later part is refused until the first is restored", async () => {
  await expect(restoreOnNewDevice(second)).rejects.toMatchObject({ reason: "firstPartMissing" });
});

test("two first parts are refused", async () => {
  await expect(restoreOnNewDevice([first, SMALL_BUSINESS])).rejects.toMatchObject({
    reason: "severalBackups",
  });
});

test("a backup does not count if its last part was not saved", async () => {
  const device = await startDeviceWithPhotos(6, 20_000);
  const backup = backUp(device, {
    maxPartBytes,
    sharePart: async (_location, { number }) => number < 3,
  });
  await expect(backup).rejects.toMatchObject({ _tag: "BackupCancelled" });
  expect(await readDeviceState(device)).toMatchObject({ lastBackupAt: null, changeCount: 1 });
});

test("a damaged photo in a later part does not block the others", async () => {
  const device = await restoreOnNewDevice(first);
  const damagedPart = second.with(30_000, 0);
  await expect(restoreZips(device, damagedPart)).rejects.toMatchObject({ reason: "damagedPhoto" });
  expect(device.listPaths("photos")).toHaveLength(3);
});
