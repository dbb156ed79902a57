import { existsSync } from "node:fs";
import { mkdir, open, readdir, readFile, rm, stat, statfs } from "node:fs/promises";
import { join } from "node:path";

import { attempt } from "@panetally/contracts/errors";
import type { FilePlace, FileStore } from "@panetally/persistence/file-store";
import type { BackupSource } from "@panetally/services/backup/source";

/** A FileStore in a folder that exists on this machine's disk. */
export const diskFileStore = (root: string): FileStore["Service"] => {
  const pathOf = ({ folder, name }: FilePlace) => join(root, folder, name);
  return {
    read: (place) => attempt(() => readFile(pathOf(place))),
    create: (place) =>
      attempt(async () => {
        await mkdir(join(root, place.folder), { recursive: true });
        const file = await open(pathOf(place), "w");
        return {
          append: (bytes) => attempt(() => file.appendFile(bytes)),
          close: attempt(() => file.close()),
        };
      }),
    remove: (place) => attempt(() => rm(pathOf(place), { force: true })),
    removeFolder: (folder) =>
      attempt(() => rm(join(root, folder), { recursive: true, force: true })),
    files: (folder) =>
      attempt(async () => {
        const names = existsSync(join(root, folder)) ? await readdir(join(root, folder)) : [];
        return Promise.all(
          names.map(async (name) => ({ name, size: (await stat(pathOf({ folder, name }))).size })),
        );
      }),
    folders: attempt(() => readdir(root)),
    freeBytes: attempt(async () => {
      const { bavail, bsize } = await statfs(root);
      return bavail * bsize;
    }),
  };
};

export const diskSource = async (path: string): Promise<BackupSource> => ({
  size: (await stat(path)).size,
  read: async (offset, length) => {
    const file = await open(path);
    const reading = file.read(new Uint8Array(length), 0, length, offset);
    const { buffer, bytesRead } = await reading.finally(() => file.close());
    return buffer.subarray(0, bytesRead);
  },
});
