import { afterGiving } from "../billing/numbering";
import { MAX_SEQUENCE, type Settings } from "../settings/records";

type Run = Settings["highestSeq"][number];

const readingUnder = (prefix: string, number: string): ReadonlyArray<Run> => {
  const digits = number.slice(prefix.length);
  const sequence = Number(digits);
  const fits = number.startsWith(prefix) && /^\d+$/.test(digits);
  return fits && sequence > 0 && sequence < MAX_SEQUENCE ? [{ prefix, sequence }] : [];
};

/** Returns `settings` with its next numbers after `documentNumbers` and after `usedSequences`. */
export const advanceSequences = (
  settings: Settings,
  documentNumbers: ReadonlyArray<string>,
  usedSequences: Settings["highestSeq"],
): Settings => {
  const highest = new Map<string, number>();
  const isCounted = ({ prefix, sequence }: Run) => sequence <= (highest.get(prefix) ?? 0);
  const count = (run: Run) => {
    if (!isCounted(run)) highest.set(run.prefix, run.sequence);
  };
  [...settings.highestSeq, ...usedSequences].forEach(count);

  // A prefix may end in digits, so the longest known one is tried before the bare digits.
  const prefixes = [settings.invoicePrefix, settings.quotePrefix, ...highest.keys()].sort(
    (one, other) => other.length - one.length,
  );
  for (const number of documentNumbers) {
    const readings = [...prefixes, number.replace(/\d+$/, "")].flatMap((prefix) =>
      readingUnder(prefix, number),
    );
    if (readings[0] !== undefined && !readings.some(isCounted)) count(readings[0]);
  }

  const highestSeq = [...highest].map(([prefix, sequence]) => ({ prefix, sequence }));
  const last = highestSeq.at(-1);
  return last === undefined
    ? settings
    : afterGiving({ ...settings, highestSeq }, last.prefix, last.sequence);
};
