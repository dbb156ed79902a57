import type { Localizer } from "@panetally/i18n/localizer";
import { regionPaper, type Paper } from "@panetally/i18n/regions";

import { createCreditNoteView, createReceiptView, createStatementView } from "./ledger-views";
import { documentPage } from "./page";
import type { TabularView } from "./page-view";
import {
  documentLocalizer,
  type CreditNoteSources,
  type DocumentSources,
  type InRegion,
  type InvoiceSources,
  type QuoteSources,
  type ReceiptSources,
  type StatementSources,
} from "./sources";
import { createInvoiceView, createQuoteView, type DocumentView } from "./view";

export type Printable = {
  readonly html: string;
  /** A bare name that ends in `.pdf`. */
  readonly fileName: string;
  readonly paper: Paper;
};

// A file's name may take 255 bytes, and a character takes up to four.
const MAX_NAME_CHARACTERS = 60;

const fileNameOf = (name: string): string => {
  const words = name.normalize("NFC").match(/[\p{L}\p{M}\p{N}_]+/gu) ?? [];
  // The end is kept, since that is where the sequence stands.
  return `${Array.from(words.join("-")).slice(-MAX_NAME_CHARACTERS).join("")}.pdf`;
};

function createPrintable<Sources extends DocumentSources>(
  createView: (sources: Sources, localizer: Localizer) => DocumentView | TabularView,
  sources: InRegion<Sources>,
): Printable {
  const localizer = documentLocalizer(sources);
  const view = createView(sources, localizer);
  const paper = regionPaper(sources.region);
  return {
    html: documentPage(view, localizer, paper).html,
    fileName: fileNameOf(view.name),
    paper,
  };
}

export const renderQuote = (sources: InRegion<QuoteSources>): Printable =>
  createPrintable(createQuoteView, sources);

export const renderInvoice = (sources: InRegion<InvoiceSources>): Printable =>
  createPrintable(createInvoiceView, sources);

export const renderReceipt = (sources: InRegion<ReceiptSources>): Printable =>
  createPrintable(createReceiptView, sources);

export const renderCreditNote = (sources: InRegion<CreditNoteSources>): Printable =>
  createPrintable(createCreditNoteView, sources);

export const renderStatement = (sources: InRegion<StatementSources>): Printable =>
  createPrintable(createStatementView, sources);
