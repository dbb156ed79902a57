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
import { getInvoiceTitles, getPageSetup, getTitle, type PageSetup } from "./page-setup";
import {
  createPartiesView,
  listDates,
  listReferences,
  listRemarks,
  type Labelled,
  type PageView,
} from "./page-view";
import { getChargedUnit, listSizeViews, type SizeView } from "./size-views";
import type { InvoiceSources, QuoteSources } from "./sources";

export type LineView = {
  readonly id: LineId;
  readonly description: string;
  readonly code: string | null;
  readonly sizes: ReadonlyArray<SizeView>;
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
  readonly codeLabel: string;
  /** Whether the lines' prices and amounts have a tax in them. */
  readonly isTaxIncluded: boolean;
};

function createLineViews(priced: PricedDocument, setup: PageSetup, localizer: Localizer) {
  const { t, format } = localizer;
  const { taxName } = setup.business;
  const getLineTax = ({ taxParts }: Line) => taxParts ?? getTax(priced);
  const taxes = priced.lines.map(getLineTax);
  const hasMixedTaxes = new Set(taxes.map(getTaxKey)).size > 1;
  const isTaxIncluded = priced.pricesIncludeTax && taxes.some((tax) => sumTaxPercents(tax) > 0);
  const createLineView = (line: Line): LineView => {
    const { id, description, code, quantity, unit, unitPrice } = line;
    return {
      id,
      description,
      code,
      sizes: listSizeViews(line.sizes, getChargedUnit(line), localizer),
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
    codeLabel: setup.pageOptions.lineCodeLabel ?? t("document.code"),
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
  const setup = getPageSetup(sources, quote);
  const { taxName, paymentInstructions } = setup.business;
  const { terms, isTaxBaseShown, isSignatureBoxShown } = setup.pageOptions;
  const title = getTitle(setup, "quote", localizer);
  const totals = calculateTotals(quote);
  const number = formatQuoteNumber(quote, localizer);
  const total = { key: "total", label: t("document.total"), value: format.money(totals.total) };
  return {
    ...createPartiesView(setup, localizer),
    ...createLineViews(quote, setup, localizer),
    title,
    number,
    name: `${title} ${number}`,
    toLabel: t("document.quoteFor"),
    facts: listDates({ issueDate: quote.issueDate, validUntil: quote.validUntil }, localizer),
    references: listReferences(quote, localizer),
    headline: total,
    breakdown: listPriceRows(quote, totals, { localizer, taxName, isTaxBaseShown }),
    total: hasTaxRate(totals.groups) ? { ...total, label: t("document.totalWithTax") } : total,
    totalAmount: totals.total,
    afterTotal: [],
    remarks: listRemarks(
      { note: quote.note, payment: paymentInstructions, terms: terms.quote },
      localizer,
    ),
    ...((isSignatureBoxShown || quote.signature !== null) && {
      signOff: { heading: getTitle(setup, "acceptance", localizer), signature: quote.signature },
    }),
    photos: quote.photos,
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
  const setup = getPageSetup(sources, invoice);
  const { taxName, paymentInstructions } = setup.business;
  const { terms, isTaxBaseShown } = setup.pageOptions;
  const signature = setup.job?.signature ?? null;
  const fullPrice = calculateTotals(invoice);
  const titles = getInvoiceTitles(setup, invoice, localizer);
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
    ...createPartiesView(setup, localizer),
    ...createLineViews(invoice, setup, localizer),
    title: titles.heading,
    number: invoice.number,
    name: `${titles.name} ${invoice.number}`,
    toLabel: t("document.billTo"),
    facts: listDates({ issueDate: invoice.issueDate, dueDate: invoice.dueDate, paidAt }, localizer),
    references: listReferences(invoice, localizer),
    headline: createInvoiceHeadline(invoice, balance, localizer),
    breakdown: [
      ...listPriceRows(invoice, fullPrice, { localizer, taxName, isTaxBaseShown }),
      ...deductionRows,
    ],
    total: {
      key: "total",
      label: t(hasTaxRate(fullPrice.groups) ? "document.totalWithTax" : "document.total"),
      value: format.money(total),
    },
    totalAmount: total,
    amountToPay: balance,
    afterTotal: [
      ...netTaxRows,
      ...(isBalanceShown ? listSettlementRows(invoice, balance, localizer) : []),
    ],
    remarks: listRemarks(
      { note: invoice.note, payment: paymentInstructions, terms: terms.invoice },
      localizer,
    ),
    ...(signature && { signOff: { heading: t("document.completion"), signature } }),
    photos: invoice.photos,
  };
}
