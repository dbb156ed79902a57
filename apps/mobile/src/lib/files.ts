import { attempt } from "@panetally/contracts/errors";
import type { FilePlace, FileStore } from "@panetally/persistence/file-store";
import { Directory, File, Paths } from "expo-file-system";

// Looked up on each use, since iOS moves the document folder when the app is updated.
const folderAt = (folder: string): Directory => new Directory(Paths.document, "files", folder);
const fileAt = ({ folder, name }: FilePlace): File => new File(folderAt(folder), name);

const entriesOf = (folder: Directory): Array<Directory | File> =>
  folder.exists ? folder.list() : [];

const discard = (entry: Directory | File): void => {
  if (entry.exists) entry.delete();
};

export const fileStore: FileStore["Service"] = {
  read: (place) => attempt(() => fileAt(place).bytes()),
  create: (place) =>
    attempt(() => {
      const file = fileAt(place);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open();
      return {
        append: (bytes) => attempt(() => handle.writeBytes(bytes)),
        close: attempt(() => handle.close()),
      };
    }),
  remove: (place) => attempt(() => discard(fileAt(place))),
  removeFolder: (folder) => attempt(() => discard(folderAt(folder))),
  files: (folder) =>
    attempt(() =>
      entriesOf(folderAt(folder))
        .filter((entry) => entry instanceof File)
        .map(({ name, size }) => ({ name, size })),
    ),
  folders: attempt(() => entriesOf(new Directory(Paths.document, "files")).map(({ name }) => name)),
  freeBytes: attempt(() => Paths.availableDiskSpace),
};

export type FileAddress = { readonly uri: string; readonly release: () => void };

/** An address from which an image or the share sheet can read a stored file. */
export const addressOf = (place: FilePlace): Promise<FileAddress> =>
  Promise.resolve({ uri: fileAt(place).uri, release: () => {} });
