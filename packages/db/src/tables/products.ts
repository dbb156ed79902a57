import type { ProductId } from "@panetally/contracts/ids";
import type { OpeningStyle } from "@panetally/contracts/openings/styles";
import type { Product } from "@panetally/contracts/products/records";
import type { Measure } from "@panetally/contracts/stock/records";
import type { Tax } from "@panetally/contracts/tax/records";
import { check, index, integer, snakeCase, text } from "drizzle-orm/sqlite-core";

import { identity, notNegative } from "../columns";

export const products = snakeCase.table(
  "products",
  {
    ...identity<ProductId>(),
    name: text().notNull(),
    searchText: text().notNull(),
    sortText: text().notNull(),
    code: text(),
    unit: text().notNull(),
    unitPrice: integer().notNull(),
    taxParts: text({ mode: "json" }).$type<Tax>(),
    unitCost: integer(),
    measure: text().$type<Measure>().notNull(),
    step: integer(),
    minimum: integer().notNull(),
    style: text().$type<OpeningStyle>(),
    recipe: text({ mode: "json" }).$type<Product["recipe"]>().notNull(),
  },
  (product) => [
    index("products_by_name").on(product.sortText, product.seq, product.searchText),
    check("product_figures", notNegative(product.unitPrice, product.minimum)),
  ],
);
