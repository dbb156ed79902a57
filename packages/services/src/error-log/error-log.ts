import { FileStore, type FileLocation } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";
import * as Semaphore from "effect/Semaphore";

import type { LogError } from "../environment";
import { readTextFile, writeTextFile } from "../files";
import { formatError } from "./format-error";

export const MAX_LOG_ENTRIES = 50;
export const ERROR_LOG_LOCATION: FileLocation = { directory: "logs", name: "panetally-log.txt" };
const ENTRY_SEPARATOR = "\n\n";

type ErrorLogOptions = {
  readonly files: FileStore["Service"];
  readonly clock: () => Date;
  /** The file's first line, which names the app's version and the platform. */
  readonly heading: string;
};

export type ErrorLog = {
  /** Never throws. An entry that cannot be written stays in memory until the next write. */
  readonly logError: LogError;
  /** Resolves when the file at `ERROR_LOG_LOCATION` exists and has every entry. */
  readonly flush: () => Promise<void>;
};

export function createErrorLog({ files, clock, heading }: ErrorLogOptions): ErrorLog {
  const writeLock = Semaphore.makeUnsafe(1);
  let earlierEntries: ReadonlyArray<string> | undefined;
  let newEntries: ReadonlyArray<string> = [];

  const writeEntries = Effect.gen(function* () {
    earlierEntries ??= yield* readTextFile(ERROR_LOG_LOCATION).pipe(
      Effect.map((text) => text.split(ENTRY_SEPARATOR).slice(1)),
      Effect.orElseSucceed(() => []),
    );
    const entries = [...earlierEntries, ...newEntries].slice(-MAX_LOG_ENTRIES);
    yield* writeTextFile(ERROR_LOG_LOCATION, [heading, ...entries].join(ENTRY_SEPARATOR));
  }).pipe(Effect.provideService(FileStore, files));

  const flush = () => Effect.runPromise(writeLock.withPermit(writeEntries));
  return {
    logError: (source, error) => {
      const entry = `${clock().toISOString()} [${source}] ${formatError(error)}`;
      newEntries = [...newEntries, entry].slice(-MAX_LOG_ENTRIES);
      flush().catch(() => {});
    },
    flush,
  };
}
