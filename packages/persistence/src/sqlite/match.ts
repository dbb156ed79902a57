import { and, eq, getColumns, gte, isNull, lt, sql, type SQL } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import { isObject } from "effect/Predicate";

const COMPARISONS = { isNull, eq, lt, gte };

type Condition = {
  readonly field: string;
  readonly comparison: keyof typeof COMPARISONS;
  readonly value: unknown;
};

function parseCondition([field, value]: [string, unknown]): Condition {
  if (value === null) return { field, comparison: "isNull", value };
  if (!isObject(value))
    return { field, comparison: "eq", value: typeof value === "boolean" ? Number(value) : value };
  return "before" in value
    ? { field, comparison: "lt", value: value.before }
    : { field, comparison: "gte", value: value.from };
}

function compileCondition(
  table: SQLiteTable,
  { field, comparison }: Condition,
  operand: unknown,
): SQL {
  const column = getColumns(table)[field];
  if (column === undefined) throw new Error(`No column holds ${field}`);
  return COMPARISONS[comparison](column, operand);
}

/** The SQL form of `isMatch`, with the values of `match` as its parameters. */
export const compileMatch = (table: SQLiteTable, match: object): SQL | undefined =>
  and(
    ...Object.entries(match)
      .map(parseCondition)
      .map((condition) => compileCondition(table, condition, condition.value)),
  );

type ParsedMatch = {
  /** Equal for two matches that differ only in their values, and so can share a statement. */
  readonly shape: string;
  /** Has one placeholder for each key of `values`. */
  readonly createCondition: (table: SQLiteTable) => SQL | undefined;
  readonly values: Record<string, unknown>;
};

export function parseMatch(match: object): ParsedMatch {
  const conditions = Object.entries(match).map(parseCondition);
  return {
    shape: conditions.map(({ field, comparison }) => `${field} ${comparison}`).join(),
    createCondition: (table) =>
      and(
        ...conditions.map((condition) =>
          compileCondition(table, condition, sql.placeholder(condition.field)),
        ),
      ),
    values: Object.fromEntries(conditions.map(({ field, value }) => [field, value])),
  };
}
