import type { CurrencyDecimals } from "@panetally/contracts/settings/records";

import { escapeMarkup } from "../documents/markup";
import type { ColumnKind } from "./table-encoder";

// The parts of an Office Open XML workbook (ECMA-376) that do not depend on its rows.

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = "http://schemas.openxmlformats.org";
const RELATIONSHIP_TYPES = `${SCHEMAS}/officeDocument/2006/relationships`;

export const createRootTag = (name: string): string =>
  `${XML_DECLARATION}<${name} xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${RELATIONSHIP_TYPES}">`;

/** Indexes into the `cellXfs` of `createStylesXml`. */
export const CELL_STYLES: Readonly<Record<ColumnKind | "heading", number>> = {
  decimal: 0,
  heading: 1,
  text: 2,
  day: 3,
  money: 4,
};

// The first three are built in. The short date follows the reader's locale.
const NUMBER_FORMATS = { general: 0, shortDate: 14, text: 49, money: 164 };

function createStylesXml(decimals: CurrencyDecimals): string {
  const createStyle = (numberFormat: number, fontIndex = 0) =>
    `<xf numFmtId="${numberFormat}" fontId="${fontIndex}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`;
  return [
    createRootTag("styleSheet"),
    `<numFmts count="1"><numFmt numFmtId="${NUMBER_FORMATS.money}" formatCode="#,##${(0).toFixed(decimals)}"/></numFmts>`,
    '<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>',
    '<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>',
    '<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>',
    '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>',
    '<cellXfs count="5">',
    createStyle(NUMBER_FORMATS.general),
    createStyle(NUMBER_FORMATS.general, 1),
    createStyle(NUMBER_FORMATS.text),
    createStyle(NUMBER_FORMATS.shortDate),
    createStyle(NUMBER_FORMATS.money),
    '</cellXfs><cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>',
  ].join("");
}

type Part = { readonly type: string; readonly path: string };

function createRelationshipsXml(parts: ReadonlyArray<Part>): string {
  const items = parts.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_TYPES}/${type}" Target="${path}"/>`,
  );
  return `${XML_DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${items.join("")}</Relationships>`;
}

const createContentTypesXml = (parts: ReadonlyArray<Part>): string =>
  [
    `${XML_DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types">`,
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
    '<Default Extension="xml" ContentType="application/xml"/>',
    ...parts.map(
      ({ type, path }) =>
        `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
    ),
    "</Types>",
  ].join("");

/** Relative to `xl/`. */
export const getSheetPath = (index: number): string => `worksheets/sheet${index + 1}.xml`;

/** The XML of every part except the sheets and the shared strings, by path. */
export function createPackageParts(
  sheetTitles: ReadonlyArray<string>,
  decimals: CurrencyDecimals,
): Readonly<Record<string, string>> {
  const parts = [
    ...sheetTitles.map((_, index) => ({ type: "worksheet", path: getSheetPath(index) })),
    { type: "styles", path: "styles.xml" },
    { type: "sharedStrings", path: "sharedStrings.xml" },
  ];
  const sheets = sheetTitles.map(
    (title, index) =>
      `<sheet name="${escapeMarkup(title)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    "[Content_Types].xml": createContentTypesXml([
      { type: "sheet.main", path: "workbook.xml" },
      ...parts,
    ]),
    "_rels/.rels": createRelationshipsXml([{ type: "officeDocument", path: "xl/workbook.xml" }]),
    "xl/workbook.xml": `${createRootTag("workbook")}<bookViews><workbookView/></bookViews><sheets>${sheets.join("")}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": createRelationshipsXml(parts),
    "xl/styles.xml": createStylesXml(decimals),
  };
}
