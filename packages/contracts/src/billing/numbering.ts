import type { Settings } from "../settings/records";
import { listUsedRanges, mergeUsedRanges, type SequenceRange } from "./used-numbers";

const PADDING = 4;

/** The settings that number each kind of document. */
export const SERIES = {
  quote: { prefix: "quotePrefix", next: "nextQuoteSeq" },
  invoice: { prefix: "invoicePrefix", next: "nextInvoiceSeq" },
  creditNote: { prefix: "creditNotePrefix", next: "nextCreditNoteSeq" },
  order: { prefix: "orderPrefix", next: "nextOrderSeq" },
} as const;
export type DocumentKind = keyof typeof SERIES;

export const documentNumber = (prefix: string, sequence: number): string =>
  prefix + String(sequence).padStart(PADDING, "0");

/** The sequence that gives `number` under `prefix`, if any does. */
function parseSequence(number: string, prefix: string): number | null {
  const digits = number.slice(prefix.length);
  return /^\d+$/.test(digits) && documentNumber(prefix, Number(digits)) === number
    ? Number(digits)
    : null;
}

/**
 * The first sequence, from `start` on, whose number is not in `usedRanges`. A prefix that ends
 * in digits can collide with another: `A-2026` with 42 and `A-` with 20260042 are one number.
 */
export function findFreeSequence(
  usedRanges: ReadonlyArray<SequenceRange>,
  prefix: string,
  start: number,
): number {
  for (const range of usedRanges) {
    const sequence = parseSequence(documentNumber(prefix, start), range.prefix);
    const end = parseSequence(documentNumber(range.prefix, range.last), prefix);
    if (sequence !== null && sequence >= range.first && end !== null && start <= end) {
      return findFreeSequence(usedRanges, prefix, end + 1);
    }
  }
  return start;
}

/** Marks `ranges` as given, and moves each next number that is now in use past them. */
export function recordUsedRanges(
  settings: Settings,
  ranges: ReadonlyArray<SequenceRange>,
): Settings {
  const usedRanges = [...listUsedRanges(settings), ...ranges];
  const updated = { ...settings, ...mergeUsedRanges(usedRanges) };
  for (const { prefix, next } of Object.values(SERIES)) {
    updated[next] = findFreeSequence(usedRanges, settings[prefix], settings[next]);
  }
  return updated;
}

/** Kinds of document that share `prefix` share its sequence, so all their next numbers move on. */
export function recordGivenNumber(settings: Settings, prefix: string, sequence: number): Settings {
  const advanced = { ...settings };
  for (const series of Object.values(SERIES)) {
    if (settings[series.prefix] === prefix)
      advanced[series.next] = Math.max(settings[series.next], sequence);
  }
  return recordUsedRanges(advanced, [{ prefix, first: sequence, last: sequence }]);
}
