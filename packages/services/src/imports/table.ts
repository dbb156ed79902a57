import type { ColumnRoles, ImportKind } from "@panetally/contracts/imports/columns";

/** Only a workbook has numeric cells. */
export type ImportCell = string | number;

export type ImportRow = {
  /** As a spreadsheet shows it, or the position of a vCard in its file. */
  readonly number: number;
  readonly cells: ReadonlyArray<ImportCell>;
  readonly isUnreadable?: boolean;
};

export type ImportSheet = { readonly name: string; readonly rows: ReadonlyArray<ImportRow> };

/** A file's rows that are not empty, and how they are to be read. */
export type ImportTable = {
  readonly kind: ImportKind;
  readonly source: "spreadsheet" | "contacts";
  /** Without the titles above the table. */
  readonly rows: ReadonlyArray<ImportRow>;
  /** Whether the first of `rows` names the columns. */
  readonly hasHeadings: boolean;
  readonly roles: ColumnRoles;
  /** For a workbook: its sheets that have data, and the one that `rows` are from. */
  readonly workbook?: { readonly sheets: ReadonlyArray<ImportSheet>; readonly sheetIndex: number };
};

export const getCellText = (cell: ImportCell | undefined): string => String(cell ?? "").trim();

/** Such as #REF! or #N/A. */
export const isFormulaError = (text: string): boolean => /^#(?:N\/A|[A-Z/0]+[!?])$/.test(text);

/** Google Contacts puts this between several values in one cell. */
export const VALUE_SEPARATOR = ":::";

export const splitValues = (text: string): ReadonlyArray<string> =>
  text.split(VALUE_SEPARATOR).map((value) => value.trim());

export const collapseSpaces = (text: string): string => text.replace(/\s+/g, " ");

/** A material's or a product's name, which may span several columns. */
export const joinNameCells = ({ roles }: ImportTable, { cells }: ImportRow): string =>
  collapseSpaces(
    roles.flatMap((role, index) => (role === "name" ? [getCellText(cells[index])] : [])).join(" "),
  ).trim();

export const countFilledCells = ({ cells }: ImportRow): number =>
  cells.filter((cell) => getCellText(cell) !== "").length;

export const listFilledRows = (
  grid: ReadonlyArray<ReadonlyArray<ImportCell>>,
): ReadonlyArray<ImportRow> =>
  grid.flatMap((cells, index) =>
    cells.some((cell) => getCellText(cell) !== "") ? [{ number: index + 1, cells }] : [],
  );

export const listDataRows = ({ rows, hasHeadings }: ImportTable): ReadonlyArray<ImportRow> =>
  hasHeadings ? rows.slice(1) : rows;
