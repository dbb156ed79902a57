import type { Client } from "@panetally/contracts/clients/records";
import type { Money } from "@panetally/contracts/numbers";
import { getNationalDigits } from "@panetally/contracts/phone-numbers";
import { bareDigits, getNameKey, looksLikePhone } from "@panetally/contracts/search";
import { invoices, IS_OVERPAID } from "@panetally/db/tables/billing";
import { clients } from "@panetally/db/tables/clients";
import { jobs } from "@panetally/db/tables/jobs";
import { and, or, sql, type SQL } from "drizzle-orm";

import type { PagedQuery, Query } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { IS_OWED } from "./conditions";
import { contains, everyWord, exactSumIn, hasId, removeSpaces } from "./fragments";

/** `region` is the one in which a searched number is dialled. */
type ClientFilter = { readonly search?: string; readonly region?: string | null };

/** Finds a number whether it was saved or searched with its country code. */
function matchPhone(text: string, region: string | null): SQL | undefined {
  if (!looksLikePhone(text)) return undefined;
  const nationalDigits = getNationalDigits(text, region);
  return or(
    contains(clients.phoneDigits, bareDigits(text)),
    nationalDigits === "" ? undefined : contains(clients.phoneDigits, nationalDigits),
  );
}

function matchSearch({ search = "", region = null }: ClientFilter): SQL | undefined {
  const matchWord = (word: string) =>
    or(
      contains(clients.searchText, word),
      contains(clients.contactText, word),
      looksLikePhone(word) ? contains(clients.phoneDigits, bareDigits(word)) : undefined,
    );
  // A number is often typed in groups, which are one number together.
  const words = search.split(/\s+/);
  const numberText = words.filter(looksLikePhone).join(" ");
  const otherText = words.filter((word) => !looksLikePhone(word)).join(" ");
  return and(
    everyWord(otherText, matchWord),
    or(everyWord(numberText, matchWord), matchPhone(numberText, region)),
  );
}

/** By name. A row is the whole client, since a picker's caller needs its address and language. */
export const clientList: PagedQuery<ClientFilter, Client> = {
  reads: ["client"],
  run: (db, { limit, offset, ...filter }) =>
    db
      .select(getRecordColumns("client"))
      .from(clients)
      .where(matchSearch(filter))
      .orderBy(clients.sortText, clients.id)
      .limit(limit)
      .offset(offset),
};

/** The clients whose name differs from `name` by no more than case, accents, spaces and apostrophes. */
export const clientsWithName: Query<{ readonly name: string }, ReadonlyArray<Client>> = {
  reads: ["client"],
  run: async (db, { name }) => {
    const nameKey = getNameKey(name);
    const candidates = await db
      .select(getRecordColumns("client"))
      .from(clients)
      .where(contains(removeSpaces(clients.searchText), nameKey));
    return candidates.filter((client) => getNameKey(client.name) === nameKey);
  },
};

export type ClientDetail = {
  readonly client: Client;
  readonly revenue: Money;
  readonly owed: Money;
  readonly toRefund: Money;
  /** Accepted, and not yet billed. */
  readonly unbilled: Money;
  readonly jobCount: number;
  readonly invoiceCount: number;
};

export const clientDetail: Query<{ readonly id: string }, ClientDetail | null> = {
  reads: ["client", "job", "quote", "invoice"],
  run: async (db, { id }) => {
    const billed = hasId(invoices.clientId, id);
    const [detail] = await db
      .select({
        client: getRecordColumns("client"),
        revenue: exactSumIn(invoices, invoices.paidAmount, billed),
        owed: exactSumIn(invoices, invoices.balance, and(billed, IS_OWED)),
        toRefund: exactSumIn(invoices, sql`-${invoices.balance}`, and(billed, IS_OVERPAID)),
        unbilled: exactSumIn(jobs, jobs.unbilled, hasId(jobs.clientId, id)),
        jobCount: db.$count(jobs, hasId(jobs.clientId, id)),
        invoiceCount: db.$count(invoices, billed),
      })
      .from(clients)
      .where(hasId(clients.id, id));
    return detail ?? null;
  },
};
