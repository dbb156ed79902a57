import { isIssued } from "@panetally/contracts/billing/invoice-status";
import type { Invoice } from "@panetally/contracts/billing/records";
import { calculateNetTotals } from "@panetally/contracts/billing/totals";
import { ExcessRefundError } from "@panetally/contracts/errors";
import { applyLedger, assignPaymentGroups } from "@panetally/contracts/payments/ledger";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import type { Action } from "../action";
import { today } from "../environment";
import { readLedger } from "./invoice-context";
import { refreshBillingState, refreshDraftDeductions } from "./job-billing";

/** Saves `invoice` as an issued one, with the status and the amounts that its stored ledger gives, and updates its payments' taxes. */
export const settleInvoice = (transaction: Transaction, invoice: Invoice): Action<Invoice> =>
  Effect.gen(function* () {
    const ledger = yield* readLedger(transaction, invoice.id);
    const settled = applyLedger(invoice, ledger, yield* today);
    if (settled.paidAmount < 0) return yield* new ExcessRefundError({ number: invoice.number });
    yield* transaction.save("invoice", [settled]);
    yield* transaction.save(
      "payment",
      assignPaymentGroups(calculateNetTotals(settled), settled.creditedGroups, ledger.payments),
    );

    const isNewlyIssued = !isIssued(invoice);
    if (isNewlyIssued || settled.creditedAmount !== invoice.creditedAmount) {
      yield* refreshDraftDeductions(transaction, settled, { isNewlyIssued });
    }
    if (settled.isCancelled !== invoice.isCancelled)
      yield* refreshBillingState(transaction, invoice.jobId);
    return settled;
  });
