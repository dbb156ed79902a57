import { BackupFileError, type BackupError } from "@panetally/contracts/backup/errors";
import * as Effect from "effect/Effect";

import type { ProgressReporter } from "../../progress";
import { createArraySource, type ItemSource } from "../item-source";
import type { ArchiveFile } from "./archive";
import { createJsonSplitter, type JsonSegment } from "./json-splitter";

export const tryParseJson = <Value>(parse: () => Value): Effect.Effect<Value, BackupFileError> =>
  Effect.try({ try: parse, catch: (cause) => new BackupFileError({ reason: "notJson", cause }) });

export const createSegmentSource =
  (data: ArchiveFile, progress: ProgressReporter): ItemSource<JsonSegment, BackupError> =>
  (onSegment) =>
    Effect.gen(function* () {
      const decoder = new TextDecoder("utf-8", { fatal: true });
      const splitter = createJsonSplitter();
      let readLength = 0;

      const readChunk = Effect.fnUntraced(function* (chunk: Uint8Array) {
        readLength += chunk.length;
        yield* progress.report(readLength / data.size);
        const text = yield* Effect.try({
          try: () => decoder.decode(chunk, { stream: readLength < data.size }),
          catch: (cause) => new BackupFileError({ reason: "notUtf8", cause }),
        });
        const forEachSegment = createArraySource(yield* tryParseJson(() => splitter.push(text)));
        return yield* forEachSegment(onSegment);
      });
      if ((yield* data.forEachChunk(readChunk)) === "stop") return "stop";
      return yield* onSegment(splitter.finish());
    });

/** The CRC is only known at the end of `data`. If it is wrong, that explains any earlier error. */
export const preferChecksumError =
  (data: ArchiveFile, progress: ProgressReporter) =>
  <Value, Failure extends { readonly _tag: string }, Needs>(
    effect: Effect.Effect<Value, Failure, Needs>,
  ): Effect.Effect<Value, Failure | BackupError, Needs> =>
    Effect.tapError(effect, ({ _tag }) =>
      _tag === "BackupFileError" || _tag === "BackupValueError"
        ? data.forEachChunk(() => progress.report(0))
        : Effect.void,
    );
