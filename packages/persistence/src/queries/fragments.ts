import type { Month } from "@panetally/contracts/days";
import { exactly } from "@panetally/contracts/numbers";
import type { Period } from "@panetally/contracts/reports/periods";
import { searchWords } from "@panetally/contracts/search";
import { and, between, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

export const readSum = (sum: unknown): number => exactly(Number(sum));

/** Zero over no rows. Past 2^53 the read fails rather than show a rounded figure. */
export const exactSum = (amount: SQLWrapper): SQL<number> =>
  sql`coalesce(sum(${amount}), 0)`.mapWith(readSum);

/** `exactSum` as a subquery, for a statement that gathers several figures. */
export const exactSumIn = (
  table: SQLiteTable,
  amount: SQLWrapper,
  where: SQL | undefined,
): SQL<number> =>
  sql`(select ${exactSum(amount)} from ${table} where ${where ?? sql`true`})`.mapWith(readSum);

/** Unlike LIKE, this takes `%` and `_` as plain text. */
export const contains = (foldedText: SQLWrapper, word: string): SQL =>
  sql`instr(${foldedText}, ${word}) > 0`;

export const removeSpaces = (text: SQLWrapper): SQL => sql`replace(${text}, ' ', '')`;

/** No condition at all while nothing is typed. */
export const everyWord = (
  search: string | undefined,
  isFound: (word: string) => SQL | undefined,
): SQL | undefined => and(...searchWords(search ?? "").map(isFound));

/** A filter that is left out, or null, lets every row through. */
export const filterBy = (column: SQLWrapper, value: string | null | undefined): SQL | undefined =>
  value === undefined || value === null ? undefined : eq(column, value);

export const inMonth = (day: SQLiteColumn, month: Month): SQL =>
  between(day, `${month}-01`, `${month}-31`);

export const inPeriod = (day: SQLiteColumn, { from, to }: Period): SQL => between(day, from, to);

/** The row of a statement that always gives one, such as a sum or the settings. */
export const onlyRow = async <Row>(statement: PromiseLike<ReadonlyArray<Row>>): Promise<Row> => {
  const [row] = await statement;
  if (row === undefined) throw new Error("A statement gave no row");
  return row;
};

/** Takes any text, since an id in a screen's address may be anything. */
export const hasId = (column: SQLiteColumn, id: string): SQL => eq(column, id);

/** One parameter, however many `values` there are. */
export const isAmong = (column: SQLWrapper, values: ReadonlyArray<string>): SQL =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
