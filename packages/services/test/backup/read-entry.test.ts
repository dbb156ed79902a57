import { createHash } from "node:crypto";

import type { FileReader } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";
import fc from "fast-check";
import { expect, test } from "vitest";

import { readZipDirectory, type ZipEntry } from "../../src/backup/zip/read-directory";
import { createEntrySource } from "../../src/backup/zip/read-entry";
import { createFileReader } from "../lib/backups";
import { createZip } from "../lib/zip";

const readContent = Effect.fnUntraced(function* (file: FileReader, entry: ZipEntry) {
  const chunks: Array<Uint8Array> = [];
  const forEachChunk = createEntrySource(file, entry, "damagedData");
  yield* forEachChunk((chunk) => Effect.sync(() => void chunks.push(chunk)));
  return Buffer.concat(chunks);
});

/** Reads the first entry of `zip`, with `overrides` applied to its directory record. */
function readFirstEntry(zip: Uint8Array, overrides?: Partial<ZipEntry>) {
  const file = createFileReader(zip);
  return readZipDirectory(file).pipe(
    Effect.flatMap(([entry]) => readContent(file, { ...entry!, ...overrides })),
    Effect.runPromise,
  );
}

const createIncompressibleBytes = (length: number) =>
  createHash("shake128", { outputLength: length }).digest();

/** Resolves to the text of each entry, or to the failure's tag. */
function readContents(zip: Uint8Array) {
  const file = createFileReader(zip);
  return readZipDirectory(file).pipe(
    Effect.flatMap(Effect.forEach((entry) => readContent(file, entry))),
    Effect.match({
      onSuccess: (entries) => entries.map(String),
      onFailure: ({ _tag }) => _tag,
    }),
    Effect.runPromise,
  );
}

const createEntries = (contents: string[]) =>
  contents.map((content, index) => ({ name: `${index}.txt`, content }));

test("entries of any size decode, stored or deflated, with or without data descriptors", async () => {
  const size = fc.oneof(fc.nat(2), fc.integer({ min: 256 * 1024 - 1, max: 256 * 1024 + 1 }));
  const style = fc.record({ stored: fc.boolean(), descriptors: fc.boolean() });
  const property = fc.asyncProperty(
    fc.array(size, { maxLength: 4 }),
    style,
    async (sizes, zipStyle) => {
      const contents = sizes.map((length, index) => String(index).repeat(length));
      expect(await readContents(createZip(createEntries(contents), zipStyle))).toEqual(contents);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 50 });
});

test.each([{ stored: true, descriptors: true }, { zip64: true }])(
  "a corrupted byte never changes the content without an error, in %j",
  async (style) => {
    const contents = ["", "notes"];
    const zip = createZip(createEntries(contents), style);
    for (const [index, byte] of zip.entries()) {
      expect([contents, "BackupFileError"], `byte ${index}`).toContainEqual(
        await readContents(zip.with(index, byte ^ 0x80)),
      );
    }
  },
);

test.each([
  ["Huffman-coded", Buffer.from(createIncompressibleBytes(2 ** 20).toString("hex"))],
  ["stored", createIncompressibleBytes(2 ** 20)],
])("a deflated entry of %s blocks decodes across many input chunks", async (_name, content) => {
  const decoded = await readFirstEntry(createZip([{ name: "large", content }]));
  expect(decoded.equals(content)).toBe(true);
});

test.each<[string, Partial<ZipEntry>]>([
  ["is encrypted", { flags: 1 }],
  ["is compressed with bzip2", { method: 12 }],
])("an entry that %s is unsupported", async (_name, overrides) => {
  const zip = createZip(createEntries(["notes"]));
  await expect(readFirstEntry(zip, overrides)).rejects.toMatchObject({ reason: "unsupportedZip" });
});

test("a deflated entry with much input after its final block is damaged", async () => {
  const zip = createZip([
    { name: "notes.txt", content: "notes" },
    { name: "padding", content: createIncompressibleBytes(2 ** 20) },
  ]);
  await expect(readFirstEntry(zip, { compressedSize: 2 ** 20 })).rejects.toMatchObject({
    reason: "damagedData",
  });
});
