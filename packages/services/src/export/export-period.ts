import { sumOf } from "@panetally/contracts/numbers";
import { FileStore, type FileLocation, type FileWriter } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

import type { Action } from "../action";
import { concatBytes, sumLengths } from "../backup/bytes";
import { createZipWriter, type ZipInput } from "../backup/zip/write-zip";
import { now, today } from "../environment";
import { discardFile, writeFile } from "../files";
import { createProgressReporter, type ProgressOptions, type ProgressReporter } from "../progress";
import { createCsvEncoder } from "./csv-encoder";
import { encodeTables, type ExportSource } from "./encode-tables";
import { getExportDirectory } from "./export-files";
import { planReceipts, type ExportedReceipt } from "./receipts";
import type { EncodedFile } from "./table-encoder";
import { createXlsxEncoder } from "./xlsx-encoder";

export type ExportOptions = { readonly format: "xlsx" | "csv"; readonly includesReceipts: boolean };

export type ExportResult = {
  readonly location: FileLocation;
  readonly fileType: "xlsx" | "zip";
  /** Receipts that were asked for, but whose file is not on the device. */
  readonly missingReceiptCount: number;
};

type ZipEntry = Pick<ZipInput, "path" | "compression"> & {
  readonly size: number;
  readonly readBytes: Action<Uint8Array>;
};

const createEncodedEntry = (
  { path, chunks }: EncodedFile,
  compression: ZipEntry["compression"],
): ZipEntry => ({
  path,
  compression,
  size: sumLengths(chunks),
  readBytes: Effect.sync(() => concatBytes(chunks)),
});

const createReceiptEntry = (receipt: ExportedReceipt): ZipEntry => ({
  ...receipt,
  compression: "STORE",
  readBytes: FileStore.use((files) => files.read(receipt)),
});

const writeZip = Effect.fnUntraced(function* (
  append: FileWriter["append"],
  entries: ReadonlyArray<ZipEntry>,
  progress: ProgressReporter,
) {
  const writer = createZipWriter(append);
  const date = new Date(yield* now);
  const totalSize = sumOf(entries.map(({ size }) => size));
  let writtenSize = 0;
  for (const { path, compression, size, readBytes } of entries) {
    const stage = progress.createStage(writtenSize / totalSize, (writtenSize + size) / totalSize);
    yield* writer.writeEntry({ path, compression, date, bytes: yield* readBytes }, stage);
    writtenSize += size;
  }
  yield* writer.finish;
});

/** For a workbook that goes into a ZIP beside its receipts. */
const packWorkbook = Effect.fnUntraced(function* (
  path: string,
  entries: ReadonlyArray<ZipEntry>,
  progress: ProgressReporter,
) {
  const chunks: Array<Uint8Array> = [];
  yield* writeZip((bytes) => Effect.sync(() => void chunks.push(bytes)), entries, progress);
  return createEncodedEntry({ path, chunks }, "STORE");
});

/** Writes the period's records as one file to share. Leaves no file if it fails or is cancelled. */
export const exportPeriod = (
  request: ExportSource & ExportOptions & ProgressOptions,
): Action<ExportResult> =>
  Effect.gen(function* () {
    const { read, scope, format, localizer } = request;
    const progress = createProgressReporter(request);
    const { receipts, missingReceiptCount } = request.includesReceipts
      ? yield* planReceipts(read, scope)
      : { receipts: [], missingReceiptCount: 0 };

    const encoder =
      format === "xlsx"
        ? createXlsxEncoder(localizer.currency.decimals)
        : createCsvEncoder(localizer.numbers.decimalMark);
    const files = yield* encodeTables(encoder, request, receipts, progress.createStage(0, 0.5));
    const fileEntries = files.map((file) => createEncodedEntry(file, "DEFLATE"));

    const baseName = `export-${scope.from}-to-${scope.to}`;
    const isWorkbookNested = format === "xlsx" && receipts.length > 0;
    const tableEntries = isWorkbookNested
      ? [yield* packWorkbook(`${baseName}.xlsx`, fileEntries, progress.createStage(0.5, 0.7))]
      : fileEntries;

    const fileType = format === "xlsx" && !isWorkbookNested ? "xlsx" : "zip";
    const location = {
      directory: getExportDirectory(yield* today),
      name: `${baseName}.${fileType}`,
    };
    const entries = [...tableEntries, ...receipts.map(createReceiptEntry)];
    yield* writeFile(location, (append) =>
      writeZip(append, entries, progress.createStage(isWorkbookNested ? 0.7 : 0.5, 1)),
    ).pipe(Effect.onError(() => discardFile(location)));
    return { location, fileType, missingReceiptCount } as const;
  });
