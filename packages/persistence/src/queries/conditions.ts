import { UNPAID_STATUSES } from "@panetally/contracts/billing/invoice-status";
import type { Month } from "@panetally/contracts/days";
import { invoices } from "@panetally/db/tables/billing";
import { clients } from "@panetally/db/tables/clients";
import { jobs } from "@panetally/db/tables/jobs";
import { payments } from "@panetally/db/tables/payments";
import { eq, inArray, ne, or, sql, type SQL } from "drizzle-orm";

import { contains, inMonth } from "./fragments";

export const IS_OWED: SQL = inArray(invoices.status, UNPAID_STATUSES);

export const IS_ISSUED: SQL = ne(invoices.status, "draft");

export const paidIn = (month: Month): SQL => inMonth(payments.paidAt, month);

/** Unlike a join, this is looked up only for the rows of the page, not for those passed over. */
export const selectClientName = (table: typeof jobs | typeof invoices): SQL<string> =>
  sql`(select ${clients.name} from ${clients} where ${eq(clients.id, table.clientId)})`;

/** `word` is in the name or the address of the row's client. */
export const matchClientWord = (table: typeof jobs | typeof invoices, word: string): SQL =>
  sql`${table.clientId} in (select ${clients.id} from ${clients} where ${contains(clients.searchText, word)})`;

export const matchJobWord = (word: string): SQL | undefined =>
  or(contains(jobs.searchText, word), matchClientWord(jobs, word));
