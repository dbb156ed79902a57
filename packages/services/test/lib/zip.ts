/** A ZIP writer and reader on Node's zlib, which share nothing with the libraries under test. */
import assert from "node:assert/strict";
import { crc32, deflateRawSync, inflateRawSync } from "node:zlib";

export type Entry = { name: string; content: string | Uint8Array; declaredSize?: number };
type Style = { stored?: boolean; descriptors?: boolean; zip64?: boolean; flags?: number };

const shorts = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer);
const longs = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);

export const createZip = (
  entries: Entry[],
  { stored, descriptors, zip64, flags = 0x800 }: Style = {},
) => {
  const bodies: Buffer[] = [];
  const listings: Buffer[] = [];
  let offset = 0;
  for (const entry of entries) {
    const name = Buffer.from(entry.name);
    const content = Buffer.from(entry.content);
    const packed = stored ? content : deflateRawSync(content, { level: 1 });
    const how = shorts(20, descriptors ? flags | 8 : flags, stored ? 0 : 8, 0, 33);
    const sums = longs(crc32(content), packed.length, entry.declaredSize ?? content.length);
    const head = [longs(0x04034b50), how, descriptors ? longs(0, 0, 0) : sums];
    const tail = descriptors ? [longs(0x08074b50), sums] : [];
    const body = Buffer.concat([...head, shorts(name.length, 0), name, packed, ...tail]);
    bodies.push(body);
    listings.push(longs(0x02014b50), shorts(20), how, zip64 ? longs(crc32(content), -1, -1) : sums);
    listings.push(
      shorts(name.length, zip64 ? 28 : 0, 0, 0, 0),
      longs(0, zip64 ? -1 : offset),
      name,
    );
    if (zip64) listings.push(shorts(1, 24), longs(content.length, 0, packed.length, 0, offset, 0));
    offset += body.length;
  }
  const directory = Buffer.concat(listings);
  const counts = shorts(0, 0, entries.length, entries.length);
  const zip64End = [
    longs(
      0x06064b50,
      44,
      0,
      45,
      0,
      0,
      entries.length,
      0,
      entries.length,
      0,
      directory.length,
      0,
      offset,
      0,
    ),
    longs(0x07064b50, 0, offset + directory.length, 0, 1),
  ];
  const end = [
    longs(0x06054b50),
    counts,
    zip64 ? longs(-1, -1) : longs(directory.length, offset),
    shorts(0),
  ];
  return Buffer.concat([...bodies, directory, ...(zip64 ? zip64End : []), ...end]);
};

/** Reads by the central directory, as most tools do, and checks each entry against it. */
export const unzip = (bytes: Uint8Array): Entry[] => {
  const zip = Buffer.from(bytes);
  const end = zip.length - 22;
  assert.equal(zip.readUInt32LE(end), 0x06054b50);
  let at = zip.readUInt32LE(end + 16);
  return Array.from({ length: zip.readUInt16LE(end + 10) }, () => {
    const short = (offset: number) => zip.readUInt16LE(at + offset);
    const long = (offset: number) => zip.readUInt32LE(at + offset);
    const local = long(42);
    const start = local + 30 + zip.readUInt16LE(local + 26) + zip.readUInt16LE(local + 28);
    const packed = zip.subarray(start, start + long(20));
    const content = short(10) === 0 ? packed : inflateRawSync(packed);
    assert.deepEqual([long(0), long(16), long(24)], [0x02014b50, crc32(content), content.length]);
    const name = zip.toString("utf8", at + 46, at + 46 + short(28));
    at += 46 + short(28) + short(30) + short(32);
    return { name, content };
  });
};
