import { UNPAID_STATUSES } from "@panetally/contracts/billing/invoice-status";
import type { Month } from "@panetally/contracts/days";
import { invoices, IS_NO_PAID_DEPOSIT } from "@panetally/db/tables/billing";
import { clients } from "@panetally/db/tables/clients";
import { jobs } from "@panetally/db/tables/jobs";
import { and, eq, inArray, or, sql, type SQL } from "drizzle-orm";

import { contains, everyWord, inMonth } from "./fragments";

export const IS_PAID: SQL = eq(invoices.status, "paid");
export const IS_OWED: SQL = inArray(invoices.status, UNPAID_STATUSES);

export const paidIn = (month: Month): SQL | undefined =>
  and(IS_PAID, inMonth(invoices.paidAt, month));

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

/**
 * The ids of the jobs whose next step is to create an invoice. With the order, and a limit so that
 * it is kept in a subquery, SQLite merges two covering indexes instead of seeking once for each job.
 */
export const NOT_INVOICED_IDS: SQL = sql`(
  select ${jobs.id} from ${jobs} where ${eq(jobs.status, "completed")}
  except
  select ${invoices.jobId} from ${invoices} where ${IS_NO_PAID_DEPOSIT}
  order by 1 limit -1
)`;
