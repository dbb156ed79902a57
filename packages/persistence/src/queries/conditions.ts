import { UNPAID_STATUSES } from "@panetally/contracts/billing/invoice-status";
import type { Month } from "@panetally/contracts/days";
import { invoices } from "@panetally/db/tables/billing";
import { clients } from "@panetally/db/tables/clients";
import type { jobs } from "@panetally/db/tables/jobs";
import { payments } from "@panetally/db/tables/payments";
import { eq, inArray, ne, or, sql, type SQL } from "drizzle-orm";

import { contains, everyWord, inMonth } from "./fragments";

export const IS_OWED: SQL = inArray(invoices.status, UNPAID_STATUSES);

export const IS_ISSUED: SQL = ne(invoices.status, "draft");

export const paidIn = (month: Month): SQL => inMonth(payments.paidAt, month);

/** Unlike a join, this is looked up only for the rows of the page, not for those passed over. */
export const clientNameOf = (table: typeof jobs | typeof invoices): SQL<string> =>
  sql`(select ${clients.name} from ${clients} where ${eq(clients.id, table.clientId)})`;

/** Each word is in the row's own text or in its client's name. */
export const foundWithClient = (
  table: typeof jobs | typeof invoices,
  search: string | undefined,
): SQL | undefined =>
  everyWord(search, (word) =>
    or(
      contains(table.searchText, word),
      sql`${table.clientId} in (select ${clients.id} from ${clients} where ${contains(clients.sortText, word)})`,
    ),
  );
