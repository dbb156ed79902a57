import type { Client } from "@panetally/contracts/clients/records";
import type { Money } from "@panetally/contracts/numbers";
import { bareDigits, looksLikePhone } from "@panetally/contracts/search";
import { invoices, IS_OVERPAID } from "@panetally/db/tables/billing";
import { clients } from "@panetally/db/tables/clients";
import { jobs } from "@panetally/db/tables/jobs";
import { and, or, sql } from "drizzle-orm";

import type { PagedQuery, Query } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { IS_OWED } from "./conditions";
import { contains, everyWord, exactSumIn, hasId } from "./fragments";

const isFound = (word: string) =>
  or(
    contains(clients.searchText, word),
    looksLikePhone(word) ? contains(clients.phoneDigits, bareDigits(word)) : undefined,
  );

/** By name. A row is the whole client, since a picker's caller needs its address and language. */
export const clientList: PagedQuery<{ readonly search?: string }, Client> = {
  reads: ["client"],
  run: (db, { search, limit, offset }) =>
    db
      .select(getRecordColumns("client"))
      .from(clients)
      .where(everyWord(search, isFound))
      .orderBy(clients.sortText, clients.id)
      .limit(limit)
      .offset(offset),
};

export type ClientDetail = {
  readonly client: Client;
  readonly revenue: Money;
  readonly owed: Money;
  readonly toRefund: Money;
  readonly jobCount: number;
  readonly invoiceCount: number;
};

export const clientDetail: Query<{ readonly id: string }, ClientDetail | null> = {
  reads: ["client", "job", "invoice"],
  run: async (db, { id }) => {
    const billed = hasId(invoices.clientId, id);
    const [detail] = await db
      .select({
        client: getRecordColumns("client"),
        revenue: exactSumIn(invoices, invoices.paidAmount, billed),
        owed: exactSumIn(invoices, invoices.balance, and(billed, IS_OWED)),
        toRefund: exactSumIn(invoices, sql`-${invoices.balance}`, and(billed, IS_OVERPAID)),
        jobCount: db.$count(jobs, hasId(jobs.clientId, id)),
        invoiceCount: db.$count(invoices, billed),
      })
      .from(clients)
      .where(hasId(clients.id, id));
    return detail ?? null;
  },
};
