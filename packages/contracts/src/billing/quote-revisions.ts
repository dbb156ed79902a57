import * as Equal from "effect/Equal";
import * as Struct from "effect/Struct";

import type { QuoteInput } from "./inputs";
import { getPricing } from "./quote-pricing";
import type { Quote, QuoteStatus } from "./records";
import { calculateTotals } from "./totals";

const getPrintedContent = (quote: QuoteInput) => ({
  ...getPricing(quote),
  ...Struct.pick(quote, ["issueDate", "validUntil", "note", "workDate", "reference", "photos"]),
  extraFields: quote.extraFields.filter(({ value }) => value !== null),
});

/** Revising a declined quote offers it again, even unchanged. */
export const isNewRevision = (stored: Quote, edited: QuoteInput): boolean =>
  stored.status === "declined" ||
  (stored.status !== "draft" &&
    (edited.takesCurrentDetails === true ||
      !Equal.equals(getPrintedContent(stored), getPrintedContent(edited))));

/** An acceptance holds as long as the total does. */
export const getRevisionStatus = (stored: Quote, edited: QuoteInput): QuoteStatus =>
  stored.status === "accepted" && calculateTotals(stored).total === calculateTotals(edited).total
    ? "accepted"
    : "draft";
