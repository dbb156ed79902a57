import { closeSync, openSync, writeSync } from "node:fs";

import type { TestDevice } from "./device";

export const PAGE_BYTES = 16_384;
export const SECTOR_BYTES = 4096;

/** The file offsets of the leaf pages of a table or an index, in key order. */
export const listLeafOffsets = (device: TestDevice, name: string) =>
  device.sqlite
    .prepare("SELECT pgoffset FROM dbstat WHERE name = ? AND pagetype = 'leaf' ORDER BY path")
    .pluck()
    .all(name) as number[];

/** Closes the current database, and zeroes 4 KiB of its file at `offset`. */
export function zeroSector(device: TestDevice, offset: number) {
  device.databaseFiles.closeAll();
  const file = openSync(device.databaseFiles.getPath(device.databaseName), "r+");
  writeSync(file, Buffer.alloc(SECTOR_BYTES), 0, SECTOR_BYTES, offset);
  closeSync(file);
}

/** Zeroes the start of the leaf page `leafIndex` of a table or an index, and restarts. */
export function damagePage(device: TestDevice, name: string, leafIndex = 0) {
  zeroSector(device, listLeafOffsets(device, name).at(leafIndex)!);
  return device.restart();
}
