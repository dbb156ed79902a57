import * as Schema from "effect/Schema";

import { ExpenseCategoryId, ExpenseId } from "../ids";
import { Expense, ExpenseCategory } from "./records";

export const ExpenseInput = Schema.Struct({ ...Expense.fields, id: Schema.NullOr(ExpenseId) });
export type ExpenseInput = typeof ExpenseInput.Type;

export const ExpenseRef = Schema.Struct({ id: ExpenseId });
export type ExpenseRef = typeof ExpenseRef.Type;

export const CategoryInput = Schema.Struct({
  ...ExpenseCategory.fields,
  id: Schema.NullOr(ExpenseCategoryId),
});
export type CategoryInput = typeof CategoryInput.Type;

export const CategoryRef = Schema.Struct({ id: ExpenseCategoryId });
export type CategoryRef = typeof CategoryRef.Type;
