import * as Effect from "effect/Effect";
import * as Stream from "effect/Stream";
import fc from "fast-check";
import { expect, test } from "vitest";

import { paceFor } from "../../src/backup/pace";
import { forEachEntry } from "../../src/backup/read-archive";
import { sourceOf } from "../lib/backups";
import { sqliteBooks } from "../lib/books";
import { zipOf, type Entry } from "../lib/zip";

const { runAction } = await sqliteBooks();

/** Every entry is uncompressed and is followed by a data descriptor. */
const createStreamedZip = (entries: Entry[]) => zipOf(entries, { stored: true, descriptors: true });

function decodeZip(zip: Uint8Array) {
  const entries: Entry[] = [];
  const decodeEntries = forEachEntry(sourceOf(zip), paceFor({}), (name, body) =>
    Effect.map(Stream.runCollect(body), (chunks) => {
      entries.push({ name, content: Buffer.concat(chunks).toString() });
    }),
  );
  return runAction(Effect.as(decodeEntries, entries));
}

test("stored entries with data descriptors decode at any size, including zero", async () => {
  // Sizes just under the 256 KiB read size put the following headers across a chunk boundary.
  const entrySize = fc.oneof(
    fc.constant(0),
    fc.nat(100),
    fc.integer({ min: 256 * 1024 - 150, max: 256 * 1024 }),
  );
  const property = fc.asyncProperty(fc.array(entrySize, { maxLength: 5 }), async (entrySizes) => {
    const entries = entrySizes.map((size, index) => ({
      name: `${index}.txt`,
      content: String(index).repeat(size),
    }));
    expect(await decodeZip(createStreamedZip(entries))).toEqual({ ok: true, value: entries });
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test("a corrupted byte never changes the decoded content without an error", async () => {
  const zip = createStreamedZip([
    { name: "empty.txt", content: "" },
    { name: "notes.txt", content: "notes" },
  ]);
  for (const [index, byte] of zip.entries()) {
    const result = await decodeZip(zip.with(index, byte ^ 0x80));
    const expected = result.ok
      ? { value: [{ content: "" }, { content: "notes" }] }
      : { failure: { _tag: "BackupRefused" } };
    expect(result, `corrupted byte at index ${index}`).toMatchObject(expected);
  }
});
