import type { Invoice, Quote } from "@panetally/contracts/billing/records";
import type { Client } from "@panetally/contracts/clients/records";
import type { Day } from "@panetally/contracts/days";
import type { Job } from "@panetally/contracts/jobs/records";
import type { Ledger } from "@panetally/contracts/payments/ledger";
import type { CreditNote, Payment } from "@panetally/contracts/payments/records";
import type { ClientAccount } from "@panetally/contracts/payments/statement";
import type { Party, Settings } from "@panetally/contracts/settings/records";
import { createLocalizer, type Localizer } from "@panetally/i18n/localizer";

/** The records around a quote or an invoice, as they are now. */
export type DocumentSources = {
  readonly client: Pick<Client, keyof Party | "documentLanguage">;
  readonly job: Pick<Job, "title" | "siteAddress"> | null;
  readonly settings: Pick<
    Settings,
    "language" | "currencySymbol" | "currencyDecimals" | "business"
  >;
};

export type QuoteSources = DocumentSources & { readonly quote: Quote };
export type InvoiceSources = DocumentSources & { readonly invoice: Invoice };
export type ReceiptSources = InvoiceSources & {
  readonly ledger: Ledger;
  readonly payment: Payment;
};
export type CreditNoteSources = InvoiceSources & { readonly creditNote: CreditNote };
export type StatementSources = DocumentSources & {
  readonly account: ClientAccount;
  /** Null for the whole account. */
  readonly fromDay: Day | null;
  readonly today: Day;
};

/** The device's region, which settles the formats and the paper. */
export type InRegion<Sources> = Sources & { readonly region: string | null };

/** Speaks the client's document language, else the app's. */
export const documentLocalizer = ({
  client,
  settings,
  region,
}: InRegion<Omit<DocumentSources, "job">>): Localizer =>
  createLocalizer({
    language: client.documentLanguage ?? settings.language,
    region,
    currency: { symbol: settings.currencySymbol, decimals: settings.currencyDecimals },
  });
