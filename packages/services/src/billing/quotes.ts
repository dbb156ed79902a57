import { QuoteInput, QuoteRef, QuoteStatusInput } from "@panetally/contracts/billing/inputs";
import { statusAfterRevision } from "@panetally/contracts/billing/quote-status";
import type { Quote } from "@panetally/contracts/billing/records";
import type { QuoteId } from "@panetally/contracts/ids";

import { getRecordOrFail, service, type Service } from "../action";
import { newId } from "../environment";
import { requireLines, withLineIds } from "./lines";
import { takeNumber } from "./take-number";

/** Writes the job's quote, or revises the one that it has. */
export const saveQuote: Service<QuoteInput, Quote> = service(
  QuoteInput,
  function* (input, transaction) {
    yield* getRecordOrFail(transaction, "job", input.jobId);
    const [before] = yield* transaction.list("quote", { jobId: input.jobId });
    const quote: Quote = {
      ...input,
      id: before?.id ?? (yield* newId<QuoteId>()),
      number: before?.number ?? (yield* takeNumber(transaction, "quote")),
      status: before === undefined ? "draft" : statusAfterRevision(before, input),
      lines: yield* withLineIds(input.lines),
    };
    yield* requireLines(quote);
    yield* transaction.save("quote", [quote]);
    return quote;
  },
);

/** Any answer can follow any other: clients say yes on site, and they change their minds. */
export const setQuoteStatus: Service<QuoteStatusInput, Quote> = service(
  QuoteStatusInput,
  function* ({ id, status }, transaction) {
    const quote = { ...(yield* getRecordOrFail(transaction, "quote", id)), status };
    yield* requireLines(quote);
    yield* transaction.save("quote", [quote]);
    return quote;
  },
);

export const deleteQuote: Service<QuoteRef> = service(QuoteRef, function* ({ id }, transaction) {
  yield* getRecordOrFail(transaction, "quote", id);
  yield* transaction.delete("quote", { id });
});
