import { sql, type SQL } from "drizzle-orm";
import { integer, text, type SQLiteColumn } from "drizzle-orm/sqlite-core";

// oxlint-disable-next-line typescript/explicit-module-boundary-types -- Drizzle infers the columns
export const identity = <Id extends string>() => ({
  /** The order of first writing. As a declared key, unlike a bare rowid, it survives VACUUM. */
  seq: integer().primaryKey(),
  id: text().$type<Id>().notNull().unique(),
});

export const notNegative = (...columns: ReadonlyArray<SQLiteColumn>): SQL =>
  sql.join(
    columns.map((column) => sql`${column} >= 0`),
    sql` and `,
  );

// oxlint-disable-next-line typescript/explicit-module-boundary-types -- Drizzle infers the column
export const createFlagColumn = () => integer({ mode: "boolean" }).notNull().default(false);
