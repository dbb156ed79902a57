import type { PricedDocument } from "@panetally/contracts/billing/records";
import { calculateTotals, type Totals } from "@panetally/contracts/billing/totals";
import type { Day } from "@panetally/contracts/days";
import type { LineId } from "@panetally/contracts/ids";
import { priceOf, type Money } from "@panetally/contracts/numbers";
import type { Business, Party } from "@panetally/contracts/settings/records";
import type { Localizer } from "@panetally/i18n/localizer";

import type { DocumentSources, InvoiceSources, QuoteSources } from "./sources";

export type Labelled<Key extends string = string> = {
  readonly key: Key;
  readonly label: string;
  readonly value: string;
};

type DateKey = "issueDate" | "dueDate" | "validUntil" | "paidAt";
type BreakdownKey = "subtotal" | "discount" | "taxable" | "tax";

export type PartyView = {
  readonly name: string | null;
  /** Address, phone, email and tax number, where given. */
  readonly details: ReadonlyArray<string>;
};

export type LineView = {
  readonly id: LineId;
  readonly description: string;
  readonly sizes: ReadonlyArray<string>;
  /** With its unit. */
  readonly quantity: string;
  readonly unitPrice: string;
  readonly amount: string;
};

type SharedView = {
  readonly number: string;
  readonly from: PartyView;
  readonly to: PartyView;
  readonly job: { readonly title: string; readonly site: string | null } | null;
  readonly lines: ReadonlyArray<LineView>;
  /** The steps from the lines to the total. Empty when there is no discount and no tax. */
  readonly breakdown: ReadonlyArray<Labelled<BreakdownKey>>;
  readonly total: Labelled<"total">;
  readonly remarks: ReadonlyArray<Labelled<"note" | "payment">>;
};

/** A quote or an invoice as finished text, for the screen and the PDF alike. */
export type DocumentView = SharedView & {
  /** "Invoice" */
  readonly title: string;
  /** "Invoice INV-0001" */
  readonly name: string;
  readonly toLabel: string;
  readonly dates: ReadonlyArray<Labelled<DateKey>>;
  /** What the total means to the client: "Amount due". */
  readonly totalCaption: string;
};

type Parts = Pick<DocumentSources, "job"> & {
  readonly priced: PricedDocument;
  readonly business: Business;
  readonly recipient: Party;
};

const partyView = (
  { name, address, phone, email, taxNumber }: Party,
  { t }: Localizer,
): PartyView => {
  const taxLine = taxNumber === null ? null : t("document.taxNumber", { number: taxNumber });
  return { name, details: [address, phone, email, taxLine].filter((detail) => detail !== null) };
};

const labelled = <Key extends DateKey | "note" | "payment">(
  key: Key,
  value: string | null,
  { t }: Localizer,
): ReadonlyArray<Labelled<Key>> => {
  const name: DateKey | "note" | "payment" = key;
  return value === null ? [] : [{ key, label: t(`document.${name}`), value }];
};

const datesOf = <Key extends DateKey>(
  record: Readonly<Record<NoInfer<Key>, Day | null>>,
  keys: ReadonlyArray<Key>,
  localizer: Localizer,
): ReadonlyArray<Labelled<Key>> =>
  keys.flatMap((key) => {
    const day = record[key];
    return labelled(key, day === null ? null : localizer.format.day(day), localizer);
  });

const breakdownOf = (
  { priced, business: { taxName } }: Parts,
  totals: Totals,
  { t, format }: Localizer,
): SharedView["breakdown"] => {
  const row = (key: BreakdownKey, label: string, amount: Money): Labelled<BreakdownKey> => ({
    key,
    label,
    value: format.money(amount),
  });
  const discountLabel =
    priced.discountType === "percent"
      ? t("document.percentDiscount", { percent: format.percent(priced.discountValue) })
      : t("document.discount");
  const percent = format.percent(priced.taxPercent);
  const taxLabel =
    taxName === null
      ? t("document.tax", { percent })
      : t("document.namedTax", { taxName, percent });
  const discounted = totals.discount > 0;
  const taxed = priced.taxPercent > 0;
  return [
    (discounted || taxed) && row("subtotal", t("document.subtotal"), totals.subtotal),
    discounted && row("discount", discountLabel, -totals.discount),
    discounted && taxed && row("taxable", t("document.taxable"), totals.taxable),
    taxed && row("tax", taxLabel, totals.tax),
  ].filter((step) => step !== false);
};

// Japanese and Korean give a company another honorific than a person.
const COMPANY_FORM = /会社|회사|\([株有주]\)/;

const addressed = (name: string, { t }: Localizer): string =>
  t(
    COMPANY_FORM.test(name.normalize("NFKC")) ? "document.companyRecipient" : "document.recipient",
    { name },
  );

const sharedView = (parts: Parts, localizer: Localizer): SharedView => {
  const { priced, business, recipient, job } = parts;
  const { t, format } = localizer;
  const totals = calculateTotals(priced);
  const addressee = recipient.name && addressed(recipient.name, localizer);
  return {
    number: priced.number,
    from: partyView(business, localizer),
    to: partyView({ ...recipient, name: addressee }, localizer),
    job: job && {
      title: job.title,
      site: job.siteAddress === null ? null : t("document.site", { address: job.siteAddress }),
    },
    lines: priced.lines.map(({ id, description, sizes, quantity, unit, unitPrice }) => ({
      id,
      description,
      sizes: sizes?.rows.map((row) => format.sizeRow(row, sizes.measure)) ?? [],
      quantity: format.quantityOf(quantity, unit),
      unitPrice: format.money(unitPrice),
      amount: format.money(priceOf(quantity, unitPrice)),
    })),
    breakdown: breakdownOf(parts, totals, localizer),
    total: {
      key: "total",
      label: t(priced.taxPercent > 0 ? "document.totalWithTax" : "document.total"),
      value: format.money(totals.total),
    },
    remarks: [
      ...labelled("note", priced.note, localizer),
      ...labelled("payment", business.paymentInstructions, localizer),
    ],
  };
};

export const quoteView = (
  { quote, client, job, settings }: QuoteSources,
  localizer: Localizer,
): DocumentView => {
  const { t } = localizer;
  return {
    ...sharedView(
      { priced: quote, business: settings.business, recipient: client, job },
      localizer,
    ),
    title: t("document.quote"),
    name: t("document.quoteName", { number: quote.number }),
    toLabel: t("document.quoteFor"),
    dates: datesOf(quote, ["issueDate", "validUntil"], localizer),
    totalCaption: t("document.total"),
  };
};

/** Shows the details frozen on the invoice, and the current ones where none are. */
export const invoiceView = (
  { invoice, client, job, settings }: InvoiceSources,
  localizer: Localizer,
): DocumentView => {
  const { t } = localizer;
  const business = invoice.issuedBy ?? settings.business;
  const recipient = invoice.issuedTo ?? client;
  return {
    ...sharedView({ priced: invoice, business, recipient, job }, localizer),
    title: invoice.isDeposit ? t("document.depositInvoice") : t("document.invoice"),
    name: t("document.invoiceName", { number: invoice.number }),
    toLabel: t("document.billTo"),
    dates: datesOf(invoice, ["issueDate", "dueDate", "paidAt"], localizer),
    totalCaption: invoice.status === "paid" ? t("document.amountPaid") : t("document.amountDue"),
  };
};
