import type { Line } from "@panetally/contracts/billing/records";
import type { LineTable } from "@panetally/db/tables/billing";
import { getColumns, getTableName } from "drizzle-orm";
import * as Struct from "effect/Struct";

import type { SavedDocument } from "../constraints";
import type { Sql } from "../query";
import { batchesOf } from "./batches";
import { isInJsonArray, prepareOnce } from "./prepared";
import { SEARCH_COLUMNS } from "./search-columns";

export const createLineRows = (document: SavedDocument): ReadonlyArray<LineTable["$inferInsert"]> =>
  document.lines.map((line, position) => ({
    ...line,
    documentId: document.id,
    position,
    searchText: SEARCH_COLUMNS.line.searchText(line),
  }));

const getLineColumns = (table: LineTable) =>
  Struct.omit(getColumns(table), ["seq", "documentId", "position", "searchText"]);

export const withLines = async <Head extends { readonly id: string }>(
  db: Sql,
  table: LineTable,
  heads: ReadonlyArray<Head>,
): Promise<ReadonlyArray<Head & { readonly lines: ReadonlyArray<Line> }>> => {
  const documents = new Map(heads.map((head) => [head.id, { ...head, lines: Array.of<Line>() }]));
  const statement = prepareOnce(db, `select ${getTableName(table)}`, () =>
    db
      .select({ documentId: table.documentId, line: getLineColumns(table) })
      .from(table)
      .where(isInJsonArray(table.documentId, "ids"))
      .orderBy(table.documentId, table.position)
      .prepare(),
  );
  for (const ids of batchesOf([...documents.keys()])) {
    const rows = await statement.all({ ids: JSON.stringify(ids) });
    for (const { documentId, line } of rows) documents.get(documentId)?.lines.push(line);
  }
  return [...documents.values()];
};

export const linesOf = async (
  db: Sql,
  table: LineTable,
  id: string,
): Promise<ReadonlyArray<Line>> =>
  (await withLines(db, table, [{ id }])).flatMap(({ lines }) => lines);
