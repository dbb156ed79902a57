import { readFileSync } from "node:fs";

import type { ImportCell } from "../../src/imports/table";
import { createZip } from "./zip";

export const readImportCase = (name: string) =>
  readFileSync(new URL(`../cases/import/${name}`, import.meta.url));

const toSheetXml = (rows: ReadonlyArray<ReadonlyArray<ImportCell>>) =>
  rows
    .map((cells, rowIndex) => {
      const cellsXml = cells.map((cell, columnIndex) => {
        const reference = `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
        return typeof cell === "number"
          ? `<c r="${reference}"><v>${cell}</v></c>`
          : `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
      });
      return `<row r="${rowIndex + 1}">${cellsXml.join("")}</row>`;
    })
    .join("");

/** A workbook with one sheet for each argument. A string is a sheet's rows as XML. Text is not escaped. */
export function createWorkbook(
  ...sheets: Array<string | ReadonlyArray<ReadonlyArray<ImportCell>>>
) {
  const relationships = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
  const sheetTags = sheets.map((_, index) => `<sheet name="Sheet${index}" r:id="rId${index}"/>`);
  const relationshipTags = sheets.map(
    (_, index) =>
      `<Relationship Id="rId${index}" Type="${relationships}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  return createZip([
    {
      name: "xl/workbook.xml",
      content: `<workbook xmlns:r="${relationships}"><sheets>${sheetTags.join("")}</sheets></workbook>`,
    },
    {
      name: "xl/_rels/workbook.xml.rels",
      content: `<Relationships>${relationshipTags.join("")}</Relationships>`,
    },
    ...sheets.map((rows, index) => ({
      name: `xl/worksheets/sheet${index}.xml`,
      content: `<worksheet><sheetData>${typeof rows === "string" ? rows : toSheetXml(rows)}</sheetData></worksheet>`,
    })),
  ]);
}

/** Headings, and `count` different clients. */
export const createClientGrid = (count: number) => [
  ["Name", "Phone", "Email", "Address"],
  ...Array.from({ length: count }, (_, index) => [
    `Client ${index + 1}`,
    `07700 9${String(index).padStart(5, "0")}`,
    `client${index}@example.com`,
    `${index + 1} Sample Street`,
  ]),
];

export const toCsv = (grid: ReadonlyArray<ReadonlyArray<ImportCell>>) =>
  grid.map((cells) => cells.join(",")).join("\r\n");
