import { sortWith } from "effect/Array";
import * as Order from "effect/Order";

import { isIssued, unpaidStatus } from "../billing/invoice-status";
import type { Invoice } from "../billing/records";
import { calculateDocumentTotal, calculateNetTotals } from "../billing/totals";
import type { Day } from "../days";
import { sumOf, type Money } from "../numbers";
import {
  calculatePortion,
  subtractGroups,
  sumGroups,
  summarizeGroups,
  sumTaxes,
  type TaxSummary,
} from "../tax/groups";
import type { TaxGroup } from "../tax/records";
import type { CreditNote, Payment } from "./records";

/** The payments, refunds and credit notes of one invoice or one client. */
export type Ledger = {
  readonly payments: ReadonlyArray<Payment>;
  readonly creditNotes: ReadonlyArray<CreditNote>;
};

export type LedgerEntry = Payment | CreditNote;

export const isCreditNote = (entry: LedgerEntry): entry is CreditNote => "number" in entry;

export const getEntryDay = (entry: LedgerEntry): Day =>
  isCreditNote(entry) ? entry.issueDate : entry.paidAt;

/** Negative for a refund. */
export const getRevenue = ({ kind, amount }: Pick<Payment, "kind" | "amount">): Money =>
  kind === "refund" ? -amount : amount;

/** By how much `entry` lowers the balance. */
export function getSettledAmount(entry: LedgerEntry): Money {
  if (!isCreditNote(entry)) return getRevenue(entry);
  return entry.isVoid ? 0 : entry.amount;
}

/** By day, and within a day in the order of recording. */
export const listEntries = ({ payments, creditNotes }: Ledger): ReadonlyArray<LedgerEntry> =>
  sortWith(
    [...payments, ...creditNotes],
    (entry) => getEntryDay(entry) + entry.createdAt,
    Order.String,
  );

/** The entry that "Revert to sent" undoes. */
export const findRevertibleEntry = (ledger: Ledger): LedgerEntry | undefined =>
  listEntries(ledger)
    .filter((entry) => getSettledAmount(entry) > 0)
    .at(-1);

/** The day since which the balance has been 0 or less at the end of each day. */
function findPaidDay(total: Money, issueDate: Day, ledger: Ledger): Day | null {
  const closingBalances = new Map<Day, Money>();
  let balance = total;
  for (const entry of listEntries(ledger)) {
    balance -= getSettledAmount(entry);
    closingBalances.set(getEntryDay(entry), balance);
  }
  let paidDay = total === 0 ? issueDate : null;
  for (const [day, closingBalance] of closingBalances)
    paidDay = closingBalance > 0 ? null : (paidDay ?? day);
  return paidDay;
}

/** The fields that follow from the ledger, for an invoice that has no entries. */
export const UNSETTLED = {
  paidAt: null,
  paidAmount: 0,
  creditedAmount: 0,
  creditedGroups: [],
  isCancelled: false,
} as const;

/** Returns `invoice` as an issued one, with the status and the amounts that follow from `ledger`. */
export function applyLedger(invoice: Invoice, ledger: Ledger, today: Day): Invoice {
  const total = calculateDocumentTotal(invoice);
  const credits = ledger.creditNotes.filter(({ isVoid }) => !isVoid);
  const creditedAmount = sumOf(credits.map(({ amount }) => amount));
  const lastCredit = credits.at(-1);
  const paidAt = findPaidDay(total, invoice.issueDate, ledger);
  return {
    ...invoice,
    status: paidAt === null ? unpaidStatus(invoice.dueDate, today) : "paid",
    paidAt,
    paidAmount: sumOf(ledger.payments.map(getRevenue)),
    creditedAmount,
    creditedGroups: sumGroups(credits.flatMap(({ groups }) => groups)),
    // A debt that is written off was still billed, so its job needs no new invoice.
    isCancelled:
      lastCredit !== undefined && lastCredit.reason !== "writeOff" && creditedAmount >= total,
  };
}

export const calculateUncreditedAmount = (invoice: Invoice): Money =>
  calculateDocumentTotal(invoice) - invoice.creditedAmount;

export const calculateUncreditedGroups = (invoice: Invoice): ReadonlyArray<TaxGroup> =>
  subtractGroups(calculateNetTotals(invoice).groups, invoice.creditedGroups);

/** The bases and taxes in `paidAmount` of an invoice that bills `net`. */
function calculatePaidGroups(
  net: TaxSummary,
  creditedGroups: ReadonlyArray<TaxGroup>,
  paidAmount: Money,
): ReadonlyArray<TaxGroup> {
  // After a credit note is voided, the others' taxes can differ from a portion's by their rounding.
  const isRestPaid =
    creditedGroups.length > 0 &&
    paidAmount > 0 &&
    paidAmount === net.total - summarizeGroups(creditedGroups).total;
  return isRestPaid
    ? subtractGroups(net.groups, creditedGroups)
    : calculatePortion(net, Math.max(0, paidAmount));
}

export type InvoiceFigures = {
  /** What the invoice bills after its deductions. */
  readonly groups: ReadonlyArray<TaxGroup>;
  readonly taxable: Money;
  readonly total: Money;
  readonly balance: Money;
  readonly taxReceived: Money;
};

/** A negative `balance` is to be refunded. */
export function calculateInvoiceFigures(invoice: Invoice): InvoiceFigures {
  const net = calculateNetTotals(invoice);
  const total = Math.max(0, net.total);
  const paidGroups = isIssued(invoice)
    ? calculatePaidGroups(net, invoice.creditedGroups, invoice.paidAmount)
    : [];
  return {
    groups: net.groups,
    taxable: net.taxable,
    total,
    balance: total - invoice.creditedAmount - invoice.paidAmount,
    taxReceived: sumTaxes(paidGroups),
  };
}

export const calculateBalance = (invoice: Invoice): Money =>
  calculateInvoiceFigures(invoice).balance;

/** Returns all of an invoice's `payments`, each with the bases and taxes that it brought in or gave back. */
export function assignPaymentGroups<
  Entry extends Pick<Payment, "kind" | "amount" | "paidAt" | "createdAt">,
>(
  net: TaxSummary,
  creditedGroups: ReadonlyArray<TaxGroup>,
  payments: ReadonlyArray<Entry>,
): ReadonlyArray<Entry & Pick<Payment, "groups">> {
  let paidAmount = 0;
  return sortWith(payments, ({ paidAt, createdAt }) => paidAt + createdAt, Order.String).map(
    (payment) => {
      const groupsBefore = calculatePaidGroups(net, creditedGroups, paidAmount);
      paidAmount += getRevenue(payment);
      return {
        ...payment,
        groups: subtractGroups(calculatePaidGroups(net, creditedGroups, paidAmount), groupsBefore),
      };
    },
  );
}
