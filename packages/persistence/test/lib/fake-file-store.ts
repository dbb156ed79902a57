import { storageFailed } from "@panetally/contracts/errors";
import * as Effect from "effect/Effect";

import type { FilePlace, FileStore } from "../../src/file-store";
import { faults } from "./faults";

const pathOf = ({ folder, name }: FilePlace) => `${folder}/${name}`;

/** A FileStore whose `contents` are keyed by `folder/name`, on a disk of `capacity` bytes. */
export const fakeFileStore = () => {
  const contents = new Map<string, Uint8Array>();
  const disk = { capacity: 2 ** 40 };
  const { pass, failAt, mend } = faults();

  const step = <Value>(work: () => Value) =>
    Effect.try({
      try: () => {
        pass();
        return work();
      },
      catch: storageFailed,
    });
  const bytesAt = (path: string) => {
    const bytes = contents.get(path);
    if (bytes === undefined) throw new Error(`ENOENT: ${path}`);
    return bytes;
  };
  const pathsIn = (folder: string) =>
    [...contents.keys()].filter((path) => path.startsWith(`${folder}/`));
  const free = () =>
    [...contents.values()].reduce((left, { length }) => left - length, disk.capacity);

  const append = (path: string, bytes: Uint8Array) => {
    if (bytes.length > free()) throw new Error("ENOSPC: no space left on device");
    contents.set(path, new Uint8Array(Buffer.concat([bytesAt(path), bytes])));
  };

  const store: FileStore["Service"] = {
    read: (place) => step(() => bytesAt(pathOf(place))),
    create: (place) =>
      step(() => {
        contents.set(pathOf(place), new Uint8Array());
        return {
          append: (bytes) => step(() => append(pathOf(place), bytes)),
          close: step(() => {}),
        };
      }),
    remove: (place) => step(() => void contents.delete(pathOf(place))),
    removeFolder: (folder) => step(() => pathsIn(folder).forEach((path) => contents.delete(path))),
    files: (folder) =>
      step(() =>
        pathsIn(folder).map((path) => ({
          name: path.slice(folder.length + 1),
          size: bytesAt(path).length,
        })),
      ),
    folders: step(() => [...new Set([...contents.keys()].map((path) => path.split("/")[0]!))]),
    freeBytes: step(free),
  };

  return {
    ...store,
    contents,
    disk,
    failAt,
    mend,
  };
};
