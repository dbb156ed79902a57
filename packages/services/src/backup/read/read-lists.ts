import { BackupValueError, type BackupError } from "@panetally/contracts/backup/errors";
import { LIST_FORMATS, type ListFormat } from "@panetally/contracts/backup/lists";
import { isListRequired, upgradeItems } from "@panetally/contracts/backup/upgrades";
import { MAX_LINES } from "@panetally/contracts/billing/records";
import {
  BACKUP_LISTS,
  ENTITY_DEFINITIONS,
  type ListEntity,
  type Records,
} from "@panetally/contracts/entities";
import type { UnknownRecord } from "@panetally/contracts/field-types";
import { chunksOf, groupBy } from "effect/Array";
import * as Effect from "effect/Effect";
import { isObject } from "effect/Predicate";

import type { ProgressReporter } from "../../progress";
import type { ArchiveFile } from "./archive";
import { createConstraintChecker, createItemError, type RecordChecker } from "./constraint-checker";
import type { JsonSegment } from "./json-splitter";
import { createSegmentSource, preferChecksumError, tryParseJson } from "./read-segments";

const DOCUMENTS_PER_BATCH = 250;

export type RecordBatch = {
  [Kind in ListEntity]: { readonly entity: Kind; readonly records: ReadonlyArray<Records[Kind]> };
}[ListEntity];

type ListsSource = { readonly data: ArchiveFile; readonly schemaVersion: number };

/** The list that is being read. */
type OpenList = {
  readonly format: ListFormat;
  readonly checkRecord: RecordChecker;
  itemCount: number;
};

const hasLineList = (entity: ListEntity) => BACKUP_LISTS[entity].lineList !== undefined;

function decodeItems(list: OpenList, items: ReadonlyArray<unknown>) {
  const { format, checkRecord } = list;
  const isDocumentList = format.ownerField === null && hasLineList(format.entity);
  const records: Array<UnknownRecord> = [];
  for (const item of items) {
    const index = list.itemCount++;
    const result = format.codec.decode(
      isDocumentList && isObject(item) ? { ...item, lines: [] } : item,
    );
    if (!result.ok) return Effect.fail(createItemError({ format, index, item }, result));
    const constraintError = checkRecord(result.value, index);
    if (constraintError !== undefined) return Effect.fail(constraintError);
    records.push(result.value);
  }
  return Effect.succeed(records);
}

function findIndexOverLimits<Kind extends ListEntity>(
  entity: Kind,
  records: ReadonlyArray<Records[Kind]>,
) {
  const { isWithinLimits } = ENTITY_DEFINITIONS[entity];
  if (isWithinLimits === undefined) return -1;
  return records.findIndex(
    (record) => !isWithinLimits(record) || ("lines" in record && record.lines.length > MAX_LINES),
  );
}

/**
 * Validates the lists in `data` and passes their records to `onBatch`, a few at a time and in the
 * file's order. It can still fail after the last batch. Returns the entities that had a list.
 */
export const readLists = <Failure extends { readonly _tag: string }, Needs>(
  { data, schemaVersion }: ListsSource,
  progress: ProgressReporter,
  onBatch: (batch: RecordBatch) => Effect.Effect<void, Failure, Needs>,
): Effect.Effect<ReadonlyArray<ListEntity>, Failure | BackupError, Needs> =>
  Effect.gen(function* () {
    const constraints = createConstraintChecker();
    const finishedFormats = new Set<ListFormat>();
    // Documents and their lines are separate lists, so they stay in memory until both have ended.
    const bufferedRecords = new Map<ListFormat, Array<ReadonlyArray<UnknownRecord>>>();
    let openList: OpenList | undefined;

    const emitBatch = Effect.fnUntraced(function* (
      format: ListFormat,
      records: ReadonlyArray<UnknownRecord>,
      firstIndex: number,
    ) {
      const batch = { entity: format.entity, records } as RecordBatch;
      const index = findIndexOverLimits(batch.entity, batch.records);
      if (index >= 0) {
        return yield* createItemError(
          { format, index: firstIndex + index, item: records[index] },
          { fault: "outOfRange", field: "" },
        );
      }
      yield* onBatch(batch);
      yield* progress.report(0);
    });

    const emitDocuments = Effect.fnUntraced(function* (entity: ListEntity) {
      const [documentFormat, lineFormat] = LIST_FORMATS.filter(
        (format) => format.entity === entity,
      );
      const ownerField = lineFormat?.ownerField;
      if (documentFormat === undefined || lineFormat === undefined || !ownerField) return;
      const linesByDocument = groupBy(takeBufferedRecords(lineFormat), (line) =>
        String(line[ownerField]),
      );
      for (const [batchIndex, documents] of chunksOf(
        takeBufferedRecords(documentFormat),
        DOCUMENTS_PER_BATCH,
      ).entries()) {
        const records = documents.map((document) => ({
          ...document,
          lines: linesByDocument[String(document.id)] ?? [],
        }));
        yield* emitBatch(documentFormat, records, batchIndex * DOCUMENTS_PER_BATCH);
      }
    });

    function takeBufferedRecords(format: ListFormat): ReadonlyArray<UnknownRecord> {
      const records = bufferedRecords.get(format)?.flat() ?? [];
      bufferedRecords.delete(format);
      return records;
    }

    const startList = Effect.fnUntraced(function* (key: string) {
      const format = LIST_FORMATS.find((candidate) => candidate.key === key);
      if (format === undefined) return;
      if (finishedFormats.has(format))
        return yield* new BackupValueError({ fault: "invalid", path: key });
      openList = { format, checkRecord: constraints.createRecordChecker(format), itemCount: 0 };
      if (hasLineList(format.entity)) bufferedRecords.set(format, []);
    });

    const readItems = Effect.fnUntraced(function* (list: OpenList, items: ReadonlyArray<unknown>) {
      const { format, itemCount: firstIndex } = list;
      const records = yield* decodeItems(list, upgradeItems(schemaVersion, format.key, items));
      if (hasLineList(format.entity)) bufferedRecords.get(format)?.push(records);
      else yield* emitBatch(format, records, firstIndex);
    });

    const readSegment = Effect.fnUntraced(function* (segment: JsonSegment) {
      if (segment.type === "listStart") return yield* startList(segment.key);
      if (segment.type === "end") return void (yield* tryParseJson(segment.parseMembers));
      if (openList === undefined) return;
      if (segment.type === "items")
        return yield* readItems(openList, yield* tryParseJson(segment.parseItems));
      const { format } = openList;
      openList = undefined;
      finishedFormats.add(format);
      const isEntityFinished = LIST_FORMATS.every(
        (other) => other.entity !== format.entity || finishedFormats.has(other),
      );
      if (isEntityFinished) yield* emitDocuments(format.entity);
    });

    const forEachSegment = createSegmentSource(data, progress);
    yield* forEachSegment(readSegment);

    const brokenReference = constraints.findBrokenReference();
    const missingFormat = LIST_FORMATS.find(
      (format) =>
        !finishedFormats.has(format) &&
        (isListRequired(schemaVersion, format.key) || format.entity === brokenReference?.entity),
    );
    if (missingFormat !== undefined)
      return yield* new BackupValueError({ fault: "missingList", path: missingFormat.key });
    if (brokenReference !== undefined) return yield* brokenReference.error;
    // These documents have no list of lines, which an earlier format allows.
    for (const { entity } of bufferedRecords.keys()) yield* emitDocuments(entity);
    return [...finishedFormats].map(({ entity }) => entity);
  }).pipe(preferChecksumError(data, progress));
