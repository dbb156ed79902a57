import { addDays, type Day } from "../days";
import type { Quote, QuoteStatus } from "./records";

const VALID_DAYS = 30;

export const validUntilFor = (issueDate: Day): Day => addDays(issueDate, VALID_DAYS);

export type ShownQuoteStatus = QuoteStatus | "expired";

export const isPastValidity = ({ validUntil }: Pick<Quote, "validUntil">, today: Day): boolean =>
  validUntil < today;

/** Expiry is only shown: the quote stays sent, and can still be accepted. */
export const shownQuoteStatus = (
  quote: Pick<Quote, "status" | "validUntil">,
  today: Day,
): ShownQuoteStatus =>
  quote.status === "sent" && isPastValidity(quote, today) ? "expired" : quote.status;

/** A declined quote fills no invoice and awaits none. */
export const isActiveQuote = <Value extends Pick<Quote, "status">>(
  quote: Value | null,
): quote is Value => quote !== null && quote.status !== "declined";

/** A quote that ran out without being accepted is offered afresh when it is revised. */
export const offeredQuoteDates = (
  quote: Quote | null,
  today: Day,
): Pick<Quote, "issueDate" | "validUntil"> =>
  quote === null || (quote.status !== "accepted" && isPastValidity(quote, today))
    ? { issueDate: today, validUntil: validUntilFor(today) }
    : quote;

/** The statuses of a quote that has gone out: won, lost and not answered. */
export const QUOTE_RESULTS = ["accepted", "declined", "sent"] as const;
export type QuoteResult = (typeof QUOTE_RESULTS)[number];
