import type { Settings } from "../settings/records";

const PADDING = 4;

/** The settings that number each kind of document. */
export const SERIES = {
  invoice: { prefix: "invoicePrefix", next: "nextInvoiceSeq" },
  quote: { prefix: "quotePrefix", next: "nextQuoteSeq" },
} as const;
export type DocumentKind = keyof typeof SERIES;

type Given = Settings["highestSeq"];

export const documentNumber = (prefix: string, sequence: number): string =>
  prefix + String(sequence).padStart(PADDING, "0");

/** The sequence that gives this number under this prefix, if any does. */
const sequenceIn = (number: string, prefix: string): number | null => {
  const digits = number.slice(prefix.length);
  return /^\d+$/.test(digits) && documentNumber(prefix, Number(digits)) === number
    ? Number(digits)
    : null;
};

/** Zero for a prefix that has given no number. */
export const highestUnder = (given: Given, prefix: string): number =>
  given.find((run) => run.prefix === prefix)?.sequence ?? 0;

/**
 * The first sequence, from `from` on, that is past the numbers already given. A prefix that ends
 * in digits can run into another's: `A-2026` with 42 and `A-` with 20260042 are one number.
 */
export const freeSequence = (given: Given, prefix: string, from: number): number => {
  for (const run of given) {
    const place = sequenceIn(documentNumber(prefix, from), run.prefix);
    const end = sequenceIn(documentNumber(run.prefix, run.sequence), prefix);
    if (place !== null && place > 0 && end !== null && from <= end) {
      return freeSequence(given, prefix, end + 1);
    }
  }
  return from;
};

/** Quotes and invoices that share a prefix share its sequence, so both next numbers move on. */
export const afterGiving = (settings: Settings, prefix: string, sequence: number): Settings => {
  const highestSeq = [
    ...settings.highestSeq.filter((run) => run.prefix !== prefix),
    { prefix, sequence: Math.max(sequence, highestUnder(settings.highestSeq, prefix)) },
  ];
  return {
    ...settings,
    highestSeq,
    nextInvoiceSeq: freeSequence(highestSeq, settings.invoicePrefix, settings.nextInvoiceSeq),
    nextQuoteSeq: freeSequence(highestSeq, settings.quotePrefix, settings.nextQuoteSeq),
  };
};
