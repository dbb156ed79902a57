import { frozenDetails } from "@panetally/contracts/billing/frozen-details";
import { InvoiceRef, PaymentInput } from "@panetally/contracts/billing/inputs";
import {
  allows,
  unpaidStatus,
  type InvoiceTransition,
} from "@panetally/contracts/billing/invoice-status";
import type { Invoice } from "@panetally/contracts/billing/records";
import { InvoiceTransitionError } from "@panetally/contracts/errors";
import type { InvoiceId } from "@panetally/contracts/ids";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, failValidation, service, type Action, type Service } from "../action";
import { today } from "../environment";
import { requireLines } from "./lines";

/** The invoice as it goes to the client today: owed, and with the present details frozen. */
export const issued = (transaction: Transaction, invoice: Invoice): Action<Invoice> =>
  Effect.gen(function* () {
    const client = yield* getRecordOrFail(transaction, "client", invoice.clientId);
    const { business } = yield* getRecordOrFail(transaction, "settings", SINGLETON_ID);
    const status = unpaidStatus(invoice.dueDate, yield* today);
    const sent = { ...invoice, ...frozenDetails(client, business), status };
    yield* requireLines(sent);
    return sent;
  });

const readyTo = Effect.fnUntraced(function* (
  move: InvoiceTransition,
  transaction: Transaction,
  id: InvoiceId,
) {
  const invoice = yield* getRecordOrFail(transaction, "invoice", id);
  return allows(invoice, move)
    ? invoice
    : yield* new InvoiceTransitionError({ number: invoice.number });
});

export const markInvoiceSent: Service<InvoiceRef, Invoice> = service(
  InvoiceRef,
  function* ({ id }, transaction) {
    const sent = yield* issued(transaction, yield* readyTo("send", transaction, id));
    yield* transaction.save("invoice", [sent]);
    return sent;
  },
);

/** A draft is sent and paid in the one transaction. */
export const markInvoicePaid: Service<PaymentInput, Invoice> = service(
  PaymentInput,
  function* ({ id, paidAt }, transaction) {
    if (paidAt > (yield* today))
      return yield* failValidation({ path: "paidAt", code: "inTheFuture" });
    const before = yield* readyTo("pay", transaction, id);
    const sent = before.status === "draft" ? yield* issued(transaction, before) : before;
    const paid: Invoice = { ...sent, status: "paid", paidAt };
    yield* transaction.save("invoice", [paid]);
    return paid;
  },
);

export const revertInvoice: Service<InvoiceRef, Invoice> = service(
  InvoiceRef,
  function* ({ id }, transaction) {
    const paid = yield* readyTo("revert", transaction, id);
    const status = unpaidStatus(paid.dueDate, yield* today);
    const unpaid = { ...paid, status, paidAt: null, lastPaidAt: paid.paidAt };
    yield* transaction.save("invoice", [unpaid]);
    return unpaid;
  },
);
