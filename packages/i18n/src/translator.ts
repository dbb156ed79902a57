import "./plural-rules";
import type { Language } from "@panetally/contracts/languages";
import { createInstance, type FormatterModule, type i18n, type TFunction } from "i18next";

import { english } from "./locales/en";
import { isInAmericas } from "./regions";
import { AMERICAS_OVERLAYS, CATALOGUES } from "./registry";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export type Translate = TFunction;

type TranslatorOptions = {
  readonly language: Language;
  readonly region: string | null;
  readonly formatCount: (count: number) => string;
};

// `count` must stay a number to pick the plural form, so it alone is formatted in here.
const countFormatter = (formatCount: (count: number) => string): FormatterModule => ({
  type: "formatter",
  init: () => {},
  add: () => {},
  addCached: () => {},
  format: (value, _format, _language, options) =>
    options?.interpolationkey === "count" ? formatCount(value) : value,
});

export const createTranslator = ({ language, region, formatCount }: TranslatorOptions): i18n => {
  const overlay = isInAmericas(region) ? AMERICAS_OVERLAYS[language] : undefined;
  // i18next looks for a key in `es-419`, then in `es`, then in English.
  const americas = `${language}-419`;
  const instance = createInstance().use(countFormatter(formatCount));
  void instance.init({
    lng: overlay === undefined ? language : americas,
    fallbackLng: "en",
    resources: {
      [language]: { translation: CATALOGUES[language]() },
      [americas]: { translation: overlay?.() ?? {} },
      en: { translation: english },
    },
    initAsync: false,
    // React and the PDF's markup each escape text where they show it.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return instance;
};
