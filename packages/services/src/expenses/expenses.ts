import { ExpenseInput, ExpenseRef } from "@panetally/contracts/expenses/inputs";
import type { Expense } from "@panetally/contracts/expenses/records";
import type { ExpenseId } from "@panetally/contracts/ids";

import { getRecordOrFail, service, type Service } from "../action";
import { newId } from "../environment";

export const saveExpense: Service<ExpenseInput, Expense> = service(
  ExpenseInput,
  function* (input, transaction) {
    if (input.id !== null) yield* getRecordOrFail(transaction, "expense", input.id);
    if (input.jobId !== null) yield* getRecordOrFail(transaction, "job", input.jobId);
    yield* getRecordOrFail(transaction, "expenseCategory", input.categoryId);
    const expense = { ...input, id: input.id ?? (yield* newId<ExpenseId>()) };
    yield* transaction.save("expense", [expense]);
    return expense;
  },
);

export const deleteExpense: Service<ExpenseRef> = service(
  ExpenseRef,
  function* ({ id }, transaction) {
    yield* getRecordOrFail(transaction, "expense", id);
    yield* transaction.delete("expense", { id });
  },
);
