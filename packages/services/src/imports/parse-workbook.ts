import type { ImportKind } from "@panetally/contracts/imports/columns";
import {
  ImportFileError,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
} from "@panetally/contracts/imports/errors";
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from "fflate";
import readWorkbook from "read-excel-file/universal";

import { createSheetTable, findBestCandidate, HEADING_SEARCH_ROWS } from "./detect-columns";
import { listFilledRows, type ImportCell, type ImportTable } from "./table";

const MAX_XML_BYTES = 5 * MAX_IMPORT_BYTES;
// The library fills the whole rectangle from A1 to the last value.
const MAX_GRID_CELLS = 10_000_000;
// A cell element that is not self-closing, with its column letters and row number.
const FILLED_CELL = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;
const ERROR_TYPE = ' t="e"';
// What Excel shows. A formula's result can be off in later digits.
const SIGNIFICANT_DIGITS = 15;

function extractXmlFiles(bytes: Uint8Array): Unzipped {
  let byteCount = 0;
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!/\.(?:xml|rels)$/.test(name)) return false;
      byteCount += originalSize;
      if (byteCount > MAX_XML_BYTES) throw new ImportFileError({ reason: "tooLarge" });
      return true;
    },
  });
}

const getColumnNumber = (letters: string): number =>
  Array.from(letters).reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** Refuses a sheet before the library spends time or memory on it. */
function requireSheetWithinLimits(xml: string): void {
  let [rowCount, lastRow, lastColumn] = [0, 0, 0];
  for (const [, letters = "", row] of xml.matchAll(FILLED_CELL)) {
    if (Number(row) > lastRow) [rowCount, lastRow] = [rowCount + 1, Number(row)];
    lastColumn = Math.max(lastColumn, getColumnNumber(letters));
    if (rowCount > MAX_IMPORT_ROWS + HEADING_SEARCH_ROWS)
      throw new ImportFileError({ reason: "tooManyRows" });
    if (lastRow * lastColumn > MAX_GRID_CELLS) throw new ImportFileError({ reason: "tooLarge" });
  }
}

function toImportCell(value: unknown): ImportCell {
  if (typeof value === "number") return Number(value.toPrecision(SIGNIFICANT_DIGITS));
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? "";
  return typeof value === "string" || typeof value === "boolean" ? String(value) : "";
}

/** Takes the sheet whose headings match best. Rejects with an `ImportFileError`, or with a library's error. */
export async function parseWorkbook(kind: ImportKind, bytes: Uint8Array): Promise<ImportTable> {
  const files = extractXmlFiles(bytes);
  for (const [name, content] of Object.entries(files)) {
    if (!name.includes("worksheets/")) continue;
    const xml = strFromU8(content);
    requireSheetWithinLimits(xml);
    // The library reads a cell with an error, such as #REF!, as empty, which would import as 0.
    if (xml.includes(ERROR_TYPE)) files[name] = strToU8(xml.replaceAll(ERROR_TYPE, ' t="str"'));
  }
  // The library inflates a large entry in a Worker, which Hermes lacks, so it is given stored entries.
  const sheets = await readWorkbook(zipSync(files, { level: 0 }).buffer);
  const filledSheets = sheets
    .map(({ sheet, data }) => ({
      name: sheet,
      rows: listFilledRows(data.map((cells) => cells.map(toImportCell))),
    }))
    .filter(({ rows }) => rows.length > 0);
  return createSheetTable(
    kind,
    filledSheets,
    findBestCandidate(
      kind,
      filledSheets.map(({ rows }) => rows),
    ),
  );
}
