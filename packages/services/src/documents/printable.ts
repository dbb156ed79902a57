import type { Paper } from "@panetally/contracts/documents/constants";
import { getSettingsCurrency } from "@panetally/contracts/settings/currency";
import { createLetterheadLocalizer, type Localizer } from "@panetally/i18n/localizer";

import { toIssuedCurrency } from "./issued-currency";
import { createCreditNoteView, createReceiptView, createStatementView } from "./ledger-views";
import { renderPage } from "./page";
import type { PageImages } from "./page-graphics";
import type { TabularView } from "./page-view";
import {
  createClientLocalizer,
  type CreditNoteSources,
  type DocumentSources,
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

export type Renderer<Sources> = (sources: Sources, images?: PageImages) => Printable;

// A file's name may take 255 bytes, and a character takes up to four.
const MAX_NAME_CHARACTERS = 60;

export function toFileName(name: string): string {
  const words = name.normalize("NFC").match(/[\p{L}\p{M}\p{N}_]+/gu) ?? [];
  // The end is kept, since that is where the sequence stands.
  return `${Array.from(words.join("-")).slice(-MAX_NAME_CHARACTERS).join("")}.pdf`;
}

/** The localizer of the document's page. `sources` comes from `toIssuedCurrency`. */
export function createPageLocalizer(sources: DocumentSources): Localizer {
  const { letterhead, settings } = sources;
  return letterhead === null
    ? createClientLocalizer(sources)
    : createLetterheadLocalizer({ ...letterhead, currency: getSettingsCurrency(settings) });
}

const createRenderer =
  <Sources extends DocumentSources>(
    createView: (sources: Sources, localizer: Localizer) => DocumentView | TabularView,
  ): Renderer<Sources> =>
  (storedSources, images = new Map()) => {
    const sources = toIssuedCurrency(storedSources);
    const localizer = createPageLocalizer(sources);
    const view = createView(sources, localizer);
    return {
      html: renderPage(view, { localizer, images, currency: getSettingsCurrency(sources.settings) })
        .html,
      fileName: toFileName(view.name),
      paper: view.setup.pageOptions.paper,
    };
  };

export const renderQuote: Renderer<QuoteSources> = createRenderer(createQuoteView);
export const renderInvoice: Renderer<InvoiceSources> = createRenderer(createInvoiceView);
export const renderReceipt: Renderer<ReceiptSources> = createRenderer(createReceiptView);
export const renderCreditNote: Renderer<CreditNoteSources> = createRenderer(createCreditNoteView);
export const renderStatement: Renderer<StatementSources> = createRenderer(createStatementView);
