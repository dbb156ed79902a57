import * as Schema from "effect/Schema";

import { jobCostOf, type JobCosts } from "../jobs/margin";
import type { Job } from "../jobs/records";
import { OPEN_STATUSES } from "../jobs/status";
import { Percent } from "../number-schemas";
import { HUNDRED_PERCENT, percentOf, sumOf, THOUSANDTHS, type Money } from "../numbers";
import { rule, type InputSchema } from "../validation";
import type { DocumentInput } from "./inputs";
import type { Quote } from "./records";
import { calculateTotals } from "./totals";

/** An invoice of the job, whatever its status. `taxable` is after discount and before tax. */
type Billed = { readonly number: string; readonly taxable: Money };

/** One line for a part of a quote. The amount is before tax, so that nothing is taxed twice. */
type Share = { readonly quoteNumber: string; readonly amount: Money; readonly taxPercent: Percent };

type Pricing = Pick<DocumentInput, "lines" | "discountType" | "discountValue" | "taxPercent">;

/** What a job's new invoice starts with. It holds no wording: that is in the client's language. */
export type InvoicePlan =
  | ({ readonly kind: "quote" } & Pricing)
  | ({ readonly kind: "deposit"; readonly percent: Percent } & Share)
  | ({ readonly kind: "balance"; readonly invoiceNumbers: ReadonlyArray<string> } & Share)
  | { readonly kind: "title"; readonly title: string; readonly costHint: Money };

// From what the invoices hold now, not from the percents asked for: any of them may be edited.
const balanceOf = (quote: Quote, invoices: ReadonlyArray<Billed>): Money =>
  Math.max(0, calculateTotals(quote).taxable - sumOf(invoices.map(({ taxable }) => taxable)));

const shareOf = (quote: Quote, amount: Money): Share => ({
  quoteNumber: quote.number,
  amount,
  taxPercent: quote.taxPercent,
});

type JobBilling = {
  readonly job: Pick<Job, "title"> & JobCosts;
  readonly quote: Quote | null;
  readonly invoices: ReadonlyArray<Billed>;
};

export const invoicePlanOf = ({ job, quote, invoices }: JobBilling): InvoicePlan => {
  if (quote !== null) {
    const { lines, discountType, discountValue, taxPercent } = quote;
    if (invoices.length === 0)
      return { kind: "quote", lines, discountType, discountValue, taxPercent };
    const balance = balanceOf(quote, invoices);
    const invoiceNumbers = invoices.map(({ number }) => number);
    if (balance > 0) return { kind: "balance", invoiceNumbers, ...shareOf(quote, balance) };
  }
  return { kind: "title", title: job.title, costHint: jobCostOf(job) };
};

export const depositPlanOf = (
  quote: Quote,
  percent: Percent,
): Extract<InvoicePlan, { kind: "deposit" }> => ({
  kind: "deposit",
  percent,
  ...shareOf(quote, percentOf(calculateTotals(quote).taxable, percent)),
});

const shareLeft = (quote: Quote, invoices: ReadonlyArray<Billed>): Percent => {
  const { taxable } = calculateTotals(quote);
  return taxable === 0
    ? HUNDRED_PERCENT
    : Number((BigInt(balanceOf(quote, invoices)) * BigInt(HUNDRED_PERCENT)) / BigInt(taxable));
};

/** Half of what is not yet invoiced, in whole percents. */
export const offeredDeposit = (quote: Quote, invoices: ReadonlyArray<Billed>): Percent =>
  Math.round(shareLeft(quote, invoices) / 2 / THOUSANDTHS) * THOUSANDTHS;

/** A deposit leaves a balance: it is under 100%, or under the share that is not yet invoiced. */
export const depositRules = (
  quote: Quote,
  invoices: ReadonlyArray<Billed>,
): InputSchema<{ readonly percent: Percent }> => {
  const left = shareLeft(quote, invoices);
  return Schema.Struct({
    percent: Percent.check(
      rule("notPositive", (percent) => percent > 0),
      rule("under", (percent) => percent < left, { limit: left / THOUSANDTHS }),
    ),
  });
};

/** What an invoice for the rest of the quote would come to, with its tax. */
export const uninvoicedOf = ({ quote, invoices }: Omit<JobBilling, "job">): Money =>
  quote === null || quote.status === "declined"
    ? 0
    : calculateTotals(sharePricing(shareOf(quote, balanceOf(quote, invoices)), "")).total;

/** A deposit comes before the work is over. */
export const takesDeposit = (
  billing: Omit<JobBilling, "job"> & { readonly job: Pick<Job, "status"> },
): boolean => OPEN_STATUSES.includes(billing.job.status) && uninvoicedOf(billing) > 0;

export const sharePricing = ({ amount, taxPercent }: Share, description: string): Pricing => ({
  lines: [{ description, quantity: THOUSANDTHS, unit: null, unitPrice: amount, sizes: null }],
  discountType: "none",
  discountValue: 0,
  taxPercent,
});
