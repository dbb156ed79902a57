import { BackupCancelled } from "@panetally/contracts/backup/errors";
import { MAX_PART_BYTES } from "@panetally/contracts/backup/format";
import { FileStore } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "../../action";
import type { DevicePhoto } from "../../databases/device-photos";
import { requireFreeSpace } from "../../files";
import { planParts, type PartPlan } from "./plan-parts";
import type { PartContents } from "./write-part";

export type PlanRequest = {
  readonly isRecordsOnly: boolean;
  /** Called if the device has no free space to back up the photos. */
  readonly confirmRecordsOnly: () => Promise<boolean>;
  /** Defaults to `MAX_PART_BYTES`. */
  readonly maxPartBytes?: number;
};

export type BackupPlan = Pick<PartContents, "dataCompression"> & {
  readonly parts: ReadonlyArray<PartPlan>;
  readonly omitsPhotos: boolean;
};

// With less free space than this, the photos would take more parts than anyone would share.
const MIN_PART_BYTES = 100_000_000;

// The app that receives a part may need free space for its own copy.
const FREE_SPACE_SHARE = 0.5;

// Deflating never shrinks the records by more than this, because ids do not compress.
const MAX_COMPRESSION_RATIO = 10;

/** Each part is deleted when the next needs its space, so only one has to fit in the free space. */
export const planBackup = (
  recordBytes: number,
  photos: ReadonlyArray<DevicePhoto>,
  request: PlanRequest,
): DeviceAction<BackupPlan> =>
  Effect.gen(function* () {
    const freeBytes = yield* FileStore.use((files) => files.freeBytes);
    const fitsFreeSpace = ({ maxBytes }: PartPlan) => maxBytes <= freeBytes;
    yield* requireFreeSpace(recordBytes / MAX_COMPRESSION_RATIO);

    if (photos.length > 0 && !request.isRecordsOnly) {
      const usableBytes = Math.max(freeBytes * FREE_SPACE_SHARE, MIN_PART_BYTES);
      const parts = planParts(
        recordBytes,
        photos,
        Math.min(request.maxPartBytes ?? MAX_PART_BYTES, usableBytes),
      );
      if (parts.every(fitsFreeSpace))
        return { parts, dataCompression: "STORE", omitsPhotos: false } as const;
      if (!(yield* Effect.promise(request.confirmRecordsOnly))) return yield* new BackupCancelled();
    }
    const parts = planParts(recordBytes, [], MAX_PART_BYTES);
    const dataCompression = recordBytes <= freeBytes * FREE_SPACE_SHARE ? "STORE" : "DEFLATE";
    return { parts, dataCompression, omitsPhotos: photos.length > 0 } as const;
  });
