import type { Invoice } from "@panetally/contracts/billing/records";
import { calculateNetTotals } from "@panetally/contracts/billing/totals";
import { addDays, daysBetween, type Day } from "@panetally/contracts/days";
import type { Money } from "@panetally/contracts/numbers";
import { assignPaymentGroups, type Ledger } from "@panetally/contracts/payments/ledger";
import type { CreditNote, CreditReason, Payment } from "@panetally/contracts/payments/records";
import { calculatePortion, subtractGroups, sumGroups } from "@panetally/contracts/tax/groups";

import type { SampleContext } from "./documents";

export type Settlement =
  | "none"
  | "inFull"
  | "paidToday"
  | "instalments"
  | "partPaid"
  | "refund"
  | "writeOff";

const CREDIT_AMOUNT = 2500;

function createEntries(
  { chance, today }: SampleContext,
  invoice: Invoice,
  settlement: Settlement,
): Ledger {
  const {
    id: invoiceId,
    issueDate,
    letterheadId,
    issuedBy,
    issuedTo,
    isIssuedToCompany,
    issuedJob,
  } = invoice;
  const netTotals = calculateNetTotals(invoice);
  const { total } = netTotals;
  const isRepair = !invoice.isDeposit && !invoice.isFinal;
  const delayDays = isRepair ? 0 : chance.between(1, invoice.isDeposit ? 2 : 10);
  const lastDay = addDays(issueDate, Math.min(delayDays, daysBetween(issueDate, today)));
  const firstAmount = Math.round(total / 200) * 100;

  const createPayment = (
    amount: Money,
    paidAt: Day,
    kind: Payment["kind"] = "payment",
  ): Payment => ({
    id: chance.id(),
    invoiceId,
    clientId: invoice.clientId,
    kind,
    paidAt,
    amount,
    groups: [],
    method: isRepair ? chance.pick(["cash", "card"] as const) : "transfer",
    note: null,
    receiptSequence: null,
    createdAt: `${paidAt}T${kind === "refund" ? 14 : 12}:00:00.000Z`,
  });
  const createCreditNote = (reason: CreditReason, note: string | null): CreditNote => ({
    id: chance.id(),
    number: "",
    invoiceId,
    issueDate: lastDay,
    reason,
    note,
    amount: CREDIT_AMOUNT,
    groups: subtractGroups(netTotals.groups, calculatePortion(netTotals, total - CREDIT_AMOUNT)),
    isVoid: false,
    letterheadId,
    issuedBy,
    issuedTo,
    isIssuedToCompany,
    issuedJob,
    createdAt: `${lastDay}T13:00:00.000Z`,
  });

  switch (settlement) {
    case "none":
      return { payments: [], creditNotes: [] };
    case "inFull":
      return { payments: [createPayment(total, lastDay)], creditNotes: [] };
    case "paidToday":
      return { payments: [createPayment(total, today)], creditNotes: [] };
    case "partPaid":
      return { payments: [createPayment(firstAmount, lastDay)], creditNotes: [] };
    case "instalments":
      return {
        payments: [
          createPayment(firstAmount, issueDate),
          createPayment(total - firstAmount, lastDay),
        ],
        creditNotes: [],
      };
    case "refund":
      return {
        payments: [
          createPayment(total, issueDate),
          createPayment(CREDIT_AMOUNT, lastDay, "refund"),
        ],
        creditNotes: [createCreditNote("correction", "Small scratch on the frame")],
      };
    case "writeOff":
      return {
        payments: [createPayment(total - CREDIT_AMOUNT, issueDate)],
        creditNotes: [createCreditNote("writeOff", null)],
      };
  }
}

/** The credit notes are numbered later, across all invoices. */
export function createSampleLedger(
  context: SampleContext,
  invoice: Invoice,
  settlement: Settlement,
): Ledger {
  const { payments, creditNotes } = createEntries(context, invoice, settlement);
  const creditedGroups = sumGroups(creditNotes.flatMap(({ groups }) => groups));
  return {
    creditNotes,
    payments: assignPaymentGroups(calculateNetTotals(invoice), creditedGroups, payments),
  };
}
