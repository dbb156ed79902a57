import { LANGUAGES, type Language } from "@panetally/contracts/languages";
import { getNameKey } from "@panetally/contracts/search";
import { BUILT_IN_UNITS, type BuiltInUnit } from "@panetally/contracts/stock/records";

import { CATALOGUES } from "./registry";

const ABBREVIATIONS: Partial<Record<BuiltInUnit, string>> = {
  m2: "sqm|square metre|square meter|square metres|square meters|sqmt|sqmtr|m^2|mètre carré|metro cuadrado|meter persegi|mét vuông|平方米|平米",
  ft2: "sqft|sft|square foot|square feet|sf|pi2|kaki persegi",
  m: "metre|metres|meter|meters|metro|metros|mét",
  ft: "foot|feet",
  piece: "pc|pcs|each|ea|nos|unité|unidad|ud|uds|pza|buah",
  l: "litre|litres|liter|liters|litro",
  hour: "h|hr|hrs|hourly",
  day: "daily",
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

// In a stock list, "ml" is a millilitre.
const PRICE_ABBREVIATIONS: Partial<Record<BuiltInUnit, string>> = {
  m: "ml|lm|rm|rmt|m1|md|lin m|linear metre|linear meter|mètre linéaire|metro lineal|meter lari|mét dài|延米",
  ft: "lf|rft|lin ft|linear foot|running foot",
  piece: "u|un|pce|item|no",
};

const PER_PREFIX = /^(?:\/|每|(?:per|par|por|le|la|au|el|mỗi|प्रति) |l['’])/i;
const PER_SUFFIX = /(?:당|あたり|当たり)$/;

/** Also reads a unit as a price list writes it: "per hour", "/m²", "€/ml". */
export function createPriceUnitMatcher(
  language: Language,
): (text: string) => BuiltInUnit | undefined {
  const matchUnit = createUnitMatcher(language);
  const priceUnits = new Map(
    BUILT_IN_UNITS.flatMap((unit) =>
      (PRICE_ABBREVIATIONS[unit]?.split("|") ?? []).map((text) => [toUnitKey(text), unit] as const),
    ),
  );
  return (text) => {
    const name = text
      .normalize("NFKC")
      .replace(/^(?:\p{Sc}|[元円원])\s*(?=\/)/u, "")
      .replace(PER_PREFIX, "")
      .replace(PER_SUFFIX, "");
    return matchUnit(name) ?? priceUnits.get(toUnitKey(name));
  };
}

const PER_SEPARATOR = /[/／]| (?:per|par|por|au|le|mỗi|प्रति) /i;

/** Splits "Price per m²" or "45.00/m²". `unit` is empty if `text` has no such separator. */
export function splitPerUnit(text: string): { readonly subject: string; readonly unit: string } {
  const [subject = "", ...rest] = text.split(PER_SEPARATOR);
  return { subject: subject.trim(), unit: rest.join("/").trim() };
}
