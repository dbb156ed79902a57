import { DatabaseFiles } from "@panetally/persistence/database-files";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "../action";
import { logFailure, now } from "../environment";
import { readSingleton } from "../singletons";
import { updateDailyCopy } from "./daily-copy";
import { allocateDatabaseNumber, type ScopedDeviceAction } from "./file-lifecycle";
import {
  PHOTO_DIRECTORY_PREFIX,
  readManifest,
  updateManifest,
  type Generation,
  type ReplacementReason,
} from "./manifest";
import { mergeSequences } from "./merge-sequences";
import { openScopedDatabase } from "./open-database-file";
import { limitRetained } from "./retention";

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

/** Newest first. If the current database is damaged, its daily copy may be the only intact one. */
const listReplacedGenerations = Effect.fnUntraced(function* ({ outgoing, reason }: DatabaseSwitch) {
  const { current, dailyCopy } = yield* readManifest;
  const isIntact =
    outgoing !== null && (yield* Effect.orElseSucceed(outgoing.checkIntegrity, () => false));
  const isBackedUp = isIntact && (yield* checkIsBackedUp(outgoing));
  const replacedAt = yield* now;
  const replaced = {
    ...current,
    reason,
    replacedAt,
    currentAt: replacedAt,
    isBackedUp,
    expiredUseDays: [],
  };
  if (isIntact || dailyCopy === null) return [replaced];
  const replacedCopy = { ...replaced, number: dailyCopy.number, currentAt: dailyCopy.createdAt };
  return outgoing === null ? [replacedCopy, replaced] : [replaced, replacedCopy];
});

const mergeRetainedSequences = Effect.fnUntraced(function* (
  { outgoing, incoming }: DatabaseSwitch,
  retained: ReadonlyArray<Generation>,
) {
  const { current } = yield* readManifest;
  if (outgoing !== null) yield* mergeSequences(outgoing, incoming);
  for (const { number } of retained.filter((generation) => generation.number !== current.number)) {
    yield* openScopedDatabase(number).pipe(
      Effect.flatMap((database) => mergeSequences(database, incoming)),
      Effect.scoped,
      logFailure("mergeSequences"),
    );
  }
});

/** Makes `incoming` the current database and retains `outgoing` unchanged. The app must then restart. */
export const switchDatabase = (request: DatabaseSwitch): DeviceAction =>
  Effect.gen(function* () {
    const { incoming, generation, reason } = request;
    const retained = [
      ...(yield* listReplacedGenerations(request)),
      ...(yield* readManifest).retained,
    ].filter(({ number }) => number !== generation.number);
    if (reason !== "reset") yield* mergeRetainedSequences(request, retained);
    const { maxFileCount } = yield* DatabaseFiles;
    yield* updateManifest(() => ({
      isInitialized: true,
      current: generation,
      retained: limitRetained(retained, maxFileCount),
      dailyCopy: null,
    }));

    // With a second revision, losing the newest one cannot revert the switch.
    yield* updateManifest(() => ({})).pipe(
      Effect.andThen(updateDailyCopy(incoming)),
      logFailure("dailyCopy"),
    );
  });
