import { and, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Sql } from "../query";

const LENGTHS = { year: "YYYY".length, month: "YYYY-MM".length };

type Days = { readonly table: SQLiteTable; readonly day: SQLiteColumn; readonly where?: SQL };

/**
 * The years or months that have rows, latest first. It seeks once for each period, where
 * `distinct` would read every row.
 */
export const listPeriodsWithRows = async (
  db: Sql,
  unit: "year" | "month",
  { table, day, where }: Days,
): Promise<ReadonlyArray<string>> => {
  const latest = (among: SQL): SQL => sql`(
    select substr(${day}, 1, ${LENGTHS[unit]}) from ${table}
    where ${and(where, among)} order by ${day} desc limit 1
  )`;
  const rows = await db.values<[string]>(sql`
    with recursive periods(period) as (
      select ${latest(sql`true`)}
      union all
      select ${latest(sql`${day} < period`)} from periods where period is not null
    )
    select period from periods where period is not null`);
  return rows.map(([period]) => period);
};
