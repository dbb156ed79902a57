export type ColumnKind = "text" | "day" | "money" | "decimal";

/** Text, a `Day`, or a number at face value. Null is an empty cell. */
export type CellValue = string | number | null;

export type TableHeader = {
  /** The CSV file's name, which is the same in every language. */
  readonly fileName: string;
  /** The sheet's name: at most 31 characters, and none of `\/?*[]:`. */
  readonly title: string;
  readonly columns: ReadonlyArray<{ readonly heading: string; readonly kind: ColumnKind }>;
};

export type AppendRows = (rows: ReadonlyArray<ReadonlyArray<CellValue>>) => void;

export type EncodedFile = { readonly path: string; readonly chunks: ReadonlyArray<Uint8Array> };

/** Encodes rows as they arrive, so that no step blocks the screen or holds every record. */
export type TableEncoder = {
  readonly addTable: (header: TableHeader) => AppendRows;
  /** The entries of the ZIP. A workbook is a ZIP too. */
  readonly listFiles: () => ReadonlyArray<EncodedFile>;
};
