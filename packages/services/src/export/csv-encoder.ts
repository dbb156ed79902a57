import Papa from "papaparse";

import { encodeText } from "../backup/bytes";
import type { AppendRows, CellValue, EncodedFile, TableEncoder } from "./table-encoder";

// Without it, Excel reads the file in the system's code page.
const BYTE_ORDER_MARK = "\uFEFF";
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

/** Papa Parse's `escapeFormulae` would also escape a negative number that has a decimal comma. */
function formatCell(value: CellValue, decimalMark: string): string | null {
  if (typeof value === "number") return String(value).replace(".", decimalMark);
  return value?.replace(FORMULA_START, "'$&") ?? null;
}

/** One UTF-8 file for each table. A spreadsheet whose `decimalMark` is a comma expects semicolons, and reads 1.234 as 1234. */
export function createCsvEncoder(decimalMark: string): TableEncoder {
  const files: Array<EncodedFile> = [];
  const delimiter = decimalMark === "," ? ";" : ",";

  return {
    addTable: ({ fileName, columns }) => {
      const chunks = [encodeText(BYTE_ORDER_MARK)];
      const appendRows: AppendRows = (rows) => {
        const cells = rows.map((row) => row.map((value) => formatCell(value, decimalMark)));
        // Quoting keeps a cell whole in a spreadsheet that splits on another delimiter.
        const quotes = (cell: string, index: number) =>
          columns[index]?.kind === "text" && /[,;\t]/.test(cell);
        if (cells.length > 0)
          chunks.push(encodeText(`${Papa.unparse(cells, { delimiter, quotes })}\r\n`));
      };
      files.push({ path: `${fileName}.csv`, chunks });
      appendRows([columns.map(({ heading }) => heading)]);
      return appendRows;
    },
    listFiles: () => files,
  };
}
