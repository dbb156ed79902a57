import type { Month } from "@panetally/contracts/days";
import { searchWords } from "@panetally/contracts/search";
import { and, between, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

const exactly = (sum: unknown): number => {
  const value = Number(sum);
  if (!Number.isSafeInteger(value)) throw new RangeError("A sum is too large to be exact");
  return value;
};

/** Zero over no rows. Past 2^53 the read fails rather than show a rounded figure. */
export const exactSum = (amount: SQLWrapper): SQL<number> =>
  sql`coalesce(sum(${amount}), 0)`.mapWith(exactly);

/** Unlike LIKE, this takes `%` and `_` as plain text. */
export const contains = (foldedText: SQLWrapper, word: string): SQL =>
  sql`instr(${foldedText}, ${word}) > 0`;

/** No condition at all while nothing is typed. */
export const everyWord = (
  search: string | undefined,
  isFound: (word: string) => SQL | undefined,
): SQL | undefined => and(...searchWords(search ?? "").map(isFound));

/** A filter that is left out, or null, lets every row through. */
export const filterBy = (
  column: SQLiteColumn,
  value: string | null | undefined,
): SQL | undefined => (value === undefined || value === null ? undefined : eq(column, value));

export const inMonth = (day: SQLiteColumn, month: Month): SQL =>
  between(day, `${month}-01`, `${month}-31`);
