import type { Language } from "@panetally/contracts/languages";
import en from "cldr-localenames-full/main/en/territories.json";
import es from "cldr-localenames-full/main/es/territories.json";
import fr from "cldr-localenames-full/main/fr/territories.json";
import hi from "cldr-localenames-full/main/hi/territories.json";
import id from "cldr-localenames-full/main/id/territories.json";
import ja from "cldr-localenames-full/main/ja/territories.json";
import ko from "cldr-localenames-full/main/ko/territories.json";
import ms from "cldr-localenames-full/main/ms/territories.json";
import vi from "cldr-localenames-full/main/vi/territories.json";
import zh from "cldr-localenames-full/main/zh/territories.json";
import countryToCurrency from "country-to-currency";

type Territories = {
  readonly localeDisplayNames: { readonly territories: Readonly<Record<string, string>> };
};

// Hermes has no Intl.DisplayNames. Each is a function, so that only the language in use is evaluated.
const TERRITORIES: Readonly<Record<Language, () => Territories>> = {
  en: () => en.main.en,
  es: () => es.main.es,
  fr: () => fr.main.fr,
  hi: () => hi.main.hi,
  id: () => id.main.id,
  ja: () => ja.main.ja,
  ko: () => ko.main.ko,
  ms: () => ms.main.ms,
  vi: () => vi.main.vi,
  zh: () => zh.main.zh,
};

export const getCountryName = (region: string, language: Language): string =>
  TERRITORIES[language]().localeDisplayNames.territories[region] ?? region;

/** The regions that have a currency and a name. */
export const listRegions = (): ReadonlyArray<string> =>
  Object.keys(countryToCurrency).filter((region) => getCountryName(region, "en") !== region);
