import { DatabaseFiles } from "@panetally/persistence/database-files";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "../action";
import { logFailure, now } from "../environment";
import { readSingleton } from "../singletons";
import { carryOverSequences } from "./carry-over-sequences";
import { updateDailyCopy } from "./daily-copy";
import { allocateDatabaseNumber, type ScopedDeviceAction } from "./file-lifecycle";
import {
  PHOTO_DIRECTORY_PREFIX,
  updateManifest,
  type Generation,
  type ReplacementReason,
} from "./manifest";
import { openScopedDatabase } from "./open-database-file";
import { selectRetained } from "./retention";

export type StagedDatabase = {
  readonly number: number;
  readonly database: SqliteDatabase;
  readonly photoDirectory: string;
};

/** Creates an empty database, which is deleted with its photos unless it becomes the current one. */
export const stageDatabase: ScopedDeviceAction<StagedDatabase> = Effect.gen(function* () {
  const number = yield* allocateDatabaseNumber;
  const database = yield* openScopedDatabase(number);
  return { number, database, photoDirectory: `${PHOTO_DIRECTORY_PREFIX}-${number}` };
});

type DatabaseSwitch = {
  /** The current database, or null if it could not be opened. */
  readonly outgoing: SqliteDatabase | null;
  readonly incoming: SqliteDatabase;
  readonly generation: Generation;
  readonly reason: ReplacementReason;
};

const checkIsBackedUp = (database: SqliteDatabase) =>
  readSingleton(database, "deviceState").pipe(
    Effect.map(({ changeCount }) => changeCount === 0),
    Effect.orElseSucceed(() => false),
  );

/** Makes `incoming` the current database and retains `outgoing` unchanged. The app must then restart. */
export const switchDatabase = ({
  outgoing,
  incoming,
  generation,
  reason,
}: DatabaseSwitch): DeviceAction =>
  Effect.gen(function* () {
    if (outgoing !== null && reason !== "reset") yield* carryOverSequences(outgoing, incoming);
    const isBackedUp = outgoing !== null && (yield* checkIsBackedUp(outgoing));
    const replacedAt = yield* now;
    const { maxFileCount } = yield* DatabaseFiles;
    yield* updateManifest(({ current, retained }) => {
      const otherRetained = retained.filter(({ number }) => number !== generation.number);
      return {
        isInitialized: true,
        current: generation,
        retained: selectRetained(
          [{ ...current, reason, replacedAt, isBackedUp }, ...otherRetained],
          maxFileCount,
        ),
        dailyCopy: null,
      };
    });
    yield* updateDailyCopy(incoming).pipe(logFailure("dailyCopy"));
  });
