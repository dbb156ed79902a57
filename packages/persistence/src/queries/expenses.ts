import type { Month } from "@panetally/contracts/days";
import type { Expense, ExpenseCategory } from "@panetally/contracts/expenses/records";
import type { Job } from "@panetally/contracts/jobs/records";
import type { Money } from "@panetally/contracts/numbers";
import type { Order } from "@panetally/contracts/orders/records";
import { expenseCategories, expenses } from "@panetally/db/tables/expenses";
import { jobs } from "@panetally/db/tables/jobs";
import { deliveries, orders } from "@panetally/db/tables/orders";
import { and, desc, eq, exists, getColumns, or, type SQL } from "drizzle-orm";
import * as Struct from "effect/Struct";

import type { PagedQuery, Query, Sql } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { exactSum, filterBy, hasId, inMonth, onlyRow } from "./fragments";
import { listPeriodsWithRows } from "./periods";
import { PHOTO_DIRECTORY } from "./photos";

export type ExpenseRow = Expense & {
  readonly category: ExpenseCategory;
  readonly job: Pick<Job, "id" | "title"> | null;
  readonly receiptDirectory: string;
};

export type ExpenseFilter = {
  readonly categoryId?: string | null;
  readonly month?: Month | null;
  readonly jobId?: string;
};

const selectExpenses = (db: Sql) =>
  db
    .select({
      ...getRecordColumns("expense"),
      category: getRecordColumns("expenseCategory"),
      job: { id: jobs.id, title: jobs.title },
      receiptDirectory: PHOTO_DIRECTORY,
    })
    .from(expenses)
    .innerJoin(expenseCategories, eq(expenseCategories.id, expenses.categoryId))
    .leftJoin(jobs, eq(jobs.id, expenses.jobId));

/** Oldest first. */
export const listExpenses = (db: Sql, condition: SQL): Promise<ReadonlyArray<ExpenseRow>> =>
  selectExpenses(db).where(condition).orderBy(expenses.date, expenses.seq);

const matchFilter = ({ categoryId, month, jobId }: ExpenseFilter) =>
  and(
    filterBy(expenses.categoryId, categoryId),
    filterBy(expenses.jobId, jobId),
    month ? inMonth(expenses.date, month) : undefined,
  );

/** Latest day first. */
export const expenseList: PagedQuery<ExpenseFilter, ExpenseRow> = {
  reads: ["expense", "expenseCategory", "job"],
  run: (db, { limit, offset, ...filter }) =>
    selectExpenses(db)
      .where(matchFilter(filter))
      .orderBy(desc(expenses.date), desc(expenses.seq))
      .limit(limit)
      .offset(offset),
};

export const expenseTotal: Query<ExpenseFilter, Money> = {
  reads: ["expense"],
  run: async (db, filter) => {
    const sum = db.select({ total: exactSum(expenses.amount) }).from(expenses);
    return (await onlyRow(sum.where(matchFilter(filter)))).total;
  },
};

export type ExpenseDetail = ExpenseRow & {
  /** The order whose delivery made the expense. */
  readonly order: Pick<Order, "id" | "number"> | null;
};

export const expenseDetail: Query<{ readonly id: string }, ExpenseDetail | null> = {
  reads: [...expenseList.reads, "delivery"],
  run: async (db, { id }) => {
    const [expense] = await selectExpenses(db).where(hasId(expenses.id, id));
    if (expense === undefined) return null;
    const [order = null] = await db
      .select({ id: orders.id, number: orders.number })
      .from(deliveries)
      .innerJoin(orders, eq(orders.id, deliveries.orderId))
      .where(or(hasId(deliveries.glassExpenseId, id), hasId(deliveries.stockExpenseId, id)));
    return { ...expense, order };
  },
};

/** Every month that has an expense, latest first. */
export const expenseMonths: Query<unknown, ReadonlyArray<Month>> = {
  reads: ["expense"],
  run: (db) => listPeriodsWithRows(db, "month", { table: expenses, day: expenses.date }),
};

const RECENT_EXPENSE_COUNT = 200;

export type RecentExpenseDetails = {
  /** The most recently used first. */
  readonly suppliers: ReadonlyArray<string>;
  /** Whether any has a tax, a supplier or a receipt. */
  readonly hasDetails: boolean;
};

export const recentExpenseDetails: Query<null, RecentExpenseDetails> = {
  reads: ["expense"],
  run: async (db) => {
    const rows = await db
      .select(Struct.pick(getColumns(expenses), ["supplier", "tax", "receiptFileName"]))
      .from(expenses)
      .orderBy(desc(expenses.seq))
      .limit(RECENT_EXPENSE_COUNT);
    const suppliers = [...new Set(rows.flatMap(({ supplier }) => supplier ?? []))];
    return {
      suppliers,
      hasDetails:
        suppliers.length > 0 ||
        rows.some(({ tax, receiptFileName }) => tax > 0 || receiptFileName !== null),
    };
  },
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
