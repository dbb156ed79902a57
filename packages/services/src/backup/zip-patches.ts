import { BackupRefused } from "@panetally/contracts/backup/errors";
import * as Effect from "effect/Effect";

import { readDataView, type BackupSource } from "./source";
import type { CentralHeader } from "./zip-directory";

// Signatures, lengths and field offsets are from PKWARE's APPNOTE, sections 4.3.7 and 4.3.9.
const LOCAL_HEADER_LENGTH = 30;
const LOCAL_HEADER_FIELDS = { flags: 6, sizes: 18, nameLength: 26, extraLength: 28 };
const DESCRIPTOR_SIGNATURE = 0x08074b50;
const SIGNATURE_LENGTH = 4;
// The ZIP64 layout: a signature, a CRC and two 8-byte sizes.
const MAX_DESCRIPTOR_LENGTH = 24;
const DESCRIPTOR_FLAG = 8;
const STORED_METHOD = 0;

/** Replaces `length` bytes of the file, starting at `offset`, with `replacement`. */
export type Patch = {
  readonly offset: number;
  readonly length: number;
  readonly replacement: Uint8Array;
};

/** Fails if the byte range is not inside the file. */
const readRange = (source: BackupSource, offset: number, length: number) =>
  offset + length > source.size
    ? Effect.fail(new BackupRefused({ reason: "damaged" }))
    : readDataView(source, offset, length);

/** Sets the compressed and the uncompressed size, which are equal for a stored entry. */
function createSizesPatch({ localHeaderOffset, size }: CentralHeader): Patch {
  const replacement = new Uint8Array(8);
  const view = new DataView(replacement.buffer);
  view.setUint32(0, size, true);
  view.setUint32(4, size, true);
  const offset = localHeaderOffset + LOCAL_HEADER_FIELDS.sizes;
  return { offset, length: replacement.length, replacement };
}

/** Clears the data descriptor flag. */
function createFlagsPatch({ localHeaderOffset, flags }: CentralHeader): Patch {
  const replacement = new Uint8Array(2);
  new DataView(replacement.buffer).setUint16(0, flags & ~DESCRIPTOR_FLAG, true);
  const offset = localHeaderOffset + LOCAL_HEADER_FIELDS.flags;
  return { offset, length: replacement.length, replacement };
}

/** Removes an empty entry's data descriptor: an optional signature, then a zero CRC and zero sizes. */
const createDescriptorPatch = Effect.fnUntraced(function* (
  source: BackupSource,
  { localHeaderOffset }: CentralHeader,
) {
  const localHeader = yield* readRange(source, localHeaderOffset, LOCAL_HEADER_LENGTH);
  const nameLength = localHeader.getUint16(LOCAL_HEADER_FIELDS.nameLength, true);
  const extraLength = localHeader.getUint16(LOCAL_HEADER_FIELDS.extraLength, true);
  const offset = localHeaderOffset + LOCAL_HEADER_LENGTH + nameLength + extraLength;

  const descriptor = yield* readRange(source, offset, MAX_DESCRIPTOR_LENGTH);
  let length = descriptor.getUint32(0, true) === DESCRIPTOR_SIGNATURE ? SIGNATURE_LENGTH : 0;
  // The sizes are 4 or 8 bytes wide. The first non-zero byte starts the next header's signature.
  while (length < MAX_DESCRIPTOR_LENGTH && descriptor.getUint8(length) === 0) length++;
  return { offset, length, replacement: new Uint8Array() };
});

/**
 * `Zip.decode` rejects a stored entry that has a data descriptor and zero sizes in its local header.
 * Returns the patches that make such entries decodable, sorted by offset.
 */
export const createStoredEntryPatches = (
  source: BackupSource,
  headers: ReadonlyArray<CentralHeader>,
): Effect.Effect<ReadonlyArray<Patch>, BackupRefused> =>
  Effect.gen(function* () {
    const patches: Array<Patch> = [];
    for (const header of headers) {
      const hasDescriptor = (header.flags & DESCRIPTOR_FLAG) !== 0;
      if (header.method !== STORED_METHOD || !hasDescriptor) continue;
      if (header.size > 0) patches.push(createSizesPatch(header));
      else patches.push(createFlagsPatch(header), yield* createDescriptorPatch(source, header));
    }
    return patches.sort((left, right) => left.offset - right.offset);
  });
