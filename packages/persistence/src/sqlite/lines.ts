import type { Line } from "@panetally/contracts/billing/records";
import type { LineTable } from "@panetally/db/tables/billing";
import { inArray } from "drizzle-orm";

import type { Sql } from "../query";
import { lineRowsOf, type SavedDocument } from "../rows";
import { batchesOf } from "./batches";
import { recordColumns } from "./tables";

export const withLines = async <Head extends { readonly id: string }>(
  db: Sql,
  table: LineTable,
  heads: ReadonlyArray<Head>,
): Promise<ReadonlyArray<Head & { readonly lines: ReadonlyArray<Line> }>> => {
  const documents = new Map(heads.map((head) => [head.id, { ...head, lines: Array.of<Line>() }]));
  for (const ids of batchesOf([...documents.keys()])) {
    const rows = await db
      .select({ documentId: table.documentId, line: recordColumns(table) })
      .from(table)
      .where(inArray(table.documentId, ids))
      .orderBy(table.documentId, table.position);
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

/** Takes one batch of documents. */
export const replaceLines = async (
  db: Sql,
  table: LineTable,
  documents: ReadonlyArray<SavedDocument>,
): Promise<void> => {
  const ids = documents.map(({ id }) => id);
  await db.delete(table).where(inArray(table.documentId, ids));
  for (const rows of batchesOf(documents.flatMap(lineRowsOf))) await db.insert(table).values(rows);
};
