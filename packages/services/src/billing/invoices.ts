import { NOT_FROZEN } from "@panetally/contracts/billing/frozen-details";
import { InvoiceInput, InvoiceRef } from "@panetally/contracts/billing/inputs";
import { allows } from "@panetally/contracts/billing/invoice-status";
import type { Invoice } from "@panetally/contracts/billing/records";
import { InvoiceLocked, JobOfAnotherClient } from "@panetally/contracts/errors";
import type { InvoiceId } from "@panetally/contracts/ids";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, service, type Service } from "../action";
import { newId } from "../environment";
import { issued } from "./invoice-transitions";
import { withLineIds } from "./lines";
import { takeNumber } from "./take-number";

const unlocked = Effect.fnUntraced(function* (transaction: Transaction, id: InvoiceId) {
  const invoice = yield* getRecordOrFail(transaction, "invoice", id);
  return allows(invoice, "change") ? invoice : yield* new InvoiceLocked({ number: invoice.number });
});

export const saveInvoice: Service<InvoiceInput, Invoice> = service(
  InvoiceInput,
  function* (input, transaction) {
    const before = input.id === null ? undefined : yield* unlocked(transaction, input.id);
    yield* getRecordOrFail(transaction, "client", input.clientId);
    if (input.jobId !== null) {
      const job = yield* getRecordOrFail(transaction, "job", input.jobId);
      if (job.clientId !== input.clientId) return yield* new JobOfAnotherClient();
    }
    const edited: Invoice = {
      ...input,
      ...NOT_FROZEN,
      id: input.id ?? (yield* newId<InvoiceId>()),
      number: before?.number ?? (yield* takeNumber(transaction, "invoice")),
      status: before?.status ?? "draft",
      paidAt: null,
      lastPaidAt: before?.lastPaidAt ?? null,
      lines: yield* withLineIds(input.lines),
    };
    const invoice = edited.status === "draft" ? edited : yield* issued(transaction, edited);
    yield* transaction.save("invoice", [invoice]);
    return invoice;
  },
);

export const deleteInvoice: Service<InvoiceRef> = service(
  InvoiceRef,
  function* ({ id }, transaction) {
    yield* unlocked(transaction, id);
    yield* transaction.delete("invoice", { id });
  },
);
