import { randomUUID } from "node:crypto";

import { NOT_FROZEN } from "@panetally/contracts/billing/frozen-details";
import type { Invoice, Line, Quote } from "@panetally/contracts/billing/records";
import { calculateNetTotals } from "@panetally/contracts/billing/totals";
import { ClientId, InvoiceId, JobId, LineId, QuoteId } from "@panetally/contracts/ids";
import type { CreditNote, Payment } from "@panetally/contracts/payments/records";
import { createBaseSettings } from "@panetally/contracts/settings/defaults";
import { calculatePortion, subtractGroups } from "@panetally/contracts/tax/groups";
import { createUnnamedTax } from "@panetally/contracts/tax/rates";

import { aLine, anId, anInvoice, aQuote } from "../../../persistence/test/lib/builders";
import type { DocumentSources } from "../../src/documents/sources";

export const HOSTILE_NAME = "<b>Đức</b> & 玻璃 काँच $t(x) {{y}}";

export const documentLine = (changes: Partial<Line> = {}): Line => ({
  id: LineId.make(randomUUID()),
  description: "Toughened glass, 10 mm",
  code: null,
  quantity: 2160,
  unit: "m2",
  unitPrice: 12_500,
  sizes: { measure: "mm", rows: [{ sides: [1200e6, 900e6], pieces: 2 }] },
  taxParts: null,
  option: null,
  ...changes,
});

const priced = {
  jobId: JobId.make(randomUUID()),
  issueDate: "2026-03-15",
  discountType: "percent",
  discountValue: 10_000,
  taxPercent: 20_000,
  note: "Fitting is guaranteed for five years.",
  lines: [
    documentLine(),
    documentLine({
      description: "Clear silicone",
      quantity: 3000,
      unit: "tube",
      unitPrice: 1000,
      sizes: null,
    }),
  ],
} as const;

export const sources: DocumentSources & { invoice: Invoice; quote: Quote } = {
  letterhead: null,
  job: {
    signature: null,
    clientId: ClientId.make(randomUUID()),
    title: "Shower screen",
    siteAddress: "Flat 2, 9 Quay Street, Bristol",
  },
  client: {
    name: "Maya Okafor",
    address: "14 Orchard Lane\nBath BA1 5LT",
    phone: "07700 900123",
    email: null,
    taxNumber: null,
    documentLanguage: null,
    isCompany: null,
  },
  settings: {
    ...createBaseSettings("en"),
    region: "GB",
    currencyCode: "GBP",
    currencySymbol: "£",
    currencyDecimals: 2,
    business: {
      name: "Harbour Glass & Aluminium",
      address: "Unit 4, Albion Yard\nBristol BS1 6UT",
      phone: "0117 496 0123",
      email: "office@harbour.example",
      taxNumber: "GB 123 4567 89",
      taxName: "VAT",
      paymentInstructions: "Sort code 00-00-00\nAccount 12345678",
    },
  },
  quote: aQuote({
    ...priced,
    id: QuoteId.make(randomUUID()),
    number: "QUO-0003",
    validUntil: "2026-04-14",
    status: "sent",
  }),
  invoice: anInvoice({
    ...priced,
    id: InvoiceId.make(randomUUID()),
    clientId: ClientId.make(randomUUID()),
    number: "INV-0007",
    dueDate: "2026-03-29",
    status: "sent",
  }),
};

export const withInvoice = (changes: Partial<Invoice>) => ({
  ...sources,
  invoice: { ...sources.invoice, ...changes },
});

const finalInvoice: Invoice = {
  ...sources.invoice,
  isFinal: true,
  discountType: "none",
  paidAmount: 405_00,
  creditedAmount: 81_00,
  lines: [
    documentLine({ quantity: 8000 }),
    aLine({ description: "Fitting", unitPrice: 200_00, taxParts: createUnnamedTax(5000) }),
  ],
  deductions: [
    {
      number: "INV-0006",
      issueDate: "2026-03-01",
      groups: [{ parts: createUnnamedTax(20_000), base: 500_00, taxes: [100_00] }],
    },
  ],
};
const netTotals = calculateNetTotals(finalInvoice);
const entryFields = {
  invoiceId: finalInvoice.id,
  note: HOSTILE_NAME,
  createdAt: "2026-03-20T12:00:00.000Z",
};
const payment: Payment = {
  ...entryFields,
  id: anId(),
  clientId: finalInvoice.clientId,
  kind: "payment",
  paidAt: "2026-03-18",
  amount: 405_00,
  method: "transfer",
  groups: calculatePortion(netTotals, 405_00),
  receiptSequence: null,
};
const creditNote: CreditNote = {
  ...entryFields,
  ...NOT_FROZEN,
  id: anId(),
  number: "CN-0001",
  issueDate: "2026-03-20",
  reason: "correction",
  amount: 81_00,
  groups: subtractGroups(netTotals.groups, calculatePortion(netTotals, 729_00)),
  isVoid: false,
};
const ledger = { payments: [payment], creditNotes: [creditNote] };

/** A final invoice of 810.00 at two rates, of which half is paid and a tenth credited. */
export const ledgerSources = {
  ...sources,
  invoice: finalInvoice,
  payment,
  creditNote,
  ledger,
  account: { ...ledger, invoices: [{ ...finalInvoice, total: 810_00 }] },
  fromDay: null,
  today: "2026-03-31",
};
