import { allocateExcess, getDeductedAmount } from "@panetally/contracts/billing/deductions";
import type { Deduction, Invoice } from "@panetally/contracts/billing/records";
import { calculateNetTotals } from "@panetally/contracts/billing/totals";
import { StaleDeductionsError } from "@panetally/contracts/errors";
import { calculateUncreditedAmount } from "@panetally/contracts/payments/ledger";
import { calculatePortion } from "@panetally/contracts/tax/groups";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import type { Action } from "../action";
import { today } from "../environment";
import { addCreditNote, markCreditNoteVoid } from "./credit-notes";
import { listSiblingInvoices, readLedger } from "./invoice-context";

/** Credits what the deductions of `final` exceed its price by, and returns it with a total of at least 0. */
export const creditExcessDeposits = (transaction: Transaction, final: Invoice): Action<Invoice> =>
  Effect.gen(function* () {
    const reducedDeductions = new Map<Deduction, Deduction>();
    for (const { deduction, excess } of allocateExcess(final)) {
      const [deposit] = yield* listSiblingInvoices(transaction, final, [deduction.number]);
      if (deposit === undefined) return yield* new StaleDeductionsError({ number: final.number });
      // When an issued final invoice is edited, part of the deposit may have been credited since.
      const amount = Math.min(excess, calculateUncreditedAmount(deposit));
      if (amount > 0) {
        yield* addCreditNote(transaction, deposit, {
          amount,
          issueDate: yield* today,
          reason: "excessDeposit",
          note: null,
        });
      }
      reducedDeductions.set(deduction, {
        ...deduction,
        groups: calculatePortion(
          calculateNetTotals(deposit),
          getDeductedAmount(deduction) - excess,
        ),
      });
    }
    return {
      ...final,
      deductions: final.deductions.map(
        (deduction) => reducedDeductions.get(deduction) ?? deduction,
      ),
    };
  });

/** For a final invoice that is a draft again. A credit that has been refunded stands. */
export const voidExcessCredits = (transaction: Transaction, final: Invoice): Action =>
  Effect.gen(function* () {
    const numbers = final.deductions.map(({ number }) => number);
    for (const deposit of yield* listSiblingInvoices(transaction, final, numbers)) {
      const { payments, creditNotes } = yield* readLedger(transaction, deposit.id);
      if (payments.some(({ kind }) => kind === "refund")) continue;
      for (const creditNote of creditNotes) {
        if (creditNote.reason === "excessDeposit" && !creditNote.isVoid)
          yield* markCreditNoteVoid(transaction, creditNote);
      }
    }
  });
