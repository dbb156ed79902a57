import { CategoryInUse } from "@panetally/contracts/errors";
import { CategoryInput, CategoryRef } from "@panetally/contracts/expenses/inputs";
import { SEEDED_CATEGORIES, type ExpenseCategory } from "@panetally/contracts/expenses/records";
import type { ExpenseCategoryId } from "@panetally/contracts/ids";
import type { Translate } from "@panetally/i18n/translator";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { failValidation, getRecordOrFail, service, type Action, type Service } from "../action";
import { newId, type Environment } from "../environment";
import { formatCategoryName, parseCategoryName } from "./category-names";

export const firstCategories: Effect.Effect<
  ReadonlyArray<ExpenseCategory>,
  never,
  Environment
> = Effect.forEach(SEEDED_CATEGORIES, (name) =>
  Effect.map(newId<ExpenseCategoryId>(), (id) => ({
    id,
    name,
    isForMaterials: name === "materials",
  })),
);

// Accents count here, unlike in a search: in Vietnamese, thuê is rent and thuế is tax.
const normalizeName = (name: string): string => name.normalize("NFKC").toLowerCase();

/** `t` is the user's translator, because names are compared as they are shown. */
export const saveCategory = (input: CategoryInput, t: Translate): Action<ExpenseCategory> =>
  service(CategoryInput, function* ({ id, name }, transaction) {
    const stored = id === null ? null : yield* getRecordOrFail(transaction, "expenseCategory", id);
    const isDuplicate = (other: ExpenseCategory) =>
      other.id !== id && normalizeName(formatCategoryName(other.name, t)) === normalizeName(name);
    if ((yield* transaction.list("expenseCategory", {})).some(isDuplicate)) {
      return yield* failValidation({ path: "name", code: "taken" });
    }

    const isNamedMaterials =
      normalizeName(name) === normalizeName(formatCategoryName("materials", t));
    if (isNamedMaterials) {
      const previous = yield* transaction.list("expenseCategory", { isForMaterials: true });
      yield* transaction.save(
        "expenseCategory",
        previous.map((other) => ({ ...other, isForMaterials: false })),
      );
    }

    const category = {
      id: id ?? (yield* newId<ExpenseCategoryId>()),
      name: parseCategoryName(name, t),
      isForMaterials: stored?.isForMaterials || isNamedMaterials,
    };
    yield* transaction.save("expenseCategory", [category]);
    return category;
  })(input);

/** The user may have deleted the seeded category. */
export const getOrCreateMaterialsCategory = (transaction: Transaction): Action<ExpenseCategory> =>
  Effect.gen(function* () {
    const [stored] = yield* transaction.list("expenseCategory", { isForMaterials: true });
    if (stored !== undefined) return stored;
    const category = {
      id: yield* newId<ExpenseCategoryId>(),
      name: "materials",
      isForMaterials: true,
    };
    yield* transaction.save("expenseCategory", [category]);
    return category;
  });

export const deleteCategory: Service<CategoryRef> = service(
  CategoryRef,
  function* ({ id }, transaction) {
    yield* getRecordOrFail(transaction, "expenseCategory", id);
    const spent = yield* transaction.list("expense", { categoryId: id }, { limit: 1 });
    if (spent.length > 0) return yield* new CategoryInUse();
    yield* transaction.delete("expenseCategory", { id });
  },
);
