import { FileStore, type FileLocation, type StoredFile } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "../action";
import { readManifest } from "./manifest";

export type DevicePhoto = FileLocation & StoredFile;

/** By file name. A photo of the current database takes precedence over one of a retained database. */
export const listDevicePhotos: DeviceAction<ReadonlyMap<string, DevicePhoto>> = Effect.gen(
  function* () {
    const files = yield* FileStore;
    const { current, retained } = yield* readManifest;
    const photos = new Map<string, DevicePhoto>();
    for (const { photoDirectories } of [...retained, current]) {
      const listings = yield* Effect.forEach(photoDirectories, (directory) =>
        Effect.map(files.files(directory), (stored) =>
          stored.map((file) => ({ ...file, directory })),
        ),
      );
      // An interrupted restore in version 1.0.0 leaves truncated copies, so the largest one wins.
      for (const photo of listings.flat().sort((left, right) => left.size - right.size)) {
        if (photo.size > 0) photos.set(photo.name, photo);
      }
    }
    return photos;
  },
);
