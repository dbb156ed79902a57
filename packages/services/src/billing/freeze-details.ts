import { copyBusiness, copyJob, copyRecipient } from "@panetally/contracts/billing/frozen-details";
import type { FrozenDetails, Invoice } from "@panetally/contracts/billing/records";
import type { JobId, LetterheadId } from "@panetally/contracts/ids";
import type { Settings } from "@panetally/contracts/settings/records";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, type Action } from "../action";
import { createLetterheadContent, findLetterhead, storeLetterhead } from "../documents/letterheads";

type DocumentOwner = Pick<Invoice, "clientId" | "jobId" | "isFinal">;

export const readJobCopy = (
  transaction: Transaction,
  { jobId, isFinal }: DocumentOwner,
): Action<FrozenDetails["issuedJob"]> =>
  jobId === null
    ? Effect.succeed(null)
    : Effect.map(getRecordOrFail(transaction, "job", jobId), (job) => copyJob(job, isFinal));

/** Copies today's details. With `currencySourceId`, the currency is that letterhead's. */
export const freezeDetails = (
  transaction: Transaction,
  owner: DocumentOwner,
  currencySourceId: LetterheadId | null = null,
): Action<FrozenDetails> =>
  Effect.gen(function* () {
    const client = yield* getRecordOrFail(transaction, "client", owner.clientId);
    const settings = yield* getRecordOrFail(transaction, "settings", SINGLETON_ID);
    const content = createLetterheadContent(settings, client.documentLanguage ?? settings.language);
    const { currency } = (yield* findLetterhead(transaction, currencySourceId)) ?? content;
    return {
      ...copyRecipient(client),
      letterheadId: yield* storeLetterhead(transaction, { ...content, currency }),
      issuedBy: copyBusiness(settings.business),
      issuedJob: yield* readJobCopy(transaction, owner),
    };
  });

export const freezeQuoteDetails = (transaction: Transaction, jobId: JobId): Action<FrozenDetails> =>
  Effect.flatMap(getRecordOrFail(transaction, "job", jobId), ({ clientId }) =>
    freezeDetails(transaction, { clientId, jobId, isFinal: false }),
  );

const isAwaitingBusiness = ({ issuedBy, issuedTo }: FrozenDetails): boolean =>
  issuedBy === null && issuedTo !== null;

/** Gives the business's first name and details to the documents that were issued without any. */
export const applyFirstDetails = (
  transaction: Transaction,
  { business, branding }: Settings,
): Action =>
  Effect.gen(function* () {
    const brandedIds = new Map<LetterheadId | null, LetterheadId>();
    const addDetails = Effect.fnUntraced(function* <Document extends FrozenDetails>(
      document: Document,
    ) {
      const { letterheadId } = document;
      const letterhead = brandedIds.has(letterheadId)
        ? null
        : yield* findLetterhead(transaction, letterheadId);
      if (letterhead !== null)
        brandedIds.set(
          letterheadId,
          yield* storeLetterhead(transaction, { ...letterhead, branding }),
        );
      return {
        ...document,
        issuedBy: business,
        letterheadId: brandedIds.get(letterheadId) ?? null,
      };
    });

    for (const entity of ["quote", "invoice", "creditNote"] as const) {
      const documents = (yield* transaction.list(entity, { issuedBy: null })).filter(
        isAwaitingBusiness,
      );
      yield* transaction.save(entity, yield* Effect.forEach(documents, addDetails));
    }
    for (const revision of yield* transaction.list("quoteRevision", {})) {
      if (isAwaitingBusiness(revision.content))
        yield* transaction.save("quoteRevision", [
          { ...revision, content: yield* addDetails(revision.content) },
        ]);
    }
  });
