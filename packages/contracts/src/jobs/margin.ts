import type { Invoice, Quote } from "../billing/records";
import { exactly, sumOf, type Money } from "../numbers";
import { isPaidUp, type InvoiceProgress, type JobStanding } from "./next-step";
import type { Job } from "./records";

export type JobCosts = Pick<Job, "estimatedCost" | "actualCost">;

type MarginFacts = {
  readonly job: JobCosts & JobStanding["job"];
  readonly quote: (Pick<Quote, "status"> & { readonly total: Money }) | null;
  readonly invoices: ReadonlyArray<InvoiceProgress & Pick<Invoice, "paidAmount">>;
  readonly expensesTotal: Money;
};

export type Margin = {
  readonly revenue: Money;
  readonly cost: Money;
  readonly expenses: Money;
  readonly margin: Money;
  /** Until the job is paid, a margin below zero is not yet a loss. */
  readonly isFinal: boolean;
  /** What the quote's total would give, until the job is paid. */
  readonly quotedMargin: Money | null;
};

/** What the job costs the installer. An actual cost of 0 counts. */
export const getJobCost = (job: JobCosts): Money => job.actualCost ?? job.estimatedCost;

export const calculateMargin = ({ job, quote, invoices, expensesTotal }: MarginFacts): Margin => {
  const revenue = exactly(sumOf(invoices.map(({ paidAmount }) => paidAmount)));
  const cost = getJobCost(job);
  const outlay = exactly(cost + expensesTotal);
  const isFinal = isPaidUp({ job, quote, invoices });
  return {
    revenue,
    cost,
    expenses: expensesTotal,
    margin: revenue - outlay,
    isFinal,
    quotedMargin: isFinal || quote === null ? null : quote.total - outlay,
  };
};
