// Signatures, lengths and field offsets are from PKWARE's APPNOTE, section 4.3. All are little-endian.

export const LOCAL_HEADER = {
  signature: 0x04034b50,
  length: 30,
  nameLength: 26,
  extraLength: 28,
} as const;

export const CENTRAL_HEADER = {
  signature: 0x02014b50,
  length: 46,
  flags: 8,
  method: 10,
  crc: 16,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
} as const;

export const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  diskEntryCount: 8,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
} as const;

export const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20, endRecordOffset: 8 } as const;
export const ZIP64_END_RECORD = { length: 56, directorySize: 40, directoryOffset: 48 } as const;

/** Includes the name, the extra fields and the comment of the header at `offset`. */
export const getCentralHeaderLength = (directory: DataView, offset: number): number =>
  CENTRAL_HEADER.length +
  directory.getUint16(offset + CENTRAL_HEADER.nameLength, true) +
  directory.getUint16(offset + CENTRAL_HEADER.extraLength, true) +
  directory.getUint16(offset + CENTRAL_HEADER.commentLength, true);

export function createEndRecord(
  entryCount: number,
  directoryOffset: number,
  directorySize: number,
): Uint8Array {
  const view = new DataView(new ArrayBuffer(END_RECORD.length));
  view.setUint32(0, END_RECORD.signature, true);
  view.setUint16(END_RECORD.diskEntryCount, entryCount, true);
  view.setUint16(END_RECORD.entryCount, entryCount, true);
  view.setUint32(END_RECORD.directorySize, directorySize, true);
  view.setUint32(END_RECORD.directoryOffset, directoryOffset, true);
  return new Uint8Array(view.buffer);
}
