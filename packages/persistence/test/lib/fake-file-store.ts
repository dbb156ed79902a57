import { storageFailed } from "@panetally/contracts/errors";
import * as Effect from "effect/Effect";

import type { FileLocation, FileStore } from "../../src/file-store";
import { faults } from "./faults";

const getPath = ({ directory, name }: FileLocation) => `${directory}/${name}`;

/** A FileStore whose `contents` are keyed by `directory/name`, on a disk of `capacity` bytes. */
export const fakeFileStore = () => {
  const contents = new Map<string, Uint8Array>();
  const disk = { capacity: 2 ** 40 };
  const { pass, failAt, failFrom, mend } = faults();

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
  const pathsIn = (directory: string) =>
    [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  const free = () =>
    [...contents.values()].reduce((left, { length }) => left - length, disk.capacity);

  const append = (path: string, bytes: Uint8Array) => {
    if (bytes.length > free()) throw new Error("ENOSPC: no space left on device");
    contents.set(path, new Uint8Array(Buffer.concat([bytesAt(path), bytes])));
  };

  const store: FileStore["Service"] = {
    read: (location) => step(() => bytesAt(getPath(location))),
    open: (location) =>
      step(() => {
        const bytes = bytesAt(getPath(location));
        return {
          size: bytes.length,
          read: async (offset, length) => bytes.slice(offset, offset + length),
        };
      }),
    create: (location) =>
      step(() => {
        contents.set(getPath(location), new Uint8Array());
        return {
          append: (bytes) => step(() => append(getPath(location), bytes)),
          close: step(() => {}),
        };
      }),
    remove: (location) => step(() => void contents.delete(getPath(location))),
    removeDirectory: (directory) =>
      step(() => pathsIn(directory).forEach((path) => contents.delete(path))),
    files: (directory) =>
      step(() =>
        pathsIn(directory).map((path) => ({
          name: path.slice(directory.length + 1),
          size: bytesAt(path).length,
        })),
      ),
    directories: step(() => [...new Set([...contents.keys()].map((path) => path.split("/")[0]!))]),
    freeBytes: step(free),
  };

  return {
    ...store,
    contents,
    setFreeBytes: (byteCount: number) => void (disk.capacity += byteCount - free()),
    disk,
    failAt,
    failFrom,
    mend,
  };
};
