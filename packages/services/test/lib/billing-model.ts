import {
  calculateQuoteRemainder,
  createDepositPricing,
} from "@panetally/contracts/billing/deposits";
import type { InvoiceInput } from "@panetally/contracts/billing/inputs";
import { isIssued, isTransitionAllowed } from "@panetally/contracts/billing/invoice-status";
import { getInvoicePricing, type Pricing } from "@panetally/contracts/billing/quote-pricing";
import { DISCOUNT_TYPES } from "@panetally/contracts/billing/records";
import { addDays, type Day } from "@panetally/contracts/days";
import { JOB_STATUSES } from "@panetally/contracts/jobs/status";
import {
  calculateBalance,
  calculateUncreditedAmount,
  findRevertibleEntry,
  getRevenue,
  isCreditNote,
} from "@panetally/contracts/payments/ledger";
import { getTaxFields } from "@panetally/contracts/tax/rates";
import type { InvoiceDetail } from "@panetally/persistence/queries/documents";
import type { JobDetail } from "@panetally/persistence/queries/job-detail";
import { aLine, anInvoice, aQuote } from "@panetally/persistence/test/builders";

import type { Chance } from "../../../../dev/sample/chance";
import type { Action } from "../../src/action";
import { voidCreditNote } from "../../src/billing/credit-notes";
import { takeQuoteLines } from "../../src/billing/draft-invoices";
import { markInvoiceSent, revertInvoice } from "../../src/billing/invoice-transitions";
import { deleteInvoice, saveInvoice } from "../../src/billing/invoices";
import { deletePayment, recordClientPayment, updatePayment } from "../../src/billing/payments";
import { saveQuote, setQuoteStatus } from "../../src/billing/quotes";
import { setJobStatus } from "../../src/jobs/set-job-status";
import { creditAmount, payAmount, refundAmount } from "./payments";

const TAXES = [
  [{ name: null, percent: 0 }],
  [{ name: null, percent: 8250 }],
  [{ name: "VAT", percent: 21_000 }],
  [
    { name: "TPS", percent: 5000 },
    { name: "TVQ", percent: 9975 },
  ],
];

/** What the steps have paid and refunded, by day, counted apart from the database. */
export type CashLog = Array<{ readonly day: Day; readonly amount: number }>;

type StepContext = {
  readonly random: Chance;
  readonly today: Day;
  readonly detail: JobDetail;
  /** One of the job's invoices. */
  readonly target: InvoiceDetail | null;
};

/** `cash` counts only if the action succeeds. Null is a step that has nothing to act on. */
type ModelStep = { readonly action: Action<unknown>; readonly cash?: CashLog } | null;

const generatePricing = (random: Chance): Pricing => ({
  lines: Array.from({ length: random.between(1, 3) }, () =>
    aLine({
      quantity: random.between(1, 5000),
      unitPrice: random.between(0, 900_00),
      taxParts: random.oneIn(3) ? random.pick(TAXES) : null,
    }),
  ),
  discountType: random.pick(DISCOUNT_TYPES),
  discountValue: random.between(0, 20_000),
  ...getTaxFields(random.pick(TAXES)),
  pricesIncludeTax: random.oneIn(3),
});

const createInvoiceStep = (
  { detail: { job }, today }: StepContext,
  fields: Partial<InvoiceInput>,
): ModelStep => ({
  action: saveInvoice({
    ...anInvoice({
      clientId: job.clientId,
      jobId: job.id,
      issueDate: today,
      dueDate: today,
      isIssueDateFixed: false,
    }),
    id: null,
    ...fields,
  }),
});

const generateAmount = (random: Chance, limit: number) =>
  random.oneIn(2) ? limit : random.between(1, limit);

export const MODEL_STEPS: Record<string, (context: StepContext) => ModelStep> = {
  writeQuote: ({ random, detail }) => ({
    action: saveQuote({ ...aQuote({ jobId: detail.job.id }), ...generatePricing(random) }),
  }),
  answerQuote: ({ random, detail: { quote } }) =>
    quote && {
      action: setQuoteStatus({
        id: quote.id,
        status: random.pick(["sent", "accepted", "accepted", "declined"] as const),
      }),
    },
  setJobStatus: ({ random, detail }) => ({
    action: setJobStatus({ id: detail.job.id, status: random.pick(JOB_STATUSES) }),
  }),
  askDeposit: (context) => {
    const { quote, invoices } = context.detail;
    const remainder = quote ? calculateQuoteRemainder(quote, invoices) : 0;
    if (quote === null || remainder <= 0) return null;
    return createInvoiceStep(context, {
      ...createDepositPricing(quote, context.random.between(1, remainder), "Deposit"),
      isDeposit: true,
    });
  },
  addExtra: (context) =>
    context.random.oneIn(3) ? createInvoiceStep(context, generatePricing(context.random)) : null,
  addFinalInvoice: (context) => {
    const { quote, invoices } = context.detail;
    if (quote === null || !invoices.some(isIssued)) return null;
    return createInvoiceStep(context, { ...getInvoicePricing(quote), isFinal: true });
  },
  editInvoice: ({ random, target }) =>
    target && { action: saveInvoice({ ...target.invoice, ...generatePricing(random) }) },
  takeQuoteLines: ({ target }) => target && { action: takeQuoteLines(target.invoice) },
  sendInvoice: ({ target }) => target && { action: markInvoiceSent(target.invoice) },
  deleteInvoice: ({ random, target }) =>
    target && random.oneIn(2) ? { action: deleteInvoice(target.invoice) } : null,
  recordPayment: ({ random, today, target }) => {
    if (target === null) return null;
    const amount =
      generateAmount(random, Math.max(1, calculateBalance(target.invoice))) +
      (random.oneIn(8) ? 500 : 0);
    return { action: payAmount(target.invoice, amount, today), cash: [{ day: today, amount }] };
  },
  recordClientPayment: ({ random, today, detail }) => {
    const amount = random.between(1, 300_00);
    return {
      action: recordClientPayment({
        clientId: detail.client.id,
        amount,
        paidAt: today,
        method: "cash",
        note: null,
      }),
      cash: [{ day: today, amount }],
    };
  },
  recordRefund: ({ random, today, target }) => {
    if (!target?.invoice.paidAmount) return null;
    const amount = generateAmount(random, target.invoice.paidAmount);
    return {
      action: refundAmount(target.invoice, amount, today),
      cash: [{ day: today, amount: -amount }],
    };
  },
  editPayment: ({ random, today, target }) => {
    if (!target?.ledger.payments.length) return null;
    const stored = random.pick(target.ledger.payments);
    const edited = {
      ...stored,
      amount: random.between(1, stored.amount * 2),
      paidAt: addDays(today, -random.between(0, 40)),
    };
    return {
      action: updatePayment(edited),
      cash: [
        { day: stored.paidAt, amount: -getRevenue(stored) },
        { day: edited.paidAt, amount: getRevenue(edited) },
      ],
    };
  },
  deletePayment: ({ random, target }) => {
    if (!target?.ledger.payments.length) return null;
    const payment = random.pick(target.ledger.payments);
    return {
      action: deletePayment(payment),
      cash: [{ day: payment.paidAt, amount: -getRevenue(payment) }],
    };
  },
  issueCreditNote: ({ random, today, target }) => {
    if (target === null || !isTransitionAllowed(target.invoice, "credit")) return null;
    const amount = generateAmount(random, calculateUncreditedAmount(target.invoice));
    return {
      action: creditAmount(target.invoice, amount, {
        issueDate: today,
        reason: random.pick(["correction", "cancellation", "writeOff"] as const),
      }),
    };
  },
  voidCreditNote: ({ random, target }) =>
    target?.ledger.creditNotes.length
      ? { action: voidCreditNote(random.pick(target.ledger.creditNotes)) }
      : null,
  revertInvoice: ({ target }) => {
    if (target === null) return null;
    const entry = findRevertibleEntry(target.ledger);
    return {
      action: revertInvoice(target.invoice),
      cash:
        entry === undefined || isCreditNote(entry)
          ? []
          : [{ day: entry.paidAt, amount: -entry.amount }],
    };
  },
};
