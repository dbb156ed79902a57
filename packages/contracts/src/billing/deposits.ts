import { allocateAmount, prorateAmount } from "../allocation";
import type { Job } from "../jobs/records";
import {
  HUNDRED_PERCENT,
  percentOf,
  sumOf,
  THOUSANDTHS,
  type Money,
  type Percent,
} from "../numbers";
import { calculateUncreditedAmount } from "../payments/ledger";
import { getGrossAmount } from "../tax/groups";
import { getTax, getTaxFields } from "../tax/rates";
import { isActiveFinal, isAdvance } from "./invoice-status";
import type { Pricing } from "./quote-pricing";
import { isActiveQuote } from "./quote-status";
import type { Invoice, Quote } from "./records";
import { isCountedLine, calculateTotals } from "./totals";

/** The quote's total less `invoices`' deposits, net of their credit notes. It is negative if they exceed it. */
export const calculateQuoteRemainder = (quote: Quote, invoices: ReadonlyArray<Invoice>): Money =>
  calculateTotals(quote).total - sumOf(invoices.filter(isAdvance).map(calculateUncreditedAmount));

export type JobBilling = {
  readonly job: Pick<Job, "status" | "isNoCharge">;
  readonly quote: Quote | null;
  readonly invoices: ReadonlyArray<Invoice>;
};

export const canTakeDeposit = ({ job, quote, invoices }: JobBilling): boolean =>
  job.status !== "cancelled" &&
  !job.isNoCharge &&
  isActiveQuote(quote) &&
  !invoices.some(isActiveFinal) &&
  calculateQuoteRemainder(quote, invoices) > 0;

/** `percent` of the quote's total, tax included, capped at `remainder`. */
export const calculateDepositAmount = (quote: Quote, percent: Percent, remainder: Money): Money =>
  Math.min(percentOf(calculateTotals(quote).total, percent), remainder);

/** The quote's total must be above 0. */
export const calculateDepositPercent = (quote: Quote, amount: Money): Percent =>
  prorateAmount(HUNDRED_PERCENT, amount, calculateTotals(quote).total);

/** Half of `remainder`, in whole percents of the quote. */
export const suggestDepositPercent = (quote: Quote, remainder: Money): Percent =>
  Math.max(1, Math.round(calculateDepositPercent(quote, remainder) / 2 / THOUSANDTHS)) *
  THOUSANDTHS;

/** One tax-inclusive line for each tax of the quote. A code that all the quote's lines share is kept. */
export function createDepositPricing(quote: Quote, amount: Money, description: string): Pricing {
  const { groups } = calculateTotals(quote);
  const [firstCode = null, ...otherCodes] = new Set(
    quote.lines.filter(isCountedLine).map(({ code }) => code),
  );
  const amounts = allocateAmount(amount, groups.map(getGrossAmount));
  const shares = groups
    .map(({ parts }, index) => ({ parts, unitPrice: amounts[index] ?? 0 }))
    .filter(({ unitPrice }) => unitPrice > 0);
  return {
    ...getTaxFields(shares[0]?.parts ?? getTax(quote)),
    pricesIncludeTax: true,
    discountType: "none",
    discountValue: 0,
    lines: shares.map(({ parts, unitPrice }, index) => ({
      description,
      code: otherCodes.length === 0 ? firstCode : null,
      quantity: THOUSANDTHS,
      unit: null,
      unitPrice,
      sizes: null,
      taxParts: index === 0 ? null : parts,
      option: null,
    })),
  };
}
