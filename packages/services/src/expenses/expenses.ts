import { ExpenseInput, ExpenseRef } from "@panetally/contracts/expenses/inputs";
import type { Expense } from "@panetally/contracts/expenses/records";
import type { ExpenseId } from "@panetally/contracts/ids";

import { existing, service, type Service } from "../action";
import { newId } from "../environment";

export const saveExpense: Service<ExpenseInput, Expense> = service(
  ExpenseInput,
  function* (input, transaction) {
    if (input.id !== null) yield* existing(transaction, "expense", input.id);
    if (input.jobId !== null) yield* existing(transaction, "job", input.jobId);
    yield* existing(transaction, "expenseCategory", input.categoryId);
    const expense = { ...input, id: input.id ?? (yield* newId<ExpenseId>()) };
    yield* transaction.save("expense", [expense]);
    return expense;
  },
);

export const deleteExpense: Service<ExpenseRef> = service(
  ExpenseRef,
  function* ({ id }, transaction) {
    yield* existing(transaction, "expense", id);
    yield* transaction.delete("expense", { id });
  },
);
