import type { JobBilling } from "../billing/deposits";
import { isIssued } from "../billing/invoice-status";
import { calculateTotals } from "../billing/totals";
import { exactly, sumOf, type Money } from "../numbers";
import {
  calculateBalance,
  calculateUncreditedAmount,
  calculateUncreditedGroups,
} from "../payments/ledger";
import { sumGroups, summarizeGroups, type TaxSummary } from "../tax/groups";
import { selectPricedDocuments } from "./priced-documents";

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

/** `JobMoney.price` with its summary by tax. */
export function calculateJobPrice(billing: JobBilling): TaxSummary {
  const { quote, invoices } = selectPricedDocuments(billing);
  const quotedGroups = quote === null ? [] : calculateTotals(quote).groups;
  return summarizeGroups(
    sumGroups([...quotedGroups, ...invoices.flatMap(calculateUncreditedGroups)]),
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
