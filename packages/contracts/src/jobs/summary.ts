import {
  isActiveAdvance,
  isIssued,
  isUnpaid,
  omitObsoleteDrafts,
  type InvoiceRole,
} from "../billing/invoice-status";
import { isActiveQuote } from "../billing/quote-status";
import type { Invoice, Quote } from "../billing/records";
import { sumOf, type Money } from "../numbers";
import { isWorkBilled } from "./billing-state";
import { selectPricedDocuments } from "./priced-documents";
import type { Job } from "./records";
import { OPEN_STATUSES } from "./status";

/** In the order in which a job passes through them. */
export const JOB_STAGES = [
  "notQuoted",
  "quoteDraft",
  "quoteSent",
  "accepted",
  "depositDue",
  "depositPaid",
  "waitingForGlass",
  "scheduled",
  "inProgress",
  "toInvoice",
  "invoiceDraft",
  "invoiced",
  "partPaid",
  "toRefund",
  "paid",
  "closed",
  "declined",
  "cancelled",
] as const;
export type JobStage = (typeof JOB_STAGES)[number];

export type InvoiceSummary = InvoiceRole &
  Pick<Invoice, "paidAmount"> & {
    /** After deductions and credit notes. Negative in a draft whose deposits exceed its price. */
    readonly amount: Money;
  };

export type JobFacts = {
  readonly job: Pick<Job, "status" | "scheduledDate" | "needsInvoice" | "isNoCharge">;
  readonly quote: (Pick<Quote, "status"> & { readonly total: Money }) | null;
  readonly invoices: ReadonlyArray<InvoiceSummary>;
  /** Whether one of the job's orders is ordered and not fully received. */
  readonly isAwaitingOrder?: boolean;
};

/** What lists show, filter and sum for a job. */
export type JobSummary = {
  readonly stage: JobStage;
  /** The job's price, or what was quoted if the stage is `declined`. */
  readonly price: Money;
  /** Whether the client has given the go-ahead, even if the quote's status does not say so. */
  readonly isAgreed: boolean;
  /** The part of an agreed price that no issued invoice bills yet. */
  readonly unbilled: Money;
};

const hasPayment = ({ paidAmount }: InvoiceSummary): boolean => paidAmount > 0;

const listDeposits = ({ invoices }: JobFacts): JobFacts["invoices"] =>
  invoices.filter(isActiveAdvance);

function isJobAgreed(facts: JobFacts): boolean {
  const { job, quote } = facts;
  if (job.status === "inProgress" || job.status === "completed") return true;
  if (quote?.status === "declined") return false;
  return (
    quote?.status === "accepted" || listDeposits(facts).some(hasPayment) || isWorkBilled(facts)
  );
}

/** Null if no money is outstanding in either direction. */
function getBalanceStage(invoices: JobFacts["invoices"]): JobStage | null {
  const unpaid = invoices.filter(isUnpaid);
  if (unpaid.length > 0) return unpaid.some(hasPayment) ? "partPaid" : "invoiced";
  return invoices.some(({ paidAmount, amount }) => paidAmount > Math.max(0, amount))
    ? "toRefund"
    : null;
}

function getCompletedStage({ job, invoices }: JobFacts): JobStage {
  if (job.needsInvoice) return "toInvoice";
  const balanceStage = getBalanceStage(invoices);
  if (balanceStage !== null) return balanceStage;
  if (!omitObsoleteDrafts(invoices).every(isIssued)) return "invoiceDraft";
  return invoices.some(hasPayment) ? "paid" : "closed";
}

function getPendingStage(facts: JobFacts): JobStage {
  const { job, quote } = facts;
  if (quote?.status === "declined") return "declined";
  if (quote !== null && !isJobAgreed(facts))
    return quote.status === "draft" ? "quoteDraft" : "quoteSent";
  const deposits = listDeposits(facts);
  if (deposits.some(isUnpaid)) return "depositDue";
  if (deposits.some(hasPayment)) return "depositPaid";
  if (job.scheduledDate !== null) return "scheduled";
  return quote === null ? "notQuoted" : "accepted";
}

function getJobStage(facts: JobFacts): JobStage {
  const { job, invoices } = facts;
  if (job.status === "completed") return getCompletedStage(facts);
  const balanceStage = getBalanceStage(invoices);
  if (job.status === "cancelled") return balanceStage ?? "cancelled";
  // Until the work itself is billed, an unpaid deposit or call-out does not hide where the work stands.
  const isBilled = isWorkBilled(facts);
  if (isBilled && balanceStage !== null) return balanceStage;
  if (isBilled && invoices.some(hasPayment)) return "paid";
  return job.status === "inProgress" ? "inProgress" : getPendingStage(facts);
}

const sumAmounts = (invoices: JobFacts["invoices"]): Money =>
  sumOf(invoices.map(({ amount }) => amount));

export function calculateJobSummary(facts: JobFacts): JobSummary {
  const stage = getJobStage(facts);
  const priced = selectPricedDocuments(facts);
  const price = (priced.quote?.total ?? 0) + sumAmounts(priced.invoices);
  const invoiced = sumAmounts(facts.invoices.filter(isIssued));
  const isAgreed = isJobAgreed(facts);
  const isPriceAgreed = isAgreed && isActiveQuote(facts.quote) && facts.job.status !== "cancelled";
  const isWaiting =
    facts.isAwaitingOrder && OPEN_STATUSES.includes(facts.job.status) && stage !== "declined";
  return {
    stage: isWaiting ? "waitingForGlass" : stage,
    price: stage === "declined" ? (facts.quote?.total ?? 0) : price,
    isAgreed,
    unbilled: isPriceAgreed ? Math.max(0, price - invoiced) : 0,
  };
}
