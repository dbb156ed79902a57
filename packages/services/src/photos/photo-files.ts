import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import type { FileLocation } from "@panetally/persistence/file-store";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, type Action } from "../action";
import { discardFile, writeFile } from "../files";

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
