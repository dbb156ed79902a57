import { listDeductions } from "@panetally/contracts/billing/deductions";
import { InvoiceRef } from "@panetally/contracts/billing/inputs";
import { isAdvance } from "@panetally/contracts/billing/invoice-status";
import { getInvoicePricing } from "@panetally/contracts/billing/quote-pricing";
import { isActiveQuote } from "@panetally/contracts/billing/quote-status";
import type { Invoice } from "@panetally/contracts/billing/records";
import { InvoiceTransitionError } from "@panetally/contracts/errors";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { service, type Action, type Service } from "../action";
import { findQuote, getInvoiceForTransition } from "./invoice-context";
import { withLineIds } from "./lines";

const amendDraft = (
  getChanges: (draft: Invoice, transaction: Transaction) => Action<Partial<Invoice>>,
): Service<InvoiceRef, Invoice> =>
  service(InvoiceRef, function* ({ id }, transaction) {
    const draft = yield* getInvoiceForTransition(transaction, id, "send");
    const amended = { ...draft, ...(yield* getChanges(draft, transaction)) };
    yield* transaction.save("invoice", [amended]);
    return amended;
  });

export const keepInvoiceDate: Service<InvoiceRef, Invoice> = amendDraft(() =>
  Effect.succeed({ isIssueDateFixed: true }),
);

/** Dismisses the notice that the quote has changed. */
export const keepInvoiceLines: Service<InvoiceRef, Invoice> = amendDraft(() =>
  Effect.succeed({ isQuoteChanged: false }),
);

/** Replaces the lines, the discount and the tax of a draft final invoice with those of its quote. */
export const takeQuoteLines: Service<InvoiceRef, Invoice> = amendDraft(
  Effect.fnUntraced(function* (draft, transaction) {
    const quote = draft.jobId === null ? null : yield* findQuote(transaction, draft.jobId);
    if (!draft.isFinal || !isActiveQuote(quote))
      return yield* new InvoiceTransitionError({ number: draft.number });
    const pricing = getInvoicePricing(quote);
    const deposits = (yield* transaction.list("invoice", { jobId: quote.jobId })).filter(isAdvance);
    return {
      ...pricing,
      lines: yield* withLineIds(pricing.lines),
      note: draft.note ?? quote.note,
      deductions: draft.isQuoteShare ? listDeductions(deposits, null) : draft.deductions,
      isQuoteShare: false,
      isQuoteChanged: false,
    };
  }),
);
