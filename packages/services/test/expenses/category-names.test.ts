import { SEEDED_CATEGORIES } from "@panetally/contracts/expenses/records";
import { LANGUAGES, type Language } from "@panetally/contracts/languages";
import { createTranslator } from "@panetally/i18n/translator";
import { expect, test } from "vitest";

import {
  findCategories,
  formatCategoryName,
  parseCategoryName,
} from "../../src/expenses/category-names";

const translator = (language: Language) =>
  createTranslator({ language, region: "MX", formatCount: String }).t;

test.each(LANGUAGES)("a seeded name that is opened and saved in %s is unchanged", (language) => {
  const t = translator(language);
  const saved = SEEDED_CATEGORIES.map((name) => parseCategoryName(formatCategoryName(name, t), t));
  expect(saved).toEqual(SEEDED_CATEGORIES);
});

test("a seeded name is translated", () => {
  expect(formatCategoryName("fuel", translator("en"))).toBe("Fuel");
});

test.each(["FUEL", "constructor", "$t(common.save) {{y}}"])("%s stays as typed", (name) => {
  const t = translator("en");
  expect(formatCategoryName(parseCategoryName(name, t), t)).toBe(name);
});

test.each([
  ["", ["Échafaudage", "fuel", "Van hire", "other"]],
  ["ECHA", ["Échafaudage"]],
  ["hire van", ["Van hire"]],
])("the search %j finds %j", (search, names) => {
  const categories = ["other", "Van hire", "fuel", "Échafaudage"].map((name) => ({ name }));
  const found = findCategories(categories, search, translator("en"));
  expect(found.map(({ name }) => name)).toEqual(names);
});

test.each(["main-d'œuvre", "doeuvre"])("a name with an apostrophe is found by %j", (search) => {
  expect(findCategories([{ name: "labour" }], search, translator("fr"))).toHaveLength(1);
});
