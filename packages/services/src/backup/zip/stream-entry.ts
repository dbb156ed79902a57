import { BackupFileError, type FileErrorReason } from "@panetally/contracts/backup/errors";
import type { FileReader } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";
import * as Zip from "effect/encoding/Zip";
import * as Stream from "effect/Stream";

import { createEndRecord, LOCAL_HEADER } from "./layout";
import type { ZipEntry } from "./read-directory";
import { readBytes, readDataView } from "./read-range";

const CHUNK_BYTES = 256 * 1024;
const ENCRYPTED_FLAG = 1;

/** A header with the sizes and CRC from the central directory, and a one-letter name. */
function createLocalHeader({ flags, method, crc, compressedSize, size }: ZipEntry): Uint8Array {
  const view = new DataView(new ArrayBuffer(LOCAL_HEADER.length + 1));
  view.setUint32(0, LOCAL_HEADER.signature, true);
  view.setUint16(LOCAL_HEADER.flags, flags & ENCRYPTED_FLAG, true);
  view.setUint16(LOCAL_HEADER.method, method, true);
  view.setUint32(LOCAL_HEADER.crc, crc, true);
  view.setUint32(LOCAL_HEADER.compressedSize, compressedSize, true);
  view.setUint32(LOCAL_HEADER.size, size, true);
  view.setUint16(LOCAL_HEADER.nameLength, 1, true);
  view.setUint8(LOCAL_HEADER.length, "x".charCodeAt(0));
  return new Uint8Array(view.buffer);
}

/** `Zip.decode` cannot seek, so it is given a ZIP that holds only `entry`. */
const createSingleEntryZip = Effect.fnUntraced(function* (file: FileReader, entry: ZipEntry) {
  const header = yield* readDataView(file, entry.localHeaderOffset, LOCAL_HEADER.length);
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature)
    return yield* new BackupFileError({ reason: "damaged" });
  const nameLength = header.getUint16(LOCAL_HEADER.nameLength, true);
  const extraLength = header.getUint16(LOCAL_HEADER.extraLength, true);
  const startOffset = entry.localHeaderOffset + LOCAL_HEADER.length + nameLength + extraLength;
  const endOffset = startOffset + entry.compressedSize;

  const compressedData = Stream.unfold(
    startOffset,
    Effect.fnUntraced(function* (offset) {
      const length = Math.min(CHUNK_BYTES, endOffset - offset);
      return length === 0
        ? undefined
        : ([yield* readBytes(file, offset, length), offset + length] as const);
    }),
  );
  return Stream.succeed(createLocalHeader(entry)).pipe(
    Stream.concat(compressedData),
    Stream.concat(Stream.succeed(createEndRecord(0, 0, 0))),
  );
});

/** Streams the content of `entry`. Fails with `damageReason` if its size or CRC is wrong. */
export const streamZipEntry = (
  file: FileReader,
  entry: ZipEntry,
  damageReason: FileErrorReason,
): Stream.Stream<Uint8Array, BackupFileError> =>
  Stream.unwrap(createSingleEntryZip(file, entry)).pipe(
    Stream.pipeThroughChannel(Zip.decode<BackupFileError>()),
    Stream.flatMap(({ body }) => body),
    Stream.mapError((cause) => {
      if (!Zip.isZipError(cause)) return cause;
      return new BackupFileError({
        reason: cause.kind === "Unsupported" ? "unsupportedZip" : damageReason,
        cause,
      });
    }),
  );
