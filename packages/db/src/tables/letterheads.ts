import type { FrozenDetails } from "@panetally/contracts/billing/records";
import type { Letterhead } from "@panetally/contracts/documents/letterhead";
import type { ImageId, LetterheadId } from "@panetally/contracts/ids";
import { sql, type SQL } from "drizzle-orm";
import { integer, snakeCase, text } from "drizzle-orm/sqlite-core";

import { identity } from "../columns";

export const images = snakeCase.table("images", {
  ...identity<ImageId>(),
  base64: text().notNull(),
});

export const letterheads = snakeCase.table("letterheads", {
  ...identity<LetterheadId>(),
  language: text().$type<Letterhead["language"]>().notNull(),
  region: text(),
  dateRegion: text(),
  moneyDecimalMark: text().$type<Letterhead["moneyDecimalMark"]>().notNull(),
  currency: text({ mode: "json" }).$type<Letterhead["currency"]>().notNull(),
  branding: text({ mode: "json" }).$type<Letterhead["branding"]>().notNull(),
  pageOptions: text({ mode: "json" }).$type<Letterhead["pageOptions"]>().notNull(),
  labels: text({ mode: "json" }).$type<Letterhead["labels"]>().notNull(),
});

// oxlint-disable-next-line typescript/explicit-module-boundary-types -- Drizzle infers the columns
export const createFrozenColumns = () => ({
  letterheadId: text()
    .$type<LetterheadId>()
    .references(() => letterheads.id),
  issuedBy: text({ mode: "json" }).$type<FrozenDetails["issuedBy"]>(),
  issuedTo: text({ mode: "json" }).$type<FrozenDetails["issuedTo"]>(),
  isIssuedToCompany: integer({ mode: "boolean" }),
  issuedJob: text({ mode: "json" }).$type<FrozenDetails["issuedJob"]>(),
});

/** For a partial index, which saving a draft does not touch. */
export const IS_FROZEN: SQL = sql`letterhead_id is not null`;
