import type { BackupCancelled } from "@panetally/contracts/backup/errors";
import { DATA_ENTRY, photoEntry } from "@panetally/contracts/backup/format";
import type { Timestamp } from "@panetally/contracts/days";
import { storageFailed, type StorageFailed } from "@panetally/contracts/errors";
import { sumOf } from "@panetally/contracts/numbers";
import type { FileLocation, FileStore, StoredFile } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";
import * as Stream from "effect/Stream";
import JSZip from "jszip";

import { writeFile } from "../files";
import type { Pace } from "./pace";

type Photo = StoredFile & { readonly read: Effect.Effect<Uint8Array, StorageFailed> };

type ArchiveContents = {
  readonly exportedAt: Timestamp;
  readonly data: ReadonlyArray<Uint8Array>;
  readonly photos: ReadonlyArray<Photo>;
};

export const lengthOf = (chunks: ReadonlyArray<Uint8Array>): number =>
  sumOf(chunks.map(({ length }) => length));

/**
 * Joins chunks in one buffer that each call writes over. A fresh one for each photo would outlive
 * its turn, since what an old promise has held is only freed by a full collection.
 */
const reusedBuffer = () => {
  let buffer = new Uint8Array();
  return (chunks: ReadonlyArray<Uint8Array>): Uint8Array => {
    if (lengthOf(chunks) > buffer.length) buffer = new Uint8Array(lengthOf(chunks));
    let end = 0;
    for (const chunk of chunks) {
      buffer.set(chunk, end);
      end += chunk.length;
    }
    return buffer.subarray(0, end);
  };
};

/**
 * jszip wants every entry before it starts. It is given a promise of each, which is only kept at
 * that entry's turn and is then let go, so that one photo is in memory at a time.
 */
const openZip = (names: ReadonlyArray<string>, date: Date) => {
  const zip = new JSZip();
  const promised = new Map<string, (bytes: Uint8Array) => void>();
  for (const name of names) {
    zip.file(name, new Promise<Uint8Array>((keep) => promised.set(name, keep)), {
      date,
      createFolders: false,
      compression: name === DATA_ENTRY ? "DEFLATE" : "STORE",
      compressionOptions: { level: 1 },
    });
  }

  const output: Array<Uint8Array> = [];
  const errors: Array<Error> = [];
  const stream = zip
    .generateInternalStream({ type: "uint8array", streamFiles: false })
    .on("data", (chunk) => output.push(chunk))
    .on("error", (error) => errors.push(error))
    .resume();

  // An entry comes out all at once, and the last one brings the ZIP's directory with it.
  return Effect.fnUntraced(function* (name: string, bytes: Uint8Array, pace: Pace) {
    promised.get(name)?.(bytes);
    promised.delete(name);
    while (output.length === 0) {
      if (errors.length > 0) return yield* storageFailed(errors[0]);
      yield* Effect.yieldNow;
      if (pace.isFrameDue()) {
        stream.pause();
        yield* pace.reach(0);
        stream.resume();
      }
    }
    zip.remove(name);
    return yield* Stream.mkUint8Array(Stream.fromArray(output.splice(0)));
  });
};

export const writeArchive = (
  place: FileLocation,
  { exportedAt, data, photos }: ArchiveContents,
  pace: Pace,
): Effect.Effect<void, StorageFailed | BackupCancelled, FileStore> =>
  writeFile(
    place,
    Effect.fnUntraced(function* (append) {
      const entries = [
        { name: DATA_ENTRY, size: lengthOf(data), chunks: Effect.succeed(data) },
        ...photos.map(({ name, size, read }) => ({
          name: photoEntry(name),
          size,
          chunks: Effect.all([read]),
        })),
      ];
      const names = entries.map(({ name }) => name);
      const pack = openZip(names, new Date(exportedAt));
      const join = reusedBuffer();
      const total = sumOf(entries.map(({ size }) => size));
      let done = 0;
      for (const { name, size, chunks } of entries) {
        yield* append(yield* pack(name, join(yield* chunks), pace));
        done += size;
        yield* pace.reach(done / total);
      }
    }),
  );
