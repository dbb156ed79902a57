import { recordUsedRanges, SERIES } from "../billing/numbering";
import { MAX_SEQUENCE, type Settings } from "../settings/records";

type UsedSequence = Settings["highestSeq"][number];

const parseSequence = (prefix: string, number: string): ReadonlyArray<UsedSequence> => {
  const digits = number.slice(prefix.length);
  const sequence = Number(digits);
  const isMatch = number.startsWith(prefix) && /^\d+$/.test(digits);
  return isMatch && sequence > 0 && sequence < MAX_SEQUENCE ? [{ prefix, sequence }] : [];
};

/** Returns `settings` with its next numbers after `documentNumbers`. */
export const advanceSequences = (
  settings: Settings,
  documentNumbers: ReadonlyArray<string>,
): Settings => {
  const highest = new Map<string, number>();
  const isRecorded = ({ prefix, sequence }: UsedSequence) => sequence <= (highest.get(prefix) ?? 0);
  const recordSequence = (used: UsedSequence) => {
    if (!isRecorded(used)) highest.set(used.prefix, used.sequence);
  };
  settings.highestSeq.forEach(recordSequence);

  // A prefix may end in digits, so the longest known one is tried before the bare digits.
  const prefixes = [
    ...Object.values(SERIES).map(({ prefix }) => settings[prefix]),
    ...highest.keys(),
  ].sort((left, right) => right.length - left.length);
  for (const number of documentNumbers) {
    const candidates = [...prefixes, number.replace(/\d+$/, "")].flatMap((prefix) =>
      parseSequence(prefix, number),
    );
    if (candidates[0] !== undefined && !candidates.some(isRecorded)) recordSequence(candidates[0]);
  }

  // Any number between the recorded highest and a document's may have been given and deleted.
  const recorded = new Map(settings.highestSeq.map(({ prefix, sequence }) => [prefix, sequence]));
  return recordUsedRanges(
    settings,
    [...highest].map(([prefix, last]) => ({ prefix, first: recorded.get(prefix) ?? 1, last })),
  );
};
