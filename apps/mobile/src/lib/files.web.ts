import { attempt, type StorageFailed } from "@panetally/contracts/errors";
import type { FileLocation, FileReader } from "@panetally/persistence/file-store";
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

let rootHandle: FileSystemDirectoryHandle | undefined;

async function getRoot(): Promise<FileSystemDirectoryHandle> {
  rootHandle ??= await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle("files", { create: true });
  return rootHandle;
}

const getDirectory = async (
  directory: string,
  create = false,
): Promise<FileSystemDirectoryHandle> =>
  (await getRoot()).getDirectoryHandle(directory, { create });

const getFile = async ({ directory, name }: FileLocation): Promise<File> =>
  (await (await getDirectory(directory)).getFileHandle(name)).getFile();

async function listHandles(directory: FileSystemDirectoryHandle): Promise<Array<FileSystemHandle>> {
  const handles = [];
  for await (const handle of directory.values()) handles.push(handle);
  return handles;
}

export const createBlobReader = (blob: Blob): FileReader => ({
  size: blob.size,
  read: async (offset, length) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
});

export const fileStore: typeof Phone.fileStore = {
  read: (location) =>
    attempt(async () => new Uint8Array(await (await getFile(location)).arrayBuffer())),
  open: (location) => attempt(async () => createBlobReader(await getFile(location))),
  create: ({ directory, name }) =>
    attempt(async () => {
      const file = await (
        await getDirectory(directory, true)
      ).getFileHandle(name, { create: true });
      const stream = await file.createWritable();
      return {
        append: (bytes) => attempt(() => stream.write(bytes as Uint8Array<ArrayBuffer>)),
        close: attempt(() => stream.close()),
      };
    }),
  remove: ({ directory, name }) =>
    unlessMissing(async () => (await getDirectory(directory)).removeEntry(name), undefined),
  removeDirectory: (directory) =>
    unlessMissing(
      async () => (await getRoot()).removeEntry(directory, { recursive: true }),
      undefined,
    ),
  files: Effect.fnUntraced(function* (directory) {
    const handles = yield* unlessMissing(
      async () => listHandles(await getDirectory(directory)),
      [],
    );
    // A file can be deleted between the listing and the reading of its size.
    const describeFile = (handle: FileSystemFileHandle) =>
      unlessMissing(async () => [{ name: handle.name, size: (await handle.getFile()).size }], []);
    const fileHandles = handles.filter((handle) => handle instanceof FileSystemFileHandle);
    return (yield* Effect.forEach(fileHandles, describeFile, { concurrency: "unbounded" })).flat();
  }),
  directories: attempt(async () => (await listHandles(await getRoot())).map(({ name }) => name)),
  freeBytes: attempt(async () => {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  }),
};

export const getFileAddress: typeof Phone.getFileAddress = async (location) => {
  const uri = URL.createObjectURL(await getFile(location));
  return { uri, release: () => URL.revokeObjectURL(uri) };
};
