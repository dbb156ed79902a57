import { SCHEMA_VERSION, type BackupHeader } from "@panetally/contracts/backup/format";
import { LIST_FORMATS, type ListFormat } from "@panetally/contracts/backup/lists";
import { createRecordCodec } from "@panetally/contracts/backup/record-codec";
import { BACKUP_LISTS, type ListEntity } from "@panetally/contracts/entities";
import type { UnknownRecord } from "@panetally/contracts/field-types";
import { listFileNames } from "@panetally/contracts/record-files";
import { Settings } from "@panetally/contracts/settings/records";

import { encodeText } from "../bytes";

/** Every record at one point in time, serialized. */
export type Snapshot = {
  /** The UTF-8 of `data.json` that follows its header. */
  readonly bodyChunks: ReadonlyArray<Uint8Array>;
  /** The files that the records name, oldest first. */
  readonly fileNames: ReadonlyArray<string>;
  readonly findJobTitle: (fileName: string) => string | undefined;
};

export type SnapshotBuilder = {
  readonly addRecords: (entity: ListEntity, records: ReadonlyArray<UnknownRecord>) => void;
  readonly build: (settings: Settings) => Snapshot;
};

const SETTINGS_CODEC = createRecordCodec(Settings);

/** Without `snapshot`, returns the `data.json` of a part that holds only photos. */
export function serializeData(
  header: BackupHeader,
  snapshot?: Snapshot,
): ReadonlyArray<Uint8Array> {
  const headerJson = JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...header });
  return [encodeText(headerJson.slice(0, -1)), ...(snapshot?.bodyChunks ?? []), encodeText("}")];
}

/** `JSON.stringify` omits a field that is undefined. */
function encodeItems(
  { entity, ownerField, codec }: ListFormat,
  records: ReadonlyArray<UnknownRecord>,
) {
  if (BACKUP_LISTS[entity].lineList === undefined) return records.map(codec.encode);
  if (ownerField === null)
    return records.map((document) => ({
      ...codec.encode({ ...document, lines: null }),
      lines: undefined,
    }));
  return records.flatMap(({ id, lines }) =>
    (lines as ReadonlyArray<UnknownRecord>).map((line) =>
      codec.encode({ ...line, [ownerField]: id }),
    ),
  );
}

/** Serializes each page of records as it arrives, so that they are never all held as objects. */
export function createSnapshotBuilder(): SnapshotBuilder {
  const lists = LIST_FORMATS.map((format) => ({ format, chunks: Array.of<Uint8Array>() }));
  const fileNames = new Set<string>();
  const jobTitles = new Map<unknown, string>();
  const jobIdsByFileName = new Map<unknown, unknown>();

  return {
    addRecords: (entity, records) => {
      for (const { format, chunks } of lists.filter((list) => list.format.entity === entity)) {
        const itemsJson = JSON.stringify(encodeItems(format, records)).slice(1, -1);
        if (itemsJson !== "")
          chunks.push(encodeText(chunks.length === 0 ? itemsJson : `,${itemsJson}`));
      }
      listFileNames(entity, records).forEach((fileName) => fileNames.add(fileName));
      if (entity === "job") records.forEach(({ id, title }) => jobTitles.set(id, String(title)));
      if (entity === "jobPhoto")
        records.forEach(({ fileName, jobId }) => jobIdsByFileName.set(fileName, jobId));
    },
    build: (settings) => ({
      bodyChunks: [
        encodeText(
          `,"settings":${JSON.stringify({ ...SETTINGS_CODEC.encode(settings), id: undefined })}`,
        ),
        ...lists.flatMap(({ format, chunks }) => [
          encodeText(`,"${format.key}":[`),
          ...chunks,
          encodeText("]"),
        ]),
      ],
      fileNames: [...new Set([...fileNames, ...listFileNames("settings", [settings])])],
      findJobTitle: (fileName) => jobTitles.get(jobIdsByFileName.get(fileName)),
    }),
  };
}
