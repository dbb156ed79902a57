import type { ExpenseCategoryId, ExpenseId, JobId } from "@panetally/contracts/ids";
import { sql } from "drizzle-orm";
import { check, index, integer, snakeCase, text } from "drizzle-orm/sqlite-core";

import { identity } from "../columns";
import { jobs } from "./jobs";

export const expenseCategories = snakeCase.table("expense_categories", {
  ...identity<ExpenseCategoryId>(),
  name: text().notNull(),
});

export const expenses = snakeCase.table(
  "expenses",
  {
    ...identity<ExpenseId>(),
    date: text().notNull(),
    amount: integer().notNull(),
    categoryId: text()
      .$type<ExpenseCategoryId>()
      .notNull()
      .references(() => expenseCategories.id),
    jobId: text()
      .$type<JobId>()
      .references(() => jobs.id),
    note: text(),
  },
  (expense) => [
    index("expenses_by_date").on(expense.date, expense.seq, expense.amount),
    index("expenses_by_category").on(expense.categoryId, expense.date, expense.seq, expense.amount),
    index("expenses_by_job").on(expense.jobId, expense.date, expense.seq, expense.amount),
    check("expense_amount", sql`${expense.amount} > 0`),
  ],
);
