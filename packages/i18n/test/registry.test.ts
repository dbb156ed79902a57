import { describe, expect, test } from "vitest";

import { english } from "../src/locales/en";
import "../src/plural-rules";
import { AMERICAS_OVERLAYS, CATALOGUES } from "../src/registry";
import { flatten } from "./lib/flatten";

const PLURAL_FORM = /_(one|many|other)$/;

const source = new Map(flatten(english));

/** A singular may spell its count out: "one job". */
const placeholders = (key: string, text = "") =>
  [...new Set(text.match(/\{\{.*?\}\}/g))]
    .filter((name) => name !== "{{count}}" || !key.endsWith("_one"))
    .sort()
    .join();

const mismatched = (strings: object) =>
  flatten(strings).filter(([key, text]) => {
    const original = source.get(key.replace(PLURAL_FORM, "_other"));
    return (
      original === undefined ||
      text.trim() === "" ||
      placeholders(key, text) !== placeholders(key, original)
    );
  });

describe.each(Object.entries(CATALOGUES))("the %s catalogue", (language, catalogue) => {
  test("has every key, in the language's own plural forms", () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const keys = [...source.keys()].flatMap((key) =>
      forms.map((form) => key.replace(PLURAL_FORM, `_${form}`)),
    );
    expect(new Set(flatten(catalogue()).map(([key]) => key))).toEqual(new Set(keys));
  });

  test("keeps the placeholders of English, in its overlay too", () => {
    const overlay = new Map(Object.entries(AMERICAS_OVERLAYS)).get(language);
    expect([catalogue(), overlay?.() ?? {}].flatMap(mismatched)).toEqual([]);
  });
});
