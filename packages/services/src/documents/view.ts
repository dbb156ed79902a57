import type { Invoice, Line, PricedDocument, Quote } from "@panetally/contracts/billing/records";
import {
  calculateTotals,
  isCountedLine,
  subtractDeductions,
} from "@panetally/contracts/billing/totals";
import type { LineId } from "@panetally/contracts/ids";
import { priceOf, type Money } from "@panetally/contracts/numbers";
import { calculateInvoiceFigures } from "@panetally/contracts/payments/ledger";
import { getTax, getTaxKey, sumTaxPercents } from "@panetally/contracts/tax/rates";
import type { Localizer } from "@panetally/i18n/localizer";
import { describeTax } from "@panetally/i18n/tax-text";

import { hasTaxRate, listDeductionRows, listNetTaxRows, listPriceRows } from "./breakdown";
import {
  createPartiesView,
  getParties,
  listDates,
  listRemarks,
  type Labelled,
  type PageView,
} from "./page-view";
import type { InvoiceSources, QuoteSources } from "./sources";

export type LineView = {
  readonly id: LineId;
  readonly description: string;
  readonly sizes: ReadonlyArray<string>;
  /** With its unit. */
  readonly quantity: string;
  readonly unitPrice: string;
  readonly amount: string;
  /** Null unless the document's lines differ in tax. */
  readonly tax: string | null;
};

/** A quote or an invoice as finished text, for the screen and the PDF alike. */
export type DocumentView = PageView & {
  readonly lines: ReadonlyArray<LineView>;
  /** The optional lines that are not chosen. */
  readonly options: ReadonlyArray<LineView>;
  /** Whether the lines' prices and amounts have a tax in them. */
  readonly isTaxIncluded: boolean;
};

function createLineViews(priced: PricedDocument, taxName: string | null, localizer: Localizer) {
  const { format } = localizer;
  const getLineTax = ({ taxParts }: Line) => taxParts ?? getTax(priced);
  const taxes = priced.lines.map(getLineTax);
  const hasMixedTaxes = new Set(taxes.map(getTaxKey)).size > 1;
  const isTaxIncluded = priced.pricesIncludeTax && taxes.some((tax) => sumTaxPercents(tax) > 0);
  const createLineView = (line: Line): LineView => {
    const { id, description, sizes, quantity, unit, unitPrice } = line;
    return {
      id,
      description,
      sizes: sizes?.rows.map((row) => format.sizeRow(row, sizes.measure)) ?? [],
      quantity: format.quantityOf(quantity, unit),
      unitPrice: format.money(unitPrice),
      amount: format.money(priceOf(quantity, unitPrice)),
      tax: hasMixedTaxes ? describeTax(getLineTax(line), taxName, localizer) : null,
    };
  };
  return {
    lines: priced.lines.filter(isCountedLine).map(createLineView),
    options: priced.lines.filter((line) => !isCountedLine(line)).map(createLineView),
    isTaxIncluded,
  };
}

/** "QUO-0007", or from the second revision on "QUO-0007 rev. 2". */
export const formatQuoteNumber = (
  { number, revision }: Pick<Quote, "number" | "revision">,
  { t, format }: Localizer,
): string =>
  revision === 1
    ? number
    : t("document.revisedNumber", { number, revision: format.count(revision) });

export function createQuoteView(sources: QuoteSources, localizer: Localizer): DocumentView {
  const { t, format } = localizer;
  const { quote } = sources;
  const parties = getParties(sources);
  const { taxName, paymentInstructions } = parties.business;
  const totals = calculateTotals(quote);
  const number = formatQuoteNumber(quote, localizer);
  const total = { key: "total", label: t("document.total"), value: format.money(totals.total) };
  return {
    ...createPartiesView(parties, localizer),
    ...createLineViews(quote, taxName, localizer),
    title: t("document.quote"),
    number,
    name: t("document.quoteName", { number }),
    toLabel: t("document.quoteFor"),
    facts: listDates({ issueDate: quote.issueDate, validUntil: quote.validUntil }, localizer),
    headline: total,
    breakdown: listPriceRows(quote, totals, { localizer, taxName }),
    total: hasTaxRate(totals.groups) ? { ...total, label: t("document.totalWithTax") } : total,
    afterTotal: [],
    remarks: listRemarks({ note: quote.note, payment: paymentInstructions }, localizer),
  };
}

function createInvoiceHeadline(
  invoice: Invoice,
  balance: Money,
  { t, format }: Localizer,
): Labelled {
  const createRow = (label: string, amount: Money) => ({
    key: "total",
    label,
    value: format.money(amount),
  });
  if (balance < 0) return createRow(t("document.refundDue"), -balance);
  if (invoice.isCancelled) return createRow(t("billing.invoices.statuses.cancelled"), balance);
  const isPaidInFull = invoice.status === "paid" && invoice.creditedAmount === 0;
  return isPaidInFull
    ? createRow(t("document.amountPaid"), invoice.paidAmount)
    : createRow(t("document.amountDue"), balance);
}

/** The steps from an invoice's total to its balance. */
function listSettlementRows(
  { paidAmount, creditedAmount }: Invoice,
  balance: Money,
  { t, format }: Localizer,
): ReadonlyArray<Labelled> {
  return [
    creditedAmount > 0 && {
      key: "credited",
      label: t("document.credited"),
      value: format.money(-creditedAmount),
    },
    paidAmount > 0 && {
      key: "received",
      label: t("document.received"),
      value: format.money(-paidAmount),
    },
    { key: "balance", label: t("document.balance"), value: format.money(balance) },
  ].filter((row) => row !== false);
}

/** Without `isBalanceAlwaysShown`, there is no balance row while nothing is settled, or once payments alone have settled everything. */
export function createInvoiceView(
  sources: InvoiceSources,
  localizer: Localizer,
  { isBalanceAlwaysShown = false } = {},
): DocumentView {
  const { t, format } = localizer;
  const { invoice } = sources;
  const parties = getParties(sources, invoice);
  const { taxName, paymentInstructions } = parties.business;
  const fullPrice = calculateTotals(invoice);
  const { total, balance } = calculateInvoiceFigures(invoice);
  const deductionRows = listDeductionRows(fullPrice.total, invoice.deductions, localizer);
  const netTaxRows =
    deductionRows.length === 0 || total === 0
      ? []
      : listNetTaxRows(subtractDeductions(fullPrice, invoice.deductions), { localizer, taxName });
  const isBalanceShown =
    isBalanceAlwaysShown || invoice.creditedAmount > 0 || (invoice.paidAmount > 0 && balance !== 0);
  // An invoice that credit notes alone have settled was never paid.
  const paidAt = invoice.creditedAmount > 0 && invoice.paidAmount === 0 ? null : invoice.paidAt;
  return {
    ...createPartiesView(parties, localizer),
    ...createLineViews(invoice, taxName, localizer),
    title: invoice.isDeposit ? t("document.depositInvoice") : t("document.invoice"),
    number: invoice.number,
    name: t("document.invoiceName", { number: invoice.number }),
    toLabel: t("document.billTo"),
    facts: listDates({ issueDate: invoice.issueDate, dueDate: invoice.dueDate, paidAt }, localizer),
    headline: createInvoiceHeadline(invoice, balance, localizer),
    breakdown: [...listPriceRows(invoice, fullPrice, { localizer, taxName }), ...deductionRows],
    total: {
      key: "total",
      label: t(hasTaxRate(fullPrice.groups) ? "document.totalWithTax" : "document.total"),
      value: format.money(total),
    },
    afterTotal: [
      ...netTaxRows,
      ...(isBalanceShown ? listSettlementRows(invoice, balance, localizer) : []),
    ],
    remarks: listRemarks({ note: invoice.note, payment: paymentInstructions }, localizer),
  };
}
