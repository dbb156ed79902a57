import type { StorageFailed } from "@panetally/contracts/errors";
import * as Context from "effect/Context";
import type * as Effect from "effect/Effect";

/** Bare names under the app's document folder, whose own path can change between launches. */
export type FilePlace = { readonly folder: string; readonly name: string };

export type StoredFile = { readonly name: string; readonly size: number };

type Stored<Value = void> = Effect.Effect<Value, StorageFailed>;

export type FileWriter = {
  readonly append: (bytes: Uint8Array) => Stored;
  readonly close: Stored;
};

export class FileStore extends Context.Service<
  FileStore,
  {
    readonly read: (place: FilePlace) => Stored<Uint8Array>;
    /** Makes the folder if need be, and starts the file empty. */
    readonly create: (place: FilePlace) => Stored<FileWriter>;
    /** Removing what is not there succeeds. */
    readonly remove: (place: FilePlace) => Stored;
    readonly removeFolder: (folder: string) => Stored;
    /** A folder that is not there has no files. */
    readonly files: (folder: string) => Stored<ReadonlyArray<StoredFile>>;
    readonly folders: Stored<ReadonlyArray<string>>;
    readonly freeBytes: Stored<number>;
  }
>()("FileStore") {}
