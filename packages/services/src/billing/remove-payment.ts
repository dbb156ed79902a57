import { getReceiptSequence } from "@panetally/contracts/payments/receipt-numbers";
import type { Payment } from "@panetally/contracts/payments/records";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import type { Action } from "../action";

/** Deletes a payment, and keeps the receipt numbers of the later ones. The caller settles the invoice. */
export const removePayment = (transaction: Transaction, { id, invoiceId }: Payment): Action =>
  Effect.gen(function* () {
    const payments = yield* transaction.list("payment", { invoiceId });
    const next = payments[payments.findIndex((payment) => payment.id === id) + 1];
    if (next !== undefined) {
      const receiptSequence = getReceiptSequence(payments, next.id);
      yield* transaction.save("payment", [{ ...next, receiptSequence }]);
    }
    yield* transaction.delete("payment", { id });
  });
