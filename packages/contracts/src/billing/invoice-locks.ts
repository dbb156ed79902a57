import type { Ledger } from "../payments/ledger";
import { findDeduction } from "./deductions";
import { isActiveFinal, isAdvance, isIssued } from "./invoice-status";
import type { Invoice } from "./records";

/** An invoice with what can prevent a change to it. */
export type InvoiceContext = {
  readonly invoice: Invoice;
  readonly ledger: Ledger;
  /** The number of the issued final invoice that deducts it. */
  readonly deductedBy: string | null;
};

export type LockReason = "paid" | "deducted" | "credited" | "hasEntries";

/** Whether `final` locks `invoice`, an issued invoice of the same job. */
export function isDeductedOnIssued(
  final: Pick<Invoice, "status" | "isFinal" | "isCancelled" | "isQuoteShare" | "deductions">,
  invoice: Omit<Invoice, "lines">,
): boolean {
  if (!isActiveFinal(final) || !isIssued(final)) return false;
  return final.isQuoteShare
    ? isAdvance(invoice)
    : findDeduction(final, invoice.number) !== undefined;
}

export function getEditLock({
  invoice,
  deductedBy,
}: Omit<InvoiceContext, "ledger">): LockReason | null {
  if (deductedBy !== null) return "deducted";
  if (invoice.status === "paid") return "paid";
  // A credit note's tax is a share of the invoice's, and would no longer match.
  return invoice.creditedAmount > 0 ? "credited" : null;
}

export function getDeleteLock(context: InvoiceContext): LockReason | null {
  const { payments, creditNotes } = context.ledger;
  return getEditLock(context) ?? (payments.length + creditNotes.length > 0 ? "hasEntries" : null);
}
