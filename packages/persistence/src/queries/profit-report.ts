import type { ExpenseCategory } from "@panetally/contracts/expenses/records";
import type { ExpenseCategoryId } from "@panetally/contracts/ids";
import { exactly, sumOf, type Money } from "@panetally/contracts/numbers";
import { shiftPeriod, type Period, type ReportScope } from "@panetally/contracts/reports/periods";
import { sumByRate, type RateTotal } from "@panetally/contracts/reports/tax-rates";
import { negateGroup, sumTaxes } from "@panetally/contracts/tax/groups";
import { MAX_TAX_PARTS } from "@panetally/contracts/tax/rates";
import type { Tax, TaxGroup } from "@panetally/contracts/tax/records";
import { expenseCategories, expenses } from "@panetally/db/tables/expenses";
import { settings } from "@panetally/db/tables/settings";
import { sql, type SQL } from "drizzle-orm";

import type { Query, Sql } from "../query";
import { exactSum, exactSumIn, inPeriod, onlyRow, readSum } from "./fragments";
import { selectSales } from "./report-sources";

/** A figure for the report's period, and for the period before it. */
export type ComparedAmount = { readonly current: Money; readonly previous: Money };

/** Sales, expenses and profit are without tax. */
export type ProfitReport = {
  readonly sales: ComparedAmount;
  readonly expenses: ComparedAmount;
  /** The categories with expenses in either period, highest first. */
  readonly categories: ReadonlyArray<Pick<ExpenseCategory, "id" | "name"> & ComparedAmount>;
  readonly profit: ComparedAmount;
  readonly taxRates: ReadonlyArray<RateTotal>;
  readonly taxCollected: Money;
  readonly taxPaid: Money;
  /** Negative if more was paid than collected. */
  readonly taxDue: Money;
};

/** The business's name for a typed percent. */
export const TAX_NAME: SQL = sql`(select business ->> 'taxName' from ${settings})`;

const TAX_PART_SUMS = sql.raw(
  Array.from({ length: MAX_TAX_PARTS }, (_, index) => `sum(value ->> '$.taxes[${index}]')`).join(),
);

async function readTaxGroups(db: Sql, scope: ReportScope): Promise<ReadonlyArray<TaxGroup>> {
  const rows = await db.values<[string, number, Money, ...Array<Money>]>(sql`
    select value -> 'parts', kind = 'creditNote', sum(value ->> 'base'), ${TAX_PART_SUMS}
    from ${selectSales(scope)} as sale, json_each(sale."groups") group by 1, 2`);
  return rows.map(([partsJson, isCredit, base, ...taxes]) => {
    const parts: Tax = JSON.parse(partsJson);
    const group = { parts, base: readSum(base), taxes: taxes.slice(0, parts.length).map(readSum) };
    return isCredit ? negateGroup(group) : group;
  });
}

async function readCategories(
  db: Sql,
  current: Period,
  previous: Period,
): Promise<ProfitReport["categories"]> {
  const selectSum = (period: Period) =>
    sql`(select coalesce(sum(amount - tax), 0) from ${expenses} where category_id = category.id and ${inPeriod(expenses.date, period)})`;
  const rows = await db.values<[ExpenseCategoryId, string, Money, Money]>(sql`
    select id, name, ${selectSum(current)}, ${selectSum(previous)}
    from ${expenseCategories} as category order by 3 desc, 4 desc, seq`);
  return rows
    .map(([id, name, currentSum, previousSum]) => ({
      id,
      name,
      current: readSum(currentSum),
      previous: readSum(previousSum),
    }))
    .filter((category) => category.current !== 0 || category.previous !== 0);
}

export const profitReport: Query<ReportScope, ProfitReport> = {
  reads: ["invoice", "payment", "creditNote", "expense", "expenseCategory", "settings"],
  run: async (db, scope) => {
    const previousScope = { ...scope, ...shiftPeriod(scope, -1) };
    const selectSalesSum = (salesScope: ReportScope) =>
      sql`(select ${exactSum(sql`gross - tax`)} from ${selectSales(salesScope)})`.mapWith(readSum);
    const { sales, taxPaid, taxName } = await onlyRow(
      db
        .select({
          sales: { current: selectSalesSum(scope), previous: selectSalesSum(previousScope) },
          taxPaid: exactSumIn(expenses, expenses.tax, inPeriod(expenses.date, scope)),
          taxName: sql<string | null>`${TAX_NAME}`,
        })
        .from(sql`(select 1)`),
    );
    const categories = await readCategories(db, scope, previousScope);
    const groups = await readTaxGroups(db, scope);

    const costs = {
      current: exactly(sumOf(categories.map(({ current }) => current))),
      previous: exactly(sumOf(categories.map(({ previous }) => previous))),
    };
    const taxCollected = exactly(sumTaxes(groups));
    return {
      sales,
      expenses: costs,
      categories,
      profit: { current: sales.current - costs.current, previous: sales.previous - costs.previous },
      taxRates: sumByRate(groups, taxName),
      taxCollected,
      taxPaid,
      taxDue: taxCollected - taxPaid,
    };
  },
};
