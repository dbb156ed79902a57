import { addDays, localDay, type Day } from "@panetally/contracts/days";

import type { RetainedGeneration } from "./manifest";

export const RETENTION_DAYS = 30;

// A clock that is wrong for less than this many days deletes nothing.
const EXPIRED_USE_DAYS = 7;

// The current database, its daily copy, one that is being written, and a journal.
const RESERVED_FILE_COUNT = 4;

export const getLastUndoDay = ({ replacedAt }: RetainedGeneration): Day =>
  addDays(localDay(new Date(replacedAt)), RETENTION_DAYS);

/** Records a use of the app on `today`, and omits the generations that can now be deleted. */
export const expireRetained = (
  generations: ReadonlyArray<RetainedGeneration>,
  today: Day,
): ReadonlyArray<RetainedGeneration> =>
  generations
    .map((generation) => {
      const isExpired = getLastUndoDay(generation) < today;
      return {
        ...generation,
        expiredUseDays: isExpired ? [...new Set([...generation.expiredUseDays, today])] : [],
      };
    })
    .filter(({ expiredUseDays }) => expiredUseDays.length < EXPIRED_USE_DAYS);

/** If `generations` exceed `maxFileCount`, prefers the newest and those that no backup holds. */
export function limitRetained(
  generations: ReadonlyArray<RetainedGeneration>,
  maxFileCount: number,
): ReadonlyArray<RetainedGeneration> {
  const preferred = generations.filter(({ isBackedUp }, index) => index === 0 || !isBackedUp);
  const kept = [...new Set([...preferred, ...generations])].slice(
    0,
    maxFileCount - RESERVED_FILE_COUNT,
  );
  return generations.filter((generation) => kept.includes(generation));
}
