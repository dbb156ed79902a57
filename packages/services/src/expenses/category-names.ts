import { SEEDED_CATEGORIES } from "@panetally/contracts/expenses/records";
import type { Translate } from "@panetally/i18n/translator";

export const shownCategoryName = (stored: string, t: Translate): string => {
  const seeded = SEEDED_CATEGORIES.find((name) => name === stored);
  return seeded === undefined ? stored : t(`expenses.seeded.${seeded}`);
};

/** A seeded category's translation stands for that category, which goes on following the language. */
export const storedCategoryName = (typed: string, t: Translate): string =>
  SEEDED_CATEGORIES.find((name) => shownCategoryName(name, t) === typed.trim().normalize("NFC")) ??
  typed;
