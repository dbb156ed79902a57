import { randomUUID } from "node:crypto";

import type { Invoice, Line, Quote } from "@panetally/contracts/billing/records";
import { ClientId, InvoiceId, JobId, LineId, QuoteId } from "@panetally/contracts/ids";

import type { DocumentSources, InRegion } from "../../src/documents/sources";

export const HOSTILE_NAME = "<b>Đức</b> & 玻璃 काँच $t(x) {{y}}";

export const documentLine = (changes: Partial<Line> = {}): Line => ({
  id: LineId.make(randomUUID()),
  description: "Toughened glass, 10 mm",
  quantity: 2160,
  unit: "m2",
  unitPrice: 12_500,
  sizes: { measure: "mm", rows: [{ sides: [1200e6, 900e6], pieces: 2 }] },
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

export const sources: InRegion<DocumentSources> & { invoice: Invoice; quote: Quote } = {
  region: "GB",
  job: { title: "Shower screen", siteAddress: "Flat 2, 9 Quay Street, Bristol" },
  client: {
    name: "Maya Okafor",
    address: "14 Orchard Lane\nBath BA1 5LT",
    phone: "07700 900123",
    email: null,
    taxNumber: null,
    documentLanguage: null,
  },
  settings: {
    language: "en",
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
  quote: {
    ...priced,
    id: QuoteId.make(randomUUID()),
    number: "QUO-0003",
    validUntil: "2026-04-14",
    status: "sent",
  },
  invoice: {
    ...priced,
    id: InvoiceId.make(randomUUID()),
    clientId: ClientId.make(randomUUID()),
    number: "INV-0007",
    dueDate: "2026-03-29",
    status: "sent",
    isDeposit: false,
    paidAt: null,
    lastPaidAt: null,
    issuedBy: null,
    issuedTo: null,
  },
};

export const withInvoice = (changes: Partial<Invoice>) => ({
  ...sources,
  invoice: { ...sources.invoice, ...changes },
});
