import { COUNTED, type RecordCounts } from "@panetally/contracts/backup/format";
import { advanceSequences } from "@panetally/contracts/backup/sequences";
import { SERIES } from "@panetally/contracts/billing/numbering";
import type { Expense } from "@panetally/contracts/expenses/records";
import { getLeafValues } from "@panetally/contracts/field-types";
import { listFileNames } from "@panetally/contracts/record-files";
import type { Settings } from "@panetally/contracts/settings/records";
import type { InsertRecords } from "@panetally/persistence/sqlite/bulk-load";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "../../action";
import { firstCategories } from "../../expenses/categories";
import type { ProgressReporter } from "../../progress";
import type { ArchiveFile } from "../read/archive";
import { readLists, type RecordBatch } from "../read/read-lists";
import { createStockBalances } from "./stock-balances";

type ImportSource = {
  readonly data: ArchiveFile;
  readonly schemaVersion: number;
  readonly settings: Settings;
  /** The record of a photo for which this returns false is left out. An expense only loses its receipt. */
  readonly isPhotoObtainable: (fileName: string) => boolean;
};

type ImportSummary = {
  readonly counts: RecordCounts;
  readonly lostPhotoCount: number;
  /** The files that the imported records name. */
  readonly fileNames: ReadonlyArray<string>;
};

/** Validates the records of `source` while it inserts them, without holding them all in memory. */
export const importRecords = (
  source: ImportSource,
  insert: InsertRecords,
  progress: ProgressReporter,
): DeviceAction<ImportSummary> =>
  Effect.gen(function* () {
    const stockBalances = createStockBalances();
    const countsByEntity = new Map<string, number>();
    const documentNumbers: Array<string> = [];
    const fileNames = new Set(listFileNames("settings", [source.settings]));
    let lostPhotoCount = 0;

    function omitLostReceipt(expense: Expense): Expense {
      if (expense.receiptFileName === null || source.isPhotoObtainable(expense.receiptFileName))
        return expense;
      lostPhotoCount += 1;
      return { ...expense, receiptFileName: null };
    }

    function omitLostPhotos(batch: RecordBatch): RecordBatch {
      if (batch.entity === "expense")
        return { ...batch, records: batch.records.map(omitLostReceipt) };
      if (batch.entity !== "jobPhoto") return batch;
      const records = batch.records.filter(({ fileName }) => source.isPhotoObtainable(fileName));
      lostPhotoCount += batch.records.length - records.length;
      return { ...batch, records };
    }

    const listedEntities = yield* readLists(source, progress, (batch) => {
      stockBalances.addBatch(batch);
      const { entity, records } = omitLostPhotos(batch);
      countsByEntity.set(entity, (countsByEntity.get(entity) ?? 0) + records.length);
      if (entity in SERIES)
        getLeafValues(records, ["number"]).forEach((number) =>
          documentNumbers.push(String(number)),
        );
      listFileNames(entity, records).forEach((fileName) => fileNames.add(fileName));
      return insert(entity, records);
    });

    if (!listedEntities.includes("expenseCategory"))
      yield* insert("expenseCategory", yield* firstCategories);
    yield* insert("stockAdjustment", yield* stockBalances.createOpeningCorrections);
    yield* insert("settings", [advanceSequences(source.settings, documentNumbers)]);
    const counts = Object.fromEntries(
      COUNTED.map((entity) => [entity, countsByEntity.get(entity) ?? 0]),
    );
    return { counts: counts as RecordCounts, lostPhotoCount, fileNames: [...fileNames] };
  });
