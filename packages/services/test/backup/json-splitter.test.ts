import fc from "fast-check";
import { expect, test } from "vitest";

import { createJsonSplitter, MAX_BUFFERED_LENGTH } from "../../src/backup/read/json-splitter";

/** Reassembles the document from its segments. */
function parseInChunks(json: string, chunkLength: number) {
  const splitter = createJsonSplitter();
  const lists: Record<string, unknown[]> = {};
  for (let offset = 0; offset < json.length; offset += chunkLength) {
    for (const segment of splitter.push(json.slice(offset, offset + chunkLength))) {
      if (segment.type === "items") (lists[segment.key] ??= []).push(...segment.parseItems());
    }
  }
  const end = splitter.finish();
  return end.type === "end" && { ...(end.parseMembers() as object), ...lists };
}

const value = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: fc.constantFrom(...'"\\[]{},:') }),
);
const record = fc.record(
  { id: fc.oneof(value, fc.array(fc.record({ id: value }), { maxLength: 3 })) },
  { noNullPrototype: true },
);
const document = fc.dictionary(
  fc.constantFrom("a", "b", "c", "d"),
  fc.oneof(value, fc.array(value), fc.array(record)),
);
const json = fc
  .tuple(document, fc.nat(2))
  .map(([members, indent]) => JSON.stringify(members, null, indent));
const chunkLength = fc.integer({ min: 1, max: 80 });

test("any chunking gives the same document as JSON.parse", () => {
  const property = fc.property(json, chunkLength, (text, length) => {
    expect(parseInChunks(text, length)).toEqual(JSON.parse(text));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

function isValidJson(text: string) {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

test("text that JSON.parse rejects is rejected", () => {
  const replacement = fc.constantFrom("", ...'"\\[]{},:');
  const property = fc.property(
    json,
    chunkLength,
    fc.nat(),
    replacement,
    (text, length, position, character) => {
      const index = position % text.length;
      const corrupted = text.slice(0, index) + character + text.slice(index + 1);
      fc.pre(!isValidJson(corrupted));
      expect(() => parseInChunks(corrupted, length)).toThrow(SyntaxError);
    },
  );
  fc.assert(property, { seed: 2, numRuns: 1000 });
});

test("a value longer than the buffer limit is rejected", () => {
  expect(() => createJsonSplitter().push(`{"a":["${"x".repeat(MAX_BUFFERED_LENGTH)}`)).toThrow(
    "MAX_BUFFERED_LENGTH",
  );
});
