import {
  BackupFileError,
  BackupValueError,
  type BackupError,
} from "@panetally/contracts/backup/errors";
import { SCHEMA_VERSION, type BackupHeader } from "@panetally/contracts/backup/format";
import { createRecordCodec } from "@panetally/contracts/backup/record-codec";
import { upgradeItems } from "@panetally/contracts/backup/upgrades";
import { Timestamp } from "@panetally/contracts/day-schemas";
import type { UnknownRecord } from "@panetally/contracts/field-types";
import { wholeNumber } from "@panetally/contracts/number-schemas";
import { PartNumber, Settings } from "@panetally/contracts/settings/records";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import * as Effect from "effect/Effect";
import { isObject } from "effect/Predicate";
import * as Schema from "effect/Schema";

import type { ProgressReporter } from "../../progress";
import type { ArchiveFile } from "./archive";
import type { JsonSegment } from "./json-splitter";
import { createSegmentSource, preferChecksumError, tryParseJson } from "./read-segments";

export type DataHeader = BackupHeader & {
  readonly schemaVersion: number;
  /** Null in a part that holds only photos. */
  readonly settings: Settings | null;
};

const HEADER_CODEC = createRecordCodec(
  Schema.Struct({
    schemaVersion: wholeNumber(1, SCHEMA_VERSION),
    exportedAt: Timestamp,
    part: Schema.NullOr(Schema.Struct({ number: PartNumber, count: PartNumber })),
  }),
);
const SETTINGS_CODEC = createRecordCodec(Settings);

const isNewerVersion = ({ schemaVersion }: UnknownRecord) =>
  typeof schemaVersion === "number" && schemaVersion > SCHEMA_VERSION;

function isHeaderComplete(members: unknown): boolean {
  if (!isObject(members)) return false;
  const keys = [
    "schemaVersion",
    "exportedAt",
    "settings",
    ...(members.schemaVersion === 1 ? [] : ["part"]),
  ];
  return isNewerVersion(members) || keys.every((key) => key in members);
}

/** Stops at the first list, unless a tool has moved some of the header behind it. */
const readMembers = Effect.fnUntraced(function* (data: ArchiveFile, progress: ProgressReporter) {
  let members: unknown;
  const readSegment = Effect.fnUntraced(function* (segment: JsonSegment) {
    const isFirstList = segment.type === "listStart" && members === undefined;
    if (isFirstList || segment.type === "end") members = yield* tryParseJson(segment.parseMembers);
    if (isHeaderComplete(members)) return "stop" as const;
  });
  const forEachSegment = createSegmentSource(data, progress);
  yield* forEachSegment(readSegment);
  return members;
});

function decodeSettings(schemaVersion: number, json: unknown) {
  const [upgraded] = upgradeItems(schemaVersion, "settings", [json]);
  const result = SETTINGS_CODEC.decode(
    isObject(upgraded) ? { ...upgraded, id: SINGLETON_ID } : upgraded,
  );
  if (result.ok) return Effect.succeed(result.value);
  const path = result.field === "" ? "settings" : `settings.${result.field}`;
  return Effect.fail(
    new BackupValueError({
      fault: result.fault,
      path,
      record: { entity: "settings", label: null },
    }),
  );
}

export const readHeader = (
  data: ArchiveFile,
  progress: ProgressReporter,
): Effect.Effect<DataHeader, BackupError> =>
  Effect.gen(function* () {
    const members = yield* readMembers(data, progress.createStage(0, 0));
    if (isObject(members) && isNewerVersion(members))
      return yield* new BackupFileError({ reason: "newerVersion" });
    if (!isObject(members) || !("schemaVersion" in members && "exportedAt" in members)) {
      return yield* new BackupFileError({ reason: "noHeader" });
    }
    const result = HEADER_CODEC.decode(members);
    if (!result.ok) return yield* new BackupValueError({ fault: result.fault, path: result.field });

    const { schemaVersion, exportedAt } = result.value;
    const part = result.value.part ?? { number: 1, count: 1 };
    const settings =
      part.number === 1 ? yield* decodeSettings(schemaVersion, members.settings) : null;
    return { schemaVersion, exportedAt, part, settings };
  }).pipe(preferChecksumError(data, progress));
