import { BackupRefused } from "@panetally/contracts/backup/errors";
import { DATA_ENTRY } from "@panetally/contracts/backup/format";
import * as Effect from "effect/Effect";
import * as Stream from "effect/Stream";

import type { Action } from "../action";
import type { Pace } from "./pace";
import { forEachEntry, isDataEntry } from "./read-archive";
import type { BackupSource } from "./source";

type Scan = {
  readonly json: unknown;
  /** The enclosing directory with its slash, or nothing. */
  readonly root: string;
  /** The unpacked size of each file, by its path. */
  readonly sizes: ReadonlyMap<string, number>;
};

const depthOf = (path: string): number => path.split("/").length;

const parse = Effect.fnUntraced(function* (chunks: ReadonlyArray<Uint8Array>, pace: Pace) {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const parts: Array<string> = [];
  for (const [index, chunk] of chunks.entries()) {
    yield* Effect.try({
      try: () => parts.push(decoder.decode(chunk, { stream: index < chunks.length - 1 })),
      catch: () => new BackupRefused({ reason: "notUtf8" }),
    });
    yield* pace.reach(1);
  }
  return yield* Effect.try({
    try: (): unknown => JSON.parse(parts.join("")),
    catch: () => new BackupRefused({ reason: "notJson" }),
  });
});

/** Reads the whole ZIP, so that every entry is checked, and keeps only its outermost `data.json`. */
export const scanArchive = (source: BackupSource, pace: Pace): Action<Scan> =>
  Effect.gen(function* () {
    const sizes = new Map<string, number>();
    const data = { depth: Infinity, paths: Array.of<string>(), chunks: Array.of<Uint8Array>() };

    yield* forEachEntry(source, pace, (path, body) => {
      const isData = isDataEntry(path) && depthOf(path) <= data.depth;
      if (isData) {
        data.paths = depthOf(path) < data.depth ? [path] : [...data.paths, path];
        data.depth = depthOf(path);
        data.chunks = [];
      }
      let size = 0;
      sizes.set(path, size);
      return Stream.runForEach(body, (chunk) =>
        Effect.sync(() => {
          sizes.set(path, (size += chunk.length));
          if (isData) data.chunks.push(chunk);
        }),
      );
    });

    const [path, rival] = data.paths;
    if (path === undefined) return yield* new BackupRefused({ reason: "noData" });
    if (rival !== undefined) return yield* new BackupRefused({ reason: "severalBackups" });
    const json = yield* parse(data.chunks, pace);
    return { json, root: path.slice(0, -DATA_ENTRY.length), sizes };
  });
