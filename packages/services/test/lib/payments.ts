import type { InvoiceRef } from "@panetally/contracts/billing/inputs";
import type { Day } from "@panetally/contracts/days";
import type { InvoiceId } from "@panetally/contracts/ids";
import type { CreditNoteInput } from "@panetally/contracts/payments/inputs";
import { calculateBalance } from "@panetally/contracts/payments/ledger";
import * as Effect from "effect/Effect";

import { getRecordOrFail, transact } from "../../src/action";
import { issueCreditNote } from "../../src/billing/credit-notes";
import { recordPayment, recordRefund } from "../../src/billing/payments";

const createPaymentInput = (invoiceId: InvoiceId, amount: number, paidAt: Day) =>
  ({ invoiceId, amount, paidAt, method: "transfer", note: null }) as const;

export const payAmount = ({ id }: InvoiceRef, amount: number, paidAt = "2026-03-10") =>
  recordPayment(createPaymentInput(id, amount, paidAt));

export const refundAmount = ({ id }: InvoiceRef, amount: number, paidAt = "2026-03-10") =>
  recordRefund(createPaymentInput(id, amount, paidAt));

export const creditAmount = (
  { id }: InvoiceRef,
  amount: number,
  fields?: Partial<CreditNoteInput>,
) =>
  issueCreditNote({
    invoiceId: id,
    amount,
    issueDate: "2026-03-10",
    reason: "correction",
    note: null,
    ...fields,
  });

/** What "Mark paid" does with its amount left as it is. */
export const payBalance = ({ id }: InvoiceRef, paidAt = "2026-03-10") =>
  transact((transaction) =>
    Effect.flatMap(getRecordOrFail(transaction, "invoice", id), (invoice) =>
      payAmount(invoice, calculateBalance(invoice), paidAt),
    ),
  );
