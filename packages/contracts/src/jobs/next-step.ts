import { isActiveAdvance, isUnpaid, omitObsoleteDrafts } from "../billing/invoice-status";
import type { Invoice, Quote, QuoteStatus } from "../billing/records";
import type { Money } from "../numbers";
import { isWorkInvoiced, type InvoiceStanding } from "./billing-state";
import type { Job } from "./records";

export type InvoiceProgress = InvoiceStanding &
  Pick<Invoice, "status" | "isQuoteChanged" | "isQuoteShare"> & { readonly balance: Money };

export type JobStanding<Bill extends InvoiceProgress = InvoiceProgress> = {
  readonly job: Pick<Job, "status" | "needsInvoice" | "isNoCharge">;
  readonly quote: Pick<Quote, "status"> | null;
  readonly invoices: ReadonlyArray<Bill>;
  /** An order of the job that is ordered and not fully received. */
  readonly awaitedOrderId?: string | null;
};

type QuoteStep = "writeQuote" | "sendQuote" | "recordAnswer" | "reviseQuote";
type JobStep = QuoteStep | "receiveOrder" | "startWork" | "completeJob" | "createInvoice";
type InvoiceStep = "reviewInvoice" | "sendInvoice" | "markPaid" | "recordRefund";
export type Step = JobStep | InvoiceStep;

export type NextStep<Bill> =
  | { readonly step: JobStep }
  | { readonly step: InvoiceStep; readonly invoice: Bill };

const AFTER_QUOTE: Readonly<Record<QuoteStatus, JobStep>> = {
  accepted: "startWork",
  sent: "recordAnswer",
  draft: "sendQuote",
  declined: "reviseQuote",
};

/** The work is invoiced or free of charge, and every invoice is paid. */
export const isPaidUp = (standing: JobStanding): boolean =>
  (standing.job.isNoCharge || isWorkInvoiced(standing)) &&
  omitObsoleteDrafts(standing.invoices).every(({ status }) => status === "paid");

function getStepWithoutOrders<Bill extends InvoiceProgress>(
  standing: JobStanding<Bill>,
): NextStep<Bill> | null {
  const { job, quote } = standing;
  const invoices = omitObsoleteDrafts(standing.invoices);
  if (job.needsInvoice) return { step: "createInvoice" };
  const unpaid = invoices.find(isUnpaid);
  if (unpaid !== undefined) return { step: "markPaid", invoice: unpaid };
  const overpaid = invoices.find(({ balance }) => balance < 0);
  if (overpaid !== undefined) return { step: "recordRefund", invoice: overpaid };
  if (job.status === "cancelled") return null;
  const outdated = invoices.find(({ isQuoteChanged }) => isQuoteChanged);
  if (outdated !== undefined) return { step: "reviewInvoice", invoice: outdated };
  const draft = invoices.find(({ status }) => status === "draft");
  if (draft !== undefined) return { step: "sendInvoice", invoice: draft };

  // From here on, every invoice is paid.
  if (job.status === "completed") return null;
  if (job.status === "inProgress" || isWorkInvoiced(standing)) return { step: "completeJob" };
  if (invoices.some(isActiveAdvance)) return { step: "startWork" };
  return { step: quote === null ? "writeQuote" : AFTER_QUOTE[quote.status] };
}

/** A suggestion only. A job that is cancelled, or completed and paid, has none. */
export function getNextStep<Bill extends InvoiceProgress>(
  standing: JobStanding<Bill>,
): NextStep<Bill> | null {
  const next = getStepWithoutOrders(standing);
  const isWorkNext = next?.step === "startWork" || next?.step === "completeJob";
  return isWorkNext && standing.awaitedOrderId ? { step: "receiveOrder" } : next;
}
