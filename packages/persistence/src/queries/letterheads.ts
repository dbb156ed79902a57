import type { Image } from "@panetally/contracts/documents/branding";
import type { Letterhead } from "@panetally/contracts/documents/letterhead";
import type { ImageId, LetterheadId } from "@panetally/contracts/ids";
import type { Language } from "@panetally/contracts/languages";
import { invoices, quotes } from "@panetally/db/tables/billing";
import { images, IS_FROZEN, letterheads } from "@panetally/db/tables/letterheads";
import { creditNotes } from "@panetally/db/tables/payments";
import { eq, inArray, sql } from "drizzle-orm";

import type { Query, Sql } from "../query";
import { getRecordColumns } from "../sqlite/tables";

export async function findLetterhead(db: Sql, id: LetterheadId | null): Promise<Letterhead | null> {
  if (id === null) return null;
  const [letterhead] = await db
    .select(getRecordColumns("letterhead"))
    .from(letterheads)
    .where(eq(letterheads.id, id));
  return letterhead ?? null;
}

export const imagesById: Query<{ readonly ids: ReadonlyArray<ImageId> }, ReadonlyArray<Image>> = {
  reads: ["image"],
  run: (db, { ids }) =>
    db
      .select(getRecordColumns("image"))
      .from(images)
      .where(inArray(images.id, [...ids])),
};

/** The quotes, invoices and credit notes that a change of the settings leaves as they are. */
export const frozenDocumentCount: Query<null, number> = {
  reads: ["quote", "invoice", "creditNote"],
  run: async (db) => {
    let count = 0;
    for (const table of [quotes, invoices, creditNotes]) count += await db.$count(table, IS_FROZEN);
    return count;
  },
};

/** The document languages of the clients who have a document that left draft. Null stands for the app's. */
export const issuedLanguages: Query<null, ReadonlyArray<Language | null>> = {
  reads: ["client", "job", "quote", "invoice"],
  run: async (db) => {
    const rows = await db.values<[Language | null]>(sql`
      select distinct document_language from clients where id in (
        select client_id from invoices where status <> 'draft'
        union select client_id from jobs join quotes on job_id = jobs.id where quotes.status <> 'draft' or revision > 1
      )`);
    return rows.flat();
  },
};
