import { addDays, daysBetween, type Day } from "../days";
import type { Invoice, Quote } from "./records";

type DatedDocument = Pick<Invoice | Quote, "status" | "issueDate" | "isIssueDateFixed">;

/** Whether `document` would get a new issue date if it were sent on `day`. */
export const hasStaleIssueDate = (
  { status, issueDate, isIssueDateFixed }: DatedDocument,
  day: Day,
): boolean => status === "draft" && !isIssueDateFixed && issueDate < day;

const LAST_DAY = "9999-12-31";

const shiftDeadline = (deadline: Day, issueDate: Day, day: Day): Day =>
  addDays(deadline, Math.min(daysBetween(issueDate, day), daysBetween(deadline, LAST_DAY)));

/** Returns `invoice` as it is issued on `day`, with the same number of days to pay. */
export const redateInvoice = (invoice: Invoice, day: Day): Invoice =>
  hasStaleIssueDate(invoice, day)
    ? {
        ...invoice,
        issueDate: day,
        dueDate: shiftDeadline(invoice.dueDate, invoice.issueDate, day),
      }
    : invoice;

/** Returns `quote` as it is issued on `day`, valid for the same number of days. */
export const redateQuote = (quote: Quote, day: Day): Quote =>
  hasStaleIssueDate(quote, day)
    ? {
        ...quote,
        issueDate: day,
        validUntil: shiftDeadline(quote.validUntil, quote.issueDate, day),
      }
    : quote;
