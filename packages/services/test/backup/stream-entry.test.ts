import * as Effect from "effect/Effect";
import * as Stream from "effect/Stream";
import fc from "fast-check";
import { expect, test } from "vitest";

import { readZipDirectory } from "../../src/backup/zip/read-directory";
import { streamZipEntry } from "../../src/backup/zip/stream-entry";
import { createFileReader } from "../lib/backups";
import { createZip } from "../lib/zip";

/** Resolves to the text of each entry, or to the failure's tag. */
function readContents(zip: Uint8Array) {
  const file = createFileReader(zip);
  return readZipDirectory(file).pipe(
    Effect.flatMap(
      Effect.forEach((entry) => Stream.runCollect(streamZipEntry(file, entry, "damaged"))),
    ),
    Effect.match({
      onSuccess: (entries) => entries.map((chunks) => Buffer.concat(chunks).toString()),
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
