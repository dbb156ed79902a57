import { copyToVersion1 } from "@panetally/persistence/test/version-1";

import { backUp, dataIn, restoreOnNewDevice } from "./backups";
import { TestDevice } from "./device";
import { createZip } from "./zip";

/** A device as version 1.0.0 left it, with the records of `source`. */
export function copyToVersion1Device(source: TestDevice) {
  const device = new TestDevice();
  device.databaseName = "panetally.db";
  copyToVersion1(source.sqlite.name, device.databaseFiles.getPath(device.databaseName));
  device.files.contents.set("databases/1", new Uint8Array());
  return device;
}

/** A new device that has restored the records of `source` as a backup of `schemaVersion`. */
export async function restoreAsFormat(source: TestDevice, schemaVersion: number) {
  const data = { ...dataIn((await backUp(source)).zip), schemaVersion };
  return restoreOnNewDevice(createZip([{ name: "data.json", content: JSON.stringify(data) }]));
}
