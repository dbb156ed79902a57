import { isActiveFinal, isAdvance, isIssued, type InvoiceRole } from "../billing/invoice-status";
import { isActiveQuote } from "../billing/quote-status";
import type { Quote } from "../billing/records";
import type { Job } from "./records";

type JobWithDocuments<QuoteValue, InvoiceValue> = {
  readonly job: Pick<Job, "status" | "isNoCharge">;
  readonly quote: QuoteValue | null;
  readonly invoices: ReadonlyArray<InvoiceValue>;
};

/** The documents whose amounts, less their credit notes, add up to the job's price. */
export function selectPricedDocuments<
  QuoteValue extends Pick<Quote, "status">,
  InvoiceValue extends InvoiceRole,
>({
  job,
  quote,
  invoices,
}: JobWithDocuments<QuoteValue, InvoiceValue>): Omit<
  JobWithDocuments<QuoteValue, InvoiceValue>,
  "job"
> {
  const finalInvoice = invoices.find(isActiveFinal);
  const isQuoteOpen = isActiveQuote(quote) && !job.isNoCharge && job.status !== "cancelled";
  // The deposits are a part of the quote.
  if (finalInvoice === undefined && isQuoteOpen)
    return { quote, invoices: invoices.filter((invoice) => !isAdvance(invoice)) };
  // A final invoice for the full price covers the deposits that are still drafts.
  const hasFullPrice = finalInvoice !== undefined && !finalInvoice.isQuoteShare;
  return {
    quote: null,
    invoices: invoices.filter(
      (invoice) => !hasFullPrice || isIssued(invoice) || !isAdvance(invoice),
    ),
  };
}
