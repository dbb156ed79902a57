import type {
  ExpenseCategoryId,
  ExpenseId,
  JobId,
  StockAdjustmentId,
} from "@panetally/contracts/ids";
import { sql } from "drizzle-orm";
import { check, index, integer, snakeCase, text, uniqueIndex } from "drizzle-orm/sqlite-core";

import { createFlagColumn, identity } from "../columns";
import { jobs } from "./jobs";
import { stockAdjustments } from "./stock";

export const expenseCategories = snakeCase.table("expense_categories", {
  ...identity<ExpenseCategoryId>(),
  name: text().notNull(),
  isForMaterials: createFlagColumn(),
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
    tax: integer().notNull().default(0),
    purchaseId: text()
      .$type<StockAdjustmentId>()
      .references(() => stockAdjustments.id),
    supplier: text(),
    receiptFileName: text(),
  },
  (expense) => [
    index("expenses_by_date").on(expense.date, expense.seq, expense.amount, expense.tax),
    index("expenses_by_category").on(
      expense.categoryId,
      expense.date,
      expense.seq,
      expense.amount,
      expense.tax,
    ),
    index("expenses_by_job")
      .on(expense.jobId, expense.date, expense.seq, expense.amount, expense.tax)
      .where(sql`job_id is not null`),
    index("expenses_by_purchase")
      .on(expense.purchaseId)
      .where(sql`purchase_id is not null`),
    uniqueIndex("expenses_by_receipt")
      .on(expense.receiptFileName)
      .where(sql`receipt_file_name is not null`),
    check("expense_amount", sql`${expense.amount} > 0`),
  ],
);
