import { frozenDetails, NOT_FROZEN } from "@panetally/contracts/billing/frozen-details";
import { depositPlanOf, offeredDeposit } from "@panetally/contracts/billing/invoice-plan";
import { dueDateFor, unpaidStatus } from "@panetally/contracts/billing/invoice-status";
import { documentNumber } from "@panetally/contracts/billing/numbering";
import type {
  Invoice,
  InvoiceStatus,
  Line,
  Quote,
  QuoteStatus,
} from "@panetally/contracts/billing/records";
import { calculateTotals } from "@panetally/contracts/billing/totals";
import { addDays, daysBetween, type Day } from "@panetally/contracts/days";
import type { LineId } from "@panetally/contracts/ids";
import type { Settings } from "@panetally/contracts/settings/records";

import type { Chance } from "./chance";
import type { Work } from "./jobs";
import { lineOf } from "./trades";

type Office = { readonly chance: Chance; readonly settings: Settings; readonly today: Day };
type Unnumbered = Omit<Invoice, "number">;

const NO_DISCOUNT = { discountType: "none", discountValue: 0 } as const;
const DISCOUNTS = [
  { discountType: "percent", discountValue: 5000 },
  { discountType: "fixed", discountValue: 5000 },
] as const;

const quoteFor = (
  { chance, settings }: Office,
  { job, lines, enteredOn }: Work,
  status: QuoteStatus,
  sequence: number,
): Quote => ({
  id: chance.id(),
  jobId: job.id,
  number: documentNumber(settings.quotePrefix, sequence),
  issueDate: enteredOn,
  validUntil: addDays(enteredOn, 30),
  status,
  ...(chance.oneIn(5) ? chance.pick(DISCOUNTS) : NO_DISCOUNT),
  taxPercent: settings.defaultTaxPercent,
  note: chance.oneIn(3) ? "Glass is made to measure and takes about two weeks." : null,
  lines,
});

const invoicesFor = (office: Office, work: Work, quote?: Quote): ReadonlyArray<Unnumbered> => {
  const { chance, settings, today } = office;
  const { job, client, stage, enteredOn, workedOn } = work;

  const bill = (status: InvoiceStatus, issueDate: Day, lines: ReadonlyArray<Line>): Unnumbered => {
    const dueDate = dueDateFor(issueDate, settings.paymentTermsDays);
    const wait = quote === undefined ? 0 : chance.between(1, 15);
    const paidOn = addDays(issueDate, Math.min(wait, daysBetween(issueDate, today)));
    return {
      id: chance.id(),
      clientId: client.id,
      jobId: job.id,
      issueDate,
      dueDate,
      status: status === "sent" ? unpaidStatus(dueDate, today) : status,
      ...NO_DISCOUNT,
      taxPercent: settings.defaultTaxPercent,
      note: null,
      lines,
      isDeposit: false,
      paidAt: status === "paid" ? paidOn : null,
      lastPaidAt: null,
      ...(status === "draft" ? NOT_FROZEN : frozenDetails(client, settings.business)),
    };
  };
  const onCompletion = (lines: ReadonlyArray<Line>) =>
    stage.invoice && workedOn ? [bill(stage.invoice, workedOn, lines)] : [];

  if (quote === undefined) return onCompletion(work.lines);
  if (stage.deposit === undefined) {
    const { discountType, discountValue } = quote;
    const copies = quote.lines.map((line) => ({ ...line, id: chance.id<LineId>() }));
    return onCompletion(copies).map((invoice) => ({ ...invoice, discountType, discountValue }));
  }
  const { amount } = depositPlanOf(quote, offeredDeposit(quote, []));
  const deposit = lineOf(chance, [`50% deposit on quote ${quote.number}`, amount]);
  const left = calculateTotals(quote).taxable - amount;
  return [
    { ...bill(stage.deposit, addDays(enteredOn, 1), [deposit]), isDeposit: true },
    ...onCompletion([lineOf(chance, [`Balance of quote ${quote.number}`, left])]),
  ];
};

export const samplePaperwork = (
  office: Office,
  works: ReadonlyArray<Work>,
): { readonly quote: ReadonlyArray<Quote>; readonly invoice: ReadonlyArray<Invoice> } => {
  const quotes: Array<Quote> = [];
  const invoices: Array<Unnumbered> = [];
  for (const work of works) {
    const quote = work.stage.quote && quoteFor(office, work, work.stage.quote, quotes.length + 1);
    if (quote !== undefined) quotes.push(quote);
    invoices.push(...invoicesFor(office, work, quote));
  }
  return {
    quote: quotes,
    invoice: invoices
      .sort((one, other) => one.issueDate.localeCompare(other.issueDate))
      .map((invoice, index) => ({
        ...invoice,
        number: documentNumber(office.settings.invoicePrefix, index + 1),
      })),
  };
};
