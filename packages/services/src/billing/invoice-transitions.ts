import { listDeductions } from "@panetally/contracts/billing/deductions";
import { NOT_FROZEN } from "@panetally/contracts/billing/frozen-details";
import { InvoiceRef } from "@panetally/contracts/billing/inputs";
import { isAdvance, isFullPriceIssued } from "@panetally/contracts/billing/invoice-status";
import { redateInvoice } from "@panetally/contracts/billing/issue-date";
import type { Invoice } from "@panetally/contracts/billing/records";
import type { Day } from "@panetally/contracts/days";
import { FinalInvoiceExistsError, InvoiceLocked } from "@panetally/contracts/errors";
import { findRevertibleEntry, isCreditNote, UNSETTLED } from "@panetally/contracts/payments/ledger";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { service, transact, type Action, type Service } from "../action";
import { today } from "../environment";
import { markCreditNoteVoid } from "./credit-notes";
import { creditExcessDeposits, voidExcessCredits } from "./excess-deposits";
import { freezeDetails } from "./freeze-details";
import {
  findDeductingInvoice,
  getInvoiceForTransition,
  listActiveFinals,
  listSiblingInvoices,
  readLedger,
} from "./invoice-context";
import { refreshDraftDeductions, requireDepositWithinQuote } from "./job-billing";
import { requireLines } from "./lines";
import { removePayment } from "./remove-payment";
import { settleInvoice } from "./settle-invoice";

const requireIssuable = Effect.fnUntraced(function* (transaction: Transaction, draft: Invoice) {
  const sent: Invoice = { ...draft, status: "sent" };
  yield* requireLines(sent);
  if (!isAdvance(sent) || sent.jobId === null) return;
  const [final] = yield* listActiveFinals(transaction, sent);
  if (final !== undefined && isFullPriceIssued(final))
    yield* new FinalInvoiceExistsError({ number: final.number });
  yield* requireDepositWithinQuote(transaction, sent);
});

/** Saves `draft` as it goes to the client on `day`, with the present details frozen. */
export const issueInvoice = (transaction: Transaction, draft: Invoice, day: Day): Action<Invoice> =>
  Effect.gen(function* () {
    yield* requireIssuable(transaction, draft);
    const invoice = yield* creditExcessDeposits(transaction, redateInvoice(draft, day));
    const details = yield* freezeDetails(transaction, draft);
    return yield* settleInvoice(transaction, { ...invoice, ...details, isQuoteChanged: false });
  });

/** Fails as `markInvoiceSent` would, and changes nothing. Run it before a draft's PDF is shared. */
export const checkInvoiceSendable: Service<InvoiceRef> = ({ id }) =>
  transact((transaction) =>
    Effect.flatMap(getInvoiceForTransition(transaction, id, "send"), (draft) =>
      requireIssuable(transaction, draft),
    ),
  );

export const markInvoiceSent: Service<InvoiceRef, Invoice> = service(
  InvoiceRef,
  function* ({ id }, transaction) {
    return yield* issueInvoice(
      transaction,
      yield* getInvoiceForTransition(transaction, id, "send"),
      yield* today,
    );
  },
);

const revertToDraft = Effect.fnUntraced(function* (transaction: Transaction, invoice: Invoice) {
  const draft: Invoice = { ...invoice, ...NOT_FROZEN, ...UNSETTLED, status: "draft" };
  const final = yield* findDeductingInvoice(transaction, invoice);
  if (final !== undefined)
    return yield* new InvoiceLocked({ reason: "deducted", number: final.number });
  yield* transaction.save("invoice", [draft]);
  yield* refreshDraftDeductions(transaction, invoice);
  yield* voidExcessCredits(transaction, draft);
  const deducted = yield* listSiblingInvoices(
    transaction,
    draft,
    draft.deductions.map(({ number }) => number),
  );
  const refreshed = { ...draft, deductions: listDeductions(deducted, null) };
  yield* transaction.save("invoice", [refreshed]);
  return refreshed;
});

/** Undoes the latest payment or credit note. An invoice for 0 has neither, and becomes a draft. */
export const revertInvoice: Service<InvoiceRef, Invoice> = service(
  InvoiceRef,
  function* ({ id }, transaction) {
    const invoice = yield* getInvoiceForTransition(transaction, id, "revert");
    const entry = findRevertibleEntry(yield* readLedger(transaction, id));
    if (entry === undefined) return yield* revertToDraft(transaction, invoice);
    if (isCreditNote(entry)) return yield* markCreditNoteVoid(transaction, entry);
    yield* removePayment(transaction, entry);
    return yield* settleInvoice(transaction, {
      ...invoice,
      lastPaidAt: entry.paidAt,
      lastPaymentMethod: entry.method,
    });
  },
);
