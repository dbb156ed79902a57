import { CategoryInUse } from "@panetally/contracts/errors";
import { CategoryInput, CategoryRef } from "@panetally/contracts/expenses/inputs";
import { SEEDED_CATEGORIES, type ExpenseCategory } from "@panetally/contracts/expenses/records";
import type { ExpenseCategoryId } from "@panetally/contracts/ids";
import * as Effect from "effect/Effect";

import { getRecordOrFail, failValidation, service, type Service } from "../action";
import { newId, type Environment } from "../environment";

export const firstCategories: Effect.Effect<
  ReadonlyArray<ExpenseCategory>,
  never,
  Environment
> = Effect.forEach(SEEDED_CATEGORIES, (name) =>
  Effect.map(newId<ExpenseCategoryId>(), (id) => ({ id, name })),
);

// Accents count here, unlike in a search: in Vietnamese, thuê is rent and thuế is tax.
const spelling = (name: string): string => name.normalize("NFKC").toLowerCase();

export const saveCategory: Service<CategoryInput, ExpenseCategory> = service(
  CategoryInput,
  function* ({ id, name }, transaction) {
    if (id !== null) yield* getRecordOrFail(transaction, "expenseCategory", id);
    const all = yield* transaction.list("expenseCategory", {});
    if (all.some((other) => other.id !== id && spelling(other.name) === spelling(name))) {
      return yield* failValidation({ path: "name", code: "taken" });
    }
    const category = { id: id ?? (yield* newId<ExpenseCategoryId>()), name };
    yield* transaction.save("expenseCategory", [category]);
    return category;
  },
);

export const deleteCategory: Service<CategoryRef> = service(
  CategoryRef,
  function* ({ id }, transaction) {
    yield* getRecordOrFail(transaction, "expenseCategory", id);
    const spent = yield* transaction.list("expense", { categoryId: id }, { limit: 1 });
    if (spent.length > 0) return yield* new CategoryInUse();
    yield* transaction.delete("expenseCategory", { id });
  },
);
