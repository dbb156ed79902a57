import { isIssued, isUnpaid } from "@panetally/contracts/billing/invoice-status";
import type { Invoice } from "@panetally/contracts/billing/records";
import { NoOpenInvoicesError } from "@panetally/contracts/errors";
import type { PaymentId } from "@panetally/contracts/ids";
import {
  ClientPaymentInput,
  NewPaymentInput,
  PaymentRef,
  PaymentUpdateInput,
  type PaymentDetails,
} from "@panetally/contracts/payments/inputs";
import { calculateBalance } from "@panetally/contracts/payments/ledger";
import type { PaymentMethod } from "@panetally/contracts/payments/methods";
import type { Payment } from "@panetally/contracts/payments/records";
import { spreadPayment } from "@panetally/contracts/payments/spread";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { failValidation, getRecordOrFail, service, type Service } from "../action";
import { newId, now } from "../environment";
import { requireNotInFuture } from "../validate-day";
import { getInvoiceForTransition } from "./invoice-context";
import { issueInvoice } from "./invoice-transitions";
import { removePayment } from "./remove-payment";
import { settleInvoice } from "./settle-invoice";

const rememberMethod = Effect.fnUntraced(function* (
  transaction: Transaction,
  method: PaymentMethod,
) {
  const device = yield* getRecordOrFail(transaction, "deviceState", SINGLETON_ID);
  if (device.lastPaymentMethod !== method)
    yield* transaction.save("deviceState", [{ ...device, lastPaymentMethod: method }]);
});

const addPayment = Effect.fnUntraced(function* (
  transaction: Transaction,
  invoice: Invoice,
  kind: Payment["kind"],
  details: PaymentDetails,
) {
  const payment: Payment = {
    ...details,
    kind,
    id: yield* newId<PaymentId>(),
    invoiceId: invoice.id,
    clientId: invoice.clientId,
    groups: [],
    receiptSequence: null,
    createdAt: yield* now,
  };
  yield* transaction.save("payment", [payment]);
  return yield* settleInvoice(transaction, {
    ...invoice,
    lastPaidAt: null,
    lastPaymentMethod: null,
  });
});

/** A draft is issued and paid in the one transaction. */
export const recordPayment: Service<NewPaymentInput, Invoice> = service(
  NewPaymentInput,
  function* ({ invoiceId, ...details }, transaction) {
    yield* requireNotInFuture("paidAt", details.paidAt);
    const stored = yield* getInvoiceForTransition(transaction, invoiceId, "pay");
    const invoice = isIssued(stored)
      ? stored
      : yield* issueInvoice(transaction, stored, details.paidAt);
    yield* rememberMethod(transaction, details.method);
    return yield* addPayment(transaction, invoice, "payment", details);
  },
);

export const recordRefund: Service<NewPaymentInput, Invoice> = service(
  NewPaymentInput,
  function* ({ invoiceId, ...details }, transaction) {
    yield* requireNotInFuture("paidAt", details.paidAt);
    const invoice = yield* getInvoiceForTransition(transaction, invoiceId, "refund");
    const limit = invoice.paidAmount;
    if (details.amount > limit)
      return yield* failValidation({ path: "amount", code: "amountAtMost", limit });
    return yield* addPayment(transaction, invoice, "refund", details);
  },
);

/** Makes one payment on each of the client's oldest unpaid invoices, until the amount is used. */
export const recordClientPayment: Service<ClientPaymentInput> = service(
  ClientPaymentInput,
  function* ({ clientId, ...details }, transaction) {
    yield* requireNotInFuture("paidAt", details.paidAt);
    const unpaid = (yield* transaction.list("invoice", { clientId, paidAt: null })).filter(
      isUnpaid,
    );
    if (unpaid.length === 0) return yield* new NoOpenInvoicesError();
    yield* rememberMethod(transaction, details.method);
    const openInvoices = unpaid.map((record) => ({
      record,
      issueDate: record.issueDate,
      balance: calculateBalance(record),
    }));
    for (const { invoice, amount } of spreadPayment(details.amount, openInvoices)) {
      yield* addPayment(transaction, invoice.record, "payment", { ...details, amount });
    }
  },
);

/** Edits a payment or a refund. */
export const updatePayment: Service<PaymentUpdateInput, Invoice> = service(
  PaymentUpdateInput,
  function* (input, transaction) {
    yield* requireNotInFuture("paidAt", input.paidAt);
    const stored = yield* getRecordOrFail(transaction, "payment", input.id);
    yield* transaction.save("payment", [{ ...stored, ...input }]);
    return yield* settleInvoice(
      transaction,
      yield* getRecordOrFail(transaction, "invoice", stored.invoiceId),
    );
  },
);

export const deletePayment: Service<PaymentRef, Invoice> = service(
  PaymentRef,
  function* ({ id }, transaction) {
    const payment = yield* getRecordOrFail(transaction, "payment", id);
    yield* removePayment(transaction, payment);
    return yield* settleInvoice(
      transaction,
      yield* getRecordOrFail(transaction, "invoice", payment.invoiceId),
    );
  },
);
