import { isDeductible } from "@panetally/contracts/billing/deductions";
import { isDeductedOnIssued } from "@panetally/contracts/billing/invoice-locks";
import {
  isTransitionAllowed,
  type InvoiceTransition,
} from "@panetally/contracts/billing/invoice-status";
import type { Invoice, Quote } from "@panetally/contracts/billing/records";
import { InvoiceTransitionError, type StorageFailed } from "@panetally/contracts/errors";
import type { InvoiceId, JobId } from "@panetally/contracts/ids";
import type { Ledger } from "@panetally/contracts/payments/ledger";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, type Action } from "../action";

type InvoiceOwner = Pick<Invoice, "clientId" | "jobId">;

export const readLedger = (
  transaction: Transaction,
  invoiceId: InvoiceId,
): Effect.Effect<Ledger, StorageFailed> =>
  Effect.all({
    payments: transaction.list("payment", { invoiceId }),
    creditNotes: transaction.list("creditNote", { invoiceId }),
  });

export const findQuote = (transaction: Transaction, jobId: JobId): Action<Quote | null> =>
  Effect.map(transaction.list("quote", { jobId }), ([quote]) => quote ?? null);

/** A job has at most one. A client can have several whose jobs were deleted. */
export const listActiveFinals = (
  transaction: Transaction,
  { clientId, jobId }: InvoiceOwner,
): Action<ReadonlyArray<Invoice>> =>
  transaction.list("invoice", {
    ...(jobId === null && { clientId }),
    jobId,
    isFinal: true,
    isCancelled: false,
  });

/** Omits a number whose invoice is deleted, or has another job or client than `owner`. */
export const listSiblingInvoices = (
  transaction: Transaction,
  owner: InvoiceOwner,
  numbers: ReadonlyArray<string>,
): Action<ReadonlyArray<Invoice>> =>
  Effect.map(
    Effect.forEach(new Set(numbers), (number) => transaction.list("invoice", { number })),
    (matches) =>
      matches
        .flat()
        .filter(({ clientId, jobId }) => clientId === owner.clientId && jobId === owner.jobId),
  );

/** The issued final invoice that deducts `invoice`. */
export const findDeductingInvoice = (
  transaction: Transaction,
  invoice: Invoice,
): Action<Invoice | undefined> =>
  isDeductible(invoice)
    ? Effect.map(listActiveFinals(transaction, invoice), (finals) =>
        finals.find((final) => isDeductedOnIssued(final, invoice)),
      )
    : Effect.undefined;

export const getInvoiceForTransition = (
  transaction: Transaction,
  id: InvoiceId,
  transition: InvoiceTransition,
): Action<Invoice> =>
  Effect.flatMap(getRecordOrFail(transaction, "invoice", id), (invoice) =>
    isTransitionAllowed(invoice, transition)
      ? Effect.succeed(invoice)
      : Effect.fail(new InvoiceTransitionError({ number: invoice.number })),
  );
