import { sumOf } from "@panetally/contracts/numbers";
import { getYearPeriod, type ReportScope } from "@panetally/contracts/reports/periods";
import Papa from "papaparse";
import readWorkbook from "read-excel-file/node";

import { exportPeriod } from "../../src/export/export-period";
import type { SqliteBooks } from "./books";
import { getLocalizer } from "./localizer";
import { unzip } from "./zip";

export const YEAR_2026: ReportScope = { ...getYearPeriod(2026), basis: "payment" };

type ExportRequest = Parameters<typeof exportPeriod>[0];

export async function runExport(
  { run, read, files }: SqliteBooks,
  request?: Partial<ExportRequest>,
) {
  const result = await run(
    exportPeriod({
      read,
      scope: YEAR_2026,
      localizer: getLocalizer(),
      format: "xlsx",
      includesReceipts: false,
      ...request,
    }),
  );
  return {
    ...result,
    bytes: files.contents.get(`${result.location.directory}/${result.location.name}`)!,
  };
}

/** The rows by sheet, each keyed by its headings. The reader shares no code with the writer. */
export async function readSheets(bytes: Uint8Array | string) {
  const sheets = await readWorkbook(Buffer.from(bytes), { trim: false });
  return Object.fromEntries(
    sheets.map(({ sheet, data: [headings, ...rows] }) => [
      sheet,
      rows.map((row) =>
        Object.fromEntries(headings!.map((heading, index) => [heading, row[index] ?? null])),
      ),
    ]),
  );
}

/** The rows by file, each keyed by its headings. */
export const readCsvFiles = (bytes: Uint8Array) =>
  Object.fromEntries(
    unzip(bytes).map(({ name, content }) => [
      name,
      Papa.parse<Record<string, string>>(String(content), { header: true, skipEmptyLines: true })
        .data,
    ]),
  );

/** In cents. */
export const sumColumn = (
  rows: ReadonlyArray<Record<string, unknown>> | undefined,
  heading: string,
) => sumOf(rows!.map((row) => Math.round(Number(row[heading]) * 100)));
