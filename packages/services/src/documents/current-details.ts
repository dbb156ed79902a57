import { NOT_FROZEN } from "@panetally/contracts/billing/frozen-details";
import { listImageIds } from "@panetally/contracts/documents/branding";

import { renderInvoice, renderQuote } from "./printable";
import type { InvoiceSources, QuoteSources } from "./sources";

/** Whether the issued document would print differently with today's details. */
export function hasOutdatedDetails(sources: QuoteSources | InvoiceSources): boolean {
  const { letterhead, settings } = sources;
  if (letterhead === null) return false;
  // Equal images have the same id, so the ids can stand in for them.
  const images = new Map(
    [letterhead.branding, settings.branding].flatMap(listImageIds).map((id) => [id, id]),
  );
  const [issued, current] =
    "invoice" in sources
      ? [
          sources,
          { ...sources, letterhead: null, invoice: { ...sources.invoice, ...NOT_FROZEN } },
        ].map((each) => renderInvoice(each, images))
      : [sources, { ...sources, letterhead: null, quote: { ...sources.quote, ...NOT_FROZEN } }].map(
          (each) => renderQuote(each, images),
        );
  return issued?.html !== current?.html;
}
