import { expect, test, vi } from "vitest";

import { rememberMeasure } from "../../src/stock/remember-measure";
import {
  cancelAt,
  createRestore,
  edited,
  ENTRIES,
  PHOTO_ENTRIES,
  readDeviceState,
  readUserData,
  restoreOnNewDevice,
  restoreZips,
  SMALL_BUSINESS,
  startDeviceWithPhotos,
  backUp,
} from "../lib/backups";
import { startDevice, type TestDevice } from "../lib/device";
import { createZip } from "../lib/zip";

const readDeviceContents = async (device: TestDevice) => [
  await readUserData(device),
  device.listPaths("photos"),
  device.listDatabaseFiles(),
];

test("the preview has the backup's date and counts", async () => {
  const confirmRestore = vi.fn(async () => true);
  await restoreZips(await startDevice(), SMALL_BUSINESS, { confirmRestore });
  expect(confirmRestore).toHaveBeenCalledExactlyOnceWith({
    exportedAt: "2026-12-15T12:00:00.000Z",
    counts: { client: 10, job: 40, quote: 20, invoice: 35, material: 6, expense: 80, jobPhoto: 3 },
    lostPhotoCount: 0,
    pendingParts: [],
  });
});

test("a photo that the file lacks is kept from the device", async () => {
  const device = await startDeviceWithPhotos(1);
  const { photos } = await readUserData(device);
  await restoreZips(
    device,
    edited((data) => (data.jobPhotos[0].fileName = "1.jpg")),
  );
  expect((await readUserData(device)).photos[0]).toEqual(photos[0]);
});

test("a photo that is in neither the file nor the device is counted and left out", async () => {
  const device = await startDevice();
  const confirmRestore = vi.fn(async () => true);
  await restoreZips(device, createZip(ENTRIES.filter((entry) => entry !== PHOTO_ENTRIES[0])), {
    confirmRestore,
  });
  expect(confirmRestore.mock.lastCall).toMatchObject([{ lostPhotoCount: 1 }]);
  expect(await device.records.list("jobPhoto")).toHaveLength(2);
});

test("an entry that no record names is never written", async () => {
  const strays = ["../out.jpg", "photos/../../out.jpg", "photos/extra.jpg"].map((name) => ({
    name,
    content: "x",
  }));
  const device = await restoreOnNewDevice(createZip([...strays, ...ENTRIES]));
  expect(device.listPaths("").filter((path) => path.endsWith(".jpg"))).toHaveLength(3);
});

test("the restored records count as backed up on the backup's date", async () => {
  expect(await readDeviceState(await restoreOnNewDevice(SMALL_BUSINESS))).toMatchObject({
    lastBackupAt: "2026-12-15T12:00:00.000Z",
    changedSince: null,
    changeCount: 0,
  });
});

test("the device keeps its last measure", async () => {
  const device = await startDevice();
  await device.run(rememberMeasure("in"));
  await restoreZips(device, SMALL_BUSINESS);
  expect((await readDeviceState(device)).lastMeasure).toBe("in");
});

test.each([
  ["declining", { confirmRestore: async () => false }],
  ["cancelling at 1 percent", cancelAt(1)],
  ["cancelling at 70 percent", cancelAt(70)],
  ["cancelling at 100 percent", cancelAt(100)],
])("%s changes no record and no file", async (_action, request) => {
  const device = await startDeviceWithPhotos();
  const expected = await readDeviceContents(device);
  await expect(restoreZips(device, SMALL_BUSINESS, request)).rejects.toMatchObject({
    _tag: "BackupCancelled",
  });
  expect(await readDeviceContents(await device.restart())).toEqual(expected);
});

// Once every operation fails, nothing can be cleaned up, as if the process had been killed.
test.each([
  ["databaseFiles", "failAt"],
  ["files", "failAt"],
  ["files", "failFrom"],
] as const)(
  "after %s.%s each operation, the next launch has all the old data or all the new",
  async (storage, injectFault) => {
    const source = await startDeviceWithPhotos(2, 7);
    const [{ zip }, newData] = [await backUp(source), await readUserData(source)];

    let device = await startDeviceWithPhotos(1);
    for (let operation = 1; ; operation++) {
      const oldData = await readUserData(device);
      device[storage][injectFault](operation);
      const outcome = await device.tryDeviceAction(createRestore(device, zip));
      if (!device[storage].mend()) return expect(operation).toBeGreaterThan(20);

      await device.launchAt("2026-03-10T13:00");
      const { retained } = await device.readManifest();
      const isSwitched = retained.length > 0;
      expect(isSwitched, `operation ${operation}`).toBe(
        outcome.ok || (injectFault === "failFrom" && isSwitched),
      );
      expect(await readUserData(device), `operation ${operation}`).toEqual(
        isSwitched ? newData : oldData,
      );
      expect([device.listPaths("photos").length, device.listDatabaseFiles().length]).toEqual([
        isSwitched ? 3 : 1,
        retained.length + 2,
      ]);
      if (isSwitched) device = await startDeviceWithPhotos(1);
    }
  },
);
