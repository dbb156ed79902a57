import "./plural-rules";
import type { Language } from "@panetally/contracts/languages";
import { createInstance, type FormatterModule, type i18n, type TFunction } from "i18next";

import { english } from "./locales/en";
import type { Label } from "./page-labels";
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
  /** These take precedence over the catalogue. */
  readonly labels?: ReadonlyArray<Label>;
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

export const createTranslator = ({
  language,
  region,
  formatCount,
  labels = [],
}: TranslatorOptions): i18n => {
  const overlay = isInAmericas(region) ? AMERICAS_OVERLAYS[language] : undefined;
  const [frozen, americas] = [`${language}-001`, `${language}-419`];
  const lookupOrder = [
    ...(labels.length > 0 ? [frozen] : []),
    ...(overlay === undefined ? [] : [americas]),
    language,
    "en",
  ];
  const instance = createInstance().use(countFormatter(formatCount));
  void instance.init({
    lng: lookupOrder[0],
    fallbackLng: lookupOrder.slice(1),
    load: "currentOnly",
    resources: {
      [language]: { translation: CATALOGUES[language]() },
      [americas]: { translation: overlay?.() ?? {} },
      [frozen]: { translation: Object.fromEntries(labels.map(({ key, text }) => [key, text])) },
      en: { translation: english },
    },
    initAsync: false,
    // React and the PDF's markup each escape text where they show it.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return instance;
};
