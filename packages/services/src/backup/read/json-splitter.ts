/** A list is an array that is a direct member of the top-level object. */
export type JsonSegment =
  /** `key` is empty if it is not a plain identifier. `parseMembers` returns the members so far. */
  | { readonly type: "listStart"; readonly key: string; readonly parseMembers: () => unknown }
  | {
      readonly type: "items";
      readonly key: string;
      readonly parseItems: () => ReadonlyArray<unknown>;
    }
  | { readonly type: "listEnd"; readonly key: string }
  /** `parseMembers` returns the whole document, with every list empty. */
  | { readonly type: "end"; readonly parseMembers: () => unknown };

type JsonSplitter = {
  /** Throws if one item, or the text outside the lists, exceeds `MAX_BUFFERED_LENGTH`. */
  readonly push: (text: string) => ReadonlyArray<JsonSegment>;
  readonly finish: () => JsonSegment;
};

export const MAX_BUFFERED_LENGTH: number = 8 * 2 ** 20;

const LIST_DEPTH = 2;
const RECORD_START = ',{"id":';
const TRAILING_KEY = /[{,]\s*"(\w+)"\s*:\s*\[$/;

/** Items after the first batch start with a comma, so a dummy item precedes them. */
const parseItems = (json: string, isFirstBatch: boolean): ReadonlyArray<unknown> =>
  isFirstBatch ? JSON.parse(`[${json}]`) : JSON.parse(`[0 ${json}]`).slice(1);

/**
 * Parses the items that continue a list in `json`, up to the last text that looks like the start of a
 * record. Returns null if that text is in a string, in an item or in a later list, since none of those cuts parses.
 */
function tryParseLeadingItems(json: string) {
  const length = json.lastIndexOf(RECORD_START);
  if (length <= 0) return null;
  try {
    return { items: parseItems(json.slice(0, length), false), length };
  } catch {
    return null;
  }
}

/**
 * Cuts a large JSON object into batches of list items. It only matches brackets. Every character goes
 * into one segment, whose parse function leaves the syntax check to `JSON.parse`. Without a JIT this is
 * about twenty times as fast as a tokenizer in JavaScript.
 */
export function createJsonSplitter(): JsonSplitter {
  // Stops at a bracket, at an unterminated string or at the end.
  const untilBracket = /(?:[^"[\]{}]+|"[^"\\]*(?:\\.[^"\\]*)*")*/y;
  let buffer = "";
  let scannedLength = 0;
  let depth = 0;
  let membersJson = "";
  let list: { readonly key: string; hasItems: boolean } | null = null;

  function push(text: string): ReadonlyArray<JsonSegment> {
    const segments: Array<JsonSegment> = [];
    buffer += text;
    let consumedLength = 0;
    let lastItemEnd = 0;

    // Most chunks lie within one list, and parsing them takes less time than matching their brackets.
    const leading = list?.hasItems ? tryParseLeadingItems(buffer) : null;
    if (list !== null && leading !== null) {
      segments.push({ type: "items", key: list.key, parseItems: () => leading.items });
      consumedLength = scannedLength = leading.length;
      depth = LIST_DEPTH;
    }

    function consumeUntil(endIndex: number): string {
      const json = buffer.slice(consumedLength, endIndex);
      consumedLength = endIndex;
      return json;
    }

    function emitItems(endIndex: number): void {
      if (list === null || endIndex <= consumedLength) return;
      const [json, isFirstBatch] = [consumeUntil(endIndex), !list.hasItems];
      list.hasItems = true;
      segments.push({
        type: "items",
        key: list.key,
        parseItems: () => parseItems(json, isFirstBatch),
      });
    }

    function startList(): void {
      const json = consumeUntil(scannedLength);
      membersJson += json;
      const closedJson = `${membersJson}]}`;
      list = { key: TRAILING_KEY.exec(json)?.[1] ?? "", hasItems: false };
      segments.push({
        type: "listStart",
        key: list.key,
        parseMembers: () => JSON.parse(closedJson),
      });
    }

    for (;;) {
      untilBracket.lastIndex = scannedLength;
      untilBracket.test(buffer);
      scannedLength = untilBracket.lastIndex;
      const character = buffer[scannedLength];
      if (character === undefined || character === '"') break;
      scannedLength++;

      if (character === "{" || character === "[") {
        depth++;
        if (depth === LIST_DEPTH && character === "[") startList();
        continue;
      }
      depth--;
      if (depth === LIST_DEPTH) lastItemEnd = scannedLength;
      if (depth < LIST_DEPTH && list !== null) {
        emitItems(scannedLength - 1);
        segments.push({ type: "listEnd", key: list.key });
        list = null;
      }
    }

    emitItems(lastItemEnd);
    buffer = buffer.slice(consumedLength);
    scannedLength -= consumedLength;
    if (buffer.length + membersJson.length > MAX_BUFFERED_LENGTH) {
      throw new Error(`A JSON value exceeds MAX_BUFFERED_LENGTH ${MAX_BUFFERED_LENGTH}`);
    }
    return segments;
  }

  return {
    push,
    finish: () => ({ type: "end", parseMembers: () => JSON.parse(membersJson + buffer) }),
  };
}
