import type { Language } from "@panetally/contracts/languages";
import { expect, test, vi } from "vitest";

import { createTranslator } from "../src/translator";

const japanese = vi.hoisted(() => {
  // Hermes has none of these.
  for (const name of ["PluralRules", "Locale", "ListFormat"]) Reflect.deleteProperty(Intl, name);
  return vi.fn(() => ({}));
});

vi.mock("../src/registry", () => {
  const quantity = {
    bar_one: "one {{count}}",
    bar_many: "many {{count}}",
    bar_other: "other {{count}}",
  };
  const counted = () => ({ units: { quantity } });
  return {
    CATALOGUES: {
      es: () => ({ units: { quantity, name: { sheet: "plancha", box: "caja" } } }),
      fr: counted,
      hi: counted,
      zh: counted,
      ja: japanese,
      en: () => ({}),
    },
    AMERICAS_OVERLAYS: { es: () => ({ units: { name: { sheet: "lámina" } } }) },
  };
});

const translate = (language: Language, region: string | null = null) =>
  createTranslator({ language, region, formatCount: (count) => `#${count}` }).t;

test("a missing key falls back to English", () => {
  expect(translate("es")("units.name.tube")).toBe("tube");
  expect(translate("zh")("units.quantity.tube", { count: 1, quantity: "1" })).toBe("1 tube");
});

test("the Americas get their own words over the rest of Spanish", () => {
  expect(translate("es", "ES")("units.name.sheet")).toBe("plancha");
  expect(translate("es", "MX")("units.name.sheet")).toBe("lámina");
  expect(translate("es", "MX")("units.name.box")).toBe("caja");
});

test("a catalogue is built only when its language is used", () => {
  translate("fr");
  expect(japanese).not.toHaveBeenCalled();
  translate("ja");
  expect(japanese).toHaveBeenCalledOnce();
});

test.each([
  ["fr", 0, "one"],
  ["fr", 1.5, "one"],
  ["fr", 1_000_000, "many"],
  ["es", 0, "other"],
  ["es", 1, "one"],
  ["es", 1_000_000, "many"],
  ["hi", 0, "one"],
  ["zh", 1, "other"],
] as const)("%s takes %d as %s, and formats it", (language, count, form) => {
  const t = translate(language, "US");
  expect(t("units.quantity.bar", { count, quantity: "" })).toBe(`${form} #${count}`);
});

test.each([
  "<b>Đức</b> & 玻璃 काँच $t(x) {{y}}",
  "$t(units.name.box)",
  "{{unit}}",
  "{{- quantity}}",
  "$& $' $$",
])("%s stays text in a placeholder", (text) => {
  const t = translate("en");
  expect(t("units.typedUnit", { quantity: text, unit: "u" })).toBe(`${text} u`);
  expect(t("units.typedUnit", { quantity: "q", unit: text })).toBe(`q ${text}`);
});
