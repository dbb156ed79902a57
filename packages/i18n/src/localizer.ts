import type { Language } from "@panetally/contracts/languages";
import type { Currency } from "@panetally/contracts/settings/records";
import type { i18n } from "i18next";

import { createFormats, type Formats } from "./formats";
import { createNumberFields, type NumberFields } from "./number-fields";
import { createNumberFormats, notationOf } from "./number-formats";
import { createTranslator, type Translate } from "./translator";

type LocalizerOptions = {
  readonly language: Language;
  readonly region: string | null;
  readonly currency: Currency;
};

export type Localizer = LocalizerOptions & {
  /** The format locale: the language with the device's region. */
  readonly locale: string;
  readonly i18n: i18n;
  readonly t: Translate;
  readonly format: Formats;
  readonly numbers: NumberFields;
};

/** Chinese names its script, or it would mean Traditional on a device in Taiwan or Hong Kong. */
export const languageTag = (language: Language): string =>
  language === "zh" ? "zh-Hans" : language;

const build = ({ language, region, currency }: LocalizerOptions): Localizer => {
  const locale = region === null ? languageTag(language) : `${languageTag(language)}-${region}`;
  const notation = notationOf(locale, currency);
  const numeric = createNumberFormats(notation);
  const i18n = createTranslator({ language, region, formatCount: numeric.count });
  const { t } = i18n;
  const format = createFormats({ language, notation, numeric, t });
  return {
    language,
    region,
    currency,
    locale,
    i18n,
    t,
    format,
    numbers: createNumberFields(notation),
  };
};

const built = new Map<string, Localizer>();

/** The same options give the same object, so it is cheap to call while rendering. */
export const createLocalizer = (options: LocalizerOptions): Localizer => {
  const { language, region, currency } = options;
  const key = `${language} ${region} ${currency.decimals} ${currency.symbol}`;
  const localizer = built.get(key) ?? build(options);
  built.set(key, localizer);
  return localizer;
};
