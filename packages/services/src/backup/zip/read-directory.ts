import { BackupFileError } from "@panetally/contracts/backup/errors";
import { MAX_ENTRIES, MAX_ZIP_BYTES } from "@panetally/contracts/backup/format";
import type { FileReader } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

import {
  CENTRAL_HEADER,
  END_RECORD,
  getCentralHeaderLength,
  LOCAL_HEADER,
  ZIP64_END_RECORD,
  ZIP64_LOCATOR,
} from "./layout";
import { createDataView, readBytes, readDataView } from "./read-range";

const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = MAX_ENTRIES * 512;
const ZIP64_EXTRA_ID = 1;
const ZIP64_MARKER = 0xffffffff;

export type ZipEntry = {
  readonly name: string;
  readonly flags: number;
  readonly method: number;
  readonly crc: number;
  readonly size: number;
  readonly compressedSize: number;
  readonly localHeaderOffset: number;
};

const getUint64 = (view: DataView, offset: number) =>
  view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;

const validateSignatureAndSize = Effect.fnUntraced(function* (file: FileReader) {
  if (file.size === 0) yield* new BackupFileError({ reason: "empty" });
  const signature = file.size < 4 ? 0 : (yield* readDataView(file, 0, 4)).getUint32(0, true);
  if (signature !== LOCAL_HEADER.signature && signature !== END_RECORD.signature) {
    yield* new BackupFileError({ reason: "notAZip" });
  }
  if (file.size > MAX_ZIP_BYTES) yield* new BackupFileError({ reason: "tooLarge" });
});

const locateDirectory = Effect.fnUntraced(function* (file: FileReader) {
  const tailLength = Math.min(
    file.size,
    ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_BYTES,
  );
  const tail = yield* readDataView(file, file.size - tailLength, tailLength);
  let endOffset = tailLength - END_RECORD.length;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_RECORD.signature) endOffset--;
  if (endOffset < 0) return yield* new BackupFileError({ reason: "cutShort" });

  // Some tools write ZIP64 records for a file of any size.
  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    const recordOffset = getUint64(tail, locatorOffset + ZIP64_LOCATOR.endRecordOffset);
    const record = yield* readDataView(file, recordOffset, ZIP64_END_RECORD.length);
    return {
      offset: getUint64(record, ZIP64_END_RECORD.directoryOffset),
      size: getUint64(record, ZIP64_END_RECORD.directorySize),
    };
  }
  return {
    offset: tail.getUint32(endOffset + END_RECORD.directoryOffset, true),
    size: tail.getUint32(endOffset + END_RECORD.directorySize, true),
  };
});

/** Each extra field is a 2-byte id, a 2-byte length and its data. */
function readZip64Values(extraFields: DataView): Array<number> {
  for (let offset = 0; offset + 4 <= extraFields.byteLength;) {
    const dataOffset = offset + 4;
    const dataLength = extraFields.getUint16(offset + 2, true);
    if (extraFields.getUint16(offset, true) === ZIP64_EXTRA_ID) {
      return Array.from({ length: Math.floor(dataLength / 8) }, (_, index) =>
        getUint64(extraFields, dataOffset + index * 8),
      );
    }
    offset = dataOffset + dataLength;
  }
  return [];
}

function parseCentralHeader(header: Uint8Array, decoder: TextDecoder): ZipEntry {
  const view = createDataView(header);
  if (view.getUint32(0, true) !== CENTRAL_HEADER.signature)
    throw new Error("Invalid central header signature");
  const nameEnd = CENTRAL_HEADER.length + view.getUint16(CENTRAL_HEADER.nameLength, true);
  const extraEnd = nameEnd + view.getUint16(CENTRAL_HEADER.extraLength, true);
  const zip64Values = readZip64Values(createDataView(header.subarray(nameEnd, extraEnd)));
  // `zip64Values` holds the marked fields, in the order in which they are read below.
  const readSizeField = (offset: number) => {
    const value = view.getUint32(offset, true);
    return value === ZIP64_MARKER ? (zip64Values.shift() ?? value) : value;
  };
  return {
    name: decoder.decode(header.subarray(CENTRAL_HEADER.length, nameEnd)),
    flags: view.getUint16(CENTRAL_HEADER.flags, true),
    method: view.getUint16(CENTRAL_HEADER.method, true),
    crc: view.getUint32(CENTRAL_HEADER.crc, true),
    size: readSizeField(CENTRAL_HEADER.size),
    compressedSize: readSizeField(CENTRAL_HEADER.compressedSize),
    localHeaderOffset: readSizeField(CENTRAL_HEADER.localHeaderOffset),
  };
}

/** Stops after one entry more than `MAX_ENTRIES`. */
function parseDirectory(directory: Uint8Array): Array<ZipEntry> {
  const view = createDataView(directory);
  const decoder = new TextDecoder();
  const entries = [];
  for (let offset = 0; offset < directory.length && entries.length <= MAX_ENTRIES;) {
    const endOffset = offset + getCentralHeaderLength(view, offset);
    if (endOffset > directory.length)
      throw new Error(`The header at offset ${offset} overruns the directory`);
    entries.push(parseCentralHeader(directory.subarray(offset, endOffset), decoder));
    offset = endOffset;
  }
  return entries;
}

/** Fails if `file` is not a complete ZIP, or exceeds the size or entry limit. */
export const readZipDirectory = (
  file: FileReader,
): Effect.Effect<ReadonlyArray<ZipEntry>, BackupFileError> =>
  Effect.gen(function* () {
    yield* validateSignatureAndSize(file);
    const { offset, size } = yield* locateDirectory(file);
    if (size > MAX_DIRECTORY_BYTES) return yield* new BackupFileError({ reason: "tooLarge" });
    const directory = yield* readBytes(file, offset, size);
    const entries = yield* Effect.try({
      try: () => parseDirectory(directory),
      catch: (cause) => new BackupFileError({ reason: "damaged", cause }),
    });
    if (entries.length > MAX_ENTRIES) return yield* new BackupFileError({ reason: "tooLarge" });
    return entries;
  });
