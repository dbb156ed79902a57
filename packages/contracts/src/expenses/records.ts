import * as Schema from "effect/Schema";

import { Day } from "../day-schemas";
import { ExpenseCategoryId, ExpenseId, JobId } from "../ids";
import { PositiveMoney } from "../number-schemas";
import { Note, requiredText } from "../text";

/** Stored under these names and shown translated. Any other name is shown as typed. */
export const SEEDED_CATEGORIES = ["materials", "fuel", "tools", "labour", "rent", "other"] as const;
export type SeededCategory = (typeof SEEDED_CATEGORIES)[number];

export const ExpenseCategory = Schema.Struct({ id: ExpenseCategoryId, name: requiredText(100) });
export type ExpenseCategory = typeof ExpenseCategory.Type;

export const Expense = Schema.Struct({
  id: ExpenseId,
  date: Day,
  amount: PositiveMoney,
  categoryId: ExpenseCategoryId,
  jobId: Schema.NullOr(JobId),
  note: Note,
});
export type Expense = typeof Expense.Type;
