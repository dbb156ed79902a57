import { isUnpaid } from "../billing/invoice-status";
import type { Invoice, Quote, QuoteStatus } from "../billing/records";
import type { Job } from "./records";

export type InvoiceStanding = Pick<Invoice, "status" | "isDeposit">;

export type JobStanding<Bill extends InvoiceStanding = InvoiceStanding> = {
  readonly job: Pick<Job, "status">;
  readonly quote: Pick<Quote, "status"> | null;
  readonly invoices: ReadonlyArray<Bill>;
};

type QuoteStep = "writeQuote" | "sendQuote" | "recordAnswer" | "reviseQuote";
type JobStep = QuoteStep | "startWork" | "completeJob" | "createInvoice";
type InvoiceStep = "sendInvoice" | "markPaid";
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

/** A suggestion only. A job that is cancelled, or completed and paid, has none. */
export const getNextStep = <Bill extends InvoiceStanding>({
  job,
  quote,
  invoices,
}: JobStanding<Bill>): NextStep<Bill> | null => {
  const unpaid = invoices.find(isUnpaid);
  if (unpaid !== undefined) return { step: "markPaid", invoice: unpaid };
  if (job.status === "cancelled") return null;
  const draft = invoices.find(({ status }) => status === "draft");
  if (draft !== undefined) return { step: "sendInvoice", invoice: draft };

  // From here on, every invoice is paid.
  const paid = isPaidUp(invoices);
  if (job.status === "completed") return paid ? null : { step: "createInvoice" };
  if (job.status === "inProgress" || paid) return { step: "completeJob" };
  if (invoices.length > 0) return { step: "startWork" };
  return { step: quote === null ? "writeQuote" : AFTER_QUOTE[quote.status] };
};

/** A job is paid when it has been billed beyond its deposits and every invoice is paid. */
export const isPaidUp = (invoices: ReadonlyArray<InvoiceStanding>): boolean =>
  invoices.some(({ isDeposit }) => !isDeposit) && invoices.every(({ status }) => status === "paid");
