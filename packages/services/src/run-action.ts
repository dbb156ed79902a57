import { storageFailed, type Failure } from "@panetally/contracts/errors";
import { FileStore } from "@panetally/persistence/file-store";
import { Repository } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import type { Action } from "./action";
import { Environment } from "./environment";

export type Outcome<Value> =
  | { readonly ok: true; readonly value: Value }
  | { readonly ok: false; readonly failure: Failure };

/** Runs an action as a promise that never rejects, so that callers need no Effect. */
export type RunAction = <Value>(action: Action<Value>) => Promise<Outcome<Value>>;

export type Parts = {
  readonly repository: Repository["Service"];
  readonly files: FileStore["Service"];
  readonly environment: Environment["Service"];
};

export const createActionRunner =
  ({ repository, files, environment }: Parts): RunAction =>
  (action) =>
    action.pipe(
      Effect.provideService(Repository, repository),
      Effect.provideService(FileStore, files),
      Effect.provideService(Environment, environment),
      // A defect has rolled its transaction back too, so the user is told the same.
      Effect.catchDefect((defect) => Effect.fail(storageFailed(defect))),
      Effect.match({
        onSuccess: (value) => ({ ok: true, value }) as const,
        onFailure: (failure) => ({ ok: false, failure }) as const,
      }),
      Effect.runPromise,
    );
