import { BackupFileError, type FileErrorReason } from "@panetally/contracts/backup/errors";
import type { FileReader } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";
import * as Crc32 from "effect/encoding/Crc32";
import { Inflate } from "fflate";

import type { ItemSource } from "../item-source";
import { LOCAL_HEADER } from "./layout";
import type { ZipEntry } from "./read-directory";
import { readBytes, readDataView } from "./read-range";

const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;
// Bit 0 is any encryption, and bit 6 strong encryption.
const ENCRYPTED_FLAGS = 0x41;

// Twice the longest stored block of a DEFLATE stream.
const MAX_INPUT_WITHOUT_OUTPUT_BYTES = 128 * 1024;

type Decoder = {
  readonly inputChunkBytes: number;
  /** Throws if `input` is malformed. */
  readonly decode: (input: Uint8Array, isLast: boolean) => Uint8Array;
};

const createStoredDecoder = (): Decoder => ({
  inputChunkBytes: 256 * 1024,
  decode: (input) => input,
});

function createDeflatedDecoder(): Decoder {
  let output: Uint8Array = new Uint8Array();
  let pendingInputBytes = 0;
  // `push` calls this synchronously, once.
  const inflate = new Inflate((chunk) => (output = chunk));
  return {
    // DEFLATE expands at most 1,032 times, so one chunk's output is under 17 MB.
    inputChunkBytes: 16 * 1024,
    decode(input, isLast) {
      inflate.push(input, isLast);
      // fflate buffers all input that follows the final block, and copies it at each `push`.
      pendingInputBytes = output.length > 0 ? 0 : pendingInputBytes + input.length;
      if (pendingInputBytes > MAX_INPUT_WITHOUT_OUTPUT_BYTES)
        throw new Error(`${pendingInputBytes} bytes of input inflated to no output`);
      return output;
    },
  };
}

/** Returns null if `entry` is encrypted or has an unsupported compression method. */
function createDecoder({ flags, method }: ZipEntry): Decoder | null {
  if ((flags & ENCRYPTED_FLAGS) !== 0) return null;
  if (method === STORED_METHOD) return createStoredDecoder();
  return method === DEFLATED_METHOD ? createDeflatedDecoder() : null;
}

const readContentOffset = Effect.fnUntraced(function* (file: FileReader, entry: ZipEntry) {
  const header = yield* readDataView(file, entry.localHeaderOffset, LOCAL_HEADER.length);
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature)
    return yield* new BackupFileError({ reason: "damaged" });
  const nameLength = header.getUint16(LOCAL_HEADER.nameLength, true);
  const extraLength = header.getUint16(LOCAL_HEADER.extraLength, true);
  return entry.localHeaderOffset + LOCAL_HEADER.length + nameLength + extraLength;
});

/**
 * The content of `entry` in chunks, never more than `entry.size` bytes in all. Fails with
 * `damageReason` if its size or CRC is wrong, which may only be known after the last chunk.
 */
export const createEntrySource =
  (
    file: FileReader,
    entry: ZipEntry,
    damageReason: FileErrorReason,
  ): ItemSource<Uint8Array, BackupFileError> =>
  (onChunk) =>
    Effect.gen(function* () {
      const startOffset = yield* readContentOffset(file, entry);
      const endOffset = startOffset + entry.compressedSize;
      const decoder = createDecoder(entry);
      if (decoder === null) return yield* new BackupFileError({ reason: "unsupportedZip" });

      let size = 0;
      let crc = 0;
      for (let offset = startOffset; offset < endOffset; offset += decoder.inputChunkBytes) {
        const length = Math.min(decoder.inputChunkBytes, endOffset - offset);
        const input = yield* readBytes(file, offset, length);
        const chunk = yield* Effect.try({
          try: () => decoder.decode(input, offset + length === endOffset),
          catch: (cause) => new BackupFileError({ reason: damageReason, cause }),
        });
        size += chunk.length;
        if (size > entry.size) return yield* new BackupFileError({ reason: damageReason });
        crc = Crc32.update(crc, chunk);
        if (chunk.length > 0 && (yield* onChunk(chunk)) === "stop") return "stop";
      }
      if (size !== entry.size || crc !== entry.crc)
        return yield* new BackupFileError({ reason: damageReason });
    });
