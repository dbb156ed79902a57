import type { Lists } from "@panetally/contracts/backup/format";
import { createDeduction } from "@panetally/contracts/billing/deductions";
import { createDepositPricing } from "@panetally/contracts/billing/deposits";
import { copyJob, copyRecipient, NOT_FROZEN } from "@panetally/contracts/billing/frozen-details";
import { dueDateFor } from "@panetally/contracts/billing/invoice-status";
import { documentNumber } from "@panetally/contracts/billing/numbering";
import { getInvoicePricing, type Pricing } from "@panetally/contracts/billing/quote-pricing";
import { validUntilFor } from "@panetally/contracts/billing/quote-status";
import type { FrozenDetails } from "@panetally/contracts/billing/records";
import type {
  Invoice,
  InvoiceStatus,
  Quote,
  QuoteRevision,
  QuoteStatus,
} from "@panetally/contracts/billing/records";
import { calculateTotals } from "@panetally/contracts/billing/totals";
import { addDays, type Day } from "@panetally/contracts/days";
import { NO_EXTRAS } from "@panetally/contracts/documents/defaults";
import type { LetterheadId } from "@panetally/contracts/ids";
import { percentOf } from "@panetally/contracts/numbers";
import { applyLedger, UNSETTLED } from "@panetally/contracts/payments/ledger";
import type { Settings } from "@panetally/contracts/settings/records";
import { createUnnamedTax, getTaxFields } from "@panetally/contracts/tax/rates";
import type { Tax } from "@panetally/contracts/tax/records";

import { drawSignature } from "./branding";
import type { Chance } from "./chance";
import type { Work } from "./jobs";
import { createSampleLedger } from "./payments";
import { lineOf } from "./trades";

export type SampleContext = {
  readonly chance: Chance;
  readonly settings: Settings;
  readonly letterheadId: LetterheadId;
  readonly today: Day;
};

const freezeDetails = (
  { settings, letterheadId }: SampleContext,
  { client, job }: Work,
  isFinal: boolean,
): FrozenDetails => ({
  ...copyRecipient(client),
  letterheadId,
  issuedBy: settings.business,
  issuedJob: copyJob(job, isFinal),
});

const SIGNED_QUOTE_INTERVAL = 7;

export const TAX_PERCENT = 8000;
export const SALES_TAX: Tax = [{ name: "Sales tax", percent: TAX_PERCENT }];

const NO_DISCOUNT = { discountType: "none", discountValue: 0 } as const;
const DISCOUNTS = [
  { discountType: "percent", discountValue: 5000 },
  { discountType: "fixed", discountValue: 5000 },
] as const;
const DEPOSIT_PERCENT = 50_000;

function createQuote(
  context: SampleContext,
  work: Work,
  status: QuoteStatus,
  sequence: number,
): Quote {
  const { chance, settings } = context;
  const { job, client, lines, enteredOn, stage } = work;
  const isSigned = status === "accepted" && sequence % SIGNED_QUOTE_INTERVAL === 0;
  const isLabourUntaxed = chance.oneIn(6);
  const option = lineOf(chance, ["Easy-clean coating", 9500]);
  return {
    id: chance.id(),
    jobId: job.id,
    number: documentNumber(settings.quotePrefix, sequence),
    revision: stage.isRevised ? 2 : 1,
    ...NO_EXTRAS,
    ...(status === "draft" ? NOT_FROZEN : freezeDetails(context, work, false)),
    signature: isSigned
      ? { name: client.name, day: enteredOn, path: drawSignature(sequence) }
      : null,
    issueDate: enteredOn,
    isIssueDateFixed: false,
    validUntil: validUntilFor(enteredOn),
    status,
    ...(chance.oneIn(5) ? chance.pick(DISCOUNTS) : NO_DISCOUNT),
    ...getTaxFields(SALES_TAX),
    pricesIncludeTax: false,
    note: chance.oneIn(3) ? "Glass is made to measure and takes about two weeks." : null,
    lines: [
      ...lines.map((line) =>
        isLabourUntaxed && line.unit === "hour" ? { ...line, taxParts: createUnnamedTax(0) } : line,
      ),
      ...(stage.option ? [{ ...option, option: stage.option }] : []),
    ],
  };
}

/** The first revision had only the first line. */
const createEarlierRevision = (
  chance: Chance,
  { id: quoteId, number, jobId: _jobId, ...content }: Quote,
): QuoteRevision => ({
  id: chance.id(),
  quoteId,
  number,
  content: {
    ...content,
    revision: 1,
    status: "sent",
    signature: null,
    lines: content.lines.slice(0, 1),
  },
});

type PlannedInvoice = {
  readonly work: Work;
  readonly quote: Quote | undefined;
  readonly isDeposit: boolean;
  readonly status: InvoiceStatus;
  readonly issueDate: Day;
};

function planInvoices(work: Work, quote: Quote | undefined): ReadonlyArray<PlannedInvoice> {
  const { stage, enteredOn, workedOn } = work;
  return [
    ...(stage.deposit
      ? [{ work, quote, isDeposit: true, status: stage.deposit, issueDate: addDays(enteredOn, 1) }]
      : []),
    ...(stage.invoice && workedOn
      ? [{ work, quote, isDeposit: false, status: stage.invoice, issueDate: workedOn }]
      : []),
  ];
}

function getPlannedPricing({ work, quote, isDeposit }: PlannedInvoice): Pricing {
  if (quote === undefined)
    return {
      ...NO_DISCOUNT,
      ...getTaxFields(SALES_TAX),
      pricesIncludeTax: true,
      lines: work.lines,
    };
  if (!isDeposit) return getInvoicePricing(quote);
  const amount = percentOf(calculateTotals(quote).total, DEPOSIT_PERCENT);
  return createDepositPricing(quote, amount, `Deposit of 50% on quote ${quote.number}`);
}

function createInvoice(
  context: SampleContext,
  planned: PlannedInvoice,
  sequence: number,
  deposit: Invoice | undefined,
): Invoice {
  const { chance, settings } = context;
  const { work, quote, isDeposit, status, issueDate } = planned;
  const pricing = getPlannedPricing(planned);
  return {
    ...pricing,
    ...UNSETTLED,
    ...(status === "draft"
      ? NOT_FROZEN
      : freezeDetails(context, work, quote !== undefined && !isDeposit)),
    ...NO_EXTRAS,
    reference: work.client.notes?.includes("purchase order") ? `PO-${4000 + sequence}` : null,
    id: chance.id(),
    number: documentNumber(settings.invoicePrefix, sequence),
    clientId: work.client.id,
    jobId: work.job.id,
    issueDate,
    isIssueDateFixed: false,
    dueDate: dueDateFor(issueDate, settings.paymentTermsDays),
    status: "draft",
    note: null,
    lines: pricing.lines.map((line) => ({ ...line, id: chance.id() })),
    isDeposit,
    isFinal: quote !== undefined && !isDeposit,
    isQuoteShare: false,
    isQuoteChanged: false,
    deductions: deposit === undefined ? [] : [createDeduction(deposit)],
    lastPaidAt: null,
    lastPaymentMethod: null,
  };
}

export function createSampleDocuments(
  context: SampleContext,
  works: ReadonlyArray<Work>,
): Pick<Lists, "quote" | "quoteRevision" | "invoice" | "payment" | "creditNote"> {
  const quotes: Array<Quote> = [];
  const plannedInvoices = works.flatMap((work) => {
    const quote =
      work.stage.quote && createQuote(context, work, work.stage.quote, quotes.length + 1);
    if (quote !== undefined) quotes.push(quote);
    return planInvoices(work, quote);
  });

  const depositsByWork = new Map<Work, Invoice>();
  const settled = plannedInvoices
    .sort((left, right) => left.issueDate.localeCompare(right.issueDate))
    .map((planned, index) => {
      const { work, isDeposit, status } = planned;
      const draft = createInvoice(context, planned, index + 1, depositsByWork.get(work));
      const settlement =
        (!isDeposit && work.stage.settlement) || (status === "paid" ? "inFull" : "none");
      const ledger = createSampleLedger(context, draft, settlement);
      const invoice = status === "draft" ? draft : applyLedger(draft, ledger, context.today);
      if (isDeposit) depositsByWork.set(work, invoice);
      return { invoice, ...ledger };
    });
  return {
    quote: quotes,
    quoteRevision: quotes
      .filter(({ revision }) => revision > 1)
      .map((quote) => createEarlierRevision(context.chance, quote)),
    invoice: settled.map(({ invoice }) => invoice),
    payment: settled.flatMap(({ payments }) => payments),
    creditNote: settled
      .flatMap(({ creditNotes }) => creditNotes)
      .map((creditNote, index) => ({
        ...creditNote,
        number: documentNumber(context.settings.creditNotePrefix, index + 1),
      })),
  };
}
