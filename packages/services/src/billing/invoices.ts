import { selectDeductions } from "@panetally/contracts/billing/deductions";
import { isCurrencyFixed, NOT_FROZEN } from "@panetally/contracts/billing/frozen-details";
import { InvoiceInput, InvoiceRef } from "@panetally/contracts/billing/inputs";
import {
  getDeleteLock,
  getEditLock,
  type LockReason,
} from "@panetally/contracts/billing/invoice-locks";
import { isActiveFinal, isIssued } from "@panetally/contracts/billing/invoice-status";
import { hasSameInvoicePricing } from "@panetally/contracts/billing/quote-pricing";
import { isActiveQuote } from "@panetally/contracts/billing/quote-status";
import type { Invoice } from "@panetally/contracts/billing/records";
import { calculateDocumentTotal } from "@panetally/contracts/billing/totals";
import { InvoiceLocked, JobOfAnotherClient } from "@panetally/contracts/errors";
import type { InvoiceId } from "@panetally/contracts/ids";
import { INVOICED_STATE } from "@panetally/contracts/jobs/billing-state";
import { UNSETTLED } from "@panetally/contracts/payments/ledger";
import { getTax, getTaxFields } from "@panetally/contracts/tax/rates";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";
import * as Struct from "effect/Struct";

import { getRecordOrFail, service, type Action, type Service } from "../action";
import { findLetterhead } from "../documents/letterheads";
import { newId } from "../environment";
import { releasePhotoFiles, resolveChosenPhotos } from "../photos/document-photos";
import { translateDeposit } from "./deposit-language";
import { creditExcessDeposits } from "./excess-deposits";
import { freezeDetails, readJobCopy } from "./freeze-details";
import {
  findDeductingInvoice,
  findQuote,
  listSiblingInvoices,
  readLedger,
} from "./invoice-context";
import {
  refreshBillingState,
  refreshDraftDeductions,
  requireDepositWithinQuote,
  requireNoOtherFinal,
} from "./job-billing";
import { requireLines, withLineIds } from "./lines";
import { settleInvoice } from "./settle-invoice";
import { takeNumber } from "./take-number";

const requireUnlocked = (reason: LockReason | null, number: string): Action =>
  reason === null ? Effect.void : Effect.fail(new InvoiceLocked({ reason, number }));

const getEditableInvoice = Effect.fnUntraced(function* (transaction: Transaction, id: InvoiceId) {
  const invoice = yield* getRecordOrFail(transaction, "invoice", id);
  const deductedBy = (yield* findDeductingInvoice(transaction, invoice))?.number ?? null;
  yield* requireUnlocked(getEditLock({ invoice, deductedBy }), deductedBy ?? invoice.number);
  return invoice;
});

/** For an editable invoice that is about to leave its client's account. */
const requireNoEntries = Effect.fnUntraced(function* (transaction: Transaction, invoice: Invoice) {
  const ledger = yield* readLedger(transaction, invoice.id);
  yield* requireUnlocked(getDeleteLock({ invoice, ledger, deductedBy: null }), invoice.number);
});

const requireJobOfClient = Effect.fnUntraced(function* (
  transaction: Transaction,
  { clientId, jobId }: InvoiceInput,
) {
  const job = jobId === null ? null : yield* getRecordOrFail(transaction, "job", jobId);
  // A job's client always exists.
  if (job?.clientId === clientId) return;
  yield* getRecordOrFail(transaction, "client", clientId);
  if (job !== null) yield* new JobOfAnotherClient();
});

/** Checks only what the edit from `stored` to `edited` changes, so that a later quote blocks no correction. */
const requireKindAllowedOnJob = Effect.fnUntraced(function* (
  transaction: Transaction,
  edited: Invoice,
  stored: Invoice | null,
) {
  const previous = stored?.jobId === edited.jobId ? stored : null;
  if ((edited.isFinal && !previous?.isFinal) || (edited.isDeposit && !previous?.isDeposit))
    yield* requireNoOtherFinal(transaction, edited);
  if (!edited.isDeposit) return;
  const previousTotal = previous?.isDeposit ? calculateDocumentTotal(previous) : 0;
  if (calculateDocumentTotal(edited) > previousTotal)
    yield* requireDepositWithinQuote(transaction, edited);
});

/** An issued invoice keeps its copy of the details, except for a client or a job that it no longer has. */
const updateFrozenDetails = Effect.fnUntraced(function* (
  transaction: Transaction,
  edited: Invoice,
  stored: Invoice | null,
  takesCurrentDetails: boolean,
) {
  if (stored === null || !isIssued(stored)) return edited;
  if (!takesCurrentDetails && stored.clientId === edited.clientId) {
    const hasSameJob = stored.jobId === edited.jobId && stored.isFinal === edited.isFinal;
    return hasSameJob ? edited : { ...edited, issuedJob: yield* readJobCopy(transaction, edited) };
  }
  const invoice = {
    ...edited,
    ...(yield* freezeDetails(
      transaction,
      edited,
      takesCurrentDetails && !isCurrencyFixed(stored) ? null : stored.letterheadId,
    )),
  };
  const from = (yield* findLetterhead(transaction, stored.letterheadId))?.language;
  const to = (yield* findLetterhead(transaction, invoice.letterheadId))?.language;
  return from && to ? yield* translateDeposit(transaction, invoice, { from, to }) : invoice;
});

const storeInvoice = Effect.fnUntraced(function* (transaction: Transaction, invoice: Invoice) {
  if (!isIssued(invoice)) return yield* Effect.as(transaction.save("invoice", [invoice]), invoice);
  yield* requireLines(invoice);
  return yield* settleInvoice(transaction, yield* creditExcessDeposits(transaction, invoice));
});

const readDeductions = Effect.fnUntraced(function* (
  transaction: Transaction,
  input: InvoiceInput,
  stored: Invoice | null,
) {
  const storedNumbers = stored?.deductions.map(({ number }) => number) ?? [];
  const siblings =
    input.jobId === null
      ? yield* listSiblingInvoices(transaction, input, storedNumbers)
      : yield* transaction.list("invoice", { jobId: input.jobId });
  return selectDeductions(
    siblings.filter(({ id }) => id !== input.id),
    stored,
    input.deductionChoices,
  );
});

const isDifferentFromQuote = Effect.fnUntraced(function* (
  transaction: Transaction,
  input: InvoiceInput,
) {
  const quote = input.jobId === null ? null : yield* findQuote(transaction, input.jobId);
  return isActiveQuote(quote) && !hasSameInvoicePricing(quote, input);
});

const refreshJobsOfInvoice = Effect.fnUntraced(function* (
  transaction: Transaction,
  saved: Invoice,
  stored: Invoice | null,
) {
  if (stored !== null && stored.jobId !== saved.jobId)
    yield* refreshBillingState(transaction, stored.jobId);
  if (saved.jobId === null) return;
  if (isActiveFinal(saved)) yield* transaction.setBillingState(saved.jobId, INVOICED_STATE);
  else yield* refreshBillingState(transaction, saved.jobId);
});

const NEW_INVOICE_FIELDS = {
  ...NOT_FROZEN,
  ...UNSETTLED,
  status: "draft",
  lastPaidAt: null,
  lastPaymentMethod: null,
} as const;

export const saveInvoice: Service<InvoiceInput, Invoice> = service(
  InvoiceInput,
  function* (input, transaction) {
    const stored = input.id === null ? null : yield* getEditableInvoice(transaction, input.id);
    yield* requireJobOfClient(transaction, input);
    if (stored !== null && stored.clientId !== input.clientId)
      yield* requireNoEntries(transaction, stored);

    const hasSameRole =
      stored?.jobId === input.jobId &&
      stored.isFinal === input.isFinal &&
      stored.isDeposit === input.isDeposit;
    const hasSameOwner = stored?.jobId === input.jobId && stored.clientId === input.clientId;
    const edited: Invoice = {
      ...(stored ?? NEW_INVOICE_FIELDS),
      ...Struct.omit(input, ["deductionChoices", "takesCurrentDetails"]),
      ...getTaxFields(getTax(input)),
      id: input.id ?? (yield* newId<InvoiceId>()),
      number: stored?.number ?? (yield* takeNumber(transaction, "invoice")),
      isQuoteShare: hasSameRole && stored.isQuoteShare,
      isQuoteChanged:
        hasSameRole && stored.isQuoteChanged && (yield* isDifferentFromQuote(transaction, input)),
      deductions: input.isFinal ? yield* readDeductions(transaction, input, stored) : [],
      photos: yield* resolveChosenPhotos(
        transaction,
        input.jobId,
        input.photos,
        hasSameOwner ? stored.photos : [],
      ),
      lines: yield* withLineIds(input.lines.map((line) => ({ ...line, option: null }))),
    };
    yield* requireKindAllowedOnJob(transaction, edited, stored);
    const invoice = yield* storeInvoice(
      transaction,
      yield* updateFrozenDetails(transaction, edited, stored, input.takesCurrentDetails ?? false),
    );

    if (stored !== null) {
      yield* refreshDraftDeductions(transaction, stored);
      yield* releasePhotoFiles(transaction, stored, stored.photos);
    }
    if (!hasSameRole) yield* refreshJobsOfInvoice(transaction, invoice, stored);
    return invoice;
  },
);

export const deleteInvoice: Service<InvoiceRef> = service(
  InvoiceRef,
  function* ({ id }, transaction) {
    const invoice = yield* getEditableInvoice(transaction, id);
    yield* requireNoEntries(transaction, invoice);
    yield* transaction.delete("invoice", { id });
    yield* transaction.delete("editorDraft", { ownerId: id });
    yield* releasePhotoFiles(transaction, invoice, invoice.photos);
    yield* refreshDraftDeductions(transaction, invoice);
    yield* refreshBillingState(transaction, invoice.jobId);
  },
);
