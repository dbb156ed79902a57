import { addDays, localDay, type Day } from "@panetally/contracts/days";

import type { RetainedGeneration } from "./manifest";

const RETENTION_DAYS = 30;

// The current database, its daily copy, one that is being written, and a journal.
const RESERVED_FILE_COUNT = 4;

export const getLastUndoDay = ({ replacedAt }: RetainedGeneration): Day =>
  addDays(localDay(new Date(replacedAt)), RETENTION_DAYS);

/** Keeps the newest of `generations`, and each older one that has changes which no backup holds. */
export const selectRetained = (
  generations: ReadonlyArray<RetainedGeneration>,
  maxFileCount: number,
): ReadonlyArray<RetainedGeneration> =>
  generations
    .filter(({ isBackedUp }, index) => index === 0 || !isBackedUp)
    .slice(0, maxFileCount - RESERVED_FILE_COUNT);
