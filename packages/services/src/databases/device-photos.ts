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
    for (const directory of [...retained, current].flatMap(
      ({ photoDirectories }) => photoDirectories,
    )) {
      for (const file of yield* files.files(directory)) {
        if (file.size > 0) photos.set(file.name, { ...file, directory });
      }
    }
    return photos;
  },
);
