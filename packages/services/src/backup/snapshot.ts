import { LISTED } from "@panetally/contracts/backup/format";
import type { Timestamp } from "@panetally/contracts/days";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import { FileStore, type StoredFile } from "@panetally/persistence/file-store";
import * as Arrays from "effect/Array";
import * as Effect from "effect/Effect";
import * as Order from "effect/Order";

import { getRecordOrFail, transact, type Action } from "../action";
import { now } from "../environment";
import { forEachPage } from "../pages";
import type { Pace } from "./pace";
import { dataWriter } from "./write-data";

type Snapshot = {
  readonly exportedAt: Timestamp;
  readonly data: ReadonlyArray<Uint8Array>;
  readonly photoFolder: string;
  /** Newest first. */
  readonly photos: ReadonlyArray<StoredFile>;
};

/** Reads everything in one transaction, so that the records agree with each other. */
export const takeSnapshot = (pace: Pace): Action<Snapshot> =>
  transact(
    Effect.fnUntraced(function* (transaction) {
      const exportedAt = yield* now;
      const writer = dataWriter(
        exportedAt,
        yield* getRecordOrFail(transaction, "settings", SINGLETON_ID),
      );
      for (const [index, entity] of LISTED.entries()) {
        yield* forEachPage(transaction, entity, (page) => {
          writer.add(entity, page);
          return pace.reach(index / LISTED.length);
        });
      }

      const { photoFolder } = yield* getRecordOrFail(transaction, "deviceState", SINGLETON_ID);
      const stored = yield* FileStore.use((files) => files.files(photoFolder));
      const byName = new Map(stored.map((file) => [file.name, file]));
      const photos = Arrays.sortWith(
        yield* transaction.list("jobPhoto", {}),
        ({ takenAt }) => takenAt,
        Order.flip(Order.String),
      ).flatMap(({ fileName }) => byName.get(fileName) ?? []);
      return { exportedAt, data: writer.chunks(), photoFolder, photos };
    }),
  );
