import type { Product } from "@panetally/contracts/products/records";
import { getNameKey } from "@panetally/contracts/search";
import { products } from "@panetally/db/tables/products";
import { and, eq, not, sql, type SQL } from "drizzle-orm";

import type { PagedQuery, Query } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { contains, everyWord, hasId, removeSpaces } from "./fragments";

const matchSearch = (search: string | undefined): SQL | undefined =>
  everyWord(search, (word) => contains(products.searchText, word));

/** By name. A search also looks in the code. */
export const productList: PagedQuery<{ readonly search?: string }, Product> = {
  reads: ["product"],
  run: (db, { search, limit, offset }) =>
    db
      .select(getRecordColumns("product"))
      .from(products)
      .where(matchSearch(search))
      .orderBy(products.sortText, products.seq)
      .limit(limit)
      .offset(offset),
};

// `searchText` has the name on its first line, and the code on a second.
const FOLDED_NAME = sql`substr(${products.searchText}, 1, instr(${products.searchText} || char(10), char(10)) - 1)`;

/** A product whose name differs from `name` by no more than case, accents and spaces. */
export const productWithName: Query<
  { readonly name: string; readonly excludedId: string },
  Product | null
> = {
  reads: ["product"],
  run: async (db, { name, excludedId }) => {
    const [product] = await db
      .select(getRecordColumns("product"))
      .from(products)
      .where(
        and(eq(removeSpaces(FOLDED_NAME), getNameKey(name)), not(hasId(products.id, excludedId))),
      )
      .limit(1);
    return product ?? null;
  },
};
