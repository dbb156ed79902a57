import { SEEDED_CATEGORIES, type ExpenseCategory } from "@panetally/contracts/expenses/records";
import { searchWords, toSearchText, toSortText } from "@panetally/contracts/search";
import type { Translate } from "@panetally/i18n/translator";
import { capitalize } from "effect/String";

export const formatCategoryName = (stored: string, t: Translate): string => {
  const seeded = SEEDED_CATEGORIES.find((name) => name === stored);
  return seeded === undefined ? stored : t(`expenses.seeded.${seeded}`);
};

/** A seeded category's translation stands for that category, which goes on following the language. */
export function parseCategoryName(typed: string, t: Translate): string {
  // Stored as typed, "fuel" would be shown in French as the seeded "Carburant".
  const name = SEEDED_CATEGORIES.some((key) => key === typed) ? capitalize(typed) : typed;
  return (
    SEEDED_CATEGORIES.find((key) => formatCategoryName(key, t) === name.normalize("NFC")) ?? name
  );
}

/** Searches and orders by the names as they are shown, which SQL does not know. "Other" is last. */
export const findCategories = <Category extends Pick<ExpenseCategory, "name">>(
  categories: ReadonlyArray<Category>,
  search: string,
  t: Translate,
): ReadonlyArray<Category> => {
  const words = searchWords(search);
  return categories
    .map((category) => ({ category, name: formatCategoryName(category.name, t) }))
    .filter(({ name }) => words.every((word) => toSearchText(name).includes(word)))
    .map(({ category, name }) => ({ category, text: toSortText(name) }))
    .sort((left, right) => Number(left.text > right.text) - Number(left.text < right.text))
    .map(({ category }) => category)
    .sort((left, right) => Number(left.name === "other") - Number(right.name === "other"));
};
