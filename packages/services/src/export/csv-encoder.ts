import Papa from "papaparse";

import { encodeText } from "../backup/bytes";
import type { AppendRows, EncodedFile, TableEncoder } from "./table-encoder";

// Without it, Excel reads the file in the system's code page.
const BYTE_ORDER_MARK = "\uFEFF";
// A spreadsheet would evaluate such text. Papa Parse's own pattern misses text of several lines.
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

/** RFC 4180 in UTF-8, one file for each table. */
export function createCsvEncoder(): TableEncoder {
  const files: Array<EncodedFile> = [];

  return {
    addTable: ({ fileName, columns }) => {
      const chunks = [encodeText(BYTE_ORDER_MARK)];
      const appendRows: AppendRows = (rows) => {
        if (rows.length > 0)
          chunks.push(
            encodeText(`${Papa.unparse([...rows], { escapeFormulae: FORMULA_START })}\r\n`),
          );
      };
      files.push({ path: `${fileName}.csv`, chunks });
      appendRows([columns.map(({ heading }) => heading)]);
      return appendRows;
    },
    listFiles: () => files,
  };
}
