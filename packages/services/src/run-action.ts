import { isProgrammingError } from "@panetally/contracts/error-causes";
import { StorageFailed, UnexpectedError, type Failure } from "@panetally/contracts/errors";
import { DatabaseFiles } from "@panetally/persistence/database-files";
import { FileStore } from "@panetally/persistence/file-store";
import { Repository } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import type { Action, DeviceAction } from "./action";
import { Environment } from "./environment";
import { hasFreeSpace } from "./files";

export type Outcome<Value> =
  | { readonly ok: true; readonly value: Value }
  | { readonly ok: false; readonly failure: Failure };

/** Runs an action as a promise that never rejects, so that callers need no Effect. */
export type RunAction = <Value>(action: Action<Value>) => Promise<Outcome<Value>>;
export type RunDeviceAction = <Value>(action: DeviceAction<Value>) => Promise<Outcome<Value>>;

type CommonServices = {
  readonly files: FileStore["Service"];
  readonly environment: Environment["Service"];
};

// SQLite reports some failed writes on a full disk as a plain I/O error.
const LOW_SPACE_BYTES = 8 * 2 ** 20;

// The other failures are business rules, and may hold the user's values.
const LOGGED_FAILURES: ReadonlyArray<Failure["_tag"]> = [
  "StorageFailed",
  "UnexpectedError",
  "RecordMissing",
  "BackupFileError",
  "BackupValueError",
];

const classifyFailure = Effect.fnUntraced(function* (failure: Failure) {
  if (failure._tag !== "StorageFailed" || failure.damaged || failure.diskFull) return failure;
  const { cause } = failure;
  if (isProgrammingError(cause)) return new UnexpectedError({ cause });
  const hasSpace = yield* Effect.orElseSucceed(hasFreeSpace(LOW_SPACE_BYTES), () => true);
  return hasSpace ? failure : new StorageFailed({ diskFull: true, damaged: false, cause });
});

const runToOutcome = <Value>(
  action: Effect.Effect<Value, Failure, FileStore | Environment>,
  { files, environment }: CommonServices,
): Promise<Outcome<Value>> =>
  action.pipe(
    Effect.catchDefect((cause) => Effect.fail(new UnexpectedError({ cause }))),
    Effect.map((value) => ({ ok: true, value }) as const),
    Effect.catch(
      Effect.fnUntraced(function* (error) {
        const failure = yield* classifyFailure(error);
        if (LOGGED_FAILURES.includes(failure._tag)) environment.logError("action", failure);
        return { ok: false, failure } as const;
      }),
    ),
    Effect.provideService(FileStore, files),
    Effect.provideService(Environment, environment),
    Effect.runPromise,
  );

export const createActionRunner =
  (services: CommonServices & { readonly repository: Repository["Service"] }): RunAction =>
  (action) =>
    runToOutcome(Effect.provideService(action, Repository, services.repository), services);

export const createDeviceActionRunner =
  (
    services: CommonServices & { readonly databaseFiles: DatabaseFiles["Service"] },
  ): RunDeviceAction =>
  (action) =>
    runToOutcome(Effect.provideService(action, DatabaseFiles, services.databaseFiles), services);

/** Throws the failure of an action that did not succeed. */
export function getValueOrThrow<Value>(outcome: Outcome<Value>): Value {
  if (!outcome.ok) throw outcome.failure;
  return outcome.value;
}
