import type { JobBilling } from "../billing/deposits";
import { isActiveFinal, isAdvance, isIssued, omitObsoleteDrafts } from "../billing/invoice-status";
import { isActiveQuote } from "../billing/quote-status";
import { calculateNetTotals, calculateTotals } from "../billing/totals";
import { exactly, sumOf, type Money } from "../numbers";
import {
  calculateBalance,
  calculateUncreditedAmount,
  calculateUncreditedGroups,
} from "../payments/ledger";
import { subtractGroups, sumGroups, summarizeGroups, type TaxSummary } from "../tax/groups";
import type { TaxGroup } from "../tax/records";

/** `price` = `received` + `toCome` − `toRefund`. */
type JobMoney = {
  /** What is invoiced, with the drafts and the part of the quote that no invoice covers yet. */
  readonly price: Money;
  /** Issued, less credit notes. */
  readonly invoiced: Money;
  readonly received: Money;
  readonly toCome: Money;
  readonly toRefund: Money;
  /** Whether part of `toRefund` becomes a credit only when the final invoice is issued. */
  readonly isRefundPending: boolean;
};

/** What the final invoice will bill once it is issued. Negative if the deposits exceed the price. */
function calculatePendingFinalGroups({
  job,
  quote,
  invoices,
}: JobBilling): ReadonlyArray<TaxGroup> | null {
  const finalInvoice = invoices.find(isActiveFinal);
  if (finalInvoice !== undefined) {
    return isIssued(finalInvoice) || finalInvoice.isQuoteShare
      ? null
      : calculateNetTotals(finalInvoice).groups;
  }
  if (!isActiveQuote(quote) || job.isNoCharge || job.status === "cancelled") return null;
  return subtractGroups(
    calculateTotals(quote).groups,
    invoices.filter(isIssued).filter(isAdvance).flatMap(calculateUncreditedGroups),
  );
}

/** `JobMoney.price` with its summary by tax. */
export function calculateJobPrice(billing: JobBilling): TaxSummary {
  const pendingGroups = calculatePendingFinalGroups(billing);
  // A pending final amount already covers the drafts of the final invoice and of the deposits.
  const counted = omitObsoleteDrafts(billing.invoices).filter(
    (invoice) =>
      isIssued(invoice) || pendingGroups === null || !(invoice.isFinal || isAdvance(invoice)),
  );
  return summarizeGroups(
    sumGroups([...counted.flatMap(calculateUncreditedGroups), ...(pendingGroups ?? [])]),
  );
}

export function calculateJobMoney(billing: JobBilling): JobMoney {
  const issued = billing.invoices.filter(isIssued);
  const invoiced = sumOf(issued.map(calculateUncreditedAmount));
  const price = exactly(calculateJobPrice(billing).total);
  const received = exactly(sumOf(issued.map(({ paidAmount }) => paidAmount)));
  const overpaid = sumOf(issued.map((invoice) => Math.max(0, -calculateBalance(invoice))));
  const toRefund = Math.max(overpaid, received - price);
  return {
    price,
    invoiced,
    received,
    toRefund,
    isRefundPending: toRefund > overpaid,
    toCome: price - received + toRefund,
  };
}
