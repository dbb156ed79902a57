import type { Invoice } from "@panetally/contracts/billing/records";
import { calculateDocumentTotal } from "@panetally/contracts/billing/totals";
import { sumOf } from "@panetally/contracts/numbers";
import {
  getSettledAmount,
  isCreditNote,
  listEntries,
  type LedgerEntry,
} from "@panetally/contracts/payments/ledger";
import {
  formatReceiptNumber,
  getReceiptSequence,
} from "@panetally/contracts/payments/receipt-numbers";
import { createStatement } from "@panetally/contracts/payments/statement";
import { negateGroup, summarizeGroups } from "@panetally/contracts/tax/groups";
import type { Localizer } from "@panetally/i18n/localizer";

import { listInclusiveRows } from "./breakdown";
import { getInvoiceTitles, getPageSetup, getTitle, type PageSetup } from "./page-setup";
import { createPartiesView, listDates, listRemarks, type TabularView } from "./page-view";
import type { CreditNoteSources, ReceiptSources, StatementSources } from "./sources";

/** The receipt for a payment, or the confirmation of a refund. Its balance is that just after it. */
export function createReceiptView(sources: ReceiptSources, localizer: Localizer): TabularView {
  const { t, format } = localizer;
  const { invoice, ledger, payment } = sources;
  const setup = getPageSetup(sources, invoice);
  const isRefund = payment.kind === "refund";
  const title = isRefund ? t("document.refundReceipt") : getTitle(setup, "receipt", localizer);

  const entries = listEntries(ledger);
  const entriesSoFar = entries.slice(0, entries.findIndex(({ id }) => id === payment.id) + 1);
  const number = formatReceiptNumber(
    invoice.number,
    getReceiptSequence(ledger.payments, payment.id),
  );
  const balance = calculateDocumentTotal(invoice) - sumOf(entriesSoFar.map(getSettledAmount));
  const summary = summarizeGroups(isRefund ? payment.groups.map(negateGroup) : payment.groups);
  const taxRows = listInclusiveRows(summary, {
    localizer,
    taxName: setup.business.taxName,
    isTaxBaseShown: setup.pageOptions.isTaxBaseShown,
  });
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
    ...createPartiesView(setup, localizer),
    title,
    number,
    name: [title, number, payment.paidAt].join(" "),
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
          text: describeInvoice(invoice, setup, localizer),
          details: [],
          figures: [format.money(calculateDocumentTotal(invoice)), amount.value],
        },
      ],
    },
    breakdown:
      taxRows.length > 0 && summary.total < payment.amount ? [...taxRows, overpayment] : taxRows,
    total: amount,
    totalAmount: payment.amount,
    afterTotal: [
      { key: "balanceAfter", label: t("document.balance"), value: format.money(balance) },
    ],
    remarks: listRemarks(
      { note: payment.note, terms: isRefund ? null : setup.pageOptions.terms.receipt },
      localizer,
    ),
  };
}

export function createCreditNoteView(
  sources: CreditNoteSources,
  localizer: Localizer,
): TabularView {
  const { t, format } = localizer;
  const { invoice, creditNote } = sources;
  const setup = getPageSetup(sources, creditNote);
  const title = getTitle(setup, "creditNote", localizer);
  const amount = {
    key: "total",
    label: t("document.amountCredited"),
    value: format.money(creditNote.amount),
  };
  return {
    ...createPartiesView(setup, localizer),
    title: creditNote.isVoid ? t("document.voidCreditNote") : title,
    number: creditNote.number,
    name: `${title} ${creditNote.number}`,
    toLabel: t("document.client"),
    facts: [
      ...listDates({ issueDate: creditNote.issueDate }, localizer),
      {
        key: "invoice",
        label: getInvoiceTitles(setup, invoice, localizer).name,
        value: invoice.number,
      },
    ],
    headline: amount,
    table: {
      headings: [t("document.description"), t("payments.amount")],
      rows: [
        {
          text: t(`payments.reasons.${creditNote.reason}`),
          details: [describeInvoice(invoice, setup, localizer)],
          figures: [amount.value],
        },
      ],
    },
    breakdown: listInclusiveRows(summarizeGroups(creditNote.groups), {
      localizer,
      taxName: getPageSetup(sources, invoice).business.taxName,
    }),
    total: amount,
    totalAmount: creditNote.amount,
    afterTotal: [],
    remarks: listRemarks(
      { note: creditNote.note, terms: setup.pageOptions.terms.creditNote },
      localizer,
    ),
  };
}

export function createStatementView(sources: StatementSources, localizer: Localizer): TabularView {
  const { t, format } = localizer;
  const { account, fromDay, today } = sources;
  const { openingBalance, rows, closingBalance } = createStatement(account, fromDay);
  const title = t("document.statement");
  const setup = getPageSetup(sources);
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
    const invoiceName = `${getTitle(setup, "invoice", localizer)} ${invoiceNumber}`;
    return {
      text: entry === null ? invoiceName : describeEntry(entry, localizer),
      details: entry === null ? [] : [invoiceName],
      figures: [format.day(day), format.money(amount), format.money(balance)],
    };
  });
  return {
    ...createPartiesView(setup, localizer),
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

function describeInvoice(invoice: Invoice, setup: PageSetup, localizer: Localizer): string {
  const title = getInvoiceTitles(setup, invoice, localizer).name;
  return localizer.t("document.invoiceOfDay", {
    title,
    number: invoice.number,
    date: localizer.format.day(invoice.issueDate),
  });
}

/** "Payment", "Refund" or "Credit note CN-0001". */
export function describeEntry(entry: LedgerEntry, { t }: Localizer): string {
  return isCreditNote(entry)
    ? t("document.creditNoteName", { number: entry.number })
    : t(`payments.kinds.${entry.kind}`);
}
