import { NOT_FROZEN } from "@panetally/contracts/billing/frozen-details";
import {
  QuoteInput,
  QuoteRef,
  QuoteSignatureInput,
  QuoteStatusInput,
} from "@panetally/contracts/billing/inputs";
import { isIssued } from "@panetally/contracts/billing/invoice-status";
import { redateQuote } from "@panetally/contracts/billing/issue-date";
import { chooseOptions, hasSameInvoicePricing } from "@panetally/contracts/billing/quote-pricing";
import { getRevisionStatus, isNewRevision } from "@panetally/contracts/billing/quote-revisions";
import { isActiveQuote } from "@panetally/contracts/billing/quote-status";
import type { Quote } from "@panetally/contracts/billing/records";
import type { JobId, LineId, QuoteId, QuoteRevisionId } from "@panetally/contracts/ids";
import { getTax, getTaxFields } from "@panetally/contracts/tax/rates";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";
import * as Equal from "effect/Equal";
import * as Struct from "effect/Struct";

import { getRecordOrFail, service, type Action, type Service } from "../action";
import { newId, today } from "../environment";
import { syncOpenings } from "../openings/sync-quote";
import { listQuotePhotos, releasePhotoFiles, resolveChosenPhotos } from "../photos/document-photos";
import { freezeQuoteDetails } from "./freeze-details";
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

/** Keeps `stored` as an earlier revision, with its signature, and returns the fields that start the next. */
const archiveRevision = Effect.fnUntraced(function* (transaction: Transaction, stored: Quote) {
  const content = Struct.omit(stored, ["id", "jobId", "number"]);
  yield* transaction.save("quoteRevision", [
    { id: yield* newId<QuoteRevisionId>(), quoteId: stored.id, number: stored.number, content },
  ]);
  return { revision: stored.revision + 1, signature: null };
});

const FIRST_REVISION = { ...NOT_FROZEN, status: "draft", revision: 1, signature: null } as const;

/** A quote that is not a draft is frozen, unless it already is. */
const storeQuote = Effect.fnUntraced(function* (
  transaction: Transaction,
  edited: Quote,
  stored: Quote | null,
  removedOpeningIds?: ReadonlyArray<string>,
) {
  yield* requireLines(edited);
  const changed = { ...edited, lines: yield* syncOpenings(transaction, edited, removedOpeningIds) };
  const needsCopy = changed.status !== "draft" && changed.letterheadId === null;
  const quote = needsCopy
    ? { ...changed, ...(yield* freezeQuoteDetails(transaction, changed.jobId)) }
    : changed;
  yield* transaction.save("quote", [quote]);
  yield* propagateQuoteChange(transaction, quote.jobId, stored, quote);
  return quote;
});

/** Writes the job's quote, or revises the one that it has. */
export const saveQuote: Service<QuoteInput, Quote> = service(
  QuoteInput,
  function* (input, transaction) {
    const { jobId } = input;
    const { clientId } = yield* getRecordOrFail(transaction, "job", jobId);
    const stored = yield* findQuote(transaction, jobId);
    const storedPhotos = stored?.photos ?? [];
    const edited = {
      ...input,
      ...getTaxFields(getTax(input)),
      photos: yield* resolveChosenPhotos(transaction, jobId, input.photos, storedPhotos),
    };
    const isRevised = stored !== null && isNewRevision(stored, edited);
    const isForOtherClient = isRevised && stored.issuedJob?.clientId !== clientId;
    const changed: Quote = {
      ...(stored ?? FIRST_REVISION),
      ...Struct.omit(edited, ["takesCurrentDetails", "removedOpeningIds"]),
      ...(isRevised && {
        ...(yield* archiveRevision(transaction, stored)),
        status: getRevisionStatus(stored, edited),
      }),
      ...((input.takesCurrentDetails || isForOtherClient) && NOT_FROZEN),
      id: stored?.id ?? (yield* newId<QuoteId>()),
      number: stored?.number ?? (yield* takeNumber(transaction, "quote")),
      lines: yield* withLineIds(input.lines),
    };
    const quote = yield* storeQuote(transaction, changed, stored, input.removedOpeningIds);
    yield* releasePhotoFiles(transaction, { jobId }, storedPhotos);
    return quote;
  },
);

/** Choosing options makes no revision, unless it would change a page that the client has signed. */
const applyOptions = Effect.fnUntraced(function* (
  transaction: Transaction,
  stored: Quote,
  chosenLineIds: ReadonlyArray<LineId> | undefined,
) {
  const lines =
    chosenLineIds === undefined ? stored.lines : chooseOptions(stored.lines, chosenLineIds);
  const isSignedPageChanged = stored.signature !== null && !Equal.equals(lines, stored.lines);
  return {
    ...stored,
    ...(isSignedPageChanged && (yield* archiveRevision(transaction, stored))),
    lines,
  };
});

/** Any answer can follow any other: clients say yes on site, and they change their minds. */
export const setQuoteStatus: Service<QuoteStatusInput, Quote> = service(
  QuoteStatusInput,
  function* ({ id, status, chosenLineIds }, transaction) {
    const stored = yield* getRecordOrFail(transaction, "quote", id);
    const quote = yield* applyOptions(transaction, stored, chosenLineIds);
    return yield* storeQuote(
      transaction,
      { ...(status === "sent" ? redateQuote(quote, yield* today) : quote), status },
      stored,
    );
  },
);

/** Accepts the quote. A second signature starts a revision, so that the first is kept. */
export const signQuote: Service<QuoteSignatureInput, Quote> = service(
  QuoteSignatureInput,
  function* ({ id, chosenLineIds, signature }, transaction) {
    const stored = yield* getRecordOrFail(transaction, "quote", id);
    const day = yield* today;
    const signed: Quote = {
      ...redateQuote(stored, day),
      ...(stored.signature !== null && (yield* archiveRevision(transaction, stored))),
      status: "accepted",
      lines: chooseOptions(stored.lines, chosenLineIds),
      signature: { ...signature, day },
    };
    return yield* storeQuote(transaction, signed, stored);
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
  const photos = yield* listQuotePhotos(transaction, quote.jobId);
  yield* removeQuote(transaction, id);
  yield* syncOpenings(transaction, { jobId: quote.jobId, lines: [] });
  yield* releasePhotoFiles(transaction, { jobId: quote.jobId }, photos);
  yield* propagateQuoteChange(transaction, quote.jobId, quote, null);
});
