import type { Day } from "@panetally/contracts/days";
import type { ClientId } from "@panetally/contracts/ids";
import { exactly, sumOf, type Money } from "@panetally/contracts/numbers";
import { DEBT_AGES, getDuePeriod, type DebtAge } from "@panetally/contracts/reports/debt-ages";
import { invoices } from "@panetally/db/tables/billing";
import { and, desc, sql } from "drizzle-orm";

import type { Query } from "../query";
import { selectClientName, IS_OWED } from "./conditions";
import { exactSum, exactSumIn, inPeriod, onlyRow } from "./fragments";

/** What is owed on one day, whatever the report's period. */
export type DebtReport = {
  readonly total: Money;
  /** The ages that have a debt, youngest first. */
  readonly ages: ReadonlyArray<{ readonly age: DebtAge; readonly amount: Money }>;
  /** The `debtorLimit` clients who owe most. */
  readonly debtors: ReadonlyArray<{
    readonly clientId: ClientId;
    readonly name: string;
    readonly amount: Money;
    readonly earliestDueDate: Day;
  }>;
};

export const debtReport: Query<{ readonly today: Day; readonly debtorLimit?: number }, DebtReport> =
  {
    reads: ["invoice", "client"],
    run: async (db, { today, debtorLimit = 5 }) => {
      const sumColumns = DEBT_AGES.map(
        (age) =>
          [
            age,
            exactSumIn(
              invoices,
              invoices.balance,
              and(IS_OWED, inPeriod(invoices.dueDate, getDuePeriod(age, today))),
            ),
          ] as const,
      );
      const sums = await onlyRow(db.select(Object.fromEntries(sumColumns)).from(sql`(select 1)`));
      const debtors = await db
        .select({
          clientId: invoices.clientId,
          name: selectClientName(invoices),
          amount: exactSum(invoices.balance),
          earliestDueDate: sql<Day>`min(${invoices.dueDate})`,
        })
        .from(invoices)
        .where(IS_OWED)
        // The plus keeps SQLite from scanning every invoice in the order of its client.
        .groupBy(sql`+${invoices.clientId}`)
        .orderBy(desc(exactSum(invoices.balance)), invoices.clientId)
        .limit(debtorLimit);

      const ages = DEBT_AGES.map((age) => ({ age, amount: sums[age] ?? 0 })).filter(
        ({ amount }) => amount > 0,
      );
      return { total: exactly(sumOf(ages.map(({ amount }) => amount))), ages, debtors };
    },
  };
