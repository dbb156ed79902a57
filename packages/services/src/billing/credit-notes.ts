import {
  findDeduction,
  getDeductedAmount,
  listDeductions,
} from "@panetally/contracts/billing/deductions";
import { copyJob } from "@panetally/contracts/billing/frozen-details";
import { isAdvance } from "@panetally/contracts/billing/invoice-status";
import type { Invoice } from "@panetally/contracts/billing/records";
import { calculateNetTotals } from "@panetally/contracts/billing/totals";
import {
  InvoiceLocked,
  InvoiceTransitionError,
  StaleDeductionsError,
} from "@panetally/contracts/errors";
import type { CreditNoteId } from "@panetally/contracts/ids";
import { CreditNoteInput, CreditNoteRef } from "@panetally/contracts/payments/inputs";
import {
  calculateUncreditedAmount,
  calculateUncreditedGroups,
} from "@panetally/contracts/payments/ledger";
import type { CreditNote } from "@panetally/contracts/payments/records";
import { calculatePortion, subtractGroups } from "@panetally/contracts/tax/groups";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";
import * as Equal from "effect/Equal";

import { failValidation, getRecordOrFail, service, type Action, type Service } from "../action";
import { newId, now } from "../environment";
import { requireNotInFuture } from "../validate-day";
import { freezeDetails } from "./freeze-details";
import {
  findDeductingInvoice,
  getInvoiceForTransition,
  listSiblingInvoices,
} from "./invoice-context";
import { requireNoOtherFinal } from "./job-billing";
import { settleInvoice } from "./settle-invoice";
import { takeNumber } from "./take-number";

/** The caller has checked that `input.amount` is not yet credited on `invoice`. */
export const addCreditNote = (
  transaction: Transaction,
  invoice: Invoice,
  input: Omit<CreditNoteInput, "invoiceId">,
): Action<CreditNote> =>
  Effect.gen(function* () {
    const remainingGroups = calculatePortion(
      calculateNetTotals(invoice),
      calculateUncreditedAmount(invoice) - input.amount,
    );
    const creditNote: CreditNote = {
      ...input,
      ...(yield* freezeDetails(transaction, { ...invoice, jobId: null }, invoice.letterheadId)),
      issuedJob: copyJob(invoice.issuedJob, false),
      id: yield* newId<CreditNoteId>(),
      number: yield* takeNumber(transaction, "creditNote"),
      invoiceId: invoice.id,
      groups: subtractGroups(calculateUncreditedGroups(invoice), remainingGroups),
      isVoid: false,
      createdAt: yield* now,
    };
    yield* transaction.save("creditNote", [creditNote]);
    yield* settleInvoice(transaction, invoice);
    return creditNote;
  });

export const issueCreditNote: Service<CreditNoteInput, CreditNote> = service(
  CreditNoteInput,
  function* (input, transaction) {
    yield* requireNotInFuture("issueDate", input.issueDate);
    const invoice = yield* getInvoiceForTransition(transaction, input.invoiceId, "credit");
    const limit = calculateUncreditedAmount(invoice);
    if (input.amount > limit)
      return yield* failValidation({ path: "amount", code: "amountAtMost", limit });
    return yield* addCreditNote(transaction, invoice, input);
  },
);

/** While a final invoice is cancelled, its job can take another, and its deposits can change. */
const requireReinstatable = Effect.fnUntraced(function* (transaction: Transaction, final: Invoice) {
  yield* requireNoOtherFinal(transaction, final);
  const jobInvoices =
    final.jobId === null ? [] : yield* transaction.list("invoice", { jobId: final.jobId });
  // A quote share is net of the deposits that were saved before it.
  const firstIndex = final.isQuoteShare ? jobInvoices.findIndex(({ id }) => id === final.id) : 0;
  const deposits = jobInvoices.slice(firstIndex).filter(isAdvance);
  const numbers = [...final.deductions, ...deposits].map(({ number }) => number);
  const currentDeductions = listDeductions(
    yield* listSiblingInvoices(transaction, final, numbers),
    null,
  );
  if (!Equal.equals(currentDeductions, final.deductions))
    yield* new StaleDeductionsError({ number: final.number });
});

/** If a final invoice deducts `invoice` net of `creditNote`, voiding it would bill that amount twice. */
const requireCreditNotDeducted = Effect.fnUntraced(function* (
  transaction: Transaction,
  invoice: Invoice,
  creditNote: CreditNote,
) {
  const final = yield* findDeductingInvoice(transaction, invoice);
  const deduction = final && findDeduction(final, invoice.number);
  if (final === undefined || deduction === undefined) return;
  if (calculateUncreditedAmount(invoice) + creditNote.amount > getDeductedAmount(deduction)) {
    yield* new InvoiceLocked({ reason: "deducted", number: final.number });
  }
});

export const markCreditNoteVoid = (
  transaction: Transaction,
  creditNote: CreditNote,
): Action<Invoice> =>
  Effect.gen(function* () {
    if (creditNote.isVoid) return yield* new InvoiceTransitionError({ number: creditNote.number });
    const invoice = yield* getRecordOrFail(transaction, "invoice", creditNote.invoiceId);
    if (invoice.isFinal && invoice.isCancelled) yield* requireReinstatable(transaction, invoice);
    yield* requireCreditNotDeducted(transaction, invoice, creditNote);
    yield* transaction.save("creditNote", [{ ...creditNote, isVoid: true }]);
    return yield* settleInvoice(transaction, invoice);
  });

export const voidCreditNote: Service<CreditNoteRef, Invoice> = service(
  CreditNoteRef,
  function* ({ id }, transaction) {
    return yield* markCreditNoteVoid(
      transaction,
      yield* getRecordOrFail(transaction, "creditNote", id),
    );
  },
);
