import { MIGRATIONS } from "@panetally/db/migrations";
import Database from "better-sqlite3";
import { expect, test } from "vitest";

import { copyToVersion1 } from "../../../persistence/test/lib/version-1";
import { restoreDailyCopy } from "../../src/databases/recovery";
import {
  addClient,
  backUp,
  dataIn,
  readDeviceState,
  readUserData,
  startDeviceWithPhotos,
} from "../lib/backups";
import { zeroSector } from "../lib/damage";
import { TestDevice } from "../lib/device";

const source = await startDeviceWithPhotos(1);
await addClient(source, "Bo");
const sourceData = await readUserData(source);
const expected = {
  ...sourceData,
  settings: sourceData.settings.map((settings) => ({ ...settings, countryStatus: "kept" })),
};

/** A device as version 1.0.0 left it, with its records in database `number`. */
function createVersion1Device(number = 1, photoDirectory = "photos") {
  const device = new TestDevice();
  const path = device.databaseFiles.getPath(
    number === 1 ? "panetally.db" : `panetally-${number}.db`,
  );
  copyToVersion1(source.sqlite.name, path);
  new Database(path).exec(`UPDATE device_state SET photo_folder = '${photoDirectory}'`).close();
  device.files.contents.set(`databases/${number}`, new Uint8Array());
  device.files.contents.set(`${photoDirectory}/1.jpg`, source.files.contents.get("photos/1.jpg")!);
  return device;
}

test.each([
  [1, "photos"],
  [1, "photos.restored"],
  [2, "photos-rescued.restored"],
])("version 1.0.0's database %i keeps its photos in %s", async (number, photoDirectory) => {
  const device = createVersion1Device(number, photoDirectory);
  await device.launchAt("2026-03-11T08:00");
  expect(await readUserData(device)).toEqual(expected);
});

test("the migration counts the records that changed since the last backup", async () => {
  const device = await createVersion1Device().restart();
  expect((await readDeviceState(device)).changeCount).toBeGreaterThanOrEqual(2);
});

test("the copy made before the migration can be restored", async () => {
  const device = await createVersion1Device().restart();
  device.sqlite.exec("DELETE FROM job_photos");
  await device.runOnDevice(restoreDailyCopy(device.database));
  expect(await readUserData(await device.restart())).toEqual(expected);
});

test("a disk that is too full for the copy is named as the cause", async () => {
  const device = createVersion1Device();
  device.files.setFreeBytes(0);
  await expect(device.restart()).rejects.toMatchObject({ diskFull: true });
});

test.each(["files", "databaseFiles"] as const)(
  "an upgrade that is interrupted at any use of %s is completed by the next launch",
  async (storage) => {
    for (let operation = 1; ; operation++) {
      const device = createVersion1Device();
      device[storage].failFrom(operation);
      await device.restart().catch(() => {});
      if (!device[storage].mend()) return expect(operation).toBeGreaterThan(10);

      await device.launchAt("2026-03-10T13:00");
      expect(await readUserData(device), `operation ${operation}`).toEqual(expected);
      expect(device.sqlite.pragma("user_version", { simple: true })).toBe(MIGRATIONS.length);
      expect(device.listDatabaseFiles()).toHaveLength(2);
    }
  },
);

test("a version 1 database with a zeroed page can be salvaged", async () => {
  const device = createVersion1Device();
  device.databaseName = "panetally.db";
  const { database } = await device.databaseFiles.connect(device.databaseName);
  zeroSector(
    device,
    database.prepare("SELECT pgoffset FROM dbstat WHERE name = 'clients'").pluck().get() as number,
  );
  const { zip } = await backUp(await device.restart(), { confirmSalvage: async () => true });
  expect(dataIn(zip).jobs).toHaveLength(1);
});

test("a reference that was already broken does not block the migration", async () => {
  const device = createVersion1Device();
  const connection = await device.databaseFiles.connect("panetally.db");
  await connection.exec("PRAGMA foreign_keys = OFF; DELETE FROM clients");
  expect(await (await device.restart()).records.list("job")).toEqual(expected.job);
});
