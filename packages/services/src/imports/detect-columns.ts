import {
  hasNameColumn,
  REPEATABLE_ROLES,
  type ColumnRole,
  type ColumnRoles,
  type ImportKind,
} from "@panetally/contracts/imports/columns";
import { bareDigits, looksLikePhone } from "@panetally/contracts/search";
import { matchHeading, type HeadingMatch } from "@panetally/i18n/match-heading";

import {
  countFilledCells,
  getCellText,
  type ImportRow,
  type ImportSheet,
  type ImportTable,
} from "./table";

/** The headings are among this many rows at the top. */
export const HEADING_SEARCH_ROWS = 20;

// One word with a digit in it, such as 12 or GL-004.
const CODE = /^[^\s\d]*\d\S*$/;
const CODE_RANK_PENALTY = 1000;
const MIN_PHONE_DIGITS = 7;

/** A heading such as "Contact" or "Item" may stand over numbers or codes instead of names. */
function checkNameValues(
  kind: ImportKind,
  match: HeadingMatch,
  values: ReadonlyArray<string>,
): HeadingMatch | undefined {
  if (values.length === 0) return match;
  if (values.every(looksLikePhone)) {
    const isPhone =
      kind === "client" && values.every((value) => bareDigits(value).length >= MIN_PHONE_DIGITS);
    return isPhone ? { role: "phone", rank: 0 } : undefined;
  }
  return values.every((value) => CODE.test(value))
    ? { ...match, rank: match.rank + CODE_RANK_PENALTY }
    : match;
}

/** Of several columns that match a role that is not repeatable, the best match gets it. */
function matchColumns(
  kind: ImportKind,
  { cells }: ImportRow,
  rowsBelow: ReadonlyArray<ImportRow>,
): ColumnRoles {
  const matches = cells.map((cell, index) => {
    const match = matchHeading(kind, getCellText(cell));
    if (match?.role !== "name") return match;
    return checkNameValues(
      kind,
      match,
      rowsBelow.map((row) => getCellText(row.cells[index])).filter(Boolean),
    );
  });
  const bestMatches = new Map<ColumnRole, { rank: number; index: number }>();
  matches.forEach((match, index) => {
    if (match !== undefined && match.rank < (bestMatches.get(match.role)?.rank ?? Infinity))
      bestMatches.set(match.role, { rank: match.rank, index });
  });
  return matches.map((match, index) => {
    if (match === undefined) return null;
    return REPEATABLE_ROLES.includes(match.role) || bestMatches.get(match.role)?.index === index
      ? match.role
      : null;
  });
}

const looksLikeData = ({ cells }: ImportRow): boolean =>
  cells.map(getCellText).some((text) => text.includes("@") || looksLikePhone(text));

/** One match alone may be a value, such as "Mobile", or a title above a wider table. */
function scoreHeadings(row: ImportRow, roles: ColumnRoles, tableWidth: number): number {
  const roleCount = new Set(roles.filter((role) => role !== null)).size;
  const isPlausible =
    hasNameColumn(roles) && !looksLikeData(row) && (countFilledCells(row) > 1 || tableWidth === 1);
  return roleCount > 1 || isPlausible ? roleCount : 0;
}

type Detection = { readonly table: ImportTable; readonly score: number };

/** `score` counts the roles that the headings give, and is 0 if no row holds known headings. */
function detectColumns(kind: ImportKind, rows: ReadonlyArray<ImportRow>): Detection {
  const topRows = rows.slice(0, HEADING_SEARCH_ROWS);
  const tableWidth = Math.max(0, ...topRows.map(countFilledCells));
  const candidates = topRows.map((row, index) => {
    const roles = matchColumns(kind, row, topRows.slice(index + 1));
    return { index, roles, score: scoreHeadings(row, roles, tableWidth) };
  });
  const [best] = candidates.sort((first, second) => second.score - first.score);
  const source = "spreadsheet";
  if (best !== undefined && best.score > 0)
    return {
      score: best.score,
      table: { kind, source, rows: rows.slice(best.index), hasHeadings: true, roles: best.roles },
    };
  const roles = Array.from(
    { length: Math.max(0, ...topRows.map(({ cells }) => cells.length)) },
    () => null,
  );
  // Unknown headings fill the table's width, and hold no number or email.
  const hasHeadings = topRows
    .slice(0, 1)
    .some((row) => !looksLikeData(row) && countFilledCells(row) === tableWidth);
  return {
    score: 0,
    table: { kind, source, rows, hasHeadings: hasHeadings && tableWidth > 1, roles },
  };
}

/** The index of the first of `candidates` whose headings match best. */
export function findBestCandidate(
  kind: ImportKind,
  candidates: ReadonlyArray<ReadonlyArray<ImportRow>>,
): number {
  const scores = candidates.map((rows) => detectColumns(kind, rows).score);
  return scores.indexOf(Math.max(...scores));
}

export const createImportTable = (kind: ImportKind, rows: ReadonlyArray<ImportRow>): ImportTable =>
  detectColumns(kind, rows).table;

export const createSheetTable = (
  kind: ImportKind,
  sheets: ReadonlyArray<ImportSheet>,
  sheetIndex: number,
): ImportTable => ({
  ...createImportTable(kind, sheets[sheetIndex]?.rows ?? []),
  workbook: { sheets, sheetIndex },
});
