import type { BackupCancelled } from "@panetally/contracts/backup/errors";
import type { StorageFailed } from "@panetally/contracts/errors";
import type { FileWriter } from "@panetally/persistence/file-store";
import { chunksOf } from "effect/Array";
import * as Effect from "effect/Effect";
import JSZip from "jszip";

import type { ProgressReporter } from "../../progress";
import { concatBytes, sumLengths } from "../bytes";
import { CENTRAL_HEADER, createEndRecord } from "./layout";
import { createDataView } from "./read-range";

// jszip emits at most 16 KiB at a time.
const CHUNKS_PER_WRITE = 32;

export type ZipInput = {
  readonly path: string;
  readonly bytes: Uint8Array;
  readonly date: Date;
  readonly compression: "STORE" | "DEFLATE";
};

/** Returns the chunks of a ZIP that holds only `input`. */
const generateZip = Effect.fnUntraced(function* (
  { path, bytes, date, compression }: ZipInput,
  progress: ProgressReporter,
) {
  const chunks: Array<Uint8Array> = [];
  const state: { percent: number; isFinished: boolean; error?: Error } = {
    percent: 0,
    isFinished: false,
  };
  const stream = new JSZip()
    .file(path, bytes, {
      date,
      compression,
      compressionOptions: { level: 1 },
      createFolders: false,
    })
    // A streamed entry reports its progress, but some tools cannot read one that is also stored.
    .generateInternalStream({ type: "uint8array", streamFiles: compression === "DEFLATE" })
    .on("data", (chunk, { percent }) => {
      chunks.push(chunk);
      state.percent = percent;
    })
    .on("error", (error) => (state.error = error))
    .on("end", () => (state.isFinished = true))
    .resume();

  while (!state.isFinished) {
    if (state.error !== undefined) throw state.error;
    yield* Effect.yieldNow;
    if (!progress.isFrameDue()) continue;
    stream.pause();
    yield* progress.report(state.percent / 100);
    stream.resume();
  }

  return chunks;
});

export type ZipWriter = {
  readonly writeEntry: (
    input: ZipInput,
    progress: ProgressReporter,
  ) => Effect.Effect<void, StorageFailed | BackupCancelled>;
  /** Writes the central directory, and returns the count of entries. */
  readonly finish: Effect.Effect<number, StorageFailed>;
};

/**
 * jszip holds every entry of a ZIP in memory. So it encodes one entry at a time, and the writer joins
 * the results under one central directory.
 */
export function createZipWriter(append: FileWriter["append"]): ZipWriter {
  const centralHeaders: Array<Uint8Array> = [];
  let writtenLength = 0;
  return {
    writeEntry: Effect.fnUntraced(function* (input, progress) {
      const chunks = yield* generateZip(input, progress);
      // The last two chunks are the central header and the end record.
      const centralHeader = concatBytes(chunks.splice(-2).slice(0, 1));
      createDataView(centralHeader).setUint32(
        CENTRAL_HEADER.localHeaderOffset,
        writtenLength,
        true,
      );
      centralHeaders.push(centralHeader);
      writtenLength += sumLengths(chunks);
      for (const batch of chunksOf(chunks, CHUNKS_PER_WRITE)) yield* append(concatBytes(batch));
      yield* progress.report(1);
    }),
    finish: Effect.gen(function* () {
      const endRecord = createEndRecord(
        centralHeaders.length,
        writtenLength,
        sumLengths(centralHeaders),
      );
      yield* append(concatBytes([...centralHeaders, endRecord]));
      return centralHeaders.length;
    }),
  };
}
