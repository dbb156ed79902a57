import { MAX_ENTRIES } from "@panetally/contracts/backup/format";

import type { DevicePhoto } from "../../databases/device-photos";

export type PartPlan = {
  readonly photos: ReadonlyArray<DevicePhoto>;
  /** An upper bound on the size of the part's file. */
  readonly maxBytes: number;
};

// The end record, and the entry of a `data.json` that has only a header.
const PART_OVERHEAD_BYTES = 1024;

// An entry has two headers, and each may hold its name twice, at three bytes a character.
const getMaxEntryBytes = ({ name, size }: DevicePhoto): number => size + 200 + name.length * 12;

/** Fills each part with `photos` in order. The first part also holds `recordBytes` of records. */
export function planParts(
  recordBytes: number,
  photos: ReadonlyArray<DevicePhoto>,
  maxPartBytes: number,
): ReadonlyArray<PartPlan> {
  let part = { photos: Array.of<DevicePhoto>(), maxBytes: PART_OVERHEAD_BYTES + recordBytes };
  const parts = [part];
  for (const photo of photos) {
    const entryBytes = getMaxEntryBytes(photo);
    if (part.maxBytes + entryBytes > maxPartBytes || part.photos.length + 1 === MAX_ENTRIES) {
      part = { photos: [], maxBytes: PART_OVERHEAD_BYTES };
      parts.push(part);
    }
    part.photos.push(photo);
    part.maxBytes += entryBytes;
  }
  return parts;
}
