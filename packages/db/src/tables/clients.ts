import type { ClientId } from "@panetally/contracts/ids";
import type { Language } from "@panetally/contracts/languages";
import { index, snakeCase, text } from "drizzle-orm/sqlite-core";

import { identity } from "../columns";

export const clients = snakeCase.table(
  "clients",
  {
    ...identity<ClientId>(),
    name: text().notNull(),
    /** The folded name. */
    sortText: text().notNull(),
    /** The folded name, phone and email. */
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
  },
  (client) => [
    index("clients_by_name").on(client.sortText, client.id, client.searchText, client.phoneDigits),
  ],
);
