import {
  findDeduction,
  isDeductible,
  listDeductions,
} from "@panetally/contracts/billing/deductions";
import { calculateQuoteRemainder } from "@panetally/contracts/billing/deposits";
import { isAdvance, isIssued } from "@panetally/contracts/billing/invoice-status";
import { isActiveQuote } from "@panetally/contracts/billing/quote-status";
import type { Invoice } from "@panetally/contracts/billing/records";
import { calculateDocumentTotal } from "@panetally/contracts/billing/totals";
import { DepositLimitError, FinalInvoiceExistsError } from "@panetally/contracts/errors";
import type { JobId } from "@panetally/contracts/ids";
import { calculateBillingState } from "@panetally/contracts/jobs/billing-state";
import type { Job } from "@panetally/contracts/jobs/records";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, type Action } from "../action";
import { findQuote, listActiveFinals, listSiblingInvoices } from "./invoice-context";

/** Returns `job` with the billing state that its stored documents give. */
export const applyBillingState = (transaction: Transaction, job: Job): Action<Job> =>
  Effect.gen(function* () {
    // The documents make no difference to a job that is not completed.
    const documents =
      job.status === "completed"
        ? {
            quote: yield* findQuote(transaction, job.id),
            invoices: yield* transaction.list("invoice", { jobId: job.id }),
          }
        : { quote: null, invoices: [] };
    return { ...job, ...calculateBillingState(job, documents) };
  });

/** Call after a change to the quote or the invoices of the job `jobId`. */
export const refreshBillingState = (transaction: Transaction, jobId: JobId | null): Action =>
  Effect.gen(function* () {
    if (jobId === null) return;
    const stored = yield* getRecordOrFail(transaction, "job", jobId);
    const job = yield* applyBillingState(transaction, stored);
    if (job.needsInvoice !== stored.needsInvoice || job.isNoCharge !== stored.isNoCharge)
      yield* transaction.setBillingState(jobId, job);
  });

/** Brings a draft final invoice up to date after `changed` was issued, edited, credited or deleted. */
export const refreshDraftDeductions = (
  transaction: Transaction,
  changed: Invoice,
  { isNewlyIssued = false } = {},
): Action =>
  Effect.gen(function* () {
    if (!isDeductible(changed)) return;
    for (const final of yield* listActiveFinals(transaction, changed)) {
      if (isIssued(final)) continue;
      if (final.isQuoteShare) {
        // Its balance line was calculated from `changed`, so the user is offered the quote's lines.
        const isOutdated = isAdvance(changed) && !isNewlyIssued && final.jobId !== null;
        if (isOutdated) yield* transaction.save("invoice", [{ ...final, isQuoteChanged: true }]);
        continue;
      }
      const isAdded = isNewlyIssued && isAdvance(changed) && changed.jobId !== null;
      if (!isAdded && findDeduction(final, changed.number) === undefined) continue;
      const numbers = [...final.deductions, changed].map(({ number }) => number);
      const deductions = listDeductions(
        yield* listSiblingInvoices(transaction, final, numbers),
        final,
      );
      yield* transaction.save("invoice", [{ ...final, deductions }]);
    }
  });

/** Fails if the job of `invoice` has another active final invoice. */
export const requireNoOtherFinal = (transaction: Transaction, invoice: Invoice): Action =>
  Effect.gen(function* () {
    if (invoice.jobId === null) return;
    const other = (yield* listActiveFinals(transaction, invoice)).find(
      ({ id }) => id !== invoice.id,
    );
    if (other !== undefined) yield* new FinalInvoiceExistsError({ number: other.number });
  });

/** Fails if `deposit` exceeds what the other deposits leave of the quote. Drafts count only against a draft. */
export const requireDepositWithinQuote = (transaction: Transaction, deposit: Invoice): Action =>
  Effect.gen(function* () {
    const quote = deposit.jobId === null ? null : yield* findQuote(transaction, deposit.jobId);
    if (!isActiveQuote(quote)) return;
    const others = (yield* transaction.list("invoice", { jobId: quote.jobId })).filter(
      (other) => other.id !== deposit.id && (isIssued(other) || !isIssued(deposit)),
    );
    const remainder = Math.max(0, calculateQuoteRemainder(quote, others));
    if (calculateDocumentTotal(deposit) > remainder) yield* new DepositLimitError({ remainder });
  });
