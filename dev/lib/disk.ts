import { existsSync } from "node:fs";
import { mkdir, open, readdir, readFile, rm, stat, statfs } from "node:fs/promises";
import { join } from "node:path";

import { attempt } from "@panetally/contracts/errors";
import type { FileLocation, FileReader, FileStore } from "@panetally/persistence/file-store";

/** A FileStore in a directory that exists on this machine's disk. */
export const diskFileStore = (root: string): FileStore["Service"] => {
  const getPath = ({ directory, name }: FileLocation) => join(root, directory, name);
  return {
    read: (location) => attempt(() => readFile(getPath(location))),
    open: (location) => attempt(() => openDiskFile(getPath(location))),
    create: (location) =>
      attempt(async () => {
        await mkdir(join(root, location.directory), { recursive: true });
        const file = await open(getPath(location), "w");
        return {
          append: (bytes) => attempt(() => file.appendFile(bytes)),
          close: attempt(() => file.close()),
        };
      }),
    remove: (location) => attempt(() => rm(getPath(location), { force: true })),
    removeDirectory: (directory) =>
      attempt(() => rm(join(root, directory), { recursive: true, force: true })),
    files: (directory) =>
      attempt(async () => {
        const names = existsSync(join(root, directory)) ? await readdir(join(root, directory)) : [];
        return Promise.all(
          names.map(async (name) => ({
            name,
            size: (await stat(getPath({ directory, name }))).size,
          })),
        );
      }),
    directories: attempt(() => readdir(root)),
    freeBytes: attempt(async () => {
      const { bavail, bsize } = await statfs(root);
      return bavail * bsize;
    }),
  };
};

export const openDiskFile = async (path: string): Promise<FileReader> => ({
  size: (await stat(path)).size,
  read: async (offset, length) => {
    const file = await open(path);
    const reading = file.read(new Uint8Array(length), 0, length, offset);
    const { buffer, bytesRead } = await reading.finally(() => file.close());
    return buffer.subarray(0, bytesRead);
  },
});
