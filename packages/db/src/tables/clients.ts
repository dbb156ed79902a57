import type { ClientId } from "@panetally/contracts/ids";
import type { Language } from "@panetally/contracts/languages";
import { index, integer, snakeCase, text } from "drizzle-orm/sqlite-core";

import { identity } from "../columns";

export const clients = snakeCase.table(
  "clients",
  {
    ...identity<ClientId>(),
    name: text().notNull(),
    /** The name, with its numbers in numeric order. */
    sortText: text().notNull(),
    /** The name and the address, by which its jobs and documents are found too. */
    searchText: text().notNull(),
    phoneDigits: text().notNull(),
    phone: text(),
    email: text(),
    taxNumber: text(),
    documentLanguage: text().$type<Language>(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    address: text(),
    notes: text(),
    /** The phone and the email. */
    contactText: text().notNull().default(""),
    isCompany: integer({ mode: "boolean" }),
  },
  (client) => [
    index("clients_by_name").on(
      client.sortText,
      client.id,
      client.searchText,
      client.contactText,
      client.phoneDigits,
    ),
  ],
);
