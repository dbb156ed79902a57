import { calculateQuoteRemainder } from "../billing/deposits";
import { isActiveFinal, isIssued } from "../billing/invoice-status";
import { isActiveQuote } from "../billing/quote-status";
import type { Invoice, Quote } from "../billing/records";
import { calculateDocumentTotal, calculateNetTotals } from "../billing/totals";
import { exactly, sumOf, type Money } from "../numbers";
import { calculateBalance, calculateUncreditedAmount } from "../payments/ledger";
import type { Job } from "./records";

type JobBilling = {
  readonly job: Pick<Job, "status" | "isNoCharge">;
  readonly quote: Quote | null;
  readonly invoices: ReadonlyArray<Invoice>;
};

/** `price` = `received` + `toCome` − `toRefund`. */
export type JobMoney = {
  /** What is invoiced, with the drafts and the part of the quote that no invoice covers yet. */
  readonly price: Money;
  /** Issued, less credit notes. */
  readonly invoiced: Money;
  readonly received: Money;
  readonly toCome: Money;
  readonly toRefund: Money;
};

/** What the final invoice will bill once it is issued. Negative if the deposits exceed the price. */
function calculatePendingFinalAmount({ job, quote, invoices }: JobBilling): Money | null {
  const finalInvoice = invoices.find(isActiveFinal);
  if (finalInvoice !== undefined) {
    return isIssued(finalInvoice) || finalInvoice.isBalanceOnly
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
  const drafts = billing.invoices.filter(
    (invoice) =>
      !isIssued(invoice) && (pendingFinal === null || !(invoice.isFinal || invoice.isDeposit)),
  );
  const invoiced = sumOf(issued.map(calculateUncreditedAmount));
  const price = exactly(invoiced + (pendingFinal ?? 0) + sumOf(drafts.map(calculateDocumentTotal)));
  const received = exactly(sumOf(issued.map(({ paidAmount }) => paidAmount)));
  const overpaid = sumOf(issued.map((invoice) => Math.max(0, -calculateBalance(invoice))));
  const toRefund = Math.max(overpaid, received - price);
  return { price, invoiced, received, toRefund, toCome: price - received + toRefund };
}
