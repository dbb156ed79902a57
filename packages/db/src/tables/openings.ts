import type { JobId, OpeningId, ProductId } from "@panetally/contracts/ids";
import type { OpeningStyle } from "@panetally/contracts/openings/styles";
import type { Measure } from "@panetally/contracts/stock/records";
import { sql } from "drizzle-orm";
import { check, index, integer, snakeCase, text } from "drizzle-orm/sqlite-core";

import { createFlagColumn, identity } from "../columns";
import { jobs } from "./jobs";
import { products } from "./products";

export const openings = snakeCase.table(
  "openings",
  {
    ...identity<OpeningId>(),
    jobId: text()
      .$type<JobId>()
      .notNull()
      .references(() => jobs.id),
    label: text(),
    measure: text().$type<Measure>().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    pieces: integer().notNull(),
    style: text().$type<OpeningStyle>().notNull(),
    productId: text()
      .$type<ProductId>()
      .references(() => products.id),
    note: text(),
    isLeftOut: createFlagColumn(),
  },
  (opening) => [
    index("openings_by_job").on(opening.jobId),
    index("openings_by_product").on(opening.productId),
    check(
      "opening_figures",
      sql`${opening.width} > 0 and ${opening.height} > 0 and ${opening.pieces} > 0`,
    ),
  ],
);
