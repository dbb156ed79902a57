import type { Language } from "@panetally/contracts/languages";

import type { Catalogue, Overlay } from "./catalogue";
import { english } from "./locales/en";
import { spanish } from "./locales/es";
import { spanishOfTheAmericas } from "./locales/es-americas";
import { french } from "./locales/fr";
import { frenchOfTheAmericas } from "./locales/fr-americas";
import { hindi } from "./locales/hi";
import { indonesian } from "./locales/id";
import { japanese } from "./locales/ja";
import { korean } from "./locales/ko";
import { malay } from "./locales/ms";
import { vietnamese } from "./locales/vi";
import { chinese } from "./locales/zh";

/** Each is a function, so that a language's module is evaluated only once it is used. */
export const CATALOGUES: { readonly [Code in Language]: () => Catalogue<Code> } = {
  en: () => english,
  zh: () => chinese(),
  fr: () => french(),
  hi: () => hindi(),
  id: () => indonesian(),
  ja: () => japanese(),
  ko: () => korean(),
  ms: () => malay(),
  es: () => spanish(),
  vi: () => vietnamese(),
};

/** Laid over a language's catalogue for a business in the Americas. */
export const AMERICAS_OVERLAYS: { readonly [Code in Language]?: () => Overlay<Code> } = {
  es: () => spanishOfTheAmericas(),
  fr: () => frenchOfTheAmericas(),
};
