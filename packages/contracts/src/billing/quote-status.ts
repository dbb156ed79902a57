import { addDays, type Day } from "../days";
import type { Quote, QuoteStatus } from "./records";
import { calculateTotals, type Priced } from "./totals";

const VALID_DAYS = 30;

export const validUntilFor = (issueDate: Day): Day => addDays(issueDate, VALID_DAYS);

export type ShownQuoteStatus = QuoteStatus | "expired";

/** Expiry is only shown: the quote stays sent, and can still be accepted. */
export const shownQuoteStatus = (
  { status, validUntil }: Pick<Quote, "status" | "validUntil">,
  today: Day,
): ShownQuoteStatus => (status === "sent" && validUntil < today ? "expired" : status);

/** The client has not seen a new total, so it makes the quote a draft again. */
export const statusAfterRevision = (before: Quote, revised: Priced): QuoteStatus =>
  calculateTotals(before).total === calculateTotals(revised).total ? before.status : "draft";

/** A quote that ran out without being accepted is offered afresh when it is revised. */
export const offeredQuoteDates = (
  quote: Quote | null,
  today: Day,
): Pick<Quote, "issueDate" | "validUntil"> =>
  quote === null || (quote.status !== "accepted" && quote.validUntil < today)
    ? { issueDate: today, validUntil: validUntilFor(today) }
    : quote;
