import { isCurrencyFixed, NOT_FROZEN } from "@panetally/contracts/billing/frozen-details";
import { listImageIds } from "@panetally/contracts/documents/branding";

import { toIssuedCurrency } from "./issued-currency";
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
  if ("quote" in sources) {
    const current = { ...sources, letterhead: null, quote: { ...sources.quote, ...NOT_FROZEN } };
    return renderQuote(current, images).html !== renderQuote(sources, images).html;
  }
  const priced = isCurrencyFixed(sources.invoice) ? toIssuedCurrency(sources) : sources;
  const current = { ...priced, letterhead: null, invoice: { ...priced.invoice, ...NOT_FROZEN } };
  return renderInvoice(current, images).html !== renderInvoice(sources, images).html;
}
