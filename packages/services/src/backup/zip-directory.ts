import { BackupRefused } from "@panetally/contracts/backup/errors";
import { MAX_ENTRIES, MAX_ZIP_BYTES } from "@panetally/contracts/backup/format";
import * as Effect from "effect/Effect";

import { readDataView, type BackupSource } from "./source";

// Signatures, lengths and field offsets are from PKWARE's APPNOTE, sections 4.3.7, 4.3.12 and 4.3.16.
const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const CENTRAL_HEADER_LENGTH = 46;
const CENTRAL_HEADER_FIELDS = {
  flags: 8,
  method: 10,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_LENGTH = 22;
const END_RECORD_FIELDS = { directorySize: 12, directoryOffset: 16 };
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = MAX_ENTRIES * 512;

export type CentralHeader = {
  readonly flags: number;
  readonly method: number;
  /** Uncompressed size in bytes. */
  readonly size: number;
  readonly localHeaderOffset: number;
};

const validateSignatureAndSize = Effect.fnUntraced(function* (source: BackupSource) {
  // The picker reports size 0 for a file that is not downloaded, or that its provider only streams.
  if (source.size === 0) yield* new BackupRefused({ reason: "unreadable" });
  const signature = source.size < 4 ? 0 : (yield* readDataView(source, 0, 4)).getUint32(0, true);
  if (signature !== LOCAL_HEADER_SIGNATURE && signature !== END_RECORD_SIGNATURE) {
    yield* new BackupRefused({ reason: "notAZip" });
  }
  if (source.size > MAX_ZIP_BYTES) yield* new BackupRefused({ reason: "tooLarge" });
});

/** Also detects a truncated file. `Zip.decode` cannot, because it stops at the central directory. */
const locateDirectory = Effect.fnUntraced(function* (source: BackupSource) {
  const searchLength = END_RECORD_LENGTH + MAX_COMMENT_BYTES;
  const view = yield* readDataView(source, Math.max(0, source.size - searchLength), searchLength);
  for (let recordOffset = view.byteLength - END_RECORD_LENGTH; recordOffset >= 0; recordOffset--) {
    if (view.getUint32(recordOffset, true) !== END_RECORD_SIGNATURE) continue;
    const offset = view.getUint32(recordOffset + END_RECORD_FIELDS.directoryOffset, true);
    const size = view.getUint32(recordOffset + END_RECORD_FIELDS.directorySize, true);
    return { offset: Math.min(offset, source.size), size: Math.min(size, MAX_DIRECTORY_BYTES) };
  }
  return yield* new BackupRefused({ reason: "cutShort" });
});

function parseCentralHeaders(directory: DataView): Array<CentralHeader> {
  const headers = [];
  let offset = 0;
  while (offset + CENTRAL_HEADER_LENGTH <= directory.byteLength) {
    headers.push({
      flags: directory.getUint16(offset + CENTRAL_HEADER_FIELDS.flags, true),
      method: directory.getUint16(offset + CENTRAL_HEADER_FIELDS.method, true),
      size: directory.getUint32(offset + CENTRAL_HEADER_FIELDS.size, true),
      localHeaderOffset: directory.getUint32(
        offset + CENTRAL_HEADER_FIELDS.localHeaderOffset,
        true,
      ),
    });
    const nameLength = directory.getUint16(offset + CENTRAL_HEADER_FIELDS.nameLength, true);
    const extraLength = directory.getUint16(offset + CENTRAL_HEADER_FIELDS.extraLength, true);
    const commentLength = directory.getUint16(offset + CENTRAL_HEADER_FIELDS.commentLength, true);
    offset += CENTRAL_HEADER_LENGTH + nameLength + extraLength + commentLength;
  }
  return headers;
}

/** Fails if `source` has no ZIP signature or end record, or exceeds the size or entry limit. */
export const readCentralDirectory = (
  source: BackupSource,
): Effect.Effect<ReadonlyArray<CentralHeader>, BackupRefused> =>
  Effect.gen(function* () {
    yield* validateSignatureAndSize(source);
    const { offset, size } = yield* locateDirectory(source);
    const headers = parseCentralHeaders(yield* readDataView(source, offset, size));
    if (headers.length > MAX_ENTRIES) return yield* new BackupRefused({ reason: "tooLarge" });
    return headers;
  });
