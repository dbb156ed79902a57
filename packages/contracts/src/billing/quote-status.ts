import { addDays, type Day } from "../days";
import type { Quote, QuoteStatus } from "./records";
import { totalsOf, type Priced } from "./totals";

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
  totalsOf(before).total === totalsOf(revised).total ? before.status : "draft";
