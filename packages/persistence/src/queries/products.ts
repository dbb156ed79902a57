import type { MaterialId } from "@panetally/contracts/ids";
import type { Product } from "@panetally/contracts/products/records";
import { getNameKey } from "@panetally/contracts/search";
import type { Material } from "@panetally/contracts/stock/records";
import { materials } from "@panetally/db/tables/materials";
import { openings } from "@panetally/db/tables/openings";
import { products } from "@panetally/db/tables/products";
import { and, eq, inArray, not, sql, type SQL } from "drizzle-orm";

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

export type ProductDetail = { readonly product: Product; readonly openingCount: number };

export const productDetail: Query<{ readonly id: string }, ProductDetail | null> = {
  reads: ["product", "opening"],
  run: async (db, { id }) => {
    const [product] = await db
      .select(getRecordColumns("product"))
      .from(products)
      .where(hasId(products.id, id));
    if (product === undefined) return null;
    return { product, openingCount: await db.$count(openings, hasId(openings.productId, id)) };
  },
};

export type ProductPrice = Pick<Product, "id" | "name" | "unitPrice">;

/** Every product that `productList` has for `search`. */
export const productPrices: Query<{ readonly search: string }, ReadonlyArray<ProductPrice>> = {
  reads: ["product"],
  run: (db, { search }) =>
    db
      .select({ id: products.id, name: products.name, unitPrice: products.unitPrice })
      .from(products)
      .where(matchSearch(search))
      .orderBy(products.sortText, products.seq),
};

export const recipeMaterials: Query<
  { readonly ids: ReadonlyArray<MaterialId> },
  ReadonlyArray<Material>
> = {
  reads: ["material"],
  run: (db, { ids }) =>
    db
      .select(getRecordColumns("material"))
      .from(materials)
      .where(inArray(materials.id, [...ids])),
};
