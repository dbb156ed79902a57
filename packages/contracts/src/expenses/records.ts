import * as Schema from "effect/Schema";

import { Day } from "../day-schemas";
import { ExpenseCategoryId, ExpenseId, JobId, StockAdjustmentId } from "../ids";
import { Money, PositiveMoney } from "../number-schemas";
import { FileName } from "../photos/records";
import { Note, requiredText, Supplier } from "../text";
import { rule } from "../validation";

/** Stored under these names and shown translated. Any other name is shown as typed. */
export const SEEDED_CATEGORIES = ["materials", "fuel", "tools", "labour", "rent", "other"] as const;
export type SeededCategory = (typeof SEEDED_CATEGORIES)[number];

export const ExpenseCategory = Schema.Struct({
  id: ExpenseCategoryId,
  name: requiredText(100),
  /** The seeded Materials category, under whatever name it has now. */
  isForMaterials: Schema.Boolean,
});
export type ExpenseCategory = typeof ExpenseCategory.Type;

export const taxWithinAmount = rule<{ readonly amount: number; readonly tax: number }>(
  "overAmount",
  ({ amount, tax }) => tax <= amount,
  { at: "tax" },
);

export const Expense = Schema.Struct({
  id: ExpenseId,
  date: Day,
  amount: PositiveMoney,
  /** The part of `amount` that the business gets back. */
  tax: Money,
  categoryId: ExpenseCategoryId,
  jobId: Schema.NullOr(JobId),
  /** The stock purchase that made the expense. Its cost reaches jobs through usages, so it has no job. */
  purchaseId: Schema.NullOr(StockAdjustmentId),
  supplier: Supplier,
  note: Note,
  receiptFileName: Schema.NullOr(FileName),
}).check(
  taxWithinAmount,
  rule("invalid", ({ purchaseId, jobId }) => purchaseId === null || jobId === null, {
    at: "jobId",
  }),
);
export type Expense = typeof Expense.Type;
