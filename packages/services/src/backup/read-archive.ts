import { BackupRefused, type BackupError, type Refusal } from "@panetally/contracts/backup/errors";
import {
  DATA_ENTRY,
  MAX_DATA_BYTES,
  MAX_ENTRIES,
  MAX_PHOTO_BYTES,
  MAX_ZIP_BYTES,
} from "@panetally/contracts/backup/format";
import * as Effect from "effect/Effect";
import * as Zip from "effect/encoding/Zip";
import * as Stream from "effect/Stream";

import type { Action } from "../action";
import type { Pace } from "./pace";
import type { BackupSource } from "./source";
import { streamZipBytes } from "./zip-stream";

type Body = Stream.Stream<Uint8Array, BackupError>;

/** Windows tools write backslashes, and macOS splits accents from their letters. */
export const entryPath = (name: string): string =>
  name
    .split(/[\\/]/)
    .filter((part) => part !== "" && part !== ".")
    .join("/")
    .normalize("NFC");

export const isDataEntry = (path: string): boolean =>
  path.split("/").at(-1) === DATA_ENTRY && !path.split("/").includes("__MACOSX");

const refusalFor =
  (damage: Refusal) =>
  (error: Zip.ZipError | BackupError): BackupError => {
    if (!Zip.isZipError(error)) return error;
    return new BackupRefused({ reason: error.kind === "Unsupported" ? "unsupportedZip" : damage });
  };

/** Visits each file in the ZIP. A body fails where it is damaged or passes its limit. */
export const forEachEntry = (
  source: BackupSource,
  pace: Pace,
  visit: (path: string, body: Body) => Action,
): Action =>
  Effect.suspend(() => {
    let entries = 0;
    let unpacked = 0;

    const open = Effect.fnUntraced(function* (entry: Zip.Entry<Zip.ZipError | BackupError>) {
      if (++entries > MAX_ENTRIES) return yield* new BackupRefused({ reason: "tooLarge" });
      const path = entryPath(entry.header.path);
      const [limit, tooLarge, damaged] = isDataEntry(path)
        ? ([MAX_DATA_BYTES, "dataTooLarge", "damagedData"] as const)
        : ([MAX_PHOTO_BYTES, "photoTooLarge", "damagedPhoto"] as const);
      if ((entry.header.size ?? 0) > limit) return yield* new BackupRefused({ reason: tooLarge });

      let size = 0;
      const admit = ({ length }: Uint8Array): Effect.Effect<void, BackupError> => {
        size += length;
        unpacked += length;
        if (size > limit) return Effect.fail(new BackupRefused({ reason: tooLarge }));
        return unpacked > MAX_ZIP_BYTES + MAX_DATA_BYTES
          ? Effect.fail(new BackupRefused({ reason: "tooLarge" }))
          : pace.reach(0);
      };
      const body = entry.body.pipe(Stream.mapError(refusalFor(damaged)), Stream.tap(admit));
      if (entry.header.type === "File") yield* visit(path, body);
      // Left to itself, the decoder would skip the rest with no limit.
      return yield* Stream.runDrain(body);
    });

    return streamZipBytes(source, pace).pipe(
      Stream.pipeThroughChannel(Zip.decode<BackupError>()),
      Stream.mapError(refusalFor("damaged")),
      Stream.runForEach(open),
    );
  });
