import { sortWith } from "effect/Array";
import * as Order from "effect/Order";

import type { Money } from "../numbers";
import { calculateUncreditedGroups } from "../payments/ledger";
import { summarizeGroups } from "../tax/groups";
import type { DeductionChoice } from "./inputs";
import { isAdvance, isIssued } from "./invoice-status";
import type { Deduction, Invoice } from "./records";
import { calculateNetTotals } from "./totals";

export const getDeductedAmount = ({ groups }: Deduction): Money => summarizeGroups(groups).total;

/** All that `invoice` billed less its credit notes. */
export const createDeduction = (invoice: Invoice): Deduction => ({
  number: invoice.number,
  issueDate: invoice.issueDate,
  groups: calculateUncreditedGroups(invoice),
});

export const findDeduction = (
  { deductions }: Pick<Invoice, "deductions">,
  invoiceNumber: string,
): Deduction | undefined => deductions.find(({ number }) => number === invoiceNumber);

export const isDeductible = (invoice: Pick<Invoice, "status" | "isFinal">): boolean =>
  isIssued(invoice) && !invoice.isFinal;

/** An issued invoice keeps the amounts that it already deducts, whatever was credited since. */
export const listDeductions = (
  deducted: ReadonlyArray<Invoice>,
  stored: Invoice | null,
): ReadonlyArray<Deduction> =>
  deducted.filter(isDeductible).map((invoice) => {
    const issuedDeduction =
      stored !== null && isIssued(stored) ? findDeduction(stored, invoice.number) : undefined;
    return issuedDeduction ?? createDeduction(invoice);
  });

/** By how much each deduction must shrink, latest first, so that the total of `invoice` is not negative. */
export function allocateExcess(
  invoice: Invoice,
): ReadonlyArray<{ readonly deduction: Deduction; readonly excess: Money }> {
  let remaining = -calculateNetTotals(invoice).total;
  const latestFirst = sortWith(
    invoice.deductions,
    ({ issueDate }) => issueDate,
    Order.String,
  ).reverse();
  return latestFirst.flatMap((deduction) => {
    const excess = Math.min(remaining, getDeductedAmount(deduction));
    if (excess <= 0) return [];
    remaining -= excess;
    return [{ deduction, excess }];
  });
}

/**
 * The deductions of a final invoice, from the other invoices of its job. Without a choice, a new one
 * deducts the deposits, and `stored` what it deducted before.
 */
export function selectDeductions(
  candidates: ReadonlyArray<Invoice>,
  stored: Invoice | null,
  choices: ReadonlyArray<DeductionChoice> = [],
): ReadonlyArray<Deduction> {
  const isDeductedByDefault = (candidate: Invoice) =>
    stored?.isFinal && stored.jobId === candidate.jobId
      ? findDeduction(stored, candidate.number) !== undefined
      : isAdvance(candidate);
  const deducted = candidates.filter(
    (candidate) =>
      choices.find(({ number }) => number === candidate.number)?.isDeducted ??
      isDeductedByDefault(candidate),
  );
  return listDeductions(deducted, stored);
}
