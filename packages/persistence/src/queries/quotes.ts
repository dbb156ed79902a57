import type { Quote, QuoteRevision, QuoteStatus } from "@panetally/contracts/billing/records";
import type { Money } from "@panetally/contracts/numbers";
import { quoteRevisions, quotes } from "@panetally/db/tables/billing";
import { jobs } from "@panetally/db/tables/jobs";
import { and, desc, eq, inArray, or } from "drizzle-orm";

import type { PagedQuery, Query } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { matchJobWord, selectClientName } from "./conditions";
import { contains, everyWord, exactSum, filterBy, hasId, onlyRow } from "./fragments";

export type QuoteRow = Pick<
  Quote,
  "id" | "jobId" | "number" | "revision" | "status" | "issueDate" | "validUntil"
> & {
  readonly total: Money;
  readonly jobTitle: string;
  readonly clientName: string;
};

type QuoteFilter = { readonly search?: string; readonly status?: QuoteStatus | null };

/** Newest first. Each searched word is in the number, or finds the job. */
export const quoteList: PagedQuery<QuoteFilter, QuoteRow> = {
  reads: ["quote", "job", "client"],
  run: (db, { search, status, limit, offset }) => {
    const { id, jobId, number, revision, issueDate, validUntil, total } = quotes;
    const matchWord = (word: string) =>
      or(
        contains(quotes.searchText, word),
        inArray(jobId, db.select({ id: jobs.id }).from(jobs).where(matchJobWord(word))),
      );
    return db
      .select({
        id,
        jobId,
        number,
        revision,
        issueDate,
        validUntil,
        total,
        status: quotes.status,
        jobTitle: jobs.title,
        clientName: selectClientName(jobs),
      })
      .from(quotes)
      .innerJoin(jobs, eq(jobs.id, jobId))
      .where(and(filterBy(quotes.status, status), everyWord(search, matchWord)))
      .orderBy(desc(issueDate), desc(quotes.seq))
      .limit(limit)
      .offset(offset);
  },
};

/** The total of the quotes that are sent and not yet answered. */
export const unansweredQuotesTotal: Query<null, Money> = {
  reads: ["quote"],
  run: async (db) => {
    const sum = db.select({ total: exactSum(quotes.total) }).from(quotes);
    return (await onlyRow(sum.where(eq(quotes.status, "sent")))).total;
  },
};

/** Latest first. */
export const earlierRevisions: Query<{ readonly quoteId: string }, ReadonlyArray<QuoteRevision>> = {
  reads: ["quoteRevision"],
  run: (db, { quoteId }) =>
    db
      .select(getRecordColumns("quoteRevision"))
      .from(quoteRevisions)
      .where(hasId(quoteRevisions.quoteId, quoteId))
      .orderBy(desc(quoteRevisions.seq)),
};
