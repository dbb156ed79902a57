import { BackupRefused, type BackupError } from "@panetally/contracts/backup/errors";
import { MAX_ENTRIES, MAX_ZIP_BYTES } from "@panetally/contracts/backup/format";
import * as Effect from "effect/Effect";
import * as Stream from "effect/Stream";

import type { Pace } from "./pace";
import { readPiece, type BackupSource } from "./source";

const PIECE_BYTES = 256 * 1024;

// Signatures and offsets are those of PKWARE's APPNOTE, sections 4.3.7, 4.3.12 and 4.3.16.
const LOCAL = { signature: 0x04034b50, sizes: 18 };
const CENTRAL = { length: 46, flags: 8, method: 10, sizes: 20, tails: [28, 30, 32], local: 42 };
const END = { signature: 0x06054b50, length: 22, size: 12, offset: 16 };
const MAX_COMMENT = 0xffff;
const MAX_DIRECTORY = MAX_ENTRIES * 512;
const SIZES_FOLLOW = 8;
const STORED = 0;

const viewAt = (source: BackupSource, offset: number, length: number) =>
  Effect.map(
    readPiece(source, offset, length),
    (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length),
  );

/** The decoder never looks at the end of a ZIP, and so would not miss it. */
const findDirectory = Effect.fnUntraced(function* (source: BackupSource) {
  // A file that is still in the cloud, or that its provider only streams, arrives empty.
  if (source.size === 0) return yield* new BackupRefused({ reason: "unreadable" });
  const first = source.size < 4 ? 0 : (yield* viewAt(source, 0, 4)).getUint32(0, true);
  if (first !== LOCAL.signature && first !== END.signature) {
    return yield* new BackupRefused({ reason: "notAZip" });
  }
  if (source.size > MAX_ZIP_BYTES) return yield* new BackupRefused({ reason: "tooLarge" });

  const reach = END.length + MAX_COMMENT;
  const tail = yield* viewAt(source, Math.max(0, source.size - reach), reach);
  for (let at = tail.byteLength - END.length; at >= 0; at--) {
    if (tail.getUint32(at, true) !== END.signature) continue;
    return {
      offset: Math.min(tail.getUint32(at + END.offset, true), source.size),
      size: Math.min(tail.getUint32(at + END.size, true), MAX_DIRECTORY),
    };
  }
  return yield* new BackupRefused({ reason: "cutShort" });
});

/**
 * The decoder cannot find the end of a stored entry whose sizes come after it. The directory has
 * those sizes: this gives each of their bytes, by its place in the entry's own header.
 */
const lateSizes = (directory: DataView): Array<{ offset: number; byte: number }> => {
  const bytes = [];
  for (let at = 0; at + CENTRAL.length <= directory.byteLength;) {
    const field = (offset: number) => directory.getUint16(at + offset, true);
    if (field(CENTRAL.method) === STORED && field(CENTRAL.flags) & SIZES_FOLLOW) {
      const start = directory.getUint32(at + CENTRAL.local, true) + LOCAL.sizes;
      for (let index = 0; index < 8; index++) {
        bytes.push({ offset: start + index, byte: directory.getUint8(at + CENTRAL.sizes + index) });
      }
    }
    at += CENTRAL.tails.reduce((length, tail) => length + field(tail), CENTRAL.length);
  }
  return bytes;
};

/** The file from front to back, once it is known to begin and end as a ZIP does. */
export const zipBytes = (
  source: BackupSource,
  pace: Pace,
): Stream.Stream<Uint8Array, BackupError> =>
  Stream.unwrap(
    Effect.gen(function* () {
      const { offset, size } = yield* findDirectory(source);
      const late = lateSizes(yield* viewAt(source, offset, size));
      late.sort((one, other) => other.offset - one.offset);
      return Stream.unfold(
        0,
        Effect.fnUntraced(function* (start) {
          if (start >= source.size) return undefined;
          yield* pace.reach(start / source.size);
          const piece = yield* readPiece(source, start, PIECE_BYTES);
          const end = start + PIECE_BYTES;
          for (let next = late.at(-1); next && next.offset < end; next = late.at(-1)) {
            piece[next.offset - start] = next.byte;
            late.pop();
          }
          return [piece, end] as const;
        }),
      );
    }),
  );
