import { calculateQuoteRemainder, type JobBilling } from "../billing/deposits";
import { isActiveFinal, isAdvance, isIssued, omitObsoleteDrafts } from "../billing/invoice-status";
import { isActiveQuote } from "../billing/quote-status";
import { calculateDocumentTotal, calculateNetTotals } from "../billing/totals";
import { exactly, sumOf, type Money } from "../numbers";
import { calculateBalance, calculateUncreditedAmount } from "../payments/ledger";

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
function calculatePendingFinalAmount({ job, quote, invoices }: JobBilling): Money | null {
  const finalInvoice = invoices.find(isActiveFinal);
  if (finalInvoice !== undefined) {
    return isIssued(finalInvoice) || finalInvoice.isQuoteShare
      ? null
      : calculateNetTotals(finalInvoice).total;
  }
  if (!isActiveQuote(quote) || job.isNoCharge || job.status === "cancelled") return null;
  return calculateQuoteRemainder(quote, invoices.filter(isIssued));
}

export function calculateJobMoney(billing: JobBilling): JobMoney {
  const issued = billing.invoices.filter(isIssued);
  const pendingFinal = calculatePendingFinalAmount(billing);
  // A pending final amount already covers the drafts of the final invoice and of the deposits.
  const drafts = omitObsoleteDrafts(billing.invoices).filter(
    (invoice) =>
      !isIssued(invoice) && (pendingFinal === null || !(invoice.isFinal || isAdvance(invoice))),
  );
  const invoiced = sumOf(issued.map(calculateUncreditedAmount));
  const price = exactly(invoiced + (pendingFinal ?? 0) + sumOf(drafts.map(calculateDocumentTotal)));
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
