import type { ImportKind } from "@panetally/contracts/imports/columns";
import { ImportFileError, MAX_IMPORT_ROWS } from "@panetally/contracts/imports/errors";
import Papa from "papaparse";

import { createImportTable, findBestCandidate, HEADING_SEARCH_ROWS } from "./detect-columns";
import { listFilledRows, type ImportRow, type ImportTable } from "./table";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 64_000;

/** Papa's own guess is misled by a title above the table, so it only breaks a tie between the headings. */
function chooseDelimiter(kind: ImportKind, text: string): string {
  const parseSample = (delimiter?: string) =>
    Papa.parse<Array<string>>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      delimitersToGuess: DELIMITERS,
      preview: HEADING_SEARCH_ROWS,
      skipEmptyLines: "greedy",
    });
  const delimiters = [parseSample().meta.delimiter, ...DELIMITERS];
  const samples = delimiters.map((delimiter) => listFilledRows(parseSample(delimiter).data));
  return delimiters[findBestCandidate(kind, samples)] ?? ",";
}

/** Papa reads a quotation mark after a space as text, and fails on text after a closing one: "Bob" Smith. */
const normalizeQuotedCells = (text: string, delimiter: string): string =>
  text.replace(
    new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")([^${delimiter}\\n]*)`, "gm"),
    (_, start: string, quoted: string, rest: string) => {
      const isPlainText = rest.trim() !== "" && !quoted.includes("\n");
      return start + (isPlainText ? `"${(quoted + rest).replaceAll('"', '""')}"` : quoted + rest);
    },
  );

/** `text` ends its lines with LF. Throws an `ImportFileError`. */
export function parseCsv(kind: ImportKind, text: string): ImportTable {
  const delimiter = chooseDelimiter(kind, text);
  const rows: Array<ImportRow> = [];
  let number = 0;
  Papa.parse<Array<string>>(normalizeQuotedCells(text, delimiter), {
    delimiter,
    newline: "\n",
    step: ({ data: cells, errors }) => {
      number += 1;
      // A stray quotation mark joins the rows after it into one cell.
      if (errors.length > 0)
        throw new ImportFileError({ reason: "unclosedQuote", rowNumber: number });
      if (cells.some((cell) => cell.trim() !== "")) rows.push({ number, cells });
      if (rows.length > MAX_IMPORT_ROWS + HEADING_SEARCH_ROWS)
        throw new ImportFileError({ reason: "tooManyRows" });
    },
  });
  return createImportTable(kind, rows);
}
