import type { Invoice } from "@panetally/contracts/billing/records";
import { calculateDocumentTotal } from "@panetally/contracts/billing/totals";
import { sumOf } from "@panetally/contracts/numbers";
import {
  getSettledAmount,
  isCreditNote,
  listEntries,
  type LedgerEntry,
} from "@panetally/contracts/payments/ledger";
import { createStatement } from "@panetally/contracts/payments/statement";
import { negateGroup, summarizeGroups } from "@panetally/contracts/tax/groups";
import type { Localizer } from "@panetally/i18n/localizer";

import { listInclusiveRows } from "./breakdown";
import {
  createPartiesView,
  getParties,
  listDates,
  listRemarks,
  type TabularView,
} from "./page-view";
import type { CreditNoteSources, ReceiptSources, StatementSources } from "./sources";

/** The receipt for a payment, or the confirmation of a refund. Its balance is that just after it. */
export function createReceiptView(sources: ReceiptSources, localizer: Localizer): TabularView {
  const { t, format } = localizer;
  const { invoice, ledger, payment } = sources;
  const parties = getParties(sources, invoice);
  const isRefund = payment.kind === "refund";
  const title = t(isRefund ? "document.refundReceipt" : "document.receipt");

  const entries = listEntries(ledger);
  const entriesSoFar = entries.slice(0, entries.findIndex(({ id }) => id === payment.id) + 1);
  const balance = calculateDocumentTotal(invoice) - sumOf(entriesSoFar.map(getSettledAmount));
  const summary = summarizeGroups(isRefund ? payment.groups.map(negateGroup) : payment.groups);
  const taxRows = listInclusiveRows(summary, { localizer, taxName: parties.business.taxName });
  const overpayment = {
    key: "overpayment",
    label: t("document.overpayment"),
    value: format.money(payment.amount - summary.total),
  };
  const amount = {
    key: "total",
    label: t(isRefund ? "document.amountRefunded" : "document.amountReceived"),
    value: format.money(payment.amount),
  };
  return {
    ...createPartiesView(parties, localizer),
    title,
    number: invoice.number,
    name: [title, invoice.number, payment.paidAt].join(" "),
    toLabel: t("document.client"),
    facts: [
      { key: "date", label: t("document.date"), value: format.day(payment.paidAt) },
      {
        key: "method",
        label: t("payments.method"),
        value: t(`payments.methods.${payment.method}`),
      },
    ],
    headline: amount,
    table: {
      headings: [t("document.description"), t("document.invoiceTotal"), t("payments.amount")],
      rows: [
        {
          text: describeInvoice(invoice, localizer),
          details: [],
          figures: [format.money(calculateDocumentTotal(invoice)), amount.value],
        },
      ],
    },
    breakdown:
      taxRows.length > 0 && summary.total < payment.amount ? [...taxRows, overpayment] : taxRows,
    total: amount,
    afterTotal: [
      { key: "balanceAfter", label: t("document.balance"), value: format.money(balance) },
    ],
    remarks: listRemarks({ note: payment.note }, localizer),
  };
}

export function createCreditNoteView(
  sources: CreditNoteSources,
  localizer: Localizer,
): TabularView {
  const { t, format } = localizer;
  const { invoice, creditNote } = sources;
  const parties = getParties(sources, creditNote);
  const amount = {
    key: "total",
    label: t("document.amountCredited"),
    value: format.money(creditNote.amount),
  };
  return {
    ...createPartiesView(parties, localizer),
    title: t(creditNote.isVoid ? "document.voidCreditNote" : "document.creditNote"),
    number: creditNote.number,
    name: describeEntry(creditNote, localizer),
    toLabel: t("document.client"),
    facts: [
      ...listDates({ issueDate: creditNote.issueDate }, localizer),
      { key: "invoice", label: t("document.invoice"), value: invoice.number },
    ],
    headline: amount,
    table: {
      headings: [t("document.description"), t("payments.amount")],
      rows: [
        {
          text: t(`payments.reasons.${creditNote.reason}`),
          details: [describeInvoice(invoice, localizer)],
          figures: [amount.value],
        },
      ],
    },
    breakdown: listInclusiveRows(summarizeGroups(creditNote.groups), {
      localizer,
      taxName: getParties(sources, invoice).business.taxName,
    }),
    total: amount,
    afterTotal: [],
    remarks: listRemarks({ note: creditNote.note }, localizer),
  };
}

export function createStatementView(sources: StatementSources, localizer: Localizer): TabularView {
  const { t, format } = localizer;
  const { account, fromDay, today } = sources;
  const { openingBalance, rows, closingBalance } = createStatement(account, fromDay);
  const title = t("document.statement");
  const openingRows =
    fromDay === null
      ? []
      : [
          {
            text: t("document.openingBalance"),
            details: [],
            figures: [format.day(fromDay), "", format.money(openingBalance)],
          },
        ];
  const entryRows = rows.map(({ day, invoiceNumber, entry, amount, balance }) => {
    const invoiceName = t("document.invoiceName", { number: invoiceNumber });
    return {
      text: entry === null ? invoiceName : describeEntry(entry, localizer),
      details: entry === null ? [] : [invoiceName],
      figures: [format.day(day), format.money(amount), format.money(balance)],
    };
  });
  return {
    ...createPartiesView(getParties(sources), localizer),
    title,
    number: "",
    name: [title, sources.client.name, today].join(" "),
    toLabel: t("document.client"),
    facts: listDates({ issueDate: today }, localizer),
    headline: {
      key: "total",
      label: t(closingBalance < 0 ? "document.refundDue" : "document.amountDue"),
      value: format.money(Math.abs(closingBalance)),
    },
    table: {
      headings: [
        t("document.description"),
        t("document.date"),
        t("payments.amount"),
        t("document.balance"),
      ],
      rows: [...openingRows, ...entryRows],
    },
    breakdown: [],
    total: { key: "total", label: t("document.balance"), value: format.money(closingBalance) },
    afterTotal: [],
    remarks: listRemarks(
      { payment: closingBalance > 0 ? sources.settings.business.paymentInstructions : null },
      localizer,
    ),
  };
}

function describeInvoice({ number, issueDate }: Invoice, { t, format }: Localizer): string {
  return t("document.invoiceOfDay", { number, date: format.day(issueDate) });
}

/** "Payment", "Refund" or "Credit note CN-0001". */
export function describeEntry(entry: LedgerEntry, { t }: Localizer): string {
  return isCreditNote(entry)
    ? t("document.creditNoteName", { number: entry.number })
    : t(`payments.kinds.${entry.kind}`);
}
