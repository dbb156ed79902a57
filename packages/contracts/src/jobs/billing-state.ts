import { isIssued, type InvoiceRole, isActiveFinal } from "../billing/invoice-status";
import { isActiveQuote } from "../billing/quote-status";
import type { Invoice, Quote } from "../billing/records";
import type { Job } from "./records";

export type InvoiceStanding = Pick<Invoice, "isDeposit" | "isFinal" | "isCancelled">;

export type JobDocuments = {
  readonly quote: Pick<Quote, "status"> | null;
  readonly invoices: ReadonlyArray<InvoiceStanding>;
};

/** Only a final invoice settles a quote. With no active quote, any invoice beyond a deposit will do. */
export const isWorkInvoiced = ({ quote, invoices }: JobDocuments): boolean =>
  isActiveQuote(quote)
    ? invoices.some(isActiveFinal)
    : invoices.some(({ isDeposit, isCancelled }) => !isDeposit && !isCancelled);

/** As `isWorkInvoiced`, but a draft does not count. */
export const isWorkBilled = ({
  quote,
  invoices,
}: Pick<JobDocuments, "quote"> & { readonly invoices: ReadonlyArray<InvoiceRole> }): boolean =>
  isWorkInvoiced({ quote, invoices: invoices.filter(isIssued) });

export type BillingState = Pick<Job, "isNoCharge" | "needsInvoice">;

/** The state of a job with an active final invoice, whatever its other documents are. */
export const INVOICED_STATE: BillingState = { isNoCharge: false, needsInvoice: false };

/** "No charge" lasts only while the job would otherwise need an invoice. */
export function calculateBillingState(
  job: Pick<Job, "status" | "isNoCharge">,
  documents: JobDocuments,
): BillingState {
  const isUninvoiced = job.status === "completed" && !isWorkInvoiced(documents);
  return {
    isNoCharge: isUninvoiced && job.isNoCharge,
    needsInvoice: isUninvoiced && !job.isNoCharge,
  };
}

/** Whether a final invoice would have a quote to settle or an earlier invoice to deduct. */
type FinalInvoiceFacts = JobDocuments & { readonly job?: Pick<Job, "signature"> };

/** A job without a quote has a final invoice only to deduct another invoice, or to print its signature. */
export const canHaveFinalInvoice = ({ job, quote, invoices }: FinalInvoiceFacts): boolean =>
  !invoices.some(isActiveFinal) &&
  (isActiveQuote(quote) ||
    Boolean(job?.signature) ||
    invoices.some(({ isCancelled }) => !isCancelled));

/** Whether the job's next invoice starts as its final one. */
export const isFinalInvoiceDue = (documents: FinalInvoiceFacts): boolean =>
  canHaveFinalInvoice(documents) && !isWorkInvoiced(documents);

type SigningFacts<Value extends InvoiceRole> = {
  readonly job: Pick<Job, "status" | "needsInvoice">;
  readonly quote: JobDocuments["quote"];
  readonly invoices: ReadonlyArray<Value>;
};

/** The draft that would print a signature for the work: the final invoice or, without a quote, the job's only one. */
export function findSignableDraft<Value extends InvoiceRole>({
  quote,
  invoices,
}: SigningFacts<Value>): Value | undefined {
  const active = invoices.filter(({ isCancelled }) => !isCancelled);
  const onlyInvoice = !isActiveQuote(quote) && active.length === 1 ? active[0] : undefined;
  const invoice = invoices.find(isActiveFinal) ?? onlyInvoice;
  return invoice && !isIssued(invoice) && !invoice.isDeposit ? invoice : undefined;
}

/** Whether a signature would print on a draft, or on an invoice that is still to be written. */
export function canSignWork(facts: SigningFacts<InvoiceRole>): boolean {
  const { status, needsInvoice } = facts.job;
  if (status === "cancelled") return false;
  if (findSignableDraft(facts) !== undefined) return true;
  return (status === "inProgress" || needsInvoice) && !isWorkInvoiced(facts);
}
