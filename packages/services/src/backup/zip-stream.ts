import type { BackupError } from "@panetally/contracts/backup/errors";
import * as Effect from "effect/Effect";
import * as Stream from "effect/Stream";

import type { Pace } from "./pace";
import { readBytes, type BackupSource } from "./source";
import { readCentralDirectory } from "./zip-directory";
import { createStoredEntryPatches } from "./zip-patches";

const CHUNK_BYTES = 256 * 1024;

/** Streams `source` in file order, with the patches that `Zip.decode` requires. */
export const streamZipBytes = (
  source: BackupSource,
  pace: Pace,
): Stream.Stream<Uint8Array, BackupError> =>
  Stream.unwrap(
    Effect.gen(function* () {
      const headers = yield* readCentralDirectory(source);
      const patches = yield* createStoredEntryPatches(source, headers);
      return Stream.unfold(
        { offset: 0, patchIndex: 0 },
        Effect.fnUntraced(function* ({ offset, patchIndex }) {
          if (offset >= source.size) return undefined;
          const patch = patches[patchIndex];
          if (patch !== undefined && patch.offset <= offset) {
            const nextState = { offset: offset + patch.length, patchIndex: patchIndex + 1 };
            return [patch.replacement, nextState] as const;
          }
          yield* pace.reach(offset / source.size);
          const endOffset = Math.min(offset + CHUNK_BYTES, patch?.offset ?? source.size);
          const chunk = yield* readBytes(source, offset, endOffset - offset);
          return [chunk, { offset: endOffset, patchIndex }] as const;
        }),
      );
    }),
  );
