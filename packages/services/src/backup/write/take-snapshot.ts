import { BackupCancelled, BackupFileError } from "@panetally/contracts/backup/errors";
import { MAX_DATA_BYTES } from "@panetally/contracts/backup/format";
import { LIST_ENTITIES } from "@panetally/contracts/entities";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import * as Effect from "effect/Effect";

import { getRecordOrFail, type DeviceAction } from "../../action";
import { Environment, now } from "../../environment";
import { forEachPage } from "../../pages";
import type { ProgressReporter } from "../../progress";
import { sumLengths } from "../bytes";
import { createArraySource } from "../item-source";
import { readHeader } from "../read/read-header";
import { readLists } from "../read/read-lists";
import {
  salvageSnapshot,
  type SalvageOptions,
  type SalvageReport,
} from "../salvage/salvage-snapshot";
import { createSnapshotBuilder, serializeData, type Snapshot } from "./snapshot-builder";

export type SnapshotRequest = SalvageOptions & {
  /** Called if some records are damaged, before anything is written. */
  readonly confirmSalvage: (report: SalvageReport) => Promise<boolean>;
};

// Leaves room for a longer part count in the header.
const HEADER_MARGIN_BYTES = 16;

/** Reads everything in one transaction, so that the records agree with each other. */
const readSnapshot = ({ repository }: SqliteDatabase, progress: ProgressReporter) =>
  repository.transact(
    Effect.fnUntraced(function* (transaction) {
      const builder = createSnapshotBuilder();
      for (const [index, entity] of LIST_ENTITIES.entries()) {
        yield* forEachPage(transaction, entity, (records) => {
          builder.addRecords(entity, records);
          return progress.report(index / LIST_ENTITIES.length);
        });
      }
      return builder.build(yield* getRecordOrFail(transaction, "settings", SINGLETON_ID));
    }),
  );

/** Parses and validates the serialized bytes with the reader that a restore uses. */
const validateSnapshot = Effect.fnUntraced(function* (
  snapshot: Snapshot,
  progress: ProgressReporter,
) {
  const chunks = serializeData({ exportedAt: yield* now, part: { number: 1, count: 1 } }, snapshot);
  const data = { size: sumLengths(chunks), forEachChunk: createArraySource(chunks) };
  if (data.size + HEADER_MARGIN_BYTES > MAX_DATA_BYTES)
    return yield* new BackupFileError({ reason: "dataTooLarge" });
  const { schemaVersion } = yield* readHeader(data, progress);
  yield* readLists({ data, schemaVersion }, progress, () => Effect.void);
});

/** Returns a snapshot that a restore accepts. If a record is invalid, salvages the rest. */
export const takeSnapshot = (
  database: SqliteDatabase,
  { isIntact, ...request }: SnapshotRequest & { readonly isIntact: boolean },
  progress: ProgressReporter,
): DeviceAction<Snapshot> =>
  Effect.gen(function* () {
    const [readStage, validateStage] = [progress.createStage(0, 0.4), progress.createStage(0.4, 1)];
    // A damaged file can skip rows without an error, so it is never read in the usual way.
    if (isIntact) {
      const result = yield* readSnapshot(database, readStage).pipe(
        Effect.tap((snapshot) => validateSnapshot(snapshot, validateStage)),
        Effect.result,
      );
      if (result._tag === "Success") return result.success;
      const { failure } = result;
      if (failure._tag === "BackupCancelled" || failure._tag === "BackupFileError")
        return yield* failure;
      (yield* Environment).logError("backup", failure);
    }

    const { snapshot, report } = yield* salvageSnapshot(database, request, readStage);
    yield* validateSnapshot(snapshot, validateStage);
    const isLossless = report.unreadable.length === 0 && report.damaged.length === 0;
    if (isLossless || (yield* Effect.promise(() => request.confirmSalvage(report))))
      return snapshot;
    return yield* new BackupCancelled();
  });
