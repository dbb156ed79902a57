import { copyToVersion } from "@panetally/persistence/test/version-1";

import { backUp, dataIn, restoreOnNewDevice } from "./backups";
import { TestDevice } from "./device";
import { createZip } from "./zip";

/** A device whose database has `version`, with the records of `source`. */
export function copyToVersionDevice(version: number, source: TestDevice) {
  const device = new TestDevice();
  device.databaseName = "panetally.db";
  copyToVersion(version, source.sqlite.name, device.databaseFiles.getPath(device.databaseName));
  device.files.contents.set("databases/1", new Uint8Array());
  return device;
}

/** A device as version 1.0.0 left it. */
export const copyToVersion1Device = (source: TestDevice) => copyToVersionDevice(1, source);

/** A new device that has restored the records of `source` as a backup of `schemaVersion`. */
export async function restoreAsFormat(source: TestDevice, schemaVersion: number) {
  const data = { ...dataIn((await backUp(source)).zip), schemaVersion };
  return restoreOnNewDevice(createZip([{ name: "data.json", content: JSON.stringify(data) }]));
}
