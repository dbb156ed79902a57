import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import { FileStore, type FileLocation } from "@panetally/persistence/file-store";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, type Action } from "../action";
import { discardFile, readFileSizes, writeFile } from "../files";

const getPhotoLocation = (transaction: Transaction, name: string): Action<FileLocation> =>
  Effect.map(getRecordOrFail(transaction, "deviceState", SINGLETON_ID), ({ photoFolder }) => ({
    directory: photoFolder,
    name,
  }));

/** The file is removed again if `transaction` is rolled back. */
export const writePhotoFile = (
  transaction: Transaction,
  fileName: string,
  jpeg: Uint8Array,
): Action =>
  Effect.gen(function* () {
    const location = yield* getPhotoLocation(transaction, fileName);
    yield* transaction.afterRollback(discardFile(location));
    yield* writeFile(location, (append) => append(jpeg));
  });

/** The file is removed only once `transaction` has committed. */
export const removePhotoFile = (transaction: Transaction, fileName: string): Action =>
  Effect.flatMap(getPhotoLocation(transaction, fileName), (location) =>
    transaction.afterCommit(discardFile(location)),
  );

/** Null for a file that is not on this device, as after a restore of the records alone. */
export const readPhotoFile = (
  transaction: Transaction,
  fileName: string,
): Action<Uint8Array | null> =>
  Effect.gen(function* () {
    const location = yield* getPhotoLocation(transaction, fileName);
    const files = yield* FileStore;
    return yield* Effect.catch(files.read(location), (failure) =>
      Effect.flatMap(readFileSizes(location.directory), (sizes) =>
        sizes.has(fileName) ? Effect.fail(failure) : Effect.succeed(null),
      ),
    );
  });
