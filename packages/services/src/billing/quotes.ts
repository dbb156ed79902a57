import { QuoteInput, QuoteRef, QuoteStatusInput } from "@panetally/contracts/billing/inputs";
import { isIssued } from "@panetally/contracts/billing/invoice-status";
import { redateQuote } from "@panetally/contracts/billing/issue-date";
import { chooseOptions, hasSameInvoicePricing } from "@panetally/contracts/billing/quote-pricing";
import { getRevisionStatus, isNewRevision } from "@panetally/contracts/billing/quote-revisions";
import { isActiveQuote } from "@panetally/contracts/billing/quote-status";
import type { Quote } from "@panetally/contracts/billing/records";
import type { JobId, QuoteId, QuoteRevisionId } from "@panetally/contracts/ids";
import { getTax, getTaxFields } from "@panetally/contracts/tax/rates";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";
import * as Struct from "effect/Struct";

import { getRecordOrFail, service, type Action, type Service } from "../action";
import { newId, today } from "../environment";
import { findQuote } from "./invoice-context";
import { refreshBillingState } from "./job-billing";
import { requireLines, withLineIds } from "./lines";
import { takeNumber } from "./take-number";

/** Tells the job and its draft final invoice that the quote went from `previous` to `current`. */
const propagateQuoteChange = Effect.fnUntraced(function* (
  transaction: Transaction,
  jobId: JobId,
  previous: Quote | null,
  current: Quote | null,
) {
  for (const draft of yield* transaction.list("invoice", { jobId, isFinal: true })) {
    if (isIssued(draft)) continue;
    const isQuoteChanged =
      isActiveQuote(current) &&
      !hasSameInvoicePricing(current, draft) &&
      (draft.isQuoteChanged ||
        !isActiveQuote(previous) ||
        !hasSameInvoicePricing(current, previous));
    if (isQuoteChanged !== draft.isQuoteChanged)
      yield* transaction.save("invoice", [{ ...draft, isQuoteChanged }]);
  }
  yield* refreshBillingState(transaction, jobId);
});

/** Keeps `stored` as an earlier revision if `edited` makes a new one. */
const advanceRevision = Effect.fnUntraced(function* (
  transaction: Transaction,
  stored: Quote,
  edited: QuoteInput,
) {
  if (!isNewRevision(stored, edited)) return { status: stored.status, revision: stored.revision };
  const content = Struct.omit(stored, ["id", "jobId", "number"]);
  yield* transaction.save("quoteRevision", [
    { id: yield* newId<QuoteRevisionId>(), quoteId: stored.id, number: stored.number, content },
  ]);
  return { status: getRevisionStatus(stored, edited), revision: stored.revision + 1 };
});

const FIRST_REVISION = { status: "draft", revision: 1 } as const;

/** Writes the job's quote, or revises the one that it has. */
export const saveQuote: Service<QuoteInput, Quote> = service(
  QuoteInput,
  function* (input, transaction) {
    yield* getRecordOrFail(transaction, "job", input.jobId);
    const stored = yield* findQuote(transaction, input.jobId);
    const edited = { ...input, ...getTaxFields(getTax(input)) };
    const quote: Quote = {
      ...edited,
      ...(stored === null ? FIRST_REVISION : yield* advanceRevision(transaction, stored, edited)),
      id: stored?.id ?? (yield* newId<QuoteId>()),
      number: stored?.number ?? (yield* takeNumber(transaction, "quote")),
      lines: yield* withLineIds(input.lines),
    };
    yield* requireLines(quote);
    yield* transaction.save("quote", [quote]);
    yield* propagateQuoteChange(transaction, quote.jobId, stored, quote);
    return quote;
  },
);

/** Any answer can follow any other: clients say yes on site, and they change their minds. */
export const setQuoteStatus: Service<QuoteStatusInput, Quote> = service(
  QuoteStatusInput,
  function* ({ id, status, chosenLineIds }, transaction) {
    const stored = yield* getRecordOrFail(transaction, "quote", id);
    const quote = {
      ...(status === "sent" ? redateQuote(stored, yield* today) : stored),
      status,
      lines:
        chosenLineIds === undefined ? stored.lines : chooseOptions(stored.lines, chosenLineIds),
    };
    yield* requireLines(quote);
    yield* transaction.save("quote", [quote]);
    yield* propagateQuoteChange(transaction, quote.jobId, stored, quote);
    return quote;
  },
);

/** Fails as marking `quote` sent would. Run it before a draft's PDF is shared. */
export const checkQuoteSendable: Service<Quote> = (quote) =>
  requireLines({ ...quote, status: "sent" });

export const keepQuoteDate: Service<QuoteRef> = service(QuoteRef, function* ({ id }, transaction) {
  const quote = yield* getRecordOrFail(transaction, "quote", id);
  yield* transaction.save("quote", [{ ...quote, isIssueDateFixed: true }]);
});

/** Deletes the quote `id` with its earlier revisions. */
export const removeQuote = (transaction: Transaction, id: QuoteId): Action =>
  Effect.andThen(
    transaction.delete("quoteRevision", { quoteId: id }),
    transaction.delete("quote", { id }),
  );

export const deleteQuote: Service<QuoteRef> = service(QuoteRef, function* ({ id }, transaction) {
  const quote = yield* getRecordOrFail(transaction, "quote", id);
  yield* removeQuote(transaction, id);
  yield* propagateQuoteChange(transaction, quote.jobId, quote, null);
});
