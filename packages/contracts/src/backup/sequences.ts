import { afterGiving } from "../billing/numbering";
import { MAX_SEQUENCE, type Settings } from "../settings/records";

type UsedSequence = Settings["highestSeq"][number];

const parseSequence = (prefix: string, number: string): ReadonlyArray<UsedSequence> => {
  const digits = number.slice(prefix.length);
  const sequence = Number(digits);
  const isMatch = number.startsWith(prefix) && /^\d+$/.test(digits);
  return isMatch && sequence > 0 && sequence < MAX_SEQUENCE ? [{ prefix, sequence }] : [];
};

/** Returns `settings` with its next numbers after `documentNumbers` and after `usedSequences`. */
export const advanceSequences = (
  settings: Settings,
  documentNumbers: ReadonlyArray<string>,
  usedSequences: Settings["highestSeq"],
): Settings => {
  const highest = new Map<string, number>();
  const isRecorded = ({ prefix, sequence }: UsedSequence) => sequence <= (highest.get(prefix) ?? 0);
  const recordSequence = (used: UsedSequence) => {
    if (!isRecorded(used)) highest.set(used.prefix, used.sequence);
  };
  [...settings.highestSeq, ...usedSequences].forEach(recordSequence);

  // A prefix may end in digits, so the longest known one is tried before the bare digits.
  const prefixes = [settings.invoicePrefix, settings.quotePrefix, ...highest.keys()].sort(
    (left, right) => right.length - left.length,
  );
  for (const number of documentNumbers) {
    const candidates = [...prefixes, number.replace(/\d+$/, "")].flatMap((prefix) =>
      parseSequence(prefix, number),
    );
    if (candidates[0] !== undefined && !candidates.some(isRecorded)) recordSequence(candidates[0]);
  }

  const highestSeq = [...highest].map(([prefix, sequence]) => ({ prefix, sequence }));
  const last = highestSeq.at(-1);
  return last === undefined
    ? settings
    : afterGiving({ ...settings, highestSeq }, last.prefix, last.sequence);
};
