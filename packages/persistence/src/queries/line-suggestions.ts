import type { Line } from "@panetally/contracts/billing/records";
import type { Product } from "@panetally/contracts/products/records";
import { toSearchText } from "@panetally/contracts/search";
import { convertPrice } from "@panetally/contracts/tax/groups";
import { getTax } from "@panetally/contracts/tax/rates";
import { invoiceLines, invoices, quotes } from "@panetally/db/tables/billing";
import { and, desc, eq, inArray, sql } from "drizzle-orm";

import type { Query, Sql } from "../query";
import { DOCUMENT_TABLES, type DocumentTables } from "../sqlite/tables";
import { contains, everyWord } from "./fragments";
import { productList } from "./products";

const SUGGESTIONS = 3;

// The scan runs from the newest line and stops here, so a common word costs the same in any year.
// A rare one is still found, however old.
const MATCHES_READ = 200;

export type LineSuggestion = Pick<Line, "description" | "code" | "unit" | "unitPrice">;

/**
 * The app writes the lines of a deposit, and in version 1.0.0 wrote a balance line with the quote's number.
 * The line is looked up again by `seq`, so that the outer scan needs only its index.
 */
const IS_USER_WRITTEN = sql`not exists (
  select 1 from ${invoiceLines} as line
  join ${invoices} on ${invoices.id} = line.document_id
  left join ${quotes} on ${eq(quotes.jobId, invoices.jobId)}
  where line.seq = ${invoiceLines.seq}
    and (${invoices.isDeposit} or instr(line.description, ${quotes.number}))
)`;

const latestMatches = (db: Sql, { documents, lines }: DocumentTables, search: string) => {
  const latest = db
    .select({ seq: lines.seq })
    .from(lines)
    .where(
      and(
        everyWord(search, (word) => contains(lines.searchText, word)),
        lines === invoiceLines ? IS_USER_WRITTEN : undefined,
      ),
    )
    .orderBy(desc(lines.seq))
    .limit(MATCHES_READ);
  return db
    .select({
      line: {
        description: lines.description,
        code: lines.code,
        unit: lines.unit,
        unitPrice: lines.unitPrice,
      },
      folded: lines.searchText,
      lineTax: lines.taxParts,
      taxPercent: documents.taxPercent,
      taxParts: documents.taxParts,
      isTaxIncluded: documents.pricesIncludeTax,
      day: documents.issueDate,
    })
    .from(lines)
    .innerJoin(documents, eq(documents.id, lines.documentId))
    .where(inArray(lines.seq, latest))
    .orderBy(desc(lines.seq));
};

type SuggestionRequest = { readonly search: string; readonly pricesIncludeTax?: boolean };

/** Earlier descriptions that match, each once and latest first. Each has its last price, with or without its tax. */
export const lineSuggestions: Query<SuggestionRequest, ReadonlyArray<LineSuggestion>> = {
  reads: ["quote", "invoice"],
  run: async (db, { search, pricesIncludeTax = false }) => {
    const matches = [];
    for (const tables of Object.values(DOCUMENT_TABLES))
      matches.push(...(await latestMatches(db, tables, search)));
    matches.sort((one, other) => Number(one.day < other.day) - Number(one.day > other.day));

    const latest = new Map<string, LineSuggestion>();
    for (const match of matches) {
      if (latest.size === SUGGESTIONS) break;
      if (latest.has(match.folded)) continue;
      const { line, isTaxIncluded } = match;
      const tax = match.lineTax ?? getTax(match);
      latest.set(
        match.folded,
        isTaxIncluded === pricesIncludeTax
          ? line
          : { ...line, unitPrice: convertPrice(line.unitPrice, tax, isTaxIncluded) },
      );
    }
    return [...latest.values()];
  },
};

type EntrySuggestions = {
  readonly products: ReadonlyArray<Product>;
  readonly lines: ReadonlyArray<LineSuggestion>;
};

/** The price list comes first, and an earlier line with a product's name gives way to today's price. */
export const entrySuggestions: Query<SuggestionRequest, EntrySuggestions> = {
  reads: [...lineSuggestions.reads, "product"],
  run: async (db, request) => {
    const products = await productList.run(db, {
      search: request.search,
      limit: SUGGESTIONS,
      offset: 0,
    });
    if (products.length === SUGGESTIONS) return { products, lines: [] };
    const names = new Set(products.map(({ name }) => toSearchText(name)));
    const lines = (await lineSuggestions.run(db, request)).filter(
      ({ description }) => !names.has(toSearchText(description)),
    );
    return { products, lines: lines.slice(0, SUGGESTIONS - products.length) };
  },
};
