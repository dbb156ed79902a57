import type { StorageFailed } from "@panetally/contracts/errors";
import * as Context from "effect/Context";
import type * as Effect from "effect/Effect";

/** Bare names under the app's document directory, whose own path can change between launches. */
export type FileLocation = { readonly directory: string; readonly name: string };

export type StoredFile = { readonly name: string; readonly size: number };

type Stored<Value = void> = Effect.Effect<Value, StorageFailed>;

export type FileWriter = {
  readonly append: (bytes: Uint8Array) => Stored;
  readonly close: Stored;
};

/** A file that is read one range at a time. */
export type FileReader = {
  readonly size: number;
  /** The caller owns the returned bytes. */
  readonly read: (offset: number, length: number) => Promise<Uint8Array>;
};

export class FileStore extends Context.Service<
  FileStore,
  {
    readonly read: (location: FileLocation) => Stored<Uint8Array>;
    readonly open: (location: FileLocation) => Stored<FileReader>;
    /** Makes the directory if need be, and starts the file empty. */
    readonly create: (location: FileLocation) => Stored<FileWriter>;
    /** Removing what is not there succeeds. */
    readonly remove: (location: FileLocation) => Stored;
    readonly removeDirectory: (directory: string) => Stored;
    /** A directory that is not there has no files. */
    readonly files: (directory: string) => Stored<ReadonlyArray<StoredFile>>;
    readonly directories: Stored<ReadonlyArray<string>>;
    readonly freeBytes: Stored<number>;
  }
>()("FileStore") {}
