import { THOUSANDTHS, type Money } from "@panetally/contracts/numbers";
import type { Currency } from "@panetally/contracts/settings/records";
import type { Localizer } from "@panetally/i18n/localizer";

import type { CellValue, ColumnKind, TableEncoder, TableHeader } from "./table-encoder";

/** `getValue` returns money in minor units, and a decimal in thousandths. */
export type ExportColumn<Row> = readonly [
  heading: string,
  kind: ColumnKind,
  getValue: (row: Row) => CellValue,
];

export type ExportTable<Row> = Omit<TableHeader, "columns"> & {
  readonly columns: ReadonlyArray<ExportColumn<Row>>;
};

export type NetAndTax = { readonly net: Money; readonly tax: Money };

export const createAmountColumns = ({ t }: Localizer): ReadonlyArray<ExportColumn<NetAndTax>> => [
  [t("export.net"), "money", ({ net }) => net],
  [t("billing.editor.tax"), "money", ({ tax }) => tax],
  [t("export.gross"), "money", ({ net, tax }) => net + tax],
];

/** Adds `table` to `encoder`, and returns the function that appends its rows. */
export function openTable<Row>(
  encoder: TableEncoder,
  table: ExportTable<Row>,
  { decimals }: Currency,
): (rows: ReadonlyArray<Row>) => void {
  const appendRows = encoder.addTable({
    ...table,
    columns: table.columns.map(([heading, kind]) => ({ heading, kind })),
  });
  const cellReaders = table.columns.map(([, kind, getValue]) => {
    const scale = kind === "money" ? 10 ** decimals : THOUSANDTHS;
    return (row: Row) => {
      const value = getValue(row);
      return typeof value === "number" ? value / scale : value;
    };
  });
  return (rows) => appendRows(rows.map((row) => cellReaders.map((readCell) => readCell(row))));
}
