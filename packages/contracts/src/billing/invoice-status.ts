import { addDays, daysBetween, type Day } from "../days";
import type { Invoice, InvoiceStatus } from "./records";

/** What a client owes. A draft is not owed yet. */
export const UNPAID_STATUSES: ReadonlyArray<InvoiceStatus> = ["sent", "overdue"];

export const isUnpaid = ({ status }: Pick<Invoice, "status">): boolean =>
  UNPAID_STATUSES.includes(status);

/** `change` is an edit or a deletion. */
export type InvoiceTransition = "send" | "pay" | "revert" | "change";

const ALLOWED_FROM: Readonly<Record<InvoiceTransition, ReadonlyArray<InvoiceStatus>>> = {
  send: ["draft"],
  pay: ["draft", ...UNPAID_STATUSES],
  revert: ["paid"],
  change: ["draft", ...UNPAID_STATUSES],
};

export const allows = ({ status }: Pick<Invoice, "status">, move: InvoiceTransition): boolean =>
  ALLOWED_FROM[move].includes(status);

/** The status of an invoice that is sent and not paid. It is not late on its due date. */
export const unpaidStatus = (dueDate: Day, today: Day): InvoiceStatus =>
  dueDate < today ? "overdue" : "sent";

/** Zero for an invoice that is not late. */
export const daysOverdue = (invoice: Pick<Invoice, "status" | "dueDate">, today: Day): number =>
  isUnpaid(invoice) ? Math.max(0, daysBetween(invoice.dueDate, today)) : 0;

export const dueDateFor = (issueDate: Day, paymentTermsDays: number): Day =>
  addDays(issueDate, paymentTermsDays);

/** After a revert the earlier day is offered, so that mending a typo does not move revenue. */
export const offeredPaidDay = ({ lastPaidAt }: Pick<Invoice, "lastPaidAt">, today: Day): Day =>
  lastPaidAt !== null && lastPaidAt < today ? lastPaidAt : today;
