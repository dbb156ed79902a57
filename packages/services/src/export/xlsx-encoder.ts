import { daysBetween } from "@panetally/contracts/days";
import type { CurrencyDecimals } from "@panetally/contracts/settings/records";

import { encodeText } from "../backup/bytes";
import { escapeMarkup } from "../documents/markup";
import type { CellValue, ColumnKind, TableEncoder, TableHeader } from "./table-encoder";
import { CELL_STYLES, createPackageParts, createRootTag, getSheetPath } from "./xlsx-parts";

const COLUMN_WIDTHS: Readonly<Record<ColumnKind, number>> = {
  text: 26,
  day: 14,
  money: 18,
  decimal: 12,
};

/** A date is stored as its count of days since this one. */
const SERIAL_EPOCH = "1899-12-30";

// XML cannot hold most control characters. The format writes them as `_xHHHH_`, so that text needs escaping too.
const UNSAFE_CHARACTERS = /(?![\t\n])[\p{Cc}\uFFFE\uFFFF]|_(?=x[\dA-Fa-f]{4}_)/gu;

const escapeCellText = (text: string): string =>
  escapeMarkup(text.replace(/\r\n?/g, "\n")).replace(
    UNSAFE_CHARACTERS,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`,
  );

/** No table has more than 26 columns. */
const getColumnLetter = (index: number): string => String.fromCharCode("A".charCodeAt(0) + index);

function createSheetStart({ columns }: TableHeader): string {
  const widths = columns.map(
    ({ kind }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${COLUMN_WIDTHS[kind]}" customWidth="1"/>`,
  );
  const frozenHeadings =
    '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>';
  return `${createRootTag("worksheet")}<sheetViews><sheetView workbookViewId="0">${frozenHeadings}</sheetView></sheetViews><cols>${widths.join("")}</cols><sheetData>`;
}

/** A workbook with one sheet for each table. Text is always a shared string, so it is never read as a formula or a number. */
export function createXlsxEncoder(decimals: CurrencyDecimals): TableEncoder {
  const sheets: Array<{ readonly title: string; readonly chunks: Array<Uint8Array> }> = [];
  const stringIndexes = new Map<string, number>();
  const stringItems: Array<string> = [];

  function internString(text: string): number {
    const index = stringIndexes.get(text);
    if (index !== undefined) return index;
    stringIndexes.set(text, stringItems.length);
    return stringItems.push(`<si><t xml:space="preserve">${escapeCellText(text)}</t></si>`) - 1;
  }

  function encodeCell(value: CellValue, style: keyof typeof CELL_STYLES, address: string): string {
    if (value === null) return "";
    const start = `<c r="${address}" s="${CELL_STYLES[style]}"`;
    if (typeof value === "number") return `${start}><v>${value}</v></c>`;
    return style === "day"
      ? `${start}><v>${daysBetween(SERIAL_EPOCH, value)}</v></c>`
      : `${start} t="s"><v>${internString(value)}</v></c>`;
  }

  function encodeRow(
    values: ReadonlyArray<CellValue>,
    styles: ReadonlyArray<keyof typeof CELL_STYLES>,
    rowNumber: number,
  ): string {
    const cells = styles.map((style, index) =>
      encodeCell(values[index] ?? null, style, `${getColumnLetter(index)}${rowNumber}`),
    );
    return `<row r="${rowNumber}">${cells.join("")}</row>`;
  }

  return {
    addTable: (header) => {
      const { title, columns } = header;
      const kinds = columns.map(({ kind }) => kind);
      const headingRow = encodeRow(
        columns.map(({ heading }) => heading),
        columns.map(() => "heading"),
        1,
      );
      const chunks = [encodeText(createSheetStart(header) + headingRow)];
      sheets.push({ title, chunks });

      let rowCount = 1;
      return (rows) => {
        chunks.push(
          encodeText(
            rows.map((row, index) => encodeRow(row, kinds, rowCount + index + 1)).join(""),
          ),
        );
        rowCount += rows.length;
      };
    },
    listFiles: () => {
      const xmlByPath = {
        ...createPackageParts(
          sheets.map(({ title }) => title),
          decimals,
        ),
        "xl/sharedStrings.xml": `${createRootTag("sst")}${stringItems.join("")}</sst>`,
      };
      return [
        ...Object.entries(xmlByPath).map(([path, xml]) => ({ path, chunks: [encodeText(xml)] })),
        ...sheets.map(({ chunks }, index) => ({
          path: `xl/${getSheetPath(index)}`,
          chunks: [...chunks, encodeText("</sheetData></worksheet>")],
        })),
      ];
    },
  };
}
