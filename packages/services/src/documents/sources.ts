import type { PrintedJob, Recipient } from "@panetally/contracts/billing/frozen-details";
import type { Invoice, Quote } from "@panetally/contracts/billing/records";
import type { Client } from "@panetally/contracts/clients/records";
import type { Day } from "@panetally/contracts/days";
import type { LetterheadContent } from "@panetally/contracts/documents/letterhead";
import type { Language } from "@panetally/contracts/languages";
import type { Ledger } from "@panetally/contracts/payments/ledger";
import type { CreditNote, Payment } from "@panetally/contracts/payments/records";
import type { ClientAccount } from "@panetally/contracts/payments/statement";
import { getSettingsCurrency } from "@panetally/contracts/settings/currency";
import type { Settings } from "@panetally/contracts/settings/records";
import { createLocalizer, type Localizer } from "@panetally/i18n/localizer";

export type MessageSources = {
  readonly client: Recipient & Pick<Client, "documentLanguage">;
  readonly settings: Settings;
};

/** The records around a document, as they are now, and the letterhead that it was issued with. */
export type DocumentSources = MessageSources & {
  readonly job: PrintedJob | null;
  readonly letterhead: LetterheadContent | null;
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

export const createSettingsLocalizer = (
  settings: Settings,
  language: Language = settings.language,
): Localizer =>
  createLocalizer({ language, region: settings.region, currency: getSettingsCurrency(settings) });

/** For the client's document language, else the app's. */
export const createClientLocalizer = ({ client, settings }: MessageSources): Localizer =>
  createSettingsLocalizer(settings, client.documentLanguage ?? settings.language);
