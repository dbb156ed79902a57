import { LANGUAGES, type Language } from "@panetally/contracts/languages";
import { getNameKey } from "@panetally/contracts/search";
import { BUILT_IN_UNITS, type BuiltInUnit } from "@panetally/contracts/stock/records";

import { CATALOGUES } from "./registry";

const ABBREVIATIONS: Partial<Record<BuiltInUnit, string>> = {
  m2: "sqm|square metre|square meter|平方米|平米",
  ft2: "sqft|sft|square foot|square feet",
  m: "metre|metres|meter|meters|metro|metros|mét",
  ft: "foot|feet",
  piece: "pc|pcs|each|ea|nos|unité|unidad|ud|uds|pza|buah",
  l: "litre|litres|liter|liters|litro",
};

const toUnitKey = (text: string): string => getNameKey(text).replaceAll(".", "");

/** Every name of each built-in unit, in the singular and the plural. */
function listUnitNames(language: Language): ReadonlyArray<readonly [string, BuiltInUnit]> {
  const { name, quantity } = CATALOGUES[language]().units;
  return BUILT_IN_UNITS.flatMap((unit) => {
    const pluralForms = Object.entries<string>(quantity)
      .filter(([key]) => key.startsWith(`${unit}_`))
      .map(([, template]) => template.replace("{{quantity}}", ""));
    return [unit, name[unit], ...pluralForms, ...(ABBREVIATIONS[unit]?.split("|") ?? [])].map(
      (text) => [toUnitKey(text), unit] as const,
    );
  });
}

/** The matcher knows all ten languages. Where two share a word, `language` decides. */
export function createUnitMatcher(language: Language): (text: string) => BuiltInUnit | undefined {
  const units = new Map([...LANGUAGES, language].flatMap(listUnitNames));
  return (text) => units.get(toUnitKey(text));
}
