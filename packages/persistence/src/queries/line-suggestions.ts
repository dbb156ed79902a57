import type { Line } from "@panetally/contracts/billing/records";
import { desc, eq, inArray } from "drizzle-orm";

import type { Query, Sql } from "../query";
import { DOCUMENT_TABLES, type DocumentTables } from "../sqlite/tables";
import { contains, everyWord } from "./fragments";

const SUGGESTIONS = 3;

// The scan runs from the newest line and stops here, so a common word costs the same in any year.
// A rare one is still found, however old.
const MATCHES_READ = 200;

export type LineSuggestion = Pick<Line, "description" | "unit" | "unitPrice">;

const latestMatches = (db: Sql, { heads, lines }: DocumentTables, search: string) => {
  const latest = db
    .select({ seq: lines.seq })
    .from(lines)
    .where(everyWord(search, (word) => contains(lines.searchText, word)))
    .orderBy(desc(lines.seq))
    .limit(MATCHES_READ);
  return db
    .select({
      line: { description: lines.description, unit: lines.unit, unitPrice: lines.unitPrice },
      folded: lines.searchText,
      day: heads.issueDate,
    })
    .from(lines)
    .innerJoin(heads, eq(heads.id, lines.documentId))
    .where(inArray(lines.seq, latest))
    .orderBy(desc(lines.seq));
};

/** Earlier descriptions that match, each once, with its last unit and price. Latest first. */
export const lineSuggestions: Query<{ readonly search: string }, ReadonlyArray<LineSuggestion>> = {
  reads: ["quote", "invoice"],
  run: async (db, { search }) => {
    const matches = [];
    for (const tables of Object.values(DOCUMENT_TABLES))
      matches.push(...(await latestMatches(db, tables, search)));
    matches.sort((one, other) => Number(one.day < other.day) - Number(one.day > other.day));

    const latest = new Map<string, LineSuggestion>();
    for (const { folded, line } of matches) if (!latest.has(folded)) latest.set(folded, line);
    return [...latest.values()].slice(0, SUGGESTIONS);
  },
};
