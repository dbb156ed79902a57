import { redateInvoice, redateQuote } from "@panetally/contracts/billing/issue-date";
import type { FrozenDetails } from "@panetally/contracts/billing/records";
import { listImageIds } from "@panetally/contracts/documents/branding";
import type { DocumentPhoto } from "@panetally/contracts/documents/extras";
import type {
  ClientId,
  CreditNoteId,
  InvoiceId,
  JobId,
  PaymentId,
  QuoteId,
  QuoteRevisionId,
} from "@panetally/contracts/ids";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";
import * as Base64 from "effect/encoding/Base64";

import { getRecordOrFail, transact, type Action } from "../action";
import { readLedger } from "../billing/invoice-context";
import { today } from "../environment";
import { readPhotoFile } from "../photos/photo-files";
import { findLetterhead } from "./letterheads";
import type { PageImages } from "./page-graphics";
import {
  renderCreditNote,
  renderInvoice,
  renderQuote,
  renderReceipt,
  renderStatement,
  type Printable,
} from "./printable";
import type { DocumentSources, StatementSources } from "./sources";

type DocumentLinks = Pick<FrozenDetails, "letterheadId"> & {
  readonly clientId: ClientId;
  readonly jobId: JobId | null;
};

const readSources = (
  transaction: Transaction,
  { clientId, jobId, letterheadId }: DocumentLinks,
): Action<DocumentSources> =>
  Effect.all({
    settings: getRecordOrFail(transaction, "settings", SINGLETON_ID),
    client: getRecordOrFail(transaction, "client", clientId),
    job: jobId === null ? Effect.succeed(null) : getRecordOrFail(transaction, "job", jobId),
    letterhead: findLetterhead(transaction, letterheadId),
  });

/** The branding's images and `photos`, in base 64. */
export const readImages = (
  transaction: Transaction,
  { letterhead, settings }: Pick<DocumentSources, "letterhead" | "settings">,
  photos: ReadonlyArray<DocumentPhoto> = [],
): Action<PageImages> =>
  Effect.gen(function* () {
    const images = new Map<string, string>();
    for (const id of listImageIds((letterhead ?? settings).branding)) {
      const image = yield* transaction.get("image", id);
      if (image !== undefined) images.set(id, image.base64);
    }
    for (const { fileName } of photos) {
      const jpeg = yield* readPhotoFile(transaction, fileName);
      if (jpeg !== null) images.set(fileName, Base64.encode(jpeg));
    }
    return images;
  });

/** With `revisionId`, the earlier revision. A draft is dated as it would go out today. */
export const loadQuotePage = (id: QuoteId, revisionId?: QuoteRevisionId): Action<Printable> =>
  transact(
    Effect.fnUntraced(function* (transaction) {
      const current = yield* getRecordOrFail(transaction, "quote", id);
      const revision =
        revisionId && (yield* getRecordOrFail(transaction, "quoteRevision", revisionId));
      const quote = redateQuote({ ...current, ...revision?.content }, yield* today);
      const { clientId } = yield* getRecordOrFail(transaction, "job", quote.jobId);
      const sources = yield* readSources(transaction, { ...quote, clientId });
      return renderQuote(
        { ...sources, quote },
        yield* readImages(transaction, sources, quote.photos),
      );
    }),
  );

/** A draft is dated as it would go out today. */
export const loadInvoicePage = (id: InvoiceId): Action<Printable> =>
  transact(
    Effect.fnUntraced(function* (transaction) {
      const invoice = redateInvoice(
        yield* getRecordOrFail(transaction, "invoice", id),
        yield* today,
      );
      const sources = yield* readSources(transaction, invoice);
      return renderInvoice(
        { ...sources, invoice },
        yield* readImages(transaction, sources, invoice.photos),
      );
    }),
  );

export const loadReceiptPage = (id: PaymentId): Action<Printable> =>
  transact(
    Effect.fnUntraced(function* (transaction) {
      const payment = yield* getRecordOrFail(transaction, "payment", id);
      const invoice = yield* getRecordOrFail(transaction, "invoice", payment.invoiceId);
      const ledger = yield* readLedger(transaction, invoice.id);
      const sources = yield* readSources(transaction, invoice);
      return renderReceipt(
        { ...sources, invoice, ledger, payment },
        yield* readImages(transaction, sources),
      );
    }),
  );

export const loadCreditNotePage = (id: CreditNoteId): Action<Printable> =>
  transact(
    Effect.fnUntraced(function* (transaction) {
      const creditNote = yield* getRecordOrFail(transaction, "creditNote", id);
      const invoice = yield* getRecordOrFail(transaction, "invoice", creditNote.invoiceId);
      const sources = yield* readSources(transaction, {
        ...invoice,
        letterheadId: creditNote.letterheadId,
      });
      return renderCreditNote(
        { ...sources, invoice, creditNote },
        yield* readImages(transaction, sources),
      );
    }),
  );

export const loadStatementPage = (
  clientId: ClientId,
  period: Pick<StatementSources, "account" | "fromDay">,
): Action<Printable> =>
  transact(
    Effect.fnUntraced(function* (transaction) {
      const sources = yield* readSources(transaction, {
        clientId,
        jobId: null,
        letterheadId: null,
      });
      return renderStatement(
        { ...sources, ...period, today: yield* today },
        yield* readImages(transaction, sources),
      );
    }),
  );
