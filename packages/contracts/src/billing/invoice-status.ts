import { addDays, daysBetween, type Day } from "../days";
import { isMatch, type DayBound } from "../match";
import type { Invoice, InvoiceStatus } from "./records";
import { calculateDocumentTotal } from "./totals";

/** What a client owes. A draft is not owed yet. */
export const UNPAID_STATUSES: ReadonlyArray<InvoiceStatus> = ["sent", "overdue"];

export const isUnpaid = ({ status }: Pick<Invoice, "status">): boolean =>
  UNPAID_STATUSES.includes(status);

export const isIssued = ({ status }: Pick<Invoice, "status">): boolean => status !== "draft";

/** A cancelled final invoice settles and deducts nothing. A job has at most one that is active. */
export const isActiveFinal = ({
  isFinal,
  isCancelled,
}: Pick<Invoice, "isFinal" | "isCancelled">): boolean => isFinal && !isCancelled;

/** Whether the invoice bills part of the quote ahead of the final invoice. */
export const isAdvance = ({
  isDeposit,
  isFinal,
  isQuoteShare,
}: Pick<Invoice, "isDeposit" | "isFinal" | "isQuoteShare">): boolean =>
  isDeposit || (isQuoteShare && !isFinal);

export type InvoiceRole = Pick<
  Invoice,
  "status" | "isDeposit" | "isFinal" | "isCancelled" | "isQuoteShare"
>;

export const isActiveAdvance = (invoice: InvoiceRole): boolean =>
  isAdvance(invoice) && isIssued(invoice) && !invoice.isCancelled;

/** After such an invoice, a deposit that is still a draft can only be deleted. */
export const isFullPriceIssued = (invoice: InvoiceRole): boolean =>
  isActiveFinal(invoice) && isIssued(invoice) && !invoice.isQuoteShare;

export const omitObsoleteDrafts = <Value extends InvoiceRole>(
  jobInvoices: ReadonlyArray<Value>,
): ReadonlyArray<Value> =>
  jobInvoices.some(isFullPriceIssued)
    ? jobInvoices.filter((invoice) => isIssued(invoice) || !isAdvance(invoice))
    : jobInvoices;

export type InvoiceTransition = "send" | "pay" | "refund" | "credit" | "revert";

const PRECONDITIONS: Readonly<Record<InvoiceTransition, (invoice: Invoice) => boolean>> = {
  send: (invoice) => !isIssued(invoice),
  pay: ({ status }) => status !== "paid",
  refund: ({ paidAmount }) => paidAmount > 0,
  credit: (invoice) =>
    isIssued(invoice) && invoice.creditedAmount < calculateDocumentTotal(invoice),
  revert: ({ status }) => status === "paid",
};

export const isTransitionAllowed = (invoice: Invoice, transition: InvoiceTransition): boolean =>
  PRECONDITIONS[transition](invoice);

/** The due dates that are past. An invoice is not late on its due date. */
export const getOverdueBound = (today: Day): DayBound => ({ before: today });

export const isPastDue = (dueDate: Day, today: Day): boolean =>
  isMatch({ dueDate }, { dueDate: getOverdueBound(today) });

/** The status of an invoice that is sent and not paid. */
export const unpaidStatus = (dueDate: Day, today: Day): InvoiceStatus =>
  isPastDue(dueDate, today) ? "overdue" : "sent";

/** Zero for an invoice that is not late. */
export const daysOverdue = (invoice: Pick<Invoice, "status" | "dueDate">, today: Day): number =>
  isUnpaid(invoice) ? Math.max(0, daysBetween(invoice.dueDate, today)) : 0;

export const dueDateFor = (issueDate: Day, paymentTermsDays: number): Day =>
  addDays(issueDate, paymentTermsDays);

/** After a revert the earlier day is offered, so that mending a typo does not move revenue. */
export const offeredPaidDay = ({ lastPaidAt }: Pick<Invoice, "lastPaidAt">, today: Day): Day =>
  lastPaidAt !== null && lastPaidAt < today ? lastPaidAt : today;
