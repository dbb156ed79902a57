import { hasProperty } from "effect/Predicate";

const MAX_CAUSE_DEPTH = 8;

/** `error`, then each nested `cause`. */
export function getCauseChain(error: unknown): ReadonlyArray<unknown> {
  const chain = [error];
  let current = error;
  while (
    chain.length < MAX_CAUSE_DEPTH &&
    hasProperty(current, "cause") &&
    current.cause !== undefined
  ) {
    current = current.cause;
    chain.push(current);
  }
  return chain;
}

// Only the root cause is matched, because Drizzle's wrapper quotes the user's values.
const matchesRootCause = (pattern: RegExp) => (error: unknown) =>
  pattern.test(String(getCauseChain(error).at(-1)));

type ErrorPredicate = (error: unknown) => boolean;

/** SQLite, Android, iOS and browsers each have their own message. */
export const isDiskFullError: ErrorPredicate = matchesRootCause(
  /disk is full|SQLITE_FULL|ENOSPC|no space|enough space|out of space|quota/i,
);

export const isCorruptionError: ErrorPredicate = matchesRootCause(
  /disk image is malformed|malformed (database schema|JSON column)|is not a database|unsupported file format/i,
);

/** An error in the app's own JavaScript or SQL, which a retry cannot fix. */
export const isProgrammingError: ErrorPredicate = matchesRootCause(
  /^(Type|Range|Reference)Error|syntax error|no such (table|column|function)|constraint failed/,
);
