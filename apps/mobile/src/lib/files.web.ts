import { attempt, type StorageFailed } from "@panetally/contracts/errors";
import type { FilePlace } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

import type * as Phone from "./files";

type Stored<Value> = Effect.Effect<Value, StorageFailed>;

const unlessMissing = <Value>(work: () => Promise<Value>, whenMissing: Value): Stored<Value> =>
  attempt(() =>
    work().catch((error: unknown) => {
      if (error instanceof DOMException && error.name === "NotFoundError") return whenMissing;
      throw error;
    }),
  );

const root = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle("files", { create: true });

const folderAt = async (folder: string, create = false): Promise<FileSystemDirectoryHandle> =>
  (await root()).getDirectoryHandle(folder, { create });

const fileAt = async ({ folder, name }: FilePlace): Promise<File> =>
  (await (await folderAt(folder)).getFileHandle(name)).getFile();

async function namesIn(folder: FileSystemDirectoryHandle): Promise<Array<string>> {
  const names = [];
  for await (const name of folder.keys()) names.push(name);
  return names;
}

export const fileStore: typeof Phone.fileStore = {
  read: (place) => attempt(async () => new Uint8Array(await (await fileAt(place)).arrayBuffer())),
  create: ({ folder, name }) =>
    attempt(async () => {
      const file = await (await folderAt(folder, true)).getFileHandle(name, { create: true });
      const stream = await file.createWritable();
      return {
        append: (bytes) => attempt(() => stream.write(bytes as Uint8Array<ArrayBuffer>)),
        close: attempt(() => stream.close()),
      };
    }),
  remove: ({ folder, name }) =>
    unlessMissing(async () => (await folderAt(folder)).removeEntry(name), undefined),
  removeFolder: (folder) =>
    unlessMissing(async () => (await root()).removeEntry(folder, { recursive: true }), undefined),
  files: (folder) =>
    unlessMissing(async () => {
      const names = await namesIn(await folderAt(folder));
      return Promise.all(
        names.map(async (name) => ({ name, size: (await fileAt({ folder, name })).size })),
      );
    }, []),
  folders: attempt(async () => namesIn(await root())),
  freeBytes: attempt(async () => {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  }),
};

export const addressOf: typeof Phone.addressOf = async (place) => {
  const uri = URL.createObjectURL(await fileAt(place));
  return { uri, release: () => URL.revokeObjectURL(uri) };
};
