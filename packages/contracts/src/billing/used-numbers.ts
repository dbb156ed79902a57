import type { Settings } from "../settings/records";

/** The sequences from `first` to `last` under `prefix`. */
export type SequenceRange = Settings["skippedSeq"][number];

/** Every sequence up to a prefix's highest has been given, except the skipped ones. */
type UsedNumbers = Pick<Settings, "highestSeq" | "skippedSeq">;

const sortRanges = (ranges: ReadonlyArray<SequenceRange>) =>
  [...ranges].sort((left, right) => left.first - right.first);

export const listUsedRanges = ({
  highestSeq,
  skippedSeq,
}: UsedNumbers): ReadonlyArray<SequenceRange> =>
  highestSeq.flatMap(({ prefix, sequence: highest }) => {
    const ranges: Array<SequenceRange> = [];
    let first = 1;
    for (const gap of sortRanges(
      skippedSeq.filter((range) => range.prefix === prefix && range.last < highest),
    )) {
      ranges.push({ prefix, first, last: gap.first - 1 });
      first = Math.max(first, gap.last + 1);
    }
    return [...ranges, { prefix, first, last: highest }].filter(
      (range) => range.first <= range.last,
    );
  });

/** The inverse of `listUsedRanges`. The ranges may overlap. */
export function mergeUsedRanges(ranges: ReadonlyArray<SequenceRange>): UsedNumbers {
  const highestByPrefix = new Map(ranges.map(({ prefix }) => [prefix, 0]));
  const skippedSeq: Array<SequenceRange> = [];
  for (const { prefix, first, last } of sortRanges(ranges)) {
    const highest = highestByPrefix.get(prefix) ?? 0;
    if (first > highest + 1) skippedSeq.push({ prefix, first: highest + 1, last: first - 1 });
    highestByPrefix.set(prefix, Math.max(highest, last));
  }
  return {
    highestSeq: [...highestByPrefix].map(([prefix, sequence]) => ({ prefix, sequence })),
    skippedSeq,
  };
}

export const isRangeUsed = (
  usedNumbers: UsedNumbers,
  { prefix, first, last }: SequenceRange,
): boolean =>
  listUsedRanges(usedNumbers).some(
    (used) => used.prefix === prefix && used.first <= first && last <= used.last,
  );
