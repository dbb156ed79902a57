import * as Schema from "effect/Schema";
import * as Struct from "effect/Struct";

import { ExpenseCategoryId, ExpenseId } from "../ids";
import { Expense, ExpenseCategory, taxWithinAmount } from "./records";

export const ExpenseInput = Schema.Struct({
  ...Struct.omit(Expense.fields, ["purchaseId", "receiptFileName"]),
  id: Schema.NullOr(ExpenseId),
  /** A JPEG replaces the stored receipt, and null removes it. */
  receiptJpeg: Schema.optional(Schema.NullOr(Schema.Uint8Array)),
  /** The answer to whether real costs replace the job's estimate, if the user was asked. */
  replacesEstimate: Schema.optional(Schema.Boolean),
}).check(taxWithinAmount);
export type ExpenseInput = typeof ExpenseInput.Type;

export const ExpenseRef = Schema.Struct({ id: ExpenseId });
export type ExpenseRef = typeof ExpenseRef.Type;

export const CategoryInput = Schema.Struct({
  name: ExpenseCategory.fields.name,
  id: Schema.NullOr(ExpenseCategoryId),
});
export type CategoryInput = typeof CategoryInput.Type;

export const CategoryRef = Schema.Struct({ id: ExpenseCategoryId });
export type CategoryRef = typeof CategoryRef.Type;
