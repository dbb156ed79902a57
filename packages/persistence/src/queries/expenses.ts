import type { Month } from "@panetally/contracts/days";
import type { Expense, ExpenseCategory } from "@panetally/contracts/expenses/records";
import type { Job } from "@panetally/contracts/jobs/records";
import type { Money } from "@panetally/contracts/numbers";
import { expenseCategories, expenses } from "@panetally/db/tables/expenses";
import { jobs } from "@panetally/db/tables/jobs";
import { and, desc, eq, exists } from "drizzle-orm";

import type { PagedQuery, Query, Sql } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { exactSum, filterBy, hasId, inMonth, onlyRow } from "./fragments";
import { listPeriodsWithRows } from "./periods";

export type ExpenseRow = Expense & {
  readonly category: ExpenseCategory;
  readonly job: Pick<Job, "id" | "title"> | null;
};

export type ExpenseFilter = {
  readonly categoryId?: string | null;
  readonly month?: Month | null;
  readonly jobId?: string;
};

const expenseRows = (db: Sql) =>
  db
    .select({
      ...getRecordColumns("expense"),
      category: getRecordColumns("expenseCategory"),
      job: { id: jobs.id, title: jobs.title },
    })
    .from(expenses)
    .innerJoin(expenseCategories, eq(expenseCategories.id, expenses.categoryId))
    .leftJoin(jobs, eq(jobs.id, expenses.jobId));

const passing = ({ categoryId, month, jobId }: ExpenseFilter) =>
  and(
    filterBy(expenses.categoryId, categoryId),
    filterBy(expenses.jobId, jobId),
    month ? inMonth(expenses.date, month) : undefined,
  );

/** Latest day first. */
export const expenseList: PagedQuery<ExpenseFilter, ExpenseRow> = {
  reads: ["expense", "expenseCategory", "job"],
  run: (db, { limit, offset, ...filter }) =>
    expenseRows(db)
      .where(passing(filter))
      .orderBy(desc(expenses.date), desc(expenses.seq))
      .limit(limit)
      .offset(offset),
};

export const expenseTotal: Query<ExpenseFilter, Money> = {
  reads: ["expense"],
  run: async (db, filter) => {
    const sum = db.select({ total: exactSum(expenses.amount) }).from(expenses);
    return (await onlyRow(sum.where(passing(filter)))).total;
  },
};

export const expenseDetail: Query<{ readonly id: string }, ExpenseRow | null> = {
  reads: expenseList.reads,
  run: async (db, { id }) => {
    const [expense] = await expenseRows(db).where(hasId(expenses.id, id));
    return expense ?? null;
  },
};

/** Every month that has an expense, latest first. */
export const expenseMonths: Query<unknown, ReadonlyArray<Month>> = {
  reads: ["expense"],
  run: (db) => listPeriodsWithRows(db, "month", { table: expenses, day: expenses.date }),
};

export type CategoryRow = ExpenseCategory & { readonly inUse: boolean };

/** Unpaged: there are few, and they are searched and ordered by their translated names. */
export const categoryList: Query<unknown, ReadonlyArray<CategoryRow>> = {
  reads: ["expenseCategory", "expense"],
  run: (db) => {
    const spent = db
      .select({ seq: expenses.seq })
      .from(expenses)
      .where(eq(expenses.categoryId, expenseCategories.id));
    return db
      .select({ ...getRecordColumns("expenseCategory"), inUse: exists(spent).mapWith(Boolean) })
      .from(expenseCategories);
  },
};
