import type { Localizer } from "@panetally/i18n/localizer";
import { regionPaper, type Paper } from "@panetally/i18n/regions";

import { documentPage } from "./page";
import {
  documentLocalizer,
  type DocumentSources,
  type InRegion,
  type InvoiceSources,
  type QuoteSources,
} from "./sources";
import { invoiceView, quoteView, type DocumentView } from "./view";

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

const printable = <Sources extends DocumentSources>(
  viewOf: (sources: Sources, localizer: Localizer) => DocumentView,
  sources: InRegion<Sources>,
): Printable => {
  const localizer = documentLocalizer(sources);
  const view = viewOf(sources, localizer);
  const paper = regionPaper(sources.region);
  return {
    html: documentPage(view, localizer, paper).html,
    fileName: fileNameOf(view.name),
    paper,
  };
};

export const printableQuote = (sources: InRegion<QuoteSources>): Printable =>
  printable(quoteView, sources);

export const printableInvoice = (sources: InRegion<InvoiceSources>): Printable =>
  printable(invoiceView, sources);
