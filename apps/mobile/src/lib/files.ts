import { attempt } from "@panetally/contracts/errors";
import type { FileLocation, FileStore } from "@panetally/persistence/file-store";
import { Directory, File, Paths } from "expo-file-system";

import { createFileReader } from "@/lib/file-reader";

// Looked up on each use, since iOS moves the document directory when the app is updated.
const getDirectory = (directory: string): Directory =>
  new Directory(Paths.document, "files", directory);
const getFile = ({ directory, name }: FileLocation): File =>
  new File(getDirectory(directory), name);

const listEntries = (directory: Directory): Array<Directory | File> =>
  directory.exists ? directory.list() : [];

const discard = (entry: Directory | File): void => {
  if (entry.exists) entry.delete();
};

export const fileStore: FileStore["Service"] = {
  read: (location) => attempt(() => getFile(location).bytes()),
  open: (location) => attempt(() => createFileReader(getFile(location))),
  create: (location) =>
    attempt(() => {
      const file = getFile(location);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open();
      return {
        append: (bytes) => attempt(() => handle.writeBytes(bytes)),
        close: attempt(() => handle.close()),
      };
    }),
  remove: (location) => attempt(() => discard(getFile(location))),
  removeDirectory: (directory) => attempt(() => discard(getDirectory(directory))),
  files: (directory) =>
    attempt(() =>
      listEntries(getDirectory(directory))
        .filter((entry) => entry instanceof File)
        .map(({ name, size }) => ({ name, size })),
    ),
  directories: attempt(() =>
    listEntries(new Directory(Paths.document, "files")).map(({ name }) => name),
  ),
  freeBytes: attempt(() => Paths.availableDiskSpace),
};

export type FileAddress = { readonly uri: string; readonly release: () => void };

/** An address from which an image or the share sheet can read a stored file. */
export const getFileAddress = (location: FileLocation): Promise<FileAddress> =>
  Promise.resolve({ uri: getFile(location).uri, release: () => {} });
